package httpapi

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPanicIsAnsweredWithoutItsValue(t *testing.T) {
	response := httptest.NewRecorder()

	streamHandler(func(http.ResponseWriter, *http.Request) error { panic("internal detail") }).
		ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/me", nil))

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.JSONEq(t, `{"code": "internal_error", "message": "Something went wrong on our side. Please try again"}`, response.Body.String())
}
