// Package sandbox builds the application on stand-ins, for the dev entry, the tests and the benchmarks.
package sandbox

import (
	"context"
	"errors"
	"maps"

	"thikana/server/dev/fakeclock"
	"thikana/server/dev/fakepush"
	"thikana/server/dev/mailbox"
	"thikana/server/internal/application"
	"thikana/server/internal/config"
	"thikana/server/internal/database"
	"thikana/server/internal/notification"
)

var defaultEnvironment = map[string]string{
	"SERVER_SECRET":    "development-secret-that-is-not-secret",
	"SMTP_FROM":        "Thikana <no-reply@thikana.example>",
	"OPERATOR_CONTACT": "support@thikana.example",
}

// Options configure a Sandbox.
type Options struct {
	// Environment overrides the defaults. It must hold DATABASE_URL and DATA_DIRECTORY.
	Environment      map[string]string
	EnableRateLimits bool
	// OnCode, when set, receives each code that arrives in the mailbox.
	OnCode func(recipient, code string)
}

// Sandbox is an Application with an SMTP mailbox, a recording PushGateway and an adjustable clock.
type Sandbox struct {
	*application.Application
	Config  config.Config
	Clock   *fakeclock.Clock
	Mailbox *mailbox.Mailbox
	Pushes  *fakepush.Gateway
}

// Open builds a Sandbox. The caller must Close it.
func Open(ctx context.Context, options Options) (*Sandbox, error) {
	smtpMailbox, err := mailbox.Start(func(recipient, code string) {
		if options.OnCode != nil {
			options.OnCode(recipient, code)
		}
	})
	if err != nil {
		return nil, err
	}
	sandbox := &Sandbox{Clock: &fakeclock.Clock{}, Mailbox: smtpMailbox}
	if err := sandbox.buildApplication(ctx, options); err != nil {
		return nil, errors.Join(err, smtpMailbox.Close())
	}
	return sandbox, nil
}

// Close releases the database pool, the mailbox and the application's files.
func (s *Sandbox) Close() error {
	s.Services.Pool.Close()
	return errors.Join(s.Application.Close(), s.Mailbox.Close())
}

func (s *Sandbox) buildApplication(ctx context.Context, options Options) error {
	environment := maps.Clone(defaultEnvironment)
	environment["SMTP_ADDRESS"] = s.Mailbox.GetAddress()
	maps.Copy(environment, options.Environment)

	var err error
	if s.Config, err = config.Load(environment); err != nil {
		return err
	}
	s.Config.DisableRateLimits = !options.EnableRateLimits

	pool, err := database.Open(ctx, s.Config.DatabaseURL)
	if err != nil {
		return err
	}
	s.Pushes = fakepush.New(notification.NewSocketGateway(pool))
	s.Application, err = application.New(s.Config, application.Dependencies{Pool: pool, Clock: s.Clock.Now, PushGateway: s.Pushes})
	if err != nil {
		pool.Close()
	}
	return err
}
