package app_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
)

// widestCharacter is one code point, two UTF-16 units and four bytes.
const widestCharacter = "🂡"

var fixedSizeFormats = []string{"uuid", "date", "date-time"}

// listInvalidValues returns, by the name of the broken constraint, a value just outside each one.
func listInvalidValues(f field) map[string]any {
	values := map[string]any{}
	if f.isRequired {
		values["required"] = omitted{}
	}
	if f.isRequired && f.isInBody {
		values["nullable"] = nil
	}
	if f.isInBody && f.schema.Type.Is("string") {
		values["type"] = 7
	}
	if !f.schema.Type.Is("string") {
		values["type"] = "seven"
	}
	if f.schema.Enum != nil || f.schema.Pattern != "" || slices.Contains(fixedSizeFormats, f.schema.Format) {
		values["format"] = "#seven!"
	}
	if f.schema.MaxLength != nil {
		values["maxLength"] = strings.Repeat("a", int(*f.schema.MaxLength)+1)
	}
	if f.schema.MinLength > 0 {
		values["minLength"] = strings.Repeat("a", int(f.schema.MinLength)-1)
	}
	if f.schema.Max != nil {
		values["maximum"] = int(*f.schema.Max) + 1
	}
	if f.schema.Min != nil {
		values["minimum"] = int(*f.schema.Min) - 1
	}
	if f.schema.MaxItems != nil {
		values["maxItems"] = repeatFirstItem(f, *f.schema.MaxItems+1)
	}
	if f.schema.MinItems > 0 {
		values["minItems"] = repeatFirstItem(f, f.schema.MinItems-1)
	}
	return values
}

// listExtremeValues returns the values that are just inside the field's limits.
func listExtremeValues(f field) []any {
	var values []any
	if f.schema.MaxLength != nil && f.schema.Format == "trimmed" && f.schema.Pattern == "" {
		values = append(values, strings.Repeat(widestCharacter, int(*f.schema.MaxLength)))
	}
	if f.schema.Max != nil {
		values = append(values, int(*f.schema.Min), int(*f.schema.Max))
	}
	if f.schema.MaxItems != nil {
		values = append(values, repeatFirstItem(f, *f.schema.MaxItems))
	}
	return append(values, f.schema.Enum...)
}

func repeatFirstItem(f field, count uint64) []any {
	return slices.Repeat(f.sampleValue.([]any)[:1], int(count))
}

// trimIndexes removes list indexes, because encoding/json names a field without them.
func trimIndexes(name string) string { return strings.ReplaceAll(name, "[0]", "") }

func TestValueOutsideEachLimitIsRefusedWithItsField(t *testing.T) {
	t.Parallel()
	runForOperations(t, hasInput, func(t *testing.T, c operationCase) {
		before := c.DumpTables()

		for _, f := range listFields(t, c) {
			hasLimit := f.schema.MaxLength != nil || f.schema.MaxItems != nil || f.schema.Max != nil || f.schema.Enum != nil
			hasFixedSize := f.schema.Type.Is("boolean") || f.schema.Type.Is("object") || slices.Contains(fixedSizeFormats, f.schema.Format)
			assert.True(t, hasLimit || hasFixedSize, "%s has no limit in the OpenAPI file", f.name)

			for constraint, value := range listInvalidValues(f) {
				response := c.send(f.buildRequest(value))

				require.Equal(t, http.StatusUnprocessableEntity, response.Status, "%s of %s: %.300s", constraint, f.name, response.Body)
				refusal := response.RequireProblem(http.StatusUnprocessableEntity, memberapi.ProblemCodeValidationFailed)
				assert.Equal(t, trimIndexes(f.name), trimIndexes(refusal.Errors[0].Field), constraint)
			}
		}

		assert.Equal(t, before, c.DumpTables())
	})
}

func TestValueAtEachLimitPassesValidation(t *testing.T) {
	t.Parallel()
	runForOperations(t, hasJSONBody, func(t *testing.T, c operationCase) {
		for _, f := range listFields(t, c) {
			for _, value := range listExtremeValues(f) {
				response := c.send(f.buildRequest(value))

				// A rule about the stored records may still refuse the value, as with a level's index.
				assert.Less(t, response.Status, http.StatusInternalServerError, f.name)
				assert.NotRegexp(t, `must (be|have a length of) at (least|most)|enum values`, string(response.Body), f.name)
			}
		}
	})
}
