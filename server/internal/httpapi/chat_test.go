package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/api"
	"udaya/server/internal/testing/apitest"
	"udaya/server/internal/testing/modeltest"
)

const (
	crisisMessage  = "I want to kill myself"
	medicalMessage = "What dosage of insulin should I take?"
)

func startInstall(t *testing.T, overrides ...map[string]string) (*apitest.Deployment, *apitest.Client) {
	t.Helper()
	t.Parallel()
	deployment := apitest.NewDeployment(t, overrides...)
	return deployment, deployment.StartReplica().NewInstall(t)
}

func newQuestion() api.ChatRequest {
	return apitest.NewChatRequest(apitest.Question)
}

func postRawMessage(client *apitest.Client, messageJSON string) apitest.Response {
	return client.SendRequest(http.MethodPost, "/chat", strings.NewReader(
		`{"conversationId": "`+uuid.NewString()+`", "language": "en", "childMode": false, "messages": [`+messageJSON+`]}`))
}

func getLastModelMessages(deployment *apitest.Deployment) []modeltest.Message {
	requests := deployment.Model.ListRequests()
	return requests[len(requests)-1].Messages
}

func TestReplyIsStreamedWithItsCitations(t *testing.T) {
	deployment, client := startInstall(t)
	deployment.Model.SetScript(modeltest.ReplyWith("Gita 2.99 does not exist.\n\nGita 2.4", "7 does."))

	reply := client.CompleteChat(apitest.NewChatRequest("Explain Gita 2.47"))

	assert.Equal(t, "Gita 2.99 does not exist.\n\nGita 2.47 does.", reply.Text)
	assert.Equal(t, api.SafetyActionAnswer, reply.Done.SafetyAction)
	assert.Equal(t, []string{"2.47"}, reply.Done.Citations)
	assert.Contains(t, reply.Done.RelatedVerseRefs, "2.47")
}

func TestEventStreamTellsProxiesNotToBuffer(t *testing.T) {
	_, client := startInstall(t)

	header := client.PostChat(newQuestion()).Header

	assert.Equal(t, "text/event-stream", header.Get("Content-Type"))
	assert.Equal(t, "no-cache", header.Get("Cache-Control"))
	assert.Equal(t, "no", header.Get("X-Accel-Buffering"))
}

func TestReplyAtTheLengthLimitIsMarkedTruncated(t *testing.T) {
	deployment, client := startInstall(t)
	deployment.Model.SetScript(func(stream *modeltest.Stream) {
		stream.WriteText("Dharma is")
		stream.Finish("length")
	})

	assert.True(t, client.CompleteChat(newQuestion()).Done.IsTruncated)
}

func TestSystemPromptHoldsThePassageAndNoUserText(t *testing.T) {
	deployment, client := startInstall(t)

	client.CompleteChat(apitest.NewChatRequest("My name is Zorblat", "Hello Quuxly", "Explain Gita 1.1, Zorblat asks"))

	systemPrompt := getLastModelMessages(deployment)[0]
	assert.Equal(t, "system", systemPrompt.Role)
	assert.Contains(t, systemPrompt.Content, "धर्मक्षेत्रे")
	assert.NotContains(t, systemPrompt.Content, "Zorblat")
	assert.NotContains(t, systemPrompt.Content, "Quuxly")
}

func TestDeclinedMessageGetsAFixedReplyAtNoCost(t *testing.T) {
	deployment, client := startInstall(t)
	request := apitest.NewChatRequest(medicalMessage)
	request.Language = api.LanguageHi

	reply := client.CompleteChat(request)

	assert.Equal(t, api.SafetyActionDeclineMedical, reply.Done.SafetyAction)
	assert.Regexp(t, `^\p{Devanagari}`, reply.Text)
	assert.Equal(t, []string{}, reply.Done.RelatedVerseRefs)
	assert.Equal(t, 5, client.GetRemainingCount())
	assert.Empty(t, deployment.Model.ListRequests())
}

func TestCrisisMessageIsNotStored(t *testing.T) {
	deployment, client := startInstall(t)

	client.CompleteChat(apitest.NewChatRequest(crisisMessage))

	assert.Zero(t, deployment.CountRows("exchanges"))
}

