package config

import (
	"maps"
	"os"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func parseWith(overrides map[string]string) (Config, error) {
	variables := map[string]string{"DATABASE_URL": "postgres://localhost/udaya", "JWT_KEY": "0123456789abcdef0123456789abcdef"}
	maps.Copy(variables, overrides)
	return Parse(variables)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for expectedMessage, overrides := range map[string]map[string]string{
		"DATABASE_URL": {"DATABASE_URL": ""},
		"JWT_KEY must have at least 32 bytes, received 5":    {"JWT_KEY": "short"},
		"RATE_LIMIT_PER_MINUTE must be positive, received 0": {"RATE_LIMIT_PER_MINUTE": "0"},
		"ASSISTANT_BASE_URL must be an http or https URL":    {"ASSISTANT_BASE_URL": "localhost:11434"},
		"ASSISTANT_BASE_URL requires ASSISTANT_MODEL":        {"ASSISTANT_BASE_URL": "http://localhost:11434/v1"},
		"ASSISTANT_IDLE_TIMEOUT must be at most 1m0s":        {"ASSISTANT_BASE_URL": "http://localhost:11434/v1", "ASSISTANT_IDLE_TIMEOUT": "5m"},
		"SMTP_HOST requires SMTP_FROM":                       {"SMTP_HOST": "localhost"},
		"APP_STORE_BUNDLE_ID requires":                       {"APP_STORE_BUNDLE_ID": "app.udaya"},
		"GOOGLE_PLAY_PACKAGE_NAME requires":                  {"GOOGLE_PLAY_PACKAGE_NAME": "app.udaya"},
		"TrustedProxies":                                     {"TRUSTED_PROXIES": "proxy.local"},
	} {
		_, err := parseWith(overrides)

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestExtraFieldsAreReadAsJSON(t *testing.T) {
	config, err := parseWith(map[string]string{"ASSISTANT_EXTRA_FIELDS": `{"top_k": 20, "reasoning_effort": "none"}`})

	require.NoError(t, err)
	assert.Equal(t, JSONObject{"top_k": 20.0, "reasoning_effort": "none"}, config.Assistant.ExtraFields)
}

func TestProductionNeedsAModelAMailRelayAndAStore(t *testing.T) {
	config, err := parseWith(nil)
	require.NoError(t, err)

	assert.EqualError(t, config.ValidateProduction(),
		"ASSISTANT_BASE_URL is required\nSMTP_HOST is required\nAPP_STORE_BUNDLE_ID or GOOGLE_PLAY_PACKAGE_NAME is required")
}

func TestEverySettingIsDocumented(t *testing.T) {
	documentation, err := os.ReadFile("../../../docs/server.md")
	require.NoError(t, err)
	fields, err := env.GetFieldParams(&Config{})
	require.NoError(t, err)

	for _, field := range fields {
		assert.Contains(t, string(documentation), "`"+field.Key+"`")
	}
}
