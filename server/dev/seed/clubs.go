package seed

import (
	"bytes"
	"crypto/sha256"
	"image"
	"image/jpeg"
	"slices"
	"time"

	"klover/server/dev/artwork"
)

type club struct {
	name, city    string
	lat, lng      float64
	inviteCode    string
	brandColor    string
	address       string
	logo          artwork.Shape
	isUnlisted    bool
	hidesRankings bool
	members       []member
	// weeklyTournaments and weeklyCashNights repeat from historyWeekCount weeks ago.
	weeklyTournaments []weeklyTournament
	weeklyCashNights  []weeklyCashNight
	historyWeekCount  int
}

var (
	oslo = &club{
		name: "Oslo Pokerklubb", city: "Oslo", lat: 59.9139, lng: 10.7522,
		inviteCode: "AB12CD34", address: "Storgata 12, Oslo",
		members:           slices.Concat([]member{ingrid, kari, oystein, rune, sindre, jonas}, generatedMembers[:56]),
		weeklyTournaments: []weeklyTournament{tuesdayDeepstack, fridayFreezeout, sundayTurbo},
		weeklyCashNights:  []weeklyCashNight{wednesdayHoldem, saturdayMixedGames},
		historyWeekCount:  12,
	}
	bergen = &club{
		name: "Bergen Kortklubb", city: "Bergen", lat: 60.3913, lng: 5.3221,
		inviteCode: "BERGEN55", brandColor: "#1D4ED8", address: "Strandgaten 18, Bergen",
		members:           slices.Concat([]member{ingrid}, generatedMembers[56:84]),
		weeklyTournaments: []weeklyTournament{thursdayClassic, sundayTurbo},
		weeklyCashNights:  []weeklyCashNight{saturdayMixedGames},
		historyWeekCount:  5,
	}
	trondheim = &club{
		name: "Trondheim Poker", city: "Trondheim", lat: 63.4305, lng: 10.3951,
		inviteCode: "NIDAROS7", brandColor: "#9F1239", address: "Fjordgata 30, Trondheim",
		members:           generatedMembers[64:88],
		weeklyTournaments: []weeklyTournament{fridayFreezeout},
		weeklyCashNights:  []weeklyCashNight{wednesdayHoldem},
		historyWeekCount:  3,
	}
	stavanger = &club{
		name: "Stavanger Sparess", city: "Stavanger", lat: 58.9700, lng: 5.7331,
		inviteCode: "SPARESS4", brandColor: "#7C3AED", address: "Pedersgata 41, Stavanger",
		logo: artwork.DrawSpades, hidesRankings: true,
		members:           slices.Concat([]member{sofie}, generatedMembers[70:90]),
		weeklyTournaments: []weeklyTournament{thursdayClassic},
		weeklyCashNights:  []weeklyCashNight{saturdayMixedGames},
		historyWeekCount:  3,
	}
	// bodo has published nothing.
	bodo = &club{
		name: "Bodø Pokerlag", city: "Bodø", lat: 67.2804, lng: 14.4049,
		inviteCode: "SALTEN80", brandColor: "#C2410C", logo: artwork.DrawDiamonds,
		members: []member{emil},
	}
	// kristiansund stresses layouts, with a name of 60 characters and a light brand color.
	kristiansund = &club{
		name: "Kristiansund og Nordmøre Selskabelige Kort- og Pokerforening", city: "Kristiansund", lat: 63.1103, lng: 7.7281,
		inviteCode: "NORDMORE", brandColor: "#FACC15",
		address:           "Den gamle klippfiskbrygga, inngang fra sjøsiden, Storgata 112 B, 6508 Kristiansund",
		members:           slices.Concat([]member{alexandra}, generatedMembers[60:80]),
		weeklyTournaments: []weeklyTournament{saturdayMarathon},
		historyWeekCount:  4,
	}

	clubs = []*club{oslo, bergen, trondheim, stavanger, bodo, kristiansund, {
		name: "Tromsø Arktiske Pokerklubb", city: "Tromsø", lat: 69.6492, lng: 18.9553,
		inviteCode: "ARKTIS69", brandColor: "#0E7490", address: "Sjøgata 7, Tromsø", logo: artwork.DrawMountains,
		members: generatedMembers[72:90], weeklyTournaments: []weeklyTournament{fridayFreezeout}, historyWeekCount: 2,
	}, {
		name: "Sørlandet Kortlag", city: "Kristiansand", lat: 58.1467, lng: 7.9956,
		inviteCode: "SORLAND2", brandColor: "#BE185D", address: "Markens gate 25, Kristiansand", logo: artwork.DrawHearts,
		members: generatedMembers[58:74], weeklyTournaments: []weeklyTournament{sundayTurbo}, historyWeekCount: 2,
	}, {
		name: "Ålesund Kløverlag", city: "Ålesund", lat: 62.4722, lng: 6.1495,
		inviteCode: "AKSLA418", brandColor: "#334155", logo: artwork.DrawClubs,
		members: generatedMembers[66:82], weeklyTournaments: []weeklyTournament{thursdayClassic}, historyWeekCount: 2,
	}, {
		name: "Mjøsa Poker", city: "Lillehammer", lat: 61.1153, lng: 10.4662,
		inviteCode: "MJOSA994", isUnlisted: true,
		members: generatedMembers[40:54], weeklyCashNights: []weeklyCashNight{wednesdayHoldem}, historyWeekCount: 2,
	}}
)

