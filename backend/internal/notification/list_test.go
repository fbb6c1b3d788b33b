package notification_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/testkit"
)

func TestListNotifications_SeveralNotifications_ReturnsNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	notifyUsers(fixture, buildPublishMessage(1), fixture.Staff)
	fixture.AdvanceClock(time.Minute)
	notifyUsers(fixture, buildPublishMessage(2), fixture.Staff)

	items := listNotifications(fixture.Staff)

	require.Len(t, items, 2)
	assert.Equal(t, fixture.Now(), items[0].CreatedAt)
}

func TestListNotifications_StoredParameters_AreRenderedWithTheirPluralForm(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	notifyUsers(fixture, buildPublishMessage(3), fixture.Staff)

	assert.Equal(t, "You have 3 new shifts at Harbor Bar in the week of 19 October 2026.", listNotifications(fixture.Staff)[0].Body)
}

func TestListNotifications_AcceptLanguage_SelectsTheLanguage(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	notifyUsers(fixture, buildPublishMessage(3), fixture.Staff)

	response := fixture.Staff.Send(testkit.Request{Method: http.MethodGet, Path: "/notifications", Header: http.Header{"Accept-Language": {"de"}}})

	assert.Contains(t, testkit.Decode[api.NotificationList](response).Items[0].Body, "19. Oktober 2026")
}

func TestListNotifications_AnotherUsersNotification_IsOmitted(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	notifyUsers(fixture, buildPublishMessage(1), fixture.Staff)

	assert.Empty(t, listNotifications(fixture.Manager))
}

func TestListNotifications_MoreThanOnePage_ContinuesFromTheCursor(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	for range paging.PageSize + 1 {
		notifyUsers(fixture, buildPublishMessage(1), fixture.Staff)
	}

	firstPage := testkit.Decode[api.NotificationList](fixture.Staff.Get("/notifications"))
	require.NotNil(t, firstPage.NextCursor)
	lastPage := testkit.Decode[api.NotificationList](fixture.Staff.Get("/notifications?cursor=" + url.QueryEscape(*firstPage.NextCursor)))

	require.Len(t, lastPage.Items, 1)
	assert.NotContains(t, firstPage.Items, lastPage.Items[0])
	assert.Nil(t, lastPage.NextCursor)
}

func TestListNotifications_InvalidCursor_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Staff.Get("/notifications?cursor=invalid").RequireError(http.StatusBadRequest, "invalid_cursor")
}

func TestMarkRead_OneOfTwo_LeavesTheOtherUnread(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	notifyUsers(fixture, buildPublishMessage(1), fixture.Staff)
	notifyUsers(fixture, buildPublishMessage(2), fixture.Staff)

	fixture.Staff.Post("/notifications/"+listNotifications(fixture.Staff)[0].ID.String()+"/read", nil).RequireSuccess()

	assert.True(t, listNotifications(fixture.Staff)[0].Read)
	assert.Equal(t, 1, countUnread(fixture.Staff))
}

func TestMarkRead_AlreadyRead_Succeeds(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	notifyUsers(fixture, buildPublishMessage(1), fixture.Staff)
	path := "/notifications/" + listNotifications(fixture.Staff)[0].ID.String() + "/read"
	fixture.Staff.Post(path, nil).RequireSuccess()

	fixture.Staff.Post(path, nil).RequireSuccess()
}

func TestMarkAllRead_SeveralRecipients_ChangesOnlyTheCallers(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	notifyUsers(fixture, buildPublishMessage(1), fixture.Staff, fixture.Manager)
	notifyUsers(fixture, buildPublishMessage(2), fixture.Staff, fixture.Manager)

	fixture.Staff.Post("/notifications/read-all", nil).RequireSuccess()

	assert.Zero(t, countUnread(fixture.Staff))
	assert.Equal(t, 2, countUnread(fixture.Manager))
}

func TestDeleteExpiredNotifications_OlderThan90Days_AreDeleted(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	notifyUsers(fixture, buildPublishMessage(1), fixture.Staff)
	fixture.AdvanceClock(time.Second)
	notifyUsers(fixture, buildPublishMessage(1), fixture.Manager)
	fixture.AdvanceClock(90 * 24 * time.Hour)

	require.NoError(t, fixture.Services.Notifications.DeleteExpiredNotifications(t.Context()))

	assert.Empty(t, fixture.Staff.ListNotificationKinds())
	assert.Len(t, fixture.Manager.ListNotificationKinds(), 1)
}
