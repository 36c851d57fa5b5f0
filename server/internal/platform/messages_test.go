package platform_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/servertest"
)

func TestClubThreadsAreListedByLatestActivity(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	writer, silent := server.AddMember(club), server.AddMember(club)
	server.AddMember(server.CreateClub())
	silent.SetMessagesMuted(true)
	server.Clock.Advance(time.Minute)
	server.Platform.SendMessage(writer.Membership.ThreadID, "Velkommen")
	lastMessage := writer.SendMessage(writer.Membership.ThreadID, "Takk")

	threads := servertest.ListAll[platformapi.Thread](server.Platform, "/clubs/"+club.ID.String()+"/threads?limit=1")

	assert.Equal(t, []platformapi.Thread{
		{ID: writer.Membership.ThreadID, ClubID: club.ID, ProfileID: writer.Profile.ID, UnreadCount: 1, LastMessage: &lastMessage},
		{ID: silent.Membership.ThreadID, ClubID: club.ID, ProfileID: silent.Profile.ID, MessagesMuted: true},
	}, threads)
}

func TestReportsAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	threadID := member.Membership.ThreadID
	older := servertest.Decode[memberapi.Report](member.Post("/reports", object{"threadId": threadID, "reason": "spam", "text": ""}))
	server.Clock.Advance(time.Minute)
	newer := servertest.Decode[memberapi.Report](member.Post("/reports", object{"threadId": threadID, "reason": "other", "text": "Mas"}))

	reports := servertest.ListAll[platformapi.Report](server.Platform, "/reports?limit=1")

	assert.Equal(t, []platformapi.Report{
		{ID: newer.ID, ClubID: club.ID, ThreadID: &threadID, ProfileID: &member.Profile.ID, Reason: "other", Text: new("Mas"), CreatedAt: newer.CreatedAt},
		{ID: older.ID, ClubID: club.ID, ThreadID: &threadID, ProfileID: &member.Profile.ID, Reason: "spam", CreatedAt: older.CreatedAt},
	}, reports)
}
