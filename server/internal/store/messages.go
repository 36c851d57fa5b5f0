package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/internal/database"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

const messageColumns = `id, thread_id, sender, body, sent_at, read_at`

// ListMessages returns a page of a thread's messages, newest first.
func (s *Store) ListMessages(ctx context.Context, threadID scalar.ID, page PageRequest) (memberapi.MessagePage, error) {
	type messageRow struct {
		memberapi.Message
		SequenceNumber int64
	}
	order := keyset[messageRow]{
		columns:      []string{"sequence_number"},
		isDescending: true,
		getKey:       func(row *messageRow) []any { return []any{&row.SequenceNumber} },
	}
	rows, nextCursor, err := selectPage(ctx, s.db, order, page, `
		SELECT sequence_number, `+messageColumns+` FROM messages FORCE INDEX (by_thread) WHERE thread_id = ?`, threadID)
	result := memberapi.MessagePage{Items: make([]memberapi.Message, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		result.Items[index] = row.Message
	}
	return result, err
}

// CreateMessage stores a message. A repeat by the same sender in the same thread returns the stored
// one, also after the thread has been muted.
func (s *Store) CreateMessage(ctx context.Context, threadID scalar.ID, sender memberapi.MessageSender, input memberapi.MessageInput) (message memberapi.Message, err error) {
	err = s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		// The lock makes a thread's sequence numbers follow the order of its commits.
		membership, err := getRow[memberapi.Membership](ctx, tx, `
			SELECT m.club_id, m.messages_muted FROM threads t JOIN memberships m ON m.id = t.membership_id
			WHERE t.id = ? FOR UPDATE`, threadID)
		if err != nil {
			return err
		}
		stored, err := findRow[memberapi.Message](ctx, tx, `
			SELECT `+messageColumns+` FROM messages WHERE id = ? AND thread_id = ? AND sender = ?`, input.ID, threadID, sender)
		switch {
		case err != nil:
			return err
		case stored != nil:
			message = *stored
			return nil
		case membership.MessagesMuted:
			return problem.ErrThreadMuted
		}
		message = memberapi.Message{ID: input.ID, ThreadID: threadID, Sender: sender, Body: string(input.Body), SentAt: s.now()}
		return s.insertMessage(ctx, tx, membership.ClubID, message)
	})
	return message, err
}

func (s *Store) insertMessage(ctx context.Context, tx *sqlx.Tx, clubID scalar.ID, message memberapi.Message) error {
	_, err := tx.NamedExecContext(ctx, `
		INSERT INTO messages (id, thread_id, sender, body, sent_at) VALUES (:id, :thread_id, :sender, :body, :sent_at)`, message)
	if database.HasErrorNumber(err, database.ErrorDuplicateKey) {
		return problem.ErrIDConflict.WithDetail("id belongs to another message")
	}
	if err != nil {
		return err
	}
	_, err = tx.NamedExecContext(ctx, `
		UPDATE threads SET last_message_id = :id, last_activity_at = :sent_at WHERE id = :thread_id`, message)
	if err != nil || message.Sender != memberapi.MessageSenderClub {
		return err
	}
	return s.insertJob(ctx, tx, JobMessageSent, clubID, message.ThreadID)
}

// MarkMessagesRead marks the messages from sender as read, up to and including lastMessageID, which
// may be from either side. It reports whether any was unread.
func (s *Store) MarkMessagesRead(ctx context.Context, threadID scalar.ID, sender memberapi.MessageSender, lastMessageID scalar.ID) (hasChanged bool, err error) {
	err = s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		lastSequenceNumber, err := getRow[int64](ctx, tx, `
			SELECT sequence_number FROM messages WHERE id = ? AND thread_id = ?`, lastMessageID, threadID)
		if err != nil {
			return err
		}
		hasChanged, err = hasChangedRows(tx.ExecContext(ctx, `
			UPDATE messages FORCE INDEX (by_read_state) SET read_at = ?
			WHERE thread_id = ? AND sender = ? AND read_at IS NULL AND sequence_number <= ?`,
			s.now(), threadID, sender, lastSequenceNumber))
		return err
	})
	return hasChanged, err
}
