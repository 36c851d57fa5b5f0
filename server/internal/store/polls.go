package store

import (
	"context"
	"fmt"
	"slices"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/database"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

// pollQuery has one placeholder, for the membership whose vote is MyOptionIndex.
const pollQuery = `
	SELECT p.id, p.post_id, p.question, p.options, p.closes_at, v.option_index AS my_option_index
	FROM polls p LEFT JOIN votes v ON v.poll_id = p.id AND v.membership_id = ?`

// GetPublishedPollClubID returns the club of a poll whose post is published.
func (s *Store) GetPublishedPollClubID(ctx context.Context, id scalar.ID) (scalar.ID, error) {
	return getRow[scalar.ID](ctx, s.db, `
		SELECT n.club_id FROM polls p JOIN news_posts n ON n.id = p.post_id
		WHERE p.id = ? AND n.published_at <= ?`, id, s.now())
}

// GetPoll returns a poll with its vote counts.
func (s *Store) GetPoll(ctx context.Context, id scalar.ID) (platformapi.Poll, error) {
	poll, err := s.getCountedPoll(ctx, id, scalar.ID{})
	return platformapi.Poll{
		ID:         poll.ID,
		PostID:     poll.PostID,
		Question:   poll.Question,
		Options:    poll.Options,
		ClosesAt:   poll.ClosesAt,
		VoteCounts: poll.VoteCounts,
	}, err
}

// PutVote casts or changes the vote of membershipID, and returns the poll with its counts.
func (s *Store) PutVote(ctx context.Context, pollID, membershipID scalar.ID, optionIndex int) (memberapi.Poll, error) {
	err := s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if err := lockMembership(ctx, tx, membershipID); err != nil {
			return err
		}
		// The lock keeps the options from changing before this vote is committed, and two changed
		// votes from deadlocking on the counts.
		poll, err := getRow[memberapi.Poll](ctx, tx, `SELECT options, closes_at FROM polls WHERE id = ? FOR UPDATE`, pollID)
		switch {
		case err != nil:
			return err
		case s.isPollClosed(poll):
			return problem.ErrPollClosed
		case optionIndex >= len(poll.Options):
			return problem.NewFieldError("optionIndex", memberapi.FieldErrorCodeOutOfRange,
				fmt.Sprintf("optionIndex must be at most %d", len(poll.Options)-1))
		}
		now := s.now()
		return voteCounts.where(`m.id = ? AND v.poll_id = ?`, membershipID, pollID).change(ctx, tx, func() error {
			_, err := tx.ExecContext(ctx, `
				INSERT INTO votes (poll_id, membership_id, option_index, updated_at) VALUES (?, ?, ?, ?)
				ON DUPLICATE KEY UPDATE option_index = ?, updated_at = ?`, pollID, membershipID, optionIndex, now, optionIndex, now)
			return err
		})
	})
	if err != nil {
		return memberapi.Poll{}, err
	}
	return s.getCountedPoll(ctx, pollID, membershipID)
}

func (s *Store) isPollClosed(poll memberapi.Poll) bool {
	return poll.ClosesAt != nil && !s.now().Before(poll.ClosesAt.Time)
}

func (s *Store) getCountedPoll(ctx context.Context, id, membershipID scalar.ID) (memberapi.Poll, error) {
	poll, err := getRow[memberapi.Poll](ctx, s.db, pollQuery+` WHERE p.id = ?`, membershipID, id)
	if err != nil {
		return poll, err
	}
	err = s.attachVoteCounts(ctx, map[scalar.ID]*memberapi.Poll{id: &poll})
	return poll, err
}

// attachPolls sets the Poll of each post. It has VoteCounts only if membershipID has voted or the poll
// has closed.
func (s *Store) attachPolls(ctx context.Context, posts []memberapi.NewsPost, membershipID scalar.ID) error {
	postIDs := make([]scalar.ID, len(posts))
	for index, post := range posts {
		postIDs[index] = post.ID
	}
	polls, err := selectRowsIn[*memberapi.Poll](ctx, s.db, pollQuery+` WHERE p.post_id IN (?)`, postIDs, membershipID)
	if err != nil {
		return err
	}
	pollsWithVisibleCounts := map[scalar.ID]*memberapi.Poll{}
	for _, poll := range polls {
		posts[slices.Index(postIDs, poll.PostID)].Poll = poll
		if poll.MyOptionIndex != nil || s.isPollClosed(*poll) {
			pollsWithVisibleCounts[poll.ID] = poll
		}
	}
	return s.attachVoteCounts(ctx, pollsWithVisibleCounts)
}

func (s *Store) attachVoteCounts(ctx context.Context, pollsByID map[scalar.ID]*memberapi.Poll) error {
	type optionCount struct {
		PollID                 scalar.ID
		OptionIndex, VoteCount int
	}
	var pollIDs []scalar.ID
	for id, poll := range pollsByID {
		pollIDs = append(pollIDs, id)
		poll.VoteCounts = make([]int, len(poll.Options))
	}
	counts, err := selectRowsIn[optionCount](ctx, s.db, `
		SELECT poll_id, option_index, vote_count FROM vote_counts WHERE poll_id IN (?)`, pollIDs)
	for _, count := range counts {
		// An option can be added, and get its first vote, after the poll was read.
		if poll := pollsByID[count.PollID]; count.OptionIndex < len(poll.VoteCounts) {
			poll.VoteCounts[count.OptionIndex] = count.VoteCount
		}
	}
	return err
}

// putPoll creates or replaces the poll of a post. After the first vote, its ID and options are fixed.
func putPoll(ctx context.Context, tx *sqlx.Tx, postID scalar.ID, input platformapi.PollInput) error {
	row := struct {
		PostID scalar.ID
		platformapi.PollInput
	}{postID, input}
	stored, err := findRow[memberapi.Poll](ctx, tx, `SELECT id, options FROM polls WHERE post_id = ? FOR UPDATE`, postID)
	if err != nil {
		return err
	}
	if stored != nil && (stored.ID != input.ID || !slices.Equal(stored.Options, input.Options)) {
		hasVotes, err := getRow[bool](ctx, tx, `SELECT EXISTS (SELECT 1 FROM votes WHERE poll_id = ?)`, stored.ID)
		if err != nil {
			return err
		}
		if hasVotes {
			return problem.ErrPollHasVotes
		}
	}
	statement := `
		INSERT INTO polls (id, post_id, question, options, closes_at) VALUES (:id, :post_id, :question, :options, :closes_at)`
	if stored != nil {
		statement = `
			UPDATE polls SET id = :id, question = :question, options = :options, closes_at = :closes_at WHERE post_id = :post_id`
	}
	_, err = tx.NamedExecContext(ctx, statement, row)
	if database.HasErrorNumber(err, database.ErrorDuplicateKey) {
		return problem.ErrIDConflict.WithDetail("poll.id belongs to another post")
	}
	return err
}
