package subscription_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"

	"udaya/server/api"
	"udaya/server/internal/testing/apitest"
	"udaya/server/internal/testing/storetest"
)

// appStoreCase is an install that has bought current.
type appStoreCase struct {
	t          *testing.T
	store      *storetest.AppStore
	deployment *apitest.Deployment
	replica    *apitest.Replica
	client     *apitest.Client
	current    storetest.AppStoreSubscription
	receipt    string
}

func startAppStoreCase(t *testing.T) *appStoreCase {
	t.Helper()
	t.Parallel()
	c := &appStoreCase{t: t, store: storetest.StartAppStore(t), current: storetest.NewAppStoreSubscription()}
	c.deployment = apitest.NewDeployment(t, c.store.Variables)
	c.replica = c.deployment.StartReplica()
	c.client = c.replica.NewInstall(t)
	c.receipt = c.store.PublishSubscription(c.current)
	c.client.SubmitReceipt(api.StoreAppStore, c.receipt).RequireStatus(http.StatusOK)
	return c
}

func (c *appStoreCase) postNotification(payload jwt.MapClaims) apitest.Response {
	return c.replica.NewAnonymousClient(c.t).SendRequest(http.MethodPost, "/subscription/app-store-notifications",
		api.AppStoreNotification{SignedPayload: c.store.Chain.SignPayload(c.t, payload)})
}

// notifyServer sends a notification about current and leaves the mock API as it is.
func (c *appStoreCase) notifyServer(notificationType string) {
	c.postNotification(c.store.CreateNotification(notificationType, c.current)).RequireStatus(http.StatusOK)
}

func (c *appStoreCase) publishRefund() {
	c.current.Status = 5
	c.current.Transaction["revocationDate"] = time.Now().UnixMilli()
	c.store.PublishSubscription(c.current)
}

func getState(client *apitest.Client) api.SubscriptionState {
	return client.GetStatus().Subscription.State
}

func TestTrialReceiptReturnsTheTrialEnd(t *testing.T) {
	c := startAppStoreCase(t)
	trialEnd := time.Now().AddDate(0, 0, 7).Truncate(time.Second).UTC()
	trial := storetest.NewAppStoreSubscription()
	trial.Transaction["offerDiscountType"] = "FREE_TRIAL"
	trial.Transaction["expiresDate"] = trialEnd.UnixMilli()

	response := c.replica.NewInstall(t).SubmitReceipt(api.StoreAppStore, c.store.PublishSubscription(trial))

	assert.Equal(t, api.Subscription{
		State: api.SubscriptionStateTrial, TrialEndsAt: &trialEnd, PeriodEndsAt: &trialEnd, ProviderRef: "app_store:2",
	}, apitest.DecodeJSON[api.Subscription](response))
}

func TestPremiumChatHasNoQuota(t *testing.T) {
	c := startAppStoreCase(t)

	for range 6 {
		assert.Nil(t, c.client.CompleteChat(apitest.NewChatRequest(apitest.Question)).Done.RemainingMessageCount)
	}
	assert.Zero(t, c.deployment.CountRows("daily_counters"), "premium replies use no free budget")
}

func TestRestoreGivesPremiumToANewInstallAndKeepsTheOld(t *testing.T) {
	c := startAppStoreCase(t)
	newClient := c.replica.NewInstall(t)

	newClient.SubmitReceipt(api.StoreAppStore, c.receipt)

	assert.Equal(t, api.SubscriptionStateActive, getState(newClient))
	assert.Equal(t, api.SubscriptionStateActive, getState(c.client))
}

func TestDeletingAllDataKeepsTheSubscription(t *testing.T) {
	c := startAppStoreCase(t)

	c.client.SendRequest(http.MethodDelete, "/install/data", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.SubscriptionStateActive, getState(c.client))
}

func TestReceiptFromBeforeARefundGivesNoPremium(t *testing.T) {
	c := startAppStoreCase(t)
	c.publishRefund()
	newClient := c.replica.NewInstall(t)

	newClient.SubmitReceipt(api.StoreAppStore, c.receipt)

	assert.Equal(t, api.SubscriptionStateExpired, getState(newClient))
}

