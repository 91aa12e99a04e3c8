package integration

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/dev/sandbox"
)

const codeRequestLimit = 100

// requestCodeVia sends an empty request, which counts towards the limit and sends no e-mail.
func (s *testServer) requestCodeVia(forwardedFor string) testResponse {
	s.t.Helper()
	return s.newAnonymousClient().sendRequest(http.MethodPost, "/auth/request-code", http.Header{"X-Forwarded-For": {forwardedFor}}, nil)
}

func startServerBehindProxy(t *testing.T) *testServer {
	t.Helper()
	t.Parallel()
	return startServerWith(t, sandbox.Options{EnableRateLimits: true, Environment: map[string]string{"TRUSTED_PROXIES": "127.0.0.1,10.0.0.0/8"}})
}

// requireRefusalSoon repeats send, which has reached its limit, until it is refused. Windows follow the
// system clock, and one that slides during the test admits a few more requests.
func requireRefusalSoon(send func() testResponse) {
	const maxExtraCount = 5
	response := send()
	for extraCount := 0; response.status != http.StatusTooManyRequests && extraCount < maxExtraCount; extraCount++ {
		response = send()
	}
	response.requireStatus(http.StatusTooManyRequests)
	require.NotEmpty(response.t, response.header.Get("Retry-After"))
}

func TestEachLimitedRouteRefusesRequestsOverItsLimit(t *testing.T) {
	server := startRateLimitedServer(t)
	user, anonymous := server.signIn("Asha"), server.newAnonymousClient()
	id := uuid.NewString()

	for _, route := range []struct {
		client       *testClient
		method, path string
		limit        int
	}{
		// Signing in has used one request of each of the first two.
		{anonymous, http.MethodPost, "/auth/request-code", codeRequestLimit - 1},
		{anonymous, http.MethodPost, "/auth/verify", 200 - 1},
		{anonymous, http.MethodGet, "/listings/" + id + "/phone", 120},
		{anonymous, http.MethodPost, "/events", 1200},
		{user, http.MethodGet, "/listings/" + id + "/phone", 60},
		{user, http.MethodPost, "/events", 300},
		{user, http.MethodPost, "/conversations", 60},
		{user, http.MethodPost, "/conversations/" + id + "/messages", 120},
		{user, http.MethodPost, "/photos", 300},
		{user, http.MethodPost, "/reports", 30},
	} {
		allowedCount := 0
		response := route.client.sendJSON(route.method, route.path, nil)
		for ; response.status != http.StatusTooManyRequests && allowedCount < 3*route.limit; allowedCount++ {
			response = route.client.sendJSON(route.method, route.path, nil)
		}

		// A window that slides during the loop admits a few more.
		assert.GreaterOrEqual(t, allowedCount, route.limit, route.path)
		assert.Positive(t, response.requireRetryAfter(), route.path)
	}
}

func TestUsersOnOneAddressHaveSeparateLimits(t *testing.T) {
	server := startRateLimitedServer(t)
	asha, ravi := server.signIn("Asha"), server.signIn("Ravi")
	for range 30 {
		asha.postReport(uuid.New(), "fake").requireError(http.StatusNotFound)
	}

	requireRefusalSoon(func() testResponse { return asha.postReport(uuid.New(), "fake") })
	ravi.postReport(uuid.New(), "fake").requireError(http.StatusNotFound)
}

func TestForwardedAddressIsIgnoredFromUntrustedPeer(t *testing.T) {
	server := startRateLimitedServer(t)
	for index := range codeRequestLimit {
		server.requestCodeVia(fmt.Sprint("203.0.113.", index)).requireError(http.StatusBadRequest)
	}

	requireRefusalSoon(func() testResponse { return server.requestCodeVia("198.51.100.1") })
}

func TestTrustedProxyForwardsOnlyAddressThatItSaw(t *testing.T) {
	server := startServerBehindProxy(t)
	for index := range codeRequestLimit {
		server.requestCodeVia(fmt.Sprintf("203.0.113.%d, 198.51.100.1, 10.0.0.5", index)).requireError(http.StatusBadRequest)
	}

	requireRefusalSoon(func() testResponse { return server.requestCodeVia("198.51.100.1") })
	server.requestCodeVia("198.51.100.2").requireError(http.StatusBadRequest)
}

func TestIPv6PrefixCountsAsOneAddress(t *testing.T) {
	server := startServerBehindProxy(t)
	for index := range codeRequestLimit {
		server.requestCodeVia(fmt.Sprint("2001:db8::", index+1)).requireError(http.StatusBadRequest)
	}

	requireRefusalSoon(func() testResponse { return server.requestCodeVia("2001:db8::ffff") })
}

func TestDeletionPageSharesLimitOnCodes(t *testing.T) {
	server := startRateLimitedServer(t)
	for range codeRequestLimit {
		server.postCodeRequest("").requireError(http.StatusBadRequest)
	}

	requireRefusalSoon(func() testResponse { return server.postForm("/delete-account", url.Values{"email": {""}}) })
}
