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

var (
	versePassage = assistant.Passage{Title: "Gita 2.47", VerseRef: "2.47", Text: "Krishna said: Act.", Lesson: "Begin."}
	notePassage  = assistant.Passage{Title: "Sita", Source: "Ramayana, Bala Kanda", Text: "Sita is a princess."}
)

func createChatRequest(question string, passages ...assistant.Passage) assistant.Request {
	return assistant.Request{
		IsChat:   true,
		Language: content.English,
		Messages: []assistant.Message{{Role: assistant.RoleUser, Text: question}},
		Passages: passages,
	}
}

func collectFakeReply(t *testing.T, request assistant.Request) string {
	t.Helper()
	text, _, err := assistant.CollectReply(t.Context(), fakeProvider{}, request)
	require.NoError(t, err)
	return text
}

func TestFakeReplyQuotesTwoVersesAndTheLessonOfTheFirst(t *testing.T) {
	secondVerse := assistant.Passage{VerseRef: "2.48", Text: "Be steady.", Lesson: "Breathe."}

	text := collectFakeReply(t, createChatRequest("Why work?", versePassage, secondVerse, notePassage))

	assert.Equal(t, "Gita 2.47 says: “Act.”\n\nBegin.\n\nOn the same theme, Gita 2.48 says: “Be steady.”", text)
}

func TestFakeReplyPrefersANoteThatTheQuestionNames(t *testing.T) {
	text := collectFakeReply(t, createChatRequest("who is sita?", versePassage, notePassage))

	assert.Equal(t, "Sita is a princess. (Ramayana, Bala Kanda)", text)
}

func TestFakeReplyCitesItsVerseInEachLanguageAndMode(t *testing.T) {
	for _, language := range []content.Language{content.English, content.Hindi} {
		for _, childMode := range []bool{false, true} {
			request := createChatRequest("Why work?", versePassage)
			request.Language, request.ChildMode = language, childMode

			text := collectFakeReply(t, request)

			assert.Equal(t, []string{"2.47"}, verseref.FindCitations(text), text)
		}
	}
}

func TestFakeReplyKeepsTheFirstSentencesOfALongNote(t *testing.T) {
	text := collectFakeReply(t, createChatRequest("गिनती", assistant.Passage{Title: "गिनती", Text: "एक। दो। तीन! चार। पाँच। छह। सात।"}))

	assert.Equal(t, "एक। दो। तीन! चार। पाँच। छह।", text)
}

func TestFakeReplyWithoutPassagesAdmitsNotKnowing(t *testing.T) {
	assert.Contains(t, collectFakeReply(t, createChatRequest("Hill stations?")), "I don’t know")
}

func TestFakeReplyReturnsAGreeting(t *testing.T) {
	assert.Contains(t, collectFakeReply(t, createChatRequest("Hello!")), "Namaste!")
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
