package httpapi

import (
	"context"

	"thikana/server/api"
)

func (h *handler) ListLeads(ctx context.Context, request api.ListLeadsRequestObject) (api.ListLeadsResponseObject, error) {
	page, err := h.Conversations.ListLeads(ctx, getUserID(ctx), request.Params)
	return api.ListLeads200JSONResponse(page), err
}

func (h *handler) ListLeadListings(ctx context.Context, request api.ListLeadListingsRequestObject) (api.ListLeadListingsResponseObject, error) {
	page, err := h.Conversations.ListLeadListings(ctx, getUserID(ctx), request.Params.Cursor)
	return api.ListLeadListings200JSONResponse(page), err
}

func (h *handler) UpdateLeadStatus(ctx context.Context, request api.UpdateLeadStatusRequestObject) (api.UpdateLeadStatusResponseObject, error) {
	conversation, err := h.Conversations.UpdateLeadStatus(ctx, getUserID(ctx), request.ID, request.Body.LeadStatus)
	return api.UpdateLeadStatus200JSONResponse(conversation), err
}
