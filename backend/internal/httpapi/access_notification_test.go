package httpapi_test

import (
	"net/http"

	"github.com/google/uuid"

	"tapshift/backend/internal/testkit"
)

func init() {
	registerOperations(map[string]operationCase{
		"listNotifications":        {audience: signedInUsers, arrange: arrangeGet("/notifications")},
		"countUnreadNotifications": {audience: signedInUsers, arrange: arrangeGet("/notifications/unread-count")},
		"markNotificationRead": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			id := testkit.QueryValue[uuid.UUID](fixture.Server, `
				INSERT INTO notifications (org_id, user_id, kind, params, ref_type, ref_id, created_at)
				VALUES ($1, $2, 'schedulePublished', '{}', 'scheduleWeek', '2026-10-12', $3) RETURNING id`,
				fixture.OrgID, caller.ID, fixture.Now())
			return testkit.Request{Method: http.MethodPost, Path: "/notifications/" + id.String() + "/read"}
		}},
		"markAllNotificationsRead": {audience: signedInUsers, arrange: func(*testkit.Fixture, *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPost, Path: "/notifications/read-all"}
		}},
		"registerDevice": {audience: signedInUsers, arrange: func(*testkit.Fixture, *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPut, Path: "/me/device", Body: testkit.Object{"pushDeviceToken": "installation-1", "platform": "ios"}}
		}},
	})
}
