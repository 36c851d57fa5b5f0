package member_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/internal/servertest"
)

func listDevices(server *servertest.Server) []object {
	return server.QueryRows(`SELECT s.profile_id, d.token, d.locale FROM device_tokens d JOIN sessions s ON s.id = d.session_id`)
}

func TestNewTokenReplacesTheSessionsOldOne(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()
	member.RegisterDevice("old")

	member.RegisterDevice("new", object{"locale": "nb"})

	assert.Equal(t, []object{{"profile_id": member.Profile.ID.String(), "token": "new", "locale": "nb"}}, listDevices(server))
}

func TestTokenMovesToTheProfileThatRegistersIt(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	previous, current := server.SignUp(), server.SignUp()
	previous.RegisterDevice("shared")
	current.RegisterDevice("old")

	current.RegisterDevice("shared")

	assert.Equal(t, []object{{"profile_id": current.Profile.ID.String(), "token": "shared", "locale": "en"}}, listDevices(server))
}

func TestConcurrentRegistrationsLeaveOneRow(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()

	statusCounts := servertest.RunConcurrently(20, func(int) *servertest.Response {
		return member.Post("/devices", object{"token": "token", "platform": "android", "locale": "en"})
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 20}, statusCounts)
	assert.Equal(t, 1, server.CountRows("device_tokens"))
}

func TestConcurrentRegistrationsOfDifferentTokensAllSucceed(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	members, tokens := []*servertest.Member{server.SignUp(), server.SignUp()}, []string{"first", "second", "third"}

	statusCounts := servertest.RunConcurrently(120, func(index int) *servertest.Response {
		return members[index%len(members)].Post("/devices", object{"token": tokens[index%len(tokens)], "platform": "ios", "locale": "en"})
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 120}, statusCounts)
}

func TestNotificationPreferencesAreStored(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).SignUp()
	expected := memberapi.NotificationPreferences{Schedule: true, News: true}

	stored := servertest.Decode[memberapi.NotificationPreferences](member.Put("/me/notification-preferences", expected))

	assert.Equal(t, expected, stored)
	assert.Equal(t, expected, member.GetMe().NotificationPreferences)
}
