package seed

import (
	"cmp"
	"slices"
	"time"
)

const upcomingWeekCount = 3

type tournament struct {
	title       string
	startsAt    time.Time
	structure   structure
	status      string
	description string
	attendees   []member
}

// weeklyTournament is titled with its weekday followed by its format.
type weeklyTournament struct {
	weekday     time.Weekday
	hour        int
	format      string
	structure   structure
	description string
}

type cashNight struct {
	startsAt time.Time
	// duration is 0 if the night has no published end.
	duration    time.Duration
	games       []string
	status      string
	description string
	attendees   []member
}

type weeklyCashNight struct {
	weekday time.Weekday
	hour    int
	cashNight
}

var (
	tuesdayDeepstack = weeklyTournament{time.Tuesday, 19, "Deepstack", deepstackStructure, "Plenty of chips and plenty of play. Doors open at 18:15."}
	thursdayClassic  = weeklyTournament{time.Thursday, 18, "Classic", standardStructure, "Our weekly league night. New members are welcome."}
	fridayFreezeout  = weeklyTournament{time.Friday, 19, "Freezeout", standardStructure, ""}
	sundayTurbo      = weeklyTournament{time.Sunday, 16, "Turbo", turboStructure, "Short levels, home in time for dinner."}
	saturdayMarathon = weeklyTournament{time.Saturday, 11, "Championship Marathon for Nordmøre and Romsdal", marathonStructure, ""}

	wednesdayHoldem = weeklyCashNight{time.Wednesday, 18, cashNight{
		duration: 5 * time.Hour, games: []string{"No-Limit Hold’em"},
		description: "A relaxed evening with a table for beginners.",
	}}
	saturdayMixedGames = weeklyCashNight{time.Saturday, 19, cashNight{
		games: []string{"No-Limit Hold’em", "Pot-Limit Omaha", "Dealer’s Choice"},
	}}
)

// addSchedule adds the club's weekly events, with the results and rankings of the past ones.
func (s *seeder) addSchedule(c *club) {
	seasonPoints := map[member]float64{}
	for week := -c.historyWeekCount; week < 0; week++ {
		for _, weekly := range c.weeklyTournaments {
			placements := s.simulatePlacements(c)
			finished := s.buildOccurrence(weekly, week, "finished", placements)
			s.addResults(c, s.addTournament(c, finished), finished.startsAt, placements)
			addPoints(seasonPoints, placements)
		}
		for _, weekly := range c.weeklyCashNights {
			s.addWeeklyCashNight(c, weekly, week, "ended", s.pickMembers(c, len(c.members)/4))
		}
	}
	s.addRankings(c, seasonPoints)

	for week := 1; week <= upcomingWeekCount; week++ {
		for _, weekly := range c.weeklyTournaments {
			status, attendees := "scheduled", s.pickMembers(c, len(c.members)/(2*week+2)+s.random.IntN(4))
			if week == 1 && weekly.weekday != time.Sunday {
				status = "registering"
			}
			if week == 1 && weekly.weekday == time.Friday && c == oslo {
				attendees = append(s.pickMembers(c, 23), ingrid)
			}
			s.addTournament(c, s.buildOccurrence(weekly, week, status, attendees))
		}
		for _, weekly := range c.weeklyCashNights {
			s.addWeeklyCashNight(c, weekly, week, "planned", s.pickMembers(c, len(c.members)/(3*week+3)+s.random.IntN(3)))
		}
	}
}

func (s *seeder) buildOccurrence(weekly weeklyTournament, week int, status string, attendees []member) tournament {
	return tournament{
		title:       weekly.weekday.String() + " " + weekly.format,
		startsAt:    s.getWeekdayTime(weekly.weekday, week, weekly.hour),
		structure:   weekly.structure,
		status:      status,
		description: weekly.description,
		attendees:   attendees,
	}
}

func (s *seeder) addWeeklyCashNight(c *club, weekly weeklyCashNight, week int, status string, attendees []member) {
	night := weekly.cashNight
	night.startsAt = s.getWeekdayTime(weekly.weekday, week, weekly.hour)
	night.status, night.attendees = status, attendees
	s.addCashNight(c, night)
}

