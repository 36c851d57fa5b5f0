package app_test

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

// confidentialMarker is part of the texts that only the club's active members may read.
const confidentialMarker = "Fortrolig"

// audience is who may call an operation.
type audience int

const (
	anyone audience = iota
	anySession
	activeMembers
	// The remaining member audiences are the owner of the record that the request names.
	activeOwner
	activeOrSuspendedOwner
	anyOwner
	platformKey
)

// sample is a valid request. Its body has every optional field.
type sample struct {
	audience audience
	// pathValues fill the parameters of the operation's path, in order.
	pathValues []any
	query      url.Values
	body       any
}

// scenario is a club with one record of each kind, and a valid request for every operation.
type scenario struct {
	*servertest.Server
	club         platformapi.Club
	owner        *servertest.Member
	tournamentID scalar.ID
	pollID       scalar.ID
	samples      map[string]sample
}

func newScenario(t *testing.T) scenario {
	t.Helper()
	server := servertest.Start(t)
	club := server.CreateClub(object{"address": confidentialMarker})
	owner := server.AddMember(club)
	otherClubID := server.CreateClub().ID
	applicationID := owner.Apply(server.CreateClub().ID).ID
	fileID := server.CreateFile(club.ID).ID
	tournamentID := server.CreateTournament(club.ID, object{"description": confidentialMarker}).ID
	server.PutClock(tournamentID)
	cashNightID := server.CreateCashNight(club.ID, object{"description": confidentialMarker}).ID
	largestPoll := servertest.NewPollInput(object{"options": slices.Repeat([]string{"Ja"}, 20)})
	post := server.CreatePost(club.ID, object{"body": confidentialMarker, "imageFileId": fileID, "poll": largestPoll})
	membershipID, threadID := owner.Membership.ID, owner.Membership.ThreadID
	clubMessageID, memberMessageID := server.Platform.SendMessage(threadID, confidentialMarker).ID, owner.SendMessage(threadID, "Hei").ID
	newMessage, later := object{"id": scalar.NewID(), "body": "Hei"}, servertest.StartTime.AddDate(0, 0, 2)

	read := func(audience audience, pathValues ...any) sample {
		return sample{audience: audience, pathValues: pathValues}
	}
	write := func(audience audience, body any, pathValues ...any) sample {
		return sample{audience: audience, pathValues: pathValues, body: body}
	}
	return scenario{Server: server, club: club, owner: owner, tournamentID: tournamentID, pollID: post.Poll.ID, samples: map[string]sample{
		"POST /auth/google":                write(anyone, object{"idToken": servertest.IDTokenPrefix + "new", "birthDate": "1990-05-17"}),
		"POST /auth/refresh":               write(anySession, nil),
		"POST /auth/sign-out":              write(anySession, nil),
		"GET /me":                          read(anySession),
		"PATCH /me":                        write(anySession, object{"displayName": "Kari", "nickname": "Kløverdame"}),
		"DELETE /me":                       write(anySession, nil),
		"POST /me/player-code":             write(anySession, nil),
		"PUT /me/notification-preferences": write(anySession, object{"schedule": true, "live": false, "news": true, "messages": false}),
		"GET /me/export":                   read(anySession),
		"GET /clubs":                       read(anySession),
		"POST /memberships/join":           write(anySession, object{"code": server.CreateClub().InviteCode}),
		"PATCH /memberships/{id}":          write(activeOrSuspendedOwner, object{"messagesMuted": true}, membershipID),
		"DELETE /memberships/{id}":         write(activeOrSuspendedOwner, nil, membershipID),
		"POST /applications":               write(anySession, object{"clubId": otherClubID, "note": "Hei"}),
		"DELETE /applications/{id}":        write(anyOwner, nil, applicationID),
		"GET /clubs/{id}/tournaments":      read(activeMembers, club.ID),
		"GET /clubs/{id}/cash-nights":      read(activeMembers, club.ID),
		"GET /tournaments/{id}":            read(activeMembers, tournamentID),
		"GET /tournaments/{id}/clock":      read(activeMembers, tournamentID),
		"GET /cash-nights/{id}":            read(activeMembers, cashNightID),
		"PUT /attendance":                  write(activeMembers, object{"eventType": "tournament", "eventId": tournamentID, "isAttending": true}),
		"GET /clubs/{id}/news":             read(activeMembers, club.ID),
		"PUT /polls/{id}/vote":             write(activeMembers, object{"optionIndex": 1}, post.Poll.ID),
		"GET /files/{id}":                  read(activeMembers, fileID),
		"GET /threads":                     read(anySession),
		"GET /threads/{id}/messages":       read(activeOwner, threadID),
		"POST /threads/{id}/messages":      write(activeOwner, newMessage, threadID),
		"PUT /threads/{id}/read":           write(activeOwner, object{"messageId": clubMessageID}, threadID),
		"POST /reports":                    write(activeOrSuspendedOwner, object{"threadId": threadID, "reason": "spam", "text": "Reklame"}),
		"GET /clubs/{id}/results":          read(activeMembers, club.ID),
		"GET /clubs/{id}/rankings":         read(activeMembers, club.ID),
		"POST /devices":                    write(anySession, object{"token": "device-token", "platform": "ios", "locale": "nb"}),

		"GET /platform/clubs":                           read(platformKey),
		"PUT /platform/clubs/{id}":                      write(platformKey, servertest.NewClubInput(object{"brandColor": "#1B7F5C", "address": "Storgata 1", "logoFileId": fileID}), club.ID),
		"PUT /platform/clubs/{id}/files/{fileId}":       write(platformKey, servertest.NewUploadBody(t, "file", servertest.EncodeJPEG(t, 8, 8)), club.ID, scalar.NewID()),
		"GET /platform/clubs/{id}/applications":         read(platformKey, club.ID),
		"PATCH /platform/applications/{id}":             write(platformKey, object{"status": "approved"}, applicationID),
		"GET /platform/clubs/{id}/memberships":          read(platformKey, club.ID),
		"PATCH /platform/memberships/{id}":              write(platformKey, object{"status": "suspended"}, membershipID),
		"GET /platform/clubs/{id}/players/{playerCode}": read(platformKey, club.ID, owner.Profile.PlayerCode),
		"GET /platform/clubs/{id}/tournaments":          read(platformKey, club.ID),
		"PUT /platform/tournaments/{id}": write(platformKey, servertest.NewTournamentInput(club.ID, object{
			"description": "Åpen for alle", "startingStack": 30000, "lateRegistrationEndIndex": 0, "anteType": "bigBlind",
			"levels": []object{{"kind": "level", "durationSec": 900, "smallBlind": 100, "bigBlind": 200, "ante": 200, "note": "Sen påmelding"}},
		}), tournamentID),
		"PUT /platform/tournaments/{id}/clock": write(platformKey, servertest.NewClockInput(servertest.StartTime, object{
			"pausedRemainingSec": 480, "entryCount": 30, "remainingPlayerCount": 12, "totalChipCount": 900000,
		}), tournamentID),
		"PUT /platform/cash-nights/{id}": write(platformKey, servertest.NewCashNightInput(club.ID, object{"endsAt": later, "description": "Åpen for alle"}), cashNightID),
		"GET /platform/attendance":       {audience: platformKey, query: url.Values{"eventType": {"tournament"}, "eventId": {tournamentID.String()}}},
		"PUT /platform/tournaments/{id}/results": write(platformKey, object{
			"fieldSize": 20, "rows": []object{{"profileId": owner.Profile.ID, "position": 1, "points": 12.5}},
		}, tournamentID),
		"PUT /platform/clubs/{id}/rankings": write(platformKey, object{
			"season": "Vår 2027", "rows": []object{{"profileId": owner.Profile.ID, "rank": 1, "points": 12.5}},
		}, club.ID),
		"PUT /platform/news/{id}": write(platformKey, servertest.NewPostInput(club.ID, object{
			"imageFileId": fileID, "poll": servertest.NewPollInput(object{"id": post.Poll.ID, "closesAt": later}),
		}), post.ID),
		"DELETE /platform/news/{id}":           write(platformKey, nil, post.ID),
		"GET /platform/polls/{id}":             read(platformKey, post.Poll.ID),
		"GET /platform/clubs/{id}/threads":     read(platformKey, club.ID),
		"GET /platform/threads/{id}/messages":  read(platformKey, threadID),
		"POST /platform/threads/{id}/messages": write(platformKey, newMessage, threadID),
		"PUT /platform/threads/{id}/read":      write(platformKey, object{"messageId": memberMessageID}, threadID),
		"GET /platform/reports":                read(platformKey),
	}}
}

