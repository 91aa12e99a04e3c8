package account

import (
	"context"
	"crypto/rand"
	"encoding/hex"
	"errors"
	"fmt"
	"math/big"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"thikana/server/internal/apperror"
	"thikana/server/internal/mail"
)

const (
	codeLifetime    = 10 * time.Minute
	resendInterval  = 60 * time.Second
	maxCodeAttempts = 5
	// The HMAC protects a code, so a higher bcrypt cost would only slow sign-in.
	codeHashCost = bcrypt.MinCost
)

var (
	errInvalidEmail = apperror.NewFieldError("email", "Enter an e-mail address like name@example.com")
	errWrongCode    = apperror.New(apperror.KindInvalid, "wrong_code", "That code is not right. Check the e-mail and try again")
	errExpiredCode  = apperror.New(apperror.KindInvalid, "expired_code", "That code no longer works. Ask for a new one")
)

// RequestCode replaces the address's sign-in code and e-mails the new one.
func (s *Service) RequestCode(ctx context.Context, typedEmail string) error {
	email, err := normalizeEmail(typedEmail)
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	codeHash, err := bcrypt.GenerateFromPassword(s.digestCode(email, code), codeHashCost)
	if err != nil {
		return fmt.Errorf("hash code: %w", err)
	}

	now := s.clock.Now()
	result, err := s.pool.Exec(ctx, `
		INSERT INTO sign_in_codes (email_hash, code_hash, requested_at) VALUES ($1, $2, $3)
		ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, requested_at = $3, attempt_count = 0
		WHERE sign_in_codes.requested_at <= $4`,
		s.hashEmail(email), codeHash, now, now.Add(-resendInterval))
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	if result.RowsAffected() == 0 {
		return apperror.NewRateLimited("We have just sent a code. Wait a minute before asking for another", resendInterval)
	}
	return s.mailer.Send(ctx, mail.Message{
		To:      email,
		Subject: "Your Thikana code",
		Text:    "Your Thikana code is " + code + ".\n\nIt works for 10 minutes. Never share it with anyone.\n",
	})
}

// consumeCode counts one attempt, and invalidates the code if typedCode matches it.
func (s *Service) consumeCode(ctx context.Context, email, typedCode string) error {
	emailHash := s.hashEmail(email)
	var codeHash []byte
	err := s.pool.QueryRow(ctx, `
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email_hash = $1 AND code_hash IS NOT NULL AND attempt_count < $2 AND requested_at > $3
		RETURNING code_hash`,
		emailHash, maxCodeAttempts, s.clock.Now().Add(-codeLifetime)).Scan(&codeHash)
	if errors.Is(err, pgx.ErrNoRows) {
		return errExpiredCode
	}
	if err != nil {
		return fmt.Errorf("count code attempt: %w", err)
	}

	code := strings.Join(strings.Fields(typedCode), "")
	if bcrypt.CompareHashAndPassword(codeHash, s.digestCode(email, code)) != nil {
		return errWrongCode
	}
	result, err := s.pool.Exec(ctx, `UPDATE sign_in_codes SET code_hash = NULL WHERE email_hash = $1 AND code_hash = $2`, emailHash, codeHash)
	if err != nil {
		return fmt.Errorf("invalidate code: %w", err)
	}
	if result.RowsAffected() == 0 {
		return errExpiredCode
	}
	return nil
}

func (s *Service) digestCode(email, code string) []byte {
	return hex.AppendEncode(nil, s.computeMAC("code", email+" "+code))
}

func (s *Service) hashEmail(email string) []byte {
	return s.computeMAC("email", email)
}

func normalizeEmail(typedEmail string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(typedEmail))
	address, err := netmail.ParseAddress(email)
	if err != nil || address.Address != email {
		return "", errInvalidEmail
	}
	return email, nil
}
