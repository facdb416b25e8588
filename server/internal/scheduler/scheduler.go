package scheduler

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/robfig/cron/v3"

	"udaya/server/internal/alert"
	"udaya/server/internal/database"
)

const (
	schedule = "@hourly"
	// jobTimeout ends a run before the next one is due.
	jobTimeout = 55 * time.Minute
)

var jobRunCount = promauto.NewCounterVec(prometheus.CounterOpts{
	Name: "udaya_job_runs_total",
	Help: "Runs of scheduled jobs, by outcome: ok, skipped (another run holds the lock) or failed.",
}, []string{"job_name", "outcome"})

// Job is recurring work. Run must be idempotent: the lock prevents overlap, but each replica may run it in turn.
type Job struct {
	Name string
	Run  func(ctx context.Context) error
}

// Scheduler runs jobs under PostgreSQL advisory locks and alerts the operator when one fails.
type Scheduler struct {
	db       *database.Database
	notifier *alert.Notifier
}

// New returns a Scheduler that takes its locks in db.
func New(db *database.Database, notifier *alert.Notifier) *Scheduler {
	return &Scheduler{db: db, notifier: notifier}
}

// RunJobs runs each job now and then hourly. It returns once ctx is cancelled and every run has ended.
func (s *Scheduler) RunJobs(ctx context.Context, jobs []Job) error {
	runner := cron.New(cron.WithLocation(time.UTC))
	for _, job := range jobs {
		if _, err := runner.AddFunc(schedule, func() { s.RunJob(ctx, job) }); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	runner.Start()

	var startupRuns sync.WaitGroup
	for _, job := range jobs {
		startupRuns.Go(func() { s.RunJob(ctx, job) })
	}

	<-ctx.Done()
	<-runner.Stop().Done()
	startupRuns.Wait()
	return nil
}

// RunJob runs job once, unless it is already running on any replica.
func (s *Scheduler) RunJob(ctx context.Context, job Job) {
	hasRun, err := s.runExclusively(ctx, job)
	switch {
	case ctx.Err() != nil:
		// Shutdown interrupted the run; the next startup repeats it.
	case err != nil:
		jobRunCount.WithLabelValues(job.Name, "failed").Inc()
		slog.Error("job failed", "job", job.Name, "error", err)
		s.notifier.NotifyOperator(alert.JobFailing, fmt.Sprintf("Job %s failed: %v", job.Name, err))
	case hasRun:
		jobRunCount.WithLabelValues(job.Name, "ok").Inc()
	default:
		jobRunCount.WithLabelValues(job.Name, "skipped").Inc()
	}
}

func (s *Scheduler) runExclusively(ctx context.Context, job Job) (hasRun bool, err error) {
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()

	session, err := s.db.ConnectSession(ctx)
	if err != nil {
		return false, fmt.Errorf("connect for lock: %w", err)
	}
	// Closing the session releases its lock, as does a crash of this process.
	defer func() { _ = session.Close(ctx) }()

	var hasLock bool
	if err := session.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtextextended($1, 0))", job.Name).Scan(&hasLock); err != nil {
		return false, fmt.Errorf("take lock: %w", err)
	}
	if !hasLock {
		return false, nil
	}
	// PostgreSQL ends a closed session asynchronously, so an immediate second run needs this unlock.
	defer func() { _, _ = session.Exec(ctx, "SELECT pg_advisory_unlock_all()") }()

	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return true, job.Run(ctx)
}
