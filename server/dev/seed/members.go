package seed

import (
	"slices"
	"time"
)

// DefaultLogin is the member that an unknown ID token signs in as.
const DefaultLogin = "ingrid"

type member struct {
	// login is the ID token that signs in as the member, and its Google subject. It is empty for
	// the members that only fill lists.
	login       string
	displayName string
	nickname    string
	playerCode  string
	// skill, from 0 to 1, biases the member's attendance and placements.
	skill float64
}

var (
	ingrid = member{login: DefaultLogin, displayName: "Ingrid Solberg", nickname: "Nordlys", playerCode: "K7M2Q9XW4TRB", skill: 0.8}
	kari   = member{login: "kari", displayName: "Kari Nygaard", nickname: "Kari N.", skill: 1}
	jonas  = member{login: "jonas", displayName: "Jonas Myhre"}
	sindre = member{login: "sindre", displayName: "Sindre Aas", skill: 0.2}
	nora   = member{login: "nora", displayName: "Nora Lie"}
	emil   = member{login: "emil", displayName: "Emil Strand"}
	sofie  = member{login: "sofie", displayName: "Sofie Dahl", skill: 0.6}
	// Both of alexandra's names have the maximum length of 40 characters.
	alexandra = member{
		login:       "alexandra",
		displayName: "Alexandra Wilhelmine Bjørnstad-Aschehoug",
		nickname:    "Dronningen av Nordmøre og Romsdalsfjella",
		skill:       0.9,
	}
	oystein = member{displayName: "Øystein Brekke", nickname: "Øystein", skill: 0.95}
	rune    = member{displayName: "Rune Halvorsen", nickname: "RiverRune", skill: 0.9}

	namedMembers     = []member{ingrid, kari, jonas, sindre, nora, emil, sofie, alexandra, oystein, rune}
	generatedMembers = generateMembers(90)
)

// IsLogin reports whether name is the login of a seeded member.
func IsLogin(name string) bool {
	return name != "" && slices.ContainsFunc(namedMembers, func(m member) bool { return m.login == name })
}

// generateMembers returns count members. The lengths of the name lists are
// coprime, so no full name repeats.
func generateMembers(count int) []member {
	firstNames := []string{
		"Anders", "Silje", "Magnus", "Thea", "Håkon", "Marte", "Eirik", "Amina", "Torstein", "Live",
		"Bjørn", "Åse", "Mateusz", "Hanne", "Vegard", "Linh", "Espen", "Ragnhild", "Omar", "Tuva",
		"Lars", "Maja", "Even", "Synnøve", "Kristian", "Ida", "Trond", "Frida", "Petter",
	}
	lastNames := []string{
		"Berg", "Haugen", "Moen", "Bakke", "Lunde", "Sæbø", "Vik", "Eide", "Ødegård", "Holm", "Tangen", "Fjeld",
		"Nilsen", "Hagen", "Rønning", "Sandvik", "Næss", "Lien", "Foss", "Aune", "Engen", "Birkeland", "Ruud",
	}
	nicknames := []string{
		"Fjordhai", "Knekten", "Trollet", "Pocket Par", "Isbjørn", "Sparess", "Kaffekoppen", "Elgen", "Brunost",
		"Flopp", "Ruterdame", "Vaffel", "Lemen", "Siste Hånd", "Måka", "Tiur", "Snøugla", "Gaupa",
	}
	members := make([]member, count)
	for index := range members {
		members[index] = member{
			displayName: firstNames[index%len(firstNames)] + " " + lastNames[index%len(lastNames)],
			skill:       0.1 + float64(index%7)/12,
		}
		if index%5 == 0 {
			members[index].nickname = nicknames[index/5%len(nicknames)]
		}
	}
	return members
}

func (m member) getID() string {
	return deriveID("profile", m.displayName)
}

func (s *seeder) addProfiles() {
	var profiles, preferences []row
	for index, m := range slices.Concat(namedMembers, generatedMembers) {
		if m.playerCode == "" {
			m.playerCode = s.generatePlayerCode()
		}
		profiles = append(profiles, row{
			"id":             m.getID(),
			"google_subject": toNullable(m.login),
			"display_name":   m.displayName,
			"nickname":       toNullable(m.nickname),
			"birth_date":     time.Date(1991-index%30, time.March, 14+index*11, 0, 0, 0, 0, time.UTC),
			"player_code":    m.playerCode,
			"created_at":     s.getDayTime(-600, 12, 0),
		})
		preferences = append(preferences, row{"profile_id": m.getID()})
	}
	s.insertRows("profiles", profiles...)
	s.insertRows("notification_preferences", preferences...)
}

func (s *seeder) generatePlayerCode() string {
	const alphabet = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
	code := make([]byte, 12)
	for index := range code {
		code[index] = alphabet[s.random.IntN(len(alphabet))]
	}
	return string(code)
}

func (s *seeder) addApplications() {
	addApplication := func(applicant member, c *club, daysAgo int, note string, status string, decidedAt any) {
		s.insertRows("applications", row{
			"id":         deriveID("application", c.name, applicant.displayName),
			"profile_id": applicant.getID(),
			"club_id":    c.getID(),
			"note":       toNullable(note),
			"status":     status,
			"created_at": s.getDayTime(-daysAgo, 20, 15),
			"decided_at": decidedAt,
		})
	}
	addApplication(ingrid, trondheim, 2, "I am in Trondheim for work once a month and would love to join you.", "pending", nil)
	addApplication(generatedMembers[70], oslo, 1, "Just moved to Grünerløkka. I have played home games for years.", "pending", nil)
	addApplication(generatedMembers[71], oslo, 3, "", "pending", nil)
	addApplication(jonas, bergen, 6, "", "rejected", s.getDayTime(-4, 10, 30))
}
