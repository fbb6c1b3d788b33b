package organization_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/testkit"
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
		"UpdateVenue":         service.UpdateVenue(ctx, manager, f.VenueID, buildVenueInput("Rooftop")),
		"CreatePosition":      service.CreatePosition(ctx, manager, organization.PositionInput{Name: "Host"}),
		"UpdatePosition":      service.UpdatePosition(ctx, manager, f.PositionID, organization.PositionInput{Name: "Host"}),
		"DeletePosition":      service.DeletePosition(ctx, manager, f.PositionID),
		"UpdateShiftTemplate": service.UpdateShiftTemplate(ctx, manager, f.GetTemplateID(api.ShiftTemplateNameNight), organization.ShiftTemplateInput{}),
		"UpdateSettings":      service.UpdateSettings(ctx, manager, organization.Settings{}),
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

	err := f.Services.Organization.UpdateVenue(t.Context(), f.CreateFixture().Owner.LoadActor(), f.VenueID, buildVenueInput("Rooftop"))

	assert.ErrorIs(t, err, apperror.ErrNotFound)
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

	err := f.Services.Organization.UpdateShiftTemplate(t.Context(), f.Owner.LoadActor(), f.GetTemplateID(api.ShiftTemplateNameEvening), input)

	assertFieldError(t, err, "end", "error.template_length")
}

func TestUpdateSettings_NewCurrencyWhileLocked_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.LockPayroll("2026-09-30")

	err := f.Services.Organization.UpdateSettings(t.Context(), f.Owner.LoadActor(),
		organization.Settings{Name: "Harbor Group", Currency: "PLN", Timezone: testkit.Timezone})

	assertFieldError(t, err, "currency", "error.currency_locked")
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
		require.NoError(t, f.Services.Organization.UpdateVenue(t.Context(), owner, f.VenueID, buildVenueInput("Rooftop")))
	}
	firstPage, err := f.Services.Organization.ListAuditLog(t.Context(), owner, organization.AuditFilter{})
	require.NoError(t, err)

	secondPage, err := f.Services.Organization.ListAuditLog(t.Context(), owner, organization.AuditFilter{BeforeID: firstPage.NextBeforeID})

	require.NoError(t, err)
	require.Len(t, secondPage.Entries, 1)
	assert.Equal(t, "organization", secondPage.Entries[0].EntityType)
}
