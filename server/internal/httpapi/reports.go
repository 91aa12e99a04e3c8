package httpapi

import (
	"context"

	"thikana/server/api"
)

func (h *handler) ReportListing(ctx context.Context, request api.ReportListingRequestObject) (api.ReportListingResponseObject, error) {
	return api.ReportListing204Response{}, h.Moderation.ReportListing(ctx, getUserID(ctx), *request.Body)
}
