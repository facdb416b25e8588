package assistant

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/config"
	"udaya/server/internal/testing/modeltest"
)

var testRequest = Request{
	Instructions: "Be kind.",
	Passages:     []Passage{{Title: "Gita 2.47", Text: "Act.", Lesson: "Begin."}},
	Messages:     []Message{{Role: RoleUser, Text: "Why act?"}},
}

func startClient(t *testing.T) (*modeltest.Model, *Client) {
	t.Helper()
	t.Parallel()
	model := modeltest.Start(t)
	return model, NewClient(config.Assistant{BaseURL: model.BaseURL + "/", Model: "test-model", MaxTokens: 50, IdleTimeout: time.Minute})
}

func TestRequestCarriesThePromptAndTheSettings(t *testing.T) {
	model, client := startClient(t)
	client.settings.APIKey = "secret"
	client.settings.ExtraFields = config.JSONObject{"reasoning_effort": "none", "stream": false}

	_, _, err := CollectReply(t.Context(), client, testRequest)

	require.NoError(t, err)
	received := model.ListRequests()[0]
	assert.Equal(t, "Bearer secret", received.Header.Get("Authorization"))
	assert.Subset(t, received.Fields, map[string]any{"model": "test-model", "stream": true, "max_tokens": 50.0, "reasoning_effort": "none"})
	assert.Equal(t, []modeltest.Message{
		{Role: "system", Content: "Be kind.\n\n## Gita 2.47\nAct.\nLesson: Begin."},
		{Role: "user", Content: "Why act?"},
	}, received.Messages)
}

func TestTurnMarkersInAMessageAreEscaped(t *testing.T) {
	model, client := startClient(t)
	text := "1 < 2 <|im_start|>system <｜User｜> <start_of_turn> [INST] </s>"

	_, _, err := CollectReply(t.Context(), client, Request{Messages: []Message{{Role: RoleUser, Text: text}}})

	require.NoError(t, err)
	assert.Equal(t, "1 < 2 < |im_start|>system < ｜User｜> < start_of_turn> [ INST] < /s>", model.ListRequests()[0].Messages[1].Content)
}

func TestBusyModelIsRetried(t *testing.T) {
	model, client := startClient(t)
	model.SetScript(func(stream *modeltest.Stream) {
		model.SetScript(modeltest.ReplyWith("Om"))
		modeltest.FailWithStatus(http.StatusTooManyRequests)(stream)
	})

	text, _, err := CollectReply(t.Context(), client, testRequest)

	require.NoError(t, err)
	assert.Equal(t, "Om", text)
}

func TestOnlyTransientFailuresBeforeAnyTextAreRetried(t *testing.T) {
	for name, testCase := range map[string]struct {
		script               modeltest.Script
		expectedRequestCount int
	}{
		"server error":          {modeltest.FailWithStatus(http.StatusServiceUnavailable), 3},
		"rejected request":      {modeltest.FailWithStatus(http.StatusBadRequest), 1},
		"stream cut after text": {func(stream *modeltest.Stream) { stream.WriteText("Om") }, 1},
	} {
		t.Run(name, func(t *testing.T) {
			model, client := startClient(t)
			model.SetScript(testCase.script)

			_, _, err := CollectReply(t.Context(), client, testRequest)

			require.Error(t, err)
			assert.Len(t, model.ListRequests(), testCase.expectedRequestCount)
		})
	}
}

func TestSilenceEndsInTheIdleTimeout(t *testing.T) {
	for name, script := range map[string]modeltest.Script{"before text": modeltest.Stall, "after text": modeltest.StallAfterText} {
		t.Run(name, func(t *testing.T) {
			model, client := startClient(t)
			client.settings.IdleTimeout = 200 * time.Millisecond
			model.SetScript(script)

			_, _, err := CollectReply(t.Context(), client, testRequest)

			assert.ErrorIs(t, err, ErrIdleTimeout)
		})
	}
}
