package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func (c *testClient) registerDevice(token string) {
	c.t.Helper()
	c.post("/devices", object{"token": token, "platform": "android"}).requireStatus(http.StatusNoContent)
}

func (s *testServer) listDeviceTokens(user *testClient) []string {
	s.t.Helper()
	var tokens []string
	require.NoError(s.t, s.Services.Pool.QueryRow(s.t.Context(), `
		SELECT array_agg(token) FROM devices JOIN sessions ON sessions.id = session_id WHERE user_id = $1`, user.user.ID).Scan(&tokens))
	return tokens
}

func TestDeviceTokenMovesToLastUserWhoRegistersIt(t *testing.T) {
	server := startServer(t)
	firstUser, lastUser := server.signIn("Meera"), server.signIn("Ravi")
	firstUser.registerDevice("phone")

	lastUser.registerDevice("phone")

	require.Empty(t, server.listDeviceTokens(firstUser))
	require.Equal(t, []string{"phone"}, server.listDeviceTokens(lastUser))
}

func TestSignOutRemovesOnlyItsOwnDevice(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.signIn("Asha"), server.signIn("Asha")
	phone.registerDevice("phone")
	tablet.registerDevice("tablet")

	phone.post("/auth/sign-out", nil).requireStatus(http.StatusNoContent)

	require.Equal(t, 1, server.countRows(`devices`))
	require.Equal(t, []string{"tablet"}, server.listDeviceTokens(tablet))
}

func TestEleventhDeviceReplacesLeastRecentlyRegistered(t *testing.T) {
	server := startServer(t)
	user, otherUser := server.signIn("Asha"), server.signIn("Meera")
	otherUser.registerDevice("other")

	for _, token := range strings.Fields("a b c d e f g h i j a k") {
		user.registerDevice(token)
	}

	require.ElementsMatch(t, strings.Fields("a c d e f g h i j k"), server.listDeviceTokens(user))
	require.Equal(t, []string{"other"}, server.listDeviceTokens(otherUser))
}
