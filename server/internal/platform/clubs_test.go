package platform_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

func TestPutClubReplacesTheWholeRecord(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub(object{"address": "Storgata 1", "brandColor": "#1B7F5C"})

	replaced := server.PutClub(club.ID, object{"name": "Tromsø Pokerklubb", "inviteCode": club.InviteCode})

	assert.Equal(t, "Tromsø Pokerklubb", replaced.Name)
	assert.Nil(t, replaced.Address)
	assert.Nil(t, replaced.BrandColor)
	assert.Equal(t, []platformapi.Club{replaced}, servertest.ListAll[platformapi.Club](server.Platform, "/clubs"))
}

func TestPutClubRefusesAnotherClubsInviteCode(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	owner, other := server.CreateClub(), server.CreateClub()
	before := server.DumpTables()

	for _, id := range []scalar.ID{scalar.NewID(), other.ID} {
		input := servertest.NewClubInput(object{"name": "Copy", "inviteCode": owner.InviteCode})
		server.Platform.Put("/clubs/"+id.String(), input).RequireFieldError("inviteCode", memberapi.FieldErrorCodeDuplicate)
	}

	assert.Equal(t, before, server.DumpTables())
}

func TestPutClubRefusesAnUnknownLogoFile(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	response := server.Platform.Put("/clubs/"+scalar.NewID().String(), servertest.NewClubInput(object{"logoFileId": scalar.NewID()}))

	response.RequireFieldError("logoFileId", memberapi.FieldErrorCodeUnknownReference)
}

func TestConcurrentPutsOfANewClubAllSucceed(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	path, input := "/clubs/"+scalar.NewID().String(), servertest.NewClubInput()

	statusCounts := servertest.RunConcurrently(10, func(int) *servertest.Response { return server.Platform.Put(path, input) })

	assert.Equal(t, map[int]int{http.StatusOK: 10}, statusCounts)
}

func TestPutClubReachesMembersLive(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	socket := member.OpenSocket()

	server.PutClub(club.ID, object{"publishesRankings": false})

	socket.RequireInvalidation(club.ID, memberapi.ResourceMembership)
	socket.RequireInvalidation(club.ID, memberapi.ResourceResults)
}
