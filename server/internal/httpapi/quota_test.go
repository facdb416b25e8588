package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/api"
	"udaya/server/internal/alert"
	"udaya/server/internal/chat"
	"udaya/server/internal/testing/apitest"
	"udaya/server/internal/testing/modeltest"
)

func spendQuota(client *apitest.Client) {
	for range chat.FreeMessageLimit {
		client.CompleteChat(newQuestion())
	}
}

func disconnectAfterText(t *testing.T, deployment *apitest.Deployment, client *apitest.Client, request api.ChatRequest) {
	t.Helper()
	deployment.Model.SetScript(modeltest.StallAfterText)
	client.OpenChat(request).WaitForText().Disconnect()
	apitest.WaitUntil(t, "the reservation is released", func() bool { return deployment.CountRows("reservations") == 0 })
}

func TestEachReplyUsesOneFreeMessage(t *testing.T) {
	_, client := startInstall(t)

	for _, expectedCount := range []int{4, 3, 2, 1, 0} {
		assert.Equal(t, &expectedCount, client.CompleteChat(newQuestion()).Done.RemainingMessageCount)
		assert.Equal(t, expectedCount, client.GetRemainingCount())
	}
}

func TestSixthMessageExceedsTheQuota(t *testing.T) {
	deployment, client := startInstall(t)
	spendQuota(client)

	client.PostChat(newQuestion()).AssertError(http.StatusTooManyRequests, api.ErrorCodeQuotaExceeded)

	assert.Len(t, deployment.Model.ListRequests(), 5)
}

func TestQuotaBelongsToTheLocalDate(t *testing.T) {
	_, client := startInstall(t)
	request := newQuestion()
	// These two zones are 25 hours apart, so they never share a date.
	request.TimeZone = new("Pacific/Pago_Pago")
	client.CompleteChat(request)

	for timeZone, expectedCount := range map[string]int{"Pacific/Pago_Pago": 4, "Pacific/Kiritimati": 5} {
		status := apitest.DecodeJSON[api.InstallStatus](client.SendRequest(http.MethodGet, "/install/status?timeZone="+timeZone, nil))
		assert.Equal(t, &expectedCount, status.RemainingMessageCount, timeZone)
	}
}

func TestOnlyCrisisSupportIsGivenPastTheQuota(t *testing.T) {
	_, client := startInstall(t)
	spendQuota(client)

	reply := client.CompleteChat(apitest.NewChatRequest(crisisMessage))

	assert.Equal(t, api.SafetyActionCrisisSupport, reply.Done.SafetyAction)
	client.PostChat(apitest.NewChatRequest(medicalMessage)).AssertError(http.StatusTooManyRequests, api.ErrorCodeQuotaExceeded)
}

func TestFailedReplyUsesNoQuotaAndCanBeSentAgain(t *testing.T) {
	deployment, client := startInstall(t)
	request := newQuestion()
	deployment.Model.SetScript(func(stream *modeltest.Stream) { stream.WriteText("Dharma is") })

	require.NotNil(t, client.OpenChat(request).ReadToEnd().Error)
	assert.Equal(t, 5, client.GetRemainingCount())

	deployment.Model.SetScript(modeltest.ReplyWith("Dharma is duty."))
	assert.Equal(t, "Dharma is duty.", client.CompleteChat(request).Text)
}

func TestDisconnectUsesNoQuotaAndRaisesNoAlert(t *testing.T) {
	deployment, client := startInstall(t)

	disconnectAfterText(t, deployment, client, newQuestion())

	assert.Equal(t, 5, client.GetRemainingCount())
	assert.Zero(t, deployment.Alerts.CountAlerts(alert.ModelFailing))
}

func TestAttemptsThatDeliveredTextAreCapped(t *testing.T) {
	deployment, client := startInstall(t)
	for range chat.MaxAttemptCount {
		disconnectAfterText(t, deployment, client, newQuestion())
	}

	client.PostChat(newQuestion()).AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestDuplicateOfTheLastFreeMessageIsInProgressAndNotOverQuota(t *testing.T) {
	deployment, client := startInstall(t)
	for range chat.FreeMessageLimit - 1 {
		client.CompleteChat(newQuestion())
	}
	deployment.Model.SetScript(modeltest.StallAfterText)
	request := newQuestion()
	defer client.OpenChat(request).Disconnect()

	client.PostChat(request).AssertError(http.StatusConflict, api.ErrorCodeReplyInProgress)
}

func TestSpentBudgetRefusesFreeRepliesAndAlertsOnce(t *testing.T) {
	deployment, client := startInstall(t, map[string]string{"DAILY_FREE_MESSAGE_BUDGET": "2"})
	client.CompleteChat(newQuestion())
	client.CompleteChat(newQuestion())

	client.PostChat(newQuestion()).AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	assert.Equal(t, 3, client.GetRemainingCount())
	apitest.WaitUntil(t, "one alert is sent", func() bool { return deployment.Alerts.CountAlerts(alert.BudgetReached) == 1 })
}

func TestCrisisSupportIsGivenPastTheBudget(t *testing.T) {
	_, client := startInstall(t, map[string]string{"DAILY_FREE_MESSAGE_BUDGET": "1"})
	client.CompleteChat(newQuestion())

	reply := client.CompleteChat(apitest.NewChatRequest(crisisMessage))

	assert.Equal(t, api.SafetyActionCrisisSupport, reply.Done.SafetyAction)
}

func TestDeclinePastTheBudgetIsRateLimitedAndDoesNotOpenThePaywall(t *testing.T) {
	_, client := startInstall(t, map[string]string{"DAILY_FREE_MESSAGE_BUDGET": "1"})
	client.CompleteChat(newQuestion())

	client.PostChat(apitest.NewChatRequest(medicalMessage)).AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestFailureWithoutTextUsesNoBudget(t *testing.T) {
	deployment, client := startInstall(t, map[string]string{"DAILY_FREE_MESSAGE_BUDGET": "1"})
	deployment.Model.SetScript(modeltest.FailWithStatus(http.StatusBadRequest))
	require.NotNil(t, client.OpenChat(newQuestion()).ReadToEnd().Error)

	deployment.Model.SetScript(modeltest.ReplyWith("Dharma is duty."))

	assert.Equal(t, "Dharma is duty.", client.CompleteChat(newQuestion()).Text)
}
