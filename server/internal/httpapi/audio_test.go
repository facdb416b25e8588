package httpapi_test

import (
	"io/fs"
	"net/http"
	"testing"
	"testing/fstest"

	"github.com/spf13/afero"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/api"
	"udaya/server/internal/app"
	"udaya/server/internal/testing/apitest"
	"udaya/server/internal/testing/storetest"
)

const (
	testAudio   = "0123456789"
	testCatalog = `{"catalogVersion": 7, "tracks": [
		{"audioKey": "free.m4a", "premium": false},
		{"audioKey": "premium.m4a", "premium": true}
	]}`
)

// catalogOverlay is the real content with testCatalog in place of its catalog.
type catalogOverlay struct{ fs.FS }

func (overlay catalogOverlay) Open(name string) (fs.File, error) {
	if name == "tracks/catalog.json" {
		return fstest.MapFS{name: {Data: []byte(testCatalog)}}.Open(name)
	}
	return overlay.FS.Open(name)
}

type audioCase struct {
	t       *testing.T
	store   *storetest.AppStore
	replica *apitest.Replica
	client  *apitest.Client
}

func startAudioCase(t *testing.T) audioCase {
	t.Helper()
	t.Parallel()
	audioFiles := afero.NewMemMapFs()
	for _, name := range []string{"free.m4a", "premium.m4a", "unlisted.m4a"} {
		require.NoError(t, afero.WriteFile(audioFiles, name, []byte(testAudio), 0o600))
	}
	store := storetest.StartAppStore(t)
	replica := apitest.NewDeployment(t, store.Variables).StartReplica(func(dependencies *app.Dependencies) {
		dependencies.AudioFiles = audioFiles
		dependencies.ContentFiles = catalogOverlay{dependencies.ContentFiles}
	})
	return audioCase{t: t, store: store, replica: replica, client: replica.NewInstall(t)}
}

func (c audioCase) submitSubscription(current storetest.AppStoreSubscription) {
	c.client.SubmitReceipt(api.StoreAppStore, c.store.PublishSubscription(current)).RequireStatus(http.StatusOK)
}

func (c audioCase) getAnonymously(path string) apitest.Response {
	return c.replica.NewAnonymousClient(c.t).SendRequest(http.MethodGet, path, nil)
}

func TestCatalogIsPublicAndRevalidatedByETag(t *testing.T) {
	c := startAudioCase(t)
	response := c.getAnonymously("/tracks")
	assert.JSONEq(t, testCatalog, string(response.Body))

	c.client.Header.Set("If-None-Match", response.Header.Get("ETag"))

	c.client.SendRequest(http.MethodGet, "/tracks", nil).RequireStatus(http.StatusNotModified)
}

func TestByteRangeGets206(t *testing.T) {
	c := startAudioCase(t)
	c.client.Header.Set("Range", "bytes=2-4")

	response := c.client.SendRequest(http.MethodGet, "/audio/free.m4a", nil)

	response.RequireStatus(http.StatusPartialContent)
	assert.Equal(t, "234", string(response.Body))
	assert.Equal(t, "bytes 2-4/10", response.Header.Get("Content-Range"))
	assert.Equal(t, "audio/mp4", response.Header.Get("Content-Type"))
}

func TestPremiumTrackNeedsPremium(t *testing.T) {
	c := startAudioCase(t)
	c.client.SendRequest(http.MethodGet, "/audio/premium.m4a", nil).AssertError(http.StatusForbidden, api.ErrorCodePremiumRequired)
	c.client.SendRequest(http.MethodHead, "/audio/premium.m4a", nil).RequireStatus(http.StatusForbidden)

	c.submitSubscription(storetest.NewAppStoreSubscription())

	assert.Equal(t, testAudio, string(c.client.SendRequest(http.MethodGet, "/audio/premium.m4a", nil).Body))
}

func TestTokenGivesOnlyTheCurrentAccessOfItsInstall(t *testing.T) {
	c := startAudioCase(t)
	current := storetest.NewAppStoreSubscription()
	c.submitSubscription(current)
	path := "/audio/premium.m4a?token=" + c.client.CreateToken()
	c.getAnonymously(path).RequireStatus(http.StatusOK)

	current.Status = 2
	c.submitSubscription(current)

	c.getAnonymously(path).AssertError(http.StatusForbidden, api.ErrorCodePremiumRequired)
}

func TestAudioWithoutAValidCredentialGets401(t *testing.T) {
	c := startAudioCase(t)

	for _, path := range []string{"/audio/free.m4a", "/audio/free.m4a?token=invalid"} {
		c.getAnonymously(path).AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}

func TestTokenIsNoCredentialForOtherRoutes(t *testing.T) {
	c := startAudioCase(t)

	c.getAnonymously("/install/status?token="+c.client.CreateToken()).AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestOnlyFilesInTheCatalogAreServed(t *testing.T) {
	c := startAudioCase(t)

	for _, audioKey := range []string{"unlisted.m4a", "other%2F..%2Fpremium.m4a", "PREMIUM.m4a"} {
		c.client.SendRequest(http.MethodGet, "/audio/"+audioKey, nil).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
