package integration

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

// publicRoutes need no token. The socket asks for one in its first frame.
var publicRoutes = []string{
	"GET /healthz", "POST /auth/request-code", "POST /auth/verify",
	"GET /listings", "GET /listings/count", "GET /listings/histogram", "GET /compare", "GET /places", "GET /places/reverse",
	"GET /listings/{id}", "GET /listings/{id}/phone", "POST /events",
	"GET /photos/{id}", "GET /photos/{id}/card", "GET /tiles/{z}/{x}/{y}", "GET /socket",
}

// foreignCall is a well-formed call by another user, aimed at the target's data wherever the route can name any.
type foreignCall struct {
	id             uuid.UUID
	query          string
	body           object
	expectedStatus int
}

// accessFixture is a user, the target, who has every kind of private data.
type accessFixture struct {
	*testServer
	thread                   testThread
	draft, paused, favourite api.Listing
	searchID, notificationID uuid.UUID
}

func createAccessFixture(t *testing.T) accessFixture {
	server := startServer(t)
	fixture := accessFixture{testServer: server, thread: server.createThread()}
	target := fixture.thread.owner
	fixture.draft = target.saveDraft(target.buildListingInput(nil))
	fixture.paused = decodeBody[api.Listing](target.post(buildListingPath(target.publishListing(nil))+"/pause", nil))
	fixture.favourite = fixture.thread.renter.publishListing(nil)
	target.put("/favourites/"+fixture.favourite.ID.String(), nil).requireStatus(http.StatusNoContent)
	fixture.searchID = target.saveSearch(nil).ID
	fixture.notificationID = server.deliverAlerts(target)[0].ID
	return fixture
}

func (f accessFixture) listForeignCalls() map[string]foreignCall {
	const ok, done, notFound = http.StatusOK, http.StatusNoContent, http.StatusNotFound
	activeID, threadID := f.thread.listing.ID, f.thread.id
	return map[string]foreignCall{
		"POST /auth/sign-out":     {expectedStatus: done},
		"GET /me":                 {expectedStatus: ok},
		"PATCH /me":               {body: object{"displayName": "Stranger"}, expectedStatus: ok},
		"POST /me/delete-request": {expectedStatus: done},
		"GET /me/listings":        {query: "?status=draft", expectedStatus: ok},
		"GET /me/badges":          {expectedStatus: ok},
		"POST /photos":            {body: object{}, expectedStatus: http.StatusBadRequest},

		"GET /listings/{id}":          {id: f.draft.ID, expectedStatus: notFound},
		"GET /listings/{id}/phone":    {id: f.paused.ID, expectedStatus: notFound},
		"PUT /listings/{id}":          {id: f.draft.ID, body: object{"version": f.draft.Version}, expectedStatus: notFound},
		"DELETE /listings/{id}":       {id: activeID, expectedStatus: notFound},
		"POST /listings/{id}/publish": {id: f.draft.ID, expectedStatus: notFound},
		"POST /listings/{id}/pause":   {id: activeID, expectedStatus: notFound},
		"POST /listings/{id}/resume":  {id: f.paused.ID, expectedStatus: notFound},
		"POST /listings/{id}/renew":   {id: activeID, expectedStatus: notFound},
		"GET /listings/{id}/stats":    {id: activeID, expectedStatus: notFound},
		"POST /reports":               {body: object{"id": uuid.New(), "listingId": f.draft.ID, "reason": "fake"}, expectedStatus: notFound},

		"GET /favourites":         {expectedStatus: ok},
		"GET /favourites/ids":     {expectedStatus: ok},
		"PUT /favourites/{id}":    {id: f.draft.ID, expectedStatus: notFound},
		"DELETE /favourites/{id}": {id: f.favourite.ID, expectedStatus: done},
		"GET /searches":           {expectedStatus: ok},
		"PUT /searches/{id}":      {id: f.searchID, body: buildSearchInput(object{"name": "Replaced"}), expectedStatus: notFound},
		"PATCH /searches/{id}":    {id: f.searchID, body: object{"alertsOn": false}, expectedStatus: notFound},
		"DELETE /searches/{id}":   {id: f.searchID, expectedStatus: notFound},

		"GET /conversations":                {query: "?listingId=" + activeID.String(), expectedStatus: ok},
		"POST /conversations":               {body: object{"listingId": f.draft.ID, "message": buildMessage("Hello")}, expectedStatus: notFound},
		"GET /conversations/{id}":           {id: threadID, expectedStatus: notFound},
		"PATCH /conversations/{id}":         {id: threadID, body: object{"leadStatus": "closed"}, expectedStatus: notFound},
		"GET /conversations/{id}/messages":  {id: threadID, expectedStatus: notFound},
		"POST /conversations/{id}/messages": {id: threadID, body: buildMessage("Hello"), expectedStatus: notFound},
		"POST /conversations/{id}/read":     {id: threadID, body: object{"sequence": 1}, expectedStatus: notFound},
		"PUT /conversations/{id}/block":     {id: threadID, expectedStatus: notFound},
		"DELETE /conversations/{id}/block":  {id: threadID, expectedStatus: notFound},
		"GET /leads":                        {query: "?listingId=" + activeID.String(), expectedStatus: ok},
		"GET /leads/listings":               {expectedStatus: ok},

		"POST /devices":                   {body: object{"token": "stranger", "platform": "ios"}, expectedStatus: done},
		"GET /notifications":              {expectedStatus: ok},
		"POST /notifications/acknowledge": {body: object{"ids": []uuid.UUID{f.notificationID}}, expectedStatus: done},
	}
}