func (c *club) getID() string {
	return deriveID("club", c.name)
}

func (c *club) getMembershipID(m member) string {
	return deriveID("membership", c.name, m.displayName)
}

func (c *club) getThreadID(m member) string {
	return deriveID("thread", c.name, m.displayName)
}

func (s *seeder) addClub(c *club) {
	s.insertRows("clubs", row{
		"id":                 c.getID(),
		"name":               c.name,
		"city":               c.city,
		"lat":                c.lat,
		"lng":                c.lng,
		"listed_on_map":      !c.isUnlisted,
		"publishes_rankings": !c.hidesRankings,
		"invite_code":        c.inviteCode,
		"brand_color":        toNullable(c.brandColor),
		"address":            toNullable(c.address),
	})
	if c.logo != nil {
		logoID := s.addImage(c, "logo", artwork.DrawLogo(c.logo, c.brandColor))
		s.execute("UPDATE clubs SET logo_file_id = ? WHERE id = ?", logoID, c.getID())
	}

	// Clubs earlier in the list were joined earlier, which makes Oslo the default member's first club.
	firstJoinedAt := s.getDayTime(-560+10*slices.Index(clubs, c), 18, 0)
	var memberships, threads []row
	for index, m := range c.members {
		joinedAt := firstJoinedAt.Add(time.Duration(index) * 24 * time.Hour)
		var suspendedAt any
		if m == sindre {
			suspendedAt = s.getDayTime(-1, 9, 0)
		}
		memberships = append(memberships, row{
			"id":             c.getMembershipID(m),
			"profile_id":     m.getID(),
			"club_id":        c.getID(),
			"messages_muted": m == ingrid && c == bergen,
			"joined_at":      joinedAt,
			"suspended_at":   suspendedAt,
		})
		threads = append(threads, row{
			"id":               c.getThreadID(m),
			"membership_id":    c.getMembershipID(m),
			"club_id":          c.getID(),
			"last_activity_at": joinedAt,
		})
	}
	s.insertRows("memberships", memberships...)
	s.insertRows("threads", threads...)
}

// addImage stores picture as a file of the club and returns the file's ID.
func (s *seeder) addImage(c *club, name string, picture image.Image) string {
	fileID := deriveID("file", c.name, name)
	var content bytes.Buffer
	if s.err == nil {
		s.err = jpeg.Encode(&content, picture, &jpeg.Options{Quality: 90})
	}
	if s.err == nil {
		s.err = s.fileStore.Put(s.ctx, fileID, content.Bytes())
	}
	hash := sha256.Sum256(content.Bytes())
	s.insertRows("files", row{
		"id":           fileID,
		"club_id":      c.getID(),
		"content_type": "image/jpeg",
		"width":        picture.Bounds().Dx(),
		"height":       picture.Bounds().Dy(),
		"size_bytes":   content.Len(),
		"upload_hash":  hash[:],
		"uploaded_at":  s.now,
	})
	return fileID
}
