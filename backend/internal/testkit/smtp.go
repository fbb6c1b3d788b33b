package testkit

import (
	"io"
	"net"
	"strconv"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
)

// Delivery is a message that an SMTPServer accepted.
type Delivery struct {
	From, To string
	Data     []byte
}

// SMTPServer is an SMTP server without TLS on a free loopback port.
type SMTPServer struct {
	Port int
	// IsDown makes the server refuse every message with a temporary error.
	IsDown       atomic.Bool
	RefusalCount atomic.Int64
	t            testing.TB
	deliveries   chan Delivery
}

// StartSMTPServer returns a server that runs until the test ends.
func StartSMTPServer(t testing.TB) *SMTPServer {
	t.Helper()
	listener := must(net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)}))
	recorder := &SMTPServer{Port: listener.Addr().(*net.TCPAddr).Port, t: t, deliveries: make(chan Delivery, 100)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{server: recorder}, nil }))
	go func() { _ = server.Serve(listener) }() // Returns when the listener is closed.
	t.Cleanup(func() { _ = listener.Close() })
	return recorder
}

// ListSettings returns the environment variables that point a Process at the server.
func (s *SMTPServer) ListSettings() []string {
	return []string{"SMTP_HOST=127.0.0.1", "SMTP_PORT=" + strconv.Itoa(s.Port), "SMTP_SECURITY=none"}
}

// WaitForDelivery returns the next accepted message.
func (s *SMTPServer) WaitForDelivery() Delivery {
	s.t.Helper()
	select {
	case delivery := <-s.deliveries:
		return delivery
	case <-time.After(WaitTimeout):
		s.t.Fatal("no message reached the SMTP server")
		return Delivery{}
	}
}

type smtpSession struct {
	server  *SMTPServer
	current Delivery
}

func (s *smtpSession) Mail(from string, _ *smtp.MailOptions) error {
	if s.server.IsDown.Load() {
		s.server.RefusalCount.Add(1)
		return &smtp.SMTPError{Code: 451, Message: "try again later"}
	}
	s.current.From = from
	return nil
}

func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.current.To = to
	return nil
}

func (s *smtpSession) Data(reader io.Reader) (err error) {
	s.current.Data, err = io.ReadAll(reader)
	s.server.deliveries <- s.current
	return err
}

func (*smtpSession) Reset()        {}
func (*smtpSession) Logout() error { return nil }
