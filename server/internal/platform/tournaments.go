package platform

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
	"klover/server/internal/store"
)

func (h *Handlers) ListTournaments(ctx context.Context, request platformapi.ListTournamentsRequestObject) (platformapi.ListTournamentsResponseObject, error) {
	if _, err := h.Store.GetClub(ctx, request.ID); err != nil {
		return nil, err
	}
	page, err := h.Store.ListTournaments(ctx, store.EventQuery{
		ClubID: request.ID,
		Period: request.Params.Period,
		Page:   store.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit},
	})
	if err != nil {
		return nil, err
	}
	items := make([]platformapi.Tournament, len(page.Items))
	for index, tournament := range page.Items {
		items[index] = toPlatformTournament(tournament)
	}
	return platformapi.ListTournaments200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (h *Handlers) PutTournament(ctx context.Context, request platformapi.PutTournamentRequestObject) (platformapi.PutTournamentResponseObject, error) {
	if err := h.Store.PutTournament(ctx, request.ID, *request.Body); err != nil {
		return nil, err
	}
	tournament, err := h.Store.GetTournament(ctx, request.ID, scalar.ID{})
	if err != nil {
		return nil, err
	}
	if store.IsLive(tournament.Status) {
		h.Publisher.PublishLevels(ctx, tournament.ClubID, memberapi.TournamentLevels{TournamentID: tournament.ID, Levels: tournament.Levels})
		if tournament.Clock != nil {
			h.Publisher.PublishClock(ctx, tournament.ClubID, *tournament.Clock)
		}
	}
	h.Publisher.InvalidateClub(ctx, tournament.ClubID, memberapi.ResourceSchedule)
	return platformapi.PutTournament200JSONResponse(toPlatformTournament(tournament)), nil
}

func (h *Handlers) PutClock(ctx context.Context, request platformapi.PutClockRequestObject) (platformapi.PutClockResponseObject, error) {
	clock, hasStatusChanged, err := h.Store.PutClock(ctx, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	h.Publisher.PublishClock(ctx, clock.ClubID, clock.ClockState)
	if hasStatusChanged {
		h.Publisher.InvalidateClub(ctx, clock.ClubID, memberapi.ResourceSchedule)
	}
	return platformapi.PutClock200JSONResponse(clock.ClockState), nil
}

func toPlatformTournament(tournament memberapi.Tournament) platformapi.Tournament {
	return platformapi.Tournament{
		ID:                       tournament.ID,
		ClubID:                   tournament.ClubID,
		Title:                    tournament.Title,
		StartsAt:                 tournament.StartsAt,
		StructureName:            tournament.StructureName,
		Status:                   tournament.Status,
		Description:              tournament.Description,
		StartingStack:            tournament.StartingStack,
		LateRegistrationEndIndex: tournament.LateRegistrationEndIndex,
		AnteType:                 tournament.AnteType,
		AttendeeCount:            tournament.AttendeeCount,
		Levels:                   tournament.Levels,
		Clock:                    tournament.Clock,
	}
}
