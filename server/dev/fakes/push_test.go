package fakes

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/internal/push"
)

func sendPushes(t *testing.T, notifications ...push.Notification) *PushSender {
	t.Helper()
	sender := NewPushSender(slog.New(slog.DiscardHandler), 100)
	_, err := sender.Send(t.Context(), notifications)
	require.NoError(t, err)
	return sender
}

func requestPushes(t *testing.T, sender *PushSender, query string) *httptest.ResponseRecorder {
	t.Helper()
	response := httptest.NewRecorder()
	sender.ServeHTTP(response, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/dev/pushes?"+query, nil))
	return response
}

func listPushIDs(t *testing.T, sender *PushSender, query string) []int64 {
	t.Helper()
	var page struct{ Items []recordedPush }
	require.NoError(t, json.NewDecoder(requestPushes(t, sender, query).Body).Decode(&page))
	var ids []int64
	for _, item := range page.Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func TestPushIsListedWithItsTextAndData(t *testing.T) {
	sender := sendPushes(t, push.Notification{
		Token: "phone", Title: "Oslo Pokerklubb", Body: "New message",
		Data: push.Data{Category: push.CategoryMessages, ClubID: "club", Target: push.TargetThread, TargetID: new("thread")},
	})

	assert.JSONEq(t, `{"items": [{
		"id": 101, "title": "Oslo Pokerklubb", "body": "New message",
		"data": {"category": "messages", "clubId": "club", "target": "thread", "targetId": "thread"}
	}]}`, requestPushes(t, sender, "token=phone").Body.String())
}

func TestPushesToOtherDevicesAreNotListed(t *testing.T) {
	sender := sendPushes(t, push.Notification{Token: "other"})

	assert.JSONEq(t, `{"items": []}`, requestPushes(t, sender, "token=phone").Body.String())
}

func TestAfterExcludesEarlierPushes(t *testing.T) {
	sender := sendPushes(t, slices.Repeat([]push.Notification{{Token: "phone"}}, 3)...)

	assert.Equal(t, []int64{102, 103}, listPushIDs(t, sender, "token=phone&after=101"))
}

func TestOnlyTheMostRecentPushesAreKept(t *testing.T) {
	sender := sendPushes(t, slices.Repeat([]push.Notification{{Token: "phone"}}, maxRecordedPushCount+1)...)

	ids := listPushIDs(t, sender, "token=phone")

	assert.Len(t, ids, maxRecordedPushCount)
	assert.EqualValues(t, 102, ids[0])
}

func TestMalformedPushQueryIsRefused(t *testing.T) {
	for _, query := range []string{"", "token=phone&after=soon"} {
		assert.Equal(t, http.StatusBadRequest, requestPushes(t, sendPushes(t), query).Code, query)
	}
}
