package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

// alertScenario has a renter whose saved search matches the owner's default listing.
type alertScenario struct {
	*testServer
	owner, renter *testClient
	saved         api.SavedSearch
}

func startAlertScenario(t *testing.T) alertScenario {
	server := startServer(t)
	owner, renter := server.signIn("Owner"), server.signIn("Renter")
	return alertScenario{server, owner, renter, renter.saveSearch(object{"filters": object{"maxRent": 25_000}})}
}

func (s alertScenario) collectAlerts() []api.Notification {
	s.t.Helper()
	return s.deliverAlerts(s.renter)
}

func (s alertScenario) setAlertsOn(alertsOn bool) {
	s.t.Helper()
	s.renter.patch(buildSearchPath(s.saved), object{"alertsOn": alertsOn}).requireStatus(http.StatusOK)
}

func TestFirstMatchIsPushedAtOnceAndOpensTheListing(t *testing.T) {
	scenario := startAlertScenario(t)
	listing := scenario.owner.publishListing(nil)

	alerts := scenario.collectAlerts()

	require.Len(t, alerts, 1)
	assert.Equal(t, "1 new home", alerts[0].Title)
	assert.Equal(t, "2 BHK flat in "+*listing.LocalityName+" at ₹20,000 matches your search “Bengaluru homes”", alerts[0].Body)
	assert.Equal(t, api.NotificationTarget{Screen: api.TargetScreenListing, ID: &listing.ID}, alerts[0].Target)
}

func TestAlertSetsLastAlertedAt(t *testing.T) {
	scenario := startAlertScenario(t)
	scenario.owner.publishListing(nil)

	alerts := scenario.collectAlerts()

	assert.WithinDuration(t, alerts[0].CreatedAt, *scenario.renter.listSavedSearches()[0].LastAlertedAt, 0)
}

func TestListingOutsideTheSearchCausesNoAlert(t *testing.T) {
	scenario := startAlertScenario(t)
	scenario.owner.publishListing(object{"rent": 25_001})
	scenario.owner.publishListing(object{"lat": 13.04, "lng": 80.23})

	assert.Empty(t, scenario.collectAlerts())
}

func TestOwnListingCausesNoAlert(t *testing.T) {
	scenario := startAlertScenario(t)
	scenario.renter.publishListing(nil)

	assert.Empty(t, scenario.collectAlerts())
}

func TestListingActivatedBeforeTheSearchWasSavedCausesNoAlert(t *testing.T) {
	server := startServer(t)
	server.signIn("Owner").publishListing(nil)
	renter := server.signIn("Renter")
	renter.saveSearch(nil)

	assert.Empty(t, server.deliverAlerts(renter))
}

func TestListingActivatedBeforeTheSearchWasWidenedCausesNoAlert(t *testing.T) {
	scenario := startAlertScenario(t)
	scenario.owner.publishListing(object{"rent": 40_000})
	scenario.renter.put(buildSearchPath(scenario.saved), buildSearchInput(nil)).requireStatus(http.StatusOK)

	assert.Empty(t, scenario.collectAlerts())
}

func TestRepeatedSaveKeepsTheAlert(t *testing.T) {
	scenario := startAlertScenario(t)
	scenario.owner.publishListing(nil)
	scenario.renter.put(buildSearchPath(scenario.saved), buildSearchInput(object{"filters": scenario.saved.Filters})).requireStatus(http.StatusOK)

	assert.Len(t, scenario.collectAlerts(), 1)
}

func TestSearchWithAlertsOffCausesNoAlert(t *testing.T) {
	scenario := startAlertScenario(t)
	scenario.setAlertsOn(false)
	scenario.owner.publishListing(nil)

	assert.Empty(t, scenario.collectAlerts())
}

func TestTurningAlertsOnCoversOnlyLaterListings(t *testing.T) {
	scenario := startAlertScenario(t)
	scenario.setAlertsOn(false)
	scenario.owner.publishListing(nil)
	scenario.setAlertsOn(true)
	later := scenario.owner.publishListing(nil)

	alerts := scenario.collectAlerts()

	require.Len(t, alerts, 1)
	assert.Equal(t, &later.ID, alerts[0].Target.ID)
}

func TestIneligibleUserIsNotAlerted(t *testing.T) {
	for name, assignment := range map[string]string{
		"deleted":     "deletion_requested_at = created_at",
		"suspended":   "suspended_at = created_at",
		"setting off": "notify_search_alerts = false",
	} {
		t.Run(name, func(t *testing.T) {
			scenario := startAlertScenario(t)
			scenario.owner.publishListing(nil)
			_, err := scenario.Services.Pool.Exec(t.Context(), `UPDATE users SET `+assignment+` WHERE id = $1`, scenario.renter.user.ID)
			require.NoError(t, err)

			assert.Empty(t, scenario.collectAlerts())
		})
	}
}

func TestResumeCausesAnAlert(t *testing.T) {
	scenario := startAlertScenario(t)
	listing := scenario.owner.publishListing(nil)
	scenario.owner.applyAction(listing, "pause")
	require.Empty(t, scenario.collectAlerts())

	scenario.owner.applyAction(listing, "resume")

	assert.Len(t, scenario.collectAlerts(), 1)
}

func TestRenewCausesAnAlert(t *testing.T) {
	scenario := startAlertScenario(t)
	listing := scenario.owner.publishListing(nil)
	scenario.Clock.Advance(31 * 24 * time.Hour)
	scenario.runJob("expire-listings")
	require.Empty(t, scenario.collectAlerts())

	scenario.owner.applyAction(listing, "renew")

	assert.Len(t, scenario.collectAlerts(), 1)
}