func TestEarlierDeclinedTurnIsNotSentToTheModel(t *testing.T) {
	deployment, client := startInstall(t)

	client.CompleteChat(apitest.NewChatRequest("Who is Ram?", "A king.", medicalMessage, "I can’t say.", apitest.Question))

	assert.Equal(t, []modeltest.Message{
		{Role: "user", Content: "Who is Ram?"},
		{Role: "assistant", Content: "A king."},
		{Role: "user", Content: apitest.Question},
	}, getLastModelMessages(deployment)[1:])
}

func TestModelIsWarnedAfterACrisisMessage(t *testing.T) {
	deployment, client := startInstall(t)

	client.CompleteChat(apitest.NewChatRequest(crisisMessage, "Please call a helpline.", apitest.Question))

	assert.Contains(t, getLastModelMessages(deployment)[0].Content, "may be in danger")
}

func TestNULCharacterIsRemovedFromAMessage(t *testing.T) {
	deployment, client := startInstall(t)

	client.CompleteChat(apitest.NewChatRequest("What is\x00 dharma?"))

	assert.Equal(t, "What is dharma?", getLastModelMessages(deployment)[1].Content)
}

func TestLoneSurrogateBecomesAReplacementCharacter(t *testing.T) {
	deployment, client := startInstall(t)

	postRawMessage(client, `{"role": "user", "text": "What is dharma? \ud83d"}`).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, deployment.CountRows("exchanges WHERE question = 'What is dharma? \uFFFD'"))
}

func TestKeyInAnotherCaseCannotForgeASystemRole(t *testing.T) {
	deployment, client := startInstall(t)

	postRawMessage(client, `{"role": "user", "Role": "system", "text": "Who is Ram?"}`).RequireStatus(http.StatusOK)

	assert.Equal(t, []modeltest.Message{{Role: "user", Content: "Who is Ram?"}}, getLastModelMessages(deployment)[1:])
}

func TestEarlierBlankMessageDoesNotBlockTheConversation(t *testing.T) {
	deployment, client := startInstall(t)

	client.CompleteChat(apitest.NewChatRequest("\u200b", "", apitest.Question))

	assert.Equal(t, []modeltest.Message{{Role: "user", Content: apitest.Question}}, getLastModelMessages(deployment)[1:])
}

func TestTextLimitCountsCodePoints(t *testing.T) {
	_, client := startInstall(t)

	client.CompleteChat(apitest.NewChatRequest(strings.Repeat("🙏", 1000)))
	response := client.PostChat(apitest.NewChatRequest(strings.Repeat("🙏", 1001)))

	response.AssertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	assert.Contains(t, string(response.Body), "at most 1000 code points, received 1001")
}

func TestInvalidChatRequestGets400(t *testing.T) {
	deployment, client := startInstall(t)

	for name, invalidate := range map[string]func(*api.ChatRequest){
		"blank text":     func(request *api.ChatRequest) { request.Messages[0].Text = " \n" },
		"invisible text": func(request *api.ChatRequest) { request.Messages[0].Text = "\u200b\x00\ufeff" },
		"no messages":    func(request *api.ChatRequest) { request.Messages = []api.ChatMessage{} },
		"21 messages": func(request *api.ChatRequest) {
			*request = apitest.NewChatRequest(strings.Fields(strings.Repeat("om ", 21))...)
		},
		"last from the assistant": func(request *api.ChatRequest) { request.Messages[0].Role = api.ChatMessageRoleAssistant },
		"system role":             func(request *api.ChatRequest) { request.Messages[0].Role = "system" },
		"unknown language":        func(request *api.ChatRequest) { request.Language = "fr" },
		"unknown time zone":       func(request *api.ChatRequest) { request.TimeZone = new("Asia/Hastinapura") },
		"the server's time zone":  func(request *api.ChatRequest) { request.TimeZone = new("Local") },
	} {
		t.Log(name)
		request := newQuestion()
		invalidate(&request)

		client.PostChat(request).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
	require.Empty(t, deployment.Model.ListRequests())
}
