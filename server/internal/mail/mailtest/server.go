// Package mailtest runs an SMTP server on loopback for tests.
package mailtest

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"net/netip"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// Mail is a received message, decoded.
type Mail struct {
	Sender     string
	Recipients []string
	Header     mail.Header
	Subject    string
	Body       string
}

// Server is an SMTP server without TLS that keeps the mail it receives.
type Server struct {
	Port int

	mutex    sync.Mutex
	received []Mail
}

// StartServer starts a Server on 127.0.0.1 that stops when the test ends.
func StartServer(t *testing.T) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{Port: int(netip.MustParseAddrPort(listener.Addr().String()).Port())}

	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	return server
}

// ListMail returns the mail received so far.
func (s *Server) ListMail() []Mail {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.received)
}

// session implements smtp.Session.
type session struct {
	server *Server
	mail   Mail
}

func (s *session) Reset()        { s.mail = Mail{} }
func (s *session) Logout() error { return nil }

func (s *session) Mail(sender string, _ *smtp.MailOptions) error {
	s.mail.Sender = sender
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.mail.Recipients = append(s.mail.Recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.mail.Header, s.mail.Subject, s.mail.Body = message.Header, subject, string(body)

	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.received = append(s.server.received, s.mail)
	return nil
}
