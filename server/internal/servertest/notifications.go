package servertest

import (
	"context"
	"net/http"
	"slices"
	"sync"
	"time"

	"klover/server/internal/app"
	"klover/server/internal/mail"
	"klover/server/internal/push"
)

// WithJobs makes a server enqueue due jobs, for any instance to run. Without it, they stay
// in the jobs table.
func WithJobs(config *app.Config, _ *app.Adapters) { config.JobSweepInterval = 50 * time.Millisecond }

// Recorder collects values from concurrent writers.
type Recorder[T any] struct {
	mutex  sync.Mutex
	values []T
}

// Add records values.
func (r *Recorder[T]) Add(values ...T) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.values = append(r.values, values...)
}

// List returns the values recorded so far.
func (r *Recorder[T]) List() []T {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.values)
}

// PushRecorder is a push.Sender that records each notification.
type PushRecorder struct{ Recorder[push.Notification] }

// Send implements push.Sender.
func (r *PushRecorder) Send(_ context.Context, notifications []push.Notification) ([]int64, error) {
	r.Add(notifications...)
	return nil, nil
}

// MailRecorder is a mail.Mailer that records each message.
type MailRecorder struct{ Recorder[mail.Message] }

// Send implements mail.Mailer.
func (r *MailRecorder) Send(_ context.Context, message mail.Message) error {
	r.Add(message)
	return nil
}

// RegisterDevice registers token as an iPhone in English, for the member's session.
func (m *Member) RegisterDevice(token string, overrides ...Object) {
	m.server.t.Helper()
	m.Post("/devices", Merge(Object{"token": token, "platform": "ios", "locale": "en"}, overrides...)).RequireStatus(http.StatusNoContent)
}

// WaitUntilJobsDone waits until no job is due.
func (s *Server) WaitUntilJobsDone() {
	s.t.Helper()
	WaitUntil(s.t, "no job is due", func() bool {
		return len(s.QueryRows(`SELECT id FROM jobs WHERE run_at <= ?`, s.Clock.Now())) == 0
	})
}
