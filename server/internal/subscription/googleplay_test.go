package subscription_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/api"
	"udaya/server/internal/alert"
	"udaya/server/internal/testing/apitest"
	"udaya/server/internal/testing/storetest"
)

// playCase is an install that is about to submit purchase.
type playCase struct {
	store      *storetest.GooglePlay
	deployment *apitest.Deployment
	replica    *apitest.Replica
	client     *apitest.Client
	purchase   storetest.PlayPurchase
}

func startPlayCase(t *testing.T) *playCase {
	t.Helper()
	t.Parallel()
	c := &playCase{store: storetest.StartGooglePlay(t), purchase: storetest.NewPlayPurchase()}
	c.deployment = apitest.NewDeployment(t, c.store.Variables)
	c.replica = c.deployment.StartReplica()
	c.client = c.replica.NewInstall(t)
	return c
}

func (c *playCase) submitPurchase() apitest.Response {
	return c.client.SubmitReceipt(api.StoreGooglePlay, c.store.PublishPurchase(c.purchase))
}

func (c *playCase) publishState(state string) {
	c.purchase.State = state
	c.store.PublishPurchase(c.purchase)
}

func (c *playCase) setTimeSinceCheck(duration time.Duration) {
	c.deployment.ExecuteSQL("UPDATE purchases SET checked_at = ?", time.Now().Add(-duration))
}

func TestPurchaseIsGrantedAndAcknowledged(t *testing.T) {
	c := startPlayCase(t)
	c.purchase.IsFreeTrial = true

	assert.Equal(t, api.SubscriptionStateTrial, apitest.DecodeJSON[api.Subscription](c.submitPurchase()).State)
	assert.True(t, c.store.IsAcknowledged(c.purchase.Token))
}

func TestPendingPurchaseIsNeitherGrantedNorAcknowledged(t *testing.T) {
	c := startPlayCase(t)
	c.purchase.State = "PENDING"

	assert.Equal(t, api.SubscriptionStateFree, apitest.DecodeJSON[api.Subscription](c.submitPurchase()).State)
	assert.False(t, c.store.IsAcknowledged(c.purchase.Token))
}

