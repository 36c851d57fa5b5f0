package member

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/internal/auth"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
	"klover/server/internal/store"
)

func (h *Handlers) ListThreads(ctx context.Context, request memberapi.ListThreadsRequestObject) (memberapi.ListThreadsResponseObject, error) {
	page, err := h.Store.ListMemberThreads(ctx, auth.GetProfileID(ctx), store.PageRequest(request.Params))
	return memberapi.ListThreads200JSONResponse(page), err
}

func (h *Handlers) ListMessages(ctx context.Context, request memberapi.ListMessagesRequestObject) (memberapi.ListMessagesResponseObject, error) {
	if _, err := h.requireActiveThread(ctx, request.ID); err != nil {
		return nil, err
	}
	page, err := h.Store.ListMessages(ctx, request.ID, store.PageRequest(request.Params))
	return memberapi.ListMessages200JSONResponse(page), err
}

func (h *Handlers) SendMessage(ctx context.Context, request memberapi.SendMessageRequestObject) (memberapi.SendMessageResponseObject, error) {
	parties, err := h.requireActiveThread(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	message, err := h.Store.CreateMessage(ctx, request.ID, memberapi.MessageSenderMember, *request.Body)
	if err != nil {
		return nil, err
	}
	h.Publisher.PublishMessage(ctx, parties.ClubID, parties.ProfileID, message)
	return memberapi.SendMessage200JSONResponse(message), nil
}

func (h *Handlers) MarkThreadRead(ctx context.Context, request memberapi.MarkThreadReadRequestObject) (memberapi.MarkThreadReadResponseObject, error) {
	parties, err := h.requireActiveThread(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	hasChanged, err := h.Store.MarkMessagesRead(ctx, request.ID, memberapi.MessageSenderClub, request.Body.MessageID)
	if err != nil {
		return nil, err
	}
	if hasChanged {
		h.Publisher.InvalidateMember(ctx, parties.ClubID, parties.ProfileID, memberapi.ResourceThreads)
	}
	return memberapi.MarkThreadRead204Response{}, nil
}

func (h *Handlers) CreateReport(ctx context.Context, request memberapi.CreateReportRequestObject) (memberapi.CreateReportResponseObject, error) {
	parties, err := h.requireOwnThread(ctx, request.Body.ThreadID)
	if err != nil {
		return nil, err
	}
	report, err := h.Store.CreateReport(ctx, parties, *request.Body)
	if err != nil {
		return nil, err
	}
	h.Publisher.InvalidateMember(ctx, parties.ClubID, parties.ProfileID, memberapi.ResourceThreads)
	return memberapi.CreateReport200JSONResponse(report), nil
}

// requireOwnThread accepts the thread of one of the caller's active or suspended memberships.
func (h *Handlers) requireOwnThread(ctx context.Context, threadID scalar.ID) (store.ThreadParties, error) {
	parties, err := h.Store.GetThreadParties(ctx, threadID)
	if err == nil && (parties.ProfileID != auth.GetProfileID(ctx) || parties.MembershipStatus == memberapi.MembershipStatusLeft) {
		return parties, problem.ErrNotFound
	}
	return parties, err
}

// requireActiveThread accepts the thread of one of the caller's active memberships.
func (h *Handlers) requireActiveThread(ctx context.Context, threadID scalar.ID) (store.ThreadParties, error) {
	parties, err := h.requireOwnThread(ctx, threadID)
	if err == nil && parties.MembershipStatus == memberapi.MembershipStatusSuspended {
		return parties, problem.ErrMembershipPaused
	}
	return parties, err
}
