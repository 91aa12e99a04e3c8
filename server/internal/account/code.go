package account

import (
	"context"
	"crypto/rand"
	"encoding/hex"
	"errors"
	"fmt"
	"log/slog"
	"math/big"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"thikana/server/internal/apperror"
	"thikana/server/internal/database"
	"thikana/server/internal/mail"
)

const (
	codeLength      = 6
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
	// The HMAC protects a code, so a higher bcrypt cost would only slow sign-in.
	codeHashCost = bcrypt.MinCost
)

var (
	errWrongCode   = apperror.New(apperror.KindInvalid, "wrong_code", "That code is not right. Check the e-mail and try again")
	errNoAttempts  = apperror.New(apperror.KindInvalid, "expired_code", "That code is not right, and it has no tries left. Ask for a new one")
	errExpiredCode = apperror.New(apperror.KindInvalid, "expired_code", "That code no longer works. Ask for a new one")
	errCodeNotSent = apperror.New(apperror.KindUnavailable, "mail_unavailable", "We could not send the e-mail. Check the address and try again")
)

// codePurpose is what a code authorises. The label is part of the hash, so a code serves one purpose only.
type codePurpose struct {
	label   string
	subject string
	// textFormat takes the code.
	textFormat string
}

// sendCode replaces the address's code and e-mails the new one. It acts alike whether or not the
// address has an account.
func (s *Service) sendCode(ctx context.Context, purpose codePurpose, typedEmail string) error {
	email, err := NormalizeEmail(typedEmail)
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%0*d", codeLength, number)
	codeHash, err := bcrypt.GenerateFromPassword(s.digestCode(purpose, email, code), codeHashCost)
	if err != nil {
		return fmt.Errorf("hash code: %w", err)
	}
	emailHash := s.hashEmail(email)
	if err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error { return s.storeCode(ctx, tx, emailHash, codeHash) }); err != nil {
		return err
	}

	// A client that disconnects must not cancel the send, which has its own timeout.
	message := mail.Message{To: email, Subject: purpose.subject, Text: fmt.Sprintf(purpose.textFormat, code)}
	if err := s.mailer.Send(context.WithoutCancel(ctx), message); err != nil {
		slog.Error("send code", "error", err)
		return s.withdrawCode(ctx, emailHash, codeHash)
	}
	return nil
}

func (s *Service) storeCode(ctx context.Context, tx pgx.Tx, emailHash, codeHash []byte) error {
	now := s.clock.Now()
	// The no-op update locks an existing row and returns it.
	quota, err := database.QueryOne[codeQuota](ctx, tx, `
		INSERT INTO email_codes (email_hash, expires_at, resend_at, quota_restored_at) VALUES ($1, $2, $2, $2)
		ON CONFLICT (email_hash) DO UPDATE SET email_hash = excluded.email_hash
		RETURNING resend_at, quota_restored_at AS restored_at`, emailHash, now)
	if err != nil {
		return fmt.Errorf("lock code: %w", err)
	}
	if err := quota.check(now); err != nil && !s.options.DisableRateLimits {
		return err
	}

	_, err = tx.Exec(ctx, `
		UPDATE email_codes
		SET code_hash = $2, attempt_count = 0, expires_at = $3, resend_at = $4, quota_restored_at = $5
		WHERE email_hash = $1`,
		emailHash, codeHash, now.Add(codeLifetime), now.Add(resendInterval), quota.computeNextRestoredAt(now))
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	return nil
}

// withdrawCode invalidates a code that was not delivered, lets the user ask again at once, and returns
// errCodeNotSent. A code that was already tried still counts against the quota.
func (s *Service) withdrawCode(ctx context.Context, emailHash, codeHash []byte) error {
	_, err := s.pool.Exec(ctx, `
		UPDATE email_codes SET code_hash = NULL, resend_at = $3,
			quota_restored_at = CASE WHEN attempt_count = 0 THEN quota_restored_at - $4::interval ELSE quota_restored_at END
		WHERE email_hash = $1 AND code_hash = $2`, emailHash, codeHash, s.clock.Now(), codeRefillInterval)
	if err != nil {
		return fmt.Errorf("withdraw code: %w", err)
	}
	return errCodeNotSent
}

// consumeCode counts one attempt. If typedCode matches, it invalidates the code and returns the normalised address.
func (s *Service) consumeCode(ctx context.Context, purpose codePurpose, typedEmail, typedCode string) (string, error) {
	email, err := NormalizeEmail(typedEmail)
	if err != nil {
		return "", err
	}
	code, err := normalizeCode(typedCode)
	if err != nil {
		return "", err
	}

	emailHash := s.hashEmail(email)
	var codeHash []byte
	var attemptCount int
	err = s.pool.QueryRow(ctx, `
		UPDATE email_codes SET attempt_count = attempt_count + 1
		WHERE email_hash = $1 AND code_hash IS NOT NULL AND attempt_count < $2 AND expires_at > $3
		RETURNING code_hash, attempt_count`, emailHash, maxCodeAttempts, s.clock.Now()).Scan(&codeHash, &attemptCount)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", errExpiredCode
	}
	if err != nil {
		return "", fmt.Errorf("count code attempt: %w", err)
	}

	if bcrypt.CompareHashAndPassword(codeHash, s.digestCode(purpose, email, code)) != nil {
		if attemptCount == maxCodeAttempts {
			return "", errNoAttempts
		}
		return "", errWrongCode
	}
	result, err := s.pool.Exec(ctx, `
		UPDATE email_codes SET code_hash = NULL, quota_restored_at = $3 WHERE email_hash = $1 AND code_hash = $2`,
		emailHash, codeHash, s.clock.Now())
	if err != nil {
		return "", fmt.Errorf("invalidate code: %w", err)
	}
	if result.RowsAffected() == 0 {
		return "", errExpiredCode
	}
	return email, nil
}

func (s *Service) digestCode(purpose codePurpose, email, code string) []byte {
	return hex.AppendEncode(nil, s.computeMAC(purpose.label, email+" "+code))
}
