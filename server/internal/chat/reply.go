package chat

import (
	"context"
	"log/slog"
	"strings"
	"time"

	"udaya/server/internal/limit"
	"udaya/server/internal/safety"
	"udaya/server/internal/verseref"
)

// Outcome describes a complete reply.
type Outcome struct {
	SafetyAction     safety.Action
	Citations        []string
	RelatedVerseRefs []string
	// RemainingMessageCount is nil with premium.
	RemainingMessageCount *int
	IsTruncated           bool
}

// Reply is a reply that is allowed to start.
type Reply interface {
	// StreamText calls onText with each part of the text. It is called exactly once.
	StreamText(ctx context.Context, onText func(text string) error) (Outcome, error)
}

// knownReply is a fixed or replayed text.
type knownReply struct {
	text    string
	outcome Outcome
}

func (r knownReply) StreamText(_ context.Context, onText func(string) error) (Outcome, error) {
	return r.outcome, onText(r.text)
}

// modelReply streams from the model. It holds a reservation, and no database connection.
type modelReply struct {
	service      *Service
	request      Request
	reservation  reservation
	budgetCharge limit.Charge
	// renewedAt is when the reservation was made or its renewal was last attempted.
	renewedAt time.Time
}

func (r *modelReply) StreamText(ctx context.Context, onText func(string) error) (Outcome, error) {
	var text strings.Builder
	isStored := false
	defer func() {
		if !isStored {
			r.releaseQuota(ctx, text.Len() > 0)
		}
	}()

	modelRequest, relatedVerseRefs := r.service.createModelRequest(r.request)
	question := r.request.getQuestion()
	// The history is the largest thing that an open stream could hold.
	r.request.Messages = nil

	completion, err := r.service.Provider.StreamReply(ctx, modelRequest, func(part string) error {
		r.renewReservationIfDue(ctx)
		text.WriteString(part)
		return onText(part)
	})
	if err != nil {
		return Outcome{}, err
	}

	outcome, err := r.storeExchange(ctx, exchange{
		InstallID:        r.request.Account.InstallID,
		MessageID:        r.request.MessageID,
		ConversationID:   r.request.ConversationID,
		Language:         r.request.Language,
		ChildMode:        r.request.ChildMode,
		Question:         question,
		Reply:            strings.TrimSpace(text.String()),
		RelatedVerseRefs: relatedVerseRefs,
		IsTruncated:      completion.IsTruncated,
	})
	if err != nil {
		slog.Error("store exchange", "error", err)
		return Outcome{}, err
	}
	isStored = true
	return outcome, nil
}

// storeExchange outlives a disconnect, so that the app's retry is a replay.
func (r *modelReply) storeExchange(ctx context.Context, completed exchange) (Outcome, error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), completionTimeout)
	defer cancel()
	remainingCount, err := r.service.Store.completeReply(ctx, r.request.Account, r.reservation, completed)
	return createOutcome(completed, remainingCount), err
}

// releaseQuota outlives a disconnect. If it fails, the reservation expires by itself.
// A reply that delivered text has used the model, so it stays charged to the budget.
func (r *modelReply) releaseQuota(ctx context.Context, hasDeliveredText bool) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), storeTimeout)
	defer cancel()
	if err := r.service.Store.releaseReservation(ctx, r.reservation, hasDeliveredText); err != nil {
		slog.Error("release reservation", "error", err)
	}
	if !hasDeliveredText {
		r.budgetCharge.RefundUse(ctx)
	}
}

func (r *modelReply) renewReservationIfDue(ctx context.Context) {
	if time.Since(r.renewedAt) < renewalInterval {
		return
	}
	r.renewedAt = time.Now()
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	if err := r.service.Store.renewReservation(ctx, r.reservation); err != nil {
		slog.Warn("renew reservation", "error", err)
	}
}

func createOutcome(completed exchange, remainingCount *int) Outcome {
	return Outcome{
		SafetyAction:          safety.Answer,
		Citations:             verseref.FindCitations(completed.Reply),
		RelatedVerseRefs:      completed.RelatedVerseRefs,
		RemainingMessageCount: remainingCount,
		IsTruncated:           completed.IsTruncated,
	}
}
