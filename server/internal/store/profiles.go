package store

import (
	"context"
	"crypto/rand"
	"errors"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/internal/database"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

const (
	playerCodeLength = 12
	// playerCodeAlphabet omits 0, O, 1, I and L, which look alike.
	playerCodeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

	profileQuery = `
		SELECT id, display_name, nickname, birth_date, player_code, created_at
		FROM profiles WHERE deleted_at IS NULL`
)

// GetProfile returns a profile that has not been deleted.
func (s *Store) GetProfile(ctx context.Context, id scalar.ID) (memberapi.Profile, error) {
	return getRow[memberapi.Profile](ctx, s.db, profileQuery+` AND id = ?`, id)
}

// GetProfileByGoogleSubject returns the profile of a Google account.
func (s *Store) GetProfileByGoogleSubject(ctx context.Context, subject string) (memberapi.Profile, error) {
	return getRow[memberapi.Profile](ctx, s.db, profileQuery+` AND google_subject = ?`, subject)
}

// CreateProfile creates the profile of a Google account, or returns the one that a concurrent
// sign-in has created.
func (s *Store) CreateProfile(ctx context.Context, subject string, birthDate scalar.Date) (memberapi.Profile, error) {
	id := scalar.NewID()
	err := s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if _, err := tx.ExecContext(ctx, `
			INSERT INTO profiles (id, google_subject, birth_date, player_code, created_at) VALUES (?, ?, ?, ?, ?)`,
			id, subject, birthDate, generatePlayerCode(), s.now()); err != nil {
			return err
		}
		_, err := tx.ExecContext(ctx, `INSERT INTO notification_preferences (profile_id) VALUES (?)`, id)
		return err
	})
	if err != nil && !database.HasErrorNumber(err, database.ErrorDuplicateKey) {
		return memberapi.Profile{}, err
	}
	return s.GetProfileByGoogleSubject(ctx, subject)
}

// UpdateProfile changes the names that update specifies.
func (s *Store) UpdateProfile(ctx context.Context, id scalar.ID, update memberapi.ProfileUpdate) (memberapi.Profile, error) {
	if _, err := s.db.ExecContext(ctx, `
		UPDATE profiles SET display_name = COALESCE(?, display_name), nickname = IF(?, ?, nickname)
		WHERE id = ? AND deleted_at IS NULL`,
		update.DisplayName, update.Nickname.IsSpecified(), update.Nickname.GetOrEmpty(), id); err != nil {
		return memberapi.Profile{}, err
	}
	return s.GetProfile(ctx, id)
}

// RegeneratePlayerCode replaces the profile's player code.
func (s *Store) RegeneratePlayerCode(ctx context.Context, id scalar.ID) (memberapi.Profile, error) {
	if _, err := s.db.ExecContext(ctx, `
		UPDATE profiles SET player_code = ? WHERE id = ? AND deleted_at IS NULL`,
		generatePlayerCode(), id); err != nil {
		return memberapi.Profile{}, err
	}
	return s.GetProfile(ctx, id)
}

// GetMe returns the profile with its memberships, applications and notification preferences.
func (s *Store) GetMe(ctx context.Context, profileID scalar.ID) (me memberapi.Me, err error) {
	if me.Profile, err = s.GetProfile(ctx, profileID); err != nil {
		return me, err
	}
	if me.Memberships, err = selectRows[memberapi.Membership](ctx, s.db, membershipQuery+`
		WHERE m.profile_id = ? AND m.status <> 'left' ORDER BY m.joined_at, m.id`, profileID); err != nil {
		return me, err
	}
	if me.Applications, err = s.listLatestApplications(ctx, profileID); err != nil {
		return me, err
	}
	me.NotificationPreferences, err = getRow[memberapi.NotificationPreferences](ctx, s.db, `
		SELECT schedule, live, news, messages FROM notification_preferences WHERE profile_id = ?`, profileID)
	return me, err
}

// runProfileTransaction runs body while holding the profile's row lock. That serializes changes to
// one member's memberships and applications, with each other and with account deletion.
func (s *Store) runProfileTransaction(ctx context.Context, profileID scalar.ID, body func(tx *sqlx.Tx) error) error {
	return s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		_, err := getRow[scalar.ID](ctx, tx, `SELECT id FROM profiles WHERE id = ? AND deleted_at IS NULL FOR UPDATE`, profileID)
		if errors.Is(err, problem.ErrNotFound) {
			return problem.ErrNotFound.WithDetail("the profile has been deleted")
		}
		if err != nil {
			return err
		}
		return body(tx)
	})
}

func generatePlayerCode() string {
	code := make([]byte, 0, playerCodeLength)
	for len(code) < playerCodeLength {
		var random [1]byte
		rand.Read(random[:])
		// Rejection sampling of 5 bits keeps the distribution uniform.
		if index := int(random[0] % 32); index < len(playerCodeAlphabet) {
			code = append(code, playerCodeAlphabet[index])
		}
	}
	return string(code)
}
