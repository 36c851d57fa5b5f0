package member

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/internal/auth"
)

func (h *Handlers) JoinClub(ctx context.Context, request memberapi.JoinClubRequestObject) (memberapi.JoinClubResponseObject, error) {
	membership, err := h.Store.JoinClub(ctx, auth.GetProfileID(ctx), request.Body.Code)
	if err != nil {
		return nil, err
	}
	h.Publisher.PublishMembership(ctx, membership.ClubID, membership.ProfileID, true)
	return memberapi.JoinClub200JSONResponse(membership), nil
}

func (h *Handlers) UpdateMembership(ctx context.Context, request memberapi.UpdateMembershipRequestObject) (memberapi.UpdateMembershipResponseObject, error) {
	membership, err := h.Store.GetOwnMembership(ctx, auth.GetProfileID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	membership.MessagesMuted = *request.Body.MessagesMuted
	if err := h.Store.SetMessagesMuted(ctx, membership.ID, membership.MessagesMuted); err != nil {
		return nil, err
	}
	h.Publisher.InvalidateProfile(ctx, membership.ClubID, membership.ProfileID)
	return memberapi.UpdateMembership200JSONResponse(membership), nil
}

func (h *Handlers) LeaveClub(ctx context.Context, request memberapi.LeaveClubRequestObject) (memberapi.LeaveClubResponseObject, error) {
	membership, err := h.Store.GetOwnMembership(ctx, auth.GetProfileID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	if _, err := h.Store.SetMembershipStatus(ctx, membership.ID, memberapi.MembershipStatusLeft); err != nil {
		return nil, err
	}
	h.Publisher.PublishMembership(ctx, membership.ClubID, membership.ProfileID, false)
	return memberapi.LeaveClub204Response{}, nil
}
