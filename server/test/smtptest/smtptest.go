// Package smtptest runs a loopback SMTP server that requires authentication.
package smtptest

import (
	"crypto/tls"
	"io"
	"net"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/mail"
)

const (
	smtpUsername = "mailer"
	smtpPassword = "smtp-password"
)

// RejectedRecipient is the one address that the server refuses.
const RejectedRecipient = "unknown@example.com"

// Envelope is an accepted message.
type Envelope struct {
	From, To string
	Data     []byte
}

type smtpSession struct {
	received        chan<- Envelope
	envelope        Envelope
	isAuthenticated bool
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != smtpUsername || password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *smtpSession) Mail(from string, _ *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	s.envelope.From = from
	return nil
}

func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	if to == RejectedRecipient {
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "mailbox unavailable"}
	}
	s.envelope.To = to
	return nil
}

func (s *smtpSession) Data(reader io.Reader) (err error) {
	s.envelope.Data, err = io.ReadAll(reader)
	s.received <- s.envelope
	return err
}

func (s *smtpSession) Reset()        {}
func (s *smtpSession) Logout() error { return nil }

// Start runs a server without TLS until the test ends. It returns its settings and the messages that it accepts.
func Start(t testing.TB) (mail.Config, <-chan Envelope) {
	t.Helper()
	return StartWithTLS(t, "none", nil)
}

// StartWithTLS is Start for a value of SMTP_TLS.
func StartWithTLS(t testing.TB, tlsMode string, tlsConfig *tls.Config) (mail.Config, <-chan Envelope) {
	t.Helper()
	received := make(chan Envelope, 32)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{received: received}, nil
	}))
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	switch tlsMode {
	case "starttls":
		server.TLSConfig = tlsConfig
	case "implicit":
		listener = tls.NewListener(listener, tlsConfig)
	default:
		server.AllowInsecureAuth = true
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	return mail.Config{
		Host:     "127.0.0.1",
		Port:     listener.Addr().(*net.TCPAddr).Port,
		Username: smtpUsername,
		Password: smtpPassword,
		From:     "hello@thumbstamp.example",
		TLSMode:  tlsMode,
	}, received
}
