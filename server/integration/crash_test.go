package integration

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"math"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

// pendingWrite is a POST that a device repeats until it is acknowledged.
type pendingWrite struct {
	token string
	path  string
	body  []byte
}

// preparePublishes returns the publish of a draft for each rent in a range. Each draft matches one search of renter.
func preparePublishes(owner, renter *testClient, firstRent, count int) []pendingWrite {
	photoIDs := []uuid.UUID{owner.uploadPhoto().ID}
	var writes []pendingWrite
	for rent := firstRent; rent < firstRent+count; rent++ {
		renter.saveSearch(object{"filters": object{"minRent": rent, "maxRent": rent}})
		draft := owner.saveDraft(owner.buildListingInput(object{"rent": rent, "photoIds": photoIDs}))
		writes = append(writes, pendingWrite{token: owner.token, path: buildListingPath(draft) + "/publish"})
	}
	return writes
}

// sendWrite returns an error when the connection fails, which leaves the write unacknowledged.
func sendWrite(t *testing.T, address string, write pendingWrite) error {
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, "http://"+address+write.path, bytes.NewReader(write.body))
	if err != nil {
		return err
	}
	request.Header = http.Header{"Authorization": {"Bearer " + write.token}, "Content-Type": {"application/json"}}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	assert.Equal(t, http.StatusOK, response.StatusCode, "%s: %s", write.path, responseBody)
	return err
}

// sendUntilKilled sends each queue in order and the queues concurrently, and kills the process at the
// killAfterCount-th acknowledgement. It leaves the unacknowledged writes in queues.
func sendUntilKilled(t *testing.T, process *testProcess, queues [][]pendingWrite, killAfterCount int) {
	var acknowledgedCount atomic.Int64
	var devices sync.WaitGroup
	for index := range queues {
		devices.Go(func() {
			for len(queues[index]) > 0 && sendWrite(t, process.address, queues[index][0]) == nil {
				queues[index] = queues[index][1:]
				if acknowledgedCount.Add(1) == int64(killAfterCount) {
					assert.NoError(t, process.command.Process.Kill())
				}
			}
		})
	}
	devices.Wait()
}

// requireOneNotificationEach waits for the outboxes to empty, and asserts one delivered notification
// of topic for each of expectedCount distinct subjects.
func (s *testServer) requireOneNotificationEach(topic string, expectedCount int) {
	s.t.Helper()
	waitUntil(s.t, func() bool {
		return s.countRows(`(SELECT FROM listing_activations UNION ALL SELECT FROM pending_matches
			UNION ALL SELECT FROM notifications WHERE next_attempt_at IS NOT NULL) AS outboxes`) == 0
	}, "empty outboxes")
	assert.Equal(s.t, expectedCount, s.countRows(`notifications WHERE topic = $1 AND is_fetchable`, topic))
	assert.Equal(s.t, expectedCount, s.countRows(`(SELECT DISTINCT user_id, target FROM notifications WHERE topic = $1) AS subjects`, topic))
}

func TestKillLosesAndDuplicatesNothingAcknowledged(t *testing.T) {
	const deviceCount, publishesPerDevice, messagesPerDevice, killCount = 10, 10, 90, 4
	server := startServer(t)
	owner := server.signIn("Owner")
	listing := owner.publishListing(nil)
	queues := make([][]pendingWrite, deviceCount)
	for index := range queues {
		renter := server.signIn(fmt.Sprint("Renter", index))
		publishes := preparePublishes(owner, renter, 10000+index*publishesPerDevice, publishesPerDevice)
		conversation := decodeBody[api.Conversation](renter.postFirstMessage(listing, buildMessage("1")))
		threadPath := "/conversations/" + conversation.ID.String() + "/messages"
		for messageIndex := range messagesPerDevice {
			// Each text is the sequence that the message must get.
			body, err := json.Marshal(buildMessage(fmt.Sprint(messageIndex + 2)))
			require.NoError(t, err)
			queues[index] = append(queues[index], pendingWrite{token: renter.token, path: threadPath, body: body})
			if interval := messagesPerDevice / publishesPerDevice; messageIndex%interval == 0 {
				queues[index] = append(queues[index], publishes[messageIndex/interval])
			}
		}
	}

	for range killCount {
		process := server.startProcess(nil)
		sendUntilKilled(t, process, queues, 200)
		require.Equal(t, -1, process.waitForExit())
	}
	sendUntilKilled(t, server.startProcess(nil), queues, math.MaxInt)

	require.Empty(t, slices.Concat(queues...))
	assert.Equal(t, deviceCount*(messagesPerDevice+1), server.countRows(`messages`))
	assert.Zero(t, server.countRows(`messages WHERE text <> sequence::text`))
	assert.Equal(t, deviceCount*publishesPerDevice+1, server.countRows(`listings WHERE status = 'active'`))
	server.requireOneNotificationEach("search_alert", deviceCount*publishesPerDevice)
}

func TestTwoProcessesSendEachAlertOnce(t *testing.T) {
	const listingCount = 20
	server := startServer(t)
	publishes := preparePublishes(server.signIn("Owner"), server.signIn("Renter"), 10000, listingCount)
	processes := []*testProcess{server.startProcess(nil), server.startProcess(nil)}

	for index, publish := range publishes {
		require.NoError(t, sendWrite(t, processes[index%2].address, publish))
	}

	server.requireOneNotificationEach("search_alert", listingCount)
}

func TestTwoProcessesExpireListingOnce(t *testing.T) {
	server := startServer(t)
	server.Clock.Advance(-31 * 24 * time.Hour)
	server.signIn("Owner").publishListing(nil)

	processes := []*testProcess{server.startProcess(nil), server.startProcess(nil)}
	waitUntil(t, func() bool { return server.countRows(`listings WHERE status = 'expired'`) == 1 }, "the listing to expire")

	server.requireOneNotificationEach("listing_expiry", 1)
	for _, process := range processes {
		process.sendSignal(syscall.SIGTERM)
		assert.Equal(t, 0, process.waitForExit())
		assert.NotContains(t, process.log.String(), `"level":"ERROR"`)
	}
}
