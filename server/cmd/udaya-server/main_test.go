package main

import (
	"encoding/json"
	"maps"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/api"
	"udaya/server/internal/testing/apitest"
	"udaya/server/internal/testing/modeltest"
	"udaya/server/internal/testing/storetest"
)

// runMainVariable makes the test binary act as the production server, so that tests can signal a real process.
const runMainVariable = "UDAYA_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	os.Exit(m.Run())
}

type process struct {
	t       *testing.T
	command *exec.Cmd
	logPath string
}

func newProductionDeployment(t *testing.T) *apitest.Deployment {
	t.Helper()
	t.Parallel()
	// The relay accepts connections and never answers; no test here expects a mail.
	relay := apitest.ListenOnLoopback(t)
	t.Cleanup(func() { _ = relay.Close() })
	host, port, _ := strings.Cut(relay.Addr().String(), ":")
	return apitest.NewDeployment(t, storetest.StartAppStore(t).Variables, storetest.StartGooglePlay(t).Variables, map[string]string{
		"HTTP_ADDRESS":    "127.0.0.1:0",
		"METRICS_ADDRESS": "127.0.0.1:0",
		"LOG_LEVEL":       "debug",
		"SMTP_HOST":       host,
		"SMTP_PORT":       port,
		"SMTP_FROM":       "udaya@example.com",
		"SMTP_TO":         "operator@example.com",
	})
}

func startProcess(t *testing.T, variables map[string]string) *process {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "log"))
	require.NoError(t, err)
	defer func() { _ = logFile.Close() }()

	command := exec.CommandContext(t.Context(), os.Args[0])
	command.Stderr = logFile
	command.Env = append(os.Environ(), runMainVariable+"=1")
	for name, value := range variables {
		command.Env = append(command.Env, name+"="+value)
	}
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })
	return &process{t: t, command: command, logPath: logFile.Name()}
}

func (p *process) readLog() string {
	log, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(log)
}

// waitForListener returns the address in the log line with message.
func (p *process) waitForListener(message string) *apitest.Replica {
	var entry struct{ Msg, Address string }
	apitest.WaitUntil(p.t, "the server logs "+message, func() bool {
		for line := range strings.Lines(p.readLog()) {
			if json.Unmarshal([]byte(line), &entry) == nil && entry.Msg == message {
				return true
			}
		}
		return false
	})
	return &apitest.Replica{URL: "http://" + entry.Address}
}

func (p *process) connectNewInstall() *apitest.Client {
	return p.waitForListener("listening").NewInstall(p.t)
}

func TestProductionRefusesToStartWithoutASecretOrTheModel(t *testing.T) {
	deployment := newProductionDeployment(t)

	for _, name := range []string{"JWT_KEY", "ASSISTANT_BASE_URL", "APP_STORE_PRIVATE_KEY_FILE"} {
		variables := maps.Clone(deployment.Variables)
		variables[name] = ""
		server := startProcess(t, variables)

		require.Error(t, server.command.Wait())
		assert.Contains(t, server.readLog(), name)
	}
}

func TestProductionRejectsDevReceipts(t *testing.T) {
	client := startProcess(t, newProductionDeployment(t).Variables).connectNewInstall()

	for _, store := range []api.Store{api.StoreAppStore, api.StoreGooglePlay} {
		client.SubmitReceipt(store, "dev:active:1").AssertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestMetricsAreServedOnTheirOwnAddress(t *testing.T) {
	server := startProcess(t, newProductionDeployment(t).Variables)
	server.connectNewInstall().GetStatus()

	metrics := string(server.waitForListener("serving metrics").NewAnonymousClient(t).SendRequest(http.MethodGet, "/metrics", nil).Body)

	assert.Contains(t, metrics, `udaya_http_request_duration_seconds_count{route="/install/status",status="200"} 1`)
	assert.Contains(t, metrics, "go_sql_open_connections")
}

func TestLogHoldsNoCredentialOrUserText(t *testing.T) {
	const privateText = "Zorblat"
	server := startProcess(t, newProductionDeployment(t).Variables)
	client := server.connectNewInstall()
	token := client.CreateToken()
	invalidRequest := apitest.NewChatRequest(privateText)
	invalidRequest.Language = privateText

	client.CompleteChat(apitest.NewChatRequest(privateText))
	client.PostChat(invalidRequest)
	client.SendRequest(http.MethodGet, "/audio/"+privateText+"?token="+token, nil)

	apitest.WaitUntil(t, "the last request is logged", func() bool { return strings.Contains(server.readLog(), "/audio/") })
	for _, secret := range []string{privateText, token, client.Header.Get("X-Install-Id")} {
		assert.NotContains(t, server.readLog(), secret)
	}
}

func TestSIGTERMLetsAnOpenStreamFinish(t *testing.T) {
	deployment := newProductionDeployment(t)
	resume := make(chan struct{})
	deployment.Model.SetScript(modeltest.ReplyAfter(resume))
	server := startProcess(t, deployment.Variables)
	stream := server.connectNewInstall().OpenChat(apitest.NewChatRequest(apitest.Question)).WaitForText()

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))
	apitest.WaitUntil(t, "the server drains", func() bool { return strings.Contains(server.readLog(), "draining") })
	close(resume)

	assert.NotNil(t, stream.ReadToEnd().Done)
	assert.NoError(t, server.command.Wait())
}

func TestMessageOfAKilledServerCanBeSentAgainAtNoExtraCost(t *testing.T) {
	deployment := newProductionDeployment(t)
	deployment.Model.SetScript(modeltest.StallAfterText)
	server := startProcess(t, deployment.Variables)
	client := server.connectNewInstall()
	request := apitest.NewChatRequest(apitest.Question)
	stream := client.OpenChat(request).WaitForText()

	require.NoError(t, server.command.Process.Kill())
	require.Nil(t, stream.ReadToEnd().Done)
	deployment.ExecuteSQL("UPDATE reservations SET expires_at = expires_at - interval '2 minutes'")
	deployment.Model.SetScript(modeltest.ReplyWith("Dharma is duty."))

	reply := client.SwitchReplica(deployment.StartReplica()).CompleteChat(request)
	assert.Equal(t, "Dharma is duty.", reply.Text)
	assert.Equal(t, new(4), reply.Done.RemainingMessageCount)
}
