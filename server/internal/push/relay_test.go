package push_test

import (
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/internal/push"
)

// startRelay starts a relay that gives one fixed response, and returns a sender
// for it and the request bodies that it receives.
func startRelay(t *testing.T, status int, response string) (*push.Relay, <-chan string) {
	t.Helper()
	requestBodies := make(chan string, 1)
	mux := http.NewServeMux()
	mux.HandleFunc("POST /api/push", func(w http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		requestBodies <- string(body)
		w.WriteHeader(status)
		_, _ = io.WriteString(w, response)
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	return push.NewRelay(server.URL+"/", "no.example.klover", slog.New(slog.DiscardHandler)), requestBodies
}

func newBatch(platform push.Platform) []push.Notification {
	return []push.Notification{{
		DeviceID: 7, Token: "token", Platform: platform, Title: "Bodø Pokerklubb", Body: "New post",
		Data: push.Data{Category: push.CategoryNews, ClubID: "club", Target: push.TargetNews, TargetID: new("post")},
	}}
}

func TestIOSNotificationHasTheBundleIDAsTopic(t *testing.T) {
	relay, requestBodies := startRelay(t, http.StatusOK, `{"logs": []}`)

	_, err := relay.Send(t.Context(), newBatch(push.PlatformIOS))

	require.NoError(t, err)
	assert.JSONEq(t, `{"notifications": [{
		"notif_id": "7", "tokens": ["token"], "platform": 1, "topic": "no.example.klover",
		"title": "Bodø Pokerklubb", "message": "New post", "priority": "high", "sound": "default",
		"data": {"body": {"category": "news", "clubId": "club", "target": "news", "targetId": "post"}}
	}]}`, <-requestBodies)
}

func TestAndroidNotificationHasAChannelAndNoTopic(t *testing.T) {
	relay, requestBodies := startRelay(t, http.StatusOK, `{"logs": []}`)

	_, err := relay.Send(t.Context(), newBatch(push.PlatformAndroid))

	require.NoError(t, err)
	assert.JSONEq(t, `{"notifications": [{
		"notif_id": "7", "tokens": ["token"], "platform": 2,
		"title": "Bodø Pokerklubb", "message": "New post", "priority": "high", "sound": "default",
		"android": {"notification": {"channel_id": "news"}},
		"data": {
			"title": "Bodø Pokerklubb", "message": "New post",
			"body": {"category": "news", "clubId": "club", "target": "news", "targetId": "post"}
		}
	}]}`, <-requestBodies)
}

func TestOnlyAnUnregisteredTokenErrorReportsTheDevice(t *testing.T) {
	expectedDeviceIDs := map[string][]int64{
		"Unregistered":                      {7},
		"NotRegistered":                     {7},
		"Requested entity was not found.":   {7},
		"registration-token-not-registered": {7},
		"BadDeviceToken":                    nil,
		"ExpiredProviderToken":              nil,
		"context deadline exceeded":         nil,
	}
	for relayError, expected := range expectedDeviceIDs {
		t.Run(relayError, func(t *testing.T) {
			response := fmt.Sprintf(`{"logs": [{"notif_id": "7", "type": "failed-push", "error": %q}]}`, relayError)
			relay, _ := startRelay(t, http.StatusOK, response)

			deviceIDs, err := relay.Send(t.Context(), newBatch(push.PlatformIOS))

			require.NoError(t, err)
			assert.Equal(t, expected, deviceIDs)
		})
	}
}

func TestRefusedRequestIsAnError(t *testing.T) {
	relay, _ := startRelay(t, http.StatusBadGateway, "")

	_, err := relay.Send(t.Context(), newBatch(push.PlatformIOS))

	assert.ErrorContains(t, err, "status 502")
}
