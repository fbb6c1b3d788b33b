package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/mail"
	"tapshift/backend/internal/testkit"
)

func startSMTPServer(t *testing.T) (mail.SMTPSender, *testkit.SMTPServer) {
	t.Helper()
	server := testkit.StartSMTPServer(t)
	return mail.SMTPSender{Config: mail.SMTPConfig{Host: "127.0.0.1", Port: server.Port, Security: "none", From: "shifts@example.com"}}, server
}

func TestSend_GreekTextAndLongLink_ArrivesUnchanged(t *testing.T) {
	t.Parallel()
	sender, server := startSMTPServer(t)
	message := mail.Message{To: "ana@example.com", Subject: "Νέα βάρδια", Body: "Γεια: https://tapshift.example/?token=" + strings.Repeat("A", 90)}

	require.NoError(t, sender.Send(t.Context(), message))

	received := server.WaitForDelivery()
	parsed, err := netmail.ReadMessage(bytes.NewReader(received.Data))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	require.NoError(t, err)
	assert.Equal(t, "shifts@example.com", received.From)
	assert.Equal(t, message, mail.Message{To: received.To, Subject: subject, Body: strings.TrimSpace(string(body))})
}

func TestSend_LineBreakInSubject_AddsNoHeader(t *testing.T) {
	t.Parallel()
	sender, server := startSMTPServer(t)

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "ana@example.com", Subject: "Harbor\r\nReply-To: other@example.com"}))

	parsed, err := netmail.ReadMessage(bytes.NewReader(server.WaitForDelivery().Data))
	require.NoError(t, err)
	assert.Empty(t, parsed.Header.Get("Reply-To"))
}

func TestSend_ServerRefusesMessage_ReturnsError(t *testing.T) {
	t.Parallel()
	sender, server := startSMTPServer(t)
	server.IsDown.Store(true)

	assert.ErrorContains(t, sender.Send(t.Context(), mail.Message{To: "ana@example.com"}), "try again later")
}

func TestSend_STARTTLSRequiredButNotOffered_ReturnsError(t *testing.T) {
	t.Parallel()
	sender, _ := startSMTPServer(t)
	sender.Config.Security = "starttls"

	assert.ErrorContains(t, sender.Send(t.Context(), mail.Message{To: "ana@example.com"}), "STARTTLS")
}
