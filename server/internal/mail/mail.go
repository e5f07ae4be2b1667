// Package mail sends sign-in codes over SMTP.
package mail

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	netmail "net/mail"
	"slices"
	"strings"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const sendTimeout = 10 * time.Second

// ErrUnknownRecipient reports that the address's mailbox or domain does not exist.
var ErrUnknownRecipient = errors.New("unknown recipient")

// unknownRecipientCodes are the enhanced status codes (RFC 3463, RFC 7505) that blame the recipient's address. A
// plain 550 can also mean that the relay refuses this server.
var unknownRecipientCodes = []string{"5.1.1", "5.1.2", "5.1.3", "5.1.10"}

var (
	//go:embed templates
	templateFiles embed.FS

	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/sign_in_code.txt"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/sign_in_code.html"))
)

// Sender delivers the product's email.
type Sender interface {
	SendSignInCode(ctx context.Context, email, code string) error
}

// Config holds the SMTP settings.
type Config struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// From is an address with an optional display name.
	From string `env:"SMTP_FROM,notEmpty"`
	// TLSMode is "starttls", "implicit" (port 465) or "none" (a local relay).
	TLSMode string `env:"SMTP_TLS" envDefault:"starttls"`
}

// SMTPSender is a Sender that opens one SMTP connection per message.
type SMTPSender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPSender validates config without connecting to the server.
func NewSMTPSender(config Config) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM %q: %w", config.From, err)
	}
	if from.Name == "" {
		from.Name = "Thumbstamp"
	}

	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(sendTimeout)}
	switch config.TLSMode {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "implicit":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_TLS %q is not one of starttls, implicit, none", config.TLSMode)
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthPlain, gomail.SMTPAuthLogin),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password),
		)
	}

	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create client for SMTP_HOST %q and SMTP_PORT %d: %w", config.Host, config.Port, err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

// SendSignInCode sends code to email as a text and HTML message.
func (s *SMTPSender) SendSignInCode(ctx context.Context, email, code string) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.FromMailAddress(s.from)
	if err := message.To(email); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	// A leading code is readable in a notification and is offered by keyboard autofill.
	message.Subject(code + " is your Thumbstamp code")
	message.SetGenHeader("Auto-Submitted", "auto-generated")

	data := struct{ Code string }{code}
	if err := message.SetBodyTextTemplate(textTemplate, data); err != nil {
		return fmt.Errorf("render text body: %w", err)
	}
	if err := message.AddAlternativeHTMLTemplate(htmlTemplate, data); err != nil {
		return fmt.Errorf("render HTML body: %w", err)
	}

	if err := s.client.DialAndSendWithContext(ctx, message); err != nil {
		return convertSendError(err, email)
	}
	return nil
}

// convertSendError removes the recipient's address from err, which is logged.
func convertSendError(err error, email string) error {
	description := strings.ReplaceAll(err.Error(), email, "[recipient]")
	if sendErr, ok := errors.AsType[*gomail.SendError](err); ok && slices.Contains(unknownRecipientCodes, sendErr.EnhancedStatusCode()) {
		return fmt.Errorf("send sign-in code: %w: %s", ErrUnknownRecipient, description)
	}
	return fmt.Errorf("send sign-in code: %s", description)
}
