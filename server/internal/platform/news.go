package platform

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
)

func (h *Handlers) PutNewsPost(ctx context.Context, request platformapi.PutNewsPostRequestObject) (platformapi.PutNewsPostResponseObject, error) {
	if err := h.Store.PutNewsPost(ctx, request.ID, *request.Body); err != nil {
		return nil, err
	}
	h.Publisher.InvalidateClub(ctx, request.Body.ClubID, memberapi.ResourceNews)
	post, err := h.Store.GetNewsPost(ctx, request.ID)
	return platformapi.PutNewsPost200JSONResponse(post), err
}

func (h *Handlers) DeleteNewsPost(ctx context.Context, request platformapi.DeleteNewsPostRequestObject) (platformapi.DeleteNewsPostResponseObject, error) {
	clubID, err := h.Store.DeleteNewsPost(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if clubID != nil {
		h.Publisher.InvalidateClub(ctx, *clubID, memberapi.ResourceNews)
	}
	return platformapi.DeleteNewsPost204Response{}, nil
}

func (h *Handlers) GetPoll(ctx context.Context, request platformapi.GetPollRequestObject) (platformapi.GetPollResponseObject, error) {
	poll, err := h.Store.GetPoll(ctx, request.ID)
	return platformapi.GetPoll200JSONResponse(poll), err
}
