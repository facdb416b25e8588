package alert

import (
	"context"
	"errors"
	"fmt"

	"github.com/wneessen/go-mail"

	"udaya/server/internal/config"
)

// SMTPSender sends alerts through the operator's relay.
type SMTPSender struct {
	client   *mail.Client
	settings config.SMTP
}

// NewSMTPSender validates settings without connecting.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	options := []mail.Option{mail.WithPort(settings.Port)}
	switch {
	case settings.Port == mail.DefaultPortSSL:
		options = append(options, mail.WithSSL())
	case !settings.RequireTLS:
		options = append(options, mail.WithTLSPolicy(mail.TLSOpportunistic))
	}
	if settings.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client for %s:%d: %w", settings.Host, settings.Port, err)
	}
	sender := &SMTPSender{client: client, settings: settings}
	if _, err := sender.createMessage(); err != nil {
		return nil, err
	}
	return sender, nil
}

// SendAlert implements Sender.
func (s *SMTPSender) SendAlert(ctx context.Context, subject, body string) error {
	message, err := s.createMessage()
	if err != nil {
		return err
	}
	message.Subject(subject)
	message.SetBodyString(mail.TypeTextPlain, body)
	return s.client.DialAndSendWithContext(ctx, message)
}

func (s *SMTPSender) createMessage() (*mail.Msg, error) {
	message := mail.NewMsg()
	if err := errors.Join(message.From(s.settings.From), message.To(s.settings.To...)); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM and SMTP_TO: %w", err)
	}
	return message, nil
}
