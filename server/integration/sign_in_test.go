package integration

import (
	"net/http"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/dev/sandbox"
)

const signInEmail = "asha@example.com"

// startRateLimitedServer is startServer with the rate limits of production.
func startRateLimitedServer(t *testing.T) *testServer {
	t.Helper()
	t.Parallel()
	return startServerWith(t, sandbox.Options{EnableRateLimits: true})
}

func (s *testServer) postCodeRequest(email string) testResponse {
	s.t.Helper()
	return s.newAnonymousClient().post("/auth/request-code", object{"email": email})
}

func (s *testServer) verifyCode(email, code string) testResponse {
	s.t.Helper()
	return s.newAnonymousClient().post("/auth/verify", object{"email": email, "code": code})
}

func makeWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func (r testResponse) requireRetryAfter() time.Duration {
	r.t.Helper()
	require.Equal(r.t, "rate_limited", r.requireError(http.StatusTooManyRequests).Code)
	seconds, err := strconv.Atoi(r.header.Get("Retry-After"))
	require.NoError(r.t, err)
	return time.Duration(seconds) * time.Second
}

func TestOnlyFirstSignInIsNew(t *testing.T) {
	server := startServer(t)

	first := decodeBody[api.SignInResult](server.verifyCode(signInEmail, server.requestCode(signInEmail)))
	second := decodeBody[api.SignInResult](server.verifyCode(signInEmail, server.requestCode(signInEmail)))

	assert.True(t, first.IsNew)
	assert.False(t, second.IsNew)
	assert.Equal(t, first.User.ID, second.User.ID)
}

func TestPastedAddressAndCodeSignIn(t *testing.T) {
	server := startServer(t)
	code := server.requestCode(signInEmail)

	actual := decodeBody[api.SignInResult](server.verifyCode(" Asha <ASHA@Example.com>\n", code[:3]+" "+code[3:]))

	assert.Equal(t, signInEmail, actual.User.Email)
}

func TestCodeIsSingleUse(t *testing.T) {
	server := startServer(t)
	code := server.requestCode(signInEmail)
	server.verifyCode(signInEmail, code).requireStatus(http.StatusOK)

	assert.Equal(t, "expired_code", server.verifyCode(signInEmail, code).requireError(http.StatusBadRequest).Code)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := startServer(t)
	code := server.requestCode(signInEmail)

	server.Clock.Advance(10 * time.Minute)

	assert.Equal(t, "expired_code", server.verifyCode(signInEmail, code).requireError(http.StatusBadRequest).Code)
}

func TestNewCodeReplacesPreviousCode(t *testing.T) {
	server := startServer(t)
	previousCode := server.requestCode(signInEmail)
	for server.requestCode(signInEmail) == previousCode {
	}

	assert.Equal(t, "wrong_code", server.verifyCode(signInEmail, previousCode).requireError(http.StatusBadRequest).Code)
}

func TestFifthTryCanSucceed(t *testing.T) {
	server := startServer(t)
	code := server.requestCode(signInEmail)
	for range 4 {
		server.verifyCode(signInEmail, makeWrongCode(code)).requireStatus(http.StatusBadRequest)
	}
	// An incomplete code is not a guess, so it uses no try.
	server.verifyCode(signInEmail, code[:5]).requireStatus(http.StatusBadRequest)

	server.verifyCode(signInEmail, code).requireStatus(http.StatusOK)
}

func TestSimultaneousTriesStopAtFive(t *testing.T) {
	server := startServer(t)
	code := server.requestCode(signInEmail)

	var retryableCount atomic.Int32
	var tries sync.WaitGroup
	for range 20 {
		tries.Go(func() {
			if server.verifyCode(signInEmail, makeWrongCode(code)).requireError(http.StatusBadRequest).Code == "wrong_code" {
				retryableCount.Add(1)
			}
		})
	}
	tries.Wait()

	assert.EqualValues(t, 4, retryableCount.Load())
	assert.Equal(t, "expired_code", server.verifyCode(signInEmail, code).requireError(http.StatusBadRequest).Code)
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

func TestAddressGetsTenCodesADay(t *testing.T) {
	server := startRateLimitedServer(t)
	for range 10 {
		server.requestCode(signInEmail)
		server.Clock.Advance(time.Hour)
	}

	retryAfter := server.postCodeRequest(signInEmail).requireRetryAfter()

	assert.InDelta(t, 14, retryAfter.Hours(), 0.1)
	server.Clock.Advance(retryAfter)
	server.postCodeRequest(signInEmail).requireStatus(http.StatusNoContent)
}

func TestCorrectCodesDoNotCountTowardsDailyCap(t *testing.T) {
	server := startRateLimitedServer(t)

	for range 11 {
		server.verifyCode(signInEmail, server.requestCode(signInEmail)).requireStatus(http.StatusOK)
		server.Clock.Advance(time.Minute)
	}
}

func TestDisabledRateLimitsLiftResendWaitAndDailyCap(t *testing.T) {
	server := startServer(t)

	for range 11 {
		server.postCodeRequest(signInEmail).requireStatus(http.StatusNoContent)
	}
}

func TestSignOutRevokesOnlyCurrentSession(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.signIn("Asha"), server.signIn("Asha")

	phone.post("/auth/sign-out", nil).requireStatus(http.StatusNoContent)

	phone.get("/me").requireError(http.StatusUnauthorized)
	tablet.get("/me").requireStatus(http.StatusOK)
}

func TestSessionExpiresAfter180Days(t *testing.T) {
	server := startServer(t)
	user := server.signIn("Asha")

	server.Clock.Advance(180 * 24 * time.Hour)

	user.get("/me").requireError(http.StatusUnauthorized)
}

func TestInvalidTokenIsRefusedOnPublicRoute(t *testing.T) {
	user := startServer(t).signIn("Asha")
	user.token += "x"

	user.get("/healthz").requireError(http.StatusUnauthorized)
}
