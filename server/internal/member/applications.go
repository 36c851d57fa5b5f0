package member

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/internal/auth"
	"klover/server/internal/problem"
)

func (h *Handlers) CreateApplication(ctx context.Context, request memberapi.CreateApplicationRequestObject) (memberapi.CreateApplicationResponseObject, error) {
	application, err := h.Store.CreateApplication(ctx, auth.GetProfileID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	h.Publisher.InvalidateProfile(ctx, application.ClubID, application.ProfileID)
	return memberapi.CreateApplication200JSONResponse(application), nil
}

func (h *Handlers) WithdrawApplication(ctx context.Context, request memberapi.WithdrawApplicationRequestObject) (memberapi.WithdrawApplicationResponseObject, error) {
	application, err := h.Store.GetApplication(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if application.ProfileID != auth.GetProfileID(ctx) {
		return nil, problem.ErrNotFound
	}
	if err := h.Store.CloseApplication(ctx, application, memberapi.ApplicationStatusWithdrawn); err != nil {
		return nil, err
	}
	h.Publisher.InvalidateProfile(ctx, application.ClubID, application.ProfileID)
	return memberapi.WithdrawApplication204Response{}, nil
}
