package assistant

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"math/rand/v2"
	"net/http"
	"strings"
	"time"

	"udaya/server/internal/config"
)

const (
	maxAttemptCount   = 3
	initialRetryDelay = 250 * time.Millisecond
	// Chunks are small and every open stream has its own connection, so small buffers save memory.
	connectionBufferSize   = 512
	maxIdleConnectionCount = 100
	idleConnectionTimeout  = 30 * time.Second
)

// ErrIdleTimeout means that the model sent no text for config.Assistant.IdleTimeout, retries included.
var ErrIdleTimeout = errors.New("the model sent no text within the idle timeout")

// transientError is a failure that another attempt may not meet.
type transientError struct{ error }

func (e transientError) Unwrap() error { return e.error }

// Client is a Provider for the OpenAI-compatible chat completions API of llama.cpp, vLLM and Ollama.
type Client struct {
	settings   config.Assistant
	httpClient *http.Client
}

// NewClient returns a Client for the server in settings.
func NewClient(settings config.Assistant) *Client {
	transport := &http.Transport{
		ReadBufferSize:      connectionBufferSize,
		WriteBufferSize:     connectionBufferSize,
		MaxIdleConnsPerHost: maxIdleConnectionCount,
		IdleConnTimeout:     idleConnectionTimeout,
		DisableCompression:  true,
	}
	return &Client{settings: settings, httpClient: &http.Client{Transport: transport}}
}

// StreamReply implements Provider. It retries transient failures until the first text is delivered.
func (c *Client) StreamReply(ctx context.Context, request Request, onText func(string) error) (Completion, error) {
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	idleTimer := time.AfterFunc(c.settings.IdleTimeout, func() { cancel(ErrIdleTimeout) })
	defer idleTimer.Stop()

	hasDeliveredText := false
	deliverText := func(text string) error {
		hasDeliveredText = true
		// No retry can follow, so the stream need not hold the history and the passages.
		request = Request{}
		// The time that a slow reader takes is not the model's.
		idleTimer.Stop()
		defer idleTimer.Reset(c.settings.IdleTimeout)
		return onText(text)
	}

	for attempt := 1; ; attempt++ {
		completion, err := c.requestCompletion(ctx, request, deliverText)
		if err == nil {
			return completion, nil
		}
		canRetry := !hasDeliveredText && attempt < maxAttemptCount && errors.As(err, new(transientError))
		if canRetry {
			waitBeforeRetry(ctx, attempt)
		}
		if ctx.Err() != nil {
			return Completion{}, context.Cause(ctx)
		}
		if !canRetry {
			return Completion{}, err
		}
	}
}

func (c *Client) encodeRequest(request Request) ([]byte, error) {
	type wireMessage struct {
		Role    Role   `json:"role"`
		Content string `json:"content"`
	}
	messages := []wireMessage{{Role: "system", Content: request.FormatSystemPrompt()}}
	for _, message := range request.Messages {
		messages = append(messages, wireMessage{Role: message.Role, Content: escapeControlTokens(message.Text)})
	}
	fields := map[string]any{}
	maps.Copy(fields, c.settings.ExtraFields)
	fields["model"] = c.settings.Model
	fields["messages"] = messages
	fields["stream"] = true
	fields["max_tokens"] = c.settings.MaxTokens
	return json.Marshal(fields)
}

func (c *Client) createHTTPRequest(ctx context.Context, request Request) (*http.Request, error) {
	body, err := c.encodeRequest(request)
	if err != nil {
		return nil, err
	}
	url := strings.TrimSuffix(c.settings.BaseURL, "/") + "/chat/completions"
	// The http.Request lives as long as the stream. MultiReader drops a reader that is exhausted, which frees
	// the prompt once it is sent.
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodPost, url, io.MultiReader(bytes.NewReader(body)))
	if err != nil {
		return nil, err
	}
	httpRequest.ContentLength = int64(len(body))
	httpRequest.Header.Set("Content-Type", "application/json")
	if c.settings.APIKey != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+c.settings.APIKey)
	}
	return httpRequest, nil
}

func (c *Client) requestCompletion(ctx context.Context, request Request, onText func(string) error) (Completion, error) {
	httpRequest, err := c.createHTTPRequest(ctx, request)
	if err != nil {
		return Completion{}, fmt.Errorf("create model request: %w", err)
	}
	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return Completion{}, transientError{fmt.Errorf("call model: %w", err)}
	}
	defer func() { _ = response.Body.Close() }()

	if response.StatusCode == http.StatusOK {
		return readStream(response.Body, onText)
	}
	// The body is left out of the error because model servers quote the prompt in it.
	err = fmt.Errorf("model answered HTTP %d", response.StatusCode)
	if response.StatusCode == http.StatusTooManyRequests || response.StatusCode >= http.StatusInternalServerError {
		err = transientError{err}
	}
	return Completion{}, err
}

// waitBeforeRetry applies exponential backoff with jitter. It returns early when ctx is cancelled.
func waitBeforeRetry(ctx context.Context, attempt int) {
	delay := initialRetryDelay << (attempt - 1)
	select {
	case <-time.After(delay + rand.N(delay)): //nolint:gosec // Jitter need not be unpredictable.
	case <-ctx.Done():
	}
}
