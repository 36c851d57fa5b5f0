package servertest

import (
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
)

// Object is a JSON object.
type Object = map[string]any

// RawBody is a request body that is sent as it is. Any other body is encoded as JSON.
type RawBody struct {
	ContentType string
	Content     string
}

// Client calls one API with one credential. Its requests may run concurrently.
type Client struct {
	Token string

	server     *Server
	pathPrefix string
}

// NewClient returns a client of the member API. An empty token sends no Authorization header.
func (s *Server) NewClient(token string) *Client { return &Client{Token: token, server: s} }

// NewPlatformClient returns a client whose paths omit the /platform prefix.
func (s *Server) NewPlatformClient(key string) *Client {
	return &Client{Token: key, server: s, pathPrefix: platformPrefix}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a request, and fails the test if the response does not match the OpenAPI file.
func (c *Client) Send(method, path string, body any) *Response {
	t := c.server.t
	t.Helper()
	rawBody, isRaw := body.(RawBody)
	if !isRaw && body != nil {
		encoded, err := json.Marshal(body)
		assert.NoError(t, err)
		rawBody = RawBody{ContentType: "application/json", Content: string(encoded)}
	}
	response := &Response{t: t}
	target := "http://" + c.server.Address + c.pathPrefix + path
	request, err := http.NewRequestWithContext(t.Context(), method, target, strings.NewReader(rawBody.Content))
	if !assert.NoError(t, err) {
		return response
	}
	request.Header.Set("Content-Type", rawBody.ContentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	received, err := c.server.httpClient.Do(request)
	if !assert.NoError(t, err) {
		return response
	}
	defer received.Body.Close()
	response.Status, response.Header = received.StatusCode, received.Header
	response.Body, err = io.ReadAll(received.Body)
	assert.NoError(t, err)
	assert.NoError(t, checkResponse(request, response), "%s %s does not match the OpenAPI file", method, path)
	return response
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireStatus stops the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %.1000s", r.Body)
}

// RequireProblem stops the test unless the response is a problem document with status and code.
func (r *Response) RequireProblem(status int, code memberapi.ProblemCode) memberapi.Problem {
	r.t.Helper()
	r.RequireStatus(status)
	document := decodeJSON[memberapi.Problem](r.t, r.Body)
	require.Equal(r.t, code, document.Code, document.Detail)
	return document
}

// RequireFieldError stops the test unless the response refuses exactly one field, with code.
func (r *Response) RequireFieldError(field string, code memberapi.FieldErrorCode) {
	r.t.Helper()
	document := r.RequireProblem(http.StatusUnprocessableEntity, memberapi.ProblemCodeValidationFailed)
	require.Equal(r.t, []memberapi.FieldError{{Field: field, Code: code}}, document.Errors, document.Detail)
}

// Decode returns the body of a response that must have status 200.
func Decode[T any](response *Response) T {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	return decodeJSON[T](response.t, response.Body)
}

// ListAll follows nextCursor from the first page of path to the last, and returns all items.
func ListAll[T any](client *Client, path string) []T {
	client.server.t.Helper()
	target, err := url.Parse(path)
	require.NoError(client.server.t, err)
	var items []T
	for {
		page := Decode[struct {
			Items      []T
			NextCursor *string
		}](client.Get(target.String()))
		items = append(items, page.Items...)
		if page.NextCursor == nil {
			return items
		}
		query := target.Query()
		query.Set("cursor", *page.NextCursor)
		target.RawQuery = query.Encode()
	}
}

func decodeJSON[T any](t testing.TB, encoded []byte) T {
	t.Helper()
	var value T
	require.NoError(t, json.Unmarshal(encoded, &value))
	return value
}
