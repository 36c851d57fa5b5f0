package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

// tournamentRequest publishes one tournament from JSON text.
type tournamentRequest struct {
	server    *servertest.Server
	path      string
	cleanBody string
}

func newTournamentRequest(t *testing.T) tournamentRequest {
	t.Helper()
	server := servertest.Start(t)
	club := server.PutClub(scalar.ID{0xab, 0xcd})
	return tournamentRequest{server, "/tournaments/" + scalar.NewID().String(), `{"clubId":"` + club.ID.String() + `",` +
		`"title":"Høstfinale på Værøy","structureName":"Deepstack","status":"scheduled","startsAt":"2027-01-16T18:00:00.000Z",` +
		`"levels":[{"kind":"level","durationSec":900,"smallBlind":100,"bigBlind":200}]}`}
}

func (r tournamentRequest) send(body string) *servertest.Response {
	return r.server.Platform.Put(r.path, servertest.RawBody{ContentType: "application/json; charset=utf-8", Content: body})
}

// sendReplaced sends the clean body with the first occurrence of original replaced.
func (r tournamentRequest) sendReplaced(t *testing.T, original, replacement string) *servertest.Response {
	t.Helper()
	require.Contains(t, r.cleanBody, original)
	return r.send(strings.Replace(r.cleanBody, original, replacement, 1))
}

func TestJSONFromOtherSystemsGivesTheSameResult(t *testing.T) {
	t.Parallel()
	request := newTournamentRequest(t)
	expected := servertest.Decode[platformapi.Tournament](request.send(request.cleanBody))
	require.Equal(t, "Høstfinale på Værøy", expected.Title)

	for name, change := range map[string][2]string{
		"UTC offset":                 {"18:00:00.000Z", "19:00:00+01:00"},
		"UTC offset without a colon": {"18:00:00.000Z", "19:00:00+0100"},
		"PostgreSQL timestamp":       {"T18:00:00.000Z", " 19:00:00+01"},
		"timestamp without seconds":  {"18:00:00.000Z", "19:00+01:00"},
		"seven decimals":             {".000Z", ".0000001Z"},
		"lowercase timestamp":        {"T18:00:00.000Z", "t18:00:00z"},
		"uppercase UUID":             {"abcd", "ABCD"},
		"escaped letters":            {"Høstfinale på", `H\u00F8stfinale p\u00e5`},
		"padded text":                {"Deepstack", ` Deepstack\r\n`},
		"text padded with NUL":       {"Deepstack", `Deepstack\u0000\u0000`},
		"integers with a point":      {`900,"smallBlind":100,"bigBlind":200`, `900.0,"smallBlind":100.00,"bigBlind":200.0`},
		"unknown fields":             {"{", `{"id":7,"source":{"system":"x"},`},
		"null for optional fields":   {"{", `{"description":null,"anteType":null,"startingStack":null,`},
		"empty optional text":        {"{", `{"description":"",`},
		"byte order mark":            {"{", "\uFEFF{"},
		"CRLF and indentation":       {",", ",\r\n\t"},
	} {
		response := request.sendReplaced(t, change[0], change[1])

		require.Equal(t, http.StatusOK, response.Status, "%s: %s", name, response.Body)
		assert.Equal(t, expected, servertest.Decode[platformapi.Tournament](response), name)
	}
}

func TestTextThatLooksLikeANumberIsUnchanged(t *testing.T) {
	t.Parallel()
	request := newTournamentRequest(t)

	response := request.sendReplaced(t, "Deepstack", `\"Turbo\" 2.0, \\ 3.0 `)

	assert.Equal(t, `"Turbo" 2.0, \ 3.0`, servertest.Decode[platformapi.Tournament](response).StructureName)
}

func TestFractionInAnIntegerIsRefused(t *testing.T) {
	t.Parallel()
	request := newTournamentRequest(t)

	request.sendReplaced(t, "900", "900.05").RequireFieldError("levels.durationSec", memberapi.FieldErrorCodeInvalid)
}

func TestUppercaseUUIDInThePathNamesTheSameRecord(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()

	response := server.Platform.Put("/clubs/"+strings.ToUpper(club.ID.String()), servertest.NewClubInput(object{"inviteCode": club.InviteCode}))

	assert.Equal(t, club, servertest.Decode[platformapi.Club](response))
}

func TestTimestampsAreWrittenInUTCWithMilliseconds(t *testing.T) {
	t.Parallel()
	request := newTournamentRequest(t)

	response := request.sendReplaced(t, "18:00:00.000Z", "19:00:00.5+01:00")

	assert.Contains(t, string(response.Body), `"startsAt":"2027-01-16T18:00:00.500Z"`)
}

func TestTimestampWithoutAZoneIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	request := newTournamentRequest(t)

	for _, timeOfDay := range []string{"T18:00:00.000", " 18:00:00", "T18:00"} {
		request.sendReplaced(t, "T18:00:00.000Z", timeOfDay).RequireFieldError("startsAt", memberapi.FieldErrorCodeMissingTimeZone)
	}
}

func TestRefusalOfAWrongFormatNamesTheExpectedOne(t *testing.T) {
	t.Parallel()
	request := newTournamentRequest(t)

	for expected, change := range map[string][2]string{
		"expected a UUID":      {"abcd", "club"},
		"expected a timestamp": {`"2027-01-16T18:00:00.000Z"`, "1800122400"},
		"expected an integer":  {"900", `"900"`},
	} {
		refusal := request.sendReplaced(t, change[0], change[1]).RequireProblem(http.StatusUnprocessableEntity, memberapi.ProblemCodeValidationFailed)

		assert.Contains(t, refusal.Detail, expected)
	}
}

func TestBodyThatIsNotOneUTF8JSONObjectIsMalformed(t *testing.T) {
	t.Parallel()
	request := newTournamentRequest(t)

	for name, body := range map[string]string{
		"empty":        "",
		"truncated":    request.cleanBody[:40],
		"two values":   request.cleanBody + request.cleanBody,
		"array":        "[" + request.cleanBody + "]",
		"Latin-1":      strings.Replace(request.cleanBody, "ø", "\xf8", 1),
		"deep nesting": strings.Repeat("[", 100_000),
	} {
		assert.Equal(t, http.StatusBadRequest, request.send(body).Status, name)
	}
	assert.Zero(t, request.server.CountRows("tournaments"))
}

func TestBodyOfOneMebibyteIsTheLargestAccepted(t *testing.T) {
	t.Parallel()
	request := newTournamentRequest(t)
	body := request.cleanBody + strings.Repeat(" ", 1<<20-len(request.cleanBody))

	request.send(body).RequireStatus(http.StatusOK)
	request.send(body+" ").RequireProblem(http.StatusRequestEntityTooLarge, memberapi.ProblemCodePayloadTooLarge)
}
