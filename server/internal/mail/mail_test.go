package mail_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
	"golang.org/x/sync/errgroup"

	"thumbstamp/server/internal/mail"
	"thumbstamp/server/test/smtptest"
)

func createSender(t *testing.T, config mail.Config) *mail.SMTPSender {
	t.Helper()
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)
	return sender
}

func TestSendSignInCodeAddressesTheEnvelope(t *testing.T) {
	t.Parallel()
	config, received := smtptest.Start(t)

	require.NoError(t, createSender(t, config).SendSignInCode(t.Context(), "ana@example.com", "042917"))

	actual := <-received
	assert.Equal(t, "hello@thumbstamp.example", actual.From)
	assert.Equal(t, "ana@example.com", actual.To)
}

func TestSendSignInCodePutsTheCodeInSubjectTextAndHTML(t *testing.T) {
	t.Parallel()
	config, received := smtptest.Start(t)

	require.NoError(t, createSender(t, config).SendSignInCode(t.Context(), "ana@example.com", "042917"))

	message, err := gomail.EMLToMsgFromReader(bytes.NewReader((<-received).Data))
	require.NoError(t, err)
	assert.Equal(t, []string{"042917 is your Thumbstamp code"}, message.GetGenHeader(gomail.HeaderSubject))
	var contentTypes []gomail.ContentType
	for _, part := range message.GetParts() {
		content, err := part.GetContent()
		require.NoError(t, err)
		assert.Contains(t, string(content), "042917")
		contentTypes = append(contentTypes, part.GetContentType())
	}
	assert.Equal(t, []gomail.ContentType{gomail.TypeTextPlain, gomail.TypeTextHTML}, contentTypes)
}

func TestSendSignInCodeSupportsConcurrentCalls(t *testing.T) {
	t.Parallel()
	config, received := smtptest.Start(t)
	sender := createSender(t, config)

	var group errgroup.Group
	for range 10 {
		group.Go(func() error { return sender.SendSignInCode(t.Context(), "ana@example.com", "042917") })
	}

	require.NoError(t, group.Wait())
	assert.Len(t, received, 10)
}

func TestSendSignInCodeReportsRejectedCredentials(t *testing.T) {
	t.Parallel()
	config, _ := smtptest.Start(t)
	config.Password = "incorrect"

	err := createSender(t, config).SendSignInCode(t.Context(), "ana@example.com", "042917")

	assert.ErrorContains(t, err, "535")
}

func TestSendSignInCodeReportsRejectedRecipientWithoutTheCode(t *testing.T) {
	t.Parallel()
	config, _ := smtptest.Start(t)

	err := createSender(t, config).SendSignInCode(t.Context(), smtptest.RejectedRecipient, "042917")

	require.ErrorContains(t, err, "mailbox unavailable")
	assert.NotContains(t, err.Error(), "042917")
}

func TestSendSignInCodeKeepsTheAddressOutOfItsError(t *testing.T) {
	t.Parallel()
	config, _ := smtptest.Start(t)

	err := createSender(t, config).SendSignInCode(t.Context(), smtptest.RejectedRecipient, "042917")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), smtptest.RejectedRecipient)
}

func TestSendSignInCodeRejectsHeadersInTheAddress(t *testing.T) {
	t.Parallel()
	config, received := smtptest.Start(t)

	err := createSender(t, config).SendSignInCode(t.Context(), "ana@example.com\r\nBcc: ben@example.com", "042917")

	require.Error(t, err)
	assert.Empty(t, received)
}

func TestSendSignInCodeRequiresSTARTTLS(t *testing.T) {
	t.Parallel()
	config, received := smtptest.Start(t)
	config.TLSMode = "starttls"

	err := createSender(t, config).SendSignInCode(t.Context(), "ana@example.com", "042917")

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, received)
}

func TestNewSMTPSenderNamesTheInvalidVariable(t *testing.T) {
	t.Parallel()
	for variable, config := range map[string]mail.Config{
		"SMTP_FROM": {Host: "127.0.0.1", Port: 587, From: "no address", TLSMode: "starttls"},
		"SMTP_TLS":  {Host: "127.0.0.1", Port: 587, From: "a@example.com", TLSMode: "yes"},
		"SMTP_PORT": {Host: "127.0.0.1", Port: 70000, From: "a@example.com", TLSMode: "starttls"},
	} {
		_, err := mail.NewSMTPSender(config)

		assert.ErrorContains(t, err, variable)
	}
}
