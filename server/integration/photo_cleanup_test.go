package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/internal/listing"
	"thikana/server/internal/photo"
)

// pastPhotoGracePeriod is a day longer than an unused photo is kept.
const pastPhotoGracePeriod = 31 * dayLength

func (s *testServer) runPhotoCleanupAfter(delay time.Duration) {
	s.t.Helper()
	s.Clock.Advance(delay)
	s.runJob("delete-unreferenced-photos")
}

func TestCleanupKeepsUnusedPhotoDuringGracePeriod(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	uploaded := owner.uploadPhoto()

	server.runPhotoCleanupAfter(7 * dayLength)

	owner.get(uploaded.URL).requireStatus(http.StatusOK)
}

func TestCleanupDeletesUnusedPhotoAfterGracePeriod(t *testing.T) {
	server := startServer(t)
	server.signIn("Owner").uploadPhoto()
	require.Len(t, server.listPhotoFiles(), 2)

	server.runPhotoCleanupAfter(pastPhotoGracePeriod)

	require.Empty(t, server.listPhotoFiles())
	require.Zero(t, server.countRows(`photos`))
}

func TestCleanupContinuesPastOneBatch(t *testing.T) {
	server := startServer(t)
	_, err := server.Services.Pool.Exec(t.Context(),
		`INSERT INTO photos SELECT gen_random_uuid(), $1, $2 FROM generate_series(1, 2500)`, server.signIn("Owner").user.ID, server.Clock.Now())
	require.NoError(t, err)

	server.runPhotoCleanupAfter(pastPhotoGracePeriod)

	require.Zero(t, server.countRows(`photos`))
}

func TestCleanupKeepsPhotoThatDuplicateUses(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	original := owner.publishListing(nil)
	duplicate := owner.saveDraft(object{"photoIds": original.PhotoIds})
	owner.delete(buildListingPath(original)).requireStatus(http.StatusNoContent)

	server.runPhotoCleanupAfter(pastPhotoGracePeriod)

	owner.get(duplicate.Photos[0]).requireStatus(http.StatusOK)
}

func TestGracePeriodRestartsWhenListingIsDeleted(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	original := server.createListingWithStatus(owner, api.ListingStatusExpired)
	owner.delete(buildListingPath(original)).requireStatus(http.StatusNoContent)

	server.runPhotoCleanupAfter(dayLength)

	owner.get(owner.saveDraft(object{"photoIds": original.PhotoIds}).Photos[0]).requireStatus(http.StatusOK)
}

func TestCleanupKeepsPhotoThatSaveIsAttaching(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	uploaded := owner.uploadPhoto()
	server.Clock.Advance(pastPhotoGracePeriod)
	tx, err := server.Services.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer tx.Rollback(t.Context())
	require.NoError(t, photo.ReplaceReferences(t.Context(), tx, server.Clock.Now(), owner.user.ID, nil, []uuid.UUID{uploaded.ID}))

	server.runPhotoCleanupAfter(0)

	require.NoError(t, tx.Commit(t.Context()))
	owner.get(uploaded.URL).requireStatus(http.StatusOK)
}

func TestDeletionRequestStopsServingPhotos(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	published, unattached := owner.publishListing(nil), owner.uploadPhoto()

	owner.requestDeletion()

	for _, path := range []string{published.Photos[0], *published.CoverPhotoURL, unattached.URL} {
		server.newAnonymousClient().get(path).requireStatus(http.StatusNotFound)
	}
}

func TestOperatorRemovalStopsServingOnlyUnsharedPhotos(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	shared, unshared := owner.uploadPhoto(), owner.uploadPhoto()
	reported := owner.publishListing(object{"photoIds": []uuid.UUID{shared.ID, unshared.ID}})
	owner.publishListing(object{"photoIds": []uuid.UUID{shared.ID}})

	require.NoError(t, pgx.BeginFunc(t.Context(), server.Services.Pool, func(tx pgx.Tx) error {
		return listing.RemoveListing(t.Context(), tx, server.Clock.Now(), reported.ID)
	}))

	owner.get(unshared.URL).requireStatus(http.StatusNotFound)
	owner.get(shared.URL).requireStatus(http.StatusOK)
}

func TestPurgeLeavesNoListingDataOrPhotoFiles(t *testing.T) {
	server := startServer(t)
	owner, renter := server.signIn("Owner"), server.signIn("Renter")
	published := owner.publishListing(nil)
	renter.recordEvent(published, "view", nil)
	renter.addFavourite(published)

	server.purgeAccounts(owner)
	server.runPhotoCleanupAfter(0)

	for _, table := range []string{"listings", "listing_activations", "photos", "contact_events", "listing_daily_counters", "favourites"} {
		require.Zero(t, server.countRows(table), table)
	}
	require.Empty(t, server.listPhotoFiles())
}
