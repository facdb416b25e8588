package googleplay

import (
	"cmp"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"udaya/server/internal/subscription"
)

// subscriptionPurchase is the API's SubscriptionPurchaseV2.
type subscriptionPurchase struct {
	SubscriptionState       string     `json:"subscriptionState"`
	AcknowledgementState    string     `json:"acknowledgementState"`
	LinkedPurchaseToken     string     `json:"linkedPurchaseToken"`
	TestPurchase            *struct{}  `json:"testPurchase"`
	LineItems               []lineItem `json:"lineItems"`
	OutOfAppPurchaseContext struct {
		ExpiredPurchaseToken string `json:"expiredPurchaseToken"`
	} `json:"outOfAppPurchaseContext"`
}

type lineItem struct {
	ProductID  string    `json:"productId"`
	ExpiryTime time.Time `json:"expiryTime"`
	OfferPhase struct {
		FreeTrial *struct{} `json:"freeTrial"`
	} `json:"offerPhase"`
}

// statesByName maps subscriptionState. In a grace period Google Play extends expiryTime itself.
var statesByName = map[string]subscription.State{
	"SUBSCRIPTION_STATE_PENDING":                   subscription.Free,
	"SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": subscription.Free,
	"SUBSCRIPTION_STATE_ACTIVE":                    subscription.Active,
	"SUBSCRIPTION_STATE_IN_GRACE_PERIOD":           subscription.Active,
	"SUBSCRIPTION_STATE_CANCELED":                  subscription.Cancelled,
	"SUBSCRIPTION_STATE_EXPIRED":                   subscription.Expired,
	"SUBSCRIPTION_STATE_ON_HOLD":                   subscription.Expired,
	"SUBSCRIPTION_STATE_PAUSED":                    subscription.Expired,
}

// parseSnapshot reads the API's description of the purchase with purchaseToken, which must include productID.
func parseSnapshot(body []byte, purchaseToken, productID string) (subscription.Snapshot, error) {
	var purchase subscriptionPurchase
	if err := json.Unmarshal(body, &purchase); err != nil {
		return subscription.Snapshot{}, fmt.Errorf("decode Google Play response: %w", err)
	}
	state, isKnown := statesByName[purchase.SubscriptionState]
	if !isKnown {
		return subscription.Snapshot{}, fmt.Errorf("unknown subscriptionState %q", purchase.SubscriptionState)
	}
	itemIndex := slices.IndexFunc(purchase.LineItems, func(item lineItem) bool { return item.ProductID == productID })
	if itemIndex < 0 {
		return subscription.Snapshot{}, fmt.Errorf("%w: purchase lacks productId=%q", subscription.ErrInvalidReceipt, productID)
	}
	item := purchase.LineItems[itemIndex]

	snapshot := subscription.Snapshot{
		PurchaseKey:  purchaseToken,
		State:        state,
		PeriodEndsAt: item.ExpiryTime,
		IsSandbox:    purchase.TestPurchase != nil,
		// An unpaid or ended purchase is neither granted nor acknowledged.
		NeedsAcknowledgement: state.IsPremium() && purchase.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING",
	}
	if state != subscription.Free {
		snapshot.ReplacedKey = cmp.Or(purchase.LinkedPurchaseToken, purchase.OutOfAppPurchaseContext.ExpiredPurchaseToken)
	}
	if item.OfferPhase.FreeTrial != nil {
		snapshot.TrialEndsAt = &item.ExpiryTime
		if purchase.SubscriptionState == "SUBSCRIPTION_STATE_ACTIVE" {
			snapshot.State = subscription.Trial
		}
	}
	return snapshot, nil
}
