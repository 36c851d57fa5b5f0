package seed

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"time"
)

// simulatePlacements returns the players of one tournament, from first to last.
func (s *seeder) simulatePlacements(c *club) []member {
	fieldSize := len(c.members)*2/5 + s.random.IntN(8)
	return s.shuffleMembers(s.shuffleMembers(c.members, 0.5)[:fieldSize], 0.4)
}

// calculatePoints returns the ranking points for a position, in steps of 0.5.
func calculatePoints(position, fieldSize int) float64 {
	return math.Round(14*math.Sqrt(float64(fieldSize)/float64(position))) / 2
}

func addPoints(seasonPoints map[member]float64, placements []member) {
	for index, m := range placements {
		seasonPoints[m] += calculatePoints(index+1, len(placements))
	}
}

func (s *seeder) addResults(c *club, tournamentID string, startsAt time.Time, placements []member) {
	var rows []row
	for index, m := range placements {
		rows = append(rows, row{
			"id":            deriveID("result", tournamentID, index),
			"tournament_id": tournamentID,
			"starts_at":     startsAt,
			"row_index":     index,
			"membership_id": c.getMembershipID(m),
			"position":      index + 1,
			"field_size":    len(placements),
			"points":        calculatePoints(index+1, len(placements)),
		})
	}
	s.insertRows("results", rows...)
}

// addRankings adds the current season from seasonPoints, and a simulated previous season.
func (s *seeder) addRankings(c *club, seasonPoints map[member]float64) {
	if len(seasonPoints) == 0 {
		return
	}
	previousPoints := map[member]float64{}
	for range 40 {
		addPoints(previousPoints, s.simulatePlacements(c))
	}
	// A season runs from August to July.
	startYear := s.getDayTime(0, 0, 0).AddDate(0, -7, 0).Year()
	s.addSeason(c, startYear-1, previousPoints, time.Date(startYear, time.June, 20, 12, 0, 0, 0, time.UTC))
	s.addSeason(c, startYear, seasonPoints, s.now)
}

func (s *seeder) addSeason(c *club, startYear int, points map[member]float64, publishedAt time.Time) {
	seasonID := slices.Index(clubs, c)*10_000 + startYear
	s.insertRows("ranking_seasons", row{
		"id":           seasonID,
		"club_id":      c.getID(),
		"season":       fmt.Sprintf("%d/%02d", startYear, (startYear+1)%100),
		"row_count":    len(c.members),
		"published_at": publishedAt,
	})

	standings := slices.SortedStableFunc(slices.Values(c.members), func(a, b member) int {
		return cmp.Compare(points[b], points[a])
	})
	var rows []row
	for index, m := range standings {
		firstTiedIndex := slices.IndexFunc(standings, func(other member) bool { return points[other] == points[m] })
		rows = append(rows, row{
			"season_id":     seasonID,
			"row_index":     index,
			"membership_id": c.getMembershipID(m),
			"player_rank":   firstTiedIndex + 1,
			"points":        points[m],
		})
	}
	s.insertRows("ranking_rows", rows...)
}
