// Package seed fills an empty development database with a market of listings.
package seed

import (
	"context"
	"fmt"
	"image"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/dev/sandbox"
	"thikana/server/dev/seed/illustration"
	"thikana/server/internal/clock"
	"thikana/server/internal/httpapi"
	"thikana/server/internal/listing"
)

const (
	ownerEmail  = "owner" + emailDomain
	renterEmail = "renter" + emailDomain
	day         = 24 * time.Hour
)

// TestLogins are the seeded accounts that a developer can sign in to.
var TestLogins = []string{ownerEmail, renterEmail}

type sceneDrawer func(scene illustration.Scene, layoutSeed uint64) image.Image

type seeder struct {
	*generator
	server       *sandbox.Sandbox
	services     httpapi.Services
	pool         *pgxpool.Pool
	now          time.Time
	drawScene    sceneDrawer
	accountCount int
}

// Run seeds the market, unless an earlier run has. It starts again after an interrupted run.
func Run(ctx context.Context, server *sandbox.Sandbox) error {
	return newSeeder(server, illustration.Draw).seedDatabase(ctx)
}

func newSeeder(server *sandbox.Sandbox, drawScene sceneDrawer) *seeder {
	serverClock := clock.Clock(server.Clock.Now)
	return &seeder{
		generator: newGenerator(serverClock.Today()),
		server:    server,
		services:  server.Services,
		pool:      server.Services.Pool,
		now:       serverClock.Now(),
		drawScene: drawScene,
	}
}

func (s *seeder) seedDatabase(ctx context.Context) error {
	var isComplete bool
	if err := s.pool.QueryRow(ctx, `SELECT to_regclass('seed_completed') IS NOT NULL`).Scan(&isComplete); err != nil {
		return fmt.Errorf("check for an earlier seed: %w", err)
	}
	if isComplete {
		return s.renewMarket(ctx)
	}

	fmt.Println("Seeding the database. This happens once.")
	if _, err := s.pool.Exec(ctx, `DELETE FROM users WHERE email LIKE $1`, "%"+emailDomain); err != nil {
		return fmt.Errorf("delete an interrupted seed: %w", err)
	}
	market, err := s.seedMarket(ctx)
	if err != nil {
		return err
	}
	renter, err := s.seedTestRenter(ctx, market)
	if err != nil {
		return err
	}
	if err := s.seedTestOwner(ctx, renter); err != nil {
		return err
	}
	return s.completeSeed(ctx)
}

// completeSeed drops the alerts, notifications and e-mails that the backdated activity has queued.
func (s *seeder) completeSeed(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, `
		DELETE FROM listing_activations;
		DELETE FROM notifications;
		UPDATE participants SET email_due_at = NULL;
		ANALYZE;
		CREATE TABLE seed_completed ()`)
	if err != nil {
		return fmt.Errorf("mark the seed as complete: %w", err)
	}
	return nil
}

// newListingService returns a service whose clock stands at instant, so that concurrent calls can differ in time.
func (s *seeder) newListingService(instant time.Time) *listing.Service {
	return listing.NewService(s.pool, func() time.Time { return instant }, s.services.Gazetteer)
}

// runAt calls action with the server's clock moved back by age.
func (s *seeder) runAt(age time.Duration, action func() error) error {
	s.server.Clock.Advance(-age)
	defer s.server.Clock.Advance(age)
	return action()
}
