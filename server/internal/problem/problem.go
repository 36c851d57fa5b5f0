// Package problem defines the one error type that reaches API clients. Handlers and the store
// return it, and package app writes it as an RFC 9457 problem document.
package problem

import (
	"fmt"
	"net/http"
	"time"

	"klover/server/api/memberapi"
)

// Error is a refusal with a stable code. Detail is sent to the client.
type Error struct {
	Status     int
	Code       memberapi.ProblemCode
	Detail     string
	Fields     []memberapi.FieldError
	RetryAfter time.Duration
}

func (e *Error) Error() string { return fmt.Sprintf("%s: %s", e.Code, e.Detail) }

// Is matches errors by code, so that errors.Is also recognizes a copy from WithDetail.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// WithDetail returns a copy with another Detail.
func (e *Error) WithDetail(format string, arguments ...any) *Error {
	copied := *e
	copied.Detail = fmt.Sprintf(format, arguments...)
	return &copied
}

// WithRetryAfter returns a copy that is sent with a Retry-After header.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	copied := *e
	copied.RetryAfter = delay
	return &copied
}

// NewFieldError returns a validation_failed error for one field.
func NewFieldError(field string, code memberapi.FieldErrorCode, detail string) *Error {
	return NewValidationError([]memberapi.FieldError{{Field: field, Code: code}}, detail)
}

// NewValidationError returns a validation_failed error for fields.
func NewValidationError(fields []memberapi.FieldError, detail string) *Error {
	err := newError(http.StatusUnprocessableEntity, memberapi.ProblemCodeValidationFailed, detail)
	err.Fields = fields
	return err
}

func newError(status int, code memberapi.ProblemCode, detail string) *Error {
	return &Error{Status: status, Code: code, Detail: detail}
}

// One value per problem code, apart from validation_failed.
var (
	ErrMalformedRequest     = newError(http.StatusBadRequest, memberapi.ProblemCodeMalformedRequest, "the request is malformed")
	ErrUnauthorized         = newError(http.StatusUnauthorized, memberapi.ProblemCodeUnauthorized, "the bearer token is missing or not valid")
	ErrMembershipPaused     = newError(http.StatusForbidden, memberapi.ProblemCodeMembershipPaused, "the membership is suspended")
	ErrRankingsNotPublished = newError(http.StatusForbidden, memberapi.ProblemCodeRankingsNotPublished, "the club does not publish rankings")
	ErrNotFound             = newError(http.StatusNotFound, memberapi.ProblemCodeNotFound, "the resource does not exist")
	ErrInvalidInviteCode    = newError(http.StatusNotFound, memberapi.ProblemCodeInvalidInviteCode, "no club has this invitation code")
	ErrRequestTimeout       = newError(http.StatusRequestTimeout, memberapi.ProblemCodeRequestTimeout, "the request body did not arrive before the read timeout")
	ErrAlreadyMember        = newError(http.StatusConflict, memberapi.ProblemCodeAlreadyMember, "the profile is already a member of the club")
	ErrDuplicateApplication = newError(http.StatusConflict, memberapi.ProblemCodeDuplicateApplication, "an application to the club is already pending")
	ErrApplicationDecided   = newError(http.StatusConflict, memberapi.ProblemCodeApplicationDecided, "the application is no longer pending")
	ErrAttendanceClosed     = newError(http.StatusConflict, memberapi.ProblemCodeAttendanceClosed, "the event no longer accepts attendance changes")
	ErrThreadMuted          = newError(http.StatusConflict, memberapi.ProblemCodeThreadMuted, "the member has muted the thread")
	ErrPollHasVotes         = newError(http.StatusConflict, memberapi.ProblemCodePollHasVotes, "poll options cannot change after the first vote")
	ErrIDConflict           = newError(http.StatusConflict, memberapi.ProblemCodeIDConflict, "the ID belongs to another record")
	ErrPollClosed           = newError(http.StatusGone, memberapi.ProblemCodePollClosed, "the poll has closed")
	ErrPayloadTooLarge      = newError(http.StatusRequestEntityTooLarge, memberapi.ProblemCodePayloadTooLarge, "the request body is too large")
	ErrUnsupportedMediaType = newError(http.StatusUnsupportedMediaType, memberapi.ProblemCodeUnsupportedMediaType, "the media type is not supported")
	ErrUnderAge             = newError(http.StatusUnprocessableEntity, memberapi.ProblemCodeUnderAge, "birthDate gives an age under 18")
	ErrBirthDateRequired    = newError(http.StatusUnprocessableEntity, memberapi.ProblemCodeBirthDateRequired, "birthDate is required to create a profile")
	ErrTooManyAttempts      = newError(http.StatusTooManyRequests, memberapi.ProblemCodeTooManyAttempts, "too many wrong invitation codes")
	ErrRateLimited          = newError(http.StatusTooManyRequests, memberapi.ProblemCodeRateLimited, "too many requests")
	ErrInternal             = newError(http.StatusInternalServerError, memberapi.ProblemCodeInternalError, "the server failed to handle the request")
	ErrUnavailable          = newError(http.StatusServiceUnavailable, memberapi.ProblemCodeUnavailable, "a dependency of the server is unavailable")
)
