package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/internal/realtime"
)

// findTablesHolding returns every table with a row that holds any of values, in any column.
func (s *testServer) findTablesHolding(values ...string) []string {
	s.t.Helper()
	var tables, matchingTables []string
	err := s.Services.Pool.QueryRow(s.t.Context(), `SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = 'public'`).Scan(&tables)
	require.NoError(s.t, err)
	for _, table := range tables {
		source := pgx.Identifier{table}.Sanitize() + ` AS stored, unnest($1::text[]) AS needle WHERE strpos(stored::text, needle) > 0`
		if s.countRows(source, values) > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func TestDeletionRevokesEverySessionAndSocket(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.signIn("Asha"), server.signIn("Asha")
	socket := tablet.openSocket()

	phone.requestDeletion()

	phone.get("/me").requireError(http.StatusUnauthorized)
	tablet.get("/me").requireError(http.StatusUnauthorized)
	socket.requireClose(realtime.CloseUnauthenticated)
}

func TestDeletionRemovesOnlyOwnListingsAtOnce(t *testing.T) {
	server := startServer(t)
	owner, otherOwner := server.signIn("Asha"), server.signIn("Meera")
	owner.publishListing(nil)
	otherListing := otherOwner.publishListing(nil)

	owner.requestDeletion()

	assert.Equal(t, []uuid.UUID{otherListing.ID}, otherOwner.searchListingIDs(bengaluruBounds, nil))
}

func TestDeletedAccountIsRefusedBeforeAndAfterPurge(t *testing.T) {
	server := startServer(t)
	server.signIn("Asha").requestDeletion()
	assert.Equal(t, "account_deleted", server.attemptSignIn(signInEmail).requireError(http.StatusForbidden).Code)

	server.Clock.Advance(purgeDelay)
	server.runJob("purge-accounts")

	assert.Equal(t, "account_deleted", server.attemptSignIn(signInEmail).requireError(http.StatusForbidden).Code)
	assert.Zero(t, server.countRows(`users`))
}

func TestWrongCodeDoesNotRevealDeletedAccount(t *testing.T) {
	server := startServer(t)
	server.signIn("Asha").requestDeletion()

	actual := server.verifyCode(signInEmail, makeWrongCode(server.requestCode(signInEmail))).requireError(http.StatusBadRequest)

	assert.Equal(t, "wrong_code", actual.Code)
}

func TestPurgeWaits28Days(t *testing.T) {
	server := startServer(t)
	server.signIn("Asha").requestDeletion()

	server.Clock.Advance(purgeDelay - time.Hour)
	server.runJob("purge-accounts")

	assert.Equal(t, 1, server.countRows(`users`))
}

func TestPurgeContinuesPastOneBatch(t *testing.T) {
	server := startServer(t)
	_, err := server.Services.Pool.Exec(t.Context(), `
		INSERT INTO users (email, created_at, deletion_requested_at)
		SELECT number || '@example.com', $1, $1 FROM generate_series(1, 1100) AS number`, server.Clock.Now().Add(-purgeDelay))
	require.NoError(t, err)

	server.runJob("purge-accounts")

	assert.Zero(t, server.countRows(`users`))
}

func TestPurgeDeletesOnlyExpiredSessionsAndCodes(t *testing.T) {
	server := startServer(t)
	server.signIn("Asha")
	server.Clock.Advance(180 * 24 * time.Hour)
	recentUser := server.signIn("Meera")

	server.runJob("purge-accounts")

	assert.Equal(t, 1, server.countRows(`sessions`))
	assert.Equal(t, 1, server.countRows(`email_codes`))
	recentUser.get("/me").requireStatus(http.StatusOK)
}

func TestPurgeLeavesNothingOfUserInAnyTable(t *testing.T) {
	server := startServer(t)
	user, other := server.signIn("Zubeida"), server.signIn("Meera")
	user.patch("/me", object{"phone": "9000011111"}).requireStatus(http.StatusOK)
	user.registerDevice("private-device")
	user.saveSearch(object{"name": "private-search"})
	other.saveSearch(nil)
	ownListing := user.publishListing(object{"description": "private-description", "buildingName": "private-building", "contactPhone": "9000022222"})
	draft := user.saveDraft(object{"description": "private-draft"})
	unusedPhoto := user.uploadPhoto()
	otherListing := other.publishListing(nil)
	server.deliverAlerts(other)

	// Each uses the other's listing, so that the user is on both sides of every relation.
	other.postFirstMessage(ownListing, buildMessage("Is it available?")).requireStatus(http.StatusOK)
	user.postFirstMessage(otherListing, buildMessage("private-enquiry")).requireStatus(http.StatusOK)
	threadPath := "/conversations/" + user.listLeads()[0].ConversationID.String()
	user.post(threadPath+"/messages", buildMessage("private-reply")).requireStatus(http.StatusOK)
	for client, listingID := range map[*testClient]uuid.UUID{user: otherListing.ID, other: ownListing.ID} {
		client.put("/favourites/"+listingID.String(), nil).requireStatus(http.StatusNoContent)
		client.post("/events", object{"id": uuid.New(), "listingId": listingID, "kind": "view"}).requireStatus(http.StatusNoContent)
		client.postReport(listingID, "fake").requireStatus(http.StatusNoContent)
		client.put(threadPath+"/block", nil).requireStatus(http.StatusOK)
	}
	traces := []string{
		user.user.ID.String(), ownListing.ID.String(), draft.ID.String(), ownListing.PhotoIds[0].String(), unusedPhoto.ID.String(),
		user.user.Email, "Zubeida", "9000011111", "9000022222", "private-",
	}
	require.Subset(t, server.findTablesHolding(traces...), []string{"users", "listings", "photos", "messages", "notifications", "reports", "blocks"})
	fileCountPerPhoto := len(server.listPhotoFiles()) / 3

	user.requestDeletion()
	server.Clock.Advance(purgeDelay)
	for _, job := range []string{"purge-accounts", "delete-unreferenced-photos", "delete-old-notifications"} {
		server.runJob(job)
	}

	assert.Empty(t, server.findTablesHolding(traces...))
	assert.Len(t, server.listPhotoFiles(), fileCountPerPhoto)
	other.get(otherListing.Photos[0]).requireStatus(http.StatusOK)
}

func TestWritesDuringDeletionLeaveNoListingOnMap(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Asha")
	drafts := make([]api.Listing, 8)
	for index := range drafts {
		drafts[index] = owner.saveDraft(owner.buildListingInput(nil))
	}

	responses := sendSimultaneously(len(drafts), func(index int) testResponse {
		if index == len(drafts)/2 {
			return owner.post("/me/delete-request", nil)
		}
		return owner.post(buildListingPath(drafts[index])+"/publish", nil)
	})

	for _, response := range responses {
		assert.Contains(t, []int{http.StatusOK, http.StatusNoContent, http.StatusUnauthorized}, response.status)
	}
	assert.Empty(t, server.newAnonymousClient().searchListingIDs(bengaluruBounds, nil))
}
