package moderation

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/api"
	"thikana/server/internal/account"
	"thikana/server/internal/clock"
	"thikana/server/internal/database"
	"thikana/server/internal/listing"
	"thikana/server/internal/mail"
	"thikana/server/internal/notification"
)

// Operator implements the operator's commands. Its errors are written for the operator, not for users.
type Operator struct {
	pool    *pgxpool.Pool
	clock   clock.Clock
	mailer  *mail.Sender
	contact string
}

// NewOperator returns an Operator whose e-mails name contact for appeals.
func NewOperator(pool *pgxpool.Pool, clock clock.Clock, mailer *mail.Sender, contact string) *Operator {
	return &Operator{pool: pool, clock: clock, mailer: mailer, contact: contact}
}

// RemoveListing removes a published listing permanently, closes its reports, and tells its owner the reason.
func (o *Operator) RemoveListing(ctx context.Context, listingID uuid.UUID, reason string) error {
	now := o.clock.Now()
	var ownerEmail, explanation string
	err := pgx.BeginFunc(ctx, o.pool, func(tx pgx.Tx) error {
		var ownerID uuid.UUID
		var localityName string
		// The owner's row is the lock that every change to their listings takes first.
		err := tx.QueryRow(ctx, `
			SELECT owner_id, email, locality_name FROM listings JOIN users ON users.id = owner_id
			WHERE listings.id = $1 AND status IN ('active', 'paused', 'expired')
			FOR NO KEY UPDATE OF users`, listingID).Scan(&ownerID, &ownerEmail, &localityName)
		if errors.Is(err, pgx.ErrNoRows) {
			return fmt.Errorf("no active, paused or expired listing has the id %s", listingID)
		}
		if err != nil {
			return fmt.Errorf("lock owner: %w", err)
		}
		if err := listing.RemoveListing(ctx, tx, now, listingID); err != nil {
			return err
		}
		if _, err := closeReports(ctx, tx, now, listingID); err != nil {
			return err
		}
		explanation = fmt.Sprintf("We removed your listing in %s. Reason: %s", localityName, reason)
		return notification.Enqueue(ctx, tx, now, notification.Request{
			UserID: ownerID,
			Topic:  notification.TopicModeration,
			Title:  "Your listing was removed",
			Body:   explanation,
			Target: api.NotificationTarget{Screen: api.TargetScreenMyListings},
		})
	})
	if err != nil {
		return err
	}
	return o.sendNotice(ctx, ownerEmail, "Your Thikana listing was removed", explanation)
}

// SuspendUser refuses the user's sign-ins, revokes their sessions, pauses their listings and tells them the reason.
func (o *Operator) SuspendUser(ctx context.Context, idOrEmail, reason string) error {
	now := o.clock.Now()
	var user moderatedUser
	err := pgx.BeginFunc(ctx, o.pool, func(tx pgx.Tx) (err error) {
		if user, err = lockUser(ctx, tx, idOrEmail); err != nil {
			return err
		}
		if user.IsSuspended {
			return fmt.Errorf("user %s is already suspended", user.ID)
		}
		if _, err := tx.Exec(ctx, `UPDATE users SET suspended_at = $2 WHERE id = $1`, user.ID, now); err != nil {
			return fmt.Errorf("suspend user: %w", err)
		}
		if err := listing.PauseOwnedListings(ctx, tx, now, user.ID); err != nil {
			return err
		}
		return account.RevokeSessions(ctx, tx, user.ID)
	})
	if err != nil {
		return err
	}
	return o.sendNotice(ctx, user.Email, "Your Thikana account is suspended", "We suspended your account and paused your listings. Reason: "+reason)
}

// RestoreUser lifts a suspension. The listings stay paused, because the homes may have been let meanwhile.
func (o *Operator) RestoreUser(ctx context.Context, idOrEmail string) error {
	var user moderatedUser
	err := pgx.BeginFunc(ctx, o.pool, func(tx pgx.Tx) (err error) {
		if user, err = lockUser(ctx, tx, idOrEmail); err != nil {
			return err
		}
		if !user.IsSuspended {
			return fmt.Errorf("user %s is not suspended", user.ID)
		}
		if _, err := tx.Exec(ctx, `UPDATE users SET suspended_at = NULL WHERE id = $1`, user.ID); err != nil {
			return fmt.Errorf("restore user: %w", err)
		}
		return nil
	})
	if err != nil {
		return err
	}
	return o.sendNotice(ctx, user.Email, "Your Thikana account is restored", "You can sign in again. Paused listings can be resumed in My Listings.")
}

type moderatedUser struct {
	ID          uuid.UUID
	Email       string
	IsSuspended bool
}

func lockUser(ctx context.Context, tx pgx.Tx, idOrEmail string) (moderatedUser, error) {
	// An argument that is not an id parses as uuid.Nil, and one that is not an address as "". Neither matches a row.
	id, idErr := uuid.Parse(idOrEmail)
	email, emailErr := account.NormalizeEmail(idOrEmail)
	if idErr != nil && emailErr != nil {
		return moderatedUser{}, fmt.Errorf("%q is neither a user id nor an e-mail address", idOrEmail)
	}
	user, err := database.QueryOne[moderatedUser](ctx, tx, `
		SELECT id, email, suspended_at IS NOT NULL AS is_suspended FROM users
		WHERE (id = $1 OR email = $2) AND deletion_requested_at IS NULL
		FOR NO KEY UPDATE`, id, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return moderatedUser{}, fmt.Errorf("no account matches %q", idOrEmail)
	}
	if err != nil {
		return moderatedUser{}, fmt.Errorf("lock user: %w", err)
	}
	return user, nil
}

func (o *Operator) sendNotice(ctx context.Context, recipient, subject, explanation string) error {
	text := explanation + "\n\nIf you have a question, or think that we made a mistake, contact " + o.contact + "\n"
	if err := o.mailer.Send(ctx, mail.Message{To: recipient, Subject: subject, Text: text}); err != nil {
		return fmt.Errorf("the change was saved, but the e-mail to %q was not sent: %w", recipient, err)
	}
	return nil
}
