package schedule_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func buildUnavailablePeriod(weekday int, startTime, endTime string) testkit.Object {
	return testkit.Object{"weekday": weekday, "startTime": startTime, "endTime": endTime}
}

func putUnavailablePeriods(user *testkit.User, periods ...testkit.Object) testkit.Response {
	return user.Put("/me/availability", testkit.Object{"unavailablePeriods": append([]testkit.Object{}, periods...)})
}

func TestGetOwnAvailability_NeverSet_ReturnsNoRestrictions(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	assert.JSONEq(t, `{"unavailablePeriods": []}`, string(fixture.Staff.Get("/me/availability").Body))
}

func TestReplaceOwnAvailability_UnorderedAndRepeatedPeriods_StoresThemOnceInOrder(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	periods := []testkit.Object{{"weekday": 7}, buildUnavailablePeriod(2, "22:00", "06:30"), {"weekday": 7}}

	fixture.Staff.Put("/me/availability", testkit.Object{"unavailablePeriods": periods, "preferredWeeklyMinutes": 1200}).RequireSuccess()

	assert.JSONEq(t, `{
		"unavailablePeriods": [{"weekday": 2, "startTime": "22:00", "endTime": "06:30"}, {"weekday": 7}],
		"preferredWeeklyMinutes": 1200
	}`, string(fixture.Staff.Get("/me/availability").Body))
}

func TestReplaceOwnAvailability_Empty_ClearsThePreviousOne(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Staff.Put("/me/availability", testkit.Object{
		"unavailablePeriods": []testkit.Object{{"weekday": 1}}, "preferredWeeklyMinutes": 1200,
	}).RequireSuccess()

	assert.JSONEq(t, `{"unavailablePeriods": []}`, string(putUnavailablePeriods(fixture.Staff).Body))
}

func TestReplaceOwnAvailability_InvalidPeriods_NamesTheField(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	cases := []struct {
		periods                     []testkit.Object
		expectedCode, expectedField string
	}{
		{[]testkit.Object{{"weekday": 8}}, "validation_failed", "unavailablePeriods[0].weekday"},
		{slices.Repeat([]testkit.Object{{"weekday": 1}}, 29), "validation_failed", "unavailablePeriods"},
		{[]testkit.Object{{"weekday": 1, "startTime": "08:00"}}, "unavailable_period_times", "unavailablePeriods[0].endTime"},
		{[]testkit.Object{buildUnavailablePeriod(1, "08:00", "08:00")}, "unavailable_period_times", "unavailablePeriods[0].endTime"},
	}
	for _, testCase := range cases {
		body := putUnavailablePeriods(fixture.Staff, testCase.periods...).RequireError(http.StatusUnprocessableEntity, testCase.expectedCode)

		assert.Contains(t, body.Fields, testCase.expectedField)
	}
}

func TestReplaceOwnAvailability_PreferredMinutesOutOfRange_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	for _, minutes := range []int{0, 4801} {
		fixture.Staff.Put("/me/availability", testkit.Object{"unavailablePeriods": []testkit.Object{}, "preferredWeeklyMinutes": minutes}).
			RequireError(http.StatusUnprocessableEntity, "validation_failed")
	}
}

func TestGetShift_UnavailablePeriod_WarnsOnlyIfItExcludesTheShift(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	// Saturday night, in which DST ends.
	shiftID := fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusDraft, "2026-10-24 20:00", "2026-10-25 04:00")
	cases := map[string]struct {
		period          testkit.Object
		expectedWarning bool
	}{
		"whole day of the start":  {testkit.Object{"weekday": 6}, true},
		"whole day of the end":    {testkit.Object{"weekday": 7}, false},
		"ends at the start":       {buildUnavailablePeriod(6, "08:00", "20:00"), false},
		"ends after the start":    {buildUnavailablePeriod(6, "08:00", "20:01"), true},
		"starts at the end":       {buildUnavailablePeriod(7, "04:00", "12:00"), false},
		"starts before the end":   {buildUnavailablePeriod(7, "03:59", "12:00"), true},
		"from the previous night": {buildUnavailablePeriod(5, "23:00", "21:00"), true},
	}
	for name, testCase := range cases {
		putUnavailablePeriods(fixture.Staff, testCase.period).RequireSuccess()

		warnings := testkit.Decode[api.Shift](fixture.Manager.Get("/shifts/" + shiftID.String())).Warnings

		assert.Equal(t, testCase.expectedWarning, slices.Contains(warnings, api.ShiftWarning{Type: api.ShiftWarningTypeUnavailable}), name)
	}
}

func TestPublishWeek_ShiftAgainstAvailability_IsNotBlocked(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	putUnavailablePeriods(fixture.Staff, testkit.Object{"weekday": 1}).RequireSuccess()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusDraft, "2026-10-19 18:00", "2026-10-20 02:00")

	fixture.Manager.Post("/shifts/publish", testkit.Object{"venueId": fixture.VenueID, "week": "2026-10-19"}).RequireSuccess()
}

func TestGetWeek_EmployeeWithAvailability_IncludesIt(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	expected := testkit.Decode[api.Availability](putUnavailablePeriods(fixture.Staff, buildUnavailablePeriod(3, "08:00", "14:00")))

	week := testkit.Decode[api.ScheduleWeek](fixture.Manager.Get("/shifts?week=2026-10-19&venueId=" + fixture.VenueID.String()))

	assert.Equal(t, &expected, week.Employees[0].Availability)
}
