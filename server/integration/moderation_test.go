package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/internal/mail"
	"thikana/server/internal/realtime"
)

func (c *testClient) postReport(listingID uuid.UUID, reason string) testResponse {
	c.t.Helper()
	return c.post("/reports", object{"id": uuid.New(), "listingId": listingID, "reason": reason})
}

// runOperatorCommand asserts that the command succeeds, and returns its output.
func (s *testServer) runOperatorCommand(arguments ...string) string {
	s.t.Helper()
	output, exitCode := s.runCommand(nil, arguments...)
	require.Zero(s.t, exitCode, output)
	return output
}

func (s *testServer) getLatestEmail(recipient *testClient) mail.Message {
	messages := s.Mailbox.ListMessages(recipient.user.Email)
	return messages[len(messages)-1]
}

func TestRepeatedReportCountsOnce(t *testing.T) {
	server := startServer(t)
	listing, renter := server.signIn("Owner").publishListing(nil), server.signIn("Renter")
	report := object{"id": uuid.New(), "listingId": listing.ID, "reason": "fake"}

	renter.post("/reports", report).requireStatus(http.StatusNoContent)
	renter.post("/reports", report).requireStatus(http.StatusNoContent)
	renter.postReport(listing.ID, "fake").requireStatus(http.StatusNoContent)

	assert.Equal(t, 1, server.countRows(`reports`))
}

func TestOwnListingCannotBeReported(t *testing.T) {
	owner := startServer(t).signIn("Owner")

	assert.Equal(t, "own_listing", owner.postReport(owner.publishListing(nil).ID, "fake").requireError(http.StatusBadRequest).Code)
}

func TestListingCanBeReportedAfterOwnerDeletesIt(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	listing := owner.publishListing(nil)
	owner.delete(buildListingPath(listing)).requireStatus(http.StatusNoContent)

	server.signIn("Renter").postReport(listing.ID, "fake").requireStatus(http.StatusNoContent)

	assert.Contains(t, server.runOperatorCommand("list-reports"), listing.ID.String()+" (removed)")
}

func TestReportsAreGroupedByListingMostReportedFirst(t *testing.T) {
	server := startServer(t)
	owner, asha, ravi := server.signIn("Owner"), server.signIn("Asha"), server.signIn("Ravi")
	reportedOnce, reportedTwice := owner.publishListing(nil), owner.publishListing(nil)
	asha.postReport(reportedOnce.ID, "abusive").requireStatus(http.StatusNoContent)
	asha.postReport(reportedTwice.ID, "fake").requireStatus(http.StatusNoContent)
	ravi.postReport(reportedTwice.ID, "fake").requireStatus(http.StatusNoContent)
	ravi.postReport(reportedTwice.ID, "wrong_info").requireStatus(http.StatusNoContent)

	blocks := strings.Split(server.runOperatorCommand("list-reports"), "\n\n")

	require.Len(t, blocks, 2)
	assert.Regexp(t, reportedTwice.ID.String()+`.*\n +Reports: +2 fake, 1 wrong_info\n +Reporters: +2,`, blocks[0])
	assert.Regexp(t, reportedOnce.ID.String()+`.*\n +Reports: +1 abusive\n`, blocks[1])
}

func TestUsersTextIsInertInReportList(t *testing.T) {
	const controlText = "घर\x1b[2J\u009b\u202e\r"
	server := startServer(t)
	owner := server.signIn("Owner")
	listing := owner.publishListing(nil)
	server.signIn("Renter").postReport(listing.ID, "fake").requireStatus(http.StatusNoContent)
	for _, statement := range []string{`UPDATE users SET display_name = $1`, `UPDATE listings SET description = $1, building_name = $1`} {
		_, err := server.Services.Pool.Exec(t.Context(), statement, controlText)
		require.NoError(t, err)
	}

	actual := server.runOperatorCommand("list-reports")

	assert.Equal(t, 3, strings.Count(actual, `"घर\x1b[2J\u009b\u202e\r"`), actual)
	assert.False(t, strings.ContainsAny(actual, "\x1b\u009b\u202e\r"), actual)
}

