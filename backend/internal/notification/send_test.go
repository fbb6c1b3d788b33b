package notification_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/testkit"
)

func notifyManagers(fixture *testkit.Fixture, sender *testkit.User, venueIDs ...uuid.UUID) {
	fixture.T.Helper()
	actor := sender.LoadActor()
	runInTransaction(fixture, func(ctx context.Context, tx *postgres.Tx) error {
		return fixture.Services.Notifications.NotifyManagers(ctx, tx, actor, venueIDs, buildPublishMessage(1))
	})
}

func TestNotifyUsers_ActorAmongRecipients_SkipsTheActor(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	notifyUsers(fixture, buildPublishMessage(1), fixture.Owner, fixture.Staff)

	assert.Empty(t, fixture.Owner.ListNotificationKinds())
	assert.Len(t, fixture.Staff.ListNotificationKinds(), 1)
}

func TestNotifyUsers_RepeatedRecipient_StoresOneNotification(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	notifyUsers(fixture, buildPublishMessage(1), fixture.Staff, fixture.Staff)

	assert.Len(t, fixture.Staff.ListNotificationKinds(), 1)
}

func TestNotifyUsers_InactiveRecipient_StoresNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Staff.Deactivate()

	notifyUsers(fixture, buildPublishMessage(1), fixture.Staff)

	assert.Empty(t, fixture.Staff.ListNotificationKinds())
}

func TestNotifyUsers_RecipientOfAnotherOrganization_StoresNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	outsider := fixture.CreateFixture().Staff

	notifyUsers(fixture, buildPublishMessage(1), outsider)

	assert.Empty(t, outsider.ListNotificationKinds())
}

func requestDayOff(user *testkit.User, date string) api.DayOff {
	return testkit.Decode[api.DayOff](user.Post("/day-offs", map[string]any{"from": date, "to": date, "type": "personal"}))
}

func rejectDayOff(manager *testkit.User, dayOff api.DayOff) {
	testkit.Decode[api.DayOff](manager.Patch("/day-offs/"+dayOff.ID.String(), map[string]any{"status": "rejected"}))
}

func TestNotifyUsers_ActorDecidesOneOfTwoRequests_MarksOnlyThatOneAsRead(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	decided := requestDayOff(fixture.Staff, "2026-11-02")
	requestDayOff(fixture.Staff, "2026-11-09")

	rejectDayOff(fixture.Manager, decided)

	for _, item := range listNotifications(fixture.Manager) {
		assert.Equal(t, item.RefID == decided.ID.String(), item.Read)
	}
	assert.Equal(t, 1, countUnread(fixture.Manager))
}

func TestNotifyUsers_AnotherManagerDecides_KeepsTheNotificationUnread(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	rejectDayOff(fixture.Owner, requestDayOff(fixture.Staff, "2026-11-02"))

	assert.Equal(t, 1, countUnread(fixture.Manager))
}

func TestNotifyUsers_ActorPublishesTheSameWeek_KeepsTheNotificationUnread(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	notifyUsers(fixture, buildPublishMessage(1), fixture.Manager)

	notifyManagers(fixture, fixture.Manager, fixture.VenueID)

	assert.Equal(t, 1, countUnread(fixture.Manager))
}

func TestNotifyManagers_ManagedVenue_NotifiesOnlyItsManagers(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	otherManager := fixture.CreateUser("Other Manager", api.RoleManager, fixture.OtherVenueID)

	notifyManagers(fixture, fixture.Staff, fixture.VenueID)

	assert.Len(t, fixture.Manager.ListNotificationKinds(), 1)
	assert.Empty(t, otherManager.ListNotificationKinds())
	assert.Empty(t, fixture.Owner.ListNotificationKinds())
}

func TestNotifyManagers_ManagerOfBothVenues_IsNotifiedOnce(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	manager := fixture.CreateUser("Area Manager", api.RoleManager, fixture.VenueID, fixture.OtherVenueID)

	notifyManagers(fixture, fixture.Staff, fixture.VenueID, fixture.OtherVenueID)

	assert.Len(t, manager.ListNotificationKinds(), 1)
}

func TestNotifyManagers_ActorIsTheOnlyManager_NotifiesOwners(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	notifyManagers(fixture, fixture.Manager, fixture.VenueID)

	assert.Len(t, fixture.Owner.ListNotificationKinds(), 1)
}

func TestNotifyManagers_OnlyManagerIsInactive_NotifiesOwners(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Manager.Deactivate()

	notifyManagers(fixture, fixture.Staff, fixture.VenueID)

	assert.Len(t, fixture.Owner.ListNotificationKinds(), 1)
}

func TestNotifyManagers_OneVenueWithoutManager_NotifiesManagersAndOwners(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	notifyManagers(fixture, fixture.Staff, fixture.VenueID, fixture.OtherVenueID)

	assert.Len(t, fixture.Manager.ListNotificationKinds(), 1)
	assert.Len(t, fixture.Owner.ListNotificationKinds(), 1)
}
