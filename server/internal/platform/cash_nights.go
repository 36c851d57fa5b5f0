package platform

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
)

func (h *Handlers) PutCashNight(ctx context.Context, request platformapi.PutCashNightRequestObject) (platformapi.PutCashNightResponseObject, error) {
	if err := h.Store.PutCashNight(ctx, request.ID, *request.Body); err != nil {
		return nil, err
	}
	h.Publisher.InvalidateClub(ctx, request.Body.ClubID, memberapi.ResourceSchedule)
	cashNight, err := h.Store.GetCashNight(ctx, request.ID, scalar.ID{})
	return platformapi.PutCashNight200JSONResponse{
		ID:            cashNight.ID,
		ClubID:        cashNight.ClubID,
		StartsAt:      cashNight.StartsAt,
		EndsAt:        cashNight.EndsAt,
		Games:         cashNight.Games,
		Status:        cashNight.Status,
		Description:   cashNight.Description,
		AttendeeCount: cashNight.AttendeeCount,
	}, err
}
