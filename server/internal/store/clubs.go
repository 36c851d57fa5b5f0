package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/database"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

const (
	// embeddedClubColumns fills the Club of a membership or an application from `clubs c`. It has
	// neither the invitation code nor the address.
	embeddedClubColumns = `
		c.id AS 'club.id', c.name AS 'club.name', c.city AS 'club.city', c.lat AS 'club.lat', c.lng AS 'club.lng',
		c.listed_on_map AS 'club.listed_on_map', c.publishes_rankings AS 'club.publishes_rankings',
		c.brand_color AS 'club.brand_color', CONCAT('/files/', c.logo_file_id) AS 'club.logo_url'`

	platformClubQuery = `
		SELECT id, name, city, lat, lng, listed_on_map, publishes_rankings, invite_code, brand_color, address, logo_file_id
		FROM clubs`
)

var (
	errUnknownClub         = problem.NewFieldError("clubId", memberapi.FieldErrorCodeUnknownReference, "no club has this clubId")
	errClubImmutable       = problem.NewFieldError("clubId", memberapi.FieldErrorCodeImmutable, "clubId cannot change")
	errDuplicateInviteCode = problem.NewFieldError("inviteCode", memberapi.FieldErrorCodeDuplicate, "another club has this inviteCode")
)

// ListListedClubs returns a page of the clubs that are listed on the map.
func (s *Store) ListListedClubs(ctx context.Context, page PageRequest) (result memberapi.ClubPage, err error) {
	order := keyset[memberapi.Club]{
		columns: []string{"name", "id"},
		getKey:  func(club *memberapi.Club) []any { return []any{&club.Name, &club.ID} },
	}
	result.Items, result.NextCursor, err = selectPage(ctx, s.db, order, page, `
		SELECT id, name, city, lat, lng, listed_on_map, publishes_rankings, brand_color,
			CONCAT('/files/', logo_file_id) AS logo_url
		FROM clubs FORCE INDEX (by_name) WHERE listed_on_map`)
	return result, err
}

// ListClubs returns a page of all clubs.
func (s *Store) ListClubs(ctx context.Context, page PageRequest) (result platformapi.ClubPage, err error) {
	order := keyset[platformapi.Club]{
		columns: []string{"name", "id"},
		getKey:  func(club *platformapi.Club) []any { return []any{&club.Name, &club.ID} },
	}
	result.Items, result.NextCursor, err = selectPage(ctx, s.db, order, page, platformClubQuery+` FORCE INDEX (by_name) WHERE TRUE`)
	return result, err
}

// GetClub returns a club with the fields that only the platform may see.
func (s *Store) GetClub(ctx context.Context, id scalar.ID) (platformapi.Club, error) {
	return getRow[platformapi.Club](ctx, s.db, platformClubQuery+` WHERE id = ?`, id)
}

// PutClub creates or replaces a club.
func (s *Store) PutClub(ctx context.Context, id scalar.ID, input platformapi.ClubInput) (platformapi.Club, error) {
	row := struct {
		ID scalar.ID
		platformapi.ClubInput
	}{id, input}
	err := s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if err := checkClubFile(ctx, tx, id, input.LogoFileID, "logoFileId"); err != nil {
			return err
		}
		// The table has two unique keys, so the upsert must change nothing: on a duplicate
		// invitation code it matches the other club's row.
		if _, err := tx.NamedExecContext(ctx, `
			INSERT INTO clubs (id, name, city, lat, lng, listed_on_map, publishes_rankings, invite_code)
			VALUES (:id, :name, :city, :lat, :lng, :listed_on_map, :publishes_rankings, :invite_code)
			ON DUPLICATE KEY UPDATE id = id`, row); err != nil {
			return err
		}
		codeOwnerID, err := findRow[scalar.ID](ctx, tx, `SELECT id FROM clubs WHERE invite_code = ?`, input.InviteCode)
		if err != nil {
			return err
		}
		if codeOwnerID != nil && *codeOwnerID != id {
			return errDuplicateInviteCode
		}
		_, err = tx.NamedExecContext(ctx, `
			UPDATE clubs SET name = :name, city = :city, lat = :lat, lng = :lng, listed_on_map = :listed_on_map,
				publishes_rankings = :publishes_rankings, invite_code = :invite_code, brand_color = :brand_color,
				address = :address, logo_file_id = :logo_file_id
			WHERE id = :id`, row)
		if database.HasErrorNumber(err, database.ErrorDuplicateKey) {
			return errDuplicateInviteCode
		}
		return err
	})
	if err != nil {
		return platformapi.Club{}, err
	}
	return s.GetClub(ctx, id)
}

// lockClub serializes the platform's writes to one club. It returns errUnknownClub for a missing one.
func lockClub(ctx context.Context, tx *sqlx.Tx, id scalar.ID) error {
	lockedID, err := findRow[scalar.ID](ctx, tx, `SELECT id FROM clubs WHERE id = ? FOR UPDATE`, id)
	if err == nil && lockedID == nil {
		return errUnknownClub
	}
	return err
}

// checkClubFile refuses a fileID that is set and is not a file of the club. Its lock keeps the file
// from being deleted as unused before tx commits.
func checkClubFile(ctx context.Context, tx *sqlx.Tx, clubID scalar.ID, fileID *scalar.ID, field string) error {
	if fileID == nil {
		return nil
	}
	lockedID, err := findRow[scalar.ID](ctx, tx, `SELECT id FROM files WHERE id = ? AND club_id = ? FOR UPDATE`, fileID, clubID)
	if err == nil && lockedID == nil {
		return problem.NewFieldError(field, memberapi.FieldErrorCodeUnknownReference, field+" is not a file of the club")
	}
	return err
}
