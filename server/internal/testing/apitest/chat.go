package apitest

import (
	"bufio"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"udaya/server/api"
)

// Question is a message that the safety rules answer.
const Question = "What does the Gita teach about duty?"

// Reply is what a chat stream delivered. A stream that was cut has neither Done nor Error.
type Reply struct {
	Text  string
	Done  *api.ChatDoneEvent
	Error *api.ChatErrorEvent
}

// ChatStream is an open response to POST /chat.
type ChatStream struct {
	t        testing.TB
	response *http.Response
	scanner  *bufio.Scanner
	reply    Reply
}

// NewChatRequest returns an English request with new IDs. The texts alternate between user and assistant.
func NewChatRequest(texts ...string) api.ChatRequest {
	request := api.ChatRequest{ConversationID: uuid.New(), MessageID: new(uuid.New()), Language: api.LanguageEn}
	roles := []api.ChatMessageRole{api.ChatMessageRoleUser, api.ChatMessageRoleAssistant}
	for index, text := range texts {
		request.Messages = append(request.Messages, api.ChatMessage{Role: roles[index%2], Text: text})
	}
	return request
}

// PostChat sends a request and returns the raw response, for requests that may be refused.
func (c *Client) PostChat(request api.ChatRequest) Response {
	c.t.Helper()
	return c.SendRequest(http.MethodPost, "/chat", request)
}

// CompleteChat sends a request and requires its stream to end in a done event.
func (c *Client) CompleteChat(request api.ChatRequest) Reply {
	c.t.Helper()
	reply := c.OpenChat(request).ReadToEnd()
	require.NotNil(c.t, reply.Done, "reply: %+v", reply)
	return reply
}

// OpenChat sends a request and returns once its stream has started.
func (c *Client) OpenChat(request api.ChatRequest) *ChatStream {
	c.t.Helper()
	response := c.startRequest(http.MethodPost, "/chat", request) //nolint:bodyclose // Disconnect closes it.
	if response.StatusCode != http.StatusOK {
		readResponse(c.t, response).RequireStatus(http.StatusOK)
	}
	return &ChatStream{t: c.t, response: response, scanner: bufio.NewScanner(response.Body)}
}

// WaitForText reads until the first delta.
func (s *ChatStream) WaitForText() *ChatStream {
	s.t.Helper()
	for s.reply.Text == "" {
		require.True(s.t, s.readEvent(), "the stream ended without text: %+v", s.reply)
	}
	return s
}

// ReadToEnd reads the remaining events.
func (s *ChatStream) ReadToEnd() Reply {
	s.t.Helper()
	defer s.Disconnect()
	for hasEvent := true; hasEvent; {
		hasEvent = s.readEvent()
	}
	return s.reply
}

// Disconnect closes the connection.
func (s *ChatStream) Disconnect() {
	_ = s.response.Body.Close()
}

func (s *ChatStream) readEvent() bool {
	s.t.Helper()
	fields := map[string]string{}
	for s.scanner.Scan() && s.scanner.Text() != "" {
		name, value, _ := strings.Cut(s.scanner.Text(), ": ")
		fields[name] = value
	}
	data := []byte(fields["data"])
	switch fields["event"] {
	case "delta":
		var delta api.ChatDeltaEvent
		require.NoError(s.t, json.Unmarshal(data, &delta))
		s.reply.Text += delta.Text
	case "done":
		require.NoError(s.t, json.Unmarshal(data, &s.reply.Done))
	case "error":
		require.NoError(s.t, json.Unmarshal(data, &s.reply.Error))
	}
	return len(fields) > 0
}
