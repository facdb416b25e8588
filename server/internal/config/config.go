package config

import (
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minJWTKeyLength = 32
	// maxIdleTimeout keeps a silent reply within the 2 minutes of its quota reservation.
	maxIdleTimeout = time.Minute
)

// Config holds every setting of the server. docs/server.md describes each variable.
type Config struct {
	DatabaseURL            string         `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize       int            `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	HTTPAddress            string         `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress         string         `env:"METRICS_ADDRESS"`
	DrainTimeout           time.Duration  `env:"DRAIN_TIMEOUT" envDefault:"30s"`
	TrustedProxies         []netip.Prefix `env:"TRUSTED_PROXIES"`
	JWTKey                 string         `env:"JWT_KEY,notEmpty"`
	LogLevel               slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	ContentDirectory       string         `env:"CONTENT_DIRECTORY" envDefault:"../content"`
	AudioDirectory         string         `env:"AUDIO_DIRECTORY" envDefault:"audio"`
	RateLimitPerMinute     int            `env:"RATE_LIMIT_PER_MINUTE" envDefault:"600"`
	NewInstallLimitPerHour int            `env:"NEW_INSTALL_LIMIT_PER_HOUR" envDefault:"120"`
	DailyFreeMessageBudget int            `env:"DAILY_FREE_MESSAGE_BUDGET" envDefault:"100000"`
	Assistant              Assistant      `envPrefix:"ASSISTANT_"`
	SMTP                   SMTP           `envPrefix:"SMTP_"`
	AppStore               AppStore       `envPrefix:"APP_STORE_"`
	GooglePlay             GooglePlay     `envPrefix:"GOOGLE_PLAY_"`
}

// Assistant locates the operator's OpenAI-compatible model server.
type Assistant struct {
	BaseURL     string        `env:"BASE_URL"`
	Model       string        `env:"MODEL"`
	APIKey      string        `env:"API_KEY"`
	MaxTokens   int           `env:"MAX_TOKENS" envDefault:"800"`
	IdleTimeout time.Duration `env:"IDLE_TIMEOUT" envDefault:"20s"`
	ExtraFields JSONObject    `env:"EXTRA_FIELDS"`
}

// SMTP locates the relay that carries alerts.
type SMTP struct {
	Host       string   `env:"HOST"`
	Port       int      `env:"PORT" envDefault:"587"`
	Username   string   `env:"USERNAME"`
	Password   string   `env:"PASSWORD"`
	RequireTLS bool     `env:"REQUIRE_TLS" envDefault:"true"`
	From       string   `env:"FROM"`
	To         []string `env:"TO"`
}

// AppStore holds the credentials for the App Store Server API. BundleID enables the store.
type AppStore struct {
	BundleID            string `env:"BUNDLE_ID"`
	AppID               int64  `env:"APP_ID"`
	ProductID           string `env:"PRODUCT_ID"`
	IssuerID            string `env:"ISSUER_ID"`
	KeyID               string `env:"KEY_ID"`
	PrivateKeyFile      string `env:"PRIVATE_KEY_FILE"`
	RootCertificateFile string `env:"ROOT_CERTIFICATE_FILE"`
	ProductionURL       string `env:"PRODUCTION_URL" envDefault:"https://api.storekit.apple.com"`
	SandboxURL          string `env:"SANDBOX_URL" envDefault:"https://api.storekit-sandbox.apple.com"`
}

// GooglePlay holds the credentials for the Play Developer API. PackageName enables the store.
type GooglePlay struct {
	PackageName        string `env:"PACKAGE_NAME"`
	ProductID          string `env:"PRODUCT_ID"`
	ServiceAccountFile string `env:"SERVICE_ACCOUNT_FILE"`
	BaseURL            string `env:"BASE_URL" envDefault:"https://androidpublisher.googleapis.com"`
}

// JSONObject is a setting whose value is a JSON object.
type JSONObject map[string]any

// UnmarshalText implements encoding.TextUnmarshaler.
func (object *JSONObject) UnmarshalText(text []byte) error {
	return json.Unmarshal(text, (*map[string]any)(object))
}

// Parse reads the settings from variables and reports every invalid one.
func Parse(variables map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, err
	}
	return config, config.validate()
}

// ValidateProduction reports the settings that only the dev entry can run without.
func (c Config) ValidateProduction() error {
	return errors.Join(
		checkRule(c.Assistant.BaseURL != "", "ASSISTANT_BASE_URL is required"),
		checkRule(c.SMTP.Host != "", "SMTP_HOST is required"),
		checkRule(c.AppStore.BundleID != "" || c.GooglePlay.PackageName != "",
			"APP_STORE_BUNDLE_ID or GOOGLE_PLAY_PACKAGE_NAME is required"),
	)
}

func (c Config) validate() error {
	return errors.Join(
		checkRule(len(c.JWTKey) >= minJWTKeyLength,
			"JWT_KEY must have at least %d bytes, received %d", minJWTKeyLength, len(c.JWTKey)),
		checkPositive("DATABASE_POOL_SIZE", c.DatabasePoolSize),
		checkPositive("DRAIN_TIMEOUT", c.DrainTimeout),
		checkPositive("RATE_LIMIT_PER_MINUTE", c.RateLimitPerMinute),
		checkPositive("NEW_INSTALL_LIMIT_PER_HOUR", c.NewInstallLimitPerHour),
		checkPositive("DAILY_FREE_MESSAGE_BUDGET", c.DailyFreeMessageBudget),
		c.Assistant.validate(),
		checkRule(c.SMTP.Host == "" || (c.SMTP.From != "" && len(c.SMTP.To) > 0),
			"SMTP_HOST requires SMTP_FROM and SMTP_TO"),
		checkRule(c.AppStore.BundleID == "" || c.AppStore.isComplete(),
			"APP_STORE_BUNDLE_ID requires APP_STORE_APP_ID, APP_STORE_PRODUCT_ID, APP_STORE_ISSUER_ID, "+
				"APP_STORE_KEY_ID, APP_STORE_PRIVATE_KEY_FILE and APP_STORE_ROOT_CERTIFICATE_FILE"),
		checkRule(c.GooglePlay.PackageName == "" || (c.GooglePlay.ProductID != "" && c.GooglePlay.ServiceAccountFile != ""),
			"GOOGLE_PLAY_PACKAGE_NAME requires GOOGLE_PLAY_PRODUCT_ID and GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"),
	)
}

func (a Assistant) validate() error {
	if a.BaseURL == "" {
		return nil
	}
	baseURL, err := url.Parse(a.BaseURL)
	isHTTP := err == nil && (baseURL.Scheme == "http" || baseURL.Scheme == "https") && baseURL.Host != ""
	return errors.Join(
		checkRule(isHTTP, "ASSISTANT_BASE_URL must be an http or https URL, such as http://localhost:11434/v1"),
		checkRule(a.Model != "", "ASSISTANT_BASE_URL requires ASSISTANT_MODEL"),
		checkPositive("ASSISTANT_MAX_TOKENS", a.MaxTokens),
		checkPositive("ASSISTANT_IDLE_TIMEOUT", a.IdleTimeout),
		checkRule(a.IdleTimeout <= maxIdleTimeout, "ASSISTANT_IDLE_TIMEOUT must be at most %v, received %v", maxIdleTimeout, a.IdleTimeout),
	)
}

func (a AppStore) isComplete() bool {
	return a.AppID != 0 && a.ProductID != "" && a.IssuerID != "" && a.KeyID != "" &&
		a.PrivateKeyFile != "" && a.RootCertificateFile != ""
}

func checkPositive[T int | time.Duration](name string, value T) error {
	return checkRule(value > 0, "%s must be positive, received %v", name, value)
}

func checkRule(isSatisfied bool, format string, arguments ...any) error {
	if isSatisfied {
		return nil
	}
	return fmt.Errorf(format, arguments...)
}
