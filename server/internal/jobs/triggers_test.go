package jobs_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/internal/push"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

type triggerCase struct {
	name string
	// cause fires the trigger, and returns the expected target ID, or the zero ID for none.
	cause      func(s *scenario) scalar.ID
	recipients []string
	category   push.Category
	target     push.Target
	body       string
}

var (
	activeMembers = []string{"attendee", "bystander"}
	attendee      = []string{"attendee"}
	applicant     = []string{"applicant"}
)

var triggerCases = []triggerCase{
	{
		"new tournament", func(s *scenario) scalar.ID { return s.CreateTournament(s.club.ID).ID },
		activeMembers, push.CategorySchedule, push.TargetTournament, "New tournament: Fredagsturnering",
	}, {
		"new cash night", func(s *scenario) scalar.ID { return s.CreateCashNight(s.club.ID).ID },
		activeMembers, push.CategorySchedule, push.TargetCashNight, "A new cash game night is on the schedule.",
	}, {
		"batch of new events", func(s *scenario) scalar.ID {
			s.CreateTournament(s.club.ID)
			s.CreateTournament(s.club.ID)
			s.CreateCashNight(s.club.ID)
			return scalar.ID{}
		},
		activeMembers, push.CategorySchedule, push.TargetSchedule, "New events are on the schedule.",
	}, {
		"tournament moved", func(s *scenario) scalar.ID {
			return s.putTournament(object{"startsAt": tournamentStart.Add(time.Hour)})
		},
		attendee, push.CategorySchedule, push.TargetTournament, "Fredagsturnering has a new start time.",
	}, {
		"cash night moved", func(s *scenario) scalar.ID { return s.putCashNight(object{"startsAt": cashNightStart.Add(time.Hour)}) },
		attendee, push.CategorySchedule, push.TargetCashNight, "The cash game night you are coming to has a new start time.",
	}, {
		"tournament cancelled", func(s *scenario) scalar.ID { return s.putTournament(object{"status": "cancelled"}) },
		attendee, push.CategorySchedule, push.TargetTournament, "Fredagsturnering is cancelled.",
	}, {
		"cash night cancelled", func(s *scenario) scalar.ID { return s.putCashNight(object{"status": "cancelled"}) },
		attendee, push.CategorySchedule, push.TargetCashNight, "The cash game night you were coming to is cancelled.",
	}, {
		"tournament reminder", func(s *scenario) scalar.ID {
			s.advanceToReminder(tournamentStart)
			return s.tournamentID
		},
		attendee, push.CategorySchedule, push.TargetTournament, "Reminder: Fredagsturnering starts within 3 hours.",
	}, {
		"cash night reminder", func(s *scenario) scalar.ID {
			s.advanceToReminder(cashNightStart)
			return s.cashNightID
		},
		attendee, push.CategorySchedule, push.TargetCashNight, "Reminder: the cash game night starts within 3 hours.",
	}, {
		"tournament started", func(s *scenario) scalar.ID { return s.putTournament(object{"status": "running"}) },
		attendee, push.CategoryLive, push.TargetLive, "Fredagsturnering has started. Follow the clock live.",
	}, {
		"results published", (*scenario).publishResults,
		attendee, push.CategorySchedule, push.TargetResults, "The results from Fredagsturnering are ready.",
	}, {
		"post published", func(s *scenario) scalar.ID { return s.CreatePost(s.club.ID).ID },
		activeMembers, push.CategoryNews, push.TargetNews, "New post: Nye lokaler",
	}, {
		"club message", func(s *scenario) scalar.ID {
			for _, name := range signalledMembers {
				s.Platform.SendMessage(s.members[name].Membership.ThreadID, "Privat tekst")
			}
			return s.members["attendee"].Membership.ThreadID
		},
		attendee, push.CategoryMessages, push.TargetThread, "You have a new message from the club.",
	}, {
		"application approved", func(s *scenario) scalar.ID { return s.decideApplication(memberapi.ApplicationStatusApproved) },
		applicant, push.CategoryApplication, push.TargetApplication, "Your application is approved. Welcome to the club!",
	}, {
		"application rejected", func(s *scenario) scalar.ID { return s.decideApplication(memberapi.ApplicationStatusRejected) },
		applicant, push.CategoryApplication, push.TargetApplication, "The club has answered your application.",
	},
}

func TestTriggers(t *testing.T) {
	t.Parallel()
	for _, trigger := range triggerCases {
		t.Run(trigger.name, func(t *testing.T) {
			t.Parallel()
			s := startScenario(t, trigger.category)
			expectedData := push.Data{Category: trigger.category, ClubID: s.club.ID.String(), Target: trigger.target}
			if targetID := trigger.cause(s); targetID != (scalar.ID{}) {
				expectedData.TargetID = new(targetID.String())
			}

			pushes := s.collectPushes()

			t.Run("reaches its recipients", func(t *testing.T) {
				assert.Subset(t, listTokens(pushes), trigger.recipients)
			})
			t.Run("reaches nobody else, and nobody twice", func(t *testing.T) {
				assert.Subset(t, trigger.recipients, listTokens(pushes))
				assert.Len(t, pushes, len(trigger.recipients))
			})
			t.Run("names the club and the item", func(t *testing.T) {
				require.NotEmpty(t, pushes)
				assert.Equal(t, s.club.Name, pushes[0].Title)
				assert.Equal(t, trigger.body, pushes[0].Body)
				assert.Equal(t, expectedData, pushes[0].Data)
			})
		})
	}
}

func TestChangesThatSendNothing(t *testing.T) {
	t.Parallel()
	lastWeek := servertest.StartTime.AddDate(0, 0, -7)
	causes := map[string]func(s *scenario){
		"republished tournament": func(s *scenario) { s.putTournament(nil) },
		"republished cash night": func(s *scenario) { s.putCashNight(nil) },
		"imported tournament":    func(s *scenario) { s.CreateTournament(s.club.ID, object{"startsAt": lastWeek}) },
		"imported post":          func(s *scenario) { s.CreatePost(s.club.ID, object{"publishedAt": lastWeek}) },
		"scheduled post":         func(s *scenario) { s.CreatePost(s.club.ID, object{"publishedAt": tournamentStart}) },
		"member's own message": func(s *scenario) {
			s.members["bystander"].SendMessage(s.members["bystander"].Membership.ThreadID, "Hei")
		},
		"results of a club without rankings": func(s *scenario) {
			s.PutClub(s.club.ID, object{"publishesRankings": false})
			s.publishResults()
		},
	}
	for name, cause := range causes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			s := startScenario(t, push.CategorySchedule)

			cause(s)

			assert.Empty(t, s.collectPushes())
		})
	}
}
