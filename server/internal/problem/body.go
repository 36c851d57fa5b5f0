package problem

import (
	"errors"
	"net/http"
	"os"
)

// NewBodyError returns the refusal for a request body that could not be read or decoded.
func NewBodyError(err error) *Error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return ErrPayloadTooLarge.WithDetail("the body exceeds %d bytes", tooLarge.Limit)
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return ErrRequestTimeout
	}
	return ErrMalformedRequest.WithDetail("%v", err)
}
