package schedule_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestCopyPreviousWeek_AcrossDSTChange_KeepsLocalTimeAsDraft(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-23 18:00", "2026-10-24 02:00")

	shift := getShift(fixture, copyPreviousWeek(fixture, "2026-10-26").ShiftIds[0])

	assert.Equal(t, testkit.ParseInstant("2026-10-30 18:00"), shift.StartAt)
	assert.Equal(t, api.ShiftStatusDraft, shift.Status)
}

func TestCopyPreviousWeek_IntoLastWeekOfYear_ReachesThirdOfJanuary(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	createDraft(fixture, testkit.Object{"date": "2026-12-27"})

	copyPreviousWeek(fixture, "2026-12-28")

	assert.Equal(t, "2027-01-03", getWeek(fixture, "2026-12-28").Items[0].Date.String())
}

func TestCopyPreviousWeek_CancelledShift_IsSkippedAndReported(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertEveningShift(fixture, api.ShiftStatusCancelled)

	result := copyPreviousWeek(fixture, "2026-10-19")

	assert.Empty(t, result.ShiftIds)
	assert.Equal(t, 1, result.CancelledCount)
}

func TestCopyPreviousWeek_Repeated_AddsNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	createDraft(fixture, nil)
	createDraft(fixture, testkit.Object{"userId": nil})
	copyPreviousWeek(fixture, "2026-10-19")

	result := copyPreviousWeek(fixture, "2026-10-19")

	assert.Empty(t, result.ShiftIds)
	assert.Equal(t, 2, result.AlreadyPresentCount)
}

func TestCopyPreviousWeek_OneOfThreeUnassignedShiftsPresent_AddsTwo(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	for _, date := range []string{testWeek, testWeek, testWeek, "2026-10-19"} {
		createDraft(fixture, testkit.Object{"userId": nil, "date": date})
	}

	assert.Len(t, copyPreviousWeek(fixture, "2026-10-19").ShiftIds, 2)
}

func TestCopyPreviousWeek_EmployeesWhoLeft_BecomeUnassignedAndAreReported(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	transferred := fixture.CreateUser("Tom Transferred", api.RoleStaff, fixture.OtherVenueID)
	fixture.InsertShift(transferred, fixture.VenueID, api.ShiftStatusPublished, "2026-10-13 08:00", "2026-10-13 16:00")
	insertEveningShift(fixture, api.ShiftStatusPublished)
	fixture.Staff.Deactivate()

	result := copyPreviousWeek(fixture, "2026-10-19")

	assert.Equal(t, []string{"Ana Staff", "Tom Transferred"}, result.FormerEmployeeNames)
	assert.Equal(t, 2, result.UnassignedCount)
	assert.Nil(t, getShift(fixture, result.ShiftIds[0]).UserID)
}

func TestCopyPreviousWeek_DSTChangeMakesShiftTooLong_IsSkippedAndReported(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	createDraft(fixture, testkit.Object{"date": "2026-10-17", "startTime": "14:00", "endTime": "06:00"})

	assert.Equal(t, 1, copyPreviousWeek(fixture, "2026-10-19").InvalidLengthCount)
}

func TestCopyPreviousWeek_TimeSkippedByDSTChange_CopiesEnteredTime(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	createDraft(fixture, testkit.Object{"date": "2027-03-27", "startTime": "18:00", "endTime": "02:00"})

	shift := getShift(fixture, copyPreviousWeek(fixture, "2027-03-29").ShiftIds[0])

	assert.Equal(t, testkit.ParseInstant("2027-04-04 02:00"), shift.EndAt)
}

func TestCopyPreviousWeek_IntoAndOutOfDSTChange_RestoresEnteredTime(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2027-03-20 18:00", "2027-03-21 02:00")
	copyPreviousWeek(fixture, "2027-03-22")

	shift := getShift(fixture, copyPreviousWeek(fixture, "2027-03-29").ShiftIds[0])

	assert.Equal(t, testkit.ParseInstant("2027-04-04 02:00"), shift.EndAt)
}

func TestCopyPreviousWeek_TimeChangedToEndOfDSTGap_CopiesNewTime(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	draft := createDraft(fixture, testkit.Object{"date": "2027-03-27", "startTime": "18:00", "endTime": "02:00"})
	fixture.Manager.Patch(getShiftPath(draft.ID), testkit.Object{"version": 1, "startTime": "18:00", "endTime": "03:00"}).RequireSuccess()

	shift := getShift(fixture, copyPreviousWeek(fixture, "2027-03-29").ShiftIds[0])

	assert.Equal(t, testkit.ParseInstant("2027-04-04 03:00"), shift.EndAt)
}

func TestCopyPreviousWeek_TimezoneChangeMovedStartToPreviousDay_CopiesSevenDaysLater(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	source := createDraft(fixture, testkit.Object{"date": "2027-02-02", "startTime": "00:00", "endTime": "06:00"})
	fixture.Exec(`UPDATE organizations SET timezone = 'Europe/Lisbon'`)

	shift := getShift(fixture, copyPreviousWeek(fixture, "2027-02-08").ShiftIds[0])

	assert.Equal(t, source.StartAt.AddDate(0, 0, 7), shift.StartAt)
}

func TestCopyPreviousWeek_TimezoneChangeMovedStartToPreviousWeek_CopiesIntoRequestedWeek(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	createDraft(fixture, testkit.Object{"date": "2027-02-01", "startTime": "00:00", "endTime": "06:00"})
	fixture.Exec(`UPDATE organizations SET timezone = 'Europe/Lisbon'`)

	shift := getShift(fixture, copyPreviousWeek(fixture, "2027-02-08").ShiftIds[0])

	assert.Equal(t, "2027-02-14", shift.Date.String())
}

func TestCopyPreviousWeek_RepeatedAfterOpenCopyWasAssigned_AddsNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertEveningShift(fixture, api.ShiftStatusPublished)
	fixture.Staff.Deactivate()
	copyID := copyPreviousWeek(fixture, "2026-10-19").ShiftIds[0]
	fixture.Manager.Patch(getShiftPath(copyID), testkit.Object{"version": 1, "userId": fixture.Manager.ID}).RequireSuccess()

	result := copyPreviousWeek(fixture, "2026-10-19")

	assert.Empty(t, result.ShiftIds)
	assert.Equal(t, 1, result.AlreadyPresentCount)
}

func TestCopyPreviousWeek_OpenShiftBesideEmployeesPresentShift_IsCopied(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	createDraft(fixture, testkit.Object{"userId": nil})
	createDraft(fixture, nil)
	createDraft(fixture, testkit.Object{"date": "2026-10-19"})

	result := copyPreviousWeek(fixture, "2026-10-19")

	require.Len(t, result.ShiftIds, 1)
	assert.Nil(t, getShift(fixture, result.ShiftIds[0]).UserID)
}
