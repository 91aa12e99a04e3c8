// Package account implements sign-in by e-mailed code, sessions, profiles and account deletion.
package account

import (
	"crypto/hmac"
	"crypto/sha256"

	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/internal/clock"
	"thikana/server/internal/mail"
)

// Options configure a Service.
type Options struct {
	// Secret signs the tokens and keys the hashes.
	Secret string
	// DisableRateLimits lifts the resend interval and the quota on codes.
	DisableRateLimits bool
}

// Service holds the account rules and their SQL.
type Service struct {
	pool    *pgxpool.Pool
	clock   clock.Clock
	mailer  *mail.Sender
	options Options
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, mailer *mail.Sender, options Options) *Service {
	return &Service{pool: pool, clock: clock, mailer: mailer, options: options}
}

// computeMAC returns the HMAC of value. Each use has its own label, so one cannot stand for another.
func (s *Service) computeMAC(label, value string) []byte {
	mac := hmac.New(sha256.New, []byte(s.options.Secret))
	mac.Write([]byte(label + ":" + value))
	return mac.Sum(nil)
}

func (s *Service) hashEmail(email string) []byte {
	return s.computeMAC("email", email)
}
