package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/push"
	"klover/server/internal/servertest"
	"klover/server/internal/store"
)

// testClub is a club with one member, whose push token is "phone". By default its jobs wait for
// runJobs, so a test can change something between a job's cause and its run.
type testClub struct {
	*servertest.Server
	club   platformapi.Club
	member *servertest.Member
}

func startTestClub(t *testing.T, options ...servertest.Option) testClub {
	t.Helper()
	server := servertest.Start(t, options...)
	club := server.CreateClub()
	member := server.AddMember(club)
	member.RegisterDevice("phone")
	return testClub{server, club, member}
}

// runJobs runs the due jobs, and returns the pushes sent so far.
func (c testClub) runJobs() []push.Notification {
	c.StartPeer(servertest.WithJobs).WaitUntilJobsDone()
	return c.Pushes.List()
}

func TestChangeBeforeSendingStopsAMessagePush(t *testing.T) {
	t.Parallel()
	changes := map[string]func(c testClub){
		"mute":                                 func(c testClub) { c.member.SetMessagesMuted(true) },
		"preference":                           func(c testClub) { setPreferences(c.member, func(push.Category) bool { return false }) },
		"suspension":                           func(c testClub) { c.SetMembershipStatus(c.member.Membership.ID, memberapi.MembershipStatusSuspended) },
		"leaving":                              func(c testClub) { c.member.Leave() },
		"sign-out":                             func(c testClub) { c.member.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent) },
		"deletion":                             func(c testClub) { c.member.Delete("/me").RequireStatus(http.StatusNoContent) },
		"session expiry":                       func(c testClub) { c.Clock.Advance(90 * 24 * time.Hour) },
		"another member signs in on the phone": func(c testClub) { c.AddMember(c.club).RegisterDevice("phone") },
	}
	for name, change := range changes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			c := startTestClub(t)
			c.Platform.SendMessage(c.member.Membership.ThreadID, "Hei")
			require.Equal(t, []store.JobKind{store.JobMessageSent}, c.ListJobKinds())

			change(c)

			assert.Empty(t, c.runJobs())
		})
	}
}

func TestEachDeviceGetsItsOwnLanguage(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	c.SignIn(c.member.IDToken).RegisterDevice("tablet", object{"platform": "android", "locale": "nb-NO"})
	c.CreatePost(c.club.ID)

	bodies := map[push.Platform]string{}
	for _, notification := range c.runJobs() {
		bodies[notification.Platform] = notification.Body
	}

	assert.Equal(t, map[push.Platform]string{"ios": "New post: Nye lokaler", "android": "Nytt innlegg: Nye lokaler"}, bodies)
}

func TestPostDeletedBeforeSendingIsNotAnnounced(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	post := c.CreatePost(c.club.ID)

	c.Platform.Delete("/news/" + post.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, c.runJobs())
}

func TestTournamentCancelledBeforeSendingIsNotAnnounced(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	tournament := c.CreateTournament(c.club.ID)

	c.PutTournament(tournament.ID, c.club.ID, object{"status": "cancelled"})
	c.Clock.Advance(time.Minute)

	assert.Empty(t, c.runJobs())
}

func TestEditedPostIsAnnouncedOnce(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	post := c.CreatePost(c.club.ID)

	c.PutPost(post.ID, c.club.ID, object{"body": "Rettet"})

	assert.Len(t, c.runJobs(), 1)
}

func TestRepeatedMessageIsAnnouncedOnce(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	message := c.Platform.SendMessage(c.member.Membership.ThreadID, "Hei")

	c.Platform.PostMessage(message.ThreadID, message.ID, "Hei").RequireStatus(http.StatusOK)

	assert.Len(t, c.runJobs(), 1)
}
