// Package scalar defines the Go types of the OpenAPI string formats. Each type normalizes its
// value while it is decoded from JSON, and converts to and from its MySQL column.
package scalar

import (
	"encoding/json"
	"reflect"
)

// newDecodeError returns the only error type to which encoding/json adds the name of the field.
func newDecodeError[T any](description string) error {
	return &json.UnmarshalTypeError{Value: description, Type: reflect.TypeFor[T]()}
}
