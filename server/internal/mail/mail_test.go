package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/internal/mail"
	"klover/server/internal/mail/mailtest"
)

func newMailer(t *testing.T, server *mailtest.Server, tlsMode mail.TLSMode) *mail.SMTPMailer {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(mail.SMTPConfig{
		Host: "127.0.0.1", Port: server.Port, TLSMode: tlsMode, From: "klover@example.com", To: "review@example.com",
	})
	require.NoError(t, err)
	return mailer
}

func sendMessage(t *testing.T, message mail.Message) mailtest.Mail {
	t.Helper()
	server := mailtest.StartServer(t)
	require.NoError(t, newMailer(t, server, mail.TLSModeNone).Send(t.Context(), message))
	received := server.ListMail()
	require.Len(t, received, 1)
	return received[0]
}

func TestMailGoesToTheReviewAddress(t *testing.T) {
	received := sendMessage(t, mail.Message{Subject: "Report", Body: "Text"})

	assert.Equal(t, "klover@example.com", received.Sender)
	assert.Equal(t, []string{"review@example.com"}, received.Recipients)
}

func TestNonASCIITextArrivesIntact(t *testing.T) {
	received := sendMessage(t, mail.Message{Subject: "Tromsø", Body: "Blåbær 🃏"})

	assert.Equal(t, "Tromsø", received.Subject)
	assert.Contains(t, received.Body, "Blåbær 🃏")
}

func TestLineBreakInTheSubjectAddsNoHeader(t *testing.T) {
	received := sendMessage(t, mail.Message{Subject: "Club\r\nBcc: other@example.com", Body: "Text"})

	assert.Empty(t, received.Header.Get("Bcc"))
}

func TestStartTLSModeSendsNothingToARelayWithoutTLS(t *testing.T) {
	server := mailtest.StartServer(t)

	err := newMailer(t, server, mail.TLSModeStartTLS).Send(t.Context(), mail.Message{Subject: "Report", Body: "Text"})

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.ListMail())
}
