package httpapi

import (
	"context"

	"thikana/server/api"
)

func (h *handler) SearchListings(ctx context.Context, request api.SearchListingsRequestObject) (api.SearchListingsResponseObject, error) {
	result, err := h.Search.SearchListings(ctx, request.Params.Bbox, getFilters(request.Params.Filters))
	return api.SearchListings200JSONResponse(result), err
}

func (h *handler) CountListings(ctx context.Context, request api.CountListingsRequestObject) (api.CountListingsResponseObject, error) {
	count, err := h.Search.CountListings(ctx, request.Params.Bbox, getFilters(request.Params.Filters))
	return api.CountListings200JSONResponse(count), err
}

func (h *handler) GetRentHistogram(ctx context.Context, request api.GetRentHistogramRequestObject) (api.GetRentHistogramResponseObject, error) {
	histogram, err := h.Search.GetRentHistogram(ctx, request.Params.Bbox, getFilters(request.Params.Filters))
	return api.GetRentHistogram200JSONResponse(histogram), err
}

func (h *handler) CompareLocalities(ctx context.Context, request api.CompareLocalitiesRequestObject) (api.CompareLocalitiesResponseObject, error) {
	comparison, err := h.Search.CompareLocalities(ctx, request.Params)
	return api.CompareLocalities200JSONResponse(comparison), err
}

// getFilters returns empty filters when the request has no filters parameter.
func getFilters(filters *api.SearchFilters) api.SearchFilters {
	if filters == nil {
		return api.SearchFilters{}
	}
	return *filters
}
