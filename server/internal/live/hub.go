package live

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"

	"klover/server/internal/auth"
	"klover/server/internal/scalar"
	"klover/server/internal/store"
)

const (
	resubscribeDelay = time.Second
	// A subscription that stays silent for redisSilenceTimeout, despite the pings, counts as lost.
	redisPingInterval   = 3 * time.Second
	redisSilenceTimeout = 10 * time.Second
)

// HubOptions are the dependencies of a Hub.
type HubOptions struct {
	Store             *store.Store
	Sessions          *auth.Sessions
	Redis             *redis.Client
	Channel           string
	HeartbeatInterval time.Duration
	Now               func() time.Time
	Logger            *slog.Logger
}

// Hub serves the sockets of one instance. It accepts them only while Run is subscribed to Redis.
type Hub struct {
	options HubOptions
	sockets *registry
}

// NewHub returns a Hub that accepts no socket until Run is called.
func NewHub(options HubOptions) *Hub { return &Hub{options: options, sockets: newRegistry()} }

// IsSubscribed reports whether the hub is receiving events from Redis.
func (h *Hub) IsSubscribed() bool { return h.sockets.acceptsSockets() }

// CountSockets returns the number of open sockets.
func (h *Hub) CountSockets() int { return h.sockets.countSockets() }

// Run relays events and sends heartbeats until ctx ends. It returns once every socket is closed.
func (h *Hub) Run(ctx context.Context) {
	var heartbeats sync.WaitGroup
	heartbeats.Go(func() { runPeriodically(ctx, h.options.HeartbeatInterval/heartbeatBatchCount, h.sendDueHeartbeats) })
	for ctx.Err() == nil {
		err := h.relayEvents(ctx)
		// Without the subscription, sockets would miss clock updates and revocations.
		h.sockets.closeAll(websocket.CloseServiceRestart)
		if ctx.Err() == nil {
			h.options.Logger.ErrorContext(ctx, "live subscription lost", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-time.After(resubscribeDelay):
		}
	}
	heartbeats.Wait()
	h.sockets.connections.Wait()
}

// relayEvents returns at the first failure. PubSub.Channel would hide it by reconnecting.
func (h *Hub) relayEvents(ctx context.Context) error {
	ctx, cancel := context.WithCancel(ctx)
	subscription := h.options.Redis.Subscribe(ctx, h.options.Channel)
	var pings sync.WaitGroup
	pings.Go(func() {
		// A failed ping leaves the subscription silent, which ReceiveTimeout reports.
		runPeriodically(ctx, redisPingInterval, func(ctx context.Context) { _ = subscription.Ping(ctx) })
		_ = subscription.Close()
	})
	defer pings.Wait()
	defer cancel()

	for {
		received, err := subscription.ReceiveTimeout(ctx, redisSilenceTimeout)
		if err != nil {
			return err
		}
		switch received := received.(type) {
		case *redis.Subscription:
			// A second confirmation follows a reconnect by Ping, before which events may be lost.
			h.sockets.closeAll(websocket.CloseServiceRestart)
			h.sockets.open()
		case *redis.Message:
			var message command
			if err := json.Unmarshal([]byte(received.Payload), &message); err != nil {
				return fmt.Errorf("decode live command: %w", err)
			}
			h.sockets.apply(message, h.prepareFrame(message.EventType, message.EventData))
		}
	}
}

// prepareFrame encodes an event once, for any number of sockets.
func (h *Hub) prepareFrame(kind eventType, data any) *websocket.PreparedMessage {
	payload := mustMarshal(event{Type: kind, Data: data, ServerTime: scalar.NewTime(h.options.Now())})
	frame, err := websocket.NewPreparedMessage(websocket.TextMessage, payload)
	if err != nil {
		panic(err) // It fails only for an invalid message type.
	}
	return frame
}

func runPeriodically(ctx context.Context, interval time.Duration, task func(context.Context)) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			task(ctx)
		}
	}
}
