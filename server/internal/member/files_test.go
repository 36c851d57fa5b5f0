package member_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/internal/servertest"
)

func TestMemberDownloadsTheClubsImage(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	file := server.CreateFile(club.ID)

	response := server.AddMember(club).Get("/files/" + file.ID.String())

	response.RequireStatus(http.StatusOK)
	assert.Equal(t, "image/jpeg", http.DetectContentType(response.Body))
	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Contains(t, response.Header.Get("Cache-Control"), "private")
}

func TestNonMemberDownloadsOnlyTheLogoOfAListedClub(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	logo, photo := server.CreateFile(club.ID), server.CreateFile(club.ID)
	server.PutClub(club.ID, object{"logoFileId": logo.ID})
	nonMember := server.SignUp()

	nonMember.Get("/files/" + logo.ID.String()).RequireStatus(http.StatusOK)
	nonMember.Get("/files/"+photo.ID.String()).RequireProblem(http.StatusNotFound, memberapi.ProblemCodeNotFound)
}

func TestLogoOfAnUnlistedClubNeedsAMembership(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	logo := server.CreateFile(club.ID)
	server.PutClub(club.ID, object{"logoFileId": logo.ID, "listedOnMap": false})

	server.SignUp().Get("/files/"+logo.ID.String()).RequireProblem(http.StatusNotFound, memberapi.ProblemCodeNotFound)
}

func TestFileWithoutContentIsNotFound(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	file := server.CreateFile(club.ID)
	require.NoError(t, server.Files.Delete(t.Context(), file.ID.String()))

	server.AddMember(club).Get("/files/"+file.ID.String()).RequireProblem(http.StatusNotFound, memberapi.ProblemCodeNotFound)
}
