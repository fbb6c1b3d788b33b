package timeclock_test

import (
	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

const correctionReason = "Phone was dead"

func formatEntryPath(entryID uuid.UUID) string { return "/time-entries/" + entryID.String() }

func formatRequestPath(request api.CorrectionRequest) string {
	return "/correction-requests/" + request.ID.String()
}

// insertYesterdayEntry adds a closed entry on 13 October from 10:00 to 18:00.
func insertYesterdayEntry(fixture *testkit.Fixture, user *testkit.User) uuid.UUID {
	return fixture.InsertClosedEntry(user, fixture.VenueID, "2026-10-13 10:00", "2026-10-13 18:00")
}

func setReviewFlags(fixture *testkit.Fixture, entryID uuid.UUID, flags ...api.ReviewFlag) {
	fixture.Exec(`UPDATE time_entries SET flags = $2 WHERE id = $1`, entryID, flags)
}

func getEntryDetail(user *testkit.User, entryID uuid.UUID) api.TimeEntryDetail {
	return testkit.Decode[api.TimeEntryDetail](user.Get(formatEntryPath(entryID)))
}

func buildManualEntry(fixture *testkit.Fixture, user *testkit.User, start, end string) api.CreateManualEntryRequest {
	return api.CreateManualEntryRequest{
		UserID: user.ID, VenueID: fixture.VenueID, Reason: correctionReason,
		ClockInAt: testkit.ParseInstant(start), ClockOutAt: testkit.ParseInstant(end),
	}
}

func buildEntryCorrection(start, end string) api.CorrectTimeEntryRequest {
	return api.CorrectTimeEntryRequest{
		ClockInAt: testkit.ParseInstant(start), ClockOutAt: new(testkit.ParseInstant(end)), Reason: correctionReason, Version: 1,
	}
}

// buildCorrectionRequest asks for 13 October from 09:00 to 17:00. entryID is nil for a missing entry.
func buildCorrectionRequest(fixture *testkit.Fixture, entryID *uuid.UUID) api.CreateCorrectionRequest {
	return api.CreateCorrectionRequest{
		ClientID: new(uuid.New()), VenueID: fixture.VenueID, EntryID: entryID, Reason: correctionReason,
		ClockInAt: testkit.ParseInstant("2026-10-13 09:00"), ClockOutAt: testkit.ParseInstant("2026-10-13 17:00"),
	}
}

func sendCorrectionRequest(user *testkit.User, input api.CreateCorrectionRequest) api.CorrectionRequest {
	return testkit.Decode[api.CorrectionRequest](user.Post("/correction-requests", input))
}

func approveRequest(user *testkit.User, request api.CorrectionRequest) testkit.Response {
	return user.Patch(formatRequestPath(request), api.DecideCorrectionRequest{Status: api.CorrectionDecisionApproved})
}

func listPendingRequests(user *testkit.User) []api.CorrectionRequest {
	return testkit.Decode[api.CorrectionRequestList](user.Get("/correction-requests")).Items
}
