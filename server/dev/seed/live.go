package seed

import "time"

// liveTournament is under way, with remaining time left of the level at levelIndex.
type liveTournament struct {
	format      string
	structure   structure
	levelIndex  int
	remaining   time.Duration
	isPaused    bool
	attendees   []member
	playerCount int
}

func (s *seeder) addLiveTournaments() {
	s.addLiveTournament(oslo, liveTournament{
		format: "Deepstack", structure: deepstackStructure, levelIndex: 6, remaining: 12 * time.Minute,
		attendees: append(s.pickMembers(oslo, 23), ingrid), playerCount: 18,
	})
	s.addLiveTournament(kristiansund, liveTournament{
		format: "Grand Championship Marathon, Final Day", structure: marathonStructure, levelIndex: 4, remaining: 85 * time.Minute,
		attendees: append(s.pickMembers(kristiansund, 19), alexandra), playerCount: 11,
	})
	s.addLiveTournament(kristiansund, liveTournament{
		format: "Second Chance", structure: turboStructure, levelIndex: 1, remaining: 432 * time.Second, isPaused: true,
		attendees: s.pickMembers(kristiansund, 9), playerCount: 9,
	})
}

func (s *seeder) addLiveTournament(c *club, live liveTournament) {
	levels := live.structure.buildLevels()
	levelStartedAt := s.now.Add(live.remaining - levels[live.levelIndex].duration)
	startsAt := levelStartedAt
	for _, playedLevel := range levels[:live.levelIndex] {
		startsAt = startsAt.Add(-playedLevel.duration)
	}
	startsAt = startsAt.Truncate(15 * time.Minute)

	status, pausedRemainingSec := "running", 0
	if live.isPaused {
		status, pausedRemainingSec = "paused", int(live.remaining.Seconds())
	}
	tournamentID := s.addTournament(c, tournament{
		title:     startsAt.Weekday().String() + " " + live.format,
		startsAt:  startsAt,
		structure: live.structure,
		status:    status,
		attendees: live.attendees,
	})
	s.insertRows("clock_states", row{
		"tournament_id":          tournamentID,
		"current_level_index":    live.levelIndex,
		"level_started_at":       levelStartedAt,
		"paused_remaining_sec":   toNullable(pausedRemainingSec),
		"updated_at":             s.now,
		"entry_count":            len(live.attendees),
		"remaining_player_count": live.playerCount,
		"total_chip_count":       len(live.attendees) * live.structure.startingStack,
	})
}
