package platform

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
)

func (h *Handlers) PutResults(ctx context.Context, request platformapi.PutResultsRequestObject) (platformapi.PutResultsResponseObject, error) {
	clubID, err := h.Store.GetEventClubID(ctx, memberapi.EventTypeTournament, request.ID)
	if err != nil {
		return nil, err
	}
	club, err := h.Store.GetClub(ctx, clubID)
	if err != nil {
		return nil, err
	}
	results, err := h.Store.PutResults(ctx, club, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	h.Publisher.InvalidateClub(ctx, clubID, memberapi.ResourceResults)
	return platformapi.PutResults200JSONResponse(results), nil
}

func (h *Handlers) PutRankings(ctx context.Context, request platformapi.PutRankingsRequestObject) (platformapi.PutRankingsResponseObject, error) {
	if _, err := h.Store.GetClub(ctx, request.ID); err != nil {
		return nil, err
	}
	rankings, err := h.Store.PutRankings(ctx, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	h.Publisher.InvalidateClub(ctx, request.ID, memberapi.ResourceResults)
	return platformapi.PutRankings200JSONResponse(rankings), nil
}
