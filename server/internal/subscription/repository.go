package subscription

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"udaya/server/internal/install"
)

var purchaseKeyColumns = []clause.Column{{Name: "store"}, {Name: "purchase_key"}}

func listInstallPurchases(ctx context.Context, db *gorm.DB, installID install.ID) ([]purchase, error) {
	purchases, err := gorm.G[purchase](db).
		Where("id IN (SELECT purchase_id FROM install_purchases WHERE install_id = ?)", installID).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list purchases of install %d: %w", installID, err)
	}
	return purchases, nil
}

// saveSnapshot stores snapshot unless a newer one is stored, and returns the stored purchase.
func saveSnapshot(ctx context.Context, tx *gorm.DB, store Store, snapshot Snapshot) (purchase, error) {
	keepNewest := clause.OnConflict{
		Columns: purchaseKeyColumns,
		DoUpdates: clause.AssignmentColumns([]string{
			"state", "trial_ends_at", "period_ends_at", "is_sandbox", "needs_acknowledgement", "observed_at", "checked_at",
		}),
		Where: clause.Where{Exprs: []clause.Expression{gorm.Expr("purchases.observed_at <= excluded.observed_at")}},
	}
	err := gorm.G[purchase](tx, keepNewest).Create(ctx, &purchase{Store: store, Snapshot: snapshot, CheckedAt: time.Now()})
	if err != nil {
		return purchase{}, fmt.Errorf("save %s purchase: %w", store, err)
	}
	saved, err := gorm.G[purchase](tx).Where("store = ? AND purchase_key = ?", store, snapshot.PurchaseKey).Take(ctx)
	if err != nil {
		return purchase{}, fmt.Errorf("read %s purchase: %w", store, err)
	}
	if snapshot.ReplacedKey != "" {
		err = replacePurchase(ctx, tx, snapshot.ReplacedKey, saved)
	}
	return saved, err
}

// replacePurchase revokes the purchase with replacedKey and links its installs to successor.
// An unknown key is stored too, so that it cannot be redeemed later.
func replacePurchase(ctx context.Context, tx *gorm.DB, replacedKey string, successor purchase) error {
	replaced := purchase{
		Store:      successor.Store,
		Snapshot:   Snapshot{PurchaseKey: replacedKey, State: Expired, PeriodEndsAt: successor.ObservedAt},
		IsReplaced: true,
	}
	markReplaced := clause.OnConflict{Columns: purchaseKeyColumns, DoUpdates: clause.AssignmentColumns([]string{"is_replaced"})}
	if err := gorm.G[purchase](tx, markReplaced).Create(ctx, &replaced); err != nil {
		return fmt.Errorf("revoke the predecessor of purchase %d: %w", successor.ID, err)
	}
	return gorm.G[purchase](tx).Exec(ctx, `
		WITH moved AS (DELETE FROM install_purchases WHERE purchase_id = ? RETURNING install_id)
		INSERT INTO install_purchases (install_id, purchase_id) SELECT install_id, ? FROM moved
		ON CONFLICT DO NOTHING`, replaced.ID, successor.ID)
}

func linkInstall(ctx context.Context, tx *gorm.DB, installID install.ID, linked purchase) error {
	return gorm.G[purchase](tx).Exec(ctx,
		"INSERT INTO install_purchases (install_id, purchase_id) VALUES (?, ?) ON CONFLICT DO NOTHING", installID, linked.ID)
}

// recordNotification reports whether notificationID is new.
func recordNotification(tx *gorm.DB, notificationID string) (bool, error) {
	result := tx.Exec("INSERT INTO store_notifications (id) VALUES (?) ON CONFLICT DO NOTHING", notificationID)
	return result.RowsAffected > 0, result.Error
}

func updatePurchase(ctx context.Context, db *gorm.DB, purchaseID int64, column string, value any) error {
	if _, err := gorm.G[purchase](db).Where("id = ?", purchaseID).Update(ctx, column, value); err != nil {
		return fmt.Errorf("update %s of purchase %d: %w", column, purchaseID, err)
	}
	return nil
}
