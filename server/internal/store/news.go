package store

import (
	"context"
	"time"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
)

// recentPostWindow is how old a post may be when it arrives, and still be announced by push. An
// older one is an import.
const recentPostWindow = time.Hour

// ListNewsPosts returns a page of a club's published posts, with their polls as membershipID sees them.
func (s *Store) ListNewsPosts(ctx context.Context, clubID, membershipID scalar.ID, page PageRequest) (result memberapi.NewsPostPage, err error) {
	order := keyset[memberapi.NewsPost]{
		columns:      []string{"published_at", "id"},
		isDescending: true,
		getKey:       func(post *memberapi.NewsPost) []any { return []any{&post.PublishedAt, &post.ID} },
	}
	result.Items, result.NextCursor, err = selectPage(ctx, s.db, order, page, `
		SELECT id, club_id, title, body, CONCAT('/files/', image_file_id) AS image_url, published_at
		FROM news_posts FORCE INDEX (by_club) WHERE club_id = ? AND published_at <= ?`, clubID, s.now())
	if err != nil {
		return result, err
	}
	return result, s.attachPolls(ctx, result.Items, membershipID)
}

// GetNewsPost returns a post, published or not, with its poll.
func (s *Store) GetNewsPost(ctx context.Context, id scalar.ID) (platformapi.NewsPost, error) {
	post, err := getRow[platformapi.NewsPost](ctx, s.db, `
		SELECT id, club_id, title, body, image_file_id, published_at FROM news_posts WHERE id = ?`, id)
	if err != nil {
		return post, err
	}
	pollID, err := findRow[scalar.ID](ctx, s.db, `SELECT id FROM polls WHERE post_id = ?`, id)
	if err != nil || pollID == nil {
		return post, err
	}
	poll, err := s.GetPoll(ctx, *pollID)
	post.Poll = &poll
	return post, err
}

// PutNewsPost creates or replaces a post. It announces a post that is due, and leaves one that is
// published in the future to AnnounceDuePosts.
func (s *Store) PutNewsPost(ctx context.Context, id scalar.ID, input platformapi.NewsPostInput) error {
	return s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if err := lockClub(ctx, tx, input.ClubID); err != nil {
			return err
		}
		storedClubID, err := findRow[scalar.ID](ctx, tx, `SELECT club_id FROM news_posts WHERE id = ? FOR UPDATE`, id)
		if err != nil {
			return err
		}
		if storedClubID != nil && *storedClubID != input.ClubID {
			return errClubImmutable
		}
		if err := checkClubFile(ctx, tx, input.ClubID, input.ImageFileID, "imageFileId"); err != nil {
			return err
		}
		return s.writeNewsPost(ctx, tx, id, input)
	})
}

func (s *Store) writeNewsPost(ctx context.Context, tx *sqlx.Tx, id scalar.ID, input platformapi.NewsPostInput) error {
	age := s.now().Sub(input.PublishedAt.Time)
	row := struct {
		ID          scalar.ID
		IsScheduled bool
		platformapi.NewsPostInput
	}{id, age < 0, input}
	if _, err := tx.NamedExecContext(ctx, `
		INSERT INTO news_posts (id, club_id, title, body, image_file_id, published_at)
		VALUES (:id, :club_id, :title, :body, :image_file_id, :published_at)
		ON DUPLICATE KEY UPDATE title = :title, body = :body, image_file_id = :image_file_id,
			published_at = :published_at, announced_at = IF(:is_scheduled, NULL, announced_at)`, row); err != nil {
		return err
	}
	if input.Poll != nil {
		if err := putPoll(ctx, tx, id, *input.Poll); err != nil {
			return err
		}
	}
	isFirstAnnouncement, err := s.markPostAnnounced(ctx, tx, id)
	if err != nil || !isFirstAnnouncement || age > recentPostWindow {
		return err
	}
	return s.insertJob(ctx, tx, JobNewsPostPublished, input.ClubID, id)
}

// DeleteNewsPost deletes a post with its poll and votes. It returns the post's club, or nil if there
// was no such post.
func (s *Store) DeleteNewsPost(ctx context.Context, id scalar.ID) (*scalar.ID, error) {
	clubID, err := findRow[scalar.ID](ctx, s.db, `SELECT club_id FROM news_posts WHERE id = ?`, id)
	if err != nil {
		return nil, err
	}
	_, err = s.db.ExecContext(ctx, `DELETE FROM news_posts WHERE id = ?`, id)
	return clubID, err
}

// AnnounceDuePosts adds the job for each scheduled post that is due, once across all
// instances. It returns the clubs of those posts, also together with an error.
func (s *Store) AnnounceDuePosts(ctx context.Context) (clubIDs []scalar.ID, err error) {
	posts, err := selectRows[struct{ ID, ClubID scalar.ID }](ctx, s.db, `
		SELECT id, club_id FROM news_posts WHERE announced_at IS NULL AND published_at <= ?`, s.now())
	if err != nil {
		return nil, err
	}
	for _, post := range posts {
		clubIDs = append(clubIDs, post.ClubID)
		if err := s.runTransaction(ctx, func(tx *sqlx.Tx) error {
			isFirstAnnouncement, err := s.markPostAnnounced(ctx, tx, post.ID)
			if err != nil || !isFirstAnnouncement {
				return err
			}
			return s.insertJob(ctx, tx, JobNewsPostPublished, post.ClubID, post.ID)
		}); err != nil {
			return clubIDs, err
		}
	}
	return clubIDs, nil
}

// markPostAnnounced returns true for exactly one caller once the post is published.
func (s *Store) markPostAnnounced(ctx context.Context, tx *sqlx.Tx, id scalar.ID) (bool, error) {
	now := s.now()
	return hasChangedRows(tx.ExecContext(ctx, `
		UPDATE news_posts SET announced_at = ? WHERE id = ? AND announced_at IS NULL AND published_at <= ?`, now, id, now))
}
