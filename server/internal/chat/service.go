package chat

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
	"udaya/server/internal/install"
	"udaya/server/internal/limit"
	"udaya/server/internal/retrieval"
	"udaya/server/internal/safety"
)

const (
	// storeTimeout bounds each use of the database, except the one that completes a reply.
	storeTimeout = 10 * time.Second
	// completionTimeout is longer, because heartbeats keep the app waiting and a failure would waste a whole
	// reply. Thousands of streams that end together queue for the pool.
	completionTimeout = 45 * time.Second
)

// The reasons for which a reply does not start.
var (
	ErrQuotaExceeded   = errors.New("the free messages for this date are spent")
	ErrTooManyAttempts = errors.New("too many replies were interrupted on this date")
	ErrReplyInProgress = errors.New("the reply to this messageId is still streaming")
)

// Account is an install on one of its local dates.
type Account struct {
	InstallID install.ID
	// LocalDate is YYYY-MM-DD in the install's time zone.
	LocalDate string
	IsPremium bool
}

// Request asks for a reply to the last of Messages, which is the user's.
type Request struct {
	Account        Account
	ConversationID uuid.UUID
	MessageID      uuid.UUID
	Language       content.Language
	ChildMode      bool
	Messages       []assistant.Message
}

func (r Request) getQuestion() string {
	return r.Messages[len(r.Messages)-1].Text
}

// Service starts replies.
type Service struct {
	Store      *Store
	Classifier *safety.Classifier
	Index      *retrieval.Index
	Prompts    Prompts
	Provider   assistant.Provider
	Budget     *limit.Budget
}

// StartReply decides how request is answered and reserves its quota. It sends no text, so that a refusal can
// still be an HTTP status. The caller must stream the returned Reply, which settles the reservation.
func (s *Service) StartReply(ctx context.Context, request Request) (Reply, error) {
	// A disconnect during the commit would leave a reservation that nothing releases.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), storeTimeout)
	defer cancel()

	if action := s.Classifier.Classify(request.getQuestion()); action != safety.Answer {
		return s.startFixedReply(ctx, request, action)
	}

	reserved, stored, err := s.Store.reserveReply(ctx, request)
	if err != nil {
		return nil, err
	}
	if stored != nil {
		remainingCount, err := s.Store.GetRemainingCount(ctx, request.Account)
		return knownReply{text: stored.Reply, outcome: createOutcome(*stored, remainingCount)}, err
	}

	reply := &modelReply{service: s, request: request, reservation: reserved, renewedAt: time.Now()}
	if !request.Account.IsPremium {
		if reply.budgetCharge, err = s.Budget.ConsumeReply(ctx); err != nil {
			reply.releaseQuota(ctx, false)
			return nil, err
		}
	}
	return reply, nil
}

// startFixedReply uses no quota and stores nothing. Only crisis support is given past a limit.
func (s *Service) startFixedReply(ctx context.Context, request Request, action safety.Action) (Reply, error) {
	outcome := Outcome{SafetyAction: action}
	if !request.Account.IsPremium {
		currentUsage, err := readUsage(ctx, s.Store.db, request.Account)
		if err != nil {
			return nil, err
		}
		if action != safety.CrisisSupport {
			if err := s.checkDeclineAllowance(ctx, currentUsage); err != nil {
				return nil, err
			}
		}
		outcome.RemainingMessageCount = new(currentUsage.countRemainingMessages())
	}
	return knownReply{text: s.Classifier.GetFixedReply(action, request.Language), outcome: outcome}, nil
}

// checkDeclineAllowance reports a spent budget as a limit and not as an outage, since a decline needs no model.
func (s *Service) checkDeclineAllowance(ctx context.Context, currentUsage usage) error {
	if err := currentUsage.checkAllowance(); err != nil {
		return err
	}
	isSpent, err := s.Budget.IsSpent(ctx)
	if isSpent {
		return limit.ErrLimitReached
	}
	return err
}

// createModelRequest grounds the conversation in retrieved passages, and also returns their verse refs.
func (s *Service) createModelRequest(request Request) (assistant.Request, []string) {
	messages, followsCrisis := removeDeclinedTurns(request.Messages, s.Classifier)
	retrieved := s.Index.Retrieve(messages, request.Language, retrieval.Audience{IsChild: request.ChildMode, FollowsCrisis: followsCrisis})
	return assistant.Request{
		Instructions: s.Prompts.composeInstructions(promptOptions{
			language:      request.Language,
			childMode:     request.ChildMode,
			followsCrisis: followsCrisis,
			hasPassages:   len(retrieved.Passages) > 0,
		}),
		Passages:  retrieved.Passages,
		Messages:  mergeConsecutiveTurns(trimHistory(messages)),
		Language:  request.Language,
		ChildMode: request.ChildMode,
		IsChat:    true,
	}, retrieved.VerseRefs
}
