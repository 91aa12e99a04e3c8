package httpapi

import (
	"context"

	"thikana/server/api"
)

func (h *handler) ListFavourites(ctx context.Context, request api.ListFavouritesRequestObject) (api.ListFavouritesResponseObject, error) {
	page, err := h.Favourites.ListFavourites(ctx, getUserID(ctx), request.Params.Cursor)
	return api.ListFavourites200JSONResponse(page), err
}

func (h *handler) ListFavouriteIds(ctx context.Context, _ api.ListFavouriteIdsRequestObject) (api.ListFavouriteIdsResponseObject, error) {
	ids, err := h.Favourites.ListFavouriteIDs(ctx, getUserID(ctx))
	return api.ListFavouriteIds200JSONResponse(ids), err
}

func (h *handler) AddFavourite(ctx context.Context, request api.AddFavouriteRequestObject) (api.AddFavouriteResponseObject, error) {
	return api.AddFavourite204Response{}, h.Favourites.AddFavourite(ctx, getUserID(ctx), request.ID)
}

func (h *handler) RemoveFavourite(ctx context.Context, request api.RemoveFavouriteRequestObject) (api.RemoveFavouriteResponseObject, error) {
	return api.RemoveFavourite204Response{}, h.Favourites.RemoveFavourite(ctx, getUserID(ctx), request.ID)
}
