package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
	"udaya/server/internal/subscription"
	"udaya/server/internal/verseref"
)

var versePassage = assistant.Passage{Title: "Gita 2.47", VerseRef: "2.47", Text: "Act.", Lesson: "Begin."}

func collectFakeReply(t *testing.T, request assistant.Request) string {
	t.Helper()
	text, _, err := assistant.CollectReply(t.Context(), fakeProvider{}, request)
	require.NoError(t, err)
	return text
}

func TestFakeReplyIsBuiltFromThePassages(t *testing.T) {
	passages := []assistant.Passage{versePassage, {Title: "Sita", Source: "Ramayana, Bala Kanda", Text: "Sita is a princess."}}

	text := collectFakeReply(t, assistant.Request{Language: content.English, Passages: passages})

	assert.Equal(t, "Gita 2.47 says: Act.\n\nBegin.\n\nSita is a princess. (Ramayana, Bala Kanda)", text)
}

func TestFakeReplyCitesItsVerseInEachLanguageAndMode(t *testing.T) {
	for _, language := range []content.Language{content.English, content.Hindi} {
		for _, childMode := range []bool{false, true} {
			text := collectFakeReply(t, assistant.Request{Language: language, ChildMode: childMode, Passages: []assistant.Passage{versePassage}})

			assert.Equal(t, []string{"2.47"}, verseref.FindCitations(text), text)
		}
	}
}

func TestFakeChildReplyIsTheStartOfTheFirstPassage(t *testing.T) {
	passages := []assistant.Passage{{Text: "एक। दो। तीन! चार। पाँच। छह।"}, versePassage}

	text := collectFakeReply(t, assistant.Request{Language: content.Hindi, ChildMode: true, Passages: passages})

	assert.Equal(t, "एक। दो। तीन! चार। पाँच।", text)
}

func TestFakeReplyWithoutPassagesAdmitsNotKnowing(t *testing.T) {
	assert.Contains(t, collectFakeReply(t, assistant.Request{Language: content.English}), "I don’t know")
}

func TestDevReceiptSetsTheStateAndThePeriodEnd(t *testing.T) {
	snapshot, err := fakeVerifier{}.VerifyReceipt(t.Context(), "dev:cancelled:purchase-1:1800000000000")

	require.NoError(t, err)
	assert.Equal(t, subscription.Cancelled, snapshot.State)
	assert.Equal(t, time.UnixMilli(1_800_000_000_000), snapshot.PeriodEndsAt)
}

func TestMalformedDevReceiptIsInvalid(t *testing.T) {
	for _, receipt := range []string{"receipt", "dev:gold:1", "dev:active:", "dev:active:1:tomorrow"} {
		_, err := fakeVerifier{}.VerifyReceipt(t.Context(), receipt)

		assert.ErrorIs(t, err, subscription.ErrInvalidReceipt, receipt)
	}
}
