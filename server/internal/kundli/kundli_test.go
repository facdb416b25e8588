package kundli_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"udaya/server/api"
	"udaya/server/internal/testing/apitest"
	"udaya/server/internal/testing/modeltest"
)

const (
	dailyLimit = 10
	modelReply = "You bring warmth to a room."
)

// createRequest returns a chart with Simha rising and every graha in Vrishabha, in Rohini.
func createRequest() api.KundliRequest {
	chart := api.KundliChart{AscendantIndex: new(5), MoonSignIndex: 2, NakshatraIndex: 4}
	for _, id := range []api.GrahaPositionID{"sun", "moon", "mars", "mercury", "jupiter", "venus", "saturn", "rahu", "ketu"} {
		chart.Grahas = append(chart.Grahas, api.GrahaPosition{ID: id, Longitude: 45})
	}
	return api.KundliRequest{
		BirthDetailsID: uuid.New(),
		BirthDate:      types.Date{Time: time.Date(1991, time.March, 14, 0, 0, 0, 0, time.UTC)},
		BirthTime:      new("16:35"),
		TimeZone:       "Asia/Kolkata",
		Language:       api.LanguageEn,
		Chart:          chart,
	}
}

func createRequestWithoutTime() api.KundliRequest {
	request := createRequest()
	request.BirthTime, request.Chart.AscendantIndex = nil, nil
	return request
}

func startDeployment(t *testing.T, overrides ...map[string]string) (*apitest.Deployment, *apitest.Client) {
	t.Helper()
	t.Parallel()
	deployment := apitest.NewDeployment(t, overrides...)
	deployment.Model.SetScript(modeltest.ReplyWith(modelReply))
	return deployment, deployment.StartReplica().NewInstall(t)
}

func requestInsights(client *apitest.Client, request api.KundliRequest) apitest.Response {
	return client.SendRequest(http.MethodPost, "/kundli", request)
}

func getPrompt(deployment *apitest.Deployment) string {
	messages := deployment.Model.ListRequests()[0].Messages
	return messages[0].Content + "\n" + messages[1].Content
}

func TestResultNamesTheChartAndHoldsTheModelsText(t *testing.T) {
	_, client := startDeployment(t)
	request := createRequest()

	result := apitest.DecodeJSON[api.KundliResult](requestInsights(client, request))

	assert.Equal(t, api.KundliResult{
		BirthDetailsID: request.BirthDetailsID,
		Ascendant:      new("Simha"),
		MoonSign:       "Vrishabha",
		Nakshatra:      "Rohini",
		Houses:         []int{5, 6, 7, 8, 9, 10, 11, 12, 1, 2, 3, 4},
		Insights:       modelReply,
		ComputedAt:     result.ComputedAt,
	}, result)
}

func TestModelGetsNotesAndPositionsButNoBirthDetails(t *testing.T) {
	deployment, client := startDeployment(t)

	requestInsights(client, createRequest()).RequireStatus(http.StatusOK)

	prompt := getPrompt(deployment)
	for _, expectedText := range []string{"With Simha rising", "With the Moon in Vrishabha", "Rohini, the", "mars: Vrishabha, house 10"} {
		assert.Contains(t, prompt, expectedText)
	}
	assert.NotRegexp(t, "1991|16:35|Kolkata", prompt)
}

func TestHindiRequestGetsHindiNotesAndNames(t *testing.T) {
	deployment, client := startDeployment(t)
	deployment.Model.SetScript(modeltest.ReplyWith("आपका मन स्थिर है।"))
	request := createRequest()
	request.Language = api.LanguageHi

	result := apitest.DecodeJSON[api.KundliResult](requestInsights(client, request))

	assert.Equal(t, "रोहिणी", result.Nakshatra)
	assert.Contains(t, getPrompt(deployment), "सिंह लग्न")
}

func TestChartWithoutATimeHasNoAscendantOrHouses(t *testing.T) {
	deployment, client := startDeployment(t)

	result := apitest.DecodeJSON[api.KundliResult](requestInsights(client, createRequestWithoutTime()))

	assert.Nil(t, result.Ascendant)
	assert.Equal(t, []int{}, result.Houses)
	assert.NotContains(t, getPrompt(deployment), "rising")
}

func TestModelGetsBothNotesWhenTheMoonChangedSign(t *testing.T) {
	deployment, client := startDeployment(t)
	request := createRequestWithoutTime()
	request.Chart.OtherMoonSignIndexes = []int{3}

	requestInsights(client, request).RequireStatus(http.StatusOK)

	assert.Contains(t, getPrompt(deployment), "the Moon was in Vrishabha or Mithuna")
	assert.Contains(t, getPrompt(deployment), "With the Moon in Mithuna")
}

func TestDailyLimitIsPerInstallAcrossReplicas(t *testing.T) {
	deployment, client := startDeployment(t)
	otherReplica := deployment.StartReplica()
	for range dailyLimit {
		requestInsights(client, createRequest()).RequireStatus(http.StatusOK)
	}

	requestInsights(client.SwitchReplica(otherReplica), createRequest()).AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	requestInsights(otherReplica.NewInstall(t), createRequest()).RequireStatus(http.StatusOK)
}

func TestInsightsUseNoChatQuota(t *testing.T) {
	_, client := startDeployment(t)
	initialCount := client.GetRemainingCount()

	requestInsights(client, createRequest()).RequireStatus(http.StatusOK)

	assert.Equal(t, initialCount, client.GetRemainingCount())
}

func TestFailedOrRejectedTextGets503AndCostsNothing(t *testing.T) {
	deployment, client := startDeployment(t)

	for _, script := range []modeltest.Script{modeltest.FailWithStatus(http.StatusBadRequest), modeltest.ReplyWith("An early death.")} {
		deployment.Model.SetScript(script)

		requestInsights(client, createRequest()).AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	}
	assert.Zero(t, deployment.CountRows("daily_counters WHERE use_count > 0"))
}

func TestSpentBudgetGets503(t *testing.T) {
	deployment, client := startDeployment(t, map[string]string{"DAILY_FREE_MESSAGE_BUDGET": "1"})
	requestInsights(client, createRequest()).RequireStatus(http.StatusOK)

	requestInsights(client, createRequest()).AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	assert.Zero(t, deployment.CountRows("daily_counters WHERE use_count > 1"))
}

func TestInvalidBirthGets400(t *testing.T) {
	deployment, client := startDeployment(t)

	for _, invalidate := range []func(request *api.KundliRequest){
		func(request *api.KundliRequest) { request.BirthDate.Time = time.Now().AddDate(0, 0, 3) },
		func(request *api.KundliRequest) { request.BirthDate.Time = request.BirthDate.AddDate(-91, 0, 0) },
		func(request *api.KundliRequest) { request.BirthTime = nil },
		func(request *api.KundliRequest) { request.TimeZone = "Jaipur" },
		func(request *api.KundliRequest) { request.Chart.AscendantIndex = new(13) },
		func(request *api.KundliRequest) { request.Chart.OtherNakshatraIndexes = []int{28} },
	} {
		request := createRequest()
		invalidate(&request)

		requestInsights(client, request).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
	assert.Empty(t, deployment.Model.ListRequests())
}
