package httpapi

import (
	"context"

	"thikana/server/api"
)

func (h *handler) RecordEvent(ctx context.Context, request api.RecordEventRequestObject) (api.RecordEventResponseObject, error) {
	return api.RecordEvent204Response{}, h.Statistics.RecordEvent(ctx, getUserID(ctx), *request.Body)
}

func (h *handler) GetListingStats(ctx context.Context, request api.GetListingStatsRequestObject) (api.GetListingStatsResponseObject, error) {
	stats, err := h.Statistics.GetListingStats(ctx, getUserID(ctx), request.ID)
	return api.GetListingStats200JSONResponse(stats), err
}
