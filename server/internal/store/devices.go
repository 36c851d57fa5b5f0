package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/internal/scalar"
)

// PutDevice makes a push token the session's only one, and takes it from any other session.
func (s *Store) PutDevice(ctx context.Context, sessionID scalar.ID, input memberapi.DeviceInput) error {
	row := struct {
		SessionID scalar.ID
		memberapi.DeviceInput
	}{sessionID, input}
	return s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		// The lock keeps the session from getting another token between the two statements.
		if _, err := getRow[scalar.ID](ctx, tx, `SELECT id FROM sessions WHERE id = ? FOR UPDATE`, sessionID); err != nil {
			return err
		}
		if _, err := tx.NamedExecContext(ctx, `
			DELETE FROM device_tokens WHERE session_id = :session_id AND token <> :token`, row); err != nil {
			return err
		}
		_, err := tx.NamedExecContext(ctx, `
			INSERT INTO device_tokens (session_id, token, platform, locale) VALUES (:session_id, :token, :platform, :locale)
			ON DUPLICATE KEY UPDATE session_id = :session_id, token = :token, platform = :platform, locale = :locale`, row)
		return err
	})
}

// DeleteDevice removes a push token.
func (s *Store) DeleteDevice(ctx context.Context, id int64) error {
	_, err := s.db.ExecContext(ctx, `DELETE FROM device_tokens WHERE id = ?`, id)
	return err
}

// PutNotificationPreferences sets every preference of the profile.
func (s *Store) PutNotificationPreferences(ctx context.Context, profileID scalar.ID, preferences memberapi.NotificationPreferences) error {
	_, err := s.db.ExecContext(ctx, `
		UPDATE notification_preferences SET schedule = ?, live = ?, news = ?, messages = ? WHERE profile_id = ?`,
		preferences.Schedule, preferences.Live, preferences.News, preferences.Messages, profileID)
	return err
}
