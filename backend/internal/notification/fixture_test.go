package notification_test

import (
	"context"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/notification"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/testkit"
)

// buildPublishMessage returns the message for a published week with shiftCount shifts.
func buildPublishMessage(shiftCount int) notification.Message {
	return notification.Message{
		Kind: "schedulePublished", RefType: api.NotificationRefTypeScheduleWeek, RefID: "2026-10-19", EmailIfUnread: true,
		Params: notification.Params{
			Texts: map[string]string{"Venue": "Harbor Bar"},
			Dates: map[string]calendar.Date{"Week": testkit.ParseDate("2026-10-19")},
			Count: &shiftCount,
		},
	}
}

// notifyUsers sends message from the owner.
func notifyUsers(fixture *testkit.Fixture, message notification.Message, recipients ...*testkit.User) {
	fixture.T.Helper()
	actor := fixture.Owner.LoadActor()
	var recipientIDs []uuid.UUID
	for _, recipient := range recipients {
		recipientIDs = append(recipientIDs, recipient.ID)
	}
	runInTransaction(fixture, func(ctx context.Context, tx *postgres.Tx) error {
		return fixture.Services.Notifications.NotifyUsers(ctx, tx, actor, recipientIDs, message)
	})
}

func runInTransaction(fixture *testkit.Fixture, run func(context.Context, *postgres.Tx) error) {
	fixture.T.Helper()
	ctx := fixture.T.Context()
	require.NoError(fixture.T, fixture.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error { return run(ctx, tx) }))
}

func listNotifications(user *testkit.User) []api.Notification {
	return testkit.Decode[api.NotificationList](user.Get("/notifications")).Items
}

func countUnread(user *testkit.User) int {
	return testkit.Decode[api.UnreadNotificationCount](user.Get("/notifications/unread-count")).Count
}
