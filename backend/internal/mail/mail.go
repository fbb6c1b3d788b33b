// Package mail sends plain-text e-mail.
package mail

import (
	"context"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

// Message is one plain-text e-mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers a Message. Call it from a job, so that a failure is retried.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPConfig holds the SMTP settings.
type SMTPConfig struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587" validate:"min=1,max=65535"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls" validate:"oneof=starttls tls none"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty" validate:"email"`
}

// SMTPSender is a Sender that opens one SMTP connection per message.
type SMTPSender struct {
	Config SMTPConfig
}

// Send implements Sender.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	if err := outgoing.FromFormat("Tapshift", s.Config.From); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := outgoing.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(s.Config.Host, s.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, outgoing); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

func (s SMTPSender) buildClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(s.Config.Port)}
	switch s.Config.Security {
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if s.Config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(s.Config.Username), gomail.WithPassword(s.Config.Password))
	}
	return options
}
