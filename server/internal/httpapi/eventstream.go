package httpapi

import (
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"time"

	"udaya/server/api"
)

const (
	// heartbeatInterval is half of the time after which the app gives up on a silent stream.
	heartbeatInterval = 10 * time.Second
	eventWriteTimeout = 20 * time.Second
)

// eventStream writes server-sent events. A timer sends the heartbeats, so a stream needs no goroutine of its own.
type eventStream struct {
	writer     http.ResponseWriter
	controller *http.ResponseController

	mutex sync.Mutex
	// heartbeatTimer is nil once heartbeats are stopped.
	heartbeatTimer *time.Timer
}

// openEventStream sends the response headers and starts the heartbeats. The handler must call
// stopHeartbeats before it returns.
func openEventStream(writer http.ResponseWriter) *eventStream {
	writer.Header().Set("Content-Type", "text/event-stream")
	writer.Header().Set("Cache-Control", "no-cache")
	writer.Header().Set("X-Accel-Buffering", "no")
	writer.WriteHeader(http.StatusOK)

	stream := &eventStream{writer: writer, controller: http.NewResponseController(writer)}
	// A closed connection fails the next write too.
	_ = stream.controller.Flush()

	stream.mutex.Lock()
	defer stream.mutex.Unlock()
	stream.heartbeatTimer = time.AfterFunc(heartbeatInterval, stream.sendHeartbeat)
	return stream
}

func (s *eventStream) writeEvent(name string, data any) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.writeEventLocked(name, data)
}

func (s *eventStream) stopHeartbeats() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.heartbeatTimer != nil {
		s.heartbeatTimer.Stop()
		s.heartbeatTimer = nil
	}
}

func (s *eventStream) sendHeartbeat() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.heartbeatTimer != nil && s.writeEventLocked("heartbeat", api.ChatHeartbeatEvent{}) == nil {
		s.heartbeatTimer.Reset(heartbeatInterval)
	}
}

// writeEventLocked encodes data as JSON, which keeps line breaks and edge spaces out of the SSE framing.
func (s *eventStream) writeEventLocked(name string, data any) error {
	encodedData, err := json.Marshal(data)
	if err != nil {
		return fmt.Errorf("encode %s event: %w", name, err)
	}
	if err := s.controller.SetWriteDeadline(time.Now().Add(eventWriteTimeout)); err != nil {
		return fmt.Errorf("set write deadline: %w", err)
	}
	if _, err := fmt.Fprintf(s.writer, "event: %s\ndata: %s\n\n", name, encodedData); err != nil {
		return fmt.Errorf("write %s event: %w", name, err)
	}
	return s.controller.Flush()
}
