package guidance

import (
	"context"
	"os"
	"slices"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
)

var contentFiles = os.DirFS("../../../content")

type fixedProvider struct {
	text        string
	isTruncated bool
}

func (p fixedProvider) StreamReply(_ context.Context, _ assistant.Request, onText func(string) error) (assistant.Completion, error) {
	return assistant.Completion{IsTruncated: p.isTruncated}, onText(p.text)
}

func writeText(t *testing.T, provider fixedProvider, language content.Language) (string, error) {
	t.Helper()
	writer, err := LoadWriter(contentFiles, "horoscope", provider)
	require.NoError(t, err)
	return writer.WriteText(t.Context(), Brief{Language: language, Passages: []assistant.Passage{{VerseRef: "2.47"}}})
}

func TestUnsuitableTextIsRejected(t *testing.T) {
	for name, testCase := range map[string]struct {
		provider fixedProvider
		language content.Language
	}{
		"illness":          {fixedProvider{text: "Illness may visit your home."}, content.English},
		"inflected word":   {fixedProvider{text: "Travel is dangerous today."}, content.English},
		"death in Hindi":   {fixedProvider{text: "आज मृत्यु का योग है।"}, content.Hindi},
		"wrong script":     {fixedProvider{text: "A calm day."}, content.Hindi},
		"no letters":       {fixedProvider{text: "***"}, content.English},
		"another verse":    {fixedProvider{text: "Remember Gita 3.8."}, content.English},
		"the length limit": {fixedProvider{text: "A calm", isTruncated: true}, content.English},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := writeText(t, testCase.provider, testCase.language)

			assert.ErrorIs(t, err, ErrTextRejected)
		})
	}
}

func TestBlockedWordInsideAnotherWordIsAccepted(t *testing.T) {
	_, err := writeText(t, fixedProvider{text: "Skill will illuminate your studies, says Gita 2.47."}, content.English)

	assert.NoError(t, err)
}

func TestMarkdownEmphasisIsRemoved(t *testing.T) {
	text, err := writeText(t, fixedProvider{text: "A **calm** day."}, content.English)

	require.NoError(t, err)
	assert.Equal(t, "A calm day.", text)
}

func TestEveryNotePassesTheScreeningInBothLanguages(t *testing.T) {
	notes, err := LoadNotes(contentFiles)
	require.NoError(t, err)
	writer, err := LoadWriter(contentFiles, "kundli", nil)
	require.NoError(t, err)
	assertAccepted := func(englishText, hindiText string) {
		assert.NoError(t, writer.ScreenText(englishText, Brief{Language: content.English}), englishText)
		assert.NoError(t, writer.ScreenText(hindiText, Brief{Language: content.Hindi}), hindiText)
	}

	for _, group := range slices.Concat(notes.Houses, notes.Weekdays) {
		for _, note := range group.Variants {
			assertAccepted(note.Theme, note.ThemeHi)
			assertAccepted(note.Text, note.TextHi)
			assertAccepted(note.Practice, note.PracticeHi)
		}
	}
	for _, note := range slices.Concat(notes.Ascendants, notes.MoonSigns, notes.Nakshatras) {
		assertAccepted(note.Text, note.TextHi)
	}
}

func TestIncompleteNotesFailToLoad(t *testing.T) {
	_, err := LoadNotes(fstest.MapFS{"guidance/houses.json": {Data: []byte("[{}]")}})

	assert.ErrorContains(t, err, "guidance/houses.json must have 12 items, found 1")
}

func TestHousesWrapAroundTheZodiac(t *testing.T) {
	assert.Equal(t, 1, GetHouse(5, 5))
	assert.Equal(t, 2, GetHouse(1, 12))
	assert.Equal(t, 12, GetHouse(1, 2))
}
