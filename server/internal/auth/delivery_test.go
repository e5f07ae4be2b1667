package auth_test

import (
	"errors"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/app"
	"thumbstamp/server/internal/mail"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/smtptest"
)

// assertSharedAddressLimit checks that requests forwarded for different addresses of addressFormat have one limit.
func assertSharedAddressLimit(t *testing.T, server *apitest.Server, addressFormat string) {
	t.Helper()
	counts := apitest.CountStatuses(210, func(index int) apitest.Response {
		client := server.NewClient().WithHeader("X-Forwarded-For", fmt.Sprintf(addressFormat, index))
		return client.Post("/auth/code", api.SendSignInCodeJSONBody{Email: fmt.Sprintf("user%d@example.com", index)})
	})

	assert.Equal(t, 200, counts[http.StatusNoContent])
}

func TestSixthCodeInAnHourIsRateLimitedAcrossProcesses(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	for range 5 {
		requestCode(server)
	}

	postCode(server.StartPeer(), email).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestRetryAfterIsTheTimeUntilTheOldestCodeIsAnHourOld(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	for range 5 {
		requestCode(server)
		server.Clock.Advance(10 * time.Minute)
	}

	response := postCode(server, email)

	assert.InDelta(t, 10, response.GetRetryAfter().Minutes(), 1)
}

func TestUnsentCodesDoNotCountTowardTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.Mail.SetError(errors.New("connection refused"))
	for range 5 {
		postCode(server, email).RequireStatus(http.StatusServiceUnavailable)
	}

	server.Mail.SetError(nil)

	postCode(server, email).RequireStatus(http.StatusNoContent)
}

func TestForwardedHeaderDoesNotEvadeTheAddressLimit(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	assertSharedAddressLimit(t, server, "192.0.2.%d")
}

func TestMailFailureIsServiceUnavailable(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.Mail.SetError(errors.New("connection refused"))

	postCode(server, email).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestFailedResendKeepsThePreviousCode(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	code := requestCode(server)
	server.Mail.SetError(errors.New("connection refused"))

	postCode(server, email).RequireStatus(http.StatusServiceUnavailable)

	verifyCode(server, email, code).RequireStatus(http.StatusOK)
}

func TestUnknownMailboxIsAnInvalidEmail(t *testing.T) {
	t.Parallel()
	smtpConfig, _ := smtptest.Start(t)
	sender, err := mail.NewSMTPSender(smtpConfig)
	require.NoError(t, err)
	server := apitest.Start(t, func(dependencies *app.Dependencies) { dependencies.Mail = sender })

	body := postCode(server, smtptest.RejectedRecipient).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	assert.Equal(t, new("email"), body.Field)
}

func TestAddressesOfOneIPv6NetworkShareALimit(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, func(dependencies *app.Dependencies) { dependencies.Config.TrustedProxies = []string{"127.0.0.1"} })

	assertSharedAddressLimit(t, server, "2001:db8::%x")
}
