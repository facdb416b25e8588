package app_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/api"
	"udaya/server/internal/alert"
	"udaya/server/internal/testing/apitest"
	"udaya/server/internal/testing/modeltest"
	"udaya/server/internal/testing/storetest"
)

func startTwoReplicas(t *testing.T) (deployment *apitest.Deployment, firstClient, secondClient *apitest.Client) {
	t.Helper()
	t.Parallel()
	deployment = apitest.NewDeployment(t)
	firstClient = deployment.StartReplica().NewInstall(t)
	return deployment, firstClient, firstClient.SwitchReplica(deployment.StartReplica())
}

func newQuestion() api.ChatRequest {
	return apitest.NewChatRequest(apitest.Question)
}

func TestParallelSendsToTwoReplicasShareOneQuota(t *testing.T) {
	deployment, firstClient, secondClient := startTwoReplicas(t)

	var refusalCount atomic.Int32
	var sends sync.WaitGroup
	for range 10 {
		for _, client := range []*apitest.Client{firstClient, secondClient} {
			sends.Go(func() {
				if client.PostChat(newQuestion()).Status == http.StatusTooManyRequests {
					refusalCount.Add(1)
				}
			})
		}
	}
	sends.Wait()

	assert.EqualValues(t, 15, refusalCount.Load())
	assert.Equal(t, 5, deployment.CountRows("exchanges"))
}

func TestReplyOnOneReplicaIsInProgressAndThenReplayedOnAnother(t *testing.T) {
	deployment, firstClient, secondClient := startTwoReplicas(t)
	resume := make(chan struct{})
	deployment.Model.SetScript(modeltest.ReplyAfter(resume))
	request := newQuestion()
	stream := firstClient.OpenChat(request)

	secondClient.PostChat(request).AssertError(http.StatusConflict, api.ErrorCodeReplyInProgress)

	close(resume)
	assert.Equal(t, stream.ReadToEnd(), secondClient.CompleteChat(request))
}

func TestJobsOnTwoReplicasAcknowledgeAPurchaseOnce(t *testing.T) {
	t.Parallel()
	store := storetest.StartGooglePlay(t)
	deployment := apitest.NewDeployment(t, store.Variables)
	replicas := []*apitest.Replica{deployment.StartReplica(), deployment.StartReplica()}
	store.IsAcknowledgementDown.Store(true)
	replicas[0].NewInstall(t).SubmitReceipt(api.StoreGooglePlay, store.PublishPurchase(storetest.NewPlayPurchase()))
	require.Equal(t, 1, deployment.CountRows("purchases WHERE needs_acknowledgement"))
	store.IsAcknowledgementDown.Store(false)

	for _, replica := range replicas {
		replica.StartJobs()
	}
	apitest.WaitUntil(t, "the purchase is acknowledged", func() bool { return deployment.CountRows("purchases WHERE needs_acknowledgement") == 0 })
	for _, replica := range replicas {
		replica.Shutdown()
	}

	assert.EqualValues(t, 1, store.AcknowledgementCount.Load())
	assert.Zero(t, deployment.Alerts.CountAlerts(alert.JobFailing))
}
