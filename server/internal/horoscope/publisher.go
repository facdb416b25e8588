package horoscope

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"slices"
	"sync/atomic"
	"time"

	"golang.org/x/sync/errgroup"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
	"udaya/server/internal/guidance"
)

const (
	// maxConcurrentModelCalls leaves most of the model's capacity to chat.
	maxConcurrentModelCalls = 4
	// maxModelFailureCount ends a run's model calls, so that a failing model is left alone until the next run.
	maxModelFailureCount = 8
)

// Publisher is the job that writes the readings.
type Publisher struct {
	store    *Store
	composer *composer
	writer   *guidance.Writer
}

// LoadPublisher reads the notes and the prompt.
func LoadPublisher(files fs.FS, store *Store, provider assistant.Provider) (*Publisher, error) {
	composer, composerErr := loadComposer(files)
	writer, writerErr := guidance.LoadWriter(files, "horoscope", provider)
	if err := errors.Join(composerErr, writerErr); err != nil {
		return nil, err
	}
	return &Publisher{store: store, composer: composer, writer: writer}, nil
}

// PublishReadings stores fallback text for every missing reading from UTC yesterday to two days ahead, and then
// replaces fallback text with the model's. A model failure is not an error: the next run tries again.
func (p *Publisher) PublishReadings(ctx context.Context) error {
	dates := listServedDates()
	// The extra date is ready before 00:00 UTC makes it a served date.
	dates = append(dates, slices.MaxFunc(dates, time.Time.Compare).Add(day))

	if err := p.store.deleteReadingsBefore(ctx, slices.MinFunc(dates, time.Time.Compare)); err != nil {
		return fmt.Errorf("delete old readings: %w", err)
	}
	for _, date := range dates {
		if err := p.publishFallbacks(ctx, date); err != nil {
			return fmt.Errorf("publish fallback readings for %s: %w", formatDate(date), err)
		}
	}
	var failureCount atomic.Int32
	for _, date := range dates {
		if err := p.replaceFallbacks(ctx, date, &failureCount); err != nil {
			return fmt.Errorf("replace fallback readings for %s: %w", formatDate(date), err)
		}
	}
	return nil
}

func (p *Publisher) publishFallbacks(ctx context.Context, date time.Time) error {
	var readings []Reading
	for sign := 1; sign <= guidance.SignCount; sign++ {
		for _, language := range []content.Language{content.English, content.Hindi} {
			readings = append(readings, p.composer.composeDraft(Key{Date: date, Sign: sign, Language: language}).reading)
		}
	}
	insertedCount, err := p.store.insertMissingReadings(ctx, readings)
	if err != nil || insertedCount == 0 {
		return err
	}
	return p.store.announceDate(ctx, date)
}

func (p *Publisher) replaceFallbacks(ctx context.Context, date time.Time, failureCount *atomic.Int32) error {
	fallbacks, err := p.store.listFallbackReadings(ctx, date)
	if err != nil {
		return err
	}
	var hasReplacement atomic.Bool
	var group errgroup.Group
	group.SetLimit(maxConcurrentModelCalls)
	for _, fallback := range fallbacks {
		group.Go(func() error {
			reading, isWritten := p.writeReading(ctx, fallback.Key, failureCount)
			if !isWritten {
				return nil
			}
			hasReplacement.Store(true)
			return p.store.replaceFallback(ctx, reading)
		})
	}
	if err := group.Wait(); err != nil || !hasReplacement.Load() {
		return err
	}
	return p.store.announceDate(ctx, date)
}

// writeReading only counts a failed call, because assistant.Monitor logs it and alerts the operator.
func (p *Publisher) writeReading(ctx context.Context, key Key, failureCount *atomic.Int32) (reading Reading, isWritten bool) {
	if failureCount.Load() >= maxModelFailureCount {
		return Reading{}, false
	}
	draft := p.composer.composeDraft(key)
	text, err := p.writer.WriteText(ctx, draft.brief)
	switch {
	case errors.Is(err, guidance.ErrTextRejected):
		slog.Warn("keeping a fallback reading", "date", formatDate(key.Date), "sign", key.Sign, "language", key.Language, "error", err)
	case err != nil:
		failureCount.Add(1)
	}
	draft.reading.Text, draft.reading.IsFallback = text, false
	return draft.reading, err == nil
}
