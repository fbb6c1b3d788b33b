package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/testkit"
)

// enqueueEmailsAfter advances the clock, runs EnqueueDueEmails and returns the number of e-mails queued so far.
func enqueueEmailsAfter(fixture *testkit.Fixture, delay time.Duration) int {
	fixture.T.Helper()
	fixture.AdvanceClock(delay)
	require.NoError(fixture.T, fixture.Services.Notifications.EnqueueDueEmails(fixture.T.Context()))
	return testkit.QueryValue[int](fixture.Server, `SELECT count(*) FROM river_job WHERE kind = 'send_unread_notification_email'`)
}

func TestUnreadEmail_UnreadForTenMinutes_IsSentWithTitleAndBody(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	notifyUsers(fixture, buildPublishMessage(3), fixture.Staff)
	expected := listNotifications(fixture.Staff)[0]
	fixture.AdvanceClock(10 * time.Minute)

	fixture.StartWorkers()

	email := fixture.WaitForMail()
	assert.Equal(t, fixture.Staff.Email, email.To)
	assert.Equal(t, expected.Title, email.Subject)
	assert.Contains(t, email.Body, expected.Body)
}

func TestUnreadEmail_SeveralUnread_AreSentTogetherInTheRecipientsLanguage(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Staff.Patch("/me", testkit.Object{"locale": "de"}).RequireSuccess()
	notifyUsers(fixture, buildPublishMessage(1), fixture.Staff)
	notifyUsers(fixture, buildPublishMessage(2), fixture.Staff)
	enqueueEmailsAfter(fixture, 10*time.Minute)

	fixture.StartWorkers()

	assert.Equal(t, "2 Neuigkeiten in Tapshift", fixture.WaitForMail().Subject)
}

func TestUnreadEmail_ReadAfterItWasQueued_IsOmitted(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	notifyUsers(fixture, buildPublishMessage(1), fixture.Staff)
	notifyUsers(fixture, buildPublishMessage(2), fixture.Staff)
	enqueueEmailsAfter(fixture, 10*time.Minute)
	items := listNotifications(fixture.Staff)
	fixture.Staff.Post("/notifications/"+items[0].ID.String()+"/read", nil).RequireSuccess()

	fixture.StartWorkers()

	assert.Equal(t, items[1].Title, fixture.WaitForMail().Subject)
}

func TestEnqueueDueEmails_UnreadForUnderTenMinutes_QueuesNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	notifyUsers(fixture, buildPublishMessage(1), fixture.Staff)

	assert.Zero(t, enqueueEmailsAfter(fixture, 10*time.Minute-time.Second))
}

func TestEnqueueDueEmails_RunTwice_QueuesOneEmail(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	notifyUsers(fixture, buildPublishMessage(1), fixture.Staff)
	enqueueEmailsAfter(fixture, 10*time.Minute)

	assert.Equal(t, 1, enqueueEmailsAfter(fixture, time.Minute))
}

func TestEnqueueDueEmails_AlreadyRead_QueuesNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	notifyUsers(fixture, buildPublishMessage(1), fixture.Staff)
	fixture.Staff.Post("/notifications/read-all", nil).RequireSuccess()

	assert.Zero(t, enqueueEmailsAfter(fixture, 10*time.Minute))
}

func TestEnqueueDueEmails_EmailDisabled_QueuesNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	notifyUsers(fixture, buildPublishMessage(1), fixture.Staff)
	fixture.Staff.Patch("/me", testkit.Object{"emailEnabled": false}).RequireSuccess()

	assert.Zero(t, enqueueEmailsAfter(fixture, 10*time.Minute))
}

func TestEnqueueDueEmails_RecipientDeactivated_QueuesNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	notifyUsers(fixture, buildPublishMessage(1), fixture.Staff)
	fixture.Staff.Deactivate()

	assert.Zero(t, enqueueEmailsAfter(fixture, 10*time.Minute))
}

func TestEnqueueDueEmails_MessageWithoutEmailIfUnread_QueuesNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	message := buildPublishMessage(1)
	message.EmailIfUnread = false
	notifyUsers(fixture, message, fixture.Staff)

	assert.Zero(t, enqueueEmailsAfter(fixture, 10*time.Minute))
}
