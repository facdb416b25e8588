package kundli

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"time"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
	"udaya/server/internal/guidance"
	"udaya/server/internal/install"
	"udaya/server/internal/limit"
)

const (
	maxDailyRequestCount = 10
	// writeTimeout is shorter than the app's 20 s, so that the app receives an error.
	writeTimeout = 19 * time.Second
)

// Request asks for the insights of one chart.
type Request struct {
	InstallID install.ID
	IsPremium bool
	Language  content.Language
	Chart     Chart
}

// Result holds the insights, with names in the request's language.
type Result struct {
	// Ascendant is nil and HouseSigns is empty when the birth time is unknown.
	Ascendant  *string
	HouseSigns []int
	MoonSign   string
	Nakshatra  string
	Insights   string
}

// Service writes insights within the install's daily limit and the budget of free replies.
type Service struct {
	notes    guidance.Notes
	writer   *guidance.Writer
	counters *limit.Counters
	budget   *limit.Budget
}

// LoadService reads the notes and the prompt.
func LoadService(files fs.FS, provider assistant.Provider, counters *limit.Counters, budget *limit.Budget) (*Service, error) {
	notes, notesErr := guidance.LoadNotes(files)
	writer, writerErr := guidance.LoadWriter(files, "kundli", provider)
	if err := errors.Join(notesErr, writerErr); err != nil {
		return nil, err
	}
	return &Service{notes: notes, writer: writer, counters: counters, budget: budget}, nil
}

// CreateInsights returns limit.ErrLimitReached after 10 results for the install on one UTC date.
func (s *Service) CreateInsights(ctx context.Context, request Request) (Result, error) {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	refundUses, err := s.consumeUses(ctx, request)
	if err != nil {
		return Result{}, err
	}

	chart, language := request.Chart, request.Language
	insights, err := s.writer.WriteText(ctx, composeBrief(chart, s.notes, language))
	if err != nil {
		// A caller that disconnects is still charged, or it could start model calls without limit.
		if !errors.Is(ctx.Err(), context.Canceled) {
			refundUses()
		}
		return Result{}, fmt.Errorf("write Kundli insights: %w", err)
	}

	result := Result{
		HouseSigns: chart.listHouseSigns(),
		MoonSign:   s.notes.MoonSigns[chart.MoonSignIndex-1].GetName(language),
		Nakshatra:  s.notes.Nakshatras[chart.NakshatraIndex-1].GetName(language),
		Insights:   insights,
	}
	if chart.AscendantIndex != nil {
		result.Ascendant = new(s.notes.Ascendants[*chart.AscendantIndex-1].GetName(language))
	}
	return result, nil
}

func (s *Service) consumeUses(ctx context.Context, request Request) (refundUses func(), err error) {
	installCharge, err := s.counters.ConsumeUse(ctx, fmt.Sprintf("kundli:%d", request.InstallID), maxDailyRequestCount)
	if err != nil {
		return nil, err
	}
	var budgetCharge limit.Charge
	if !request.IsPremium {
		if budgetCharge, err = s.budget.ConsumeReply(ctx); err != nil {
			installCharge.RefundUse(ctx)
			return nil, err
		}
	}
	return func() {
		installCharge.RefundUse(ctx)
		budgetCharge.RefundUse(ctx)
	}, nil
}
