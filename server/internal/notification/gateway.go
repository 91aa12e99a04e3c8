package notification

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/api"
)

// PushGateway delivers notifications to a user's devices.
type PushGateway interface {
	Register(ctx context.Context, userID uuid.UUID, device api.DeviceRegistration) error
	// Send may be repeated with the same notification.ID after a failure.
	Send(ctx context.Context, userID uuid.UUID, notification api.Notification) error
}

// NewSocketGateway returns the production PushGateway, which needs no vendor.
func NewSocketGateway(pool *pgxpool.Pool) PushGateway { return nil }
