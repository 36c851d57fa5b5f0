package app_test

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"hash/crc32"
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"klover/server/internal/servertest"
)

const (
	generatorSeed                 = 20270115
	generatedRequestsPerOperation = 40
)

// unexpectedValues are JSON values that suit few fields, or none.
var unexpectedValues = []any{
	nil, true, -1, 0, 1.5, 1e30, json.Number("9223372036854775808"), json.Number("1e999"),
	"", " ", "\x00", "Å", "'; --", "%", "?", ":id", json.RawMessage(`"\ud800"`), strings.Repeat("æ", 1500),
	"0000-00-00", "2027-02-30T00:00:00Z", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "1900-01-01T00:00:00+23:59",
	"00000000-0000-0000-0000-000000000000", "7d444840-9dc0-11d1-b245-5ffdce74fad2",
	[]any{}, []any{nil}, []any{[]any{}}, []any{object{}}, object{}, object{"id": nil},
}

// generateRequest changes one field of the valid request, or damages the bytes of its body.
func generateRequest(t *testing.T, random *rand.Rand, c operationCase, fields []field) sample {
	t.Helper()
	value := unexpectedValues[random.IntN(len(unexpectedValues))]
	if c.sample.body != nil && random.IntN(4) == 0 {
		request := c.sample
		request.body = damageBody(t, random, c.sample.body)
		return request
	}
	f := fields[random.IntN(len(fields))]
	if f.name == "cursor" {
		encodedKey, err := json.Marshal(slices.Repeat([]any{value}, 1+random.IntN(2)))
		require.NoError(t, err)
		return f.buildRequest(base64.RawURLEncoding.EncodeToString(encodedKey))
	}
	if !f.isInBody {
		// The prefix keeps a path segment from being empty, which would select another route.
		return f.buildRequest(fmt.Sprint(" ", value))
	}
	return f.buildRequest(value)
}

func damageBody(t *testing.T, random *rand.Rand, body any) servertest.RawBody {
	t.Helper()
	raw, isRaw := body.(servertest.RawBody)
	if !isRaw {
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		raw = servertest.RawBody{ContentType: "application/json", Content: string(encoded)}
	}
	content := []byte(raw.Content)
	if index := random.IntN(len(content)); random.IntN(2) == 0 {
		content = content[:index]
	} else {
		content[index] = byte(random.UintN(256))
	}
	raw.Content = string(content)
	return raw
}

func TestGeneratedRequestsCauseNoServerErrorOrPartialWrite(t *testing.T) {
	t.Parallel()
	runForOperations(t, hasInput, func(t *testing.T, c operationCase) {
		random := rand.New(rand.NewPCG(generatorSeed, uint64(crc32.ChecksumIEEE([]byte(c.operation.String())))))
		fields := listFields(t, c)
		before := c.DumpTables()

		for range generatedRequestsPerOperation {
			request := generateRequest(t, random, c, fields)
			response := c.send(request)

			require.Less(t, response.Status, http.StatusInternalServerError, "%.500v", request)
			if c.operation.Method == http.MethodGet {
				continue
			}
			after := c.DumpTables()
			// A wrong invitation code is the one refusal that is stored.
			if response.Status >= http.StatusBadRequest && !strings.Contains(string(response.Body), "invalid_invite_code") {
				require.Equal(t, before, after, "%.500v", request)
			}
			before = after
		}
	})
}
