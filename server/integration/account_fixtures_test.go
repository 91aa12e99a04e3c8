package integration

import (
	"net/http"
	"strings"

	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

const (
	signInEmail = "asha@example.com"
	purgeDelay  = 28 * dayLength
)

// signIn signs in as <name>@example.com with the e-mailed code, and sets the display name.
func (s *testServer) signIn(name string) *testClient {
	s.t.Helper()
	email := strings.ToLower(name) + "@example.com"
	client := s.newAnonymousClient()
	client.token = decodeBody[api.SignInResult](s.attemptSignIn(email)).Token
	client.user = decodeBody[api.User](client.patch("/me", object{"displayName": name}))
	return client
}

// requestCode asks for a sign-in code and returns it from the mailbox.
func (s *testServer) requestCode(email string) string {
	s.t.Helper()
	s.postCodeRequest(email).requireStatus(http.StatusNoContent)
	code, isFound := s.Mailbox.FindLatestCode(email)
	require.True(s.t, isFound, "the mailbox holds no code for %s", email)
	return code
}

func (s *testServer) postCodeRequest(email string) testResponse {
	s.t.Helper()
	return s.newAnonymousClient().post("/auth/request-code", object{"email": email})
}

func (s *testServer) verifyCode(email, code string) testResponse {
	s.t.Helper()
	return s.newAnonymousClient().post("/auth/verify", object{"email": email, "code": code})
}

func (s *testServer) attemptSignIn(email string) testResponse {
	s.t.Helper()
	return s.verifyCode(email, s.requestCode(email))
}

func makeWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func (c *testClient) requestDeletion() {
	c.t.Helper()
	c.post("/me/delete-request", nil).requireStatus(http.StatusNoContent)
}

// purgeAccounts requests the deletion of each account, and runs the purge when it is due.
func (s *testServer) purgeAccounts(clients ...*testClient) {
	s.t.Helper()
	for _, client := range clients {
		client.requestDeletion()
	}
	s.Clock.Advance(purgeDelay)
	s.runJob("purge-accounts")
}
