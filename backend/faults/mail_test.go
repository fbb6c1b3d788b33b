package faults_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

// restoreAfterRefusal brings smtpServer up once it has refused a message.
func restoreAfterRefusal(t *testing.T, smtpServer *testkit.SMTPServer) {
	t.Helper()
	waitUntil(t, func() bool { return smtpServer.RefusalCount.Load() > 0 })
	smtpServer.IsDown.Store(false)
}

func TestSMTPDown_ResetRequested_DeliversOnceRestored(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	smtpServer := testkit.StartSMTPServer(t)
	smtpServer.IsDown.Store(true)
	process := testkit.StartProcess(t, fixture.DatabaseURL, smtpServer.ListSettings()...)

	requestPasswordReset(process, fixture.Staff)
	restoreAfterRefusal(t, smtpServer)

	assert.Equal(t, fixture.Staff.Email, smtpServer.WaitForDelivery().To)
}

func TestSMTPDown_UnreadScheduleChange_DeliversOnceRestored(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.SetNow(time.Now().Add(-time.Hour))
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusDraft, "2026-10-19 18:00", "2026-10-20 02:00")
	fixture.Manager.Post("/shifts/publish", testkit.Object{"venueId": fixture.VenueID, "week": "2026-10-19"}).RequireSuccess()
	smtpServer := testkit.StartSMTPServer(t)
	smtpServer.IsDown.Store(true)

	testkit.StartProcess(t, fixture.DatabaseURL, smtpServer.ListSettings()...)
	restoreAfterRefusal(t, smtpServer)

	assert.Equal(t, fixture.Staff.Email, smtpServer.WaitForDelivery().To)
}
