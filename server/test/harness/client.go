package harness

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
)

// Client talks to one instance, in the test's process or in another.
type Client struct {
	URL      string
	AdminURL string
	// Now is the clock of the instance.
	Now func() time.Time

	t           testing.TB
	environment *Environment
	http        *http.Client
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a Client on the system clock. The caller sets URL and AdminURL.
func NewClient(t testing.TB, environment *Environment) *Client {
	httpClient := &http.Client{Timeout: Timeout, Transport: &http.Transport{}}
	t.Cleanup(httpClient.CloseIdleConnections)
	return &Client{Now: time.Now, t: t, environment: environment, http: httpClient}
}

// Call sends a request without a token. body is nil, raw JSON as []byte, or a value to encode.
func (c *Client) Call(method, path string, body any) Response {
	c.t.Helper()
	return c.Do(c.NewRequest(method, c.URL+path, "", body))
}

// CallAdmin sends a request with the admin token to the admin listener.
func (c *Client) CallAdmin(method, path string, body any) Response {
	c.t.Helper()
	return c.Do(c.NewAdminRequest(method, path, body))
}

// NewAdminRequest returns the request that CallAdmin would send.
func (c *Client) NewAdminRequest(method, path string, body any) *http.Request {
	c.t.Helper()
	return c.NewRequest(method, c.AdminURL+path, c.environment.Variables["ADMIN_TOKEN"], body)
}

// NewRequest returns a JSON request whose headers the caller may change before Do. token may be empty.
func (c *Client) NewRequest(method, url, token string, body any) *http.Request {
	c.t.Helper()
	request, err := http.NewRequest(method, url, bytes.NewReader(encodeJSON(c.t, body)))
	require.NoError(c.t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	return request
}

// Do sends request and checks the response against the contract.
func (c *Client) Do(request *http.Request) Response {
	c.t.Helper()
	httpResponse, err := c.http.Do(request)
	require.NoError(c.t, err)
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)
	require.NoError(c.t, httpResponse.Body.Close())

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, t: c.t}
	require.NoError(c.t, GetContract(c.t).validateResponse(request, response), "%s %s", request.Method, request.URL.Path)
	return response
}

// RequireStatus fails the test unless the response has status.
func (r Response) RequireStatus(status int) {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %s", r.Body)
}

// RequireError fails the test unless the response is an error with status and code.
func (r Response) RequireError(status int, code api.ErrorCode) api.ErrorResponse {
	r.t.Helper()
	failure := Decode[api.ErrorResponse](r, status)
	require.Equal(r.t, code, failure.Code, failure.Message)
	return failure
}

// Decode requires status and returns the JSON body as T.
func Decode[T any](response Response, status int) T {
	response.t.Helper()
	response.RequireStatus(status)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

func encodeJSON(t testing.TB, value any) []byte {
	t.Helper()
	if raw, isRaw := value.([]byte); isRaw || value == nil {
		return raw
	}
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return encoded
}
