package googleplay

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/subscription"
)

func formatPurchase(state, offerPhase string) []byte {
	return fmt.Appendf(nil, `{
		"subscriptionState": "SUBSCRIPTION_STATE_%s",
		"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
		"testPurchase": {},
		"outOfAppPurchaseContext": {"expiredPurchaseToken": "old-token"},
		"lineItems": [
			{"productId": "other", "expiryTime": "2040-01-01T00:00:00Z"},
			{"productId": "premium", "expiryTime": "2030-01-08T12:00:00.500Z", "offerPhase": {%q: {}}}
		]}`, state, offerPhase)
}

func TestStateFollowsTheSubscriptionState(t *testing.T) {
	for _, testCase := range []struct {
		state, offerPhase string
		expected          subscription.State
	}{
		{"PENDING", "basePrice", subscription.Free},
		{"PENDING_PURCHASE_CANCELED", "basePrice", subscription.Free},
		{"ACTIVE", "freeTrial", subscription.Trial},
		{"ACTIVE", "basePrice", subscription.Active},
		{"IN_GRACE_PERIOD", "freeTrial", subscription.Active},
		{"CANCELED", "freeTrial", subscription.Cancelled},
		{"ON_HOLD", "basePrice", subscription.Expired},
		{"PAUSED", "basePrice", subscription.Expired},
		{"EXPIRED", "basePrice", subscription.Expired},
	} {
		snapshot, err := parseSnapshot(formatPurchase(testCase.state, testCase.offerPhase), "token", "premium")

		require.NoError(t, err)
		assert.Equal(t, testCase.expected, snapshot.State, "%s in %s", testCase.state, testCase.offerPhase)
	}
}

func TestSnapshotDescribesOurLineItem(t *testing.T) {
	expiryTime := time.Date(2030, time.January, 8, 12, 0, 0, 500_000_000, time.UTC)

	snapshot, err := parseSnapshot(formatPurchase("ACTIVE", "freeTrial"), "token", "premium")

	require.NoError(t, err)
	assert.Equal(t, subscription.Snapshot{
		PurchaseKey:          "token",
		State:                subscription.Trial,
		TrialEndsAt:          &expiryTime,
		PeriodEndsAt:         expiryTime,
		IsSandbox:            true,
		NeedsAcknowledgement: true,
		ReplacedKey:          "old-token",
	}, snapshot)
}

func TestUnknownStateIsATemporaryError(t *testing.T) {
	_, err := parseSnapshot(formatPurchase("UNSPECIFIED", "basePrice"), "token", "premium")

	require.Error(t, err)
	assert.NotErrorIs(t, err, subscription.ErrInvalidReceipt)
}

func FuzzParseSnapshot(f *testing.F) {
	f.Add(formatPurchase("ACTIVE", "freeTrial"))
	f.Add(formatPurchase("PENDING", "basePrice"))
	f.Add([]byte(`{"subscriptionState": "SUBSCRIPTION_STATE_ACTIVE", "lineItems": [null]}`))

	f.Fuzz(func(t *testing.T, body []byte) {
		snapshot, err := parseSnapshot(body, "token", "premium")

		if err != nil {
			assert.Zero(t, snapshot)
		}
		if snapshot.State == subscription.Free {
			assert.False(t, snapshot.NeedsAcknowledgement)
			assert.Empty(t, snapshot.ReplacedKey)
		}
	})
}
