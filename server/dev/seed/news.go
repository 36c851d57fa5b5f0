package seed

import (
	"image"
	"time"

	"klover/server/dev/artwork"
)

type post struct {
	title, body string
	publishedAt time.Time
	drawPicture func() image.Image
	poll        *poll
}

type poll struct {
	question string
	options  []string
	// voteCounts has the number of votes for each option, apart from the default member's.
	voteCounts []int
	// The default member has voted for the first option if hasDefaultMemberVote is true.
	hasDefaultMemberVote bool
	closesAt             time.Time
}

func (s *seeder) addNews() {
	s.addOsloNews()
	s.addPost(bergen, post{
		title: "Weekend trip to Hardanger", publishedAt: s.getDayTime(-2, 14, 20), drawPicture: artwork.DrawFjord,
		body: "We have a cabin by the fjord for the spring trip, with room for two tables. Tell us at the desk if you want to come.",
	})
	s.addPost(bergen, post{
		title: "The entrance has moved", publishedAt: s.getDayTime(-9, 11, 0),
		body: "Use the door in the courtyard while the front of the building is painted. The signal in the basement is as bad as ever.",
	})
	s.addPost(trondheim, post{
		title: "Welcome, new members", publishedAt: s.getDayTime(-4, 18, 0),
		body: "Come half an hour early on your first night, and we will show you around.",
	})
	s.addPost(stavanger, post{
		title: "No leaderboard this season", publishedAt: s.getDayTime(-12, 19, 30),
		body: "The annual meeting voted to keep our nights purely social, so we no longer publish rankings.",
	})
	s.addPost(kristiansund, post{
		title:       "Notice of the extraordinary general meeting about the venue for next season’s championship marathon",
		publishedAt: s.getDayTime(-1, 8, 0),
		body:        "The board invites every member to give an opinion before the meeting.",
		poll: &poll{
			question: "Where should the association hold the final day of next season’s championship marathon?",
			options: []string{
				"In the old clipfish warehouse by the harbor, as in every year since the association was founded",
				"At the community hall on Nordlandet, which has a lift and more parking",
			},
			voteCounts: []int{9, 7},
		},
	})
}

func (s *seeder) addOsloNews() {
	const dateLayout = "Monday 2 January"
	finalDate := s.getWeekdayTime(time.Friday, 10, 19)
	s.addPost(oslo, post{
		title: "Season final", publishedAt: s.now.Add(-222 * time.Minute),
		body: "The top eight play in " + finalDate.Month().String() + ". Help us pick the date.",
		poll: &poll{
			question: "Which night suits you best?",
			options: []string{
				finalDate.Format(dateLayout),
				finalDate.AddDate(0, 0, 1).Format(dateLayout),
				finalDate.AddDate(0, 0, 2).Format(dateLayout),
			},
			voteCounts: []int{17, 10, 3}, hasDefaultMemberVote: true, closesAt: s.getWeekdayTime(time.Sunday, 1, 22),
		},
	})
	s.addPost(oslo, post{
		title: "New chips and two more tables", publishedAt: s.getDayTime(-1, 12, 30), drawPicture: artwork.DrawChips,
		body: "From next week we seat 54 players, so there is room to bring a friend.",
	})
	s.addPost(oslo, post{
		title: "A new format for Sundays?", publishedAt: s.getDayTime(-3, 16, 45),
		body: "Several of you have asked for more variety. We will try the winner for a month.",
		poll: &poll{
			question: "What should we try?", options: []string{"Six-max", "Heads-up cup", "Pot-Limit Omaha", "Keep the turbo"},
			voteCounts: []int{9, 4, 7, 5},
		},
	})
	s.addPost(oslo, post{
		title: "House rules, updated", publishedAt: s.getDayTime(-6, 10, 0), drawPicture: artwork.DrawCards,
		body: "The board has gone through the house rules, and three things change.\n\n" +
			"Phones may stay on the table between hands, so that you can follow the clock, but put them away while you have cards.\n\n" +
			"You must be in your seat when the last card is dealt, or your hand is folded. If you are running late, send us a " +
			"message and we will keep your stack ready until late registration closes.\n\n" +
			"Anyone may call the clock on a player. The floor then allows 30 seconds, and counts down the last five aloud.\n\n" +
			"The full rules are at https://example.com/house-rules and on the wall by the desk.",
	})
	s.addPost(oslo, post{
		title: "Waffles won", publishedAt: s.getDayTime(-15, 20, 10),
		body: "Thanks to everyone who voted. The waffle iron is on from the first break.",
		poll: &poll{
			question: "What should the kitchen serve?", options: []string{"Waffles", "Pizza", "Soup of the day"},
			voteCounts: []int{22, 14, 6}, closesAt: s.getDayTime(-8, 22, 0),
		},
	})
	s.addPost(oslo, post{
		title: "Beginners’ table on Wednesdays", publishedAt: s.getDayTime(-23, 9, 15), drawPicture: artwork.DrawTable,
		body: "New to live play? Rune and Kari explain the etiquette and deal the first hour. No question is too small.",
	})
}

func (s *seeder) addPost(c *club, p post) {
	postID := deriveID("post", c.name, p.title)
	var imageFileID any
	if p.drawPicture != nil {
		imageFileID = s.addImage(c, p.title, p.drawPicture())
	}
	s.insertRows("news_posts", row{
		"id":            postID,
		"club_id":       c.getID(),
		"title":         p.title,
		"body":          p.body,
		"image_file_id": imageFileID,
		"published_at":  p.publishedAt,
		"announced_at":  p.publishedAt,
	})
	if p.poll != nil {
		s.addPoll(c, postID, *p.poll, p.publishedAt)
	}
}

func (s *seeder) addPoll(c *club, postID string, p poll, votedAt time.Time) {
	pollID := deriveID("poll", postID)
	s.insertRows("polls", row{
		"id":        pollID,
		"post_id":   postID,
		"question":  p.question,
		"options":   s.encodeList(p.options),
		"closes_at": toNullable(p.closesAt),
	})

	var votes []row
	addVote := func(voter member, optionIndex int) {
		votes = append(votes, row{
			"poll_id":       pollID,
			"membership_id": c.getMembershipID(voter),
			"option_index":  optionIndex,
			"updated_at":    votedAt,
		})
	}
	voters := s.pickMembers(c, len(c.members))
	for optionIndex, voteCount := range p.voteCounts {
		for range voteCount {
			addVote(voters[len(votes)], optionIndex)
		}
	}
	if p.hasDefaultMemberVote {
		addVote(ingrid, 0)
	}
	s.insertRows("votes", votes...)
}
