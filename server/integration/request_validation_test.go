package integration

import (
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestMalformedSearchParameterIsNamed(t *testing.T) {
	client := startServer(t).newAnonymousClient()
	const validBox = "bbox=12,77,13,78&filters="

	for query, expected := range map[string]string{
		"":                  "bbox is required",
		"bbox=12,77,13":     "bbox must have at least 4 items",
		"bbox=a,b,c,d":      "bbox is malformed",
		"bbox=NaN,77,13,78": "bbox is malformed",
		validBox + url.QueryEscape(`{"minRent":`):           "filters is malformed",
		validBox + url.QueryEscape(`{"minRent":-1}`):        "filters.minRent must be at least 0",
		validBox + url.QueryEscape(`{"types":["castle"]}`):  "filters.types must be one of [flat house villa pg shared_room]",
		validBox + url.QueryEscape(`{"availableBy":"May"}`): "filters.availableBy must be a valid date",
		validBox + url.QueryEscape(`{"budget":1}`):          `filters is invalid: property "budget" is unsupported`,
	} {
		assert.Equal(t, expected, client.get("/listings?"+query).requireError(http.StatusBadRequest).Message, query)
	}
}

func TestInvalidBodyFieldIsNamedWithoutItsValue(t *testing.T) {
	owner := startServer(t).signIn("Owner")

	actual := owner.put("/listings/"+uuid.NewString(), object{"type": "castle"}).requireError(http.StatusBadRequest)

	assert.Equal(t, map[string]string{"type": "type must be one of [flat house villa pg shared_room]"}, actual.FieldErrors)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	owner := startServer(t).signIn("Owner")

	owner.patch("/me", object{"displayName": strings.Repeat("a", 100_000)}).requireStatus(http.StatusRequestEntityTooLarge)
}

func TestNulCharacterIsRefused(t *testing.T) {
	owner := startServer(t).signIn("Owner")

	actual := owner.patch("/me", object{"displayName": "As\x00ha"}).requireError(http.StatusBadRequest)

	assert.Equal(t, "invalid_text", actual.Code)
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	startServer(t).newAnonymousClient().get("/unknown").requireError(http.StatusNotFound)
}

func TestEmptyOptionalParameterIsAbsent(t *testing.T) {
	user := startServer(t).signIn("Asha")

	for _, path := range []string{
		"/listings?bbox=12,77,13,78&filters=",
		"/compare?locality=hsr-layout-bengaluru&type=pg&bedrooms=",
		"/places?query=hsr&lat=&lng=",
		"/conversations?listingId=&cursor=",
	} {
		assert.Equal(t, http.StatusOK, user.get(path).status, path)
	}
}

func TestHealthCheckAnswersHead(t *testing.T) {
	startServer(t).newAnonymousClient().sendJSON(http.MethodHead, "/healthz", nil).requireStatus(http.StatusOK)
}

func TestDateOutsideCalendarIsNamed(t *testing.T) {
	owner := startServer(t).signIn("Owner")

	for _, date := range []string{"0000-01-01", "2030-04-31", "2030-02-29"} {
		actual := owner.put("/listings/"+uuid.NewString(), object{"availableFrom": date}).requireError(http.StatusBadRequest)

		assert.Equal(t, "availableFrom must be a valid date", actual.Message, date)
	}
}

func TestIntegerWithDecimalPointIsNamed(t *testing.T) {
	owner := startServer(t).signIn("Owner")

	actual := owner.put("/listings/"+uuid.NewString(), object{"rent": json.Number("20000.0")}).requireError(http.StatusBadRequest)

	assert.Contains(t, actual.FieldErrors, "rent")
}