func (s *seeder) addSpecialEvents() {
	s.addTournament(oslo, tournament{
		title: "Omaha Night", startsAt: s.getWeekdayTime(time.Thursday, 2, 19), structure: deepstackStructure,
		status: "cancelled", description: "Cancelled while the ventilation is replaced. We will find a new date.",
	})
	s.addTournament(oslo, tournament{
		title: "Club Championship", startsAt: s.getWeekdayTime(time.Saturday, 4, 12), structure: deepstackStructure,
		status: "scheduled", attendees: append(s.pickMembers(oslo, 36), ingrid, kari),
		description: "The biggest day of the season, with double ranking points. Lunch is served in the second break.",
	})
	s.addCashNight(oslo, cashNight{
		startsAt: s.now.Add(-time.Hour).Truncate(30 * time.Minute), games: []string{"No-Limit Hold’em", "Pot-Limit Omaha"},
		status: "ongoing", description: "Two tables are open in the back room.", attendees: s.pickMembers(oslo, 13),
	})
	s.addCashNight(oslo, cashNight{
		startsAt: s.getWeekdayTime(time.Thursday, 2, 21), games: []string{"Pot-Limit Omaha"}, status: "cancelled",
	})
}

// addTournament returns the tournament's ID.
func (s *seeder) addTournament(c *club, t tournament) string {
	id := deriveID("tournament", c.name, t.title, t.startsAt.Unix(), t.status)
	s.insertRows("tournaments", row{
		"id":                          id,
		"club_id":                     c.getID(),
		"title":                       t.title,
		"starts_at":                   t.startsAt,
		"structure_name":              t.structure.name,
		"status":                      t.status,
		"description":                 toNullable(t.description),
		"starting_stack":              t.structure.startingStack,
		"late_registration_end_index": levelsBeforeFirstBreak,
		"ante_type":                   t.structure.anteType,
	})
	s.addLevels(id, t.structure)
	s.addAttendance(c, "tournament", id, t.attendees)
	return id
}

func (s *seeder) addCashNight(c *club, night cashNight) {
	id := deriveID("cash night", c.name, night.startsAt.Unix(), night.status)
	var endsAt any
	if night.duration > 0 {
		endsAt = night.startsAt.Add(night.duration)
	}
	s.insertRows("cash_nights", row{
		"id":          id,
		"club_id":     c.getID(),
		"starts_at":   night.startsAt,
		"ends_at":     endsAt,
		"games":       s.encodeList(night.games),
		"status":      night.status,
		"description": toNullable(night.description),
	})
	s.addAttendance(c, "cash", id, night.attendees)
}

func (s *seeder) addAttendance(c *club, eventType, eventID string, attendees []member) {
	var rows []row
	for _, m := range attendees {
		rows = append(rows, row{
			"event_type":    eventType,
			"event_id":      eventID,
			"membership_id": c.getMembershipID(m),
			"created_at":    s.getDayTime(-7*c.historyWeekCount-1, 12, len(rows)),
		})
	}
	s.insertRows("attendance", rows...)
}

// pickMembers returns count random members of the club. It picks no member with
// a login, so that what those see as their own signals and votes is scripted.
func (s *seeder) pickMembers(c *club, count int) []member {
	candidates := slices.DeleteFunc(slices.Clone(c.members), func(m member) bool { return m.login != "" })
	return s.shuffleMembers(candidates, 0)[:min(count, len(candidates))]
}

// shuffleMembers returns members in random order. A greater skillWeight moves
// skilled members further toward the front.
func (s *seeder) shuffleMembers(members []member, skillWeight float64) []member {
	scores := map[member]float64{}
	for _, m := range members {
		scores[m] = s.random.Float64() + skillWeight*m.skill
	}
	return slices.SortedFunc(slices.Values(members), func(a, b member) int { return cmp.Compare(scores[b], scores[a]) })
}
