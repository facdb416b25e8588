package horoscope_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/api"
	"udaya/server/internal/testing/apitest"
	"udaya/server/internal/testing/modeltest"
)

const listenerSessions = "pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %' AND state = 'idle'"

func openSocket(t *testing.T, replica *apitest.Replica) *websocket.Conn {
	t.Helper()
	url := strings.Replace(replica.URL, "http", "ws", 1) + "/horoscope/updates?token=" + replica.NewInstall(t).CreateToken()
	socket, response, err := websocket.DefaultDialer.DialContext(t.Context(), url, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(30*time.Second)))
	return socket
}

func waitForListeners(t *testing.T, deployment *apitest.Deployment, expectedCount int) {
	t.Helper()
	apitest.WaitUntil(t, "every replica listens", func() bool { return deployment.CountRows(listenerSessions) == expectedCount })
}

func readUntilDate(t *testing.T, socket *websocket.Conn, expectedDate string) {
	t.Helper()
	for update := (api.HoroscopeUpdate{}); update.Date.String() != expectedDate; {
		require.NoError(t, socket.ReadJSON(&update), "waiting for date %s", expectedDate)
	}
}

func TestPublishedDateReachesEveryClientOfEveryReplica(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	deployment.Model.SetScript(modeltest.Stall)
	first, second := deployment.StartReplica(), deployment.StartReplica()
	waitForListeners(t, deployment, 2)
	sockets := []*websocket.Conn{openSocket(t, first), openSocket(t, second), openSocket(t, second)}

	first.StartJobs()

	for _, socket := range sockets {
		readUntilDate(t, socket, formatUTCDate(2))
	}
}

func TestReplacedFallbackIsAnnounced(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	publishReadings(t, deployment, modeltest.FailWithStatus(http.StatusBadRequest))
	replica := deployment.StartReplica()
	waitForListeners(t, deployment, 1)
	socket := openSocket(t, replica)

	publishReadings(t, deployment, modeltest.ReplyWith(englishReply))

	readUntilDate(t, socket, formatUTCDate(2))
}

func TestClientsAreToldToRefetchAfterTheListenerReconnects(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	replica := deployment.StartReplica()
	waitForListeners(t, deployment, 1)
	socket := openSocket(t, replica)

	deployment.ExecuteSQL("SELECT pg_terminate_backend(pid) FROM " + listenerSessions)

	readUntilDate(t, socket, formatUTCDate(0))
}

func TestShutdownClosesSocketsAsGoingAway(t *testing.T) {
	t.Parallel()
	replica := apitest.NewDeployment(t).StartReplica()
	socket := openSocket(t, replica)

	replica.Shutdown()

	var err error
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), err)
}

func TestUpdatesNeedAValidTokenAndAHandshake(t *testing.T) {
	t.Parallel()
	client := apitest.NewDeployment(t).StartReplica().NewInstall(t)

	client.SendRequest(http.MethodGet, "/horoscope/updates?token=invalid", nil).
		AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	client.SendRequest(http.MethodGet, "/horoscope/updates?token="+client.CreateToken(), nil).
		AssertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
