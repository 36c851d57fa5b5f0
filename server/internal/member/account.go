package member

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/internal/auth"
)

func (h *Handlers) ExportAccount(ctx context.Context, _ memberapi.ExportAccountRequestObject) (memberapi.ExportAccountResponseObject, error) {
	export, err := h.Store.ExportAccount(ctx, auth.GetProfileID(ctx))
	return memberapi.ExportAccount200JSONResponse(export), err
}

func (h *Handlers) DeleteAccount(ctx context.Context, _ memberapi.DeleteAccountRequestObject) (memberapi.DeleteAccountResponseObject, error) {
	profileID := auth.GetProfileID(ctx)
	clubIDs, err := h.Store.DeleteAccount(ctx, profileID)
	if err != nil {
		return nil, err
	}
	h.Publisher.RevokeProfile(ctx, profileID)
	for _, clubID := range clubIDs {
		h.Publisher.InvalidateClub(ctx, clubID, memberapi.ResourceResults)
	}
	return memberapi.DeleteAccount204Response{}, nil
}
