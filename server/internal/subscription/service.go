package subscription

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"udaya/server/internal/install"
)

// requestRefreshTimeout bounds how long a slow store can delay a request that has a stored answer.
const requestRefreshTimeout = 3 * time.Second

// Service answers whether an install has premium, and keeps purchases in step with the stores.
type Service struct {
	db        *gorm.DB
	verifiers map[Store]Verifier
}

// NewService returns a Service that accepts receipts from the stores in verifiers.
func NewService(db *gorm.DB, verifiers map[Store]Verifier) *Service {
	return &Service{db: db, verifiers: verifiers}
}

// GetSubscription returns the install's subscription, after asking the store again about stale purchases.
func (s *Service) GetSubscription(ctx context.Context, installID install.ID) (Subscription, error) {
	return s.readSubscription(ctx, installID, purchase.isStale)
}

// HasPremium reports whether the install has premium. It asks the store only when a renewal is due.
func (s *Service) HasPremium(ctx context.Context, installID install.ID) (bool, error) {
	current, err := s.readSubscription(ctx, installID, purchase.isRenewalDue)
	return current.State.IsPremium(), err
}

// SubmitReceipt verifies a purchase or a restore, links it to the install and returns its subscription.
func (s *Service) SubmitReceipt(ctx context.Context, installID install.ID, store Store, receipt string) (Subscription, error) {
	verifier, err := s.getVerifier(store)
	if err != nil {
		return Subscription{}, err
	}
	snapshot, err := verifier.VerifyReceipt(ctx, receipt)
	if err != nil {
		return Subscription{}, fmt.Errorf("verify %s receipt: %w", store, err)
	}
	if snapshot.State != Free {
		if err := s.grantPurchase(ctx, installID, store, snapshot); err != nil {
			return Subscription{}, err
		}
	}
	return s.readSubscription(ctx, installID, purchase.isRenewalDue)
}

// ApplyNotification verifies and stores a store's notification. Duplicates and late arrivals change nothing.
func (s *Service) ApplyNotification(ctx context.Context, store Store, payload string) error {
	verifier, acceptsNotifications := s.verifiers[store].(NotificationVerifier)
	if !acceptsNotifications {
		return fmt.Errorf("%w: this server takes no notifications from %s", ErrInvalidReceipt, store)
	}
	notification, err := verifier.VerifyNotification(ctx, payload)
	if err != nil {
		return fmt.Errorf("verify %s notification: %w", store, err)
	}
	if notification.Snapshot == nil {
		return nil
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		isNew, err := recordNotification(tx, notification.ID)
		if isNew {
			_, err = saveSnapshot(ctx, tx, store, *notification.Snapshot)
		}
		return err
	})
}

func (s *Service) grantPurchase(ctx context.Context, installID install.ID, store Store, snapshot Snapshot) error {
	var saved purchase
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if saved, err = saveSnapshot(ctx, tx, store, snapshot); err != nil {
			return err
		}
		return linkInstall(ctx, tx, installID, saved)
	})
	if err != nil {
		return fmt.Errorf("grant purchase to install %d: %w", installID, err)
	}

	ctx, cancel := context.WithTimeout(ctx, requestRefreshTimeout)
	defer cancel()
	if err := s.acknowledgePurchase(ctx, saved); err != nil {
		slog.Warn("acknowledge purchase; reconciliation will retry", "purchaseId", saved.ID, "error", err)
	}
	return nil
}

// readSubscription falls back on the stored snapshot of a purchase whose refresh fails. It fails instead
// when that snapshot would report a subscriber as expired who has probably just renewed.
func (s *Service) readSubscription(ctx context.Context, installID install.ID, needsRefresh func(purchase, time.Time) bool) (Subscription, error) {
	purchases, err := listInstallPurchases(ctx, s.db, installID)
	if err != nil {
		return Subscription{}, err
	}
	for index, stored := range purchases {
		if !needsRefresh(stored, time.Now()) {
			continue
		}
		refreshed, err := s.refreshPurchase(ctx, stored, requestRefreshTimeout)
		if err != nil && stored.isRenewalExpected(time.Now()) {
			return Subscription{}, fmt.Errorf("confirm renewal of purchase %d: %w", stored.ID, err)
		}
		if err != nil {
			slog.Warn("refresh purchase", "purchaseId", stored.ID, "error", s.postponeRefresh(ctx, stored, err))
			continue
		}
		purchases[index] = refreshed
	}
	return selectSubscription(purchases, time.Now()), nil
}

func (s *Service) getVerifier(store Store) (Verifier, error) {
	verifier, isConfigured := s.verifiers[store]
	if !isConfigured {
		// Not ErrInvalidReceipt: the app keeps the receipt and retries until the operator adds the store.
		return nil, fmt.Errorf("store %s is not configured", store)
	}
	return verifier, nil
}
