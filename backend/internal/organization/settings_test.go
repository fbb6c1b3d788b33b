package organization_test

import (
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/testkit"
)

// The records of a new testkit.Fixture.
var (
	fixtureSettings = organization.Settings{Name: "Harbor Group", Currency: "EUR", Timezone: testkit.Timezone}
	fixtureVenue    = organization.VenueInput{
		Name: "Harbor Bar", Latitude: testkit.VenueLatitude, Longitude: testkit.VenueLongitude, GeofenceRadiusM: 150, Active: true,
	}
	eveningTemplate = organization.ShiftTemplateInput{Start: calendar.NewTimeOfDay(18, 0), End: calendar.NewTimeOfDay(2, 0)}
)

func buildVenueInput(name string) organization.VenueInput {
	return organization.VenueInput{Name: name, Latitude: 52.5, Longitude: 13.4, GeofenceRadiusM: 150, Active: true}
}

func TestOwnerOperations_Manager_AreForbidden(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	service, ctx, manager := f.Services.Organization, t.Context(), f.Manager.LoadActor()
	_, createVenueErr := service.CreateVenue(ctx, manager, buildVenueInput("Rooftop"))
	_, listAuditLogErr := service.ListAuditLog(ctx, manager, organization.AuditFilter{})

	for operation, err := range map[string]error{
		"CreateVenue":         createVenueErr,
		"ListAuditLog":        listAuditLogErr,
		"UpdateVenue":         service.UpdateVenue(ctx, manager, f.VenueID, fixtureVenue, buildVenueInput("Rooftop")),
		"CreatePosition":      service.CreatePosition(ctx, manager, organization.PositionInput{Name: "Host"}),
		"UpdatePosition":      service.UpdatePosition(ctx, manager, f.PositionID, organization.PositionInput{}, organization.PositionInput{Name: "Host"}),
		"DeletePosition":      service.DeletePosition(ctx, manager, f.PositionID),
		"UpdateShiftTemplate": service.UpdateShiftTemplate(ctx, manager, f.GetTemplateID(api.ShiftTemplateNameNight), eveningTemplate, eveningTemplate),
		"UpdateSettings":      service.UpdateSettings(ctx, manager, fixtureSettings, fixtureSettings),
		"SetOvertimeRule":     service.SetOvertimeRule(ctx, manager, organization.OvertimeRuleInput{}),
		"DeleteOvertimeRule":  service.DeleteOvertimeRule(ctx, manager, testkit.ParseDate("2026-10-19")),
	} {
		assert.ErrorIs(t, err, apperror.ErrForbidden, operation)
	}
}

func TestCreateVenue_DuplicateName_ReturnsFieldError(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	_, err := f.Services.Organization.CreateVenue(t.Context(), f.Owner.LoadActor(), buildVenueInput(" harbor  BAR"))

	assertFieldError(t, err, "name", "error.name_taken")
}

func TestUpdateVenue_OtherOrganization_IsNotFound(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	err := f.Services.Organization.UpdateVenue(t.Context(), f.CreateFixture().Owner.LoadActor(), f.VenueID, fixtureVenue, buildVenueInput("Rooftop"))

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestUpdateVenue_ConcurrentSavesOfOneOriginal_AcceptsOne(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	owner, names := f.Owner.LoadActor(), []string{"Rooftop", "Cellar", "Garden", "Terrace"}
	var savedCount atomic.Int32

	var group errgroup.Group
	for _, name := range names {
		group.Go(func() error {
			err := f.Services.Organization.UpdateVenue(t.Context(), owner, f.VenueID, fixtureVenue, buildVenueInput(name))
			if err == nil {
				savedCount.Add(1)
			}
			return err
		})
	}

	require.ErrorIs(t, group.Wait(), apperror.ErrStaleVersion)
	assert.EqualValues(t, 1, savedCount.Load())
}

func TestDeletePosition_HeldByPerson_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	assert.EqualError(t, f.Services.Organization.DeletePosition(t.Context(), f.Owner.LoadActor(), f.PositionID), "position_in_use")
}

func TestUpdateShiftTemplate_SeventeenHours_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	input := organization.ShiftTemplateInput{Start: calendar.NewTimeOfDay(18, 0), End: calendar.NewTimeOfDay(11, 0)}

	err := f.Services.Organization.UpdateShiftTemplate(t.Context(), f.Owner.LoadActor(), f.GetTemplateID(api.ShiftTemplateNameEvening), eveningTemplate, input)

	assertFieldError(t, err, "end", "error.template_length")
}

func TestUpdateSettings_NewCurrencyWhileLocked_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.LockPayroll("2026-09-30")

	err := f.Services.Organization.UpdateSettings(t.Context(), f.Owner.LoadActor(), fixtureSettings,
		organization.Settings{Name: "Harbor Group", Currency: "PLN", Timezone: testkit.Timezone})

	assertFieldError(t, err, "currency", "error.currency_locked")
}

func TestUpdateSettings_TimezoneWouldLockToday_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.SetNow(testkit.ParseInstant("2026-10-15 03:00"))
	f.LockPayroll("2026-10-14")

	err := f.Services.Organization.UpdateSettings(t.Context(), f.Owner.LoadActor(), fixtureSettings,
		organization.Settings{Name: "Harbor Group", Currency: "EUR", Timezone: "America/New_York"})

	assertFieldError(t, err, "timezone", "error.timezone_locks_today")
}

func TestUpdateSettings_TimezoneKeepsTodayUnlocked_Succeeds(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.SetNow(testkit.ParseInstant("2026-10-15 06:00"))
	f.LockPayroll("2026-10-14")

	err := f.Services.Organization.UpdateSettings(t.Context(), f.Owner.LoadActor(), fixtureSettings,
		organization.Settings{Name: "Harbor Group", Currency: "EUR", Timezone: "America/New_York"})

	assert.NoError(t, err)
}

func TestListAuditLog_DateFilter_UsesOrganizationTimezone(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.SetNow(testkit.ParseInstant("2026-10-15 00:30"))
	require.NoError(t, setRate(f, f.Owner, f.Staff, "2026-11-01", 1200))
	date := testkit.ParseDate("2026-10-15")

	page, err := f.Services.Organization.ListAuditLog(t.Context(), f.Owner.LoadActor(), organization.AuditFilter{From: &date, To: &date})

	require.NoError(t, err)
	require.Len(t, page.Entries, 1)
	assert.Equal(t, "hourlyRate", page.Entries[0].EntityType)
}

func TestListAuditLog_SecondPage_ReturnsOldestRecord(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	owner := f.Owner.LoadActor()
	for range paging.PageSize {
		require.NoError(t, f.Services.Organization.UpdateVenue(t.Context(), owner, f.VenueID, fixtureVenue, fixtureVenue))
	}
	firstPage, err := f.Services.Organization.ListAuditLog(t.Context(), owner, organization.AuditFilter{})
	require.NoError(t, err)

	secondPage, err := f.Services.Organization.ListAuditLog(t.Context(), owner, organization.AuditFilter{BeforeID: firstPage.NextBeforeID})

	require.NoError(t, err)
	require.Len(t, secondPage.Entries, 1)
	assert.Equal(t, "organization", secondPage.Entries[0].EntityType)
}
