package seed

import "time"

// structure is a blind structure with a break after every levelsPerBreak levels.
type structure struct {
	name           string
	startingStack  int
	levelMinutes   int
	levelsPerBreak int
	// smallBlinds has one element for each playing level. The big blind is twice the small blind.
	smallBlinds []int
	anteType    string
}

type level struct {
	duration   time.Duration
	smallBlind int // 0 for a break.
	ante       int
	note       string
}

const (
	breakDuration = 10 * time.Minute
	// Late registration closes, and the ante starts, when the first break ends.
	levelsBeforeFirstBreak = 3
)

var (
	smallBlinds = []int{
		25, 50, 100, 150, 200, 300, 400, 500, 600, 800, 1000, 1250, 1500, 2000, 2500, 3000, 4000, 5000,
		6000, 8000, 10_000, 12_500, 15_000, 20_000, 25_000, 30_000, 40_000, 50_000, 60_000, 80_000,
	}

	standardStructure = structure{
		name: "Standard 20 min", startingStack: 20_000, levelMinutes: 20, levelsPerBreak: 4,
		smallBlinds: smallBlinds[:16], anteType: "bigBlind",
	}
	deepstackStructure = structure{
		name: "Deepstack 20 min", startingStack: 30_000, levelMinutes: 20, levelsPerBreak: 4,
		smallBlinds: smallBlinds, anteType: "bigBlind",
	}
	turboStructure = structure{
		name: "Turbo 10 min", startingStack: 10_000, levelMinutes: 10, levelsPerBreak: 6,
		smallBlinds: smallBlinds[:15], anteType: "standard",
	}
	marathonStructure = structure{
		name: "Championship marathon with 90 minute levels", startingStack: 5_000_000, levelMinutes: 90, levelsPerBreak: 2,
		smallBlinds: []int{25_000, 50_000, 75_000, 100_000, 125_000, 150_000, 200_000, 250_000, 300_000, 400_000},
		anteType:    "bigBlind",
	}
)

func (st structure) buildLevels() []level {
	var levels []level
	for index, smallBlind := range st.smallBlinds {
		playingLevel := level{duration: time.Duration(st.levelMinutes) * time.Minute, smallBlind: smallBlind}
		if countSinceFirstBreak := index - levelsBeforeFirstBreak; countSinceFirstBreak >= 0 {
			if countSinceFirstBreak%st.levelsPerBreak == 0 {
				levels = append(levels, level{duration: breakDuration})
			}
			playingLevel.ante = smallBlind / 5
			if st.anteType == "bigBlind" {
				playingLevel.ante = 2 * smallBlind
			}
		}
		levels = append(levels, playingLevel)
	}
	levels[levelsBeforeFirstBreak].note = "color up"
	return levels
}

func (s *seeder) addLevels(tournamentID string, st structure) {
	var rows []row
	for index, l := range st.buildLevels() {
		kind := "level"
		if l.smallBlind == 0 {
			kind = "break"
		}
		rows = append(rows, row{
			"id":            deriveID("level", tournamentID, index),
			"tournament_id": tournamentID,
			"level_index":   index,
			"kind":          kind,
			"duration_sec":  int(l.duration.Seconds()),
			"small_blind":   toNullable(l.smallBlind),
			"big_blind":     toNullable(2 * l.smallBlind),
			"ante":          toNullable(l.ante),
			"note":          toNullable(l.note),
		})
	}
	s.insertRows("levels", rows...)
}
