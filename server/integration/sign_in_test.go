package integration

import (
	"net/http"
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

	responses := sendSimultaneously(20, func(int) testResponse { return server.verifyCode(signInEmail, makeWrongCode(code)) })

	countsByCode := map[string]int{}
	for _, response := range responses {
		countsByCode[response.requireError(http.StatusBadRequest).Code]++
	}
	assert.Equal(t, map[string]int{"wrong_code": 4, "expired_code": 16}, countsByCode)
	assert.Equal(t, "expired_code", server.verifyCode(signInEmail, code).requireError(http.StatusBadRequest).Code)
}
