package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

const alertWindow = 6 * time.Hour

// startAlertWindow sends the scenario's first alert.
func startAlertWindow(t *testing.T) alertScenario {
	scenario := startAlertScenario(t)
	scenario.owner.publishListing(nil)
	require.Len(t, scenario.collectAlerts(), 1)
	return scenario
}

// publishPendingMatch publishes a listing and matches it while the window is open.
func (s alertScenario) publishPendingMatch() api.Listing {
	s.t.Helper()
	listing := s.owner.publishListing(nil)
	s.runJob("send-alerts")
	return listing
}

// endAlertWindow returns the alerts after the first.
func (s alertScenario) endAlertWindow() []api.Notification {
	s.t.Helper()
	s.Clock.Advance(alertWindow)
	return s.collectAlerts()[1:]
}

func TestLaterMatchWaitsForTheWindowToEnd(t *testing.T) {
	scenario := startAlertWindow(t)
	scenario.Clock.Advance(5 * time.Hour)
	scenario.publishPendingMatch()

	scenario.Clock.Advance(55 * time.Minute)
	assert.Len(t, scenario.collectAlerts(), 1)
	scenario.Clock.Advance(5 * time.Minute)
	assert.Len(t, scenario.collectAlerts(), 2)
}

func TestLaterMatchesGoOutTogetherAndOpenTheSearch(t *testing.T) {
	scenario := startAlertWindow(t)
	for range 3 {
		scenario.publishPendingMatch()
	}

	alerts := scenario.endAlertWindow()

	require.Len(t, alerts, 1)
	assert.Equal(t, "3 new homes", alerts[0].Title)
	assert.Equal(t, api.NotificationTarget{Screen: api.TargetScreenSavedSearch, ID: &scenario.saved.ID}, alerts[0].Target)
}

func TestBatchStartsANewWindow(t *testing.T) {
	scenario := startAlertWindow(t)
	scenario.publishPendingMatch()
	require.Len(t, scenario.endAlertWindow(), 1)

	scenario.publishPendingMatch()

	assert.Len(t, scenario.collectAlerts(), 2)
}

func TestBatchCountsAResumedListingOnce(t *testing.T) {
	scenario := startAlertWindow(t)
	scenario.publishPendingMatch()
	resumed := scenario.publishPendingMatch()
	for range 2 {
		scenario.owner.applyAction(resumed, "pause")
		scenario.owner.applyAction(resumed, "resume")
	}

	assert.Equal(t, "2 new homes", scenario.endAlertWindow()[0].Title)
}

func TestBatchLeavesOutListingsThatAreNoLongerActive(t *testing.T) {
	scenario := startAlertWindow(t)
	remaining := scenario.publishPendingMatch()
	scenario.owner.applyAction(scenario.publishPendingMatch(), "pause")
	scenario.owner.delete(buildListingPath(scenario.publishPendingMatch())).requireStatus(http.StatusNoContent)

	alerts := scenario.endAlertWindow()

	require.Len(t, alerts, 1)
	assert.Equal(t, api.NotificationTarget{Screen: api.TargetScreenListing, ID: &remaining.ID}, alerts[0].Target)
}

func TestBatchLeavesOutAListingEditedBeyondTheBudget(t *testing.T) {
	scenario := startAlertWindow(t)
	listing := scenario.publishPendingMatch()
	edit := scenario.owner.buildListingInput(object{"rent": 40_000, "version": listing.Version})
	scenario.owner.put(buildListingPath(listing), edit).requireStatus(http.StatusOK)

	assert.Empty(t, scenario.endAlertWindow())
}

func TestEmptyBatchStartsNoWindow(t *testing.T) {
	scenario := startAlertWindow(t)
	scenario.owner.applyAction(scenario.publishPendingMatch(), "pause")
	require.Empty(t, scenario.endAlertWindow())

	scenario.owner.publishListing(nil)

	assert.Len(t, scenario.collectAlerts(), 2)
}

func TestTurningAlertsOffCancelsTheBatch(t *testing.T) {
	scenario := startAlertWindow(t)
	scenario.publishPendingMatch()
	scenario.setAlertsOn(false)

	assert.Empty(t, scenario.endAlertWindow())
}

func TestDeletingTheSearchCancelsTheBatch(t *testing.T) {
	scenario := startAlertWindow(t)
	scenario.publishPendingMatch()
	scenario.renter.delete(buildSearchPath(scenario.saved)).requireStatus(http.StatusNoContent)

	assert.Empty(t, scenario.endAlertWindow())
}

func TestEachSearchHasItsOwnWindow(t *testing.T) {
	scenario := startAlertWindow(t)
	scenario.renter.saveSearch(object{"name": "Second search"})
	scenario.owner.publishListing(nil)

	alerts := scenario.collectAlerts()

	require.Len(t, alerts, 2)
	assert.Contains(t, alerts[1].Body, "Second search")
}
