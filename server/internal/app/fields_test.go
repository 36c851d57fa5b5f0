package app_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"klover/server/internal/servertest"
)

// field is a parameter of a request, or a value at any depth of its JSON body.
type field struct {
	// name is how a FieldError names the field.
	name       string
	schema     *openapi3.Schema
	isRequired bool
	isInBody   bool
	// sampleValue is the field's value in the valid request, for a field in the body.
	sampleValue any
	// buildRequest returns the valid request with the field replaced by value.
	buildRequest func(value any) sample
}

// omitted, as the value for buildRequest, leaves the field out.
type omitted struct{}

func hasInput(operation servertest.Operation) bool {
	return operation.RequestBody != nil || len(operation.AllParameters) > 0
}

func hasJSONBody(operation servertest.Operation) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content["application/json"] != nil
}

// listFields walks the operation's parameters and body schema. Of a list, it takes the first item.
func listFields(t *testing.T, c operationCase) []field {
	t.Helper()
	var fields []field
	for index, parameter := range c.operation.AllParameters {
		fields = append(fields, newParameterField(c.sample, parameter.Value, index))
	}
	if !hasJSONBody(c.operation) {
		return fields
	}
	encoded, err := json.Marshal(c.sample.body)
	require.NoError(t, err)
	root := field{schema: c.operation.RequestBody.Value.Content["application/json"].Schema.Value, buildRequest: func(body any) sample {
		request := c.sample
		request.body = body
		return request
	}}
	require.NoError(t, json.Unmarshal(encoded, &root.sampleValue))
	return append(fields, listNestedFields(t, root)...)
}

// newParameterField relies on path parameters coming first in AllParameters.
func newParameterField(valid sample, parameter *openapi3.Parameter, index int) field {
	isInPath := parameter.In == openapi3.ParameterInPath
	return field{
		name:       parameter.Name,
		schema:     parameter.Schema.Value,
		isRequired: parameter.Required && !isInPath,
		buildRequest: func(value any) sample {
			request := valid
			if isInPath {
				request.pathValues = slices.Clone(valid.pathValues)
				request.pathValues[index] = value
				return request
			}
			request.query = url.Values{parameter.Name: nil}
			for name, values := range valid.query {
				if name != parameter.Name {
					request.query[name] = values
				}
			}
			if value != (omitted{}) {
				request.query.Set(parameter.Name, fmt.Sprint(value))
			}
			return request
		},
	}
}

func listNestedFields(t *testing.T, parent field) []field {
	t.Helper()
	var children []field
	if items, isList := parent.sampleValue.([]any); isList {
		children = append(children, field{
			name:         parent.name + "[0]",
			schema:       parent.schema.Items.Value,
			sampleValue:  items[0],
			buildRequest: func(value any) sample { return parent.buildRequest(append([]any{value}, items[1:]...)) },
		})
	}
	for _, name := range slices.Sorted(maps.Keys(parent.schema.Properties)) {
		properties := parent.sampleValue.(object)
		require.Contains(t, properties, name, "add the field to the operation's sample")
		children = append(children, field{
			name:        strings.TrimPrefix(parent.name+"."+name, "."),
			schema:      parent.schema.Properties[name].Value,
			isRequired:  slices.Contains(parent.schema.Required, name),
			sampleValue: properties[name],
			buildRequest: func(value any) sample {
				changed := servertest.Merge(properties, object{name: value})
				if value == (omitted{}) {
					delete(changed, name)
				}
				return parent.buildRequest(changed)
			},
		})
	}
	var fields []field
	for _, child := range children {
		child.isInBody = true
		if len(child.schema.AllOf) == 1 {
			child.schema = child.schema.AllOf[0].Value
		}
		fields = append(append(fields, child), listNestedFields(t, child)...)
	}
	return fields
}
