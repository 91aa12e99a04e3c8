package integration

import (
	"net"
	"net/http"
	"net/url"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestBinaryImportsNothingFromDev(t *testing.T) {
	t.Parallel()
	output, err := exec.Command("go", "list", "-deps", "../cmd/thikana").Output()
	require.NoError(t, err)

	assert.Contains(t, string(output), "thikana/server/internal/httpapi")
	assert.NotContains(t, string(output), "thikana/server/dev")
}

func TestBinaryServesEmbeddedFilesAndNoDevRoute(t *testing.T) {
	server := startServer(t)
	client := server.startProcess(nil).redirectClient(server.newAnonymousClient())

	for _, path := range []string{"/healthz", "/terms", "/pages.css", "/places?query=hsr", "/tiles/4/11/7"} {
		assert.Equal(t, http.StatusOK, client.get(path).status, path)
	}
	client.get("/dev/mailbox?email=owner@example.com").requireError(http.StatusNotFound)
}

func TestBinaryRefusesBadSettingInOneLine(t *testing.T) {
	server := startServer(t)
	missingSocketURL := "postgres://user:hunter2@/thikana?host=" + url.QueryEscape(t.TempDir())

	for _, setting := range []struct{ name, value string }{
		{"SERVER_SECRET", ""},
		{"SERVER_SECRET", "hunter2"},
		{"OPERATOR_CONTACT", ""},
		{"DATABASE_URL", missingSocketURL},
		{"DATABASE_URL", "postgres://user:hunter2@localhost:port/thikana"},
		{"SMTP_ADDRESS", "localhost"},
		{"TRUSTED_PROXIES", "proxy"},
		{"HTTP_READ_TIMEOUT", "0s"},
		{"HTTP_READ_TIMEOUT", "20"},
	} {
		output, exitCode := server.runCommand(map[string]string{setting.name: setting.value}, "serve")

		assert.Equal(t, 1, exitCode, output)
		assert.Contains(t, output, setting.name)
		assert.NotContains(t, output, "hunter2")
		assert.Equal(t, 1, strings.Count(output, "\n"), output)
	}
}

func TestSigtermDrainsRequestsAndSockets(t *testing.T) {
	server := startServer(t)
	process := server.startProcess(nil)
	user := process.redirectClient(server.signIn("Asha"))
	socket := user.openSocket()
	unlockUsers := server.lockUserRows()
	responses := make(chan testResponse, 1)
	go func() {
		defer close(responses)
		responses <- user.patch("/me", object{"displayName": "Asha Rao"})
	}()
	waitUntil(t, func() bool {
		return server.countRows(`pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%UPDATE users%'`) > 0
	}, "the request to block")

	process.sendSignal(syscall.SIGTERM)
	socket.requireClose(websocket.CloseGoingAway)
	waitUntil(t, func() bool {
		connection, err := net.Dial("tcp", process.address)
		return err != nil || connection.Close() != nil
	}, "the listener to close")
	unlockUsers()

	assert.Equal(t, http.StatusOK, (<-responses).status)
	assert.Equal(t, 0, process.waitForExit(), "log: %s", process.log)
}

func TestLogsCarryNoPersonalData(t *testing.T) {
	const email, phone = "asha.rao@example.com", "9845012345"
	server := startServer(t)
	process := server.startProcess(nil)
	client := process.redirectClient(server.newAnonymousClient())
	_, err := server.Services.Pool.Exec(t.Context(), `
		CREATE FUNCTION quote_user() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'cannot store % and %', NEW.email, NEW.phone; END $$;
		CREATE TRIGGER quote_user BEFORE UPDATE OF phone ON users FOR EACH ROW EXECUTE FUNCTION quote_user()`)
	require.NoError(t, err)

	client.post("/auth/request-code", object{"email": email}).requireStatus(http.StatusNoContent)
	code, _ := server.Mailbox.FindLatestCode(email)
	client.token = decodeBody[struct{ Token string }](client.post("/auth/verify", object{"email": email, "code": code})).Token
	client.patch("/me", object{"phone": phone}).requireError(http.StatusInternalServerError)
	client.get("/places?query=" + phone).requireStatus(http.StatusOK)
	client.get("/" + email).requireError(http.StatusNotFound)
	process.sendSignal(syscall.SIGTERM)
	process.waitForExit()

	log := process.log.String()
	assert.Contains(t, log, `"route":"POST /auth/verify","status":200`)
	assert.Contains(t, log, "cannot store [redacted] and +[redacted]")
	assert.NotRegexp(t, `[^.\d]`+code+`\D`, log)
	for _, secret := range []string{"asha.rao", phone, client.token} {
		assert.NotContains(t, log, secret)
	}
}
