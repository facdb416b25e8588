package horoscope

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"udaya/server/internal/database"
)

const (
	notificationChannel = "horoscope_published"
	reconnectDelay      = 2 * time.Second
	// subscriberBufferSize holds the announcements of one run: two for each of four dates.
	subscriberBufferSize = 8
	// maxSubscriberCount bounds the memory of the sockets, which a client can keep open for any time.
	maxSubscriberCount = 5000
)

// ErrTooManySubscribers means that this replica has maxSubscriberCount open sockets.
var ErrTooManySubscribers = errors.New("too many clients are waiting for horoscope updates")

// Hub passes the dates that any replica publishes to the subscribers of this replica.
type Hub struct {
	db *database.Database

	mutex       sync.Mutex
	subscribers map[chan time.Time]struct{}
	stopped     chan struct{}
}

// NewHub returns a Hub that is silent until RelayAnnouncements runs.
func NewHub(db *database.Database) *Hub {
	return &Hub{db: db, subscribers: map[chan time.Time]struct{}{}, stopped: make(chan struct{})}
}

// Subscribe returns a channel of published dates. A subscriber that falls behind misses dates.
func (h *Hub) Subscribe() (dates <-chan time.Time, unsubscribe func(), err error) {
	subscriber := make(chan time.Time, subscriberBufferSize)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.subscribers) >= maxSubscriberCount {
		return nil, nil, ErrTooManySubscribers
	}
	h.subscribers[subscriber] = struct{}{}
	return subscriber, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscribers, subscriber)
	}, nil
}

// Done returns a channel that is closed when RelayAnnouncements has returned.
func (h *Hub) Done() <-chan struct{} {
	return h.stopped
}

// RelayAnnouncements listens to PostgreSQL until ctx is cancelled, and reconnects after a failure.
func (h *Hub) RelayAnnouncements(ctx context.Context) {
	defer close(h.stopped)
	for {
		err := h.relaySession(ctx)
		if ctx.Err() != nil {
			return
		}
		slog.Warn("listening for horoscope announcements failed", "error", err)
		select {
		case <-time.After(reconnectDelay):
		case <-ctx.Done():
			return
		}
	}
}

func (h *Hub) relaySession(ctx context.Context) error {
	session, err := h.db.ConnectSession(ctx)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer func() { _ = session.Close(ctx) }()
	if _, err := session.Exec(ctx, "LISTEN "+notificationChannel); err != nil {
		return fmt.Errorf("listen: %w", err)
	}
	// PostgreSQL keeps no notifications for an absent listener, so any served date may have changed.
	for _, date := range listServedDates() {
		h.broadcastDate(date)
	}
	for {
		notification, err := session.WaitForNotification(ctx)
		if err != nil {
			return fmt.Errorf("wait for a notification: %w", err)
		}
		date, err := time.Parse(time.DateOnly, notification.Payload)
		if err != nil {
			return fmt.Errorf("parse a notification: %w", err)
		}
		h.broadcastDate(date)
	}
}

func (h *Hub) broadcastDate(date time.Time) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscribers {
		select {
		case subscriber <- date:
		default:
		}
	}
}
