package blackbox

import (
	"fmt"
	"net/http"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/app"
	"wattkeep/server/internal/config"
	"wattkeep/server/test/harness"
)

func TestCodeAllows5Attempts(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	for failureCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		code := server.RequestCode(ownerEmail)
		for range failureCount {
			requireCodeInvalid(server.VerifyCode(ownerEmail, wrongCode))
		}
		server.VerifyCode(ownerEmail, code).RequireStatus(expectedStatus)
	}
}

func TestAddressGets5CodesIn15MinutesAcrossRestarts(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	for range 5 {
		server.RequestCode(ownerEmail)
	}
	server.Clock.Advance(5 * time.Minute)
	server.Restart()

	refusal := server.Call(http.MethodPost, "/auth/request-code", api.CodeRequest{Email: "OWNER@example.com"})
	requireRateLimited(refusal)
	assert.Equal(t, "600", refusal.Header.Get("Retry-After"))

	server.Clock.Advance(10 * time.Minute)
	assert.Equal(t, ownerEmail, server.SignIn(ownerEmail).Email)
}

func TestParallelRequestsCannotExceedTheCodeLimit(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	statuses := collectStatuses(12, func(int) harness.Response {
		return server.Call(http.MethodPost, "/auth/request-code", api.CodeRequest{Email: ownerEmail})
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 7}, statuses)
}

func TestOneIPAddressGets20FailuresADayAndLocksNoOtherOut(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, trustLoopbackProxy)
	fail20Attempts(server, "192.0.2.1")
	code := server.RequestCode(ownerEmail)

	for range 5 {
		requireRateLimited(verifyFrom(server, "192.0.2.1", code))
	}
	verifyFrom(server, "192.0.2.2", code).RequireStatus(http.StatusOK)

	server.RestartAfter(24 * time.Hour)
	verifyFrom(server, "192.0.2.1", server.RequestCode(ownerEmail)).RequireStatus(http.StatusOK)
}

func TestAddressGets100FailuresADayInAll(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, trustLoopbackProxy)
	for index := range 5 {
		fail20Attempts(server, fmt.Sprintf("192.0.2.%d", index+1))
	}

	requireRateLimited(verifyFrom(server, "192.0.2.99", server.RequestCode(ownerEmail)))
}

func TestSuccessfulSignInsAreNotFailures(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	for range 25 {
		server.SignIn(ownerEmail)
		server.Clock.Advance(15 * time.Minute)
	}

	assert.Equal(t, 25, server.CountRows(t, "sessions"))
}

func TestSignInRequestsAreLimitedPerIPAddressWhateverTheClientForwards(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, func(options *app.Options) { options.Config.AuthRateLimit = 2 })
	requireCodeInvalid(verifyFrom(server, "192.0.2.1", wrongCode))
	requireCodeInvalid(verifyFrom(server, "192.0.2.2", wrongCode))

	refusal := verifyFrom(server, "192.0.2.3", wrongCode)

	requireRateLimited(refusal)
	assert.NotEmpty(t, refusal.Header.Get("Retry-After"))
	server.Call(http.MethodGet, "/healthz", nil).RequireStatus(http.StatusNoContent)
}

func trustLoopbackProxy(options *app.Options) {
	options.Config.TrustedProxies = []config.IPRange{{Prefix: netip.MustParsePrefix("127.0.0.1/32")}}
}

func verifyFrom(server *harness.Server, clientIP, code string) harness.Response {
	request := server.NewRequest(http.MethodPost, server.URL+"/auth/verify", "", api.CodeVerification{Email: ownerEmail, Code: code})
	request.Header.Set("X-Forwarded-For", clientIP)
	return server.Do(request)
}

func fail20Attempts(server *harness.Server, clientIP string) {
	for range 4 {
		server.RequestCode(ownerEmail)
		for range 5 {
			requireCodeInvalid(verifyFrom(server, clientIP, wrongCode))
		}
	}
	server.Clock.Advance(15 * time.Minute)
}

func requireRateLimited(response harness.Response) {
	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
