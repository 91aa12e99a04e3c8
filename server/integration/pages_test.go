package integration

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (s *testServer) postForm(path string, form url.Values) testResponse {
	s.t.Helper()
	header := http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}
	return s.newAnonymousClient().sendRequest(http.MethodPost, path, header, []byte(form.Encode()))
}

func (s *testServer) requestDeletionCode(email string) string {
	s.t.Helper()
	s.postForm("/delete-account", url.Values{"email": {email}}).requireStatus(http.StatusOK)
	code, isFound := s.Mailbox.FindLatestCode(email)
	require.True(s.t, isFound)
	return code
}

func (s *testServer) confirmDeletion(email, code string) testResponse {
	s.t.Helper()
	return s.postForm("/delete-account/confirm", url.Values{"email": {email}, "code": {code}})
}

func TestPagesNameOperatorAndLoadNothingFromOutside(t *testing.T) {
	server := startServer(t)

	for _, path := range []string{"/terms", "/privacy", "/delete-account"} {
		response := server.newAnonymousClient().get(path).requireStatus(http.StatusOK)

		assert.Contains(t, string(response.body), server.Config.OperatorContact, path)
		assert.NotContains(t, string(response.body), "//", path)
		assert.Contains(t, response.header.Get("Content-Security-Policy"), "default-src 'none'", path)
		assert.Equal(t, "nosniff", response.header.Get("X-Content-Type-Options"), path)
	}
}

func TestDeletionPageDeletesAccountByCode(t *testing.T) {
	server := startServer(t)
	user := server.signIn("Asha")

	response := server.confirmDeletion(signInEmail, server.requestDeletionCode(signInEmail)).requireStatus(http.StatusOK)

	assert.Contains(t, string(response.body), "Your account is deleted")
	user.get("/me").requireError(http.StatusUnauthorized)
	assert.Equal(t, "account_deleted", server.attemptSignIn(signInEmail).requireError(http.StatusForbidden).Code)
}

func TestSignInCodeCannotDeleteAccount(t *testing.T) {
	server := startServer(t)
	user := server.signIn("Asha")

	response := server.confirmDeletion(signInEmail, server.requestCode(signInEmail)).requireStatus(http.StatusBadRequest)

	assert.Contains(t, string(response.body), "That code is not right")
	user.get("/me").requireStatus(http.StatusOK)
}

func TestDeletionCodeCannotSignIn(t *testing.T) {
	server := startServer(t)

	server.verifyCode(signInEmail, server.requestDeletionCode(signInEmail)).requireError(http.StatusBadRequest)
}

func TestDeletionOfUnknownAddressLeavesItUsable(t *testing.T) {
	server := startServer(t)

	response := server.confirmDeletion(signInEmail, server.requestDeletionCode(signInEmail)).requireStatus(http.StatusNotFound)

	assert.Contains(t, string(response.body), "There is no Thikana account")
	server.attemptSignIn(signInEmail).requireStatus(http.StatusOK)
}

func TestDeletionPageEscapesTypedAddress(t *testing.T) {
	response := startServer(t).postForm("/delete-account", url.Values{"email": {`"><b>asha`}}).requireStatus(http.StatusBadRequest)

	assert.Contains(t, string(response.body), `value="&#34;&gt;&lt;b&gt;asha"`)
	assert.Contains(t, string(response.body), "Enter an e-mail address")
}

func TestRefusedResendStaysOnCodeForm(t *testing.T) {
	server := startRateLimitedServer(t)
	server.requestDeletionCode(signInEmail)

	response := server.postForm("/delete-account", url.Values{"email": {signInEmail}, "code": {""}}).requireStatus(http.StatusTooManyRequests)

	assert.Contains(t, string(response.body), "We have just sent a code")
	assert.Contains(t, string(response.body), `name="code"`)
}
