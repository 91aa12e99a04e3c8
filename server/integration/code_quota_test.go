package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

// exhaustCodeQuota asks for ten codes, a minute apart.
func (s *testServer) exhaustCodeQuota(email string) {
	s.t.Helper()
	for range 10 {
		s.requestCode(email)
		s.Clock.Advance(time.Minute)
	}
}

func TestResendWaitsForRemainderOfMinute(t *testing.T) {
	server := startRateLimitedServer(t)
	requestedAt := server.Clock.Now()
	server.requestCode(signInEmail)
	elapsed := server.Clock.Now().Sub(requestedAt)

	server.Clock.Set(requestedAt.Add(40 * time.Second))
	retryAfter := server.postCodeRequest(signInEmail).requireRetryAfter()

	assert.LessOrEqual(t, retryAfter, 21*time.Second+elapsed)
	server.Clock.Advance(retryAfter)
	server.postCodeRequest(signInEmail).requireStatus(http.StatusNoContent)
}

func TestExhaustedCodeQuotaDelaysSignInByUnderAnHour(t *testing.T) {
	server := startRateLimitedServer(t)
	server.exhaustCodeQuota(signInEmail)

	retryAfter := server.postCodeRequest(signInEmail).requireRetryAfter()

	assert.LessOrEqual(t, retryAfter, 50*time.Minute)
	server.Clock.Advance(retryAfter)
	server.attemptSignIn(signInEmail).requireStatus(http.StatusOK)
}

func TestExhaustedCodeQuotaRegainsOneCodeAnHour(t *testing.T) {
	server := startRateLimitedServer(t)
	server.exhaustCodeQuota(signInEmail)

	for range 3 {
		server.Clock.Advance(time.Hour)
		server.requestCode(signInEmail)
		server.Clock.Advance(time.Minute)
		server.postCodeRequest(signInEmail).requireRetryAfter()
	}
}

func TestPurgeKeepsExhaustedCodeQuota(t *testing.T) {
	server := startRateLimitedServer(t)
	server.exhaustCodeQuota(signInEmail)
	server.Clock.Advance(15 * time.Minute)

	server.runJob("purge-accounts")

	server.postCodeRequest(signInEmail).requireRetryAfter()
}

func TestCorrectCodesDoNotCountAgainstQuota(t *testing.T) {
	server := startRateLimitedServer(t)

	for range 11 {
		server.attemptSignIn(signInEmail).requireStatus(http.StatusOK)
		server.Clock.Advance(time.Minute)
	}
}

func TestDisabledRateLimitsLiftResendWaitAndQuota(t *testing.T) {
	server := startServer(t)

	for range 11 {
		server.postCodeRequest(signInEmail).requireStatus(http.StatusNoContent)
	}
}
