package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/apperror"
)

var signInPurpose = codePurpose{
	label:      "sign-in code",
	subject:    "Your Thikana code",
	textFormat: "Your Thikana code is %s.\n\nIt works for 10 minutes. Never share it with anyone.\n",
}

var (
	errAccountDeleted   = apperror.New(apperror.KindForbidden, "account_deleted", "This account was deleted, so this e-mail address cannot sign in again")
	errAccountSuspended = apperror.New(apperror.KindForbidden, "account_suspended", "This account is suspended. The terms of use say how to reach us")
)

// RequestCode replaces the address's sign-in code and e-mails the new one.
func (s *Service) RequestCode(ctx context.Context, typedEmail string) error {
	return s.sendCode(ctx, signInPurpose, typedEmail)
}

// VerifyCode exchanges a sign-in code for a session, and creates the account on first use. Only a
// correct code reveals that an account is deleted or suspended.
func (s *Service) VerifyCode(ctx context.Context, typedEmail, typedCode string) (api.SignInResult, error) {
	email, err := s.consumeCode(ctx, signInPurpose, typedEmail, typedCode)
	if err != nil {
		return api.SignInResult{}, err
	}

	var result api.SignInResult
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		newUserID := uuid.New()
		userID, err := s.lockActiveUser(ctx, tx, email, newUserID)
		if err != nil {
			return err
		}
		result.IsNew = userID == newUserID
		if result.Token, err = s.createSession(ctx, tx, userID); err != nil {
			return err
		}
		result.User, err = readUser(ctx, tx, userID)
		return err
	})
	return result, err
}

// lockActiveUser returns the id of the user with email, inserted as newUserID if there is none. The row
// lock orders sign-in against deletion and suspension, so no session outlives either.
func (s *Service) lockActiveUser(ctx context.Context, tx pgx.Tx, email string, newUserID uuid.UUID) (uuid.UUID, error) {
	var userID uuid.UUID
	var isSuspended, isDeleted bool
	err := tx.QueryRow(ctx, `
		INSERT INTO users (id, email, created_at) VALUES ($1, $2, $3)
		ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
		RETURNING id, suspended_at IS NOT NULL,
			deletion_requested_at IS NOT NULL OR EXISTS (SELECT FROM deleted_accounts WHERE email_hash = $4)`,
		newUserID, email, s.clock.Now(), s.hashEmail(email)).Scan(&userID, &isSuspended, &isDeleted)
	switch {
	case err != nil:
		return uuid.Nil, fmt.Errorf("upsert user: %w", err)
	case isDeleted:
		return uuid.Nil, errAccountDeleted
	case isSuspended:
		return uuid.Nil, errAccountSuspended
	}
	return userID, nil
}
