// Package fakepush is a PushGateway that passes each send on, and logs and records it.
package fakepush

import (
	"context"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"

	"thikana/server/api"
	"thikana/server/internal/notification"
)

// Gateway wraps the real gateway, so notifications also arrive in development.
type Gateway struct {
	notification.PushGateway

	mutex   sync.Mutex
	sent    map[uuid.UUID][]api.Notification
	failure error
}

// New returns a Gateway that forwards to next.
func New(next notification.PushGateway) *Gateway {
	return &Gateway{PushGateway: next, sent: map[uuid.UUID][]api.Notification{}}
}

// Send forwards the notification and records it, unless a failure is set.
func (g *Gateway) Send(ctx context.Context, userID uuid.UUID, notification api.Notification) error {
	if err := g.getFailure(); err != nil {
		return err
	}
	if err := g.PushGateway.Send(ctx, userID, notification); err != nil {
		return err
	}
	slog.Info("push sent", "user_id", userID, "screen", notification.Target.Screen)

	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.sent[userID] = append(g.sent[userID], notification)
	return nil
}

// SetFailure makes Send return failure until it is set to nil.
func (g *Gateway) SetFailure(failure error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.failure = failure
}

// ListSent returns the notifications sent to userID, oldest first.
func (g *Gateway) ListSent(userID uuid.UUID) []api.Notification {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.sent[userID])
}

func (g *Gateway) getFailure() error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.failure
}
