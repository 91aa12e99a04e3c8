// Package httpapi serves the HTTP API. Handlers only translate between HTTP and the domain packages.
package httpapi

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/internal/account"
	"thikana/server/internal/alert"
	"thikana/server/internal/conversation"
	"thikana/server/internal/favourite"
	"thikana/server/internal/geocode"
	"thikana/server/internal/listing"
	"thikana/server/internal/moderation"
	"thikana/server/internal/notification"
	"thikana/server/internal/photo"
	"thikana/server/internal/realtime"
	"thikana/server/internal/search"
	"thikana/server/internal/statistics"
	"thikana/server/internal/tile"
)

// Services are the domain services that the handlers call.
type Services struct {
	Pool          *pgxpool.Pool
	Accounts      *account.Service
	Alerts        *alert.Service
	Conversations *conversation.Service
	Favourites    *favourite.Service
	Gazetteer     *geocode.Gazetteer
	Listings      *listing.Service
	Moderation    *moderation.Service
	Notifications *notification.Service
	Photos        *photo.Service
	Search        *search.Service
	Sockets       *realtime.Hub
	Statistics    *statistics.Service
	Tiles         *tile.Service
}

// handler implements api.StrictServerInterface, with one file for each resource.
// The generated server ignores a method's response when its error is not nil.
type handler struct {
	Services
}
