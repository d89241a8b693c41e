package harness

import (
	"crypto/rand"
	"net/http"
	"regexp"
	"strings"

	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// User is one session of an account.
type User struct {
	api.User
	Token string

	client *Client
}

// RequestCode requests a sign-in code for email and returns it from the inbox.
func (c *Client) RequestCode(email string) string {
	c.t.Helper()
	c.Call(http.MethodPost, "/auth/request-code", api.CodeRequest{Email: email}).RequireStatus(http.StatusNoContent)
	code := codePattern.FindString(c.environment.Inbox.Take(strings.ToLower(strings.TrimSpace(email))).Text)
	require.NotEmpty(c.t, code)
	return code
}

// VerifyCode presents code for email.
func (c *Client) VerifyCode(email, code string) Response {
	c.t.Helper()
	return c.Call(http.MethodPost, "/auth/verify", api.CodeVerification{Email: email, Code: code})
}

// SignIn starts a new session for email.
func (c *Client) SignIn(email string) *User {
	c.t.Helper()
	result := Decode[api.SignInResult](c.VerifyCode(email, c.RequestCode(email)), http.StatusOK)
	return &User{User: result.User, Token: result.Token, client: c}
}

// WithClient returns the same session on the instance of client.
func (u *User) WithClient(client *Client) *User {
	return &User{User: u.User, Token: u.Token, client: client}
}

// Call sends a request with the session's token.
func (u *User) Call(method, path string, body any) Response {
	u.client.t.Helper()
	return u.client.Do(u.client.NewRequest(method, u.client.URL+path, u.Token, body))
}

// ListStations returns the user's stations.
func (u *User) ListStations() []api.Station {
	u.client.t.Helper()
	return Decode[api.StationList](u.Call(http.MethodGet, "/stations", nil), http.StatusOK).Stations
}

// Claim presents claimSecret for serial, with the name Cabin and the time zone UTC.
func (u *User) Claim(serial, claimSecret string) Response {
	u.client.t.Helper()
	return u.Call(http.MethodPost, "/stations", api.StationClaim{
		Serial: serial, ClaimSecret: claimSecret, Name: "Cabin", TimeZone: "UTC",
	})
}

// AddStation provisions, connects and claims a unit of model.
func (u *User) AddStation(model string) *Station {
	u.client.t.Helper()
	added := u.client.Provision(model)
	added.Dial(u.client)
	added.ID = Decode[api.Station](u.Claim(added.Serial, added.ReportClaimSecret()), http.StatusCreated).ID
	return added
}

// NewClaimSecret returns a random claim secret.
func NewClaimSecret() string {
	return rand.Text()
}
