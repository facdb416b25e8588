package chat

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

const (
	// FreeMessageLimit is the number of replies that a free install gets on one local date.
	FreeMessageLimit = 5
	// MaxAttemptCount stops a free install from reading replies and disconnecting before they are counted.
	MaxAttemptCount = 25
	// counterRetentionDays covers every local date, since zones span UTC−12 to UTC+14.
	counterRetentionDays = 2
)

// usage is a free install's use of one local date.
type usage struct {
	CompletedCount int
	AttemptCount   int
	ReservedCount  int
}

func (u usage) countRemainingMessages() int {
	return max(0, FreeMessageLimit-u.CompletedCount-u.ReservedCount)
}

func (u usage) checkAllowance() error {
	if u.countRemainingMessages() == 0 {
		return ErrQuotaExceeded
	}
	if u.AttemptCount+u.ReservedCount >= MaxAttemptCount {
		return ErrTooManyAttempts
	}
	return nil
}

// GetRemainingCount returns the free messages that account has left, or nil with premium.
func (s *Store) GetRemainingCount(ctx context.Context, account Account) (*int, error) {
	return readRemainingCount(ctx, s.db, account)
}

// ResetQuota deletes the counters of past dates and expired reservations. A new date needs no reset,
// because it has a counter of its own.
func (s *Store) ResetQuota(ctx context.Context) error {
	oldestDate := time.Now().UTC().AddDate(0, 0, -counterRetentionDays).Format(time.DateOnly)
	if err := s.db.WithContext(ctx).Exec("DELETE FROM usage_counters WHERE local_date < ?", oldestDate).Error; err != nil {
		return fmt.Errorf("delete usage counters before %s: %w", oldestDate, err)
	}
	if _, err := gorm.G[reservation](s.db).Where("expires_at < now()").Delete(ctx); err != nil {
		return fmt.Errorf("delete expired reservations: %w", err)
	}
	return nil
}

func readRemainingCount(ctx context.Context, db *gorm.DB, account Account) (*int, error) {
	if account.IsPremium {
		return nil, nil
	}
	currentUsage, err := readUsage(ctx, db, account)
	return new(currentUsage.countRemainingMessages()), err
}

func readUsage(ctx context.Context, db *gorm.DB, account Account) (usage, error) {
	currentUsage, err := gorm.G[usage](db).Raw(`
		SELECT coalesce(sum(ai_messages), 0) AS completed_count, coalesce(sum(attempt_count), 0) AS attempt_count,
			(SELECT count(*) FROM reservations
			 WHERE install_id = @InstallID AND local_date = @LocalDate AND is_free AND expires_at > now()) AS reserved_count
		FROM usage_counters WHERE install_id = @InstallID AND local_date = @LocalDate`, account).Take(ctx)
	if err != nil {
		return usage{}, fmt.Errorf("read usage on %s: %w", account.LocalDate, err)
	}
	return currentUsage, nil
}

// recordAttempt counts a free reply that delivered text, of which completedCount (0 or 1) use up quota.
func recordAttempt(tx *gorm.DB, reserved reservation, completedCount int) error {
	if !reserved.IsFree {
		return nil
	}
	return tx.Exec(`
		INSERT INTO usage_counters (install_id, local_date, ai_messages, attempt_count) VALUES (?, ?, ?, 1)
		ON CONFLICT (install_id, local_date) DO UPDATE SET
			ai_messages = usage_counters.ai_messages + excluded.ai_messages,
			attempt_count = usage_counters.attempt_count + 1`,
		reserved.InstallID, reserved.LocalDate, completedCount).Error
}
