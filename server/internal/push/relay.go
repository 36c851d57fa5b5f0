package push

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"regexp"
	"strings"
	"time"
)

const (
	relayTimeout         = time.Minute
	relayPlatformIOS     = 1
	relayPlatformAndroid = 2
)

// unregisteredError matches the errors of APNs and FCM for an uninstalled app.
// It leaves out BadDeviceToken, which a misconfigured relay gets for every token.
var unregisteredError = regexp.MustCompile(`(?i)unregistered|not-?registered|requested entity was not found`)

// Relay is a Sender that posts to a gorush server running in sync mode.
type Relay struct {
	pushURL     string
	iosBundleID string
	client      *http.Client
	logger      *slog.Logger
}

// NewRelay returns a Relay for the gorush server at baseURL.
func NewRelay(baseURL, iosBundleID string, logger *slog.Logger) *Relay {
	return &Relay{
		pushURL:     strings.TrimSuffix(baseURL, "/") + "/api/push",
		iosBundleID: iosBundleID,
		client:      &http.Client{Timeout: relayTimeout},
		logger:      logger,
	}
}

type relayItem struct {
	DeviceID int64          `json:"notif_id,string"`
	Tokens   []string       `json:"tokens"`
	Platform int            `json:"platform"`
	Title    string         `json:"title"`
	Message  string         `json:"message"`
	Priority string         `json:"priority"`
	Sound    string         `json:"sound"`
	Topic    string         `json:"topic,omitempty"`
	Android  map[string]any `json:"android,omitempty"`
	Data     map[string]any `json:"data"`
}

// relayFailure is a failed delivery. The relay masks its token.
type relayFailure struct {
	DeviceID int64  `json:"notif_id,string"`
	Error    string `json:"error"`
}

// Send implements Sender. The relay retries failed deliveries itself, so a
// failure that it reports is logged and is not an error.
func (r *Relay) Send(ctx context.Context, notifications []Notification) ([]int64, error) {
	items := make([]relayItem, len(notifications))
	for index, notification := range notifications {
		items[index] = r.buildItem(notification)
	}
	failures, err := r.postItems(ctx, items)
	if err != nil {
		return nil, fmt.Errorf("post %d notifications to the push relay: %w", len(items), err)
	}

	var unregisteredDeviceIDs []int64
	for _, failure := range failures {
		if unregisteredError.MatchString(failure.Error) {
			unregisteredDeviceIDs = append(unregisteredDeviceIDs, failure.DeviceID)
			continue
		}
		r.logger.WarnContext(ctx, "push delivery failed", "device_id", failure.DeviceID)
	}
	return unregisteredDeviceIDs, nil
}

// buildItem puts Data under data.body, where expo-notifications reads it. The
// relay passes it to APNs as an object and to FCM as a JSON string.
func (r *Relay) buildItem(notification Notification) relayItem {
	item := relayItem{
		DeviceID: notification.DeviceID,
		Tokens:   []string{notification.Token},
		Title:    notification.Title,
		Message:  notification.Body,
		Priority: "high",
		Sound:    "default",
		Data:     map[string]any{"body": notification.Data},
	}
	switch notification.Platform {
	case PlatformIOS:
		item.Platform = relayPlatformIOS
		// On Android, a topic would broadcast the notification.
		item.Topic = r.iosBundleID
	case PlatformAndroid:
		item.Platform = relayPlatformAndroid
		item.Android = map[string]any{"notification": map[string]any{"channel_id": notification.Data.Category}}
		// With data.body set, expo-notifications reports the text from data.
		item.Data["title"] = notification.Title
		item.Data["message"] = notification.Body
	}
	return item
}

func (r *Relay) postItems(ctx context.Context, items []relayItem) ([]relayFailure, error) {
	body, err := json.Marshal(map[string]any{"notifications": items})
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, r.pushURL, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")

	response, err := r.client.Do(request)
	if err != nil {
		return nil, err
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("status %d", response.StatusCode)
	}

	var result struct {
		Logs []relayFailure `json:"logs"`
	}
	if err := json.NewDecoder(response.Body).Decode(&result); err != nil {
		return nil, fmt.Errorf("decode response: %w", err)
	}
	return result.Logs, nil
}
