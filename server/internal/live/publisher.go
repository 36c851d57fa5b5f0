// Package live delivers events to members' WebSockets. A Publisher sends each event through Redis,
// and the Hub of every instance passes it to its own sockets.
package live

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"

	"klover/server/api/memberapi"
	"klover/server/internal/scalar"
)

const publishTimeout = time.Second

type eventType string

const (
	eventClock      eventType = "clock"
	eventLevels     eventType = "levels"
	eventMessage    eventType = "message"
	eventInvalidate eventType = "invalidate"
	eventHeartbeat  eventType = "heartbeat"
)

// event is one SocketEvent of the member API.
type event struct {
	Type       eventType   `json:"type"`
	Data       any         `json:"data"`
	ServerTime scalar.Time `json:"serverTime"`
}

type action string

const (
	// actionSendToClub sends the event to the club's active members.
	actionSendToClub action = "send_to_club"
	// actionSendToMember sends the event to the profile while it is an active member of the club.
	actionSendToMember action = "send_to_member"
	// actionSendToProfile sends the event to the profile, member or not.
	actionSendToProfile action = "send_to_profile"
	// actionGrantClub and actionRevokeClub change what the profile receives, and send it the event.
	actionGrantClub  action = "grant_club"
	actionRevokeClub action = "revoke_club"
	// actionRevokeSession and actionRevokeProfile close sockets.
	actionRevokeSession action = "revoke_session"
	actionRevokeProfile action = "revoke_profile"
)

// command is the payload of a Redis message.
type command struct {
	Action       action          `json:"action"`
	ClubID       scalar.ID       `json:"clubId,omitzero"`
	ProfileID    scalar.ID       `json:"profileId,omitzero"`
	SessionID    scalar.ID       `json:"sessionId,omitzero"`
	TournamentID scalar.ID       `json:"tournamentId,omitzero"`
	EventType    eventType       `json:"eventType,omitzero"`
	EventData    json.RawMessage `json:"eventData,omitzero"`
}

// Publisher sends events to the sockets of every instance. Call it after the commit.
//
// A failure is logged and not returned, because the write has already succeeded. A hub that loses
// Redis closes its sockets, and the app refetches when it reconnects.
type Publisher struct {
	redis   *redis.Client
	channel string
	logger  *slog.Logger
}

// NewPublisher returns a Publisher for the hubs that subscribe to channel.
func NewPublisher(redisClient *redis.Client, channel string, logger *slog.Logger) *Publisher {
	return &Publisher{redis: redisClient, channel: channel, logger: logger}
}

// PublishClock sends a clock state to the club's members.
func (p *Publisher) PublishClock(ctx context.Context, clubID scalar.ID, clock memberapi.ClockState) {
	p.publish(ctx, command{Action: actionSendToClub, ClubID: clubID, TournamentID: clock.TournamentID, EventType: eventClock}, clock)
}

// PublishLevels sends a tournament's levels to the club's members.
func (p *Publisher) PublishLevels(ctx context.Context, clubID scalar.ID, levels memberapi.TournamentLevels) {
	p.publish(ctx, command{Action: actionSendToClub, ClubID: clubID, TournamentID: levels.TournamentID, EventType: eventLevels}, levels)
}

// PublishMessage sends a message to the member of its thread.
func (p *Publisher) PublishMessage(ctx context.Context, clubID, profileID scalar.ID, message memberapi.Message) {
	p.publish(ctx, command{Action: actionSendToMember, ClubID: clubID, ProfileID: profileID, EventType: eventMessage}, message)
}

// InvalidateClub tells the club's members to refetch resource.
func (p *Publisher) InvalidateClub(ctx context.Context, clubID scalar.ID, resource memberapi.Resource) {
	p.publish(ctx, command{Action: actionSendToClub, ClubID: clubID, EventType: eventInvalidate},
		memberapi.Invalidation{ClubID: clubID, Resource: resource})
}

// InvalidateMember tells one active member of the club to refetch resource.
func (p *Publisher) InvalidateMember(ctx context.Context, clubID, profileID scalar.ID, resource memberapi.Resource) {
	p.publish(ctx, command{Action: actionSendToMember, ClubID: clubID, ProfileID: profileID, EventType: eventInvalidate},
		memberapi.Invalidation{ClubID: clubID, Resource: resource})
}

// PublishMembership starts or stops the club's events for the profile, and tells it to refetch its
// memberships and applications.
func (p *Publisher) PublishMembership(ctx context.Context, clubID, profileID scalar.ID, isActive bool) {
	change := actionRevokeClub
	if isActive {
		change = actionGrantClub
	}
	p.publish(ctx, command{Action: change, ClubID: clubID, ProfileID: profileID, EventType: eventInvalidate},
		memberapi.Invalidation{ClubID: clubID, Resource: memberapi.ResourceMembership})
}

// InvalidateProfile tells the profile, member or not, to refetch its memberships and applications.
func (p *Publisher) InvalidateProfile(ctx context.Context, clubID, profileID scalar.ID) {
	p.publish(ctx, command{Action: actionSendToProfile, ProfileID: profileID, EventType: eventInvalidate},
		memberapi.Invalidation{ClubID: clubID, Resource: memberapi.ResourceMembership})
}

// RevokeSession closes the sockets of one session.
func (p *Publisher) RevokeSession(ctx context.Context, profileID, sessionID scalar.ID) {
	p.publish(ctx, command{Action: actionRevokeSession, ProfileID: profileID, SessionID: sessionID}, nil)
}

// RevokeProfile closes the sockets of all the profile's sessions.
func (p *Publisher) RevokeProfile(ctx context.Context, profileID scalar.ID) {
	p.publish(ctx, command{Action: actionRevokeProfile, ProfileID: profileID}, nil)
}

func (p *Publisher) publish(ctx context.Context, message command, eventData any) {
	// The event is due even if the client that caused it has disconnected.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	message.EventData = mustMarshal(eventData)
	if err := p.redis.Publish(ctx, p.channel, mustMarshal(message)).Err(); err != nil {
		p.logger.ErrorContext(ctx, "publish live event", "action", message.Action, "error", err)
	}
}

// mustMarshal encodes values of this package and of memberapi, whose encoding cannot fail.
func mustMarshal(value any) []byte {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return encoded
}
