package main

import (
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"

	"udaya/server/internal/app"
	"udaya/server/internal/config"
)

func main() {
	var logLevel slog.LevelVar
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: &logLevel})))
	if err := runServer(&logLevel); err != nil {
		slog.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(logLevel *slog.LevelVar) error {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	if err := settings.ValidateProduction(); err != nil {
		return err
	}
	logLevel.Set(settings.LogLevel)
	dependencies, err := app.CreateDependencies(settings)
	if err != nil {
		return err
	}
	return app.Run(settings, dependencies)
}
