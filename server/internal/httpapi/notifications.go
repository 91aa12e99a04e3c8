package httpapi

import (
	"context"

	"thikana/server/api"
)

func (h *handler) RegisterDevice(ctx context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	return api.RegisterDevice204Response{}, h.Notifications.RegisterDevice(ctx, getSession(ctx).ID, *request.Body)
}

func (h *handler) ListNotifications(ctx context.Context, _ api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	list, err := h.Notifications.ListNotifications(ctx, getUserID(ctx))
	return api.ListNotifications200JSONResponse(list), err
}

func (h *handler) AcknowledgeNotifications(ctx context.Context, request api.AcknowledgeNotificationsRequestObject) (api.AcknowledgeNotificationsResponseObject, error) {
	return api.AcknowledgeNotifications204Response{}, h.Notifications.AcknowledgeNotifications(ctx, getUserID(ctx), request.Body.Ids)
}
