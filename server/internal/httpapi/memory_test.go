package httpapi_test

import (
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"udaya/server/internal/chat"
	"udaya/server/internal/testing/apitest"
	"udaya/server/internal/testing/modeltest"
)

func measureLiveHeapSize() int {
	// The second collection frees what the first removed from each sync.Pool.
	runtime.GC()
	runtime.GC()
	var statistics runtime.MemStats
	runtime.ReadMemStats(&statistics)
	return int(statistics.HeapAlloc)
}

// This test is not parallel, because it measures the heap of the whole process.
func TestOpenStreamDoesNotHoldItsHistory(t *testing.T) {
	const historySize = 250_000
	deployment := apitest.NewDeployment(t)
	replica := deployment.StartReplica()
	replica.NewInstall(t).CompleteChat(newQuestion())
	client := replica.NewInstall(t)
	deployment.Model.SetScript(modeltest.StallAfterText)
	initialHeapSize := measureLiveHeapSize()

	for range chat.FreeMessageLimit {
		request := apitest.NewChatRequest("Who is Ram?", strings.Repeat("a", historySize), apitest.Question)
		t.Cleanup(client.OpenChat(request).WaitForText().Disconnect)
	}

	assert.Less(t, (measureLiveHeapSize()-initialHeapSize)/chat.FreeMessageLimit, historySize)
}
