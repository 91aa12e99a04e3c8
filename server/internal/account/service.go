// Package account implements sign-in by e-mailed code, sessions, profiles and account deletion.
package account

import (
	"crypto/hmac"
	"crypto/sha256"

	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/internal/clock"
	"thikana/server/internal/mail"
)

// Service holds the account rules and their SQL.
type Service struct {
	pool   *pgxpool.Pool
	clock  clock.Clock
	mailer *mail.Sender
	secret []byte
}

// NewService returns a Service that signs tokens and keys its hashes with secret.
func NewService(pool *pgxpool.Pool, clock clock.Clock, mailer *mail.Sender, secret string) *Service {
	return &Service{pool: pool, clock: clock, mailer: mailer, secret: []byte(secret)}
}

// computeMAC returns the HMAC of value. Each use has its own label, so one cannot stand for another.
func (s *Service) computeMAC(label, value string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte(label + ":" + value))
	return mac.Sum(nil)
}
