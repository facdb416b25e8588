package chat

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"udaya/server/internal/install"
)

// A crashed replica can hold a message for 2 minutes. A live one renews its reservation with the first text
// after renewalInterval, which comes within config.Assistant.IdleTimeout.
const (
	// expirySQL uses the database's clock, as the queries that read expires_at do.
	expirySQL       = "now() + interval '2 minutes'"
	renewalInterval = 30 * time.Second
)

// reservation holds one message of the quota, and its messageId, while the reply streams.
type reservation struct {
	ID             uuid.UUID
	InstallID      install.ID
	MessageID      uuid.UUID
	ConversationID uuid.UUID
	LocalDate      string
	IsFree         bool
	IsDiscarded    bool
}

// reserveReply returns the stored exchange when request was already answered, and otherwise a new reservation.
func (s *Store) reserveReply(ctx context.Context, request Request) (reservation, *exchange, error) {
	account := request.Account
	reserved := reservation{
		ID:             uuid.New(),
		InstallID:      account.InstallID,
		MessageID:      request.MessageID,
		ConversationID: request.ConversationID,
		LocalDate:      account.LocalDate,
		IsFree:         !account.IsPremium,
	}
	var stored *exchange
	err := s.runWithInstallLock(ctx, account.InstallID, func(tx *gorm.DB) (err error) {
		if stored, err = findExchange(ctx, tx, request); err != nil || stored != nil {
			return err
		}
		var currentUsage usage
		if reserved.IsFree {
			if currentUsage, err = readUsage(ctx, tx, account); err != nil {
				return err
			}
		}
		// The insert precedes the check so that a duplicate of the last free message is "in progress",
		// not "quota exceeded". A failed check rolls it back.
		if err := insertReservation(tx, reserved); err != nil {
			return err
		}
		return currentUsage.checkAllowance()
	})
	if err != nil {
		return reservation{}, nil, fmt.Errorf("reserve reply: %w", err)
	}
	return reserved, stored, nil
}

func insertReservation(tx *gorm.DB, reserved reservation) error {
	result := tx.Exec(`
		INSERT INTO reservations (id, install_id, message_id, conversation_id, local_date, is_free, expires_at)
		VALUES (@ID, @InstallID, @MessageID, @ConversationID, @LocalDate, @IsFree, `+expirySQL+`)
		ON CONFLICT (install_id, message_id) DO UPDATE SET
			id = excluded.id, conversation_id = excluded.conversation_id, local_date = excluded.local_date,
			is_free = excluded.is_free, is_discarded = false, expires_at = excluded.expires_at
		WHERE reservations.expires_at <= now()`, reserved)
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrReplyInProgress
	}
	return result.Error
}

// completeReply turns reserved into a used message, stores the exchange and returns the remaining count.
func (s *Store) completeReply(ctx context.Context, account Account, reserved reservation, completed exchange) (*int, error) {
	var remainingCount *int
	err := s.runWithInstallLock(ctx, account.InstallID, func(tx *gorm.DB) error {
		deleted, err := deleteReservation(ctx, tx, reserved)
		if err != nil {
			return err
		}
		if err := recordAttempt(tx, reserved, 1); err != nil {
			return err
		}
		if !deleted.IsDiscarded {
			if err := insertExchange(ctx, tx, completed); err != nil {
				return err
			}
		}
		remainingCount, err = readRemainingCount(ctx, tx, account)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("complete reply: %w", err)
	}
	return remainingCount, nil
}

// releaseReservation returns the message to the quota and lets its messageId be sent again.
func (s *Store) releaseReservation(ctx context.Context, reserved reservation, hasDeliveredText bool) error {
	err := s.runWithInstallLock(ctx, reserved.InstallID, func(tx *gorm.DB) error {
		if _, err := deleteReservation(ctx, tx, reserved); err != nil || !hasDeliveredText {
			return err
		}
		return recordAttempt(tx, reserved, 0)
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	return err
}

func (s *Store) renewReservation(ctx context.Context, reserved reservation) error {
	_, err := gorm.G[reservation](s.db).Where("id = ?", reserved.ID).
		Update(ctx, "expires_at", gorm.Expr(expirySQL))
	return err
}

// deleteReservation returns gorm.ErrRecordNotFound when reserved has expired and was deleted or taken over.
func deleteReservation(ctx context.Context, tx *gorm.DB, reserved reservation) (reservation, error) {
	return gorm.G[reservation](tx).Raw("DELETE FROM reservations WHERE id = ? RETURNING is_discarded", reserved.ID).Take(ctx)
}
