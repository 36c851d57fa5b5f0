package member

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/internal/auth"
	"klover/server/internal/scalar"
	"klover/server/internal/store"
)

func (h *Handlers) ListTournaments(ctx context.Context, request memberapi.ListTournamentsRequestObject) (memberapi.ListTournamentsResponseObject, error) {
	membershipID, err := h.Store.RequireActiveMembership(ctx, auth.GetProfileID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	page, err := h.Store.ListTournaments(ctx, store.EventQuery{
		ClubID:       request.ID,
		MembershipID: membershipID,
		Period:       request.Params.Period,
		Page:         store.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit},
	})
	return memberapi.ListTournaments200JSONResponse(page), err
}

func (h *Handlers) ListCashNights(ctx context.Context, request memberapi.ListCashNightsRequestObject) (memberapi.ListCashNightsResponseObject, error) {
	membershipID, err := h.Store.RequireActiveMembership(ctx, auth.GetProfileID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	page, err := h.Store.ListCashNights(ctx, store.EventQuery{
		ClubID:       request.ID,
		MembershipID: membershipID,
		Period:       request.Params.Period,
		Page:         store.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit},
	})
	return memberapi.ListCashNights200JSONResponse(page), err
}

func (h *Handlers) GetTournament(ctx context.Context, request memberapi.GetTournamentRequestObject) (memberapi.GetTournamentResponseObject, error) {
	membershipID, err := h.requireEventAccess(ctx, memberapi.EventTypeTournament, request.ID)
	if err != nil {
		return nil, err
	}
	tournament, err := h.Store.GetTournament(ctx, request.ID, membershipID)
	return memberapi.GetTournament200JSONResponse(tournament), err
}

func (h *Handlers) GetClock(ctx context.Context, request memberapi.GetClockRequestObject) (memberapi.GetClockResponseObject, error) {
	if _, err := h.requireEventAccess(ctx, memberapi.EventTypeTournament, request.ID); err != nil {
		return nil, err
	}
	clock, err := h.Store.GetClock(ctx, request.ID)
	return memberapi.GetClock200JSONResponse(clock), err
}

func (h *Handlers) GetCashNight(ctx context.Context, request memberapi.GetCashNightRequestObject) (memberapi.GetCashNightResponseObject, error) {
	membershipID, err := h.requireEventAccess(ctx, memberapi.EventTypeCash, request.ID)
	if err != nil {
		return nil, err
	}
	cashNight, err := h.Store.GetCashNight(ctx, request.ID, membershipID)
	return memberapi.GetCashNight200JSONResponse(cashNight), err
}

func (h *Handlers) PutAttendance(ctx context.Context, request memberapi.PutAttendanceRequestObject) (memberapi.PutAttendanceResponseObject, error) {
	membershipID, err := h.requireEventAccess(ctx, request.Body.EventType, request.Body.EventID)
	if err != nil {
		return nil, err
	}
	state, err := h.Store.PutAttendance(ctx, membershipID, *request.Body)
	return memberapi.PutAttendance200JSONResponse(state), err
}

// requireEventAccess returns the caller's active membership in the club of the event.
func (h *Handlers) requireEventAccess(ctx context.Context, eventType memberapi.EventType, eventID scalar.ID) (scalar.ID, error) {
	clubID, err := h.Store.GetEventClubID(ctx, eventType, eventID)
	if err != nil {
		return scalar.ID{}, err
	}
	return h.Store.RequireActiveMembership(ctx, auth.GetProfileID(ctx), clubID)
}
