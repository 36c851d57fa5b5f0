package app

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math"
	"net/http"
	"reflect"
	"strconv"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/database"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

// maxDetailLength bounds a detail that quotes the request.
const maxDetailLength = 1000

// writeError writes err as a problem document, and logs it if the server is at fault.
func (a *App) writeError(w http.ResponseWriter, r *http.Request, err error) {
	refusal := toProblem(err)
	if refusal.Status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		a.logger.ErrorContext(r.Context(), "request failed",
			"request_id", w.Header().Get(requestIDHeader), "route", r.Pattern, "error", err)
	}
	writeProblem(w, refusal)
}

func writeProblem(w http.ResponseWriter, refusal *problem.Error) {
	if refusal.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	if refusal.Status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(refusal.Status)
	// A write fails only when the client has disconnected.
	_ = json.NewEncoder(w).Encode(memberapi.Problem{
		Title:  http.StatusText(refusal.Status),
		Status: refusal.Status,
		Code:   refusal.Code,
		Detail: fmt.Sprintf("%.*s", maxDetailLength, refusal.Detail),
		Errors: refusal.Fields,
	})
}

// writeRequestError writes an error from decoding a request's parameters or body.
func (a *App) writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	a.writeError(w, r, toRequestProblem(err))
}

// toProblem maps a handler's error. The text of an unexpected error never reaches the client.
func toProblem(err error) *problem.Error {
	if refusal, ok := errors.AsType[*problem.Error](err); ok {
		return refusal
	}
	if database.HasErrorNumber(err, database.ErrorMissingParentRow) {
		// The record was deleted between the access check and the write.
		return problem.ErrNotFound
	}
	if database.IsUnavailable(err) || errors.Is(err, context.Canceled) {
		return problem.ErrUnavailable
	}
	return problem.ErrInternal
}

func toRequestProblem(err error) *problem.Error {
	if errors.Is(err, http.ErrNotMultipart) {
		return problem.ErrUnsupportedMediaType.WithDetail("Content-Type must be multipart/form-data")
	}
	if errors.Is(err, io.EOF) {
		return problem.ErrMalformedRequest.WithDetail("the body is empty")
	}
	if refusal := toParameterProblem(err); refusal != nil {
		return refusal
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return toTypeProblem(typeError)
	}
	return problem.NewBodyError(err)
}

// toParameterProblem handles the error types that oapi-codegen declares once per API.
func toParameterProblem(err error) *problem.Error {
	newInvalid := func(name string) *problem.Error {
		return problem.NewFieldError(name, memberapi.FieldErrorCodeInvalid, "parameter "+name+" has an invalid format")
	}
	if invalid, ok := errors.AsType[*memberapi.InvalidParamFormatError](err); ok {
		return newInvalid(invalid.ParamName)
	}
	if invalid, ok := errors.AsType[*platformapi.InvalidParamFormatError](err); ok {
		return newInvalid(invalid.ParamName)
	}
	if missing, ok := errors.AsType[*platformapi.RequiredParamError](err); ok {
		return problem.NewFieldError(missing.ParamName, memberapi.FieldErrorCodeRequired, "parameter "+missing.ParamName+" is required")
	}
	return nil
}

func toTypeProblem(err *json.UnmarshalTypeError) *problem.Error {
	if err.Field == "" {
		return problem.ErrMalformedRequest.WithDetail("the body must be a JSON object, got %s", err.Value)
	}
	code := memberapi.FieldErrorCodeInvalid
	if err.Value == scalar.MissingTimeZone {
		code = memberapi.FieldErrorCodeMissingTimeZone
	}
	return problem.NewFieldError(err.Field, code, fmt.Sprintf("%s has the wrong type or format: got %s, expected %s", err.Field, err.Value, describeType(err.Type)))
}

// describeType names a Go type as the OpenAPI files do.
func describeType(goType reflect.Type) string {
	switch {
	case goType == reflect.TypeFor[scalar.Time]():
		return "a timestamp such as 2027-01-15T19:00:00+01:00"
	case goType == reflect.TypeFor[scalar.Date]():
		return "a date such as 1990-05-17"
	case goType == reflect.TypeFor[scalar.ID]():
		return "a UUID"
	case goType.Kind() == reflect.Int:
		return "an integer"
	case goType.Kind() == reflect.Float64:
		return "a number"
	case goType.Kind() == reflect.Bool:
		return "a boolean"
	case goType.Kind() == reflect.Slice:
		return "an array"
	case goType.Kind() == reflect.Struct:
		return "an object"
	default:
		return "a string"
	}
}
