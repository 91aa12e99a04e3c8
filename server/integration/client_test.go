package integration

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

// object is a JSON request body.
type object = map[string]any

// testClient calls the API, anonymously or as user.
type testClient struct {
	t     *testing.T
	url   string
	token string
	user  api.User
}

// testResponse is a response with its body already read.
type testResponse struct {
	t      *testing.T
	status int
	header http.Header
	body   []byte
}

func (s *testServer) newAnonymousClient() *testClient {
	return &testClient{t: s.t, url: s.url}
}

func (c *testClient) get(path string) testResponse { return c.sendJSON(http.MethodGet, path, nil) }
func (c *testClient) delete(path string) testResponse {
	return c.sendJSON(http.MethodDelete, path, nil)
}

func (c *testClient) post(path string, body any) testResponse {
	return c.sendJSON(http.MethodPost, path, body)
}

func (c *testClient) put(path string, body any) testResponse {
	return c.sendJSON(http.MethodPut, path, body)
}

func (c *testClient) patch(path string, body any) testResponse {
	return c.sendJSON(http.MethodPatch, path, body)
}

// sendJSON sends no body when body is nil.
func (c *testClient) sendJSON(method, path string, body any) testResponse {
	c.t.Helper()
	if body == nil {
		return c.sendRequest(method, path, http.Header{}, nil)
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.sendRequest(method, path, http.Header{"Content-Type": {"application/json"}}, encodedBody)
}

func (c *testClient) sendRequest(method, path string, header http.Header, body []byte) testResponse {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.url+path, bytes.NewReader(body))
	require.NoError(c.t, err)
	request.Header = header
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}

	response, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return testResponse{t: c.t, status: response.StatusCode, header: response.Header, body: responseBody}
}

func (r testResponse) requireStatus(expected int) testResponse {
	r.t.Helper()
	require.Equal(r.t, expected, r.status, "body: %s", r.body)
	return r
}

// requireError asserts the status and returns the error body.
func (r testResponse) requireError(expectedStatus int) api.ErrorBody {
	r.t.Helper()
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.requireStatus(expectedStatus).body, &body))
	return body
}

// decodeBody asserts a 2xx status and returns the decoded body.
func decodeBody[T any](response testResponse) T {
	response.t.Helper()
	require.Less(response.t, response.status, http.StatusMultipleChoices, "body: %s", response.body)
	var body T
	require.NoError(response.t, json.Unmarshal(response.body, &body))
	return body
}

func (r testResponse) requireRetryAfter() time.Duration {
	r.t.Helper()
	require.Equal(r.t, "rate_limited", r.requireError(http.StatusTooManyRequests).Code)
	seconds, err := strconv.Atoi(r.header.Get("Retry-After"))
	require.NoError(r.t, err)
	return time.Duration(seconds) * time.Second
}

// sendSimultaneously calls send in requestCount goroutines, and returns the responses.
func sendSimultaneously(requestCount int, send func(index int) testResponse) []testResponse {
	responses := make([]testResponse, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}
