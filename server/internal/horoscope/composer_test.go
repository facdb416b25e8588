package horoscope

import (
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/content"
	"udaya/server/internal/guidance"
)

var contentFiles = os.DirFS("../../../content")

// On the full moon of 22 January 2027, Pausha Purnima, the Moon is in Karka, opposite the Sun in Makara.
var paushaPurnima = time.Date(2027, time.January, 22, 0, 0, 0, 0, time.UTC)

func requireComposer(t *testing.T) *composer {
	t.Helper()
	composer, err := loadComposer(contentFiles)
	require.NoError(t, err)
	return composer
}

func TestMoonSignChangesAfterEachDuration(t *testing.T) {
	table := moonSignTable{Start: paushaPurnima, FirstSignIndex: 12, DurationsMinutes: []int{100, 200}}

	for minutes, expectedSign := range map[time.Duration]int{0: 12, 99: 12, 100: 1, 299: 1, 300: 2, 900: 2} {
		assert.Equal(t, expectedSign, table.findSign(table.Start.Add(minutes*time.Minute)), "minute %d", minutes)
	}
}

func TestMoonHouseIsCountedFromTheReadersSign(t *testing.T) {
	composer := requireComposer(t)

	for sign, expectedHouse := range map[int]int{4: 1, 1: 4, 5: 12, 10: 7} {
		reading := composer.composeDraft(Key{Date: paushaPurnima, Sign: sign, Language: content.English}).reading

		assert.Equal(t, expectedHouse, reading.MoonHouse, "sign %d", sign)
	}
}

func TestBriefStatesTheSkyAndHoldsTheReadingsVerse(t *testing.T) {
	draft := requireComposer(t).composeDraft(Key{Date: paushaPurnima, Sign: 1, Language: content.English})

	assert.Equal(t, "Write the reading for Mesha on Friday, 22 January 2027. The Moon is in Karka, which is house 4 from that sign.",
		draft.brief.Facts)
	require.Len(t, draft.brief.Passages, 3)
	assert.Contains(t, draft.brief.Passages[1].Text, "Friday")
	assert.Equal(t, draft.reading.VerseRef, draft.brief.Passages[2].VerseRef)
}

func TestConsecutiveDaysHaveDifferentThemesAndPractices(t *testing.T) {
	composer := requireComposer(t)

	for sign := 1; sign <= guidance.SignCount; sign++ {
		var previous Reading
		for dayIndex := range 366 {
			key := Key{Date: paushaPurnima.AddDate(0, 0, dayIndex), Sign: sign, Language: content.English}
			reading := composer.composeDraft(key).reading

			require.NotEqual(t, previous.Theme, reading.Theme, key)
			require.NotEqual(t, previous.Practice, reading.Practice, key)
			previous = reading
		}
	}
}

func TestFallbackTextPassesTheScreeningOfModelText(t *testing.T) {
	publisher, err := LoadPublisher(contentFiles, nil, nil)
	require.NoError(t, err)

	// Eight weeks reach every variant of every note.
	for dayIndex := range 56 {
		for sign := 1; sign <= guidance.SignCount; sign++ {
			for _, language := range []content.Language{content.English, content.Hindi} {
				draft := publisher.composer.composeDraft(Key{Date: paushaPurnima.AddDate(0, 0, dayIndex), Sign: sign, Language: language})

				require.NoError(t, publisher.writer.ScreenText(draft.reading.Text, draft.brief), draft.reading.Text)
			}
		}
	}
}
