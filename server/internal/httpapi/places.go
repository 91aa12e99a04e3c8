package httpapi

import (
	"context"

	"thikana/server/api"
	"thikana/server/internal/geocode"
)

func (h *handler) SearchPlaces(_ context.Context, request api.SearchPlacesRequestObject) (api.SearchPlacesResponseObject, error) {
	var bias *geocode.Point
	if request.Params.Lat != nil && request.Params.Lng != nil {
		bias = &geocode.Point{Lat: *request.Params.Lat, Lng: *request.Params.Lng}
	}
	return api.SearchPlaces200JSONResponse(buildPlaceList(h.Gazetteer.Search(request.Params.Query, bias))), nil
}

func (h *handler) FindNearestLocalities(_ context.Context, request api.FindNearestLocalitiesRequestObject) (api.FindNearestLocalitiesResponseObject, error) {
	localities := h.Gazetteer.FindLocalities(geocode.Point{Lat: request.Params.Lat, Lng: request.Params.Lng})
	return api.FindNearestLocalities200JSONResponse(buildPlaceList(localities)), nil
}

func buildPlaceList(places []geocode.Place) api.PlaceList {
	list := api.PlaceList{Places: make([]api.Place, len(places))}
	for index, place := range places {
		list.Places[index] = place.Place
	}
	return list
}
