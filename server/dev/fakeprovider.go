package main

import (
	"context"
	"regexp"
	"slices"
	"strings"
	"time"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
)

const (
	defaultChunkDelay     = 25 * time.Millisecond
	chunkWordCount        = 3
	maxPassageCount       = 3
	maxChildSentenceCount = 5
)

var sentencePattern = regexp.MustCompile(`(?s).+?(?:[.!?।][”’]?(?:\s+|$)|$)`)

// fakeProvider stands in for a model. It streams a reply assembled from the passages of the request,
// so that the app shows what retrieval found.
type fakeProvider struct {
	chunkDelay time.Duration
}

func (p fakeProvider) StreamReply(ctx context.Context, request assistant.Request, onText func(string) error) (assistant.Completion, error) {
	for words := range slices.Chunk(strings.SplitAfter(composeReply(request), " "), chunkWordCount) {
		select {
		case <-time.After(p.chunkDelay):
		case <-ctx.Done():
			return assistant.Completion{}, ctx.Err()
		}
		if err := onText(strings.Join(words, "")); err != nil {
			return assistant.Completion{}, err
		}
	}
	return assistant.Completion{}, nil
}

func composeReply(request assistant.Request) string {
	switch {
	case len(request.Passages) == 0:
		return request.Language.SelectText(
			"I don’t know about that yet. You could ask me about a god, a festival or a verse of the Gita.",
			"इसके बारे में मुझे अभी जानकारी नहीं है। आप मुझसे किसी देवता, त्योहार या गीता के श्लोक के बारे में पूछ सकते हैं।")
	case request.ChildMode:
		return composeChildReply(request.Passages[0], request.Language)
	}
	var paragraphs []string
	for index, passage := range request.Passages[:min(len(request.Passages), maxPassageCount)] {
		paragraphs = append(paragraphs, describePassage(passage, request.Language))
		if index == 0 && passage.Lesson != "" {
			paragraphs = append(paragraphs, passage.Lesson)
		}
	}
	return strings.Join(paragraphs, "\n\n")
}

func describePassage(passage assistant.Passage, language content.Language) string {
	switch {
	case passage.VerseRef != "":
		return language.SelectText("Gita "+passage.VerseRef+" says: ", "गीता "+passage.VerseRef+" में कहा गया है: ") + passage.Text
	case passage.Source != "":
		return passage.Text + " (" + passage.Source + ")"
	default:
		return passage.Text
	}
}

// composeChildReply gives the first sentences of a note, or the lesson of a verse, which is plainer than its meaning.
func composeChildReply(passage assistant.Passage, language content.Language) string {
	if passage.VerseRef != "" {
		return language.SelectText(
			"Here is a good thought from Gita "+passage.VerseRef+". ",
			"गीता "+passage.VerseRef+" की एक अच्छी सीख सुनो। ") + passage.Lesson
	}
	return strings.TrimSpace(strings.Join(sentencePattern.FindAllString(passage.Text, maxChildSentenceCount), ""))
}
