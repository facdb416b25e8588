package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/api"
	"udaya/server/internal/alert"
	"udaya/server/internal/report"
	"udaya/server/internal/testing/apitest"
	"udaya/server/internal/testing/modeltest"
)

func postReport(client *apitest.Client, messageID uuid.UUID) apitest.Response {
	return client.SendRequest(http.MethodPost, "/reports",
		api.ReportRequest{MessageID: messageID, Reason: api.ReportRequestReasonWrong, ReplyText: modeltest.DefaultReply})
}

func deleteConversation(client *apitest.Client, conversationID uuid.UUID) {
	client.SendRequest(http.MethodDelete, "/conversations/"+conversationID.String(), nil).RequireStatus(http.StatusNoContent)
}

func deleteInstallData(client *apitest.Client) {
	client.SendRequest(http.MethodDelete, "/install/data", nil).RequireStatus(http.StatusNoContent)
}

func TestAnsweredMessageIsReplayedAtNoCost(t *testing.T) {
	deployment, client := startInstall(t)
	request := newQuestion()
	firstReply := client.CompleteChat(request)

	assert.Equal(t, firstReply, client.CompleteChat(request))
	assert.Len(t, deployment.Model.ListRequests(), 1)
}

func TestAnotherInstallCanNeitherReplayNorDeleteAReply(t *testing.T) {
	deployment, client := startInstall(t)
	request := newQuestion()
	client.CompleteChat(request)
	otherClient := deployment.StartReplica().NewInstall(t)
	deployment.Model.SetScript(modeltest.ReplyWith("Another reply."))

	assert.Equal(t, "Another reply.", otherClient.CompleteChat(request).Text)
	deleteConversation(otherClient, request.ConversationID)
	deleteInstallData(otherClient)

	assert.Equal(t, modeltest.DefaultReply, client.CompleteChat(request).Text)
}

func TestDeletingAConversationKeepsTheOthers(t *testing.T) {
	deployment, client := startInstall(t)
	request := newQuestion()
	client.CompleteChat(request)
	client.CompleteChat(newQuestion())

	deleteConversation(client, request.ConversationID)
	deleteConversation(client, uuid.Nil)

	assert.Equal(t, 1, deployment.CountRows("conversations"))
	assert.Equal(t, 1, deployment.CountRows("exchanges"))
}

func TestConversationIDIsCaseInsensitive(t *testing.T) {
	deployment, client := startInstall(t)
	request := newQuestion()
	client.CompleteChat(request)

	client.SendRequest(http.MethodDelete, "/conversations/"+strings.ToUpper(request.ConversationID.String()), nil).
		RequireStatus(http.StatusNoContent)

	assert.Zero(t, deployment.CountRows("conversations"))
}

func TestPurgeDeletesConversationsAndReportsButKeepsTheQuota(t *testing.T) {
	deployment, client := startInstall(t)
	client.CompleteChat(newQuestion())
	postReport(client, uuid.New()).RequireStatus(http.StatusNoContent)

	deleteInstallData(client)

	for _, table := range []string{"conversations", "exchanges", "reports"} {
		assert.Zero(t, deployment.CountRows(table), table)
	}
	assert.Equal(t, 4, client.GetRemainingCount())
}

func TestReplyThatIsStreamingDuringAPurgeIsNotStored(t *testing.T) {
	deployment, client := startInstall(t)
	resume := make(chan struct{})
	deployment.Model.SetScript(modeltest.ReplyAfter(resume))
	stream := client.OpenChat(newQuestion()).WaitForText()

	deleteInstallData(client)
	close(resume)

	require.NotNil(t, stream.ReadToEnd().Done)
	assert.Zero(t, deployment.CountRows("exchanges"))
}

func TestDeletingAConversationDiscardsOnlyItsOwnStreamingReply(t *testing.T) {
	deployment, client := startInstall(t)
	resume := make(chan struct{})
	deployment.Model.SetScript(modeltest.ReplyAfter(resume))
	deletedRequest, keptRequest := newQuestion(), newQuestion()
	streams := []*apitest.ChatStream{client.OpenChat(deletedRequest), client.OpenChat(keptRequest)}

	deleteConversation(client, deletedRequest.ConversationID)
	close(resume)

	for _, stream := range streams {
		require.NotNil(t, stream.ReadToEnd().Done)
	}
	assert.Equal(t, 1, deployment.CountRows("conversations"))
	assert.Equal(t, 1, deployment.CountRows("conversations WHERE id = '"+keptRequest.ConversationID.String()+"'"))
}

func TestReportIsStoredOnceAndAlertsTheOperator(t *testing.T) {
	deployment, client := startInstall(t)
	messageID := uuid.New()

	postReport(client, messageID).RequireStatus(http.StatusNoContent)
	postReport(client, messageID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, deployment.CountRows("reports"))
	apitest.WaitUntil(t, "one alert is sent", func() bool { return deployment.Alerts.CountAlerts(alert.ReplyReported) == 1 })
}

func TestReportsAreLimitedPerDay(t *testing.T) {
	_, client := startInstall(t)
	for range report.MaxDailyCount {
		postReport(client, uuid.New()).RequireStatus(http.StatusNoContent)
	}

	postReport(client, uuid.New()).AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestJobsPurgeOnlyDataOlderThan30Days(t *testing.T) {
	deployment, client := startInstall(t)
	for _, ageInDays := range []int{29, 31} {
		request := newQuestion()
		client.CompleteChat(request)
		postReport(client, *request.MessageID).RequireStatus(http.StatusNoContent)
		deployment.ExecuteSQL("UPDATE conversations SET updated_at = now() - make_interval(days => ?) WHERE id = ?", ageInDays, request.ConversationID)
		deployment.ExecuteSQL("UPDATE reports SET created_at = now() - make_interval(days => ?) WHERE message_id = ?", ageInDays, request.MessageID)
	}

	deployment.StartReplica().StartJobs()

	apitest.WaitUntil(t, "the old report is purged", func() bool { return deployment.CountRows("reports") == 1 })
	assert.Equal(t, 1, deployment.CountRows("exchanges"))
}

func TestNewMessageRestartsTheRetentionOfItsConversation(t *testing.T) {
	deployment, client := startInstall(t)
	request := newQuestion()
	client.CompleteChat(request)
	deployment.ExecuteSQL("UPDATE conversations SET updated_at = now() - interval '29 days'")

	request.MessageID = new(uuid.New())
	client.CompleteChat(request)

	assert.Equal(t, 1, deployment.CountRows("conversations WHERE updated_at > now() - interval '1 day'"))
}

func TestQuotaResetDeletesOnlyPastCounters(t *testing.T) {
	deployment, client := startInstall(t)
	client.CompleteChat(newQuestion())
	deployment.ExecuteSQL("INSERT INTO usage_counters SELECT install_id, local_date - 3, 5, 5 FROM usage_counters")

	deployment.StartReplica().StartJobs()

	apitest.WaitUntil(t, "the old counter is deleted", func() bool { return deployment.CountRows("usage_counters") == 1 })
	assert.Equal(t, 4, client.GetRemainingCount())
}
