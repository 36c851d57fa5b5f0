package platform_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
	"klover/server/internal/store"
)

// listNewJobKinds returns the kinds of the jobs that change adds.
func listNewJobKinds(server *servertest.Server, change func()) []store.JobKind {
	server.DB.MustExec(`DELETE FROM jobs`)
	change()
	return server.ListJobKinds()
}

func TestTournamentChangesAddTheirJobs(t *testing.T) {
	t.Parallel()
	lastMonth, nextWeek := servertest.StartTime.AddDate(0, -1, 0), servertest.StartTime.AddDate(0, 0, 7)
	for _, testCase := range []struct {
		name              string
		previous, current object
		expected          []store.JobKind
	}{
		{"new", nil, object{}, []store.JobKind{store.JobTournamentAdded}},
		{"moved", object{}, object{"startsAt": nextWeek}, []store.JobKind{store.JobTournamentMoved}},
		{"cancelled", object{}, object{"status": "cancelled"}, []store.JobKind{store.JobTournamentCancelled}},
		{"started", object{"status": "registering"}, object{"status": "running", "startsAt": servertest.StartTime}, []store.JobKind{store.JobTournamentStarted}},
		{"unchanged", object{}, object{}, nil},
		{"renamed", object{}, object{"title": "Nytt navn"}, nil},
		{"resumed", object{"status": "paused"}, object{"status": "running"}, nil},
		{"cancelled again", object{"status": "cancelled"}, object{"status": "cancelled"}, nil},
		{"new and already cancelled", nil, object{"status": "cancelled"}, nil},
		{"imported from the past", nil, object{"startsAt": lastMonth}, nil},
		{"cancelled in the past", object{"startsAt": lastMonth}, object{"startsAt": lastMonth, "status": "cancelled"}, nil},
		{"started in the past", object{"startsAt": lastMonth}, object{"startsAt": lastMonth, "status": "running"}, nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			server := servertest.Start(t)
			club := server.CreateClub()
			id := scalar.NewID()
			if testCase.previous != nil {
				server.PutTournament(id, club.ID, testCase.previous)
			}

			assert.Equal(t, testCase.expected, listNewJobKinds(server, func() { server.PutTournament(id, club.ID, testCase.current) }))
		})
	}
}

func TestCashNightChangesAddTheirJobs(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	id, nextWeek := scalar.NewID(), servertest.StartTime.AddDate(0, 0, 7)

	for _, step := range []struct {
		input    object
		expected store.JobKind
	}{
		{object{}, store.JobCashNightAdded},
		{object{"startsAt": nextWeek}, store.JobCashNightMoved},
		{object{"startsAt": nextWeek, "status": "cancelled"}, store.JobCashNightCancelled},
	} {
		assert.Equal(t, []store.JobKind{step.expected}, listNewJobKinds(server, func() { server.PutCashNight(id, club.ID, step.input) }))
	}
}

func TestBatchOfNewEventsAddsOneJob(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()

	servertest.RunConcurrently(5, func(int) *servertest.Response {
		return server.Platform.Put("/tournaments/"+scalar.NewID().String(), servertest.NewTournamentInput(club.ID))
	})
	server.CreateCashNight(club.ID)

	assert.Equal(t, []store.JobKind{store.JobEventsAdded}, server.ListJobKinds())
}

func TestResultsAddAJobOnlyWhenAPlacementChanges(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateTournament(club.ID, object{"status": "finished", "startsAt": servertest.StartTime.Add(-20 * time.Hour)}).ID
	winner, second := object{"position": 1}, object{"profileId": member.Profile.ID, "position": 2, "points": 7.1}
	expected := []store.JobKind{store.JobResultsPublished}

	assert.Equal(t, expected, listNewJobKinds(server, func() { server.PutResults(id, winner, second) }))
	assert.Empty(t, listNewJobKinds(server, func() { server.PutResults(id, second, winner) }))
	assert.Equal(t, expected, listNewJobKinds(server, func() { server.PutResults(id, servertest.Merge(second, winner)) }))
}

func TestImportedResultsAddNoJob(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateTournament(club.ID, object{"status": "finished", "startsAt": servertest.StartTime.AddDate(0, -1, 0)}).ID

	server.PutResults(id, object{"profileId": member.Profile.ID, "position": 1})

	assert.Empty(t, server.ListJobKinds())
}

func TestResultsThatMembersCannotSeeAddNoJob(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub(object{"publishesRankings": false})
	id := server.CreateTournament(club.ID, object{"status": "finished", "startsAt": servertest.StartTime}).ID

	server.PutResults(id, object{"profileId": server.AddMember(club).Profile.ID, "position": 1})

	assert.Empty(t, server.ListJobKinds())
}

func TestRepeatedDecisionAddsOneJob(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	id := server.SignUp().Apply(club.ID).ID

	decideApplication(server, id, "rejected").RequireStatus(http.StatusOK)
	decideApplication(server, id, "rejected").RequireStatus(http.StatusOK)

	assert.Equal(t, []store.JobKind{store.JobApplicationDecided}, server.ListJobKinds())
}
