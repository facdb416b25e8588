package appstore

import (
	"time"

	"udaya/server/internal/subscription"
)

// The environments that Apple signs for. App Review buys in the sandbox, so production accepts both.
const (
	environmentProduction = "Production"
	environmentSandbox    = "Sandbox"
)

// The values of status that give access. The others are expired, billing retry and revoked.
const (
	statusActive      = 1
	statusGracePeriod = 4
)

// Dates in these payloads are Unix milliseconds.

type transaction struct {
	signedPayload
	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	Environment           string `json:"environment"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
	OfferDiscountType     string `json:"offerDiscountType"`
}

type renewalInfo struct {
	signedPayload
	OriginalTransactionID  string `json:"originalTransactionId"`
	AutoRenewStatus        int    `json:"autoRenewStatus"`
	GracePeriodExpiresDate int64  `json:"gracePeriodExpiresDate"`
}

// subscriptionStatus is how both a notification and the status endpoint describe a subscription.
type subscriptionStatus struct {
	Status                int    `json:"status"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

type notification struct {
	signedPayload
	NotificationType string `json:"notificationType"`
	NotificationUUID string `json:"notificationUUID"`
	Data             struct {
		subscriptionStatus
		BundleID    string `json:"bundleId"`
		AppAppleID  int64  `json:"appAppleId"`
		Environment string `json:"environment"`
	} `json:"data"`
}

func createSnapshot(status int, latest transaction, renewal renewalInfo) subscription.Snapshot {
	snapshot := subscription.Snapshot{
		PurchaseKey:  latest.OriginalTransactionID,
		PeriodEndsAt: time.UnixMilli(latest.ExpiresDate),
		IsSandbox:    latest.Environment == environmentSandbox,
		ObservedAt:   renewal.getSignedTime(),
	}
	isFreeTrial := latest.OfferDiscountType == "FREE_TRIAL"
	if isFreeTrial {
		snapshot.TrialEndsAt = new(snapshot.PeriodEndsAt)
	}
	if status == statusGracePeriod {
		snapshot.PeriodEndsAt = time.UnixMilli(renewal.GracePeriodExpiresDate)
	}

	switch {
	case latest.RevocationDate != 0:
		snapshot.State = subscription.Expired
		snapshot.PeriodEndsAt = time.UnixMilli(latest.RevocationDate)
	case status != statusActive && status != statusGracePeriod:
		snapshot.State = subscription.Expired
	case renewal.AutoRenewStatus == 0:
		snapshot.State = subscription.Cancelled
	case status == statusActive && isFreeTrial:
		snapshot.State = subscription.Trial
	default:
		snapshot.State = subscription.Active
	}
	return snapshot
}
