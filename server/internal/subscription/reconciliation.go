package subscription

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

const (
	reconciliationInterval  = 24 * time.Hour
	reconciliationBatchSize = 200
	jobRefreshTimeout       = 15 * time.Second
	// notificationRetention exceeds the 180 days for which the App Store can send a notification again.
	notificationRetention = 200 * 24 * time.Hour
)

// ReconcilePurchases asks the stores about each purchase that needs acknowledgement, is due to renew, or was
// last checked a day ago. It finds the refunds and renewals that no notification reported.
func (s *Service) ReconcilePurchases(ctx context.Context) error {
	now := time.Now()
	duePurchases := gorm.G[purchase](s.db).
		Where("NOT is_replaced AND period_ends_at > ?", now.Add(-recoveryPeriod)).
		Where("needs_acknowledgement OR checked_at < ? OR (state IN ? AND period_ends_at <= ?)",
			now.Add(-reconciliationInterval), []State{Trial, Active, Cancelled}, now)

	failureCount := 0
	var lastFailure error
	err := duePurchases.FindInBatches(ctx, reconciliationBatchSize, func(purchases []purchase, _ int) error {
		for _, stored := range purchases {
			if err := s.reconcilePurchase(ctx, stored); err != nil {
				failureCount++
				lastFailure = fmt.Errorf("purchase %d: %w", stored.ID, err)
			}
		}
		return nil
	})
	if err != nil {
		return fmt.Errorf("list due purchases: %w", err)
	}
	if failureCount > 0 {
		return fmt.Errorf("%d purchases were not reconciled; the last: %w", failureCount, lastFailure)
	}
	return nil
}

// PurgeOldNotifications forgets the notification IDs that can no longer arrive again.
func (s *Service) PurgeOldNotifications(ctx context.Context) error {
	return s.db.WithContext(ctx).
		Exec("DELETE FROM store_notifications WHERE received_at < ?", time.Now().Add(-notificationRetention)).Error
}

func (s *Service) reconcilePurchase(ctx context.Context, stored purchase) error {
	refreshed, err := s.refreshPurchase(ctx, stored, jobRefreshTimeout)
	if err != nil {
		return err
	}
	return s.acknowledgePurchase(ctx, refreshed)
}

// refreshPurchase stores the purchase's current state.
func (s *Service) refreshPurchase(ctx context.Context, stored purchase, timeout time.Duration) (purchase, error) {
	verifier, err := s.getVerifier(stored.Store)
	if err != nil {
		return purchase{}, err
	}
	storeCtx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	snapshot, err := verifier.RefreshSnapshot(storeCtx, stored.Snapshot)
	if err != nil {
		return purchase{}, err
	}

	var saved purchase
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		saved, err = saveSnapshot(ctx, tx, stored.Store, snapshot)
		return err
	})
	return saved, err
}

// postponeRefresh counts a failed refresh as a check, so that an outage of the store delays one request a
// minute and not all of them.
func (s *Service) postponeRefresh(ctx context.Context, stored purchase, refreshErr error) error {
	return errors.Join(refreshErr, updatePurchase(ctx, s.db, stored.ID, "checked_at", time.Now()))
}

func (s *Service) acknowledgePurchase(ctx context.Context, granted purchase) error {
	acknowledger, takesAcknowledgements := s.verifiers[granted.Store].(Acknowledger)
	if !takesAcknowledgements || !granted.NeedsAcknowledgement {
		return nil
	}
	if err := acknowledger.AcknowledgePurchase(ctx, granted.PurchaseKey); err != nil {
		return err
	}
	return updatePurchase(ctx, s.db, granted.ID, "needs_acknowledgement", false)
}
