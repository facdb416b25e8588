package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/api"
	"udaya/server/internal/alert"
	"udaya/server/internal/testing/apitest"
	"udaya/server/internal/testing/modeltest"
)

func startBehindProxy(t *testing.T) (*apitest.Deployment, *databaseProxy, *apitest.Client) {
	t.Helper()
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	proxy := startDatabaseProxy(t, deployment)
	return deployment, proxy, deployment.StartReplica().NewInstall(t)
}

func waitUntilReadiness(t *testing.T, client *apitest.Client, expectedStatus int) {
	t.Helper()
	apitest.WaitUntil(t, "/readyz answers "+http.StatusText(expectedStatus), func() bool {
		return client.SendRequest(http.MethodGet, "/readyz", nil).Status == expectedStatus
	})
}

func TestDatabaseOutageGives503AndLosesNothing(t *testing.T) {
	deployment, proxy, client := startBehindProxy(t)
	request := newQuestion()
	firstReply := client.CompleteChat(request)

	proxy.startOutage()
	waitUntilReadiness(t, client, http.StatusServiceUnavailable)
	client.PostChat(newQuestion()).AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	client.SendRequest(http.MethodGet, "/healthz", nil).RequireStatus(http.StatusOK)

	proxy.endOutage()
	waitUntilReadiness(t, client, http.StatusOK)
	assert.Equal(t, firstReply, client.CompleteChat(request))
	assert.Len(t, deployment.Model.ListRequests(), 1)
}

func TestReplyCompletesAcrossADatabaseRestart(t *testing.T) {
	deployment, proxy, client := startBehindProxy(t)
	resume := make(chan struct{})
	deployment.Model.SetScript(modeltest.ReplyAfter(resume))
	stream := client.OpenChat(newQuestion()).WaitForText()

	proxy.startOutage()
	waitUntilReadiness(t, client, http.StatusServiceUnavailable)
	proxy.endOutage()
	close(resume)

	require.NotNil(t, stream.ReadToEnd().Done)
	assert.Equal(t, 4, client.GetRemainingCount())
}

func TestReplyThatCannotBeStoredUsesNoQuota(t *testing.T) {
	deployment, proxy, client := startBehindProxy(t)
	resume := make(chan struct{})
	deployment.Model.SetScript(modeltest.ReplyAfter(resume))
	stream := client.OpenChat(newQuestion()).WaitForText()

	proxy.startOutage()
	waitUntilReadiness(t, client, http.StatusServiceUnavailable)
	close(resume)
	require.NotNil(t, stream.ReadToEnd().Error)
	proxy.endOutage()
	deployment.ExecuteSQL("UPDATE reservations SET expires_at = expires_at - interval '2 minutes'")

	assert.Equal(t, 5, client.GetRemainingCount())
}

func TestStalledModelFailsTheReplyAtNoCostAndAlertsTheOperator(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t, map[string]string{"ASSISTANT_IDLE_TIMEOUT": "200ms"})
	deployment.Model.SetScript(modeltest.StallAfterText)
	client := deployment.StartReplica().NewInstall(t)

	reply := client.OpenChat(newQuestion()).ReadToEnd()

	require.NotNil(t, reply.Error)
	assert.Equal(t, 5, client.GetRemainingCount())
	apitest.WaitUntil(t, "an alert is sent", func() bool { return deployment.Alerts.CountAlerts(alert.ModelFailing) == 1 })
}

func TestReplyThatOutlastsTheDrainEndsInAnErrorAndCanBeSentAgainAtOnce(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t, map[string]string{"DRAIN_TIMEOUT": "1ms"})
	deployment.Model.SetScript(modeltest.StallAfterText)
	replica := deployment.StartReplica()
	stream := replica.NewInstall(t).OpenChat(newQuestion()).WaitForText()

	replica.Shutdown()

	assert.Zero(t, deployment.CountRows("reservations"))
	assert.NotNil(t, stream.ReadToEnd().Error)
}
