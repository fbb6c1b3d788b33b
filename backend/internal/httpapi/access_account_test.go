package httpapi_test

import (
	"net/http"

	"tapshift/backend/internal/testkit"
)

// arrangeGet returns an arrange function for a GET that needs no records.
func arrangeGet(path string) func(*testkit.Fixture, *testkit.User) testkit.Request {
	return func(*testkit.Fixture, *testkit.User) testkit.Request {
		return testkit.Request{Method: http.MethodGet, Path: path}
	}
}

func init() {
	registerOperations(map[string]operationCase{
		"checkHealth":    {audience: anyone, arrange: arrangeGet("/healthz")},
		"checkReadiness": {audience: anyone, arrange: arrangeGet("/readyz")},
		"signIn": {audience: anyone, arrange: func(_ *testkit.Fixture, caller *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPost, Path: "/auth/login", Body: testkit.Object{"email": caller.Email, "password": testkit.Password}}
		}},
		"refreshSession": {audience: anyone, arrange: func(_ *testkit.Fixture, caller *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPost, Path: "/auth/refresh", Body: testkit.Object{"refreshToken": caller.SignIn().RefreshToken}}
		}},
		"signOut": {audience: anyone, arrange: func(_ *testkit.Fixture, caller *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPost, Path: "/auth/logout", Body: testkit.Object{"refreshToken": caller.SignIn().RefreshToken}}
		}},
		"requestPasswordReset": {audience: anyone, arrange: func(_ *testkit.Fixture, caller *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPost, Path: "/auth/forgot", Body: testkit.Object{"email": caller.Email}}
		}},
		"changePassword": {audience: signedInUsers, arrange: func(*testkit.Fixture, *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPut, Path: "/me/password", Body: testkit.Object{"currentPassword": testkit.Password, "newPassword": testkit.Password}}
		}},
		"getProfile": {audience: signedInUsers, arrange: arrangeGet("/me")},
		"updateProfile": {audience: signedInUsers, arrange: func(*testkit.Fixture, *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPatch, Path: "/me", Body: testkit.Object{"locale": "de", "pushEnabled": false}}
		}},
		"listOwnShifts": {audience: signedInUsers, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			fixture.InsertShift(caller, fixture.VenueID, "published", "2026-10-14 18:00", "2026-10-15 02:00")
			return testkit.Request{Method: http.MethodGet, Path: "/me/shifts?from=2026-10-12&to=2026-10-18"}
		}},
	})
}
