package integration

import (
	"bufio"
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"io"
	"net"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const testReadTimeout = time.Second

// rawConnection sends HTTP at a pace that the test controls.
type rawConnection struct {
	t          *testing.T
	connection net.Conn
	reader     *bufio.Reader
}

func dialProcess(t *testing.T, process *testProcess) rawConnection {
	t.Helper()
	connection, err := net.Dial("tcp", process.address)
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	// Below the default timeouts, so that a test fails if the server ignores its settings.
	require.NoError(t, connection.SetDeadline(time.Now().Add(15*time.Second)))
	return rawConnection{t: t, connection: connection, reader: bufio.NewReader(connection)}
}

func (c rawConnection) sendText(text string) {
	c.t.Helper()
	_, err := io.WriteString(c.connection, text)
	require.NoError(c.t, err)
}

func (c rawConnection) sendHead(route, token, contentType string, contentLength int) {
	c.t.Helper()
	c.sendText(fmt.Sprintf("%s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n",
		route, token, contentType, contentLength))
}

func (c rawConnection) readResponse() testResponse {
	c.t.Helper()
	response, err := http.ReadResponse(c.reader, nil)
	require.NoError(c.t, err)
	body, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return testResponse{t: c.t, status: response.StatusCode, header: response.Header, body: body}
}

func (c rawConnection) requireClosed() {
	c.t.Helper()
	_, err := io.Copy(io.Discard, c.reader)
	require.NoError(c.t, err)
}

func TestConnectionLimitsHold(t *testing.T) {
	server := startServer(t)
	token := server.signIn("Owner").token
	process := server.startProcess(map[string]string{"HTTP_READ_TIMEOUT": testReadTimeout.String(), "HTTP_IDLE_TIMEOUT": "200ms"})

	const uploadType = "multipart/form-data; boundary=part"
	upload := bytes.NewBufferString("--part\r\nContent-Disposition: form-data; name=\"photo\"; filename=\"photo.jpg\"\r\n\r\n")
	require.NoError(t, jpeg.Encode(upload, image.NewGray(image.Rect(0, 0, 24, 16)), nil))
	upload.WriteString("\r\n--part--\r\n")

	for name, test := range map[string]func(*testing.T, rawConnection){
		"oversized header is refused": func(t *testing.T, connection rawConnection) {
			connection.sendText("GET /healthz HTTP/1.1\r\nHost: localhost\r\nX-Padding: " + strings.Repeat("a", 32<<10) + "\r\n\r\n")
			assert.Equal(t, http.StatusRequestHeaderFieldsTooLarge, connection.readResponse().status)
		},
		"unfinished header is disconnected": func(_ *testing.T, connection rawConnection) {
			connection.sendText("GET /healthz HTTP/1.1\r\nHost: localhost\r\n")
			connection.requireClosed()
		},
		"idle connection is closed": func(_ *testing.T, connection rawConnection) {
			connection.sendHead("GET /healthz", token, "application/json", 0)
			connection.readResponse().requireStatus(http.StatusOK)
			connection.requireClosed()
		},
		"stalled body is a retryable failure": func(t *testing.T, connection rawConnection) {
			connection.sendHead("PATCH /me", token, "application/json", 100)
			assert.Equal(t, "request_timeout", connection.readResponse().requireError(http.StatusServiceUnavailable).Code)
		},
		"stalled upload is a retryable failure": func(t *testing.T, connection rawConnection) {
			connection.sendHead("POST /photos", token, uploadType, upload.Len())
			connection.sendText(upload.String()[:200])
			assert.Equal(t, "request_timeout", connection.readResponse().requireError(http.StatusServiceUnavailable).Code)
		},
		"slow upload outlasts the read timeout": func(_ *testing.T, connection rawConnection) {
			const chunkCount = 30
			connection.sendHead("POST /photos", token, uploadType, upload.Len())
			for chunk := range slices.Chunk(upload.Bytes(), upload.Len()/chunkCount) {
				time.Sleep(3 * testReadTimeout / 2 / chunkCount)
				connection.sendText(string(chunk))
			}
			connection.readResponse().requireStatus(http.StatusCreated)
		},
	} {
		t.Run(name, func(t *testing.T) { test(t, dialProcess(t, process)) })
	}
}
