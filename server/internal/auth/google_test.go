package auth_test

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/internal/auth"
	"klover/server/internal/problem"
)

const (
	keyID           = "test-key"
	iosClientID     = "ios.apps.googleusercontent.com"
	androidClientID = "android.apps.googleusercontent.com"
)

// transportFunc answers the key download in place of Google.
type transportFunc func(*http.Request) (*http.Response, error)

func (f transportFunc) RoundTrip(request *http.Request) (*http.Response, error) { return f(request) }

func generateKey(t *testing.T) *rsa.PrivateKey {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return key
}

func respondWith(status int, body string) transportFunc {
	return func(*http.Request) (*http.Response, error) {
		return &http.Response{StatusCode: status, Body: io.NopCloser(strings.NewReader(body))}, nil
	}
}

func serveKeySet(key *rsa.PrivateKey) transportFunc {
	modulus := base64.RawURLEncoding.EncodeToString(key.N.Bytes())
	return respondWith(http.StatusOK, fmt.Sprintf(`{"keys": [{"kid": %q, "kty": "RSA", "n": %q, "e": "AQAB"}]}`, keyID, modulus))
}

func signToken(t *testing.T, method jwt.SigningMethod, key any, overrides jwt.MapClaims) string {
	t.Helper()
	claims := jwt.MapClaims{"iss": "https://accounts.google.com", "sub": "1234", "aud": iosClientID, "exp": time.Now().Add(time.Hour).Unix()}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(method, claims)
	token.Header["kid"] = keyID
	signed, err := token.SignedString(key)
	require.NoError(t, err)
	return signed
}

func verifyToken(t *testing.T, transport http.RoundTripper, idToken string) (string, error) {
	t.Helper()
	verifier, err := auth.NewGoogleVerifier(t.Context(), []string{iosClientID, androidClientID}, transport)
	require.NoError(t, err)
	return verifier.VerifyIDToken(t.Context(), idToken)
}

func TestGoogleVerifierAcceptsEachClientAndIssuer(t *testing.T) {
	key := generateKey(t)

	for _, claims := range []jwt.MapClaims{{}, {"aud": androidClientID}, {"iss": "accounts.google.com"}} {
		subject, err := verifyToken(t, serveKeySet(key), signToken(t, jwt.SigningMethodRS256, key, claims))

		require.NoError(t, err, claims)
		assert.Equal(t, "1234", subject)
	}
}

func TestGoogleVerifierRejectsInvalidTokens(t *testing.T) {
	key := generateKey(t)
	signClaims := func(claims jwt.MapClaims) string { return signToken(t, jwt.SigningMethodRS256, key, claims) }

	for name, idToken := range map[string]string{
		"other audience": signClaims(jwt.MapClaims{"aud": "other.apps.googleusercontent.com"}),
		"empty audience": signClaims(jwt.MapClaims{"aud": ""}),
		"other issuer":   signClaims(jwt.MapClaims{"iss": "https://accounts.example.com"}),
		"empty subject":  signClaims(jwt.MapClaims{"sub": ""}),
		"expired":        signClaims(jwt.MapClaims{"exp": time.Now().Add(-time.Hour).Unix()}),
		"other key":      signToken(t, jwt.SigningMethodRS256, generateKey(t), nil),
		"no signature":   signToken(t, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, nil),
		"not a JWT":      "kari",
	} {
		_, err := verifyToken(t, serveKeySet(key), idToken)

		assert.ErrorIs(t, err, problem.ErrUnauthorized, name)
	}
}

func TestKeyDownloadFailureIsUnavailable(t *testing.T) {
	idToken := signToken(t, jwt.SigningMethodRS256, generateKey(t), nil)

	for name, transport := range map[string]transportFunc{
		"no connection":  func(*http.Request) (*http.Response, error) { return nil, errors.New("connection refused") },
		"error status":   respondWith(http.StatusBadGateway, ""),
		"truncated body": respondWith(http.StatusOK, `{"keys": [`),
		"HTML body":      respondWith(http.StatusOK, "<h1>Maintenance</h1>"),
	} {
		_, err := verifyToken(t, transport, idToken)

		assert.ErrorIs(t, err, problem.ErrUnavailable, name)
	}
}

func TestGoogleVerifierNeedsClientIDs(t *testing.T) {
	for _, clientIDs := range [][]string{nil, {iosClientID, ""}} {
		_, err := auth.NewGoogleVerifier(t.Context(), clientIDs, respondWith(http.StatusOK, "{}"))

		assert.ErrorContains(t, err, "clientIDs")
	}
}
