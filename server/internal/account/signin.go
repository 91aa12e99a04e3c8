package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
)

// VerifyCode exchanges a sign-in code for a session, and creates the account on first use.
func (s *Service) VerifyCode(ctx context.Context, typedEmail, typedCode string) (api.SignInResult, error) {
	email, err := normalizeEmail(typedEmail)
	if err != nil {
		return api.SignInResult{}, err
	}
	if err := s.consumeCode(ctx, email, typedCode); err != nil {
		return api.SignInResult{}, err
	}

	var result api.SignInResult
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		newUserID := uuid.New()
		var userID uuid.UUID
		err := tx.QueryRow(ctx, `
			INSERT INTO users (id, email, created_at) VALUES ($1, $2, $3)
			ON CONFLICT (email) DO UPDATE SET email = excluded.email
			RETURNING id`, newUserID, email, s.clock.Now()).Scan(&userID)
		if err != nil {
			return fmt.Errorf("upsert user: %w", err)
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
