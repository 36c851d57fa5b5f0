package store

import (
	"context"
	"fmt"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/internal/scalar"
)

// The queries of this file take the named parameters of notificationParameters.

// A subject query returns no row if its job's notification has become untrue while the job waited.
const (
	tournamentSubject = `SELECT title FROM tournaments WHERE id = :target_id`
	cashNightSubject  = `SELECT '' AS title FROM cash_nights WHERE id = :target_id`
	untitledSubject   = `SELECT '' AS title`

	plannedTournament   = tournamentSubject + ` AND status IN ('scheduled', 'registering') AND starts_at > :now`
	liveTournament      = tournamentSubject + ` AND status IN ('running', 'paused')`
	cancelledTournament = tournamentSubject + ` AND status = 'cancelled'`
	rankedTournament    = tournamentSubject + ` AND (SELECT publishes_rankings FROM clubs WHERE id = :club_id)`
	plannedCashNight    = cashNightSubject + ` AND status = 'planned' AND starts_at > :now`
	cancelledCashNight  = cashNightSubject + ` AND status = 'cancelled'`
	publishedPost       = `SELECT title FROM news_posts WHERE id = :target_id AND published_at <= :now`
	decidedApplication  = `SELECT status = 'rejected' AS is_rejection FROM applications WHERE id = :target_id`
)

// An audience query returns the profiles that a job's notification is for.
const (
	activeMembers       = `SELECT profile_id FROM memberships WHERE club_id = :club_id AND status = 'active'`
	tournamentAttendees = activeMembers + ` AND id IN (
		SELECT membership_id FROM attendance WHERE event_type = 'tournament' AND event_id = :target_id)`
	cashNightAttendees = activeMembers + ` AND id IN (
		SELECT membership_id FROM attendance WHERE event_type = 'cash' AND event_id = :target_id)`
	resultPlayers       = activeMembers + ` AND id IN (SELECT membership_id FROM results WHERE tournament_id = :target_id)`
	unmutedThreadMember = activeMembers + ` AND NOT messages_muted AND id = (
		SELECT membership_id FROM threads WHERE id = :target_id)`
	applicant = `SELECT profile_id FROM applications WHERE id = :target_id`
)

var notificationQueries = map[JobKind]struct{ subject, audience string }{
	JobEventsAdded:         {untitledSubject, activeMembers},
	JobTournamentAdded:     {plannedTournament, activeMembers},
	JobTournamentMoved:     {plannedTournament, tournamentAttendees},
	JobTournamentReminder:  {plannedTournament, tournamentAttendees},
	JobTournamentCancelled: {cancelledTournament, tournamentAttendees},
	JobTournamentStarted:   {liveTournament, tournamentAttendees},
	JobResultsPublished:    {rankedTournament, resultPlayers},
	JobCashNightAdded:      {plannedCashNight, activeMembers},
	JobCashNightMoved:      {plannedCashNight, cashNightAttendees},
	JobCashNightReminder:   {plannedCashNight, cashNightAttendees},
	JobCashNightCancelled:  {cancelledCashNight, cashNightAttendees},
	JobNewsPostPublished:   {publishedPost, activeMembers},
	JobMessageSent:         {untitledSubject, unmutedThreadMember},
	JobApplicationDecided:  {decidedApplication, applicant},
}

type notificationParameters struct {
	Job
	Now       scalar.Time
	Category  string
	DeviceIDs []int64
}

// NotificationSubject is the record that a notification is about.
type NotificationSubject struct {
	Title       string
	IsRejection bool
}

// Device is the recipient of a notification.
type Device struct {
	ID int64
	memberapi.DeviceInput
}

// FindNotificationSubject returns what the job's notification is about, or nil if it is obsolete.
func (s *Store) FindNotificationSubject(ctx context.Context, job Job) (*NotificationSubject, error) {
	query, arguments, err := s.db.BindNamed(notificationQueries[job.Kind].subject, notificationParameters{Job: job, Now: s.now()})
	if err != nil {
		return nil, fmt.Errorf("bind subject query of %s: %w", job.Kind, err)
	}
	return findRow[NotificationSubject](ctx, s.db, query, arguments...)
}

// ListAudienceDeviceIDs returns, in order, the devices after job.LastDeviceID whose members are in the
// job's audience.
func (s *Store) ListAudienceDeviceIDs(ctx context.Context, job Job) ([]int64, error) {
	query, arguments, err := s.db.BindNamed(`
		SELECT d.id
		FROM (`+notificationQueries[job.Kind].audience+`) audience
		JOIN sessions s FORCE INDEX (by_profile) ON s.profile_id = audience.profile_id
		JOIN device_tokens d FORCE INDEX (by_session) ON d.session_id = s.id
		WHERE d.id > :last_device_id ORDER BY d.id`, notificationParameters{Job: job})
	if err != nil {
		return nil, fmt.Errorf("bind audience query of %s: %w", job.Kind, err)
	}
	return selectRows[int64](ctx, s.db, query, arguments...)
}

// ListNotificationDevices returns those of deviceIDs whose members are still in the job's audience and
// have not turned category off. It reads no other member's rows.
func (s *Store) ListNotificationDevices(ctx context.Context, job Job, category string, deviceIDs []int64) ([]Device, error) {
	query, arguments, err := s.db.BindNamed(`
		SELECT d.id, d.token, d.platform, d.locale
		FROM device_tokens d
		STRAIGHT_JOIN sessions s ON s.id = d.session_id
		STRAIGHT_JOIN notification_preferences p ON p.profile_id = s.profile_id
		STRAIGHT_JOIN (`+notificationQueries[job.Kind].audience+`) audience ON audience.profile_id = s.profile_id
		WHERE d.id IN (:device_ids) AND s.expires_at > :now AND CASE :category
			WHEN 'schedule' THEN p.schedule WHEN 'live' THEN p.live WHEN 'news' THEN p.news WHEN 'messages' THEN p.messages
			ELSE TRUE END
		ORDER BY d.id`, notificationParameters{job, s.now(), category, deviceIDs})
	if err == nil {
		query, arguments, err = sqlx.In(query, arguments...)
	}
	if err != nil {
		return nil, fmt.Errorf("bind device query of %s: %w", job.Kind, err)
	}
	return selectRows[Device](ctx, s.db, query, arguments...)
}
