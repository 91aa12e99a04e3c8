package integration

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

func TestPublishMakesDraftActiveFor30Days(t *testing.T) {
	owner := startServer(t).signIn("Owner")

	actual := owner.publishListing(nil)

	require.Equal(t, api.ListingStatusActive, actual.Status)
	require.Equal(t, 30*24*time.Hour, actual.ExpiresAt.Sub(*actual.PublishedAt))
}
