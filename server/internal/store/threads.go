package store

import (
	"context"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
)

// threadSelection has one placeholder, for the sender whose unread messages are counted.
const threadSelection = `
	SELECT STRAIGHT_JOIN t.id, t.club_id, m.profile_id, p.display_name, p.nickname, t.reported, m.messages_muted,
		t.last_activity_at, t.last_message_id,
		(SELECT COUNT(*) FROM messages FORCE INDEX (by_read_state)
			WHERE thread_id = t.id AND sender = ? AND read_at IS NULL) AS unread_count`

type threadRow struct {
	platformapi.Thread
	LastActivityAt scalar.Time
	LastMessageID  *scalar.ID
}

// ThreadParties names the two sides of a thread.
type ThreadParties struct {
	ClubID           scalar.ID
	ProfileID        scalar.ID
	MembershipStatus memberapi.MembershipStatus
}

// GetThreadParties returns the club and the member of a thread.
func (s *Store) GetThreadParties(ctx context.Context, id scalar.ID) (ThreadParties, error) {
	return getRow[ThreadParties](ctx, s.db, `
		SELECT m.club_id, m.profile_id, m.status AS membership_status
		FROM threads t JOIN memberships m ON m.id = t.membership_id WHERE t.id = ?`, id)
}

// ListClubThreads returns a page of a club's threads, most recently active first.
func (s *Store) ListClubThreads(ctx context.Context, clubID scalar.ID, page PageRequest) (platformapi.ThreadPage, error) {
	return s.selectThreadPage(ctx, page, `
		FROM threads t FORCE INDEX (by_club)
		JOIN memberships m ON m.id = t.membership_id JOIN profiles p ON p.id = m.profile_id
		WHERE t.club_id = ?`, memberapi.MessageSenderMember, clubID)
}

// ListMemberThreads returns a page of the threads of the profile's active memberships, most recently
// active first.
func (s *Store) ListMemberThreads(ctx context.Context, profileID scalar.ID, page PageRequest) (memberapi.ThreadPage, error) {
	threads, err := s.selectThreadPage(ctx, page, `
		FROM profiles p JOIN memberships m ON m.profile_id = p.id JOIN threads t ON t.membership_id = m.id
		WHERE p.id = ? AND m.status = 'active'`, memberapi.MessageSenderClub, profileID)
	result := memberapi.ThreadPage{Items: make([]memberapi.Thread, len(threads.Items)), NextCursor: threads.NextCursor}
	for index, thread := range threads.Items {
		result.Items[index] = memberapi.Thread{
			ID:          thread.ID,
			ClubID:      thread.ClubID,
			ProfileID:   thread.ProfileID,
			Reported:    thread.Reported,
			UnreadCount: thread.UnreadCount,
			LastMessage: thread.LastMessage,
		}
	}
	return result, err
}

// selectThreadPage lists threads with their last messages. source is the FROM and WHERE clauses, with
// one placeholder, for ownerID.
func (s *Store) selectThreadPage(ctx context.Context, page PageRequest, source string, unreadSender memberapi.MessageSender, ownerID scalar.ID) (platformapi.ThreadPage, error) {
	order := keyset[threadRow]{
		columns:      []string{"t.last_activity_at", "t.id"},
		isDescending: true,
		getKey:       func(row *threadRow) []any { return []any{&row.LastActivityAt, &row.ID} },
	}
	rows, nextCursor, err := selectPage(ctx, s.db, order, page, threadSelection+source, unreadSender, ownerID)
	if err != nil {
		return platformapi.ThreadPage{}, err
	}
	var lastMessageIDs []scalar.ID
	for _, row := range rows {
		if row.LastMessageID != nil {
			lastMessageIDs = append(lastMessageIDs, *row.LastMessageID)
		}
	}
	lastMessages, err := selectRowsIn[*memberapi.Message](ctx, s.db, `
		SELECT `+messageColumns+` FROM messages WHERE id IN (?)`, lastMessageIDs)
	lastMessagesByThreadID := map[scalar.ID]*memberapi.Message{}
	for _, message := range lastMessages {
		lastMessagesByThreadID[message.ThreadID] = message
	}

	result := platformapi.ThreadPage{Items: make([]platformapi.Thread, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		row.LastMessage = lastMessagesByThreadID[row.ID]
		result.Items[index] = row.Thread
	}
	return result, err
}
