package seed

import "time"

type message struct {
	sender   string
	body     string
	sentAt   time.Time
	isUnread bool
}

func (s *seeder) addMessages() {
	s.addThread(oslo, ingrid,
		message{sender: "club", body: "Welcome to the club, Ingrid! Show your player code at the desk when you arrive.", sentAt: s.getDayTime(-3, 12, 10)},
		message{sender: "member", body: "My bus is late. Can I still join?", sentAt: s.now.Add(-127 * time.Minute)},
		message{sender: "club", body: "Yes, late entry is open until the first break ends.", sentAt: s.now.Add(-125 * time.Minute), isUnread: true},
	)
	s.addThread(bergen, ingrid,
		message{sender: "member", body: "I am back in Bergen next month. Is the league still on Thursdays?", sentAt: s.getDayTime(-3, 15, 2)},
		message{sender: "club", body: "It is, every week at 18:00. We will save you a seat.", sentAt: s.getDayTime(-3, 16, 40)},
		message{sender: "member", body: "Thanks, see you then!", sentAt: s.getDayTime(-3, 16, 44)},
	)
	s.addThread(oslo, jonas,
		message{sender: "member", body: "I think I left a grey scarf at table 3. Has anyone handed it in?", sentAt: s.getDayTime(-1, 8, 25), isUnread: true},
	)
	s.addThread(kristiansund, alexandra,
		message{
			sender: "club", sentAt: s.getDayTime(-1, 21, 5), isUnread: true,
			body: "Congratulations on reaching the final day! Play resumes in the main hall, and the seat draw is posted by " +
				"the entrance half an hour earlier. Bring the receipt for your chip bag, since we cannot open it without one.",
		},
	)
}

// addThread adds messages, oldest first, to the member's thread with the club.
func (s *seeder) addThread(c *club, m member, messages ...message) {
	threadID := c.getThreadID(m)
	var rows []row
	for index, msg := range messages {
		var readAt any
		if !msg.isUnread {
			readAt = msg.sentAt.Add(time.Minute)
		}
		rows = append(rows, row{
			"id":        deriveID("message", threadID, index),
			"thread_id": threadID,
			"sender":    msg.sender,
			"body":      msg.body,
			"sent_at":   msg.sentAt,
			"read_at":   readAt,
		})
	}
	s.insertRows("messages", rows...)
	lastRow := rows[len(rows)-1]
	s.execute("UPDATE threads SET last_activity_at = ?, last_message_id = ? WHERE id = ?", lastRow["sent_at"], lastRow["id"], threadID)
}
