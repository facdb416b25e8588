package modeltest

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
)

// DefaultReply is what the model says until a test sets a script.
const DefaultReply = "Do your duty with a steady mind, as Gita 2.47 teaches."

// Message is one message of a Request.
type Message struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

// Request is a chat completions request that the model received.
type Request struct {
	Header   http.Header
	Fields   map[string]any
	Messages []Message
}

// Script writes the response to one request.
type Script func(stream *Stream)

// Model is a running model server.
type Model struct {
	// BaseURL is the value for ASSISTANT_BASE_URL.
	BaseURL string

	mutex    sync.Mutex
	script   Script
	requests []Request
}

// Start runs a model on a loopback port until the test ends.
func Start(t testing.TB) *Model {
	t.Helper()
	model := &Model{script: ReplyWith(DefaultReply)}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /v1/chat/completions", model.handleRequest)
	server := httptest.NewServer(mux)
	t.Cleanup(func() {
		server.CloseClientConnections()
		server.Close()
	})
	model.BaseURL = server.URL + "/v1"
	return model
}

// SetScript replaces the script for later requests.
func (m *Model) SetScript(script Script) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.script = script
}

// ListRequests returns the requests received so far, oldest first.
func (m *Model) ListRequests() []Request {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return append([]Request{}, m.requests...)
}

func (m *Model) handleRequest(writer http.ResponseWriter, httpRequest *http.Request) {
	request := Request{Header: httpRequest.Header}
	var typedBody struct{ Messages []Message }
	body, err := io.ReadAll(httpRequest.Body)
	if err != nil || json.Unmarshal(body, &request.Fields) != nil || json.Unmarshal(body, &typedBody) != nil {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	request.Messages = typedBody.Messages

	m.mutex.Lock()
	m.requests = append(m.requests, request)
	script := m.script
	m.mutex.Unlock()
	script(&Stream{writer: writer, request: httpRequest})
}

// ReplyWith returns a script that streams parts and finishes normally.
func ReplyWith(parts ...string) Script {
	return func(stream *Stream) {
		for _, part := range parts {
			stream.WriteText(part)
		}
		stream.Finish("stop")
	}
}

// ReplyAfter returns a script that sends the start of DefaultReply at once, and the rest when resume is closed.
func ReplyAfter(resume <-chan struct{}) Script {
	firstWord, remainder, _ := strings.Cut(DefaultReply, " ")
	return func(stream *Stream) {
		stream.WriteText(firstWord + " ")
		select {
		case <-resume:
			ReplyWith(remainder)(stream)
		case <-stream.request.Context().Done():
		}
	}
}

// StallAfterText is a script that sends some text and then nothing, until the caller disconnects.
func StallAfterText(stream *Stream) {
	ReplyAfter(nil)(stream)
}

// Stall is a script that sends nothing until the caller disconnects.
func Stall(stream *Stream) {
	<-stream.request.Context().Done()
}

// FailWithStatus returns a script that answers with an HTTP error.
func FailWithStatus(status int) Script {
	return func(stream *Stream) { stream.writer.WriteHeader(status) }
}

// Stream is the response that a script writes.
type Stream struct {
	writer  http.ResponseWriter
	request *http.Request
}

// WriteText sends one content chunk.
func (s *Stream) WriteText(text string) {
	s.writeChunk(map[string]any{"delta": map[string]any{"content": text}})
}

// Finish sends finishReason and [DONE].
func (s *Stream) Finish(finishReason string) {
	s.writeChunk(map[string]any{"delta": map[string]any{}, "finish_reason": finishReason})
	s.writeData("[DONE]")
}

func (s *Stream) writeChunk(choice map[string]any) {
	data, _ := json.Marshal(map[string]any{"choices": []any{choice}})
	s.writeData(string(data))
}

// writeData ignores errors, which mean that the caller has disconnected.
func (s *Stream) writeData(data string) {
	_, _ = io.WriteString(s.writer, "data: "+data+"\n\n")
	_ = http.NewResponseController(s.writer).Flush()
}
