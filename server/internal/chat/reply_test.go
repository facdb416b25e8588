package chat

import (
	"context"
	"errors"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
	"udaya/server/internal/database"
	"udaya/server/internal/install"
	"udaya/server/internal/retrieval"
	"udaya/server/internal/safety"
	"udaya/server/internal/testing/databasetest"
)

var (
	contentFiles         = os.DirFS("../../../content")
	loadSharedIndex      = sync.OnceValues(func() (*retrieval.Index, error) { return retrieval.LoadIndex(contentFiles) })
	loadSharedClassifier = sync.OnceValues(func() (*safety.Classifier, error) { return safety.LoadClassifier(contentFiles) })
)

// threePartProvider replies with three parts, unless ctx is cancelled.
type threePartProvider struct{}

func (threePartProvider) StreamReply(ctx context.Context, _ assistant.Request, onText func(string) error) (assistant.Completion, error) {
	for _, part := range []string{"Do ", "your ", "duty."} {
		if err := errors.Join(ctx.Err(), onText(part)); err != nil {
			return assistant.Completion{}, err
		}
	}
	return assistant.Completion{}, nil
}

// createService returns a service and a request from a premium install, which needs no budget.
func createService(t *testing.T) (*database.Database, *Service, Request) {
	t.Helper()
	db := databasetest.Open(t)
	index, indexErr := loadSharedIndex()
	classifier, classifierErr := loadSharedClassifier()
	installID, installErr := install.NewRegistry(db.ORM).CreateInstall(t.Context(), uuid.New())
	require.NoError(t, errors.Join(indexErr, classifierErr, installErr))

	return db, &Service{Store: NewStore(db.ORM), Classifier: classifier, Index: index, Provider: threePartProvider{}}, Request{
		Account:   Account{InstallID: installID, LocalDate: "2027-01-01", IsPremium: true},
		MessageID: uuid.New(),
		Language:  content.English,
		Messages:  []assistant.Message{newUserMessage("Who is Ram?")},
	}
}

func TestReplyThatStreamsForMinutesKeepsItsReservation(t *testing.T) {
	const partInterval = time.Minute
	db, service, request := createService(t)
	reply, err := service.StartReply(t.Context(), request)
	require.NoError(t, err)

	var duplicateErr error
	_, err = reply.StreamText(t.Context(), func(string) error {
		// Moving both stored times into the past stands in for the wait until the next part.
		streaming := reply.(*modelReply)
		streaming.renewedAt = streaming.renewedAt.Add(-partInterval)
		require.NoError(t, db.ORM.Exec("UPDATE reservations SET expires_at = expires_at - make_interval(secs => ?)", partInterval.Seconds()).Error)
		_, duplicateErr = service.StartReply(t.Context(), request)
		return nil
	})

	require.NoError(t, err)
	assert.ErrorIs(t, duplicateErr, ErrReplyInProgress)
}

func TestDisconnectWhileReservingLeavesNoReservation(t *testing.T) {
	db, service, request := createService(t)
	ctx, disconnect := context.WithCancel(t.Context())
	disconnect()

	reply, err := service.StartReply(ctx, request)
	require.NoError(t, err)
	_, err = reply.StreamText(ctx, func(string) error { return nil })

	require.ErrorIs(t, err, context.Canceled)
	assert.Zero(t, databasetest.CountRows(t, db, "reservations"))
}

func TestPanicWhileStreamingLeavesNoReservation(t *testing.T) {
	db, service, request := createService(t)
	reply, err := service.StartReply(t.Context(), request)
	require.NoError(t, err)

	require.Panics(t, func() {
		_, _ = reply.StreamText(t.Context(), func(string) error { panic("index out of range") })
	})

	assert.Zero(t, databasetest.CountRows(t, db, "reservations"))
}
