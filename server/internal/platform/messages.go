package platform

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/store"
)

func (h *Handlers) ListThreads(ctx context.Context, request platformapi.ListThreadsRequestObject) (platformapi.ListThreadsResponseObject, error) {
	if _, err := h.Store.GetClub(ctx, request.ID); err != nil {
		return nil, err
	}
	page, err := h.Store.ListClubThreads(ctx, request.ID, store.PageRequest(request.Params))
	return platformapi.ListThreads200JSONResponse(page), err
}

func (h *Handlers) ListMessages(ctx context.Context, request platformapi.ListMessagesRequestObject) (platformapi.ListMessagesResponseObject, error) {
	if _, err := h.Store.GetThreadParties(ctx, request.ID); err != nil {
		return nil, err
	}
	page, err := h.Store.ListMessages(ctx, request.ID, store.PageRequest(request.Params))
	return platformapi.ListMessages200JSONResponse(page), err
}

func (h *Handlers) SendMessage(ctx context.Context, request platformapi.SendMessageRequestObject) (platformapi.SendMessageResponseObject, error) {
	parties, err := h.Store.GetThreadParties(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	message, err := h.Store.CreateMessage(ctx, request.ID, memberapi.MessageSenderClub, *request.Body)
	if err != nil {
		return nil, err
	}
	h.Publisher.PublishMessage(ctx, parties.ClubID, parties.ProfileID, message)
	return platformapi.SendMessage200JSONResponse(message), nil
}

func (h *Handlers) MarkThreadRead(ctx context.Context, request platformapi.MarkThreadReadRequestObject) (platformapi.MarkThreadReadResponseObject, error) {
	parties, err := h.Store.GetThreadParties(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if _, err := h.Store.MarkMessagesRead(ctx, request.ID, memberapi.MessageSenderMember, request.Body.MessageID); err != nil {
		return nil, err
	}
	h.Publisher.InvalidateMember(ctx, parties.ClubID, parties.ProfileID, memberapi.ResourceThreads)
	return platformapi.MarkThreadRead204Response{}, nil
}

func (h *Handlers) ListReports(ctx context.Context, request platformapi.ListReportsRequestObject) (platformapi.ListReportsResponseObject, error) {
	page, err := h.Store.ListReports(ctx, store.PageRequest(request.Params))
	return platformapi.ListReports200JSONResponse(page), err
}
