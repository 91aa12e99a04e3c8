package integration

import (
	"context"
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/internal/listing"
)

// termModel accounts for a listing's time with no dates: it spends time only while active.
type termModel struct {
	status        api.ListingStatus
	remainingTime time.Duration
}

func (m *termModel) spendTime(elapsed time.Duration) {
	if m.status == api.ListingStatusActive {
		m.remainingTime = max(m.remainingTime-elapsed, 0)
	}
}

// applyAction reports whether the action succeeds.
func (m *termModel) applyAction(action string) bool {
	if action == "expire" {
		if m.status == api.ListingStatusActive && m.remainingTime == 0 {
			m.status = api.ListingStatusExpired
		}
		return true
	}
	edge := lifecycleEdges[action]
	if m.status == edge[0] && (action == "publish" || action == "renew") {
		m.remainingTime = 30 * dayLength
	}
	if m.status == edge[0] {
		m.status = edge[1]
	}
	return m.status == edge[1]
}

func TestOnlyPublishAndRenewChangeListingTime(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	now := server.Clock.Now().Truncate(time.Microsecond)
	service := listing.NewService(server.Services.Pool, func() time.Time { return now }, server.Services.Gazetteer)
	actions := map[string]func(context.Context, uuid.UUID, uuid.UUID) (api.Listing, error){
		"publish": service.PublishListing, "pause": service.PauseListing, "resume": service.ResumeListing, "renew": service.RenewListing,
		"expire": func(ctx context.Context, _, _ uuid.UUID) (api.Listing, error) {
			return api.Listing{}, service.ExpireListings(ctx)
		},
	}
	actionNames := []string{"publish", "pause", "resume", "renew", "expire"}
	maxIntervals := []time.Duration{time.Second, time.Hour, 15 * dayLength}

	for randomSeed := range uint64(10) {
		random := rand.New(rand.NewPCG(randomSeed, 0))
		listingID := owner.saveDraft(owner.buildListingInput(nil)).ID
		expected := termModel{status: api.ListingStatusDraft}
		for step := range 80 {
			elapsed := time.Duration(random.Int64N(int64(maxIntervals[random.IntN(len(maxIntervals))]))).Truncate(time.Microsecond)
			now = now.Add(elapsed)
			expected.spendTime(elapsed)
			action := actionNames[random.IntN(len(actionNames))]
			label := fmt.Sprintf("seed %d, step %d, %s", randomSeed, step, action)

			_, err := actions[action](t.Context(), owner.user.ID, listingID)

			require.Equal(t, expected.applyAction(action), err == nil, "%s: %v", label, err)
			actual, err := service.GetListing(t.Context(), owner.user.ID, listingID)
			require.NoError(t, err)
			require.Equal(t, expected.status, actual.Status, label)
			if actual.Status == api.ListingStatusActive {
				require.Equal(t, expected.remainingTime, max(actual.ExpiresAt.Sub(now), 0), label)
			}
		}
	}
}
