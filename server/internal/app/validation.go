package app

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"reflect"
	"regexp"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/oapi-codegen/nullable"

	"klover/server/api/memberapi"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

const maxFieldErrorCount = 20

// phoneNumberPattern matches 8 digits, the length of a Norwegian number, in any usual spacing.
var phoneNumberPattern = regexp.MustCompile(`\d(?:[\s\p{Z}\p{Pd}./()]{0,3}\d){7}`)

// newValidationMiddleware checks each decoded request against the `validate` tags that the OpenAPI
// files put on the generated types.
func newValidationMiddleware() memberapi.StrictMiddlewareFunc {
	validate := newValidator()
	return func(next memberapi.StrictHandlerFunc, _ string) memberapi.StrictHandlerFunc {
		return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
			err := validate.StructCtx(ctx, request)
			if violations, ok := errors.AsType[validator.ValidationErrors](err); ok {
				return nil, toValidationProblem(violations)
			}
			if err != nil {
				return nil, err
			}
			return next(ctx, w, r, request)
		}
	}
}

func newValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	validate.RegisterCustomTypeFunc(func(field reflect.Value) any {
		return field.Interface().(nullable.Nullable[scalar.Text]).GetOrEmpty()
	}, nullable.Nullable[scalar.Text]{})

	rules := map[string]validator.Func{
		"enum": func(field validator.FieldLevel) bool {
			return field.Field().Interface().(interface{ Valid() bool }).Valid()
		},
		"no_phone_number": func(field validator.FieldLevel) bool {
			return !phoneNumberPattern.MatchString(field.Field().String())
		},
	}
	for tag, rule := range rules {
		if err := validate.RegisterValidation(tag, rule); err != nil {
			panic(err) // It fails only for an empty or reserved tag.
		}
	}
	return validate
}

func toValidationProblem(violations validator.ValidationErrors) *problem.Error {
	violations = violations[:min(len(violations), maxFieldErrorCount)]
	fields := make([]memberapi.FieldError, len(violations))
	descriptions := make([]string, len(violations))
	for index, violation := range violations {
		// The namespace is <request type>.<Body or Params>.<field>.
		segments := strings.SplitN(violation.Namespace(), ".", 3)
		name := segments[len(segments)-1]
		code, description := describeViolation(violation)
		fields[index] = memberapi.FieldError{Field: name, Code: code}
		descriptions[index] = name + " " + description
	}
	return problem.NewValidationError(fields, strings.Join(descriptions, "; "))
}

func describeViolation(violation validator.FieldError) (memberapi.FieldErrorCode, string) {
	hasLength := violation.Kind() == reflect.String || violation.Kind() == reflect.Slice
	switch tag, limit := violation.Tag(), violation.Param(); {
	case tag == "required":
		return memberapi.FieldErrorCodeRequired, "is required"
	case tag == "min" && hasLength:
		return memberapi.FieldErrorCodeTooShort, "must have a length of at least " + limit
	case tag == "max" && hasLength:
		return memberapi.FieldErrorCodeTooLong, "must have a length of at most " + limit
	case tag == "min":
		return memberapi.FieldErrorCodeOutOfRange, "must be at least " + limit
	case tag == "max":
		return memberapi.FieldErrorCodeOutOfRange, "must be at most " + limit
	case tag == "len":
		return memberapi.FieldErrorCodeInvalid, "must have a length of " + limit
	case tag == "enum":
		return memberapi.FieldErrorCodeInvalid, "is not one of its enum values"
	case tag == "no_phone_number":
		return memberapi.FieldErrorCodeContainsPhoneNumber, "must not contain a phone number"
	default:
		return memberapi.FieldErrorCodeInvalid, fmt.Sprintf("must have the format %q", tag)
	}
}
