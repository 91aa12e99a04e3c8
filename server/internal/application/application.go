// Package application builds the services from the configuration, for both entry points.
package application

import (
	"context"
	"net/http"
	"path/filepath"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"thikana/server/internal/account"
	"thikana/server/internal/alert"
	"thikana/server/internal/clock"
	"thikana/server/internal/config"
	"thikana/server/internal/conversation"
	"thikana/server/internal/favourite"
	"thikana/server/internal/geocode"
	"thikana/server/internal/httpapi"
	"thikana/server/internal/listing"
	"thikana/server/internal/mail"
	"thikana/server/internal/moderation"
	"thikana/server/internal/notification"
	"thikana/server/internal/photo"
	"thikana/server/internal/realtime"
	"thikana/server/internal/scheduler"
	"thikana/server/internal/search"
	"thikana/server/internal/statistics"
	"thikana/server/internal/tile"
)

// Dependencies are the parts that an entry point supplies.
type Dependencies struct {
	Pool        *pgxpool.Pool
	Clock       clock.Clock
	PushGateway notification.PushGateway
}

// Application is a wired server.
type Application struct {
	Services  httpapi.Services
	Handler   http.Handler
	Scheduler *scheduler.Scheduler
	settings  config.HTTP
}

// New builds an Application. The caller must Close it.
func New(config config.Config, dependencies Dependencies) (*Application, error) {
	services, err := buildServices(config, dependencies)
	if err != nil {
		return nil, err
	}
	handler, err := httpapi.NewRouter(config, services)
	if err != nil {
		return nil, err
	}
	return &Application{
		Services:  services,
		Handler:   handler,
		Scheduler: scheduler.New(dependencies.Pool, listJobs(services)),
		settings:  config.HTTP,
	}, nil
}

// RunBackground runs the jobs and the socket hub until ctx is cancelled.
func (a *Application) RunBackground(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Scheduler.Run(ctx) })
	group.Go(func() error { return a.Services.Sockets.Run(ctx) })
	return group.Wait()
}

// Close releases the files that the Application holds open.
func (a *Application) Close() error {
	return a.Services.Tiles.Close()
}

func buildServices(config config.Config, dependencies Dependencies) (httpapi.Services, error) {
	mailer, err := mail.NewSender(config.Mail)
	if err != nil {
		return httpapi.Services{}, err
	}
	gazetteer, err := geocode.Load()
	if err != nil {
		return httpapi.Services{}, err
	}
	photoStorage, err := photo.OpenStorage(config.Photos, filepath.Join(config.DataDirectory, "photos"))
	if err != nil {
		return httpapi.Services{}, err
	}
	tiles, err := tile.NewService(config.Tiles, filepath.Join(config.DataDirectory, "tiles"), gazetteer)
	if err != nil {
		return httpapi.Services{}, err
	}

	pool, clock := dependencies.Pool, dependencies.Clock
	return httpapi.Services{
		Pool:          pool,
		Accounts:      account.NewService(pool, clock, mailer, account.Options{Secret: config.Secret, DisableRateLimits: config.DisableRateLimits}),
		Alerts:        alert.NewService(pool, clock),
		Conversations: conversation.NewService(pool, clock, mailer),
		Favourites:    favourite.NewService(pool, clock),
		Gazetteer:     gazetteer,
		Listings:      listing.NewService(pool, clock, gazetteer),
		Moderation:    moderation.NewService(pool, clock),
		Notifications: notification.NewService(pool, clock, dependencies.PushGateway),
		Photos:        photo.NewService(pool, clock, photoStorage),
		Search:        search.NewService(pool, gazetteer),
		Sockets:       realtime.NewHub(pool),
		Statistics:    statistics.NewService(pool, clock),
		Tiles:         tiles,
	}, nil
}

func listJobs(services httpapi.Services) []scheduler.Job {
	return []scheduler.Job{
		// Expiry notifies owners, so it runs in the daytime.
		{Name: "expire-listings", Schedule: "0 9 * * *", Run: services.Listings.ExpireListings},
		{Name: "purge-accounts", Schedule: "0 3 * * *", Run: services.Accounts.PurgeAccounts},
		{Name: "delete-unreferenced-photos", Schedule: "30 3 * * *", Run: services.Photos.DeleteUnreferencedPhotos},
		{Name: "delete-old-events", Schedule: "0 4 * * *", Run: services.Statistics.DeleteOldEvents},
		{Name: "delete-old-notifications", Schedule: "15 4 * * *", Run: services.Notifications.DeleteOldNotifications},
		{Name: "send-alerts", Schedule: "@every 1s", Run: services.Alerts.SendAlerts},
		{Name: "deliver-notifications", Schedule: "@every 1s", Run: services.Notifications.DeliverNotifications},
		{Name: "email-unread-messages", Schedule: "@every 20s", Run: services.Conversations.EmailUnreadMessages},
	}
}
