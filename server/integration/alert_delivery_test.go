package integration

import (
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/dev/sandbox"
)

func TestAlertIsRetriedAfterAGatewayFailure(t *testing.T) {
	scenario := startAlertScenario(t)
	scenario.Pushes.SetFailure(errors.New("gateway is unreachable"))
	scenario.owner.publishListing(nil)
	require.Empty(t, scenario.collectAlerts())

	scenario.Pushes.SetFailure(nil)
	scenario.Clock.Advance(time.Minute)

	assert.Len(t, scenario.collectAlerts(), 1)
}

func TestAlertSurvivesAFailedTransaction(t *testing.T) {
	for _, table := range []string{"pending_matches", "notifications"} {
		t.Run("insert into "+table, func(t *testing.T) {
			scenario := startAlertScenario(t)
			scenario.owner.publishListing(nil)
			_, err := scenario.Services.Pool.Exec(t.Context(), `ALTER TABLE `+table+` ADD CONSTRAINT refuse_inserts CHECK (false)`)
			require.NoError(t, err)
			require.Error(t, scenario.Scheduler.RunJob(t.Context(), "send-alerts"))

			_, err = scenario.Services.Pool.Exec(t.Context(), `ALTER TABLE `+table+` DROP CONSTRAINT refuse_inserts`)
			require.NoError(t, err)

			assert.Len(t, scenario.collectAlerts(), 1)
		})
	}
}

// SendAlerts is called directly, as if both servers had lost the scheduler's lock.
func TestTwoServersAnnounceEachListingOnce(t *testing.T) {
	scenario := startAlertScenario(t)
	second := startServerWith(t, sandbox.Options{Environment: map[string]string{"DATABASE_URL": scenario.Config.DatabaseURL}})
	input := scenario.owner.buildListingInput(nil)
	for range 50 {
		scenario.owner.publishListing(input)
	}

	var group sync.WaitGroup
	for _, server := range []*testServer{scenario.testServer, second, scenario.testServer, second} {
		group.Go(func() { assert.NoError(t, server.Services.Alerts.SendAlerts(t.Context())) })
	}
	group.Wait()
	scenario.Clock.Advance(alertWindow)

	alerts := scenario.collectAlerts()
	require.Len(t, alerts, 1)
	assert.Equal(t, "50 new homes", alerts[0].Title)
}

func TestOneRunAlertsEveryMatchingSearch(t *testing.T) {
	scenario := startAlertScenario(t)
	const copyCount = 1200
	scenario.copySearch(scenario.saved, copyCount)
	scenario.owner.publishListing(nil)

	assert.Len(t, scenario.collectAlerts(), 1+copyCount)
}