// operationCase is one operation with its valid request, in a scenario of its own.
type operationCase struct {
	scenario
	operation servertest.Operation
	sample    sample
}

// runForOperations runs test for each operation in the OpenAPI files that isIncluded accepts.
func runForOperations(t *testing.T, isIncluded func(servertest.Operation) bool, test func(*testing.T, operationCase)) {
	t.Helper()
	for _, operation := range servertest.ListOperations() {
		if !isIncluded(operation) {
			continue
		}
		t.Run(operation.String(), func(t *testing.T) {
			t.Parallel()
			scenario := newScenario(t)
			validSample, exists := scenario.samples[operation.String()]
			require.True(t, exists, "add a sample for the operation to newScenario")
			test(t, operationCase{scenario, operation, validSample})
		})
	}
}

func isAnyOperation(servertest.Operation) bool { return true }

func isMemberOperation(operation servertest.Operation) bool { return !operation.IsPlatform() }

// send sends request with the credential that the operation accepts.
func (c operationCase) send(request sample) *servertest.Response {
	if c.operation.IsPlatform() {
		return c.sendWithToken(servertest.PlatformAPIKey, request)
	}
	return c.sendWithToken(c.owner.Token, request)
}

func (c operationCase) sendWithToken(token string, request sample) *servertest.Response {
	path := c.operation.Path
	for _, value := range request.pathValues {
		prefix, _, _ := strings.Cut(path, "{")
		_, suffix, _ := strings.Cut(path, "}")
		path = prefix + url.PathEscape(fmt.Sprint(value)) + suffix
	}
	return c.NewClient(token).Send(c.operation.Method, path+"?"+request.query.Encode(), request.body)
}

func assertSuccess(t *testing.T, response *servertest.Response, caller string) {
	t.Helper()
	assert.Contains(t, []int{http.StatusOK, http.StatusNoContent}, response.Status, "%s: %s", caller, response.Body)
}
