package platform_test

import (
	"bytes"
	"image"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

func TestUploadIsStoredDownscaled(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()

	file := servertest.Decode[platformapi.File](server.UploadFile(scalar.NewID(), club.ID, servertest.EncodeJPEG(t, 2000, 1000)))

	served := server.AddMember(club).Get("/files/" + file.ID.String()).Body
	header, _, err := image.DecodeConfig(bytes.NewReader(served))
	require.NoError(t, err)
	assert.Equal(t, image.Pt(1600, 800), image.Pt(header.Width, header.Height))
	assert.Equal(t, image.Pt(1600, 800), image.Pt(file.Width, file.Height))
	assert.Len(t, served, file.SizeBytes)
}

func TestRepeatedUploadRestoresMissingContent(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	id, content := scalar.NewID(), servertest.EncodeJPEG(t, 8, 8)
	server.UploadFile(id, club.ID, content).RequireStatus(http.StatusOK)
	require.NoError(t, server.Files.Delete(t.Context(), id.String()))

	server.UploadFile(id, club.ID, content).RequireStatus(http.StatusOK)

	server.AddMember(club).Get("/files/" + id.String()).RequireStatus(http.StatusOK)
}

func TestFileIDOfAnotherImageOrClubIsAConflict(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	id, content, otherClub := scalar.NewID(), servertest.EncodeJPEG(t, 8, 8), server.CreateClub()
	server.UploadFile(id, club.ID, content).RequireStatus(http.StatusOK)
	before := server.DumpTables()

	server.UploadFile(id, club.ID, servertest.EncodeJPEG(t, 9, 9)).RequireProblem(http.StatusConflict, memberapi.ProblemCodeIDConflict)
	server.UploadFile(id, otherClub.ID, content).RequireProblem(http.StatusConflict, memberapi.ProblemCodeIDConflict)

	assert.Equal(t, before, server.DumpTables())
}

func TestUploadThatIsNotAnImageIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()

	response := server.UploadFile(scalar.NewID(), club.ID, []byte("%PDF-1.7"))

	refusal := response.RequireProblem(http.StatusUnsupportedMediaType, memberapi.ProblemCodeUnsupportedMediaType)
	assert.Contains(t, refusal.Detail, "application/pdf")
	assert.Zero(t, server.CountRows("files"))
}

func TestUploadOverTenMebibytesIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()

	for _, byteCount := range []int{10<<20 + 1, 11<<20 + 1} {
		response := server.UploadFile(scalar.NewID(), club.ID, make([]byte, byteCount))

		response.RequireProblem(http.StatusRequestEntityTooLarge, memberapi.ProblemCodePayloadTooLarge)
	}
}

func TestUploadWithoutAFilePartIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	body := servertest.NewUploadBody(t, "image", servertest.EncodeJPEG(t, 8, 8))

	response := server.Platform.Put("/clubs/"+club.ID.String()+"/files/"+scalar.NewID().String(), body)

	response.RequireFieldError("file", memberapi.FieldErrorCodeRequired)
}

func TestTruncatedMultipartBodyIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	body := servertest.NewUploadBody(t, "file", servertest.EncodeJPEG(t, 8, 8))
	body.Content = body.Content[:len(body.Content)-100]

	response := server.Platform.Put("/clubs/"+club.ID.String()+"/files/"+scalar.NewID().String(), body)

	response.RequireProblem(http.StatusBadRequest, memberapi.ProblemCodeMalformedRequest)
}
