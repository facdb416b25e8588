package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/api"
)

// Without keep-alive, no idle connection delays a replica's shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// Client calls one replica.
type Client struct {
	// Header is sent with every request.
	Header http.Header

	t       testing.TB
	baseURL string
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewAnonymousClient returns a client that sends no credential.
func (r *Replica) NewAnonymousClient(t testing.TB) *Client {
	return &Client{Header: http.Header{}, t: t, baseURL: r.URL}
}

// NewInstall returns a client with a new install ID.
func (r *Replica) NewInstall(t testing.TB) *Client {
	client := r.NewAnonymousClient(t)
	client.Header.Set("X-Install-Id", uuid.NewString())
	return client
}

// SwitchReplica returns the same install as a client of replica.
func (c *Client) SwitchReplica(replica *Replica) *Client {
	return &Client{Header: c.Header.Clone(), t: c.t, baseURL: replica.URL}
}

// SendRequest sends body as JSON, unless it is nil or an io.Reader, and reads the whole response.
func (c *Client) SendRequest(method, path string, body any) Response {
	c.t.Helper()
	return readResponse(c.t, c.startRequest(method, path, body)) //nolint:bodyclose // readResponse closes it.
}

// GetStatus returns the result of GET /install/status.
func (c *Client) GetStatus() api.InstallStatus {
	c.t.Helper()
	return DecodeJSON[api.InstallStatus](c.SendRequest(http.MethodGet, "/install/status", nil))
}

// GetRemainingCount returns the remaining messages of a free install.
func (c *Client) GetRemainingCount() int {
	c.t.Helper()
	remainingCount := c.GetStatus().RemainingMessageCount
	require.NotNil(c.t, remainingCount)
	return *remainingCount
}

// CreateToken returns a session token.
func (c *Client) CreateToken() string {
	c.t.Helper()
	return DecodeJSON[api.Session](c.SendRequest(http.MethodPost, "/install/session", nil)).Token
}

// SubmitReceipt calls POST /subscription/receipt.
func (c *Client) SubmitReceipt(store api.Store, receipt string) Response {
	c.t.Helper()
	return c.SendRequest(http.MethodPost, "/subscription/receipt", api.ReceiptRequest{Store: store, Receipt: receipt})
}

func (c *Client) startRequest(method, path string, body any) *http.Response {
	c.t.Helper()
	reader, isReader := body.(io.Reader)
	if body != nil && !isReader {
		data, err := json.Marshal(body)
		require.NoError(c.t, err)
		// MultiReader frees data once it is sent, so that an open stream holds none of it.
		reader = io.MultiReader(bytes.NewReader(data))
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, reader)
	require.NoError(c.t, err)
	request.Header = c.Header.Clone()
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	response, err := httpClient.Do(request)
	require.NoError(c.t, err)
	return response
}

func readResponse(t testing.TB, response *http.Response) Response {
	t.Helper()
	defer func() { _ = response.Body.Close() }()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: body, t: t}
}

// DecodeJSON requires status 200 and decodes the body.
func DecodeJSON[T any](response Response) T {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireStatus ends the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.300s", r.Body)
}

// AssertError checks that the response is the API's Error object.
func (r Response) AssertError(expectedStatus int, expectedCode api.ErrorCode) {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var body api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	assert.Equal(r.t, expectedCode, body.Code)
	assert.NotEmpty(r.t, body.Message)
}
