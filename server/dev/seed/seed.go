// Package seed fills an empty dev database with invented clubs and members,
// dated relative to the current time.
package seed

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"strings"
	"time"
	_ "time/tzdata" // Europe/Oslo must not depend on the machine's zone database.

	"github.com/google/uuid"
	"github.com/jmoiron/sqlx"

	"klover/server/internal/files"
)

// randomSeed makes every run produce the same members, results and ranks.
// With this value the default member ranks fourth in Oslo.
const randomSeed = 93

// row maps a table's column names to values.
type row = map[string]any

// seeder writes the seed data in one transaction. After the first failure it
// holds the error in err and writes nothing more.
type seeder struct {
	ctx       context.Context
	tx        *sqlx.Tx
	fileStore files.Store
	now       time.Time
	random    *rand.Rand
	err       error
}

// LoadIfEmpty writes the seed data if database has no club, and reports whether it did.
func LoadIfEmpty(ctx context.Context, database *sqlx.DB, fileStore files.Store, now time.Time) (bool, error) {
	location, err := time.LoadLocation("Europe/Oslo")
	if err != nil {
		return false, err
	}
	tx, err := database.BeginTxx(ctx, nil)
	if err != nil {
		return false, fmt.Errorf("begin seed transaction: %w", err)
	}
	defer func() { _ = tx.Rollback() }()

	var hasClub bool
	if err := tx.GetContext(ctx, &hasClub, "SELECT EXISTS (SELECT 1 FROM clubs)"); err != nil || hasClub {
		return false, err
	}

	s := &seeder{
		ctx:       ctx,
		tx:        tx,
		fileStore: fileStore,
		now:       now.In(location).Truncate(time.Second),
		random:    rand.New(rand.NewPCG(randomSeed, 0)),
	}
	s.addProfiles()
	for _, club := range clubs {
		s.addClub(club)
		s.addSchedule(club)
	}
	s.addApplications()
	s.addLiveTournaments()
	s.addSpecialEvents()
	s.addNews()
	s.addMessages()
	s.addCounts()
	if s.err != nil {
		return false, fmt.Errorf("write seed data: %w", s.err)
	}
	return true, tx.Commit()
}

// addCounts fills the stored counts that the store maintains on each write.
func (s *seeder) addCounts() {
	s.execute(`UPDATE clubs SET
		tournament_count = (SELECT COUNT(*) FROM tournaments WHERE club_id = clubs.id),
		cash_night_count = (SELECT COUNT(*) FROM cash_nights WHERE club_id = clubs.id)`)
	s.execute(`INSERT INTO attendee_counts
		SELECT event_type, event_id, COUNT(*) FROM attendance JOIN memberships ON id = membership_id
		WHERE status = 'active' GROUP BY event_type, event_id`)
	s.execute(`INSERT INTO vote_counts SELECT poll_id, option_index, COUNT(*) FROM votes GROUP BY poll_id, option_index`)
	s.execute(`INSERT INTO result_counts SELECT membership_id, COUNT(*) FROM results GROUP BY membership_id`)
}

// insertRows inserts rows, which all have the same columns, in one statement.
func (s *seeder) insertRows(table string, rows ...row) {
	if s.err != nil || len(rows) == 0 {
		return
	}
	columns := slices.Sorted(maps.Keys(rows[0]))
	query := fmt.Sprintf("INSERT INTO %s (%s) VALUES (:%s)", table, strings.Join(columns, ", "), strings.Join(columns, ", :"))
	if _, err := s.tx.NamedExecContext(s.ctx, query, rows); err != nil {
		s.err = fmt.Errorf("insert into %s: %w", table, err)
	}
}

func (s *seeder) execute(query string, arguments ...any) {
	if s.err == nil {
		_, s.err = s.tx.ExecContext(s.ctx, query, arguments...)
	}
}

func (s *seeder) encodeList(values []string) string {
	encoded, err := json.Marshal(values)
	if s.err == nil {
		s.err = err
	}
	return string(encoded)
}

// getDayTime returns hour:minute in Oslo, dayOffset days after today.
func (s *seeder) getDayTime(dayOffset, hour, minute int) time.Time {
	year, month, day := s.now.Date()
	return time.Date(year, month, day+dayOffset, hour, minute, 0, 0, s.now.Location())
}

// getWeekdayTime returns hour on an occurrence of weekday: 1 is the first after
// today, 2 the second, -1 the last before today.
func (s *seeder) getWeekdayTime(weekday time.Weekday, occurrence, hour int) time.Time {
	daysSince := int(s.now.Weekday()-weekday+7) % 7
	if occurrence < 0 && daysSince > 0 {
		occurrence++
	}
	return s.getDayTime(occurrence*7-daysSince, hour, 0)
}

// deriveID returns the same UUID for the same key parts.
func deriveID(keyParts ...any) string {
	return uuid.NewSHA1(uuid.NameSpaceOID, fmt.Appendln(nil, keyParts...)).String()
}

// toNullable returns nil, which is stored as NULL, for the zero value.
func toNullable[T comparable](value T) any {
	var zero T
	if value == zero {
		return nil
	}
	return value
}
