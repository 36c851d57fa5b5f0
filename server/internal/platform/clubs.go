package platform

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/store"
)

func (h *Handlers) ListClubs(ctx context.Context, request platformapi.ListClubsRequestObject) (platformapi.ListClubsResponseObject, error) {
	page, err := h.Store.ListClubs(ctx, store.PageRequest(request.Params))
	return platformapi.ListClubs200JSONResponse(page), err
}

func (h *Handlers) PutClub(ctx context.Context, request platformapi.PutClubRequestObject) (platformapi.PutClubResponseObject, error) {
	club, err := h.Store.PutClub(ctx, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	// A club reaches the app embedded in a membership.
	h.Publisher.InvalidateClub(ctx, club.ID, memberapi.ResourceMembership)
	h.Publisher.InvalidateClub(ctx, club.ID, memberapi.ResourceResults)
	return platformapi.PutClub200JSONResponse(club), nil
}
