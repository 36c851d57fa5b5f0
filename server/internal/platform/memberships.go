package platform

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
	"klover/server/internal/store"
)

// playerCodePrefix precedes the player code in the QR code.
const playerCodePrefix = "PC:"

func (h *Handlers) ListMemberships(ctx context.Context, request platformapi.ListMembershipsRequestObject) (platformapi.ListMembershipsResponseObject, error) {
	if _, err := h.Store.GetClub(ctx, request.ID); err != nil {
		return nil, err
	}
	page, err := h.Store.ListMemberships(ctx, request.ID, store.PageRequest(request.Params))
	return platformapi.ListMemberships200JSONResponse(page), err
}

func (h *Handlers) UpdateMembership(ctx context.Context, request platformapi.UpdateMembershipRequestObject) (platformapi.UpdateMembershipResponseObject, error) {
	membership, err := h.Store.SetMembershipStatus(ctx, request.ID, request.Body.Status)
	if err != nil {
		return nil, err
	}
	h.Publisher.PublishMembership(ctx, membership.ClubID, membership.ProfileID, membership.Status == memberapi.MembershipStatusActive)
	return platformapi.UpdateMembership200JSONResponse(membership), nil
}

func (h *Handlers) GetPlayer(ctx context.Context, request platformapi.GetPlayerRequestObject) (platformapi.GetPlayerResponseObject, error) {
	if utf8.RuneCountInString(request.PlayerCode) > scalar.MaxCodeInputLength {
		return nil, problem.NewFieldError("playerCode", memberapi.FieldErrorCodeTooLong,
			fmt.Sprintf("playerCode must have a length of at most %d", scalar.MaxCodeInputLength))
	}
	code := strings.TrimPrefix(string(scalar.NewCode(request.PlayerCode)), playerCodePrefix)
	membership, err := h.Store.GetMembershipByPlayerCode(ctx, request.ID, scalar.Code(code))
	return platformapi.GetPlayer200JSONResponse(membership), err
}
