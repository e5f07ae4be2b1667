package mail_test

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/mail"
)

const (
	smtpUsername      = "mailer"
	smtpPassword      = "smtp-password"
	rejectedRecipient = "unknown@example.com"
)

type envelope struct {
	from, to string
	data     []byte
}

type smtpSession struct {
	received        chan<- envelope
	envelope        envelope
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
	s.envelope.from = from
	return nil
}

func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	if to == rejectedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "mailbox unavailable"}
	}
	s.envelope.to = to
	return nil
}

func (s *smtpSession) Data(reader io.Reader) (err error) {
	s.envelope.data, err = io.ReadAll(reader)
	s.received <- s.envelope
	return err
}

func (s *smtpSession) Reset()        {}
func (s *smtpSession) Logout() error { return nil }

// startSMTPServer returns the settings of a loopback server without TLS, and the messages that it accepts.
func startSMTPServer(t *testing.T) (mail.Config, chan envelope) {
	t.Helper()
	received := make(chan envelope, 32)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{received: received}, nil
	}))
	server.AllowInsecureAuth = true
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	return mail.Config{
		Host:     "127.0.0.1",
		Port:     listener.Addr().(*net.TCPAddr).Port,
		Username: smtpUsername,
		Password: smtpPassword,
		From:     "hello@thumbstamp.example",
		TLSMode:  "none",
	}, received
}
