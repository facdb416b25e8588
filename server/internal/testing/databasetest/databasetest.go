package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"

	"udaya/server/internal/database"
)

// Packages are tested in parallel, and PostgreSQL allows 100 connections by default.
const (
	// PoolSize is the size of each pool in a test.
	PoolSize = 4
	// maxDatabaseCount bounds one package's connections on a machine with many cores.
	maxDatabaseCount = 2
)

var databaseSlots = semaphore.NewWeighted(maxDatabaseCount)

// CreateURL creates an empty database on the server in DATABASE_URL (default: localhost:5432) and returns
// its URL. The database is dropped when the test ends. A parallel test may create only one, after t.Parallel.
func CreateURL(t testing.TB) string {
	t.Helper()
	require.NoError(t, databaseSlots.Acquire(t.Context(), 1))
	t.Cleanup(func() { databaseSlots.Release(1) })

	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432"))
	require.NoError(t, err)
	databaseURL.Path = "/postgres"
	administrationURL := databaseURL.String()

	name := "udaya_test_" + strings.ToLower(rand.Text())
	executeStatement(t, administrationURL, "CREATE DATABASE "+name+" TEMPLATE template0 ENCODING 'UTF8'")
	t.Cleanup(func() { executeStatement(t, administrationURL, "DROP DATABASE "+name+" WITH (FORCE)") })

	databaseURL.Path = "/" + name
	return databaseURL.String()
}

// Open returns a new, migrated database that is dropped when the test ends.
func Open(t testing.TB) *database.Database {
	t.Helper()
	return Connect(t, CreateURL(t))
}

// Connect opens and migrates the database at databaseURL, and closes the pool when the test ends.
func Connect(t testing.TB, databaseURL string) *database.Database {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL, PoolSize)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Pool.Close()) })
	return db
}

// CountRows returns the number of rows in table, whose name may be followed by a WHERE clause.
func CountRows(t testing.TB, db *database.Database, table string) int {
	t.Helper()
	var rowCount int
	require.NoError(t, db.Pool.QueryRowContext(t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

func executeStatement(t testing.TB, databaseURL, statement string) {
	t.Helper()
	// t.Context() is already cancelled when cleanup functions run.
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(t, err, "tests need PostgreSQL on the server in DATABASE_URL (default: localhost:5432)")
	defer func() { _ = connection.Close(ctx) }()
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}
