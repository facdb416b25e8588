package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"udaya/server/internal/scheduler"
)

const (
	// cancellationTimeout is the time that cancelled requests have to release their quota reservations.
	cancellationTimeout = 3 * time.Second
	readTimeout         = 30 * time.Second
	// writeTimeout is the default for a response. Event streams and audio set their own deadlines.
	writeTimeout  = 2 * time.Minute
	idleTimeout   = 2 * time.Minute
	maxHeaderSize = 16 * 1024
)

// Serve answers requests on listener. When ctx is cancelled it lets open streams finish for up to DRAIN_TIMEOUT,
// cancels the rest, and returns.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	defer a.notifier.Wait()
	go a.horoscopeUpdates.RelayAnnouncements(ctx)
	return serveHTTP(ctx, listener, a.handler, a.drainTimeout)
}

// RunJobs runs the jobs now and then hourly, until ctx is cancelled.
func (a *App) RunJobs(ctx context.Context) error {
	return scheduler.New(a.db, a.notifier).RunJobs(ctx, a.jobs)
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, drainTimeout time.Duration) error {
	requestCtx, cancelRequests := context.WithCancel(context.WithoutCancel(ctx))
	defer cancelRequests()
	server := &http.Server{
		BaseContext:    func(net.Listener) context.Context { return requestCtx },
		Handler:        handler,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderSize,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	slog.Info("draining", "address", listener.Addr().String())
	defer time.AfterFunc(drainTimeout, cancelRequests).Stop()
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), drainTimeout+cancellationTimeout)
	defer cancel()
	err := server.Shutdown(shutdownCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		slog.Warn("closing the connections that outlasted the drain timeout", "timeout", drainTimeout)
		return server.Close()
	}
	return err
}
