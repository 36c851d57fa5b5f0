package store

import (
	"context"
	"time"

	"github.com/jmoiron/sqlx"

	"klover/server/api/platformapi"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

const (
	// unusedFileLifetime is how long after an upload the platform has to refer to the file.
	unusedFileLifetime = 24 * time.Hour

	unusedFileQuery = `
		SELECT f.id FROM files f WHERE f.uploaded_at <= ?
			AND NOT EXISTS (SELECT 1 FROM clubs WHERE logo_file_id = f.id)
			AND NOT EXISTS (SELECT 1 FROM news_posts WHERE image_file_id = f.id)`
)

// File is what a download needs to know about an image.
type File struct {
	ClubID           scalar.ID
	ContentType      string
	SizeBytes        int64
	IsListedClubLogo bool
}

// GetFile returns the record of an image.
func (s *Store) GetFile(ctx context.Context, id scalar.ID) (File, error) {
	return getRow[File](ctx, s.db, `
		SELECT f.club_id, f.content_type, f.size_bytes, c.listed_on_map AND c.logo_file_id <=> f.id AS is_listed_club_logo
		FROM files f JOIN clubs c ON c.id = f.club_id WHERE f.id = ?`, id)
}

// PutFile records an image. Phones cache an image by its ID, so only the same club and the same
// uploadHash may repeat an ID.
func (s *Store) PutFile(ctx context.Context, file platformapi.File, uploadHash []byte) error {
	row := struct {
		UploadHash []byte
		UploadedAt scalar.Time
		platformapi.File
	}{uploadHash, s.now(), file}
	return s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if _, err := tx.NamedExecContext(ctx, `
			INSERT INTO files (id, club_id, content_type, width, height, size_bytes, upload_hash, uploaded_at)
			VALUES (:id, :club_id, :content_type, :width, :height, :size_bytes, :upload_hash, :uploaded_at)
			ON DUPLICATE KEY UPDATE content_type = :content_type, width = :width, height = :height,
				size_bytes = :size_bytes, uploaded_at = :uploaded_at`, row); err != nil {
			return err
		}
		isSameUpload, err := getRow[bool](ctx, tx, `
			SELECT club_id = ? AND upload_hash = ? FROM files WHERE id = ?`, file.ClubID, uploadHash, file.ID)
		if err == nil && !isSameUpload {
			return problem.ErrIDConflict.WithDetail("fileId belongs to another image")
		}
		return err
	})
}

// DeleteUnusedFiles deletes the files that no club or post has used within unusedFileLifetime of their
// upload. It calls deleteContent, which must be idempotent, while it holds a file's lock, so a failure
// keeps the row for the next run.
func (s *Store) DeleteUnusedFiles(ctx context.Context, deleteContent func(ctx context.Context, key string) error) error {
	cutoff := s.now().Add(-unusedFileLifetime)
	ids, err := selectRows[scalar.ID](ctx, s.db, unusedFileQuery, cutoff)
	if err != nil {
		return err
	}
	for _, id := range ids {
		if err := s.runTransaction(ctx, func(tx *sqlx.Tx) error {
			if _, err := findRow[scalar.ID](ctx, tx, `SELECT id FROM files WHERE id = ? FOR UPDATE`, id); err != nil {
				return err
			}
			stillUnusedID, err := findRow[scalar.ID](ctx, tx, unusedFileQuery+` AND f.id = ?`, cutoff, id)
			if err != nil || stillUnusedID == nil {
				return err
			}
			if _, err := tx.ExecContext(ctx, `DELETE FROM files WHERE id = ?`, id); err != nil {
				return err
			}
			return deleteContent(ctx, id.String())
		}); err != nil {
			return err
		}
	}
	return nil
}
