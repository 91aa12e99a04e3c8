-- +goose Up
CREATE TYPE event_kind AS ENUM ('view', 'call', 'message', 'navigate');

-- Kept only to recognise a retry and a repeated view. The counters outlive these rows.
CREATE TABLE contact_events (
    id uuid PRIMARY KEY,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    installation_id uuid,
    kind event_kind NOT NULL,
    day date NOT NULL,
    occurred_at timestamptz NOT NULL
);
CREATE INDEX contact_events_installation ON contact_events (listing_id, day, installation_id);
CREATE INDEX contact_events_user ON contact_events (user_id, listing_id, day) WHERE user_id IS NOT NULL;
CREATE INDEX contact_events_age ON contact_events (occurred_at);

-- day is the Asia/Kolkata calendar day.
CREATE TABLE listing_daily_counters (
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    day date NOT NULL,
    views integer NOT NULL DEFAULT 0,
    saves integer NOT NULL DEFAULT 0,
    contacts integer NOT NULL DEFAULT 0,
    leads integer NOT NULL DEFAULT 0,
    PRIMARY KEY (listing_id, day)
);

CREATE TABLE favourites (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, listing_id)
);
CREATE INDEX favourites_listing ON favourites (listing_id);
