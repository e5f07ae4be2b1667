package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/app"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
)

const email = "ana@example.com"

func postCode(server *apitest.Server, address string) apitest.Response {
	return server.NewClient().Post("/auth/code", api.SendSignInCodeJSONBody{Email: address})
}

func requestCode(server *apitest.Server) string {
	postCode(server, email).RequireStatus(http.StatusNoContent)
	return server.Mail.LastCode(email)
}

func verifyCode(server *apitest.Server, address, code string) apitest.Response {
	return server.NewClient().Post("/auth/verify", api.VerifySignInCodeJSONBody{Email: address, Code: code})
}

func TestSignInCreatesStarterAccount(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.NewClient()

	client.Token = apitest.Decode[api.Session](verifyCode(server, email, requestCode(server)), http.StatusOK).Token

	account := apitest.Decode[api.User](client.Get("/me"), http.StatusOK)
	assert.Equal(t, email, account.Email)
	assert.Equal(t, api.PlanIDStarter, account.Plan)
}

func TestEmailAsTypedReachesTheSameAccount(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	first := apitest.Decode[api.Session](verifyCode(server, email, requestCode(server)), http.StatusOK)

	postCode(server, " Ana@Example.COM ").RequireStatus(http.StatusNoContent)
	second := apitest.Decode[api.Session](verifyCode(server, "ANA@example.com\u200b", server.Mail.LastCode(email)), http.StatusOK)

	assert.Equal(t, first.User.ID, second.User.ID)
}

func TestPastedCodeWithSpacesIsAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	code := requestCode(server)

	verifyCode(server, email, code[:3]+" "+code[3:]+"\n").RequireStatus(http.StatusOK)
}

func TestCodeTypedWithArabicDigitsIsAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	code := strings.Map(func(digit rune) rune { return digit - '0' + '\u0660' }, requestCode(server))

	verifyCode(server, email, code).RequireStatus(http.StatusOK)
}

func TestZeroWidthCharactersInsideAnEmailAreIgnored(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	postCode(server, "ana\u200e@example\u200b.com").RequireStatus(http.StatusNoContent)

	assert.NotEmpty(t, server.Mail.LastCode(email))
}

func TestMalformedEmailIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	for _, address := range []string{
		"", "ana", "ana@example", "Ana <ana@example.com>", "ana@example.com\r\nBcc: b@example.com", "a\x00@example.com",
		"ana\u00a0lee@example.com", "ana@[192.0.2.1]", "ana@example.com?", "ana\u0085lee@example.com",
	} {
		body := postCode(server, address).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		assert.Equal(t, new("email"), body.Field)
	}
}

func TestCodeIsSingleUseUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	code := requestCode(server)

	counts := apitest.CountStatuses(4, func(int) apitest.Response { return verifyCode(server, email, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 3}, counts)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	code := requestCode(server)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, email, code).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	for wrongAttemptCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnauthorized} {
		code := requestCode(server)
		for range wrongAttemptCount {
			verifyCode(server, email, "wrong").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCode)
		}
		verifyCode(server, email, code).RequireStatus(expectedStatus)
	}
}

func TestNewCodeResetsTheAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	requestCode(server)
	apitest.CountStatuses(5, func(int) apitest.Response { return verifyCode(server, email, "wrong") })

	verifyCode(server, email, requestCode(server)).RequireStatus(http.StatusOK)
}

func TestSignOutRevokesTheToken(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	client.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	client.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSessionExpires(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)

	server.Clock.Advance(91 * 24 * time.Hour)

	client.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestTokenSignedWithAnotherSecretIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	peer := server.StartPeer(func(dependencies *app.Dependencies) { dependencies.Config.SessionSecret += "-rotated" })

	response := server.CreateUser(plan.Starter).WithBaseURL(peer.URL).Get("/me")

	response.RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestPurgeKeepsOnlyUnexpiredSessions(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.CreateUser(plan.Starter)
	server.Clock.Advance(91 * 24 * time.Hour)
	current := server.CreateUser(plan.Starter)

	require.NoError(t, server.Auth.PurgeExpired(t.Context()))

	var userIDs []uuid.UUID
	require.NoError(t, server.DB.Table("sessions").Pluck("user_id", &userIDs).Error)
	assert.Equal(t, []uuid.UUID{current.User.ID}, userIDs)
}
