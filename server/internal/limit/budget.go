package limit

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"udaya/server/internal/alert"
)

const budgetKey = "free-replies"

// ErrBudgetSpent means that free installs have used all of today's model replies.
var ErrBudgetSpent = errors.New("the daily budget of free replies is spent")

// Budget caps the model replies that all free installs together get in one UTC day.
type Budget struct {
	counters      *Counters
	notifier      *alert.Notifier
	maxReplyCount int
}

// NewBudget returns a Budget of maxReplyCount replies a day.
func NewBudget(counters *Counters, notifier *alert.Notifier, maxReplyCount int) *Budget {
	return &Budget{counters: counters, notifier: notifier, maxReplyCount: maxReplyCount}
}

// ConsumeReply takes one reply from the budget, or returns ErrBudgetSpent. Taking the last one alerts the operator.
func (b *Budget) ConsumeReply(ctx context.Context) (Charge, error) {
	charge, err := b.counters.ConsumeUse(ctx, budgetKey, b.maxReplyCount)
	if errors.Is(err, ErrLimitReached) {
		return Charge{}, ErrBudgetSpent
	}
	if charge.useCount == b.maxReplyCount {
		b.notifier.NotifyOperator(alert.BudgetReached, fmt.Sprintf(
			"Free installs have used DAILY_FREE_MESSAGE_BUDGET=%d replies. They get 503 until 00:00 UTC.", b.maxReplyCount))
	}
	return charge, err
}

// IsSpent reports whether no reply is left, and takes none.
func (b *Budget) IsSpent(ctx context.Context) (bool, error) {
	spentCount, err := gorm.G[dailyCounter](b.counters.db).
		Where("key = ? AND utc_date = ? AND use_count >= ?", budgetKey, formatUTCToday(), b.maxReplyCount).Count(ctx, "*")
	if err != nil {
		return false, fmt.Errorf("read budget: %w", err)
	}
	return spentCount > 0, nil
}
