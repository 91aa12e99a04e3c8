-- +goose Up
CREATE TYPE lead_status AS ENUM ('new', 'contacted', 'closed');

-- A conversation is also the owner's lead. It outlives the purge of one participant. One purge can
-- null several of its references in any order, so they are checked at commit.
CREATE TABLE conversations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    listing_id uuid REFERENCES listings ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    renter_id uuid REFERENCES users ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    owner_id uuid REFERENCES users ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    lead_status lead_status NOT NULL DEFAULT 'new',
    last_sequence integer NOT NULL DEFAULT 0,
    last_message_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (listing_id, renter_id),
    CHECK (renter_id <> owner_id)
);
CREATE INDEX conversations_renter ON conversations (renter_id);
CREATE INDEX conversations_owner ON conversations (owner_id, created_at, id);

-- +goose StatementBegin
CREATE FUNCTION delete_orphaned_conversation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM conversations WHERE id = NEW.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER delete_orphaned_conversation AFTER UPDATE OF renter_id, owner_id ON conversations
    FOR EACH ROW WHEN (NEW.renter_id IS NULL AND NEW.owner_id IS NULL)
    EXECUTE FUNCTION delete_orphaned_conversation();

-- emailed_sequence is the last message that was unread at the last e-mail: no other is sent until read_sequence reaches it.
CREATE TABLE participants (
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    read_sequence integer NOT NULL DEFAULT 0,
    emailed_sequence integer NOT NULL DEFAULT 0,
    email_due_at timestamptz,
    email_failure_count integer NOT NULL DEFAULT 0,
    PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX participants_user ON participants (user_id);
CREATE INDEX participants_email_due ON participants (email_due_at) WHERE email_due_at IS NOT NULL;

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    sequence integer NOT NULL,
    sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 1000),
    sent_at timestamptz NOT NULL,
    UNIQUE (conversation_id, sequence)
);
-- Serves the purge, and the search for one sender's unread messages.
CREATE INDEX messages_sender ON messages (sender_id, conversation_id, sequence);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id);

CREATE TABLE devices (
    token text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    platform text NOT NULL,
    registration_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE
);
CREATE INDEX devices_session ON devices (session_id);

-- A row is in the outbox while next_attempt_at is set. The socket gateway sets is_fetchable, and
-- an acknowledgement deletes the row. sender_id is the user whose name or text the row holds.
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sender_id uuid REFERENCES users ON DELETE CASCADE,
    topic text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    target jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    next_attempt_at timestamptz,
    failure_count integer NOT NULL DEFAULT 0,
    is_fetchable boolean NOT NULL DEFAULT false
);
CREATE INDEX notifications_user ON notifications (user_id);
CREATE INDEX notifications_sender ON notifications (sender_id) WHERE sender_id IS NOT NULL;
CREATE INDEX notifications_outbox ON notifications (next_attempt_at, id) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX notifications_message_outbox ON notifications (next_attempt_at, id) WHERE next_attempt_at IS NOT NULL AND topic = 'message';
CREATE INDEX notifications_age ON notifications (created_at);
