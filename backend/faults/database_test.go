package faults_test

import (
	"io"
	"net"
	"net/http"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/testkit"
)

// databaseProxy forwards TCP connections to PostgreSQL, and can cut them all.
type databaseProxy struct {
	url         string
	mutex       sync.Mutex
	isCut       bool
	connections []net.Conn
}

func startDatabaseProxy(t *testing.T, databaseURL string) *databaseProxy {
	t.Helper()
	parsedURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })

	databaseAddress := parsedURL.Host
	parsedURL.Host = listener.Addr().String()
	proxy := &databaseProxy{url: parsedURL.String()}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forwardConnection(client, databaseAddress)
		}
	}()
	return proxy
}

func (p *databaseProxy) forwardConnection(client net.Conn, databaseAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isCut {
		_ = client.Close()
		return
	}
	database, err := net.Dial("tcp", databaseAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client)
	go copyAndClose(database, client)
	go copyAndClose(client, database)
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}

func (p *databaseProxy) setCut(isCut bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = isCut
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// cutAndRestore keeps the database away until the server has noticed.
func (p *databaseProxy) cutAndRestore(t *testing.T, process *testkit.Process) {
	p.setCut(true)
	waitUntil(t, func() bool { return getReadinessStatus(process) == http.StatusServiceUnavailable })
	p.setCut(false)
}

func TestDatabaseCut_DuringClockEvents_StoresEachOnce(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	proxy := startDatabaseProxy(t, fixture.DatabaseURL)
	process := testkit.StartProcess(t, proxy.url)

	buildClockWorkload(fixture, process).runWithFaults(t, process, func() { proxy.cutAndRestore(t, process) })

	assertClockEventsStoredOnce(t, fixture)
}

func TestDatabaseCut_AfterRestore_JobsRunAgain(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	proxy, smtpServer := startDatabaseProxy(t, fixture.DatabaseURL), testkit.StartSMTPServer(t)
	process := testkit.StartProcess(t, proxy.url, smtpServer.ListSettings()...)
	proxy.cutAndRestore(t, process)

	request := testkit.Request{Method: http.MethodPost, Path: "/auth/forgot", Body: testkit.Object{"email": fixture.Staff.Email}}
	waitUntil(t, func() bool { return process.Send(request).Status == http.StatusNoContent })

	assert.Equal(t, fixture.Staff.Email, smtpServer.WaitForDelivery().To)
}
