// Package fakes holds the dev entry's stand-ins for external services.
package fakes

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"strconv"
	"sync"

	"klover/server/internal/push"
)

const maxRecordedPushCount = 1000

// PushSender is a push.Sender that logs each notification and records the most
// recent ones. As an http.Handler it serves them to the app's fake PushGateway.
type PushSender struct {
	logger *slog.Logger

	mutex  sync.Mutex
	lastID int64
	pushes []recordedPush
}

type recordedPush struct {
	ID    int64     `json:"id"`
	Title string    `json:"title"`
	Body  string    `json:"body"`
	Data  push.Data `json:"data"`
	token string
}

// NewPushSender returns a PushSender whose IDs start after lastID. Passing the
// current time keeps IDs increasing across restarts, so that an open app that
// polls with an old ID misses nothing.
func NewPushSender(logger *slog.Logger, lastID int64) *PushSender {
	return &PushSender{logger: logger, lastID: lastID}
}

// Send implements push.Sender. It reports no token as unregistered.
func (s *PushSender) Send(ctx context.Context, notifications []push.Notification) ([]int64, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()

	for _, notification := range notifications {
		s.logger.InfoContext(ctx, "push sent",
			"device_id", notification.DeviceID, "title", notification.Title, "body", notification.Body)
		s.lastID++
		s.pushes = append(s.pushes, recordedPush{
			ID:    s.lastID,
			Title: notification.Title,
			Body:  notification.Body,
			Data:  notification.Data,
			token: notification.Token,
		})
	}
	s.pushes = s.pushes[max(0, len(s.pushes)-maxRecordedPushCount):]
	return nil, nil
}

// ServeHTTP lists, oldest first, the recorded pushes to the device in the
// "token" query parameter whose ID is greater than the optional "after".
func (s *PushSender) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	token, after := request.FormValue("token"), request.FormValue("after")
	afterID, err := strconv.ParseInt(after, 10, 64)
	if token == "" || (after != "" && err != nil) {
		http.Error(writer, "token is required, and after must be an integer", http.StatusBadRequest)
		return
	}
	writer.Header().Set("Content-Type", "application/json")
	writer.Header().Set("Cache-Control", "no-store")
	_ = json.NewEncoder(writer).Encode(map[string]any{"items": s.listPushes(token, afterID)})
}

func (s *PushSender) listPushes(token string, afterID int64) []recordedPush {
	s.mutex.Lock()
	defer s.mutex.Unlock()

	matches := []recordedPush{}
	for _, recorded := range s.pushes {
		if recorded.token == token && recorded.ID > afterID {
			matches = append(matches, recorded)
		}
	}
	return matches
}
