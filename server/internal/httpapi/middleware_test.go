package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"udaya/server/api"
	"udaya/server/internal/app"
	"udaya/server/internal/testing/apitest"
)

func getStatusResponse(client *apitest.Client) apitest.Response {
	return client.SendRequest(http.MethodGet, "/install/status", nil)
}

func TestNewInstallIsFreeWithFiveMessages(t *testing.T) {
	_, client := startInstall(t)

	assert.JSONEq(t, `{
		"remainingMessageCount": 5,
		"subscription": {"state": "free", "trialEndsAt": null, "periodEndsAt": null, "providerRef": ""}
	}`, string(getStatusResponse(client).Body))
}

func TestInstallIDIsCaseInsensitiveAndStoredAsAHash(t *testing.T) {
	deployment, client := startInstall(t)
	installID := client.Header.Get("X-Install-Id")
	client.GetStatus()

	client.Header.Set("X-Install-Id", strings.ToUpper(installID))
	client.GetStatus()

	assert.Equal(t, 1, deployment.CountRows("installs WHERE credential_hash ~ '^[0-9a-f]{64}$'"))
}

func TestMissingOrMalformedInstallIDGets401(t *testing.T) {
	_, client := startInstall(t)

	for _, installID := range []string{"", "install-1", uuid.Nil.String()} {
		client.Header.Set("X-Install-Id", installID)

		getStatusResponse(client).AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}

func TestOversizedBodyGets413WithOrWithoutContentLength(t *testing.T) {
	_, client := startInstall(t)
	body := `{"padding": "` + strings.Repeat("a", 256*1024) + `"}`

	// net/http sends a reader of unknown type in chunks.
	for _, reader := range []io.Reader{strings.NewReader(body), io.MultiReader(strings.NewReader(body))} {
		client.SendRequest(http.MethodPost, "/chat", reader).AssertError(http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge)
	}
}

func TestMalformedJSONGets400(t *testing.T) {
	_, client := startInstall(t)

	client.SendRequest(http.MethodPost, "/chat", strings.NewReader(`{"messages": [`)).
		AssertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestUnknownRouteOrMethodGets404(t *testing.T) {
	_, client := startInstall(t)

	client.SendRequest(http.MethodGet, "/metrics", nil).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
	client.SendRequest(http.MethodGet, "/chat", nil).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRateLimitExemptsHealthProbes(t *testing.T) {
	_, client := startInstall(t, map[string]string{"RATE_LIMIT_PER_MINUTE": "1"})
	client.GetStatus()

	getStatusResponse(client).AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	client.SendRequest(http.MethodGet, "/healthz", nil).RequireStatus(http.StatusOK)
	client.SendRequest(http.MethodGet, "/readyz", nil).RequireStatus(http.StatusOK)
}

func TestForwardedAddressFromAnUntrustedPeerIsIgnored(t *testing.T) {
	_, client := startInstall(t, map[string]string{"RATE_LIMIT_PER_MINUTE": "1"})
	client.GetStatus()

	client.Header.Set("X-Forwarded-For", "203.0.113.7")

	getStatusResponse(client).AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestClientsBehindATrustedProxyAreLimitedByAddressOrIPv6Network(t *testing.T) {
	_, client := startInstall(t, map[string]string{"RATE_LIMIT_PER_MINUTE": "1", "TRUSTED_PROXIES": "127.0.0.1/32"})

	for _, step := range []struct {
		address        string
		expectedStatus int
	}{
		{"203.0.113.7", http.StatusOK},
		{"203.0.113.8", http.StatusOK},
		{"2001:db8::1", http.StatusOK},
		{"2001:db8::2", http.StatusTooManyRequests},
	} {
		client.Header.Set("X-Forwarded-For", step.address)

		assert.Equal(t, step.expectedStatus, getStatusResponse(client).Status, step.address)
	}
}

func TestNewInstallLimitDoesNotAffectKnownInstalls(t *testing.T) {
	t.Parallel()
	replica := apitest.NewDeployment(t, map[string]string{"NEW_INSTALL_LIMIT_PER_HOUR": "1"}).StartReplica()
	knownClient := replica.NewInstall(t)
	knownClient.GetStatus()

	getStatusResponse(replica.NewInstall(t)).AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	getStatusResponse(knownClient).RequireStatus(http.StatusOK)
}

func TestBrowserOriginIsAllowedOnlyWhenListed(t *testing.T) {
	const origin = "http://localhost:8081"
	deployment, client := startInstall(t)
	client.Header.Set("Origin", origin)
	client.Header.Set("Access-Control-Request-Method", http.MethodPost)
	previewReplica := deployment.StartReplica(func(dependencies *app.Dependencies) { dependencies.AllowedOrigins = []string{origin} })

	for expectedOrigin, caller := range map[string]*apitest.Client{"": client, origin: client.SwitchReplica(previewReplica)} {
		assert.Equal(t, expectedOrigin, caller.SendRequest(http.MethodOptions, "/chat", nil).Header.Get("Access-Control-Allow-Origin"))
	}
}

func TestDiagnosticReportNeedsNoInstall(t *testing.T) {
	deployment, client := startInstall(t)
	client.Header.Del("X-Install-Id")

	client.SendRequest(http.MethodPost, "/diagnostics", api.DiagnosticReport{Name: "RangeError", AppVersion: "1.0.0", Platform: "ios"}).
		RequireStatus(http.StatusNoContent)

	assert.Zero(t, deployment.CountRows("installs"))
}
