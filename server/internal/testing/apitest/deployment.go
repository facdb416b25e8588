package apitest

import (
	"context"
	"maps"
	"net"
	"os"
	"path/filepath"
	"runtime"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/app"
	"udaya/server/internal/config"
	"udaya/server/internal/database"
	"udaya/server/internal/retrieval"
	"udaya/server/internal/safety"
	"udaya/server/internal/testing/alerttest"
	"udaya/server/internal/testing/databasetest"
	"udaya/server/internal/testing/modeltest"
)

const (
	// waitTimeout allows for a server process that trains its classifier on a busy machine.
	waitTimeout  = 3 * time.Minute
	pollInterval = 10 * time.Millisecond
)

var (
	contentDirectory     = filepath.Join(GetServerDirectory(), "..", "content")
	loadSharedIndex      = sync.OnceValues(func() (*retrieval.Index, error) { return retrieval.LoadIndex(os.DirFS(contentDirectory)) })
	loadSharedClassifier = sync.OnceValues(func() (*safety.Classifier, error) { return safety.LoadClassifier(os.DirFS(contentDirectory)) })
)

// Deployment is what replicas share.
type Deployment struct {
	// Variables are the settings of the replicas that start next.
	Variables map[string]string
	// Database is the test's own pool, for preparing and inspecting rows.
	Database *database.Database
	Model    *modeltest.Model
	Alerts   *alerttest.Recorder

	t testing.TB
}

// Replica is one running server.
type Replica struct {
	URL string
	// StartJobs starts the scheduler, which runs every job at once. Until then no job runs.
	StartJobs func()
	// Shutdown drains the replica as SIGTERM does, and returns when it has stopped.
	Shutdown func()
}

// NewDeployment creates a database and a model. Each map in overrides replaces default settings.
func NewDeployment(t testing.TB, overrides ...map[string]string) *Deployment {
	t.Helper()
	model := modeltest.Start(t)
	variables := map[string]string{
		"DATABASE_URL":          databasetest.CreateURL(t),
		"DATABASE_POOL_SIZE":    strconv.Itoa(databasetest.PoolSize),
		"JWT_KEY":               "test-key-test-key-test-key-test-key",
		"ASSISTANT_BASE_URL":    model.BaseURL,
		"ASSISTANT_MODEL":       "test-model",
		"CONTENT_DIRECTORY":     contentDirectory,
		"AUDIO_DIRECTORY":       filepath.Join(GetServerDirectory(), "audio"),
		"RATE_LIMIT_PER_MINUTE": "1000000",
	}
	for _, override := range overrides {
		maps.Copy(variables, override)
	}
	db := databasetest.Connect(t, variables["DATABASE_URL"])
	return &Deployment{Variables: variables, Database: db, Model: model, Alerts: &alerttest.Recorder{}, t: t}
}

// StartReplica runs a replica with the production dependencies, except for the mail relay, until the test ends.
// Each function in adjustments may replace dependencies.
func (d *Deployment) StartReplica(adjustments ...func(*app.Dependencies)) *Replica {
	t := d.t
	t.Helper()
	settings, err := config.Parse(d.Variables)
	require.NoError(t, err)
	dependencies, err := app.CreateDependencies(settings)
	require.NoError(t, err)
	dependencies.AlertSender = d.Alerts
	dependencies.LoadIndex = loadSharedIndex
	dependencies.LoadClassifier = loadSharedClassifier
	for _, adjust := range adjustments {
		adjust(&dependencies)
	}
	replica, err := app.New(settings, databasetest.Connect(t, settings.DatabaseURL), dependencies)
	require.NoError(t, err)

	listener := ListenOnLoopback(t)
	ctx, cancel := context.WithCancel(t.Context())
	var serving sync.WaitGroup
	serving.Go(func() { assert.NoError(t, replica.Serve(ctx, listener)) })
	t.Cleanup(serving.Wait)
	return &Replica{
		URL:       "http://" + listener.Addr().String(),
		StartJobs: func() { serving.Go(func() { assert.NoError(t, replica.RunJobs(ctx)) }) },
		Shutdown: func() {
			cancel()
			serving.Wait()
		},
	}
}

// ExecuteSQL runs a statement, typically to move a stored time into the past.
func (d *Deployment) ExecuteSQL(statement string, arguments ...any) {
	d.t.Helper()
	require.NoError(d.t, d.Database.ORM.Exec(statement, arguments...).Error)
}

// CountRows returns the number of rows in table.
func (d *Deployment) CountRows(table string) int {
	d.t.Helper()
	return databasetest.CountRows(d.t, d.Database, table)
}

// ListenOnLoopback opens a free port on 127.0.0.1.
func ListenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

// WaitUntil polls isSatisfied on the test's goroutine, and fails the test after waitTimeout.
func WaitUntil(t testing.TB, description string, isSatisfied func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !isSatisfied() {
		require.False(t, time.Now().After(deadline), "timeout waiting until %s", description)
		time.Sleep(pollInterval)
	}
}

// GetServerDirectory returns the absolute path of server/.
func GetServerDirectory() string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "..", "..", "..")
}
