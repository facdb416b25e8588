package app

import (
	"context"
	"errors"
	"io/fs"
	"net/http"
	"time"

	"github.com/spf13/afero"

	"udaya/server/internal/alert"
	"udaya/server/internal/assistant"
	"udaya/server/internal/audio"
	"udaya/server/internal/chat"
	"udaya/server/internal/config"
	"udaya/server/internal/database"
	"udaya/server/internal/horoscope"
	"udaya/server/internal/httpapi"
	"udaya/server/internal/install"
	"udaya/server/internal/kundli"
	"udaya/server/internal/limit"
	"udaya/server/internal/report"
	"udaya/server/internal/retrieval"
	"udaya/server/internal/safety"
	"udaya/server/internal/scheduler"
	"udaya/server/internal/subscription"
)

// Dependencies are the parts that differ between production, development and tests.
type Dependencies struct {
	Provider     assistant.Provider
	Verifiers    map[subscription.Store]subscription.Verifier
	AlertSender  alert.Sender
	ContentFiles fs.FS
	AudioFiles   afero.Fs
	// LoadIndex and LoadClassifier are the slow steps of startup, so replicas in one test process share their results.
	LoadIndex      func() (*retrieval.Index, error)
	LoadClassifier func() (*safety.Classifier, error)
	// AllowedOrigins may call the API from a browser.
	AllowedOrigins []string
}

// App is one replica of the server.
type App struct {
	db               *database.Database
	notifier         *alert.Notifier
	handler          http.Handler
	jobs             []scheduler.Job
	drainTimeout     time.Duration
	horoscopeUpdates *horoscope.Hub
}

// New loads the content and creates the services on db.
func New(settings config.Config, db *database.Database, dependencies Dependencies) (*App, error) {
	index, indexErr := dependencies.LoadIndex()
	classifier, classifierErr := dependencies.LoadClassifier()
	prompts, promptsErr := chat.LoadPrompts(dependencies.ContentFiles)
	library, libraryErr := audio.LoadLibrary(dependencies.ContentFiles, dependencies.AudioFiles)
	if err := errors.Join(indexErr, classifierErr, promptsErr, libraryErr); err != nil {
		return nil, err
	}

	notifier := alert.NewNotifier(db.ORM, dependencies.AlertSender)
	provider := assistant.Monitor{Provider: dependencies.Provider, Notifier: notifier}
	counters := limit.NewCounters(db.ORM)
	budget := limit.NewBudget(counters, notifier, settings.DailyFreeMessageBudget)
	chatStore := chat.NewStore(db.ORM)
	horoscopes := horoscope.NewStore(db.ORM)
	publisher, publisherErr := horoscope.LoadPublisher(dependencies.ContentFiles, horoscopes, provider)
	kundliService, kundliErr := kundli.LoadService(dependencies.ContentFiles, provider, counters, budget)
	if err := errors.Join(publisherErr, kundliErr); err != nil {
		return nil, err
	}

	server := &httpapi.Server{
		Database: db,
		Installs: install.NewRegistry(db.ORM),
		Sessions: install.NewSessions(settings.JWTKey),
		Chat: &chat.Service{
			Store: chatStore, Classifier: classifier, Index: index, Prompts: prompts, Provider: provider, Budget: budget,
		},
		Reports:       &report.Service{DB: db.ORM, Counters: counters, Notifier: notifier},
		Subscriptions: subscription.NewService(db.ORM, dependencies.Verifiers),
		Audio:         library,

		Horoscopes:       horoscopes,
		HoroscopeUpdates: horoscope.NewHub(db),
		Kundli:           kundliService,
	}
	handler, err := httpapi.NewHandler(server, httpapi.Options{
		RateLimitPerMinute:     settings.RateLimitPerMinute,
		NewInstallLimitPerHour: settings.NewInstallLimitPerHour,
		TrustedProxies:         settings.TrustedProxies,
		AllowedOrigins:         dependencies.AllowedOrigins,
	})
	if err != nil {
		return nil, err
	}

	jobs := []scheduler.Job{
		{Name: "reset-quota", Run: func(ctx context.Context) error {
			return errors.Join(chatStore.ResetQuota(ctx), counters.DeleteOldCounters(ctx))
		}},
		{Name: "purge-old-data", Run: func(ctx context.Context) error {
			return errors.Join(chatStore.PurgeOldConversations(ctx), server.Reports.PurgeOldReports(ctx),
				server.Subscriptions.PurgeOldNotifications(ctx))
		}},
		{Name: "reconcile-purchases", Run: server.Subscriptions.ReconcilePurchases},
		{Name: "publish-horoscopes", Run: publisher.PublishReadings},
	}
	return &App{
		db:               db,
		notifier:         notifier,
		handler:          handler,
		jobs:             jobs,
		drainTimeout:     settings.DrainTimeout,
		horoscopeUpdates: server.HoroscopeUpdates,
	}, nil
}
