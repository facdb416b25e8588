-- +goose Up
CREATE TABLE usage_counters (
    install_id bigint NOT NULL REFERENCES installs ON DELETE CASCADE,
    local_date date NOT NULL,
    -- Completed free replies.
    ai_messages integer NOT NULL,
    -- Free replies that delivered text, completed or not.
    attempt_count integer NOT NULL,
    PRIMARY KEY (install_id, local_date)
);

-- One row for each reply that is streaming.
CREATE TABLE reservations (
    id uuid PRIMARY KEY,
    install_id bigint NOT NULL REFERENCES installs ON DELETE CASCADE,
    message_id uuid NOT NULL,
    conversation_id uuid NOT NULL,
    local_date date NOT NULL,
    is_free boolean NOT NULL,
    -- Set when the conversation is deleted while the reply streams.
    is_discarded boolean NOT NULL DEFAULT false,
    expires_at timestamptz NOT NULL,
    UNIQUE (install_id, message_id)
);

CREATE TABLE conversations (
    install_id bigint NOT NULL REFERENCES installs ON DELETE CASCADE,
    id uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (install_id, id)
);
CREATE INDEX ON conversations (updated_at);

CREATE TABLE exchanges (
    install_id bigint NOT NULL,
    message_id uuid NOT NULL,
    conversation_id uuid NOT NULL,
    language text NOT NULL,
    child_mode boolean NOT NULL,
    question text NOT NULL,
    reply text NOT NULL,
    related_verse_refs jsonb,
    is_truncated boolean NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (install_id, message_id),
    FOREIGN KEY (install_id, conversation_id) REFERENCES conversations ON DELETE CASCADE
);
CREATE INDEX ON exchanges (install_id, conversation_id);

CREATE TABLE reports (
    install_id bigint NOT NULL REFERENCES installs ON DELETE CASCADE,
    message_id uuid NOT NULL,
    reason text NOT NULL,
    reply_text text NOT NULL,
    comment text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (install_id, message_id)
);

-- +goose Down
DROP TABLE reports, exchanges, conversations, reservations, usage_counters;
