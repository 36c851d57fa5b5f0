package fakes

import (
	"context"
	"log/slog"

	"klover/server/internal/mail"
)

// Mailer is a mail.Mailer that logs each message.
type Mailer struct {
	Logger *slog.Logger
}

// Send implements mail.Mailer.
func (m Mailer) Send(ctx context.Context, message mail.Message) error {
	m.Logger.InfoContext(ctx, "mail sent", "subject", message.Subject, "body", message.Body)
	return nil
}
