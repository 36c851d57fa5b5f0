package platform

import (
	"context"

	"klover/server/api/platformapi"
	"klover/server/internal/store"
)

func (h *Handlers) ListAttendance(ctx context.Context, request platformapi.ListAttendanceRequestObject) (platformapi.ListAttendanceResponseObject, error) {
	if _, err := h.Store.GetEventClubID(ctx, request.Params.EventType, request.Params.EventID); err != nil {
		return nil, err
	}
	page, err := h.Store.ListAttendance(ctx, request.Params.EventType, request.Params.EventID,
		store.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return platformapi.ListAttendance200JSONResponse(page), err
}
