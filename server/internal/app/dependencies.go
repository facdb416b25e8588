package app

import (
	"os"

	"github.com/spf13/afero"

	"udaya/server/internal/alert"
	"udaya/server/internal/assistant"
	"udaya/server/internal/config"
	"udaya/server/internal/retrieval"
	"udaya/server/internal/safety"
	"udaya/server/internal/subscription"
	"udaya/server/internal/subscription/appstore"
	"udaya/server/internal/subscription/googleplay"
)

// CreateDependencies returns the real implementation of each dependency that settings configure,
// and leaves the others unset.
func CreateDependencies(settings config.Config) (Dependencies, error) {
	contentFiles := os.DirFS(settings.ContentDirectory)
	dependencies := Dependencies{
		Verifiers:      map[subscription.Store]subscription.Verifier{},
		ContentFiles:   contentFiles,
		LoadIndex:      func() (*retrieval.Index, error) { return retrieval.LoadIndex(contentFiles) },
		LoadClassifier: func() (*safety.Classifier, error) { return safety.LoadClassifier(contentFiles) },
		AudioFiles:     afero.NewReadOnlyFs(afero.NewBasePathFs(afero.NewOsFs(), settings.AudioDirectory)),
	}
	var err error
	if settings.Assistant.BaseURL != "" {
		dependencies.Provider = assistant.NewClient(settings.Assistant)
	}
	if settings.SMTP.Host != "" {
		if dependencies.AlertSender, err = alert.NewSMTPSender(settings.SMTP); err != nil {
			return Dependencies{}, err
		}
	}
	if settings.AppStore.BundleID != "" {
		if dependencies.Verifiers[subscription.AppStore], err = appstore.NewVerifier(settings.AppStore); err != nil {
			return Dependencies{}, err
		}
	}
	if settings.GooglePlay.PackageName != "" {
		if dependencies.Verifiers[subscription.GooglePlay], err = googleplay.NewVerifier(settings.GooglePlay); err != nil {
			return Dependencies{}, err
		}
	}
	return dependencies, nil
}
