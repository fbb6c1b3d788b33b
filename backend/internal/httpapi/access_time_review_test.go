package httpapi_test

import (
	"net/http"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func buildCorrectionBody() testkit.Object {
	return testkit.Object{
		"version": 1, "reason": "Phone was dead",
		"clockInAt": testkit.ParseInstant("2026-10-13 10:00"), "clockOutAt": testkit.ParseInstant("2026-10-13 17:00"),
	}
}

func buildNewEntryBody(fixture *testkit.Fixture) testkit.Object {
	body := buildCorrectionBody()
	body["venueId"] = fixture.VenueID
	return body
}

func createCorrectionRequestPath(fixture *testkit.Fixture, requester *testkit.User) string {
	request := testkit.Decode[api.CorrectionRequest](requester.Post("/correction-requests", buildNewEntryBody(fixture)))
	return "/correction-requests/" + request.ID.String()
}

func arrangeStaffEntryRequest(method, pathSuffix string) func(*testkit.Fixture, *testkit.User) testkit.Request {
	return func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
		entryID := fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-13 10:00", "2026-10-13 18:00")
		return testkit.Request{Method: method, Path: "/time-entries/" + entryID.String() + pathSuffix, Body: buildCorrectionBody()}
	}
}

func arrangeReviewListRequest(path string) func(*testkit.Fixture, *testkit.User) testkit.Request {
	return func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
		return testkit.Request{Method: http.MethodGet, Path: path + "?venueId=" + fixture.VenueID.String()}
	}
}

func init() {
	registerOperations(map[string]operationCase{
		"getLiveBoard":                  {audience: managers, hasScopedID: true, arrange: arrangeReviewListRequest("/live-board")},
		"getPendingActions":             {audience: managers, hasScopedID: true, arrange: arrangeReviewListRequest("/pending-actions")},
		"listFlaggedEntries":            {audience: managers, hasScopedID: true, arrange: arrangeReviewListRequest("/time-entries/flagged")},
		"listEntryEmployees":            {audience: managers, hasScopedID: true, arrange: arrangeReviewListRequest("/time-entries/employees")},
		"listPendingCorrectionRequests": {audience: managers, hasScopedID: true, arrange: arrangeReviewListRequest("/correction-requests")},
		"listOwnCorrectionRequests":     {audience: signedInUsers, arrange: arrangeGet("/me/correction-requests")},
		"correctTimeEntry":              {audience: managers, hasScopedID: true, arrange: arrangeStaffEntryRequest(http.MethodPatch, "")},
		"voidTimeEntry":                 {audience: managers, hasScopedID: true, arrange: arrangeStaffEntryRequest(http.MethodPost, "/void")},
		"acceptTimeEntry":               {audience: managers, hasScopedID: true, arrange: arrangeStaffEntryRequest(http.MethodPost, "/accept")},
		"getTimeEntry": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			entryID := fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-14 10:00")
			return testkit.Request{Method: http.MethodGet, Path: "/time-entries/" + entryID.String()}
		}},
		"createManualEntry": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			body := buildNewEntryBody(fixture)
			body["userId"] = fixture.Staff.ID
			return testkit.Request{Method: http.MethodPost, Path: "/time-entries/manual", Body: body}
		}},
		"createCorrectionRequest": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			body := buildNewEntryBody(fixture)
			body["clientId"] = uuid.New()
			return testkit.Request{Method: http.MethodPost, Path: "/correction-requests", Body: body}
		}},
		"getCorrectionRequest": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodGet, Path: createCorrectionRequestPath(fixture, fixture.Staff)}
		}},
		"decideCorrectionRequest": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPatch, Path: createCorrectionRequestPath(fixture, fixture.Staff), Body: testkit.Object{"status": "approved"}}
		}},
		"cancelCorrectionRequest": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPost, Path: createCorrectionRequestPath(fixture, caller) + "/cancel"}
		}},
	})
}
