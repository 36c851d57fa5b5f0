package member

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/internal/auth"
)

func (h *Handlers) RegisterDevice(ctx context.Context, request memberapi.RegisterDeviceRequestObject) (memberapi.RegisterDeviceResponseObject, error) {
	return memberapi.RegisterDevice204Response{}, h.Store.PutDevice(ctx, auth.GetSession(ctx).ID, *request.Body)
}

func (h *Handlers) PutNotificationPreferences(ctx context.Context, request memberapi.PutNotificationPreferencesRequestObject) (memberapi.PutNotificationPreferencesResponseObject, error) {
	preferences := memberapi.NotificationPreferences{
		Schedule: *request.Body.Schedule,
		Live:     *request.Body.Live,
		News:     *request.Body.News,
		Messages: *request.Body.Messages,
	}
	err := h.Store.PutNotificationPreferences(ctx, auth.GetProfileID(ctx), preferences)
	return memberapi.PutNotificationPreferences200JSONResponse(preferences), err
}
