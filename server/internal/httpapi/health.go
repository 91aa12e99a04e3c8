package httpapi

import (
	"context"

	"thikana/server/api"
)

func (h *handler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, h.Pool.Ping(ctx)
}
