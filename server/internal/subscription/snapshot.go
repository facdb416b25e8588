package subscription

import (
	"context"
	"errors"
	"time"
)

// State is a subscription's state. The values are those of SubscriptionState in the API.
type State string

// The states. Expired is not final: a successful billing retry or a reversed refund ends it.
const (
	Free      State = "free"
	Trial     State = "trial"
	Active    State = "active"
	Cancelled State = "cancelled"
	Expired   State = "expired"
)

// IsPremium reports whether the state gives the full library and unlimited chat.
func (state State) IsPremium() bool {
	return state == Trial || state == Active || state == Cancelled
}

// Store is an app store. The values are those of Store in the API.
type Store string

// The stores.
const (
	AppStore   Store = "app_store"
	GooglePlay Store = "google_play"
)

// ErrInvalidReceipt means that a receipt or notification is not a purchase of this app's product.
// Any other error from a Verifier is temporary.
var ErrInvalidReceipt = errors.New("the receipt failed verification")

// Snapshot is what a store said about one purchase at one time.
type Snapshot struct {
	// PurchaseKey is the App Store's originalTransactionId or Google Play's purchase token.
	PurchaseKey string
	// State is Free for a purchase that is not paid yet.
	State        State
	TrialEndsAt  *time.Time
	PeriodEndsAt time.Time
	IsSandbox    bool
	ObservedAt   time.Time
	// NeedsAcknowledgement is true until the store is told that the purchase was granted.
	NeedsAcknowledgement bool
	// ReplacedKey is the PurchaseKey of an older purchase that this one supersedes.
	ReplacedKey string `gorm:"-"`
}

// Notification is a store's message about a purchase.
type Notification struct {
	ID string
	// Snapshot is nil when the message changes no purchase.
	Snapshot *Snapshot
}

// Verifier asks one store about purchases.
type Verifier interface {
	// VerifyReceipt returns the current state of the purchase that the app's receipt names.
	VerifyReceipt(ctx context.Context, receipt string) (Snapshot, error)
	// RefreshSnapshot returns the current state of a known purchase.
	RefreshSnapshot(ctx context.Context, known Snapshot) (Snapshot, error)
}

// Acknowledger is a Verifier whose snapshots can need acknowledgement.
type Acknowledger interface {
	AcknowledgePurchase(ctx context.Context, purchaseKey string) error
}

// NotificationVerifier is a Verifier whose store sends notifications.
type NotificationVerifier interface {
	VerifyNotification(ctx context.Context, payload string) (Notification, error)
}
