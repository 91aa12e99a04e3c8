package httpapi

import (
	"context"

	"thikana/server/api"
)

func (h *handler) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	return api.RequestCode204Response{}, h.Accounts.RequestCode(ctx, request.Body.Email)
}

func (h *handler) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	result, err := h.Accounts.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	return api.VerifyCode200JSONResponse(result), err
}

func (h *handler) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, getUserID(ctx))
	return api.GetCurrentUser200JSONResponse(user), err
}

func (h *handler) UpdateCurrentUser(ctx context.Context, request api.UpdateCurrentUserRequestObject) (api.UpdateCurrentUserResponseObject, error) {
	user, err := h.Accounts.UpdateUser(ctx, getUserID(ctx), *request.Body)
	return api.UpdateCurrentUser200JSONResponse(user), err
}

func (h *handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Accounts.SignOut(ctx, getSession(ctx))
}

func (h *handler) RequestAccountDeletion(ctx context.Context, _ api.RequestAccountDeletionRequestObject) (api.RequestAccountDeletionResponseObject, error) {
	return api.RequestAccountDeletion204Response{}, h.Accounts.RequestDeletion(ctx, getUserID(ctx))
}
