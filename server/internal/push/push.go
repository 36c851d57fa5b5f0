// Package push composes push notifications and sends them to a gorush relay.
package push

import "context"

// MaxBatchSize is the relay's limit on notifications in one request.
const MaxBatchSize = 100

// Sender delivers notifications to devices.
type Sender interface {
	// Send delivers at most MaxBatchSize notifications, and returns the IDs of
	// the devices whose tokens are no longer registered.
	Send(ctx context.Context, notifications []Notification) (unregisteredDeviceIDs []int64, err error)
}

// Notification is one push to one device.
type Notification struct {
	DeviceID int64
	Token    string
	Platform Platform
	Title    string
	Body     string
	Data     Data
}

// Data tells the app what to open when the notification is tapped.
type Data struct {
	Category Category `json:"category"`
	ClubID   string   `json:"clubId"`
	Target   Target   `json:"target"`
	TargetID *string  `json:"targetId"`
}

// Platform is a device's operating system.
type Platform string

// The values of Platform.
const (
	PlatformIOS     Platform = "ios"
	PlatformAndroid Platform = "android"
)

// Category is the preference that governs a notification, and the ID of its
// Android channel. CategoryApplication has no preference and is always sent.
type Category string

// The values of Category.
const (
	CategorySchedule    Category = "schedule"
	CategoryLive        Category = "live"
	CategoryNews        Category = "news"
	CategoryMessages    Category = "messages"
	CategoryApplication Category = "application"
)

// Target is the screen that a notification opens.
type Target string

// The values of Target.
const (
	TargetSchedule    Target = "schedule"
	TargetTournament  Target = "tournament"
	TargetCashNight   Target = "cashNight"
	TargetLive        Target = "live"
	TargetResults     Target = "results"
	TargetNews        Target = "news"
	TargetThread      Target = "thread"
	TargetApplication Target = "application"
)
