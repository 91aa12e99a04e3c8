package httpapi

import (
	"context"

	"thikana/server/api"
)

func (h *handler) ListSavedSearches(ctx context.Context, _ api.ListSavedSearchesRequestObject) (api.ListSavedSearchesResponseObject, error) {
	searches, err := h.Alerts.ListSavedSearches(ctx, getUserID(ctx))
	return api.ListSavedSearches200JSONResponse{Searches: searches}, err
}

func (h *handler) SaveSearch(ctx context.Context, request api.SaveSearchRequestObject) (api.SaveSearchResponseObject, error) {
	saved, err := h.Alerts.SaveSearch(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.SaveSearch200JSONResponse(saved), err
}

func (h *handler) UpdateSavedSearch(ctx context.Context, request api.UpdateSavedSearchRequestObject) (api.UpdateSavedSearchResponseObject, error) {
	saved, err := h.Alerts.SetAlertsOn(ctx, getUserID(ctx), request.ID, request.Body.AlertsOn)
	return api.UpdateSavedSearch200JSONResponse(saved), err
}

func (h *handler) DeleteSavedSearch(ctx context.Context, request api.DeleteSavedSearchRequestObject) (api.DeleteSavedSearchResponseObject, error) {
	return api.DeleteSavedSearch204Response{}, h.Alerts.DeleteSavedSearch(ctx, getUserID(ctx), request.ID)
}
