package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/internal/apperror"
	"thikana/server/internal/database"
	"thikana/server/internal/listing"
)

const (
	// The purge runs daily, so 28 days keeps the promise of deletion within 30.
	purgeDelay     = 28 * 24 * time.Hour
	purgeBatchSize = 500
)

var deletionPurpose = codePurpose{
	label:   "deletion code",
	subject: "Delete your Thikana account",
	textFormat: "Your account deletion code is %s.\n\nEntering it deletes your Thikana account for good. It works for 10 minutes.\n" +
		"If you did not ask for it, ignore this e-mail. Never share it with anyone.\n",
}

// ErrNoAccount reports that the address of a correct deletion code has no account.
var ErrNoAccount = apperror.New(apperror.KindNotFound, "no_account", "There is no Thikana account with this e-mail address")

// RequestDeletion removes the user's listings, revokes their sessions and schedules the purge.
// Repeating it does not postpone the purge.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID) error {
	now := s.clock.Now()
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		var email string
		err := tx.QueryRow(ctx, `
			UPDATE users SET deletion_requested_at = coalesce(deletion_requested_at, $2) WHERE id = $1
			RETURNING email`, userID, now).Scan(&email)
		if err != nil {
			return fmt.Errorf("mark user deleted: %w", err)
		}
		_, err = tx.Exec(ctx, `INSERT INTO deleted_accounts (email_hash) VALUES ($1) ON CONFLICT DO NOTHING`, s.hashEmail(email))
		if err != nil {
			return fmt.Errorf("record deleted address: %w", err)
		}
		if err := listing.RemoveOwnedListings(ctx, tx, now, userID); err != nil {
			return err
		}
		return RevokeSessions(ctx, tx, userID)
	})
}

// RequestDeletionCode e-mails a code that authorises DeleteByCode.
func (s *Service) RequestDeletionCode(ctx context.Context, typedEmail string) error {
	return s.sendCode(ctx, deletionPurpose, typedEmail)
}

// DeleteByCode is RequestDeletion for a user with no session.
func (s *Service) DeleteByCode(ctx context.Context, typedEmail, typedCode string) error {
	email, err := s.consumeCode(ctx, deletionPurpose, typedEmail, typedCode)
	if err != nil {
		return err
	}
	var userID uuid.UUID
	err = s.pool.QueryRow(ctx, `SELECT id FROM users WHERE email = $1`, email).Scan(&userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return ErrNoAccount
	}
	if err != nil {
		return fmt.Errorf("find user: %w", err)
	}
	return s.RequestDeletion(ctx, userID)
}

// PurgeAccounts deletes the users whose deletion request is purgeDelay old, and the expired sessions
// and codes. Foreign keys delete the users' other rows.
func (s *Service) PurgeAccounts(ctx context.Context) error {
	now := s.clock.Now()
	return errors.Join(
		database.DeleteInBatches(ctx, s.pool, now.Add(-purgeDelay), purgeBatchSize, `
			DELETE FROM users WHERE id = ANY (ARRAY(SELECT id FROM users WHERE deletion_requested_at <= $1 LIMIT $2))`),
		database.DeleteInBatches(ctx, s.pool, now, purgeBatchSize, `
			DELETE FROM sessions WHERE id = ANY (ARRAY(SELECT id FROM sessions WHERE expires_at <= $1 LIMIT $2))`),
		// A correct code restores the quota, but its resendInterval still applies.
		database.DeleteInBatches(ctx, s.pool, now.Add(-resendInterval), purgeBatchSize, `
			DELETE FROM email_codes
			WHERE email_hash = ANY (ARRAY(SELECT email_hash FROM email_codes WHERE quota_restored_at <= $1 LIMIT $2 FOR UPDATE))`),
	)
}
