package httpapi_test

import (
	"net/http"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func insertUpcomingShift(fixture *testkit.Fixture, user *testkit.User) uuid.UUID {
	return fixture.InsertShift(user, fixture.VenueID, api.ShiftStatusPublished, "2026-10-16 18:00", "2026-10-17 02:00")
}

// insertClaimableShift also qualifies the caller, because the fixture's owner has no venue or position.
func insertClaimableShift(fixture *testkit.Fixture, caller *testkit.User) uuid.UUID {
	fixture.Exec(`INSERT INTO user_venues VALUES ($1, $2) ON CONFLICT DO NOTHING`, caller.ID, fixture.VenueID)
	fixture.Exec(`INSERT INTO user_positions VALUES ($1, $2) ON CONFLICT DO NOTHING`, caller.ID, fixture.PositionID)
	return fixture.InsertUnassignedShift(api.ShiftStatusPublished, "2026-10-16 18:00", "2026-10-17 02:00")
}

func init() {
	registerOperations(map[string]operationCase{
		"listClaimableShifts": {audience: signedInUsers, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			insertClaimableShift(fixture, caller)
			return testkit.Request{Method: http.MethodGet, Path: "/me/claimable-shifts"}
		}},
		"claimShift": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			path := "/shifts/" + insertClaimableShift(fixture, caller).String() + "/claim"
			return testkit.Request{Method: http.MethodPost, Path: path, Body: testkit.Object{"version": 1}}
		}},
		"offerShift": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPost, Path: "/shift-transfers", Body: testkit.Object{"shiftId": insertUpcomingShift(fixture, caller)}}
		}},
		"listOwnShiftTransfers": {audience: signedInUsers, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			fixture.InsertShiftTransfer(insertUpcomingShift(fixture, caller), nil)
			return testkit.Request{Method: http.MethodGet, Path: "/me/shift-transfers"}
		}},
		"listShiftTransfers": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			fixture.InsertShiftTransfer(insertUpcomingShift(fixture, fixture.Staff), fixture.Manager)
			return testkit.Request{Method: http.MethodGet, Path: "/shift-transfers?venueId=" + fixture.VenueID.String()}
		}},
		"getShiftTransfer": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			id := fixture.InsertShiftTransfer(insertUpcomingShift(fixture, caller), nil)
			return testkit.Request{Method: http.MethodGet, Path: "/shift-transfers/" + id.String()}
		}},
		"decideShiftTransfer": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			claimant := fixture.CreateUser("Ben Staff", api.RoleStaff, fixture.VenueID)
			id := fixture.InsertShiftTransfer(insertUpcomingShift(fixture, fixture.Staff), claimant)
			body := testkit.Object{"isApproved": true, "toUserId": claimant.ID}
			return testkit.Request{Method: http.MethodPost, Path: "/shift-transfers/" + id.String() + "/decision", Body: body}
		}},
		"withdrawShiftTransfer": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			id := fixture.InsertShiftTransfer(insertUpcomingShift(fixture, caller), nil)
			return testkit.Request{Method: http.MethodPost, Path: "/shift-transfers/" + id.String() + "/withdraw"}
		}},
	})
}
