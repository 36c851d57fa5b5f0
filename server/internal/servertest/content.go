package servertest

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
)

// NewPostInput returns a valid body for a post that is published at StartTime.
func NewPostInput(clubID scalar.ID, overrides ...Object) Object {
	return Merge(Object{"clubId": clubID, "title": "Nye lokaler", "body": "Vi flytter i mars.", "publishedAt": StartTime}, overrides...)
}

// NewPollInput returns a valid poll with a new ID and three options.
func NewPollInput(overrides ...Object) Object {
	return Merge(Object{"id": scalar.NewID(), "question": "Hvilken dag?", "options": []string{"Tirsdag", "Torsdag", "Søndag"}}, overrides...)
}

// CreatePost publishes a new post.
func (s *Server) CreatePost(clubID scalar.ID, overrides ...Object) platformapi.NewsPost {
	s.t.Helper()
	return s.PutPost(scalar.NewID(), clubID, overrides...)
}

// PutPost publishes the post with id.
func (s *Server) PutPost(id, clubID scalar.ID, overrides ...Object) platformapi.NewsPost {
	s.t.Helper()
	return Decode[platformapi.NewsPost](s.Platform.Put("/news/"+id.String(), NewPostInput(clubID, overrides...)))
}

// CreatePoll publishes a new post with a poll.
func (s *Server) CreatePoll(clubID scalar.ID, overrides ...Object) platformapi.Poll {
	s.t.Helper()
	return *s.CreatePost(clubID, Object{"poll": NewPollInput(overrides...)}).Poll
}

// PutVote sends the member's vote.
func (m *Member) PutVote(pollID scalar.ID, optionIndex int) *Response {
	return m.Put("/polls/"+pollID.String()+"/vote", Object{"optionIndex": optionIndex})
}

// SendMessage sends a new message, as the member or as the club.
func (c *Client) SendMessage(threadID scalar.ID, body string) memberapi.Message {
	c.server.t.Helper()
	return Decode[memberapi.Message](c.PostMessage(threadID, scalar.NewID(), body))
}

// PostMessage sends the message with id, as the member or as the club.
func (c *Client) PostMessage(threadID, id scalar.ID, body string) *Response {
	return c.Post("/threads/"+threadID.String()+"/messages", Object{"id": id, "body": body})
}

// SetMessagesMuted mutes or unmutes the thread of m.Membership.
func (m *Member) SetMessagesMuted(isMuted bool) {
	m.server.t.Helper()
	Decode[memberapi.Membership](m.Patch("/memberships/"+m.Membership.ID.String(), Object{"messagesMuted": isMuted}))
}

// EncodeJPEG returns a black image.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return content.Bytes()
}

// NewUploadBody returns a multipart body with content in the part partName.
func NewUploadBody(t testing.TB, partName string, content []byte) RawBody {
	t.Helper()
	var body strings.Builder
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile(partName, "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return RawBody{ContentType: writer.FormDataContentType(), Content: body.String()}
}

// UploadFile uploads content as the file with id.
func (s *Server) UploadFile(id, clubID scalar.ID, content []byte) *Response {
	s.t.Helper()
	return s.Platform.Put("/clubs/"+clubID.String()+"/files/"+id.String(), NewUploadBody(s.t, "file", content))
}

// CreateFile uploads a new, small image.
func (s *Server) CreateFile(clubID scalar.ID) platformapi.File {
	s.t.Helper()
	return Decode[platformapi.File](s.UploadFile(scalar.NewID(), clubID, EncodeJPEG(s.t, 8, 8)))
}
