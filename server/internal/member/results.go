package member

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/internal/auth"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
	"klover/server/internal/store"
)

func (h *Handlers) ListResults(ctx context.Context, request memberapi.ListResultsRequestObject) (memberapi.ListResultsResponseObject, error) {
	membershipID, err := h.requireResultsAccess(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	page, err := h.Store.ListResults(ctx, membershipID, store.PageRequest(request.Params))
	return memberapi.ListResults200JSONResponse(page), err
}

func (h *Handlers) ListRankings(ctx context.Context, request memberapi.ListRankingsRequestObject) (memberapi.ListRankingsResponseObject, error) {
	membershipID, err := h.requireResultsAccess(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	page, err := h.Store.ListRankings(ctx, store.RankingQuery{
		ClubID:       request.ID,
		ProfileID:    auth.GetProfileID(ctx),
		MembershipID: membershipID,
		Season:       request.Params.Season,
		Page:         store.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit},
	})
	return memberapi.ListRankings200JSONResponse(page), err
}

// requireResultsAccess returns the caller's active membership, if the club publishes rankings.
func (h *Handlers) requireResultsAccess(ctx context.Context, clubID scalar.ID) (scalar.ID, error) {
	membershipID, err := h.Store.RequireActiveMembership(ctx, auth.GetProfileID(ctx), clubID)
	if err != nil {
		return scalar.ID{}, err
	}
	club, err := h.Store.GetClub(ctx, clubID)
	if err == nil && !club.PublishesRankings {
		return scalar.ID{}, problem.ErrRankingsNotPublished
	}
	return membershipID, err
}
