package main

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/horoscope"
	"udaya/server/internal/testing/databasetest"
)

func TestFakeWritesEveryHoroscopeFromItsNotes(t *testing.T) {
	db := databasetest.Open(t)
	publisher, err := horoscope.LoadPublisher(os.DirFS("../../content"), horoscope.NewStore(db.ORM), fakeProvider{})
	require.NoError(t, err)

	require.NoError(t, publisher.PublishReadings(t.Context()))

	assert.Equal(t, databasetest.CountRows(t, db, "horoscopes"),
		databasetest.CountRows(t, db, "horoscopes WHERE NOT is_fallback AND text ~ '(Moon|चंद्रमा)' AND strpos(text, verse_ref) > 0"))
}
