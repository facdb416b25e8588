package main

import (
	"context"
	"slices"
	"strings"
	"time"

	"udaya/server/internal/assistant"
)

const (
	defaultChunkDelay = 25 * time.Millisecond
	chunkWordCount    = 3
)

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
