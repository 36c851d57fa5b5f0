package store

import (
	"context"
	"fmt"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

// buildAttendanceColumns returns attendee_count and is_attending for the event `e`, with one
// placeholder, for the membership. Only active members are counted.
func buildAttendanceColumns(eventType memberapi.EventType) string {
	return fmt.Sprintf(`
		COALESCE((SELECT c.attendee_count FROM attendee_counts c
			WHERE c.event_type = '%[1]s' AND c.event_id = e.id), 0) AS attendee_count,
		(SELECT COUNT(*) FROM attendance a
			WHERE a.event_type = '%[1]s' AND a.event_id = e.id AND a.membership_id = ?) AS is_attending`, eventType)
}

// PutAttendance sets whether the member plans to come. Repeating the stored state also succeeds after
// attendance has closed, so a retry whose first response was lost is not reported as refused.
func (s *Store) PutAttendance(ctx context.Context, membershipID scalar.ID, input memberapi.AttendanceInput) (state memberapi.AttendanceState, err error) {
	err = s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		isOpen, err := s.isAttendanceOpen(ctx, tx, input.EventType, input.EventID)
		if err != nil {
			return err
		}
		if isOpen {
			if err := s.writeAttendance(ctx, tx, membershipID, input); err != nil {
				return err
			}
		}
		state, err = getRow[memberapi.AttendanceState](ctx, tx, `
			SELECT`+buildAttendanceColumns(input.EventType)+` FROM `+getEventTable(input.EventType).name+` e WHERE e.id = ?`,
			membershipID, input.EventID)
		if err == nil && !isOpen && state.IsAttending != *input.IsAttending {
			return problem.ErrAttendanceClosed
		}
		return err
	})
	return state, err
}

func (s *Store) isAttendanceOpen(ctx context.Context, tx *sqlx.Tx, eventType memberapi.EventType, eventID scalar.ID) (bool, error) {
	if eventType == memberapi.EventTypeCash {
		return getRow[bool](ctx, tx, `SELECT status IN ('planned', 'ongoing') FROM cash_nights WHERE id = ?`, eventID)
	}
	return getRow[bool](ctx, tx, `
		SELECT status IN ('scheduled', 'registering') AND starts_at > ? FROM tournaments WHERE id = ?`, s.now(), eventID)
}

func (s *Store) writeAttendance(ctx context.Context, tx *sqlx.Tx, membershipID scalar.ID, input memberapi.AttendanceInput) error {
	if err := lockMembership(ctx, tx, membershipID); err != nil {
		return err
	}
	signal := attendeeCounts.where(`m.id = ? AND a.event_type = ? AND a.event_id = ?`, membershipID, input.EventType, input.EventID)
	return signal.change(ctx, tx, func() (err error) {
		if *input.IsAttending {
			_, err = tx.ExecContext(ctx, `
				INSERT INTO attendance (event_type, event_id, membership_id, created_at) VALUES (?, ?, ?, ?)
				ON DUPLICATE KEY UPDATE created_at = created_at`, input.EventType, input.EventID, membershipID, s.now())
		} else {
			_, err = tx.ExecContext(ctx, `
				DELETE FROM attendance WHERE event_type = ? AND event_id = ? AND membership_id = ?`,
				input.EventType, input.EventID, membershipID)
		}
		return err
	})
}

// ListAttendance returns a page of the active members who plan to come, oldest signal first.
func (s *Store) ListAttendance(ctx context.Context, eventType memberapi.EventType, eventID scalar.ID, page PageRequest) (platformapi.AttendancePage, error) {
	type attendanceRow struct {
		platformapi.Attendance
		MembershipID scalar.ID
	}
	order := keyset[attendanceRow]{
		columns: []string{"a.created_at", "a.membership_id"},
		getKey:  func(row *attendanceRow) []any { return []any{&row.CreatedAt, &row.MembershipID} },
	}
	rows, nextCursor, err := selectPage(ctx, s.db, order, page, `
		SELECT STRAIGHT_JOIN a.membership_id, m.profile_id, p.display_name, p.nickname, a.created_at
		FROM attendance a JOIN memberships m ON m.id = a.membership_id JOIN profiles p ON p.id = m.profile_id
		WHERE a.event_type = ? AND a.event_id = ? AND m.status = 'active'`, eventType, eventID)
	result := platformapi.AttendancePage{Items: make([]platformapi.Attendance, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		result.Items[index] = row.Attendance
	}
	return result, err
}
