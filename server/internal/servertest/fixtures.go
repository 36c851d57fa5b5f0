package servertest

import (
	"crypto/rand"
	"maps"
	"net/http"
	"time"

	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
	"klover/server/internal/store"
)

// Member is a signed-in account.
type Member struct {
	*Client
	IDToken string
	Profile memberapi.Profile
	// Membership is the one from the latest call to Join.
	Membership memberapi.Membership
}

// Merge returns a copy of base with the fields of each override.
func Merge(base Object, overrides ...Object) Object {
	merged := maps.Clone(base)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	return merged
}

// NewClubInput returns a valid body for a listed club that publishes rankings.
func NewClubInput(overrides ...Object) Object {
	return Merge(Object{
		"name": "Bjørvika Pokerklubb", "city": "Oslo", "lat": 59.91, "lng": 10.75,
		"listedOnMap": true, "publishesRankings": true, "inviteCode": rand.Text()[:8],
	}, overrides...)
}

// NewTournamentInput returns a valid body for a scheduled tournament, one day after StartTime.
func NewTournamentInput(clubID scalar.ID, overrides ...Object) Object {
	return Merge(Object{
		"clubId": clubID, "title": "Fredagsturnering", "structureName": "Deepstack", "status": "scheduled",
		"startsAt": StartTime.Add(24 * time.Hour),
		"levels": []Object{
			{"kind": "level", "durationSec": 600, "smallBlind": 25, "bigBlind": 50},
			{"kind": "break", "durationSec": 300},
			{"kind": "level", "durationSec": 600, "smallBlind": 50, "bigBlind": 100, "ante": 100},
		},
	}, overrides...)
}

// NewCashNightInput returns a valid body for a planned cash night, one day after StartTime.
func NewCashNightInput(clubID scalar.ID, overrides ...Object) Object {
	return Merge(Object{
		"clubId": clubID, "startsAt": StartTime.Add(24 * time.Hour), "games": []string{"Texas Hold'em"}, "status": "planned",
	}, overrides...)
}

// NewClockInput returns a valid body for a clock whose first level started at now.
func NewClockInput(now time.Time, overrides ...Object) Object {
	return Merge(Object{"currentLevelIndex": 0, "levelStartedAt": now, "updatedAt": now}, overrides...)
}

// CreateClub publishes a new club.
func (s *Server) CreateClub(overrides ...Object) platformapi.Club {
	s.t.Helper()
	return s.PutClub(scalar.NewID(), overrides...)
}

// PutClub publishes the club with id.
func (s *Server) PutClub(id scalar.ID, overrides ...Object) platformapi.Club {
	s.t.Helper()
	return Decode[platformapi.Club](s.Platform.Put("/clubs/"+id.String(), NewClubInput(overrides...)))
}

// CreateTournament publishes a new tournament.
func (s *Server) CreateTournament(clubID scalar.ID, overrides ...Object) platformapi.Tournament {
	s.t.Helper()
	return s.PutTournament(scalar.NewID(), clubID, overrides...)
}

// PutTournament publishes the tournament with id.
func (s *Server) PutTournament(id, clubID scalar.ID, overrides ...Object) platformapi.Tournament {
	s.t.Helper()
	return Decode[platformapi.Tournament](s.Platform.Put("/tournaments/"+id.String(), NewTournamentInput(clubID, overrides...)))
}

// CreateCashNight publishes a new cash night.
func (s *Server) CreateCashNight(clubID scalar.ID, overrides ...Object) platformapi.CashNight {
	s.t.Helper()
	return s.PutCashNight(scalar.NewID(), clubID, overrides...)
}

// PutCashNight publishes the cash night with id.
func (s *Server) PutCashNight(id, clubID scalar.ID, overrides ...Object) platformapi.CashNight {
	s.t.Helper()
	return Decode[platformapi.CashNight](s.Platform.Put("/cash-nights/"+id.String(), NewCashNightInput(clubID, overrides...)))
}

