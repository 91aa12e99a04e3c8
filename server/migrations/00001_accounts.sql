-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    display_name text CHECK (char_length(display_name) BETWEEN 2 AND 40),
    phone text CHECK (phone ~ '^\+91[6-9][0-9]{9}$'),
    notify_search_alerts boolean NOT NULL DEFAULT true,
    notify_messages boolean NOT NULL DEFAULT true,
    notify_message_emails boolean NOT NULL DEFAULT true,
    notify_listing_expiry boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL,
    suspended_at timestamptz,
    deletion_requested_at timestamptz
);
CREATE INDEX users_pending_purge ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_expiry ON sessions (expires_at);

-- email_hash is an HMAC of the address under the server secret. quota_restored_at is when the address
-- has its whole allowance of codes again.
CREATE TABLE email_codes (
    email_hash bytea PRIMARY KEY,
    code_hash bytea,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    resend_at timestamptz NOT NULL,
    quota_restored_at timestamptz NOT NULL
);
CREATE INDEX email_codes_quota ON email_codes (quota_restored_at);

CREATE TABLE deleted_accounts (email_hash bytea PRIMARY KEY);
