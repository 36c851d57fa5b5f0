package app

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"regexp"
	"strings"
	"unicode/utf8"

	"klover/server/internal/problem"
)

const (
	maxJSONBodyBytes = 1 << 20
	// maxUploadBodyBytes is a 10 MiB file with room for its multipart framing.
	maxUploadBodyBytes = 11 << 20
)

var (
	byteOrderMark = []byte("\uFEFF")
	// zeroFraction matches the ".0" of a number such as 600.0, which Python and spreadsheets write for
	// an integer and encoding/json refuses. Its first group skips over strings.
	zeroFraction = regexp.MustCompile(`("(?:[^"\\]|\\.)*")|\.0+([\s,\]}])`)
)

// readJSONBody refuses a body that is not exactly one JSON value in UTF-8. The generated decoder
// would ignore trailing data, and replace the letters of another encoding with U+FFFD.
func (a *App) readJSONBody(next http.Handler) http.Handler {
	return a.handleErrors(func(w http.ResponseWriter, r *http.Request) error {
		if r.ContentLength > maxJSONBodyBytes {
			return toRequestProblem(&http.MaxBytesError{Limit: maxJSONBodyBytes})
		}
		body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxJSONBodyBytes))
		if err != nil {
			return toRequestProblem(err)
		}
		body = bytes.TrimPrefix(body, byteOrderMark)
		if !utf8.Valid(body) {
			return problem.ErrMalformedRequest.WithDetail("the body is not valid UTF-8")
		}
		if len(body) > 0 {
			if err := json.Unmarshal(body, new(json.RawMessage)); err != nil {
				return problem.ErrMalformedRequest.WithDetail("the body is not valid JSON: %v", err)
			}
		}
		// The app never writes such numbers, and sign-in, which is public, must use little CPU.
		if strings.HasPrefix(r.URL.Path, platformPathPrefix) {
			body = zeroFraction.ReplaceAll(body, []byte("$1$2"))
		}
		r.Body = io.NopCloser(bytes.NewReader(body))
		next.ServeHTTP(w, r)
		return nil
	})
}
