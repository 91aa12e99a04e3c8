-- +goose Up
CREATE TYPE report_reason AS ENUM ('fake', 'already_rented', 'wrong_info', 'abusive');

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason report_reason NOT NULL,
    created_at timestamptz NOT NULL,
    closed_at timestamptz
);
CREATE INDEX reports_listing ON reports (listing_id);
CREATE INDEX reports_reporter ON reports (reporter_id);
-- One reporter cannot inflate a listing's count by repeating a report.
CREATE UNIQUE INDEX reports_open ON reports (listing_id, reporter_id, reason) WHERE closed_at IS NULL;
