package auth

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"

	"klover/server/internal/problem"
)

const keyDownloadTimeout = 10 * time.Second

var (
	googleIssuers     = []string{"https://accounts.google.com", "accounts.google.com"}
	errInvalidIDToken = problem.ErrUnauthorized.WithDetail("idToken is not a valid Google ID token for this app")
)

// IDTokenVerifier returns the subject of an ID token, or problem.ErrUnauthorized for a rejected one.
type IDTokenVerifier interface {
	VerifyIDToken(ctx context.Context, idToken string) (subject string, err error)
}

// GoogleVerifier verifies ID tokens against Google's published keys.
type GoogleVerifier struct {
	validator *idtoken.Validator
	clientIDs []string
}

// NewGoogleVerifier accepts tokens issued to any of clientIDs, and downloads keys through transport.
func NewGoogleVerifier(ctx context.Context, clientIDs []string, transport http.RoundTripper) (*GoogleVerifier, error) {
	if len(clientIDs) == 0 || slices.Contains(clientIDs, "") {
		return nil, errors.New("clientIDs must hold at least one Google client ID, and no empty one")
	}
	client := &http.Client{Transport: responseCheckingTransport{transport}, Timeout: keyDownloadTimeout}
	validator, err := idtoken.NewValidator(ctx, option.WithHTTPClient(client))
	if err != nil {
		return nil, fmt.Errorf("create ID token validator: %w", err)
	}
	return &GoogleVerifier{validator: validator, clientIDs: clientIDs}, nil
}

// VerifyIDToken implements IDTokenVerifier.
func (v *GoogleVerifier) VerifyIDToken(ctx context.Context, idToken string) (string, error) {
	// idtoken also accepts ES256, with the keys of Identity-Aware Proxy. Sign-in uses only RS256.
	unverified, _, err := jwt.NewParser().ParseUnverified(idToken, jwt.MapClaims{})
	if err != nil || unverified.Method != jwt.SigningMethodRS256 {
		return "", errInvalidIDToken
	}
	// idtoken checks at most one audience and no issuer, so both are checked here.
	payload, err := v.validator.Validate(ctx, idToken, "")
	if _, isDownloadError := errors.AsType[*url.Error](err); isDownloadError {
		return "", fmt.Errorf("%w: download Google's keys: %w", problem.ErrUnavailable, err)
	}
	if err != nil || payload.Subject == "" ||
		!slices.Contains(googleIssuers, payload.Issuer) || !slices.Contains(v.clientIDs, payload.Audience) {
		return "", errInvalidIDToken
	}
	return payload.Subject, nil
}

// responseCheckingTransport turns an error status or a body that is not JSON into a *url.Error.
// idtoken reports those as untyped errors, which would look like a rejected token.
type responseCheckingTransport struct{ http.RoundTripper }

func (t responseCheckingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := t.RoundTripper.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("unexpected status %d", response.StatusCode)
	}
	var body json.RawMessage
	if err := json.NewDecoder(response.Body).Decode(&body); err != nil {
		return nil, fmt.Errorf("decode response: %w", err)
	}
	response.Body = io.NopCloser(bytes.NewReader(body))
	return response, nil
}
