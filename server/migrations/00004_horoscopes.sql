-- +goose Up
CREATE TABLE horoscopes (
    date date NOT NULL,
    sign integer NOT NULL,
    language text NOT NULL,
    text text NOT NULL,
    theme text NOT NULL,
    practice text NOT NULL,
    verse_ref text NOT NULL,
    moon_house integer NOT NULL,
    is_fallback boolean NOT NULL,
    PRIMARY KEY (date, sign, language)
);

-- +goose Down
DROP TABLE horoscopes;
