package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/internal/clock"
)

// counterScenario starts at noon in India on 10 March 2030.
type counterScenario struct {
	server                 *testServer
	owner, renter, visitor *testClient
	listing                api.Listing
}

func startCounterScenario(t *testing.T) counterScenario {
	t.Helper()
	server := startServer(t)
	server.Clock.Set(time.Date(2030, 3, 10, 12, 0, 0, 0, clock.India))
	owner := server.signIn("Owner")
	return counterScenario{server: server, owner: owner, renter: server.signIn("Renter"), visitor: server.newAnonymousClient(), listing: owner.publishListing(nil)}
}

func (s counterScenario) getStats() api.ListingStats {
	s.server.t.Helper()
	return decodeBody[api.ListingStats](s.owner.get(buildListingPath(s.listing) + "/stats"))
}

func buildEvent(listing api.Listing, kind string, installationID *uuid.UUID) object {
	event := object{"id": uuid.New(), "listingId": listing.ID, "kind": kind}
	if installationID != nil {
		event["installationId"] = installationID
	}
	return event
}

func (c *testClient) recordEvent(listing api.Listing, kind string, installationID *uuid.UUID) {
	c.t.Helper()
	c.post("/events", buildEvent(listing, kind, installationID)).requireStatus(http.StatusNoContent)
}

func TestViewCountsOncePerViewerPerDay(t *testing.T) {
	scenario, installationID := startCounterScenario(t), new(uuid.New())

	for range 2 {
		scenario.renter.recordEvent(scenario.listing, "view", new(uuid.New()))
		scenario.visitor.recordEvent(scenario.listing, "view", installationID)
	}

	require.Equal(t, 2, scenario.getStats().Views)
}

func TestSimultaneousViewsByOneViewerCountOnce(t *testing.T) {
	scenario := startCounterScenario(t)

	responses := sendSimultaneously(10, func(int) testResponse {
		return scenario.renter.post("/events", buildEvent(scenario.listing, "view", nil))
	})

	for _, response := range responses {
		response.requireStatus(http.StatusNoContent)
	}
	require.Equal(t, 1, scenario.getStats().Views)
}

func TestSigningInOrOutDoesNotMakeSecondViewer(t *testing.T) {
	scenario, firstInstallationID, secondInstallationID := startCounterScenario(t), new(uuid.New()), new(uuid.New())

	scenario.visitor.recordEvent(scenario.listing, "view", firstInstallationID)
	scenario.renter.recordEvent(scenario.listing, "view", firstInstallationID)
	scenario.renter.recordEvent(scenario.listing, "view", secondInstallationID)
	scenario.visitor.recordEvent(scenario.listing, "view", secondInstallationID)

	require.Equal(t, 1, scenario.getStats().Views)
}

func TestTwoAccountsOnOneInstallationAreTwoViewers(t *testing.T) {
	scenario, installationID := startCounterScenario(t), new(uuid.New())

	scenario.renter.recordEvent(scenario.listing, "view", installationID)
	scenario.server.signIn("Flatmate").recordEvent(scenario.listing, "view", installationID)

	require.Equal(t, 2, scenario.getStats().Views)
}

func TestCounterDayChangesAtMidnightInIndia(t *testing.T) {
	scenario := startCounterScenario(t)

	scenario.server.Clock.Set(time.Date(2030, 3, 10, 23, 55, 0, 0, clock.India))
	scenario.renter.recordEvent(scenario.listing, "view", nil)
	scenario.server.Clock.Advance(10 * time.Minute)
	scenario.renter.recordEvent(scenario.listing, "view", nil)

	actual := scenario.getStats().Daily
	require.Equal(t, 1, actual["2030-03-10"].Views)
	require.Equal(t, 1, actual["2030-03-11"].Views)
}

func TestEveryContactTapCounts(t *testing.T) {
	scenario := startCounterScenario(t)

	for _, kind := range []string{"call", "call", "message", "navigate"} {
		scenario.renter.recordEvent(scenario.listing, kind, nil)
	}

	require.Equal(t, api.Counters{ContactAttempts: 4}, scenario.getStats().Last7Days)
}

func TestEventRetriedAfterSignInCountsOnce(t *testing.T) {
	scenario := startCounterScenario(t)
	event := buildEvent(scenario.listing, "message", new(uuid.New()))

	scenario.visitor.post("/events", event).requireStatus(http.StatusNoContent)
	scenario.renter.post("/events", event).requireStatus(http.StatusNoContent)

	require.Equal(t, 1, scenario.getStats().ContactAttempts)
}

