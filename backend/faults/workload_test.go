package faults_test

import (
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/testkit"
)

const (
	clientCount       = 8
	requestsPerClient = 20
	requestCount      = clientCount * requestsPerClient
	pollInterval      = 5 * time.Millisecond
)

// workload is a set of clients that each send their requests in order and repeat one until it is
// acknowledged, as the app's queues do.
type workload struct {
	queues            [][]testkit.Request
	acknowledgedCount atomic.Int64
	failureCount      atomic.Int64
}

// runWithFaults runs the workload, and calls causeFault after a quarter, a half and three quarters of it.
func (w *workload) runWithFaults(t *testing.T, process *testkit.Process, causeFault func()) {
	t.Helper()
	faultSignals := make(chan struct{}, 3)
	var clients sync.WaitGroup
	for _, queue := range w.queues {
		clients.Go(func() {
			for _, request := range queue {
				w.sendUntilAcknowledged(t, process, request)
				if count := w.acknowledgedCount.Add(1); count%(requestCount/4) == 0 && count < requestCount {
					faultSignals <- struct{}{}
				}
			}
		})
	}
	for range cap(faultSignals) {
		<-faultSignals
		causeFault()
	}
	clients.Wait()
	require.Positive(t, w.failureCount.Load(), "no request was interrupted")
}

func (w *workload) sendUntilAcknowledged(t *testing.T, process *testkit.Process, request testkit.Request) {
	var response testkit.Response
	assert.Eventually(t, func() bool {
		response = process.Send(request)
		isAnswered := response.Status != 0 && response.Status < http.StatusInternalServerError
		if !isAnswered {
			w.failureCount.Add(1)
		}
		return isAnswered
	}, testkit.WaitTimeout, pollInterval)
	assert.Equal(t, 2, response.Status/100, "%s: %s", request.Path, response.Body)
}

func buildWorkload(buildQueue func(clientIndex int) []testkit.Request) *workload {
	built := &workload{}
	for clientIndex := range clientCount {
		built.queues = append(built.queues, buildQueue(clientIndex))
	}
	return built
}

// buildClockWorkload has each client clock in and out alternately, an hour apart.
func buildClockWorkload(fixture *testkit.Fixture, process *testkit.Process) *workload {
	fix := api.LocationFix{Latitude: testkit.VenueLatitude, Longitude: testkit.VenueLongitude, AccuracyM: 20}
	return buildWorkload(func(int) (queue []testkit.Request) {
		accessToken := process.SignIn(fixture.CreateUser("Employee", api.RoleStaff, fixture.VenueID))
		now := time.Now()
		for hoursAgo := time.Duration(requestsPerClient); hoursAgo > 0; hoursAgo -= 2 {
			clockIn := api.ClockInRequest{ClientID: uuid.New(), VenueID: fixture.VenueID, DeviceTime: now.Add(-hoursAgo * time.Hour), SentAt: now, Fix: fix}
			clockOut := api.ClockOutRequest{ClientID: uuid.New(), EntryClientID: clockIn.ClientID, DeviceTime: clockIn.DeviceTime.Add(time.Hour), SentAt: now, Fix: fix}
			queue = append(queue,
				testkit.Request{Method: http.MethodPost, Path: "/time-entries", Body: clockIn, AccessToken: accessToken},
				testkit.Request{Method: http.MethodPost, Path: "/time-entries/clock-out", Body: clockOut, AccessToken: accessToken})
		}
		return queue
	})
}

func assertClockEventsStoredOnce(t *testing.T, fixture *testkit.Fixture) {
	t.Helper()
	assert.Equal(t, requestCount/2, countRows(fixture, `time_entries`))
	assert.Equal(t, requestCount/2, countRows(fixture, `time_entries WHERE clock_out_at - clock_in_at = interval '1 hour'`))
	assert.Equal(t, requestCount, countRows(fixture, `audit_log WHERE action IN ('clockIn', 'clockOut')`))
}

// buildPublishWorkload has each client publish consecutive weeks with two drafts each, at a venue of its own.
func buildPublishWorkload(fixture *testkit.Fixture, process *testkit.Process) *workload {
	accessToken := process.SignIn(fixture.Owner)
	firstWeek := calendar.DateOf(time.Now(), time.UTC).StartOfWeek().AddDays(7)
	return buildWorkload(func(clientIndex int) (queue []testkit.Request) {
		venueID := fixture.CreateVenue(fmt.Sprint("Venue ", clientIndex))
		employee := fixture.CreateUser("Employee", api.RoleStaff, venueID)
		for weekIndex := range requestsPerClient {
			week := firstWeek.AddDays(7 * weekIndex)
			for _, date := range []string{week.String(), week.AddDays(1).String()} {
				fixture.InsertShift(employee, venueID, api.ShiftStatusDraft, date+" 10:00", date+" 18:00")
			}
			queue = append(queue, testkit.Request{
				Method: http.MethodPost, Path: "/shifts/publish", Body: testkit.Object{"venueId": venueID, "week": week}, AccessToken: accessToken,
			})
		}
		return queue
	})
}

// buildUploadWorkload has each client send reports that all carry photo.
func buildUploadWorkload(fixture *testkit.Fixture, process *testkit.Process, photo []byte) *workload {
	accessToken := process.SignIn(fixture.Staff)
	return buildWorkload(func(int) (queue []testkit.Request) {
		for range requestsPerClient {
			request := fixture.BuildReportRequest(map[string]string{"clientId": uuid.NewString()}, photo)
			request.AccessToken = accessToken
			queue = append(queue, request)
		}
		return queue
	})
}

func assertReportsStoredOnce(t *testing.T, fixture *testkit.Fixture, process *testkit.Process, expectedPhoto []byte) {
	t.Helper()
	reportIDs := testkit.QueryValue[[]uuid.UUID](fixture.Server, `SELECT array_agg(id) FROM issue_reports`)
	assert.Len(t, reportIDs, requestCount)
	assert.Len(t, fixture.Manager.ListNotificationKinds(), requestCount)
	accessToken := process.SignIn(fixture.Manager)
	for _, reportID := range reportIDs {
		response := process.Send(testkit.Request{Method: http.MethodGet, Path: fmt.Sprintf("/reports/%s/photos/0", reportID), AccessToken: accessToken})
		require.Equal(t, expectedPhoto, response.Body)
	}
}

func countRows(fixture *testkit.Fixture, source string) int {
	return testkit.QueryValue[int](fixture.Server, `SELECT count(*) FROM `+source)
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, testkit.WaitTimeout, pollInterval)
}

func getReadinessStatus(process *testkit.Process) int {
	return process.Send(testkit.Request{Method: http.MethodGet, Path: "/readyz"}).Status
}

func requestPasswordReset(process *testkit.Process, user *testkit.User) {
	process.Send(testkit.Request{Method: http.MethodPost, Path: "/auth/forgot", Body: testkit.Object{"email": user.Email}}).RequireSuccess()
}
