package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"

	"udaya/server/internal/app"
	"udaya/server/internal/config"
	"udaya/server/internal/subscription"
)

var defaultVariables = map[string]string{
	"DATABASE_URL":   "postgres://localhost:5432/udaya_dev",
	"HTTP_ADDRESS":   "127.0.0.1:8080",
	"JWT_KEY":        "development-only-key-development-only-key",
	"PREVIEW_ORIGIN": "http://localhost:8081,http://127.0.0.1:8081",
}

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "server:", err)
		os.Exit(1)
	}
}

func runServer() error {
	variables := env.ToMap(os.Environ())
	for name, defaultValue := range defaultVariables {
		variables[name] = cmp.Or(variables[name], defaultValue)
	}
	settings, err := config.Parse(variables)
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(settings.LogLevel)
	if err := createDatabaseIfMissing(context.Background(), settings.DatabaseURL); err != nil {
		return err
	}

	dependencies, err := app.CreateDependencies(settings)
	if err != nil {
		return err
	}
	dependencies.AllowedOrigins = strings.Split(variables["PREVIEW_ORIGIN"], ",")
	addFakes(&dependencies)
	return app.Run(settings, dependencies)
}

func addFakes(dependencies *app.Dependencies) {
	if dependencies.Provider == nil {
		dependencies.Provider = fakeProvider{chunkDelay: defaultChunkDelay}
	}
	if dependencies.AlertSender == nil {
		dependencies.AlertSender = logAlertSender{}
	}
	for _, store := range []subscription.Store{subscription.AppStore, subscription.GooglePlay} {
		if dependencies.Verifiers[store] == nil {
			dependencies.Verifiers[store] = fakeVerifier{}
		}
	}
}

// logAlertSender writes alerts to the log in place of a mail relay.
type logAlertSender struct{}

func (logAlertSender) SendAlert(_ context.Context, subject, body string) error {
	slog.Warn("alert", "subject", subject, "body", body)
	return nil
}
