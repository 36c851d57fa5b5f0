// Package mail sends plain-text mail to the platform's review address.
package mail

import (
	"context"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

// Mailer delivers mail to the platform's review address.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// Message is a plain-text mail.
type Message struct {
	Subject string
	Body    string
}

// TLSMode selects how the SMTP connection is encrypted.
type TLSMode string

// The values of TLSMode.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "implicit"
	TLSModeNone     TLSMode = "none"
)

// SMTPConfig names a mail relay and the addresses of every message. An empty
// Username means that the relay needs no authentication.
type SMTPConfig struct {
	Host     string
	Port     int
	TLSMode  TLSMode
	Username string
	Password string
	From     string
	To       string
}

// SMTPMailer is a Mailer that opens one SMTP connection for each message.
type SMTPMailer struct {
	client *gomail.Client
	from   string
	to     string
}

// NewSMTPMailer returns an SMTPMailer. It opens no connection.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(config.Port)}
	switch config.TLSMode {
	case TLSModeStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, from: config.From, to: config.To}, nil
}

// Send implements Mailer.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	encoded := gomail.NewMsg()
	if err := encoded.From(m.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := encoded.To(m.to); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	encoded.Subject(message.Subject)
	encoded.SetBodyString(gomail.TypeTextPlain, message.Body)

	if err := m.client.DialAndSendWithContext(ctx, encoded); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
