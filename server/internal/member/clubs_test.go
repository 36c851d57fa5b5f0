package member_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/internal/servertest"
)

func TestListClubsReturnsListedClubsInNorwegianOrder(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	for _, name := range []string{"Ålesund", "bergen", "Østfold", "Arendal"} {
		server.CreateClub(object{"name": name})
	}
	server.CreateClub(object{"name": "Unlisted", "listedOnMap": false})

	var names []string
	for _, club := range servertest.ListAll[memberapi.Club](server.SignUp().Client, "/clubs?limit=1") {
		names = append(names, club.Name)
	}

	assert.Equal(t, []string{"Arendal", "bergen", "Østfold", "Ålesund"}, names)
}

func TestAddressIsShownOnlyInsideAnActiveMembership(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub(object{"address": "Storgata 1"})
	member := server.SignUp()

	assert.Nil(t, servertest.ListAll[memberapi.Club](member.Client, "/clubs")[0].Address)
	assert.Nil(t, member.Apply(club.ID).Club.Address)
	assert.Equal(t, new("Storgata 1"), member.Join(club).Club.Address)
	server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusSuspended)
	assert.Nil(t, member.GetMe().Memberships[0].Club.Address)
}
