package member

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/internal/store"
)

func (h *Handlers) ListClubs(ctx context.Context, request memberapi.ListClubsRequestObject) (memberapi.ListClubsResponseObject, error) {
	page, err := h.Store.ListListedClubs(ctx, store.PageRequest(request.Params))
	return memberapi.ListClubs200JSONResponse(page), err
}
