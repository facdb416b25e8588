package limit

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"
)

const refundTimeout = 5 * time.Second

// ErrLimitReached means that a counter has no use left today.
var ErrLimitReached = errors.New("the daily limit is reached")

type dailyCounter struct {
	UseCount int
}

// Counters counts uses by key and UTC date.
type Counters struct {
	db *gorm.DB
}

// NewCounters returns Counters on db.
func NewCounters(db *gorm.DB) *Counters {
	return &Counters{db: db}
}

// Charge is one use of a counter. Its zero value stands for no use.
type Charge struct {
	db       *gorm.DB
	key      string
	utcDate  string
	useCount int
}

// ConsumeUse takes one of today's maxCount uses of key, or returns ErrLimitReached.
func (c *Counters) ConsumeUse(ctx context.Context, key string, maxCount int) (Charge, error) {
	utcDate := formatUTCToday()
	counter, err := gorm.G[dailyCounter](c.db).Raw(`
		INSERT INTO daily_counters (key, utc_date, use_count) VALUES (?, ?, 1)
		ON CONFLICT (utc_date, key) DO UPDATE SET use_count = daily_counters.use_count + 1
		WHERE daily_counters.use_count < ?
		RETURNING use_count`, key, utcDate, maxCount).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Charge{}, ErrLimitReached
	}
	if err != nil {
		return Charge{}, fmt.Errorf("consume a use of %s: %w", key, err)
	}
	return Charge{db: c.db, key: key, utcDate: utcDate, useCount: counter.UseCount}, nil
}

// DeleteOldCounters deletes the counters of past UTC dates.
func (c *Counters) DeleteOldCounters(ctx context.Context) error {
	_, err := gorm.G[dailyCounter](c.db).Where("utc_date < ?", formatUTCToday()).Delete(ctx)
	return err
}

// RefundUse gives the use back, also when ctx is cancelled. A failure is logged and leaves the use counted.
func (c Charge) RefundUse(ctx context.Context) {
	if c.db == nil {
		return
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), refundTimeout)
	defer cancel()
	_, err := gorm.G[dailyCounter](c.db).Where("key = ? AND utc_date = ?", c.key, c.utcDate).
		Update(ctx, "use_count", gorm.Expr("use_count - 1"))
	if err != nil {
		slog.Error("refund a use", "key", c.key, "error", err)
	}
}

func formatUTCToday() string {
	return time.Now().UTC().Format(time.DateOnly)
}
