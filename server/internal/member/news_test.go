package member_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

func getNewsPage(member *servertest.Member) memberapi.NewsPostPage {
	return servertest.Decode[memberapi.NewsPostPage](member.Get("/clubs/" + member.Membership.ClubID.String() + "/news"))
}

func TestFeedHasThePublishedPost(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	file := server.CreateFile(club.ID)
	post := server.CreatePost(club.ID, object{"title": "Årsmøte", "body": "Første linje\n\nAndre linje 🃏", "imageFileId": file.ID})

	page := getNewsPage(server.AddMember(club))

	assert.Equal(t, []memberapi.NewsPost{{
		ID: post.ID, ClubID: club.ID, Title: "Årsmøte", Body: "Første linje\n\nAndre linje 🃏",
		ImageURL: new("/files/" + file.ID.String()), PublishedAt: scalar.NewTime(servertest.StartTime),
	}}, page.Items)
}

func TestFeedOmitsOtherClubsPosts(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	server.CreatePost(server.CreateClub().ID)

	assert.Empty(t, getNewsPage(server.AddMember(club)).Items)
}

func TestScheduledPostIsHiddenUntilItsTime(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.CreatePost(club.ID, object{"publishedAt": servertest.StartTime.Add(time.Hour)})

	server.Clock.Advance(time.Hour - time.Millisecond)
	assert.Empty(t, getNewsPage(member).Items)

	server.Clock.Advance(time.Millisecond)
	assert.Len(t, getNewsPage(member).Items, 1)
}

func TestFeedOfAThousandPostsIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	rows := make([]object, 1000)
	expectedIDs := make([]scalar.ID, len(rows))
	for index := range rows {
		// Seven posts share each timestamp, so page boundaries fall inside ties.
		expectedIDs[index] = scalar.NewID()
		rows[index] = object{"id": expectedIDs[index], "club": club.ID, "time": servertest.StartTime.Add(-time.Duration(index/7) * time.Minute)}
	}
	for ties := range slices.Chunk(expectedIDs, 7) {
		slices.SortFunc(ties, func(a, b scalar.ID) int { return strings.Compare(b.String(), a.String()) })
	}
	_, err := server.DB.NamedExec(`
		INSERT INTO news_posts (id, club_id, title, body, published_at) VALUES (:id, :club, 'Title', 'Body', :time)`, rows)
	require.NoError(t, err)

	var listedIDs []scalar.ID
	for _, post := range servertest.ListAll[memberapi.NewsPost](member.Client, "/clubs/"+club.ID.String()+"/news") {
		listedIDs = append(listedIDs, post.ID)
	}

	assert.Len(t, getNewsPage(member).Items, 30)
	assert.Equal(t, expectedIDs, listedIDs)
}