// PutClock publishes a clock state at the current time, and returns the stored one.
func (s *Server) PutClock(tournamentID scalar.ID, overrides ...Object) memberapi.ClockState {
	s.t.Helper()
	return Decode[memberapi.ClockState](s.Platform.Put("/tournaments/"+tournamentID.String()+"/clock", NewClockInput(s.Clock.Now(), overrides...)))
}

// SetMembershipStatus changes a membership through the platform API.
func (s *Server) SetMembershipStatus(id scalar.ID, status memberapi.MembershipStatus) platformapi.Membership {
	s.t.Helper()
	return Decode[platformapi.Membership](s.Platform.Patch("/memberships/"+id.String(), Object{"status": status}))
}

// SignUp creates an adult's profile, with no name and no membership.
func (s *Server) SignUp() *Member {
	s.t.Helper()
	return s.SignIn(IDTokenPrefix + rand.Text())
}

// SignIn starts a session for idToken, and creates its profile if there is none.
func (s *Server) SignIn(idToken string) *Member {
	s.t.Helper()
	result := Decode[memberapi.SignInResult](s.NewClient("").Post("/auth/google", Object{"idToken": idToken, "birthDate": "1990-05-17"}))
	return &Member{Client: s.NewClient(result.Token), IDToken: idToken, Profile: result.Profile}
}

// AddMember creates a profile with an active membership in club.
func (s *Server) AddMember(club platformapi.Club) *Member {
	s.t.Helper()
	member := s.SignUp()
	member.Join(club)
	return member
}

// Join joins club by its invitation code.
func (m *Member) Join(club platformapi.Club) memberapi.Membership {
	m.server.t.Helper()
	m.Membership = Decode[memberapi.Membership](m.Post("/memberships/join", Object{"code": club.InviteCode}))
	return m.Membership
}

// Leave ends m.Membership.
func (m *Member) Leave() {
	m.server.t.Helper()
	m.Delete("/memberships/" + m.Membership.ID.String()).RequireStatus(http.StatusNoContent)
}

// Apply creates a pending application.
func (m *Member) Apply(clubID scalar.ID) memberapi.Application {
	m.server.t.Helper()
	return Decode[memberapi.Application](m.Post("/applications", Object{"clubId": clubID}))
}

// PutAttendance sends the member's signal for an event.
func (m *Member) PutAttendance(eventType memberapi.EventType, eventID scalar.ID, isAttending bool) *Response {
	return m.Put("/attendance", Object{"eventType": eventType, "eventId": eventID, "isAttending": isAttending})
}

// GetMe returns the response of GET /me.
func (m *Member) GetMe() memberapi.Me {
	m.server.t.Helper()
	return Decode[memberapi.Me](m.Get("/me"))
}

// ListJobKinds returns the kinds of the rows in the jobs table, in alphabetical order.
func (s *Server) ListJobKinds() []store.JobKind {
	s.t.Helper()
	var kinds []store.JobKind
	require.NoError(s.t, s.DB.SelectContext(s.t.Context(), &kinds, `SELECT kind FROM jobs ORDER BY kind`))
	return kinds
}

// PutResults publishes a tournament's results, for a field of 20.
func (s *Server) PutResults(tournamentID scalar.ID, rows ...Object) platformapi.Results {
	s.t.Helper()
	return Decode[platformapi.Results](s.Platform.Put("/tournaments/"+tournamentID.String()+"/results",
		Object{"fieldSize": 20, "rows": append([]Object{}, rows...)}))
}

// PutRankings publishes a season's leaderboard.
func (s *Server) PutRankings(clubID scalar.ID, season string, rows ...Object) platformapi.Rankings {
	s.t.Helper()
	return Decode[platformapi.Rankings](s.Platform.Put("/clubs/"+clubID.String()+"/rankings",
		Object{"season": season, "rows": append([]Object{}, rows...)}))
}

// UpdateProfile changes the member's names.
func (m *Member) UpdateProfile(update Object) memberapi.Profile {
	m.server.t.Helper()
	m.Profile = Decode[memberapi.Profile](m.Patch("/me", update))
	return m.Profile
}
