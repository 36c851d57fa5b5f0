package store

import (
	"cmp"
	"context"
	"reflect"
	"slices"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
)

// rankingQuery has one placeholder, for the profile for which IsMe is computed.
const rankingQuery = `
	SELECT s.club_id, s.season, r.row_index AS 'index', r.player_rank AS 'rank', r.points,
		COALESCE(p.nickname, p.display_name) AS name, p.id <=> ? AS is_me
	FROM ranking_rows r JOIN ranking_seasons s ON s.id = r.season_id
		LEFT JOIN memberships m ON m.id = r.membership_id LEFT JOIN profiles p ON p.id = m.profile_id`

const maxSeasonCount = 200

// RankingQuery selects a page of a leaderboard for one member.
type RankingQuery struct {
	ClubID       scalar.ID
	ProfileID    scalar.ID
	MembershipID scalar.ID
	// Season is nil for the most recently published season.
	Season *string
	Page   PageRequest
}

type rankingSeason struct {
	ID       int64
	RowCount int
}

type rankingRow struct {
	SeasonID     int64
	RowIndex     int
	MembershipID *scalar.ID
	PlayerRank   int
	Points       float64
}

// ListRankings returns a page of a leaderboard. A season that is not published has no rows.
func (s *Store) ListRankings(ctx context.Context, query RankingQuery) (memberapi.RankingPage, error) {
	seasons, err := selectRows[string](ctx, s.db, `
		SELECT season FROM ranking_seasons WHERE club_id = ? ORDER BY published_at DESC, id DESC LIMIT ?`, query.ClubID, maxSeasonCount)
	if err != nil {
		return memberapi.RankingPage{}, err
	}
	result := memberapi.RankingPage{Items: []memberapi.RankingRow{}, Season: query.Season, Seasons: seasons}
	if result.Season == nil && len(seasons) > 0 {
		result.Season = &seasons[0]
	}
	season, err := findRow[rankingSeason](ctx, s.db, `
		SELECT id, row_count FROM ranking_seasons WHERE club_id = ? AND season = ?`, query.ClubID, result.Season)
	if err != nil || season == nil {
		return result, err
	}
	result.TotalCount = season.RowCount

	const seasonQuery = rankingQuery + ` WHERE r.season_id = ?`
	order := keyset[memberapi.RankingRow]{
		columns: []string{"r.row_index"},
		getKey:  func(row *memberapi.RankingRow) []any { return []any{&row.Index} },
	}
	if result.Items, result.NextCursor, err = selectPage(ctx, s.db, order, query.Page, seasonQuery, query.ProfileID, season.ID); err != nil {
		return result, err
	}
	result.MyRow, err = findRow[memberapi.RankingRow](ctx, s.db, seasonQuery+` AND r.membership_id = ?`,
		query.ProfileID, season.ID, query.MembershipID)
	if err != nil || result.MyRow == nil {
		return result, err
	}
	result.NextRankRow, err = findRow[memberapi.RankingRow](ctx, s.db, seasonQuery+`
		AND r.row_index < ? AND r.player_rank < ? ORDER BY r.row_index DESC LIMIT 1`,
		query.ProfileID, season.ID, result.MyRow.Index, result.MyRow.Rank)
	return result, err
}

// PutRankings replaces a season's leaderboard, and returns it with each unknown profile set to nil.
func (s *Store) PutRankings(ctx context.Context, clubID scalar.ID, input platformapi.RankingsInput) (platformapi.Rankings, error) {
	profileIDs := make([]*scalar.ID, len(input.Rows))
	for index, row := range input.Rows {
		profileIDs[index] = row.ProfileID
	}
	var membershipIDs []*scalar.ID
	err := s.runTransaction(ctx, func(tx *sqlx.Tx) (err error) {
		if err := lockClub(ctx, tx, clubID); err != nil {
			return err
		}
		if membershipIDs, err = resolvePlayers(ctx, tx, clubID, profileIDs); err != nil {
			return err
		}
		rows := make([]rankingRow, len(input.Rows))
		for index, row := range input.Rows {
			rows[index] = rankingRow{MembershipID: membershipIDs[index], PlayerRank: *row.Rank, Points: *row.Points}
		}
		slices.SortStableFunc(rows, func(a, b rankingRow) int { return cmp.Compare(a.PlayerRank, b.PlayerRank) })
		return s.replaceSeason(ctx, tx, clubID, input.Season, rows)
	})
	rankings := platformapi.Rankings{ClubID: clubID, Season: string(input.Season), Rows: slices.Clone(input.Rows)}
	for index, membershipID := range membershipIDs {
		if membershipID == nil {
			rankings.Rows[index].ProfileID = nil
		}
	}
	return rankings, err
}

// replaceSeason skips an unchanged season, so republishing it does not make it the default.
func (s *Store) replaceSeason(ctx context.Context, tx *sqlx.Tx, clubID scalar.ID, season scalar.Text, rows []rankingRow) error {
	storedRows, err := selectRows[rankingRow](ctx, tx, `
		SELECT r.membership_id, r.player_rank, r.points FROM ranking_seasons s JOIN ranking_rows r ON r.season_id = s.id
		WHERE s.club_id = ? AND s.season = ? ORDER BY r.row_index`, clubID, season)
	if err != nil || reflect.DeepEqual(storedRows, rows) {
		return err
	}
	_, err = tx.ExecContext(ctx, `DELETE FROM ranking_seasons WHERE club_id = ? AND season = ?`, clubID, season)
	if err != nil || len(rows) == 0 {
		return err
	}
	inserted, err := tx.ExecContext(ctx, `
		INSERT INTO ranking_seasons (club_id, season, row_count, published_at) VALUES (?, ?, ?, ?)`, clubID, season, len(rows), s.now())
	if err != nil {
		return err
	}
	seasonID, err := inserted.LastInsertId()
	if err != nil {
		return err
	}
	for index := range rows {
		rows[index].SeasonID, rows[index].RowIndex = seasonID, index
	}
	return insertRows(ctx, tx, `
		INSERT INTO ranking_rows (season_id, row_index, membership_id, player_rank, points)
		VALUES (:season_id, :row_index, :membership_id, :player_rank, :points)`, rows)
}
