package faults_test

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/testkit"
)

func killAndRestart(t *testing.T, process *testkit.Process) func() {
	return func() {
		require.Error(t, process.Stop(syscall.SIGKILL))
		process.Start()
		process.WaitUntilListening()
	}
}

func TestSIGKILL_DuringClockEvents_StoresEachOnce(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	process := testkit.StartProcess(t, fixture.DatabaseURL)

	buildClockWorkload(fixture, process).runWithFaults(t, process, killAndRestart(t, process))

	assertClockEventsStoredOnce(t, fixture)
}

func TestSIGKILL_DuringPublishes_PublishesAndNotifiesEachWeekOnce(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	process := testkit.StartProcess(t, fixture.DatabaseURL)

	buildPublishWorkload(fixture, process).runWithFaults(t, process, killAndRestart(t, process))

	assert.Zero(t, countRows(fixture, `shifts WHERE status <> 'published'`))
	assert.Equal(t, requestCount, countRows(fixture, `notifications`))
	assert.Equal(t, requestCount, countRows(fixture, `(SELECT DISTINCT user_id, ref_id FROM notifications) AS weeks`))
}

func TestSIGKILL_DuringUploads_StoresEachReportOnceWithItsPhoto(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	process := testkit.StartProcess(t, fixture.DatabaseURL)
	photo := fixture.EncodePhoto(800)

	buildUploadWorkload(fixture, process, photo).runWithFaults(t, process, killAndRestart(t, process))

	assertReportsStoredOnce(t, fixture, process, photo)
}

func TestSIGTERM_RunningServer_ExitsWithStatusZero(t *testing.T) {
	t.Parallel()
	process := testkit.StartProcess(t, testkit.CreateDatabase(t))

	assert.NoError(t, process.Stop(syscall.SIGTERM))
}

func TestReplicas_StartingTogetherOnEmptyDatabase_BothBecomeReady(t *testing.T) {
	t.Parallel()
	databaseURL := testkit.CreateEmptyDatabase(t)
	replicas := []*testkit.Process{testkit.NewProcess(t, databaseURL), testkit.NewProcess(t, databaseURL)}

	for _, replica := range replicas {
		replica.Start()
	}

	for _, replica := range replicas {
		replica.WaitUntilListening()
		assert.Equal(t, http.StatusOK, getReadinessStatus(replica))
	}
}