func TestPurchaseOfAnotherProductGets400(t *testing.T) {
	c := startPlayCase(t)
	c.purchase.ProductID = "other"

	c.submitPurchase().AssertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestUnknownOrMalformedTokenGets400(t *testing.T) {
	c := startPlayCase(t)
	token := c.store.PublishPurchase(c.purchase)

	for _, receipt := range []string{"unknown-token", "..", "other/../" + token, token + "?"} {
		c.client.SubmitReceipt(api.StoreGooglePlay, receipt).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestReceiptIsAcceptedOnRetryAfterAnOutage(t *testing.T) {
	c := startPlayCase(t)
	c.store.IsDown.Store(true)
	c.submitPurchase().AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	c.store.IsDown.Store(false)
	c.submitPurchase()

	assert.Equal(t, api.SubscriptionStateActive, getState(c.client))
}

func TestReceiptForAStoreThatIsNotConfiguredGets503(t *testing.T) {
	c := startPlayCase(t)

	c.client.SubmitReceipt(api.StoreAppStore, "receipt").AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestLinkedPurchaseTakesOverTheInstallsOfTheOldOne(t *testing.T) {
	c := startPlayCase(t)
	c.submitPurchase()
	successor := storetest.NewPlayPurchase()
	successor.LinkedToken = c.purchase.Token

	response := c.replica.NewInstall(t).SubmitReceipt(api.StoreGooglePlay, c.store.PublishPurchase(successor))

	assert.Equal(t, apitest.DecodeJSON[api.Subscription](response), c.client.GetStatus().Subscription)
}

func TestReplacedTokenCannotBeRedeemed(t *testing.T) {
	c := startPlayCase(t)
	successor := storetest.NewPlayPurchase()
	successor.LinkedToken = c.purchase.Token
	c.replica.NewInstall(t).SubmitReceipt(api.StoreGooglePlay, c.store.PublishPurchase(successor))

	assert.Equal(t, api.SubscriptionStateExpired, apitest.DecodeJSON[api.Subscription](c.submitPurchase()).State)
}

func TestStatusRequestRefreshesOnlyAStaleSnapshot(t *testing.T) {
	c := startPlayCase(t)
	c.submitPurchase()
	c.publishState("CANCELED")
	assert.Equal(t, api.SubscriptionStateActive, getState(c.client))

	c.setTimeSinceCheck(2 * time.Minute)

	assert.Equal(t, api.SubscriptionStateCancelled, getState(c.client))
}

func TestStoredStateIsServedWhileTheStoreIsDown(t *testing.T) {
	c := startPlayCase(t)
	c.submitPurchase()
	c.setTimeSinceCheck(time.Hour)
	c.store.IsDown.Store(true)

	assert.Equal(t, api.SubscriptionStateActive, getState(c.client))
}

func TestDueRenewalIsNotReportedAsExpiredWhileTheStoreIsDown(t *testing.T) {
	c := startPlayCase(t)
	c.submitPurchase()
	c.setTimeSinceCheck(time.Hour)
	c.deployment.ExecuteSQL("UPDATE purchases SET period_ends_at = now() - interval '1 second'")
	c.store.IsDown.Store(true)

	for range 2 {
		c.client.SendRequest(http.MethodGet, "/install/status", nil).AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	}
}

func TestStoreIsAskedBeforeARenewingSubscriptionLosesPremium(t *testing.T) {
	c := startPlayCase(t)
	c.submitPurchase()
	c.setTimeSinceCheck(2 * time.Second)
	c.deployment.ExecuteSQL("UPDATE purchases SET period_ends_at = now() - interval '1 second'")

	assert.Nil(t, c.client.CompleteChat(apitest.NewChatRequest(apitest.Question)).Done.RemainingMessageCount)
}

func TestCancelledSubscriptionThatWasResumedInTheStoreKeepsPremium(t *testing.T) {
	c := startPlayCase(t)
	c.purchase.State = "CANCELED"
	c.submitPurchase()
	c.publishState("ACTIVE")
	c.setTimeSinceCheck(time.Hour)
	c.deployment.ExecuteSQL("UPDATE purchases SET period_ends_at = now() - interval '1 second'")

	assert.Nil(t, c.client.CompleteChat(apitest.NewChatRequest(apitest.Question)).Done.RemainingMessageCount)
}

func TestPurchaseThatTheStoreNoLongerServesIsExpired(t *testing.T) {
	c := startPlayCase(t)
	c.submitPurchase()
	c.purchase.IsGone = true
	c.store.PublishPurchase(c.purchase)

	c.setTimeSinceCheck(time.Hour)

	assert.Equal(t, api.SubscriptionStateExpired, getState(c.client))
}

func TestCancelledSubscriptionExpiresAtItsPeriodEnd(t *testing.T) {
	c := startPlayCase(t)
	c.purchase.State = "CANCELED"
	c.purchase.ExpiryTime = time.Now().Add(-time.Second)

	c.submitPurchase()

	assert.Equal(t, api.SubscriptionStateExpired, getState(c.client))
	assert.Equal(t, 5, c.client.GetRemainingCount())
}

func TestPremiumPurchaseOutranksAnExpiredOneThatEndsLater(t *testing.T) {
	c := startPlayCase(t)
	c.submitPurchase()
	c.purchase = storetest.NewPlayPurchase()
	c.purchase.State = "EXPIRED"

	assert.Equal(t, api.SubscriptionStateActive, apitest.DecodeJSON[api.Subscription](c.submitPurchase()).State)
}

func TestReconciliationRetriesAFailedAcknowledgement(t *testing.T) {
	c := startPlayCase(t)
	c.store.IsAcknowledgementDown.Store(true)
	c.submitPurchase()
	require.Equal(t, api.SubscriptionStateActive, getState(c.client))
	require.False(t, c.store.IsAcknowledged(c.purchase.Token))
	c.store.IsAcknowledgementDown.Store(false)

	c.replica.StartJobs()

	apitest.WaitUntil(t, "the purchase is acknowledged", func() bool { return c.store.IsAcknowledged(c.purchase.Token) })
}

func TestReconciliationFindsARefund(t *testing.T) {
	c := startPlayCase(t)
	c.submitPurchase()
	c.publishState("EXPIRED")
	c.setTimeSinceCheck(25 * time.Hour)

	c.replica.StartJobs()

	apitest.WaitUntil(t, "the purchase is expired", func() bool { return c.deployment.CountRows("purchases WHERE state = 'expired'") == 1 })
}

func TestFailedReconciliationAlertsTheOperator(t *testing.T) {
	c := startPlayCase(t)
	c.submitPurchase()
	c.setTimeSinceCheck(25 * time.Hour)
	c.store.IsDown.Store(true)

	c.replica.StartJobs()

	apitest.WaitUntil(t, "an alert is sent", func() bool { return c.deployment.Alerts.CountAlerts(alert.JobFailing) == 1 })
}