func (c *testClient) sendForeignCall(route string, call foreignCall) testResponse {
	c.t.Helper()
	method, path, _ := strings.Cut(strings.Replace(route, "{id}", call.id.String(), 1), " ")
	if call.body == nil {
		return c.sendJSON(method, path+call.query, nil)
	}
	return c.sendJSON(method, path+call.query, call.body)
}

// dumpTargetRows returns every stored row that names the target or their thread.
func (f accessFixture) dumpTargetRows() map[string]json.RawMessage {
	ids := []string{f.thread.owner.user.ID.String(), f.thread.id.String()}
	rowsByTable := map[string]json.RawMessage{}
	for _, table := range f.findTablesHolding(ids...) {
		var rows json.RawMessage
		require.NoError(f.t, f.Services.Pool.QueryRow(f.t.Context(),
			`SELECT json_agg(stored ORDER BY stored::text) FROM `+table+` AS stored WHERE stored::text ~ $1`, strings.Join(ids, "|")).Scan(&rows))
		rowsByTable[table] = rows
	}
	return rowsByTable
}

func listSpecifiedRoutes(t *testing.T) []string {
	specification, err := api.LoadSpecification()
	require.NoError(t, err)
	var routes []string
	for path, pathItem := range specification.Paths.Map() {
		for method := range pathItem.Operations() {
			routes = append(routes, method+" "+path)
		}
	}
	return routes
}

func TestEveryRouteIsPublicOrHasForeignCall(t *testing.T) {
	t.Parallel()
	covered := slices.Concat(publicRoutes, slices.Collect(maps.Keys(accessFixture{}.listForeignCalls())))
	slices.Sort(covered)

	assert.ElementsMatch(t, listSpecifiedRoutes(t), slices.Compact(covered))
}

func TestEveryPrivateRouteRefusesAnonymousCall(t *testing.T) {
	fixture := createAccessFixture(t)
	calls := fixture.listForeignCalls()

	for _, route := range listSpecifiedRoutes(t) {
		if !slices.Contains(publicRoutes, route) {
			assert.Equal(t, http.StatusUnauthorized, fixture.newAnonymousClient().sendForeignCall(route, calls[route]).status, route)
		}
	}
}

func TestNoRouteShowsOrChangesAnotherUsersData(t *testing.T) {
	fixture := createAccessFixture(t)
	target := fixture.thread.owner.user
	privateIDs := []uuid.UUID{target.ID, fixture.thread.listing.ID, fixture.draft.ID, fixture.favourite.ID, fixture.thread.id, fixture.searchID, fixture.notificationID}
	expectedRows := fixture.dumpTargetRows()

	for route, call := range fixture.listForeignCalls() {
		// Some routes end the caller's session or account, so each call has its own caller.
		response := fixture.signIn(uuid.NewString()).sendForeignCall(route, call)

		assert.Equal(t, call.expectedStatus, response.status, "%s: %s", route, response.body)
		assert.NotContains(t, string(response.body), "route_not_found", route)
		assert.NotContains(t, string(response.body), target.Email, route)
		for _, id := range privateIDs {
			assert.NotContains(t, string(response.body), id.String(), route)
		}
	}

	assert.Equal(t, expectedRows, fixture.dumpTargetRows())
}
