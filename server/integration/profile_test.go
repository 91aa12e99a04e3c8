package integration

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"thikana/server/api"
)

func TestProfileUpdateNormalizesNameAndPhone(t *testing.T) {
	user := startServer(t).signIn("Asha")

	actual := decodeBody[api.User](user.patch("/me", object{"displayName": "  Asha \n Rao ", "phone": "098450 12345"}))

	assert.Equal(t, new("Asha Rao"), actual.DisplayName)
	assert.Equal(t, new("+919845012345"), actual.Phone)
}

func TestProfileUpdateKeepsAbsentFields(t *testing.T) {
	user := startServer(t).signIn("Asha")
	expected := decodeBody[api.User](user.patch("/me", object{"phone": "9845012345"}))
	expected.NotificationSettings.Messages = new(false)

	actual := decodeBody[api.User](user.patch("/me", object{"notificationSettings": object{"messages": false}}))

	assert.Equal(t, expected, actual)
}

func TestNullOrBlankClearsPhone(t *testing.T) {
	user := startServer(t).signIn("Asha")

	for _, typedPhone := range []any{nil, " "} {
		user.patch("/me", object{"phone": "9845012345"}).requireStatus(http.StatusOK)
		assert.Nil(t, decodeBody[api.User](user.patch("/me", object{"phone": typedPhone})).Phone)
	}
}

func TestProfileUpdateNamesEveryInvalidField(t *testing.T) {
	user := startServer(t).signIn("Asha")

	actual := user.patch("/me", object{"displayName": "A", "phone": "12345"}).requireError(http.StatusBadRequest)

	assert.ElementsMatch(t, []string{"displayName", "phone"}, slices.Collect(maps.Keys(actual.FieldErrors)))
}

func TestNameLengthCountsCodePoints(t *testing.T) {
	user := startServer(t).signIn("Asha")

	user.patch("/me", object{"displayName": strings.Repeat("अ", 40)}).requireStatus(http.StatusOK)
	user.patch("/me", object{"displayName": strings.Repeat("अ", 41)}).requireError(http.StatusBadRequest)
}

func TestProfileIsNeverCached(t *testing.T) {
	user := startServer(t).signIn("Asha")

	assert.Equal(t, "no-store", user.get("/me").requireStatus(http.StatusOK).header.Get("Cache-Control"))
}

func TestTimesAreInUTC(t *testing.T) {
	actual := startServer(t).signIn("Asha").user.CreatedAt

	assert.Equal(t, time.UTC, actual.Location())
}

func TestNameWithNoVisibleCharacterIsRefused(t *testing.T) {
	user := startServer(t).signIn("Asha")

	for _, name := range []string{"\u3164\u3164", "\a\a"} {
		assert.Contains(t, user.patch("/me", object{"displayName": name}).requireError(http.StatusBadRequest).FieldErrors, "displayName")
	}
}