func TestStoreOutageIs503SoThatTheAppRetries(t *testing.T) {
	c := startAppStoreCase(t)
	c.store.IsDown.Store(true)

	c.replica.NewInstall(t).SubmitReceipt(api.StoreAppStore, c.receipt).AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestCancellationKeepsPremiumAndCanBeReverted(t *testing.T) {
	c := startAppStoreCase(t)

	c.current.RenewalInfo["autoRenewStatus"] = 0
	c.notifyServer("DID_CHANGE_RENEWAL_STATUS")
	status := c.client.GetStatus()
	assert.Equal(t, api.SubscriptionStateCancelled, status.Subscription.State)
	assert.Nil(t, status.RemainingMessageCount)

	c.current.RenewalInfo["autoRenewStatus"] = 1
	c.notifyServer("DID_CHANGE_RENEWAL_STATUS")
	assert.Equal(t, api.SubscriptionStateActive, getState(c.client))
}

func TestGracePeriodKeepsPremiumUntilItExpires(t *testing.T) {
	c := startAppStoreCase(t)
	c.current.Transaction["expiresDate"] = time.Now().Add(-time.Hour).UnixMilli()
	c.current.RenewalInfo["gracePeriodExpiresDate"] = time.Now().AddDate(0, 0, 3).UnixMilli()

	c.current.Status = 4
	c.notifyServer("DID_FAIL_TO_RENEW")
	assert.Equal(t, api.SubscriptionStateActive, getState(c.client))

	c.current.Status = 3
	c.notifyServer("GRACE_PERIOD_EXPIRED")
	assert.Equal(t, api.SubscriptionStateExpired, getState(c.client))
}

func TestRefundEndsPremiumAndItsReversalRestoresIt(t *testing.T) {
	c := startAppStoreCase(t)

	c.publishRefund()
	c.notifyServer("REFUND")
	assert.Equal(t, api.SubscriptionStateExpired, getState(c.client))

	c.current.Status = 1
	delete(c.current.Transaction, "revocationDate")
	c.store.PublishSubscription(c.current)
	c.notifyServer("REFUND_REVERSED")
	assert.Equal(t, api.SubscriptionStateActive, getState(c.client))
}

func TestRefundOfAnOlderTransactionKeepsPremium(t *testing.T) {
	c := startAppStoreCase(t)
	c.current.Transaction["expiresDate"] = time.Now().AddDate(0, -1, 0).UnixMilli()
	c.current.Transaction["revocationDate"] = time.Now().UnixMilli()

	c.notifyServer("REFUND")

	assert.Equal(t, api.SubscriptionStateActive, getState(c.client))
}

func TestLateNotificationDoesNotReplaceANewerState(t *testing.T) {
	c := startAppStoreCase(t)
	c.current.Status = 3
	c.current.SignedAt = time.Now().Add(-time.Hour)

	c.notifyServer("DID_FAIL_TO_RENEW")

	assert.Equal(t, api.SubscriptionStateActive, getState(c.client))
}

func TestDuplicateNotificationIsNotAppliedAgain(t *testing.T) {
	c := startAppStoreCase(t)
	// With equal signing times, only the notification's ID shows that it is a duplicate.
	c.current.SignedAt = time.Now()
	renewal := c.store.CreateNotification("DID_RENEW", c.current)
	c.postNotification(renewal).RequireStatus(http.StatusOK)
	c.current.RenewalInfo["autoRenewStatus"] = 0
	c.notifyServer("DID_CHANGE_RENEWAL_STATUS")

	c.postNotification(renewal).RequireStatus(http.StatusOK)

	assert.Equal(t, api.SubscriptionStateCancelled, getState(c.client))
}

func TestNotificationMayPrecedeTheReceipt(t *testing.T) {
	c := startAppStoreCase(t)
	c.current = storetest.NewAppStoreSubscription()
	c.notifyServer("SUBSCRIBED")
	newClient := c.replica.NewInstall(t)

	newClient.SubmitReceipt(api.StoreAppStore, c.store.PublishSubscription(c.current))

	assert.Equal(t, api.SubscriptionStateActive, getState(newClient))
	assert.Equal(t, 2, c.deployment.CountRows("purchases"))
}

func TestTestAndUnknownNotificationsChangeNothing(t *testing.T) {
	c := startAppStoreCase(t)
	c.current.Status = 2

	c.notifyServer("TEST")
	c.notifyServer("A_FUTURE_TYPE")

	assert.Equal(t, api.SubscriptionStateActive, getState(c.client))
}

func TestNotificationWithABadSignatureGets400(t *testing.T) {
	c := startAppStoreCase(t)
	c.current.Status = 2
	payload := c.store.CreateNotification("EXPIRED", c.current)
	c.store.Chain = storetest.NewChain(t)

	c.postNotification(payload).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	assert.Equal(t, api.SubscriptionStateActive, getState(c.client))
}
