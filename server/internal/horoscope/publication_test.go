package horoscope_test

import (
	"fmt"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/api"
	"udaya/server/internal/alert"
	"udaya/server/internal/assistant"
	"udaya/server/internal/config"
	"udaya/server/internal/horoscope"
	"udaya/server/internal/testing/apitest"
	"udaya/server/internal/testing/modeltest"
)

const (
	readingCount = 4 * 12 * 2
	englishReply = "A steady day suits you."
)

func formatUTCDate(dayOffset int) string {
	return time.Now().UTC().AddDate(0, 0, dayOffset).Format(time.DateOnly)
}

func requestReading(t *testing.T, replica *apitest.Replica, dayOffset int, language string) apitest.Response {
	t.Helper()
	path := fmt.Sprintf("/horoscope?sign=2&date=%s&lang=%s", formatUTCDate(dayOffset), language)
	return replica.NewAnonymousClient(t).SendRequest(http.MethodGet, path, nil)
}

// publishReadings runs the job to its end, with the model following script.
func publishReadings(t *testing.T, deployment *apitest.Deployment, script modeltest.Script) {
	t.Helper()
	deployment.Model.SetScript(script)
	settings, err := config.Parse(deployment.Variables)
	require.NoError(t, err)
	publisher, err := horoscope.LoadPublisher(os.DirFS(settings.ContentDirectory),
		horoscope.NewStore(deployment.Database.ORM), assistant.NewClient(settings.Assistant))
	require.NoError(t, err)
	require.NoError(t, publisher.PublishReadings(t.Context()))
}

func TestModelTextIsServedAndCacheable(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	publishReadings(t, deployment, modeltest.ReplyWith(englishReply))

	response := requestReading(t, deployment.StartReplica(), 0, "en")

	reading := apitest.DecodeJSON[api.Horoscope](response)
	assert.Equal(t, englishReply, reading.Text)
	assert.False(t, reading.IsFallback)
	assert.NotEmpty(t, reading.Practice)
	assert.Equal(t, "public, max-age=3600", response.Header.Get("Cache-Control"))
}

func TestFallbackTextIsServedWhileTheModelStalls(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	deployment.Model.SetScript(modeltest.Stall)
	replica := deployment.StartReplica()

	replica.StartJobs()
	apitest.WaitUntil(t, "the model is called", func() bool { return len(deployment.Model.ListRequests()) > 0 })

	response := requestReading(t, replica, 0, "hi")
	reading := apitest.DecodeJSON[api.Horoscope](response)
	assert.True(t, reading.IsFallback)
	assert.Contains(t, reading.Text, "गीता "+reading.VerseRef)
	assert.Equal(t, "public, max-age=3", response.Header.Get("Cache-Control"))
	assert.Equal(t, readingCount, deployment.CountRows("horoscopes"))
}

func TestFailingModelAlertsTheOperator(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	deployment.Model.SetScript(modeltest.FailWithStatus(http.StatusBadRequest))

	deployment.StartReplica().StartJobs()

	apitest.WaitUntil(t, "an alert is sent", func() bool { return deployment.Alerts.CountAlerts(alert.ModelFailing) == 1 })
}

func TestRunStopsCallingAFailingModel(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)

	publishReadings(t, deployment, modeltest.FailWithStatus(http.StatusBadRequest))

	assert.Less(t, len(deployment.Model.ListRequests()), 12)
	assert.Equal(t, readingCount, deployment.CountRows("horoscopes WHERE is_fallback"))
}

func TestNextRunReplacesOnlyFallbackText(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	// English text is rejected for the Hindi readings, which stay fallbacks.
	publishReadings(t, deployment, modeltest.ReplyWith(englishReply))

	publishReadings(t, deployment, modeltest.ReplyWith("आज का दिन शांत है।"))

	assert.Zero(t, deployment.CountRows("horoscopes WHERE is_fallback"))
	assert.Len(t, deployment.Model.ListRequests(), readingCount+readingCount/2)
}

func TestFrighteningModelTextIsNeverServed(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)

	publishReadings(t, deployment, modeltest.ReplyWith("Beware of an accident today."))

	assert.Equal(t, readingCount, deployment.CountRows("horoscopes WHERE is_fallback"))
}

func TestTwoReplicasAskTheModelOnceForEachReading(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	// Final Hindi readings leave the English ones, which the model's one reply suits.
	publishReadings(t, deployment, modeltest.ReplyWith("आज का दिन शांत है।"))
	deployment.Model.SetScript(modeltest.ReplyWith(englishReply))
	first, second := deployment.StartReplica(), deployment.StartReplica()

	first.StartJobs()
	second.StartJobs()
	apitest.WaitUntil(t, "no fallback is left", func() bool { return deployment.CountRows("horoscopes WHERE is_fallback") == 0 })

	assert.Len(t, deployment.Model.ListRequests(), readingCount+readingCount/2)
	assert.Equal(t, requestReading(t, first, 1, "en").Body, requestReading(t, second, 1, "en").Body)
}

func TestDateThatIsTodayNowhereGets404(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	publishReadings(t, deployment, modeltest.ReplyWith(englishReply))
	replica := deployment.StartReplica()

	requestReading(t, replica, -1, "en").RequireStatus(http.StatusOK)
	requestReading(t, replica, -2, "en").AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
	requestReading(t, replica, 2, "en").AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOldReadingsAreDeleted(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	failingScript := modeltest.FailWithStatus(http.StatusBadRequest)
	publishReadings(t, deployment, failingScript)
	deployment.ExecuteSQL("UPDATE horoscopes SET date = date - 10")

	publishReadings(t, deployment, failingScript)

	assert.Equal(t, readingCount, deployment.CountRows("horoscopes"))
}
