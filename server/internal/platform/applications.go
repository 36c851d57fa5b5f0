package platform

import (
	"context"
	"slices"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/store"
)

func (h *Handlers) ListApplications(ctx context.Context, request platformapi.ListApplicationsRequestObject) (platformapi.ListApplicationsResponseObject, error) {
	if _, err := h.Store.GetClub(ctx, request.ID); err != nil {
		return nil, err
	}
	page, err := h.Store.ListApplications(ctx, request.ID, request.Params.Status,
		store.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return platformapi.ListApplications200JSONResponse(page), err
}

func (h *Handlers) DecideApplication(ctx context.Context, request platformapi.DecideApplicationRequestObject) (platformapi.DecideApplicationResponseObject, error) {
	application, err := h.Store.GetApplication(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if err := h.Store.CloseApplication(ctx, application, memberapi.ApplicationStatus(request.Body.Status)); err != nil {
		return nil, err
	}
	// The applicant may be suspended, or may have left since an approval that this request repeats.
	activeClubIDs, err := h.Store.ListActiveClubIDs(ctx, application.ProfileID)
	if err != nil {
		return nil, err
	}
	h.Publisher.PublishMembership(ctx, application.ClubID, application.ProfileID, slices.Contains(activeClubIDs, application.ClubID))
	application, err = h.Store.GetApplication(ctx, request.ID)
	return platformapi.DecideApplication200JSONResponse(application), err
}
