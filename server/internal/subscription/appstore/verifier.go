package appstore

import (
	"context"
	"crypto/ecdsa"
	"crypto/x509"
	"fmt"
	"os"

	"github.com/golang-jwt/jwt/v5"

	"udaya/server/internal/config"
	"udaya/server/internal/subscription"
)

// Verifier implements subscription.Verifier and subscription.NotificationVerifier.
type Verifier struct {
	settings   config.AppStore
	roots      *x509.CertPool
	privateKey *ecdsa.PrivateKey
}

// NewVerifier reads the API key (PEM) and the root certificate (DER), each as Apple distributes it.
func NewVerifier(settings config.AppStore) (*Verifier, error) {
	keyPEM, err := os.ReadFile(settings.PrivateKeyFile)
	if err != nil {
		return nil, fmt.Errorf("read APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM(keyPEM)
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	rootDER, err := os.ReadFile(settings.RootCertificateFile)
	if err != nil {
		return nil, fmt.Errorf("read APP_STORE_ROOT_CERTIFICATE_FILE: %w", err)
	}
	root, err := x509.ParseCertificate(rootDER)
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_ROOT_CERTIFICATE_FILE as DER: %w", err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return &Verifier{settings: settings, roots: roots, privateKey: privateKey}, nil
}

// VerifyReceipt takes a signed transaction. It then asks the API, because a transaction still verifies
// after a refund and does not say whether the subscription renews.
func (v *Verifier) VerifyReceipt(ctx context.Context, receipt string) (subscription.Snapshot, error) {
	purchased, err := v.decodeTransaction(receipt)
	if err != nil {
		return subscription.Snapshot{}, err
	}
	return v.fetchSnapshot(ctx, purchased.OriginalTransactionID, purchased.Environment == environmentSandbox)
}

// RefreshSnapshot implements subscription.Verifier.
func (v *Verifier) RefreshSnapshot(ctx context.Context, known subscription.Snapshot) (subscription.Snapshot, error) {
	return v.fetchSnapshot(ctx, known.PurchaseKey, known.IsSandbox)
}

// VerifyNotification takes the signedPayload of a notification.
func (v *Verifier) VerifyNotification(ctx context.Context, payload string) (subscription.Notification, error) {
	var received notification
	if err := decodeSignedPayload(payload, v.roots, &received); err != nil {
		return subscription.Notification{}, err
	}

	var snapshot subscription.Snapshot
	var err error
	switch received.NotificationType {
	case "SUBSCRIBED", "DID_RENEW", "DID_CHANGE_RENEWAL_STATUS", "DID_FAIL_TO_RENEW", "GRACE_PERIOD_EXPIRED",
		"EXPIRED", "REVOKE", "RENEWAL_EXTENDED", "OFFER_REDEEMED":
		snapshot, err = v.decodeNotificationData(received)
	case "REFUND", "REFUND_REVERSED":
		// These may describe an older transaction, which says nothing about the current period.
		if snapshot, err = v.decodeNotificationData(received); err == nil {
			snapshot, err = v.RefreshSnapshot(ctx, snapshot)
		}
	default:
		return subscription.Notification{ID: received.NotificationUUID}, nil
	}
	if err != nil {
		return subscription.Notification{}, err
	}
	return subscription.Notification{ID: received.NotificationUUID, Snapshot: &snapshot}, nil
}

func (v *Verifier) decodeNotificationData(received notification) (subscription.Snapshot, error) {
	data := received.Data
	// The sandbox omits appAppleId.
	isOurApp := data.BundleID == v.settings.BundleID &&
		(data.Environment == environmentSandbox || data.AppAppleID == v.settings.AppID)
	if !isOurApp {
		return subscription.Snapshot{}, fmt.Errorf("%w: notification is for bundleId=%q appAppleId=%d",
			subscription.ErrInvalidReceipt, data.BundleID, data.AppAppleID)
	}
	return v.decodeStatus(data.subscriptionStatus)
}

func (v *Verifier) decodeStatus(status subscriptionStatus) (subscription.Snapshot, error) {
	latest, err := v.decodeTransaction(status.SignedTransactionInfo)
	if err != nil {
		return subscription.Snapshot{}, err
	}
	var renewal renewalInfo
	if err := decodeSignedPayload(status.SignedRenewalInfo, v.roots, &renewal); err != nil {
		return subscription.Snapshot{}, err
	}
	if renewal.OriginalTransactionID != latest.OriginalTransactionID {
		return subscription.Snapshot{}, fmt.Errorf("%w: renewal info is for another transaction", subscription.ErrInvalidReceipt)
	}
	return createSnapshot(status.Status, latest, renewal), nil
}

func (v *Verifier) decodeTransaction(jws string) (transaction, error) {
	var decoded transaction
	if err := decodeSignedPayload(jws, v.roots, &decoded); err != nil {
		return transaction{}, err
	}
	isOurProduct := decoded.BundleID == v.settings.BundleID && decoded.ProductID == v.settings.ProductID
	isSignedEnvironment := decoded.Environment == environmentProduction || decoded.Environment == environmentSandbox
	if !isOurProduct || !isSignedEnvironment || decoded.OriginalTransactionID == "" {
		return transaction{}, fmt.Errorf("%w: transaction is for bundleId=%q productId=%q environment=%q",
			subscription.ErrInvalidReceipt, decoded.BundleID, decoded.ProductID, decoded.Environment)
	}
	return decoded, nil
}
