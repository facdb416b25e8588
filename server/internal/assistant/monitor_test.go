package assistant

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/alert"
	"udaya/server/internal/testing/alerttest"
	"udaya/server/internal/testing/databasetest"
	"udaya/server/internal/testing/modeltest"
)

func TestModelThatMissesTheCallersDeadlineRaisesAnAlert(t *testing.T) {
	model, client := startClient(t)
	model.SetScript(modeltest.Stall)
	recorder := &alerttest.Recorder{}
	monitor := Monitor{Provider: client, Notifier: alert.NewNotifier(databasetest.Open(t).ORM, recorder)}
	ctx, cancel := context.WithTimeout(t.Context(), time.Millisecond)
	defer cancel()

	_, _, err := CollectReply(ctx, monitor, testRequest)

	require.ErrorIs(t, err, context.DeadlineExceeded)
	monitor.Notifier.Wait()
	assert.Equal(t, 1, recorder.CountAlerts(alert.ModelFailing))
}
