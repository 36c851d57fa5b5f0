package fakes

import (
	"context"
	"strings"

	"klover/server/dev/seed"
)

const (
	newAccountPrefix = "new:"
	// maxSubjectBytes is the limit on the "sub" claim in OpenID Connect.
	maxSubjectBytes = 255
)

// IDTokenVerifier is an auth.IDTokenVerifier that accepts every token.
type IDTokenVerifier struct{}

// VerifyIDToken returns idToken itself as the subject if it is a seeded login or
// has the form "new:<name>". Any other token is the default seeded member.
func (IDTokenVerifier) VerifyIDToken(_ context.Context, idToken string) (string, error) {
	if seed.IsLogin(idToken) || strings.HasPrefix(idToken, newAccountPrefix) {
		return idToken[:min(len(idToken), maxSubjectBytes)], nil
	}
	return seed.DefaultLogin, nil
}
