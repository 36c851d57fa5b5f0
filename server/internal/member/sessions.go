package member

import (
	"context"
	"errors"

	"klover/server/api/memberapi"
	"klover/server/internal/auth"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

func (h *Handlers) SignInWithGoogle(ctx context.Context, request memberapi.SignInWithGoogleRequestObject) (memberapi.SignInWithGoogleResponseObject, error) {
	subject, err := h.IDTokenVerifier.VerifyIDToken(ctx, request.Body.IDToken)
	if err != nil {
		return nil, err
	}
	profile, err := h.Store.GetProfileByGoogleSubject(ctx, subject)
	if errors.Is(err, problem.ErrNotFound) {
		profile, err = h.signUp(ctx, subject, request.Body.BirthDate)
	}
	if err != nil {
		return nil, err
	}
	session, err := h.Store.CreateSession(ctx, profile.ID)
	if err != nil {
		return nil, err
	}
	token, err := h.Sessions.SignToken(session)
	return memberapi.SignInWithGoogle200JSONResponse{Token: token, Profile: profile}, err
}

func (h *Handlers) signUp(ctx context.Context, subject string, birthDate *scalar.Date) (memberapi.Profile, error) {
	if birthDate == nil {
		return memberapi.Profile{}, problem.ErrBirthDateRequired
	}
	if !isAdult(*birthDate, h.Now()) {
		return memberapi.Profile{}, problem.ErrUnderAge
	}
	return h.Store.CreateProfile(ctx, subject, *birthDate)
}

func (h *Handlers) RefreshSession(ctx context.Context, _ memberapi.RefreshSessionRequestObject) (memberapi.RefreshSessionResponseObject, error) {
	session, err := h.Store.ExtendSession(ctx, auth.GetSession(ctx))
	if err != nil {
		return nil, err
	}
	token, err := h.Sessions.SignToken(session)
	return memberapi.RefreshSession200JSONResponse{Token: token}, err
}

func (h *Handlers) SignOut(ctx context.Context, _ memberapi.SignOutRequestObject) (memberapi.SignOutResponseObject, error) {
	session := auth.GetSession(ctx)
	if err := h.Store.DeleteSession(ctx, session.ID); err != nil {
		return nil, err
	}
	h.Publisher.RevokeSession(ctx, session.ProfileID, session.ID)
	return memberapi.SignOut204Response{}, nil
}
