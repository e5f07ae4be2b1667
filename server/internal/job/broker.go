package job

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"thumbstamp/server/internal/plan"
)

const (
	subscriberBufferSize = 64
	publishTimeout       = time.Second
)

// Event is a change of a job's status or stage. Delivery is best effort; PostgreSQL holds the truth.
type Event struct {
	JobID          uuid.UUID
	UserID         uuid.UUID
	Action         plan.Action
	IdempotencyKey string
	Status         Status
	Stage          Stage
}

// Broker carries events between processes over one Redis subscription, and hands them to local subscribers.
type Broker struct {
	client       *redis.Client
	channel      string
	subscription *redis.PubSub
	logger       *slog.Logger

	mutex       sync.Mutex
	subscribers map[uuid.UUID][]chan Event
}

// NewBroker subscribes to the Redis channel. The subscription reconnects by itself until Close.
func NewBroker(ctx context.Context, client *redis.Client, channel string, logger *slog.Logger) (*Broker, error) {
	broker := &Broker{
		client: client, channel: channel, subscription: client.Subscribe(ctx, channel), logger: logger,
		subscribers: map[uuid.UUID][]chan Event{},
	}
	if _, err := broker.subscription.Receive(ctx); err != nil {
		return nil, fmt.Errorf("subscribe to channel %s at REDIS_URL: %w", channel, err)
	}
	go broker.dispatchEvents()
	return broker, nil
}

// Close ends the Redis subscription.
func (b *Broker) Close() error {
	return b.subscription.Close()
}

// Publish announces the job's status and stage, and logs a failure to do so.
func (b *Broker) Publish(ctx context.Context, changed Job) {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	message, err := json.Marshal(Event{
		JobID: changed.ID, UserID: changed.UserID, Action: changed.Action, IdempotencyKey: changed.IdempotencyKey,
		Status: changed.Status, Stage: changed.Stage,
	})
	if err == nil {
		err = b.client.Publish(ctx, b.channel, message).Err()
	}
	if err != nil {
		b.logger.WarnContext(ctx, "publish job event", "job_id", changed.ID, "error", err)
	}
}

// Subscribe returns the user's events until unsubscribe is called. A subscriber whose buffer is full misses events.
func (b *Broker) Subscribe(userID uuid.UUID) (events <-chan Event, unsubscribe func()) {
	subscriber := make(chan Event, subscriberBufferSize)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscribers[userID] = append(b.subscribers[userID], subscriber)

	return subscriber, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		b.subscribers[userID] = slices.DeleteFunc(b.subscribers[userID], func(other chan Event) bool { return other == subscriber })
		if len(b.subscribers[userID]) == 0 {
			delete(b.subscribers, userID)
		}
	}
}

func (b *Broker) dispatchEvents() {
	for message := range b.subscription.Channel() {
		var event Event
		if err := json.Unmarshal([]byte(message.Payload), &event); err != nil {
			b.logger.Warn("decode job event", "error", err)
			continue
		}
		b.mutex.Lock()
		for _, subscriber := range b.subscribers[event.UserID] {
			select {
			case subscriber <- event:
			default:
			}
		}
		b.mutex.Unlock()
	}
}
