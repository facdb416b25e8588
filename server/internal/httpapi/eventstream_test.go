package httpapi

import (
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/api"
)

const heartbeatEvent = "event: heartbeat\ndata: {}\n\n"

type deadlineRecorder struct{ *httptest.ResponseRecorder }

func (deadlineRecorder) SetWriteDeadline(time.Time) error { return nil }

func TestHeartbeatIsSentEveryTenSecondsUntilStopped(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		recorder := deadlineRecorder{httptest.NewRecorder()}
		stream := openEventStream(recorder)

		time.Sleep(25 * time.Second)
		stream.stopHeartbeats()
		time.Sleep(time.Minute)

		assert.Equal(t, heartbeatEvent+heartbeatEvent, recorder.Body.String())
	})
}

func TestLineBreaksInTextCannotStartAnEvent(t *testing.T) {
	recorder := deadlineRecorder{httptest.NewRecorder()}
	stream := openEventStream(recorder)
	defer stream.stopHeartbeats()

	require.NoError(t, stream.writeEvent("delta", api.ChatDeltaEvent{Text: "\n\nevent: done"}))

	assert.Equal(t, "event: delta\n"+`data: {"text":"\n\nevent: done"}`+"\n\n", recorder.Body.String())
}
