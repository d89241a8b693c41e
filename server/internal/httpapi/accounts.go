package httpapi

import (
	"context"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/auth"
)

func (h *handlers) RequestCode(ctx context.Context, request RequestCodeRequestObject) (RequestCodeResponseObject, error) {
	return RequestCode204Response{}, h.Auth.RequestCode(ctx, request.Body.Email)
}

func (h *handlers) VerifyCode(ctx context.Context, request VerifyCodeRequestObject) (VerifyCodeResponseObject, error) {
	token, user, err := h.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code, getClientIP(ctx))
	return VerifyCode200JSONResponse{Token: token, User: presentUser(user)}, err
}

func (h *handlers) RefreshSession(ctx context.Context, _ RefreshSessionRequestObject) (RefreshSessionResponseObject, error) {
	token, err := h.Auth.RefreshSession(ctx, getSession(ctx))
	return RefreshSession200JSONResponse{Token: token}, err
}

func (h *handlers) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Auth.SignOut(ctx, getSession(ctx))
}

func (h *handlers) GetCurrentUser(ctx context.Context, _ GetCurrentUserRequestObject) (GetCurrentUserResponseObject, error) {
	user, err := h.Auth.FindUser(ctx, getSession(ctx).UserID)
	return GetCurrentUser200JSONResponse(presentUser(user)), err
}

func (h *handlers) UpdateCurrentUser(
	ctx context.Context, request UpdateCurrentUserRequestObject,
) (UpdateCurrentUserResponseObject, error) {
	user, err := h.Auth.UpdateUser(ctx, getSession(ctx).UserID, *request.Body)
	return UpdateCurrentUser200JSONResponse(presentUser(user)), err
}

func (h *handlers) DeleteCurrentUser(
	ctx context.Context, _ DeleteCurrentUserRequestObject,
) (DeleteCurrentUserResponseObject, error) {
	userID := getSession(ctx).UserID
	stations, err := h.Stations.List(ctx, userID)
	if err != nil {
		return nil, err
	}
	if err := h.Auth.DeleteUser(ctx, userID); err != nil {
		return nil, err
	}
	for _, removed := range stations {
		h.Stations.AnnounceRemoval(ctx, removed)
	}
	return DeleteCurrentUser204Response{}, nil
}

func presentUser(user auth.User) api.User {
	return api.User{ID: user.ID, Email: user.Email, EmailAlertsEnabled: user.EmailAlertsEnabled, CreatedAt: user.CreatedAt}
}
