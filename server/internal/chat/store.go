package chat

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"udaya/server/internal/content"
	"udaya/server/internal/install"
)

// conversationRetention runs from a conversation's last message. The phone keeps its own copy.
const conversationRetention = 30 * 24 * time.Hour

type conversation struct {
	InstallID install.ID `gorm:"primaryKey"`
	ID        uuid.UUID  `gorm:"primaryKey"`
	UpdatedAt time.Time
}

// exchange is a user's message and its complete reply.
type exchange struct {
	InstallID        install.ID
	MessageID        uuid.UUID
	ConversationID   uuid.UUID
	Language         content.Language
	ChildMode        bool
	Question         string
	Reply            string
	RelatedVerseRefs []string `gorm:"serializer:json"`
	IsTruncated      bool
	CreatedAt        time.Time
}

// Store keeps conversations, quota counters and reservations.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store on db.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

// DeleteConversation deletes one conversation, if it exists, including a reply that is still streaming.
func (s *Store) DeleteConversation(ctx context.Context, installID install.ID, conversationID uuid.UUID) error {
	return s.deleteConversations(ctx, installID,
		map[string]any{"install_id": installID, "id": conversationID},
		map[string]any{"install_id": installID, "conversation_id": conversationID})
}

// DeleteAllConversations deletes an install's conversations and keeps its quota counters.
func (s *Store) DeleteAllConversations(ctx context.Context, installID install.ID) error {
	filter := map[string]any{"install_id": installID}
	return s.deleteConversations(ctx, installID, filter, filter)
}

// PurgeOldConversations deletes the conversations whose last message is more than 30 days old.
func (s *Store) PurgeOldConversations(ctx context.Context) error {
	_, err := gorm.G[conversation](s.db).Where("updated_at < ?", time.Now().Add(-conversationRetention)).Delete(ctx)
	return err
}

func (s *Store) deleteConversations(ctx context.Context, installID install.ID, conversationFilter, reservationFilter map[string]any) error {
	err := s.runWithInstallLock(ctx, installID, func(tx *gorm.DB) error {
		if _, err := gorm.G[reservation](tx).Where(reservationFilter).Update(ctx, "is_discarded", true); err != nil {
			return err
		}
		_, err := gorm.G[conversation](tx).Where(conversationFilter).Delete(ctx)
		return err
	})
	if err != nil {
		return fmt.Errorf("delete conversations of install %d: %w", installID, err)
	}
	return nil
}

// runWithInstallLock runs operation in a transaction that excludes the install's other writes on every replica.
func (s *Store) runWithInstallLock(ctx context.Context, installID install.ID, operation func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT FROM installs WHERE id = ? FOR NO KEY UPDATE", installID).Error; err != nil {
			return err
		}
		return operation(tx)
	})
}

// findExchange returns nil when request has not been answered.
func findExchange(ctx context.Context, tx *gorm.DB, request Request) (*exchange, error) {
	stored, err := gorm.G[exchange](tx).
		Where("install_id = ? AND message_id = ?", request.Account.InstallID, request.MessageID).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	return &stored, err
}

func insertExchange(ctx context.Context, tx *gorm.DB, completed exchange) error {
	parent := conversation{InstallID: completed.InstallID, ID: completed.ConversationID}
	if err := gorm.G[conversation](tx, clause.OnConflict{UpdateAll: true}).Create(ctx, &parent); err != nil {
		return err
	}
	return gorm.G[exchange](tx).Create(ctx, &completed)
}
