package schedule_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestPublishWeek_Drafts_BecomeVisibleToStaff(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := createDraft(fixture, nil).ID

	publishWeek(fixture).RequireSuccess()

	assert.Equal(t, api.ShiftStatusPublished, testkit.Decode[api.Shift](fixture.Staff.Get(getShiftPath(shiftID))).Status)
}

func TestPublishWeek_SeveralShiftsOfOneEmployee_SendsOneNotification(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	createDraft(fixture, nil)
	createDraft(fixture, testkit.Object{"date": "2026-10-13"})

	publishWeek(fixture).RequireSuccess()

	assert.Equal(t, []string{"schedulePublished"}, fixture.Staff.ListNotificationKinds())
}

func TestPublishWeek_OwnAndStartedUnassignedShifts_PublishesWithoutNotifying(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	createDraft(fixture, testkit.Object{"userId": fixture.Manager.ID})
	createDraft(fixture, testkit.Object{"userId": nil})

	assert.Equal(t, api.PublishWeekResult{PublishedCount: 2}, testkit.Decode[api.PublishWeekResult](publishWeek(fixture)))
}

func TestPublishWeek_AssignedAndUnassignedShifts_CountsEveryRecipientOnce(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.CreateUser("Ben Staff", api.RoleStaff, fixture.VenueID)
	createDraft(fixture, nil)
	fixture.InsertUnassignedShift(api.ShiftStatusDraft, fridayShiftStart, fridayShiftEnd)

	result := testkit.Decode[api.PublishWeekResult](publishWeek(fixture))

	assert.Equal(t, 2, result.NotifiedCount)
	assert.Equal(t, 2, testkit.QueryValue[int](fixture.Server, `SELECT count(*) FROM notifications WHERE org_id = $1`, fixture.OrgID))
}

func TestPublishWeek_Repeated_PublishesNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	createDraft(fixture, nil)
	publishWeek(fixture).RequireSuccess()

	assert.Zero(t, testkit.Decode[api.PublishWeekResult](publishWeek(fixture)))
}

func TestPublishWeek_OverlappingDrafts_ReturnsConflictAndPublishesNone(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	firstID, secondID := createDraft(fixture, nil).ID, createDraft(fixture, testkit.Object{"startTime": "22:00", "endTime": "06:00"}).ID
	insertEveningShift(fixture, api.ShiftStatusDraft)

	body := publishWeek(fixture).RequireError(http.StatusConflict, "schedule_conflicts")

	assert.ElementsMatch(t, []string{firstID.String(), secondID.String()}, body.Details)
	assert.Zero(t, countShifts(fixture, api.ShiftStatusPublished))
}

func TestPublishWeek_DraftOnApprovedDayOff_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-16", "2026-10-16")
	insertEveningShift(fixture, api.ShiftStatusDraft)

	publishWeek(fixture).RequireError(http.StatusConflict, "schedule_conflicts")
}

func TestPublishWeek_PublishedShiftOnApprovedDayOff_BlocksOtherDrafts(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertEveningShift(fixture, api.ShiftStatusPublished)
	fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-16", "2026-10-16")
	createDraft(fixture, testkit.Object{"userId": fixture.Manager.ID})

	publishWeek(fixture).RequireError(http.StatusConflict, "schedule_conflicts")
}

func TestPublishWeek_WarningsOnly_Succeeds(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-16", "2026-10-16")
	fixture.InsertShift(fixture.Staff, fixture.OtherVenueID, api.ShiftStatusDraft, "2026-10-16 12:00", "2026-10-16 20:00")
	insertEveningShift(fixture, api.ShiftStatusDraft)

	publishWeek(fixture).RequireSuccess()
}

func TestPublishWeek_TwoVenuesConcurrently_PublishesExactlyOne(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	venueIDs := []uuid.UUID{fixture.VenueID, fixture.OtherVenueID}
	users := []*testkit.User{fixture.Staff, fixture.CreateUser("Ben Staff", api.RoleStaff, venueIDs...)}
	for weekIndex := range 10 {
		monday := testkit.ParseDate(testWeek).AddDays(7 * weekIndex).String()
		for _, venueID := range venueIDs {
			for _, user := range users {
				fixture.InsertShift(user, venueID, api.ShiftStatusDraft, monday+" 10:00", monday+" 18:00")
			}
		}

		statuses := make([]int, len(venueIDs))
		var requests sync.WaitGroup
		for index, venueID := range venueIDs {
			requests.Go(func() {
				statuses[index] = fixture.Owner.Post("/shifts/publish", testkit.Object{"venueId": venueID, "week": monday}).Status
			})
		}
		requests.Wait()

		require.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	}
	assert.Equal(t, 10*len(users), countShifts(fixture, api.ShiftStatusPublished))
}

func TestPublishWeek_SameVenueConcurrently_NotifiesOnce(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	createDraft(fixture, nil)

	var requests sync.WaitGroup
	for range 3 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, publishWeek(fixture).Status) })
	}
	requests.Wait()

	assert.Len(t, fixture.Staff.ListNotificationKinds(), 1)
}
