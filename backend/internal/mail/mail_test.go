package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/mail"
)

const refusedRecipient = "unknown@example.com"

type delivery struct {
	from, to string
	data     []byte
}

// recordingSession is an smtp.Session that sends each accepted message to deliveries.
type recordingSession struct {
	current    delivery
	deliveries chan<- delivery
}

func (s *recordingSession) Mail(from string, _ *smtp.MailOptions) error {
	s.current.from = from
	return nil
}

func (s *recordingSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	if to == refusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no such user"}
	}
	s.current.to = to
	return nil
}

func (s *recordingSession) Data(reader io.Reader) (err error) {
	s.current.data, err = io.ReadAll(reader)
	s.deliveries <- s.current
	return err
}

func (*recordingSession) Reset()        {}
func (*recordingSession) Logout() error { return nil }

// startSMTPServer runs a server without TLS on a free loopback port and returns a sender for it.
func startSMTPServer(t *testing.T) (mail.SMTPSender, <-chan delivery) {
	t.Helper()
	deliveries := make(chan delivery, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &recordingSession{deliveries: deliveries}, nil
	}))
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }() // Serve returns when the listener closes.
	t.Cleanup(func() { _ = listener.Close() })
	return mail.SMTPSender{Config: mail.SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: "none", From: "shifts@example.com",
	}}, deliveries
}

func TestSend_GreekTextAndLongLink_ArrivesUnchanged(t *testing.T) {
	t.Parallel()
	sender, deliveries := startSMTPServer(t)
	message := mail.Message{To: "ana@example.com", Subject: "Νέα βάρδια", Body: "Γεια: https://tapshift.example/?token=" + strings.Repeat("A", 90)}

	require.NoError(t, sender.Send(t.Context(), message))

	received := <-deliveries
	parsed, err := netmail.ReadMessage(bytes.NewReader(received.data))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	require.NoError(t, err)
	assert.Equal(t, "shifts@example.com", received.from)
	assert.Equal(t, message, mail.Message{To: received.to, Subject: subject, Body: strings.TrimSpace(string(body))})
}

func TestSend_LineBreakInSubject_AddsNoHeader(t *testing.T) {
	t.Parallel()
	sender, deliveries := startSMTPServer(t)

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "ana@example.com", Subject: "Harbor\r\nReply-To: other@example.com"}))

	parsed, err := netmail.ReadMessage(bytes.NewReader((<-deliveries).data))
	require.NoError(t, err)
	assert.Empty(t, parsed.Header.Get("Reply-To"))
}

func TestSend_ServerRefusesRecipient_ReturnsError(t *testing.T) {
	t.Parallel()
	sender, _ := startSMTPServer(t)

	assert.ErrorContains(t, sender.Send(t.Context(), mail.Message{To: refusedRecipient}), "no such user")
}

func TestSend_STARTTLSRequiredButNotOffered_SendsNothing(t *testing.T) {
	t.Parallel()
	sender, deliveries := startSMTPServer(t)
	sender.Config.Security = "starttls"

	require.ErrorContains(t, sender.Send(t.Context(), mail.Message{To: "ana@example.com"}), "STARTTLS")
	assert.Empty(t, deliveries)
}
