package testkit

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
)

// Process is `tapshift serve` as a child process on a free loopback port. It is killed when the test ends.
type Process struct {
	t           testing.TB
	binaryPath  string
	environment []string
	command     *exec.Cmd
	logs        io.Reader
	url         atomic.Value
}

// buildBinary builds the production binary beside the test binary, whose directory `go test` removes.
var buildBinary = sync.OnceValues(func() (string, error) {
	binaryPath := filepath.Join(filepath.Dir(must(os.Executable())), "tapshift")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "tapshift/backend/cmd/tapshift").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build the server: %w: %s", err, output)
	}
	return binaryPath, nil
})

// NewProcess returns a Process that is not started. Each of settings, NAME=value, overrides a default.
func NewProcess(t testing.TB, databaseURL string, settings ...string) *Process {
	t.Helper()
	binaryPath, err := buildBinary()
	require.NoError(t, err)
	defaults := []string{
		"DATABASE_URL=" + databaseURL, "LISTEN_ADDR=127.0.0.1:0", "PUBLIC_URL=https://tapshift.example",
		"TOKEN_SECRET=" + strings.Repeat("s", 32), "PHOTO_DIRECTORY=" + t.TempDir(), "MAIL_FROM=tapshift@example.com",
	}
	return &Process{t: t, binaryPath: binaryPath, environment: slices.Concat(defaults, StartSMTPServer(t).ListSettings(), settings)}
}

// StartProcess returns a new Process that accepts requests.
func StartProcess(t testing.TB, databaseURL string, settings ...string) *Process {
	t.Helper()
	process := NewProcess(t, databaseURL, settings...)
	process.Start()
	process.WaitUntilListening()
	return process
}

// Start starts the process, also after Stop, without waiting for it.
func (p *Process) Start() {
	p.t.Helper()
	command := exec.CommandContext(p.t.Context(), p.binaryPath, "serve")
	command.Env = p.environment
	p.command, p.logs = command, must(command.StderrPipe())
	require.NoError(p.t, command.Start())
	p.t.Cleanup(func() { _ = command.Wait() }) // The cancelled context has killed it.
}

// WaitUntilListening returns once the process has migrated the database and accepts requests.
func (p *Process) WaitUntilListening() {
	p.t.Helper()
	logs := p.logs
	var lastLine string
	for scanner := bufio.NewScanner(logs); scanner.Scan(); lastLine = scanner.Text() {
		var record struct{ Listener, Address string }
		if json.Unmarshal(scanner.Bytes(), &record) == nil && record.Listener == "api" {
			p.url.Store("http://" + record.Address)
			go func() { _, _ = io.Copy(io.Discard, logs) }()
			return
		}
	}
	p.t.Fatalf("the server exited before listening: %s", lastLine)
}

// Stop sends signal and returns the exit error, which is nil for status 0.
func (p *Process) Stop(signal os.Signal) error {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
	return p.command.Wait()
}

// GetURL returns the base URL, which changes with each start.
func (p *Process) GetURL() string {
	url, _ := p.url.Load().(string)
	return url
}

// Send performs request. The response's status is 0 if none arrived. It is safe for concurrent use.
func (p *Process) Send(request Request) Response {
	httpRequest := must(http.NewRequestWithContext(p.t.Context(), request.Method, p.GetURL()+request.Path, request.encodeBody()))
	httpRequest.Header = request.buildHeader()
	httpResponse, err := http.DefaultClient.Do(httpRequest)
	if err != nil {
		return Response{Body: []byte(err.Error()), t: p.t}
	}
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return Response{Body: []byte(err.Error()), t: p.t}
	}
	return Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, t: p.t}
}

// SignIn returns an access token for user.
func (p *Process) SignIn(user *User) (accessToken string) {
	p.t.Helper()
	response := p.Send(Request{Method: http.MethodPost, Path: "/auth/login", Body: api.SignInRequest{Email: user.Email, Password: Password}})
	return Decode[api.Tokens](response).AccessToken
}
