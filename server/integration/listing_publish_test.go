package integration

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/internal/clock"
)

func (c *testClient) collectPublishErrors(input object) map[string]string {
	c.t.Helper()
	return c.post(buildListingPath(c.saveDraft(input))+"/publish", nil).requireError(http.StatusBadRequest).FieldErrors
}

func TestPublishMakesDraftActiveFor30Days(t *testing.T) {
	owner := startServer(t).signIn("Owner")

	actual := owner.publishListing(nil)

	require.Equal(t, api.ListingStatusActive, actual.Status)
	require.Equal(t, 30*dayLength, actual.ExpiresAt.Sub(*actual.PublishedAt))
}

func TestPublishRefusesDepositAbove12MonthsOfRent(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	draft := owner.saveDraft(owner.buildListingInput(object{"rent": 20000, "deposit": 300000}))

	actual := owner.post(buildListingPath(draft)+"/publish", nil).requireError(http.StatusBadRequest)

	require.Equal(t, "Deposit can be at most 12 months' rent", actual.Message)
	require.Equal(t, draft, owner.reloadListing(draft))
}

func TestPublishReportsEveryMissingFieldAtOnce(t *testing.T) {
	owner := startServer(t).signIn("Owner")

	actual := owner.collectPublishErrors(object{})

	require.Equal(t, map[string]string{
		"type":         "Choose the property type",
		"furnishing":   "Choose the furnishing",
		"lat":          "Mark the location on the map",
		"rent":         "Enter the monthly rent",
		"deposit":      "Enter the deposit, or 0 if there is none",
		"photoIds":     "Add at least 1 photo",
		"contactPhone": "Enter a 10-digit Indian mobile number that starts with 6, 7, 8 or 9",
	}, actual)
}

func TestPublishNamesOnlyTheInvalidField(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	cases := []struct {
		expectedField string
		overrides     object
	}{
		{"rent", object{"rent": 499, "deposit": 0}},
		{"rent", object{"rent": 1_000_001}},
		{"rent", object{"rent": 2_147_483_647}},
		{"deposit", object{"deposit": 240_001}},
		{"deposit", object{"deposit": -1}},
		{"maintenance", object{"maintenance": -1}},
		{"bedrooms", object{"type": "villa", "bedrooms": nil}},
		{"bedrooms", object{"bedrooms": 0}},
		{"bedrooms", object{"bedrooms": 11}},
		{"bathroomCount", object{"bathroomCount": 11}},
		{"areaSquareFeet", object{"areaSquareFeet": 12}},
		{"sharingCount", object{"type": "pg", "sharingCount": 0}},
		{"lat", object{"lng": nil}},
		{"lat", object{"lat": 51.5, "lng": -0.12}},
		{"lat", object{"lat": 23.81, "lng": 90.41}}, // Dhaka
		{"lat", object{"lat": 15.0, "lng": 69.0}},   // The Arabian Sea
		{"contactPhone", object{"contactPhone": "58450 12345"}},
	}
	for _, testCase := range cases {
		actual := owner.collectPublishErrors(owner.buildListingInput(testCase.overrides))

		require.Len(t, actual, 1, "%v", testCase.overrides)
		require.Contains(t, actual, testCase.expectedField, "%v", testCase.overrides)
	}
}

func TestPublishAcceptsBoundaryValues(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	for _, overrides := range []object{
		{"rent": 500, "deposit": 0},
		{"rent": 1_000_000, "deposit": 12_000_000},
		{"bedrooms": 10},
		{"type": "pg", "bedrooms": nil},
		{"description": strings.Repeat("🏠", 1000)},
	} {
		require.Equal(t, api.ListingStatusActive, owner.publishListing(overrides).Status)
	}
}

func TestPublishFillsOptionalFields(t *testing.T) {
	server := startServer(t)
	server.Clock.Set(time.Date(2030, 3, 1, 1, 0, 0, 0, clock.India))

	actual := server.signIn("Owner").publishListing(object{"parking": nil})

	require.Equal(t, "2030-03-01", actual.AvailableFrom.String())
	require.Equal(t, api.ParkingNone, *actual.Parking)
	require.Zero(t, actual.Maintenance)
	require.True(t, actual.ShowPhone)
}

func TestDatabaseRefusesIncompletePublishedListing(t *testing.T) {
	server := startServer(t)
	server.signIn("Owner").publishListing(nil)

	for _, assignment := range []string{"rent = NULL", "bedrooms = NULL", "photo_ids = '{}'", "contact_phone = NULL", "expires_at = NULL"} {
		_, err := server.Services.Pool.Exec(t.Context(), "UPDATE listings SET "+assignment)

		require.ErrorContains(t, err, "violates check constraint", assignment)
	}
}
