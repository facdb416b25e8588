-- +goose Up
CREATE TABLE installs (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- SHA-256 of the X-Install-Id header, in hexadecimal.
    credential_hash text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE daily_counters (
    key text NOT NULL,
    utc_date date NOT NULL,
    use_count integer NOT NULL,
    PRIMARY KEY (utc_date, key)
);

CREATE TABLE alerts (
    cause text PRIMARY KEY,
    sent_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE alerts, daily_counters, installs;
