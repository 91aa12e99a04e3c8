package httpapi

import (
	"context"

	"thikana/server/api"
)

func (h *handler) ListConversations(ctx context.Context, request api.ListConversationsRequestObject) (api.ListConversationsResponseObject, error) {
	page, err := h.Conversations.ListConversations(ctx, getUserID(ctx), request.Params)
	return api.ListConversations200JSONResponse(page), err
}

func (h *handler) StartConversation(ctx context.Context, request api.StartConversationRequestObject) (api.StartConversationResponseObject, error) {
	conversation, err := h.Conversations.StartConversation(ctx, getUserID(ctx), *request.Body)
	return api.StartConversation200JSONResponse(conversation), err
}

func (h *handler) GetConversation(ctx context.Context, request api.GetConversationRequestObject) (api.GetConversationResponseObject, error) {
	conversation, err := h.Conversations.GetConversation(ctx, getUserID(ctx), request.ID)
	return api.GetConversation200JSONResponse(conversation), err
}

func (h *handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	page, err := h.Conversations.ListMessages(ctx, getUserID(ctx), request.ID, request.Params)
	return api.ListMessages200JSONResponse(page), err
}

func (h *handler) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	message, err := h.Conversations.SendMessage(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.SendMessage200JSONResponse(message), err
}

func (h *handler) MarkConversationRead(ctx context.Context, request api.MarkConversationReadRequestObject) (api.MarkConversationReadResponseObject, error) {
	return api.MarkConversationRead204Response{}, h.Conversations.MarkRead(ctx, getUserID(ctx), request.ID, request.Body.Sequence)
}

func (h *handler) BlockCounterpart(ctx context.Context, request api.BlockCounterpartRequestObject) (api.BlockCounterpartResponseObject, error) {
	conversation, err := h.Conversations.BlockCounterpart(ctx, getUserID(ctx), request.ID)
	return api.BlockCounterpart200JSONResponse(conversation), err
}

func (h *handler) UnblockCounterpart(ctx context.Context, request api.UnblockCounterpartRequestObject) (api.UnblockCounterpartResponseObject, error) {
	conversation, err := h.Conversations.UnblockCounterpart(ctx, getUserID(ctx), request.ID)
	return api.UnblockCounterpart200JSONResponse(conversation), err
}

func (h *handler) GetBadges(ctx context.Context, _ api.GetBadgesRequestObject) (api.GetBadgesResponseObject, error) {
	badges, err := h.Conversations.GetBadges(ctx, getUserID(ctx))
	return api.GetBadges200JSONResponse(badges), err
}
