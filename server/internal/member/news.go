package member

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/internal/auth"
	"klover/server/internal/store"
)

func (h *Handlers) ListNews(ctx context.Context, request memberapi.ListNewsRequestObject) (memberapi.ListNewsResponseObject, error) {
	membershipID, err := h.Store.RequireActiveMembership(ctx, auth.GetProfileID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	page, err := h.Store.ListNewsPosts(ctx, request.ID, membershipID, store.PageRequest(request.Params))
	return memberapi.ListNews200JSONResponse(page), err
}

func (h *Handlers) PutVote(ctx context.Context, request memberapi.PutVoteRequestObject) (memberapi.PutVoteResponseObject, error) {
	clubID, err := h.Store.GetPublishedPollClubID(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	membershipID, err := h.Store.RequireActiveMembership(ctx, auth.GetProfileID(ctx), clubID)
	if err != nil {
		return nil, err
	}
	poll, err := h.Store.PutVote(ctx, request.ID, membershipID, *request.Body.OptionIndex)
	return memberapi.PutVote200JSONResponse(poll), err
}
