package integration

import (
	"net/http"
	"testing"
	"time"
)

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
