package httpapi_test

import (
	"net/http"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func init() {
	createReport := func(fixture *testkit.Fixture, author *testkit.User) api.IssueReport {
		return testkit.Decode[api.IssueReport](author.Send(fixture.BuildReportRequest(nil, fixture.EncodePhoto(8))))
	}

	registerOperations(map[string]operationCase{
		"listIssueReports": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			createReport(fixture, caller)
			return testkit.Request{Method: http.MethodGet, Path: "/reports?venueId=" + fixture.VenueID.String()}
		}},
		"listOwnIssueReports": {audience: signedInUsers, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			createReport(fixture, caller)
			return testkit.Request{Method: http.MethodGet, Path: "/me/reports"}
		}},
		"createIssueReport": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			return fixture.BuildReportRequest(nil)
		}},
		"getIssueReport": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodGet, Path: "/reports/" + createReport(fixture, caller).ID.String()}
		}},
		"getIssueReportPhoto": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodGet, Path: createReport(fixture, caller).PhotoPaths[0]}
		}},
		"updateIssueReport": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			path := "/reports/" + createReport(fixture, fixture.Staff).ID.String()
			return testkit.Request{Method: http.MethodPatch, Path: path, Body: testkit.Object{"status": "resolved"}}
		}},
	})
}
