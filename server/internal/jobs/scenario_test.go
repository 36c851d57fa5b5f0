package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/push"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

var (
	tournamentStart = servertest.StartTime.Add(24 * time.Hour)
	cashNightStart  = servertest.StartTime.Add(48 * time.Hour)
)

// scenario is a club with a tournament and a cash night, and one member of each kind. A member's
// push token is their key in members.
type scenario struct {
	*servertest.Server
	t            *testing.T
	club         platformapi.Club
	tournamentID scalar.ID
	cashNightID  scalar.ID
	members      map[string]*servertest.Member
}

// signalledMembers have signalled attendance for both events. "bystander" has not.
var signalledMembers = []string{"attendee", "opted out", "suspended", "former"}

// startScenario turns off only category for "opted out", and all other categories for "attendee".
func startScenario(t *testing.T, category push.Category) *scenario {
	t.Helper()
	server := servertest.Start(t, servertest.WithJobs)
	club := server.CreateClub()
	s := &scenario{
		Server:       server,
		t:            t,
		club:         club,
		tournamentID: server.CreateTournament(club.ID, object{"startsAt": tournamentStart}).ID,
		cashNightID:  server.CreateCashNight(club.ID, object{"startsAt": cashNightStart}).ID,
		members:      map[string]*servertest.Member{"bystander": server.AddMember(club), "other club": server.AddMember(server.CreateClub())},
	}
	for _, name := range signalledMembers {
		s.members[name] = server.AddMember(club)
		s.members[name].PutAttendance(memberapi.EventTypeTournament, s.tournamentID, true).RequireStatus(http.StatusOK)
		s.members[name].PutAttendance(memberapi.EventTypeCash, s.cashNightID, true).RequireStatus(http.StatusOK)
	}
	setPreferences(s.members["attendee"], func(other push.Category) bool { return other == category })
	setPreferences(s.members["opted out"], func(other push.Category) bool { return other != category })
	server.SetMembershipStatus(s.members["suspended"].Membership.ID, memberapi.MembershipStatusSuspended)
	s.members["former"].Leave()

	// The devices come last, so that the push for the two events reaches nobody.
	s.collectPushes()
	for name, member := range s.members {
		member.RegisterDevice(name)
	}
	return s
}

// collectPushes lets the batch window for new events pass, and returns all pushes sent so far.
func (s *scenario) collectPushes() []push.Notification {
	s.Clock.Advance(time.Minute)
	s.WaitUntilJobsDone()
	return s.Pushes.List()
}

func (s *scenario) putTournament(override object) scalar.ID {
	return s.PutTournament(s.tournamentID, s.club.ID, object{"startsAt": tournamentStart}, override).ID
}

func (s *scenario) putCashNight(override object) scalar.ID {
	return s.PutCashNight(s.cashNightID, s.club.ID, object{"startsAt": cashNightStart}, override).ID
}

func (s *scenario) publishResults() scalar.ID {
	s.putTournament(object{"status": "finished"})
	var rows []object
	for index, name := range signalledMembers {
		rows = append(rows, object{"profileId": s.members[name].Profile.ID, "position": index + 1})
	}
	s.Platform.Put("/tournaments/"+s.tournamentID.String()+"/results", object{"fieldSize": 9, "rows": rows}).RequireStatus(http.StatusOK)
	return s.tournamentID
}

// decideApplication decides the application of "applicant", who has turned off every category.
func (s *scenario) decideApplication(status memberapi.ApplicationStatus) scalar.ID {
	applicant := s.SignUp()
	applicant.RegisterDevice("applicant")
	setPreferences(applicant, func(push.Category) bool { return false })
	s.members["other club"].Apply(s.club.ID)
	id := applicant.Apply(s.club.ID).ID
	s.Platform.Patch("/applications/"+id.String(), object{"status": status}).RequireStatus(http.StatusOK)
	return id
}

// advanceToReminder moves the clock to 3 hours before startsAt, and waits for the reminder's job.
func (s *scenario) advanceToReminder(startsAt time.Time) {
	s.Clock.Set(startsAt.Add(-3 * time.Hour))
	servertest.WaitUntil(s.t, "the reminder is scheduled", func() bool {
		return len(s.QueryRows(`SELECT 1 FROM reminders WHERE starts_at = ?`, startsAt)) > 0
	})
}

func setPreferences(member *servertest.Member, isEnabled func(push.Category) bool) {
	member.Put("/me/notification-preferences", memberapi.NotificationPreferences{
		Schedule: isEnabled(push.CategorySchedule),
		Live:     isEnabled(push.CategoryLive),
		News:     isEnabled(push.CategoryNews),
		Messages: isEnabled(push.CategoryMessages),
	}).RequireStatus(http.StatusOK)
}

func listTokens(notifications []push.Notification) []string {
	var tokens []string
	for _, notification := range notifications {
		tokens = append(tokens, notification.Token)
	}
	return tokens
}
