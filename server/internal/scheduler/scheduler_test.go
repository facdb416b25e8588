package scheduler

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/alert"
	"udaya/server/internal/testing/alerttest"
	"udaya/server/internal/testing/databasetest"
)

func newScheduler(t *testing.T) (*Scheduler, *alerttest.Recorder) {
	t.Helper()
	t.Parallel()
	db := databasetest.Open(t)
	recorder := &alerttest.Recorder{}
	return New(db, alert.NewNotifier(db.ORM, recorder)), recorder
}

// hasRunJob tries to run a job with name, and reports whether it ran.
func hasRunJob(ctx context.Context, scheduler *Scheduler, name string) bool {
	hasRun := false
	scheduler.RunJob(ctx, Job{Name: name, Run: func(context.Context) error {
		hasRun = true
		return nil
	}})
	return hasRun
}

func TestRunningJobExcludesOnlyItselfOnAnotherReplica(t *testing.T) {
	scheduler, _ := newScheduler(t)
	otherScheduler := New(scheduler.db, scheduler.notifier)
	var hasRunSameJob, hasRunOtherJob bool

	scheduler.RunJob(t.Context(), Job{Name: "purge", Run: func(ctx context.Context) error {
		hasRunSameJob = hasRunJob(ctx, otherScheduler, "purge")
		hasRunOtherJob = hasRunJob(ctx, otherScheduler, "reset")
		return nil
	}})

	assert.False(t, hasRunSameJob)
	assert.True(t, hasRunOtherJob)
}

func TestFailedJobAlertsTheOperatorAndCanRunAgain(t *testing.T) {
	for name, run := range map[string]func(context.Context) error{
		"error": func(context.Context) error { return errors.New("disk full") },
		"panic": func(context.Context) error { panic("index out of range") },
	} {
		t.Run(name, func(t *testing.T) {
			scheduler, recorder := newScheduler(t)

			scheduler.RunJob(t.Context(), Job{Name: "purge", Run: run})

			scheduler.notifier.Wait()
			assert.Equal(t, 1, recorder.CountAlerts(alert.JobFailing))
			assert.True(t, hasRunJob(t.Context(), scheduler, "purge"))
		})
	}
}

func TestJobRunsAtStartupAndShutdownIsNoFailure(t *testing.T) {
	scheduler, recorder := newScheduler(t)
	ctx, cancel := context.WithCancel(t.Context())

	err := scheduler.RunJobs(ctx, []Job{{Name: "purge", Run: func(jobCtx context.Context) error {
		cancel()
		<-jobCtx.Done()
		return jobCtx.Err()
	}}})

	require.NoError(t, err)
	scheduler.notifier.Wait()
	assert.Zero(t, recorder.CountAlerts(alert.JobFailing))
}
