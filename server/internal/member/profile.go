package member

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/internal/auth"
)

func (h *Handlers) GetMe(ctx context.Context, _ memberapi.GetMeRequestObject) (memberapi.GetMeResponseObject, error) {
	me, err := h.Store.GetMe(ctx, auth.GetProfileID(ctx))
	return memberapi.GetMe200JSONResponse(me), err
}

func (h *Handlers) UpdateProfile(ctx context.Context, request memberapi.UpdateProfileRequestObject) (memberapi.UpdateProfileResponseObject, error) {
	profile, err := h.Store.UpdateProfile(ctx, auth.GetProfileID(ctx), *request.Body)
	return memberapi.UpdateProfile200JSONResponse(profile), err
}

func (h *Handlers) RegeneratePlayerCode(ctx context.Context, _ memberapi.RegeneratePlayerCodeRequestObject) (memberapi.RegeneratePlayerCodeResponseObject, error) {
	profile, err := h.Store.RegeneratePlayerCode(ctx, auth.GetProfileID(ctx))
	return memberapi.RegeneratePlayerCode200JSONResponse(profile), err
}
