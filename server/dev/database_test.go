package main

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/testing/apitest"
	"udaya/server/internal/testing/databasetest"
)

func TestMissingDatabaseIsCreated(t *testing.T) {
	databaseURL := databasetest.CreateURL(t)
	parsedURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	require.NoError(t, databasetest.Open(t).ORM.Exec("DROP DATABASE "+strings.TrimPrefix(parsedURL.Path, "/")).Error)

	require.NoError(t, createDatabaseIfMissing(t.Context(), databaseURL))

	assert.Zero(t, databasetest.CountRows(t, databasetest.Connect(t, databaseURL), "installs"))
}

func TestUnreachableServerGivesOneLineOfAdvice(t *testing.T) {
	listener := apitest.ListenOnLoopback(t)
	require.NoError(t, listener.Close())

	err := createDatabaseIfMissing(t.Context(), "postgres://"+listener.Addr().String()+"/udaya_dev")

	assert.EqualError(t, err, "cannot reach PostgreSQL at "+listener.Addr().String()+"; start it, or set DATABASE_URL")
}
