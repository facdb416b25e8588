package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"udaya/server/internal/config"
	"udaya/server/internal/database"
)

// gcPercent replaces Go's default of 100. Open streams are long-lived and allocate little, so collecting
// sooner costs little time and saves much memory.
const gcPercent = 20

// Run is the life of a server process: it starts a replica and returns after SIGINT or SIGTERM has drained it.
func Run(settings config.Config, dependencies Dependencies) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// Restoring the default handler lets a second signal end the process without a drain.
	context.AfterFunc(ctx, stop)

	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	defer func() { _ = db.Pool.Close() }()
	replica, err := New(settings, db, dependencies)
	if err != nil {
		return err
	}
	// Loading the content allocates heavily, so it runs at the default rate and its garbage is then returned.
	debug.FreeOSMemory()
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(gcPercent)
	}

	var listenConfig net.ListenConfig
	listener, err := listenConfig.Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	group, ctx := errgroup.WithContext(ctx)
	if settings.MetricsAddress != "" {
		metricsListener, err := listenConfig.Listen(ctx, "tcp", settings.MetricsAddress)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		slog.Info("serving metrics", "address", metricsListener.Addr().String())
		prometheus.MustRegister(collectors.NewDBStatsCollector(db.Pool, "udaya"))
		group.Go(func() error { return serveHTTP(ctx, metricsListener, promhttp.Handler(), settings.DrainTimeout) })
	}
	slog.Info("listening", "address", listener.Addr().String())
	group.Go(func() error { return replica.Serve(ctx, listener) })
	group.Go(func() error { return replica.RunJobs(ctx) })
	return group.Wait()
}