func TestDismissalClosesReportsAndKeepsListing(t *testing.T) {
	server := startServer(t)
	listing, renter := server.signIn("Owner").publishListing(nil), server.signIn("Renter")
	renter.postReport(listing.ID, "fake").requireStatus(http.StatusNoContent)

	server.runOperatorCommand("dismiss-reports", listing.ID.String())

	assert.Equal(t, "No open reports.\n", server.runOperatorCommand("list-reports"))
	renter.get(buildListingPath(listing)).requireStatus(http.StatusOK)
}

func TestOwnerCannotUndoRemoval(t *testing.T) {
	server := startServer(t)
	owner, renter := server.signIn("Owner"), server.signIn("Renter")
	listing := owner.publishListing(nil)
	renter.postReport(listing.ID, "fake").requireStatus(http.StatusNoContent)

	server.runOperatorCommand("remove-listing", listing.ID.String(), "The photos show another home")

	for _, action := range []string{"/publish", "/resume", "/renew"} {
		owner.post(buildListingPath(listing)+action, nil).requireError(http.StatusConflict)
	}
	owner.put(buildListingPath(listing), owner.buildListingInput(object{"version": listing.Version})).requireError(http.StatusConflict)
	assert.Empty(t, renter.searchListingIDs(bengaluruBounds, nil))
	assert.Equal(t, "No open reports.\n", server.runOperatorCommand("list-reports"))
}

func TestOwnerIsToldOfRemoval(t *testing.T) {
	const reason = "The photos show another home"
	server := startServer(t)
	owner := server.signIn("Owner")

	server.runOperatorCommand("remove-listing", owner.publishListing(nil).ID.String(), reason)

	notifications := server.deliverAlerts(owner)
	require.Len(t, notifications, 1)
	assert.Contains(t, notifications[0].Body, reason)
	assert.Contains(t, server.getLatestEmail(owner).Text, reason)
	assert.Contains(t, server.getLatestEmail(owner).Text, server.Config.OperatorContact)
}

func TestSuspensionLocksUserOutAndHidesListings(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	owner.publishListing(nil)
	socket := owner.openSocket()

	server.runOperatorCommand("suspend-user", "Owner@Example.com", "Asked for money before a visit")

	assert.Contains(t, server.getLatestEmail(owner).Text, "Asked for money before a visit")
	socket.requireClose(realtime.CloseUnauthenticated)
	owner.get("/me").requireError(http.StatusUnauthorized)
	assert.Equal(t, "account_suspended", server.attemptSignIn(owner.user.Email).requireError(http.StatusForbidden).Code)
	assert.Empty(t, server.newAnonymousClient().searchListingIDs(bengaluruBounds, nil))
}

func TestRestoredUserSignsInToPausedListings(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	listing := owner.publishListing(nil)
	server.runOperatorCommand("suspend-user", owner.user.ID.String(), "Spam")

	server.runOperatorCommand("restore-user", owner.user.ID.String())

	assert.Equal(t, api.ListingStatusPaused, decodeBody[api.Listing](server.signIn("Owner").get(buildListingPath(listing))).Status)
}

func TestOperatorMistakeIsNamed(t *testing.T) {
	server := startServer(t)
	server.signIn("Owner")

	for expected, arguments := range map[string][]string{
		"thikana remove-listing LISTING_ID":    {"remove-listing", uuid.NewString()},
		"LISTING_ID must be a UUID":            {"remove-listing", "42", "Spam"},
		"no active, paused or expired listing": {"remove-listing", uuid.NewString(), "Spam"},
		"has no open report":                   {"dismiss-reports", uuid.NewString()},
		"neither a user id nor an e-mail":      {"suspend-user", "Owner", "Spam"},
		"no account matches":                   {"suspend-user", "nobody@example.com", "Spam"},
		"is not suspended":                     {"restore-user", "owner@example.com"},
	} {
		output, exitCode := server.runCommand(nil, arguments...)
		assert.NotZero(t, exitCode, output)
		assert.Contains(t, output, expected)
	}
}
