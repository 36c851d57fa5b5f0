package store

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

// resolvePlayers returns the membership for each profile of published rows, or nil for a profile that
// has none in the club. The shared lock keeps those accounts from being deleted before tx commits.
func resolvePlayers(ctx context.Context, tx *sqlx.Tx, clubID scalar.ID, profileIDs []*scalar.ID) ([]*scalar.ID, error) {
	rowIndexes := map[scalar.ID]int{}
	for index, profileID := range profileIDs {
		if profileID == nil {
			continue
		}
		if _, isDuplicate := rowIndexes[*profileID]; isDuplicate {
			field := fmt.Sprintf("rows[%d].profileId", index)
			return nil, problem.NewFieldError(field, memberapi.FieldErrorCodeDuplicate, field+" repeats an earlier row's")
		}
		rowIndexes[*profileID] = index
	}
	memberships, err := selectRowsIn[struct{ ID, ProfileID scalar.ID }](ctx, tx, `
		SELECT id, profile_id FROM memberships FORCE INDEX (by_profile) WHERE club_id = ? AND profile_id IN (?) LOCK IN SHARE MODE`,
		slices.Collect(maps.Keys(rowIndexes)), clubID)
	membershipIDs := make([]*scalar.ID, len(profileIDs))
	for _, membership := range memberships {
		membershipIDs[rowIndexes[membership.ProfileID]] = &membership.ID
	}
	return membershipIDs, err
}
