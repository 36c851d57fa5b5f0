package main

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/servertest"
)

// getClubPath returns the path of a resource of the member's first club.
func getClubPath(member *servertest.Member, resource string) string {
	return "/clubs/" + member.GetMe().Memberships[0].ClubID.String() + "/" + resource
}

func TestSeedData(t *testing.T) {
	server := startDevServer(t, newSettings(t))

	t.Run("the default member is in Oslo and Bergen", func(t *testing.T) {
		ingrid := signIn(t, server, "ingrid")

		var clubNames []string
		for _, membership := range ingrid.GetMe().Memberships {
			clubNames = append(clubNames, membership.Club.Name)
		}

		assert.Equal(t, []string{"Oslo Pokerklubb", "Bergen Kortklubb"}, clubNames)
	})

	t.Run("the default member has a pending application", func(t *testing.T) {
		ingrid := signIn(t, server, "ingrid")

		application := ingrid.GetMe().Applications[0]

		assert.Equal(t, "Trondheim Poker", application.Club.Name)
		assert.Equal(t, memberapi.ApplicationStatusPending, application.Status)
	})

	t.Run("the documented code joins Oslo", func(t *testing.T) {
		response := signIn(t, server, "new:ola").Post("/memberships/join", servertest.Object{"code": "ab12cd34"})

		assert.Equal(t, "Oslo Pokerklubb", servertest.Decode[memberapi.Membership](response).Club.Name)
	})

	t.Run("a tournament is running with at least eight hours of levels left", func(t *testing.T) {
		ingrid := signIn(t, server, "ingrid")

		tournament := servertest.ListAll[memberapi.Tournament](ingrid.Client, getClubPath(ingrid, "tournaments"))[0]

		require.Equal(t, memberapi.TournamentStatusRunning, tournament.Status)
		remainingSec := 0
		for _, level := range tournament.Levels[tournament.Clock.CurrentLevelIndex+1:] {
			remainingSec += level.DurationSec
		}
		assert.GreaterOrEqual(t, remainingSec, 8*3600)
	})

	t.Run("a weekday in a title matches the date", func(t *testing.T) {
		ingrid := signIn(t, server, "ingrid")

		oslo, err := time.LoadLocation("Europe/Oslo")
		require.NoError(t, err)
		for _, period := range []string{"upcoming", "past"} {
			for _, tournament := range servertest.ListAll[memberapi.Tournament](ingrid.Client, getClubPath(ingrid, "tournaments?period="+period)) {
				if firstWord := strings.Fields(tournament.Title)[0]; strings.HasSuffix(firstWord, "day") {
					assert.Equal(t, tournament.StartsAt.In(oslo).Weekday().String(), firstWord)
				}
			}
		}
	})

	t.Run("the count of past tournaments matches the list", func(t *testing.T) {
		ingrid := signIn(t, server, "ingrid")

		path := getClubPath(ingrid, "tournaments?period=past")

		page := servertest.Decode[memberapi.TournamentPage](ingrid.Get(path))

		assert.Len(t, servertest.ListAll[memberapi.Tournament](ingrid.Client, path), *page.TotalCount)
	})

	t.Run("the default member is fourth of 62", func(t *testing.T) {
		ingrid := signIn(t, server, "ingrid")

		page := servertest.Decode[memberapi.RankingPage](ingrid.Get(getClubPath(ingrid, "rankings")))

		assert.Equal(t, []int{4, 62}, []int{page.MyRow.Rank, page.TotalCount})
	})

	t.Run("the leaderboard has a tie", func(t *testing.T) {
		ingrid := signIn(t, server, "ingrid")

		rows := servertest.ListAll[memberapi.RankingRow](ingrid.Client, getClubPath(ingrid, "rankings"))

		assert.True(t, slices.ContainsFunc(rows, func(row memberapi.RankingRow) bool { return row.Rank <= row.Index }))
	})

	t.Run("the default member has won a tournament", func(t *testing.T) {
		ingrid := signIn(t, server, "ingrid")

		page := servertest.Decode[memberapi.ResultPage](ingrid.Get(getClubPath(ingrid, "results")))

		assert.Equal(t, new(1), page.BestPosition)
	})

	t.Run("the newest post has a poll with the default member's vote", func(t *testing.T) {
		ingrid := signIn(t, server, "ingrid")

		poll := servertest.ListAll[memberapi.NewsPost](ingrid.Client, getClubPath(ingrid, "news"))[0].Poll

		assert.Equal(t, new(0), poll.MyOptionIndex)
	})

	t.Run("a post's picture downloads", func(t *testing.T) {
		ingrid := signIn(t, server, "ingrid")

		post := servertest.ListAll[memberapi.NewsPost](ingrid.Client, getClubPath(ingrid, "news"))[1]

		assert.Equal(t, "image/jpeg", http.DetectContentType(ingrid.Get(*post.ImageURL).Body))
	})

	t.Run("the default member has one unread reply", func(t *testing.T) {
		ingrid := signIn(t, server, "ingrid")

		thread := servertest.ListAll[memberapi.Thread](ingrid.Client, "/threads")[0]

		assert.Equal(t, 1, thread.UnreadCount)
		assert.Equal(t, memberapi.MessageSenderClub, thread.LastMessage.Sender)
	})

	t.Run("the platform API accepts every club as it is stored", func(t *testing.T) {
		platform := connectSubtest(t, server).Platform

		for _, club := range servertest.ListAll[platformapi.Club](platform, "/clubs") {
			platform.Put("/clubs/"+club.ID.String(), club).RequireStatus(http.StatusOK)
		}
	})
}

func TestEdgeStateLogins(t *testing.T) {
	server := startDevServer(t, newSettings(t))

	t.Run("sindre is suspended", func(t *testing.T) {
		assert.Equal(t, memberapi.MembershipStatusSuspended, signIn(t, server, "sindre").GetMe().Memberships[0].Status)
	})

	t.Run("nora has no club", func(t *testing.T) {
		assert.Empty(t, signIn(t, server, "nora").GetMe().Memberships)
	})

	t.Run("emil's club has no content", func(t *testing.T) {
		emil := signIn(t, server, "emil")

		for _, resource := range []string{"tournaments", "cash-nights", "news", "results", "rankings"} {
			assert.Empty(t, servertest.ListAll[servertest.Object](emil.Client, getClubPath(emil, resource)), resource)
		}
	})

	t.Run("sofie's club publishes no rankings", func(t *testing.T) {
		sofie := signIn(t, server, "sofie")

		sofie.Get(getClubPath(sofie, "rankings")).RequireProblem(http.StatusForbidden, memberapi.ProblemCodeRankingsNotPublished)
	})

	t.Run("alexandra's clock has six-digit blinds and a level of over an hour", func(t *testing.T) {
		alexandra := signIn(t, server, "alexandra")

		tournament := servertest.ListAll[memberapi.Tournament](alexandra.Client, getClubPath(alexandra, "tournaments"))[0]

		level := tournament.Levels[tournament.Clock.CurrentLevelIndex]
		assert.Equal(t, []int{100_000, 200_000, 5400}, []int{*level.SmallBlind, *level.BigBlind, level.DurationSec})
	})
}
