package live_test

import (
	"bufio"
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func buildServerBinary(t *testing.T) string {
	t.Helper()
	binaryPath := filepath.Join(t.TempDir(), "tapshift")
	output, err := exec.CommandContext(t.Context(), "go", "build", "-o", binaryPath, "tapshift/backend/cmd/tapshift").CombinedOutput()
	require.NoError(t, err, "%s", output)
	return binaryPath
}

// startReplica runs `tapshift serve` on a free port until the test ends, and returns its URL.
func startReplica(t *testing.T, binaryPath, databaseURL string) string {
	t.Helper()
	process := exec.CommandContext(t.Context(), binaryPath, "serve")
	process.Dir = t.TempDir()
	process.Env = []string{
		"DATABASE_URL=" + databaseURL, "LISTEN_ADDR=127.0.0.1:0", "TOKEN_SECRET=" + strings.Repeat("s", 32),
		// No e-mail is due within the test, so nothing connects to SMTP_HOST.
		"PUBLIC_URL=https://tapshift.example", "SMTP_HOST=mail.invalid", "MAIL_FROM=tapshift@example.com",
	}
	logs, err := process.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, process.Start())
	t.Cleanup(func() { _ = process.Wait() }) // The cancelled context has killed it.

	var lastLine string
	for scanner := bufio.NewScanner(logs); scanner.Scan(); {
		var record struct{ Msg, Address string }
		if json.Unmarshal(scanner.Bytes(), &record) == nil && record.Msg == "listening" {
			go func() { _, _ = io.Copy(io.Discard, logs) }()
			return "http://" + record.Address
		}
		lastLine = scanner.Text()
	}
	t.Fatalf("the server exited before listening: %s", lastLine)
	return ""
}

func postJSON[T any](t *testing.T, url, accessToken string, body any) (result T) {
	t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, url, bytes.NewReader(encoded))
	require.NoError(t, err)
	request.Header = http.Header{"Content-Type": {"application/json"}, "Authorization": {"Bearer " + accessToken}}
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusOK, response.StatusCode)
	require.NoError(t, json.NewDecoder(response.Body).Decode(&result))
	return result
}

func signInAtReplica(t *testing.T, replicaURL string, user *testkit.User) (accessToken string) {
	t.Helper()
	return postJSON[api.Tokens](t, replicaURL+"/auth/login", "", api.SignInRequest{Email: user.Email, Password: testkit.Password}).AccessToken
}

func TestReplicas_PublishOnOneProcess_ReachesClientOfTheOther(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusDraft, "2026-10-19 18:00", "2026-10-20 02:00")
	binaryPath := buildServerBinary(t)
	firstURL, secondURL := startReplica(t, binaryPath, fixture.DatabaseURL), startReplica(t, binaryPath, fixture.DatabaseURL)
	staff := connectClient(t, secondURL+"/live", signInAtReplica(t, secondURL, fixture.Staff))

	postJSON[api.PublishWeekResult](t, firstURL+"/shifts/publish", signInAtReplica(t, firstURL, fixture.Manager),
		testkit.Object{"venueId": fixture.VenueID, "week": "2026-10-19"})

	// The two topics can fall into separate batches.
	topics := staff.readMessage().Topics
	if len(topics) == 1 {
		topics = append(topics, staff.readMessage().Topics...)
	}
	assert.ElementsMatch(t, []api.LiveTopic{api.LiveTopicSchedule, api.LiveTopicNotifications}, topics)
}
