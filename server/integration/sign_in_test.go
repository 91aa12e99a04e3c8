package integration

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"thikana/server/api"
)

func TestOnlyFirstSignInIsNew(t *testing.T) {
	server := startServer(t)

	first := decodeBody[api.SignInResult](server.attemptSignIn(signInEmail))
	second := decodeBody[api.SignInResult](server.attemptSignIn(signInEmail))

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

// exhaustCodeQuota asks for ten codes, a minute apart.
func (s *testServer) exhaustCodeQuota(email string) {
	s.t.Helper()
	for range 10 {
		s.requestCode(email)
		s.Clock.Advance(time.Minute)
	}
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

func TestAuthorizationSchemeIgnoresCase(t *testing.T) {
	server := startServer(t)
	header := http.Header{"Authorization": {"bearer " + server.signIn("Asha").token}}

	server.newAnonymousClient().sendRequest(http.MethodGet, "/me", header, nil).requireStatus(http.StatusOK)
}
