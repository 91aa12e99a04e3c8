package httpapi

import (
	"context"

	"thikana/server/api"
	"thikana/server/internal/search"
)

func (h *handler) GetListing(ctx context.Context, request api.GetListingRequestObject) (api.GetListingResponseObject, error) {
	listing, err := h.Listings.GetListing(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	listing.SimilarMedianRent, err = search.FindSimilarMedianRent(ctx, h.Pool, listing)
	return api.GetListing200JSONResponse(listing), err
}

func (h *handler) SaveListing(ctx context.Context, request api.SaveListingRequestObject) (api.SaveListingResponseObject, error) {
	listing, err := h.Listings.SaveListing(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.SaveListing200JSONResponse(listing), err
}

func (h *handler) DeleteListing(ctx context.Context, request api.DeleteListingRequestObject) (api.DeleteListingResponseObject, error) {
	return api.DeleteListing204Response{}, h.Listings.DeleteListing(ctx, getUserID(ctx), request.ID)
}

func (h *handler) PublishListing(ctx context.Context, request api.PublishListingRequestObject) (api.PublishListingResponseObject, error) {
	listing, err := h.Listings.PublishListing(ctx, getUserID(ctx), request.ID)
	return api.PublishListing200JSONResponse(listing), err
}

func (h *handler) PauseListing(ctx context.Context, request api.PauseListingRequestObject) (api.PauseListingResponseObject, error) {
	listing, err := h.Listings.PauseListing(ctx, getUserID(ctx), request.ID)
	return api.PauseListing200JSONResponse(listing), err
}

func (h *handler) ResumeListing(ctx context.Context, request api.ResumeListingRequestObject) (api.ResumeListingResponseObject, error) {
	listing, err := h.Listings.ResumeListing(ctx, getUserID(ctx), request.ID)
	return api.ResumeListing200JSONResponse(listing), err
}

func (h *handler) RenewListing(ctx context.Context, request api.RenewListingRequestObject) (api.RenewListingResponseObject, error) {
	listing, err := h.Listings.RenewListing(ctx, getUserID(ctx), request.ID)
	return api.RenewListing200JSONResponse(listing), err
}

func (h *handler) GetListingPhone(ctx context.Context, request api.GetListingPhoneRequestObject) (api.GetListingPhoneResponseObject, error) {
	phone, err := h.Listings.GetPhone(ctx, request.ID)
	return api.GetListingPhone200JSONResponse(phone), err
}

func (h *handler) ListOwnedListings(ctx context.Context, request api.ListOwnedListingsRequestObject) (api.ListOwnedListingsResponseObject, error) {
	page, err := h.Listings.ListOwnedListings(ctx, getUserID(ctx), request.Params.Status, request.Params.Cursor)
	return api.ListOwnedListings200JSONResponse(page), err
}