func TestOwnersActionsDoNotCount(t *testing.T) {
	scenario := startCounterScenario(t)

	scenario.owner.recordEvent(scenario.listing, "view", new(uuid.New()))
	scenario.owner.recordEvent(scenario.listing, "call", nil)
	scenario.owner.addFavourite(scenario.listing)

	require.Zero(t, scenario.getStats().Last7Days)
}

func TestQueuedEventCountsAfterPause(t *testing.T) {
	scenario := startCounterScenario(t)
	scenario.owner.applyAction(scenario.listing, "pause")

	scenario.renter.recordEvent(scenario.listing, "call", nil)

	require.Equal(t, 1, scenario.getStats().ContactAttempts)
}

func TestAnonymousEventNeedsInstallationID(t *testing.T) {
	scenario := startCounterScenario(t)

	actual := scenario.visitor.post("/events", buildEvent(scenario.listing, "view", nil)).requireError(http.StatusBadRequest)

	require.Contains(t, actual.FieldErrors, "installationId")
}

func TestEventOnDraftIsNotFound(t *testing.T) {
	scenario := startCounterScenario(t)

	scenario.renter.post("/events", buildEvent(scenario.owner.saveDraft(object{}), "view", nil)).requireError(http.StatusNotFound)
}

func TestPeriodsEndTodayAndIncludeTheirFirstDay(t *testing.T) {
	scenario := startCounterScenario(t)
	for _, daysAgo := range []time.Duration{30, 29, 7, 6, 0} {
		scenario.server.Clock.Advance(-daysAgo * dayLength)
		scenario.renter.recordEvent(scenario.listing, "view", nil)
		scenario.server.Clock.Advance(daysAgo * dayLength)
	}

	actual := scenario.getStats()

	require.Equal(t, 2, actual.Last7Days.Views)
	require.Equal(t, 4, actual.Last30Days.Views)
	require.Equal(t, 5, actual.Views)
	require.Len(t, actual.Daily, 31)
}

func TestNewListingHas30ZeroFilledDays(t *testing.T) {
	actual := startCounterScenario(t).getStats().Daily

	require.Len(t, actual, 30)
	require.Contains(t, actual, "2030-02-09")
	require.Contains(t, actual, "2030-03-10")
}

func TestOwnedListingCarriesItsCounters(t *testing.T) {
	scenario := startCounterScenario(t)
	scenario.renter.recordEvent(scenario.listing, "view", nil)
	scenario.renter.recordEvent(scenario.listing, "message", nil)
	scenario.renter.postFirstMessage(scenario.listing, buildMessage("Is it available?")).requireStatus(http.StatusOK)

	actual := decodeBody[api.OwnedListingPage](scenario.owner.get("/me/listings?status=active"))

	require.Equal(t, api.Counters{Views: 1, ContactAttempts: 1, Leads: 1}, actual.Listings[0].Stats)
}

func TestOnlyOwnerReadsStatistics(t *testing.T) {
	scenario := startCounterScenario(t)

	scenario.renter.get(buildListingPath(scenario.listing) + "/stats").requireError(http.StatusNotFound)
	scenario.visitor.get(buildListingPath(scenario.listing) + "/stats").requireError(http.StatusUnauthorized)
}

func TestCountersOutliveOldEvents(t *testing.T) {
	scenario := startCounterScenario(t)
	scenario.renter.recordEvent(scenario.listing, "view", nil)
	scenario.server.Clock.Advance(31 * dayLength)

	scenario.server.runJob("delete-old-events")

	require.Zero(t, scenario.server.countRows(`contact_events`))
	require.Equal(t, 1, scenario.getStats().Views)
}

func TestPurgeOfRenterKeepsOnlyCounters(t *testing.T) {
	scenario := startCounterScenario(t)
	scenario.renter.recordEvent(scenario.listing, "view", nil)
	scenario.renter.addFavourite(scenario.listing)

	scenario.server.purgeAccounts(scenario.renter)

	require.Zero(t, scenario.server.countRows(`contact_events`))
	require.Zero(t, scenario.server.countRows(`favourites`))
	require.Equal(t, api.Counters{Views: 1, Saves: 1}, scenario.getStats().Last30Days)
}
