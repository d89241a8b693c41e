package blackbox

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

func TestAddressIsTrimmedAndLowercased(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	first, second := server.SignIn("owner@example.com"), server.SignIn(" Owner@Example.com ")

	assert.Equal(t, first.User, second.User)
}

func TestAddressesThatDifferByAnAccentAreDifferentAccounts(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	accented := server.SignIn(guestEmail)
	require.NoError(t, server.DB.Exec("UPDATE users SET email = 'öwner@example.com'").Error)

	assert.NotEqual(t, accented.ID, server.SignIn(ownerEmail).ID)
}

func TestMalformedAddressIsRefusedByField(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	for _, email := range []string{
		"", "owner", "owner@", "owner@example", "a b@example.com", "Owner <owner@example.com>",
		"owner@example.com\r\nBcc: guest@example.com", "a@example.com,b@example.com", strings.Repeat("a", 250) + "@example.com",
	} {
		response := server.Call(http.MethodPost, "/auth/request-code", api.CodeRequest{Email: email})
		assert.Contains(t, *response.RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed).Fields, "email", email)
	}
}

func TestCodeIsAcceptedWithSpaces(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	code := server.RequestCode(ownerEmail)

	server.VerifyCode(ownerEmail, " "+code[:3]+" "+code[3:]+"\n").RequireStatus(http.StatusOK)
}

func TestCodeIsStoredOnlyAsAHash(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	code := server.RequestCode(ownerEmail)

	var hash string
	require.NoError(t, server.DB.Raw("SELECT code_hash FROM sign_in_codes").Scan(&hash).Error)

	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(hash), []byte(code)))
}

func TestUserAppearsOnlyOnAVerifiedCode(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	code := server.RequestCode(ownerEmail)
	requireCodeInvalid(server.VerifyCode(ownerEmail, wrongCode))
	assert.Zero(t, server.CountRows(t, "users"))

	server.VerifyCode(ownerEmail, code).RequireStatus(http.StatusOK)
	assert.Equal(t, 1, server.CountRows(t, "users"))
}

func TestCodeExpiresAfter10Minutes(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	ownerCode, guestCode := server.RequestCode(ownerEmail), server.RequestCode(guestEmail)

	server.Clock.Advance(10*time.Minute - time.Second)
	server.VerifyCode(ownerEmail, ownerCode).RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Second)
	requireCodeInvalid(server.VerifyCode(guestEmail, guestCode))
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	code := server.RequestCode(ownerEmail)
	server.VerifyCode(ownerEmail, code).RequireStatus(http.StatusOK)

	requireCodeInvalid(server.VerifyCode(ownerEmail, code))
}

func TestCodeWorksOnlyForItsAddress(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	requireCodeInvalid(server.VerifyCode(ownerEmail, server.RequestCode(guestEmail)))
}

func TestOneOf20ParallelVerificationsSucceeds(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	code := server.RequestCode(ownerEmail)

	statuses := collectStatuses(20, func(int) harness.Response { return server.VerifyCode(ownerEmail, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 19}, statuses)
	assert.Equal(t, 1, server.CountRows(t, "sessions"))
}

// wrongCode has seven digits, so it never equals a real code by chance.
const wrongCode = "0000000"

func requireCodeInvalid(response harness.Response) {
	response.RequireError(http.StatusBadRequest, api.ErrorCodeCodeInvalid)
}

// collectStatuses sends requestCount requests in parallel and counts the responses by status.
func collectStatuses(requestCount int, send func(index int) harness.Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { statuses[index] = send(index).Status })
	}
	requests.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
