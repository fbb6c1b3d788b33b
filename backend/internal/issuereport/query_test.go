package issuereport_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/testkit"
)

func TestGetReport_ColleagueAtSameVenue_SeesNeitherReportNorPhoto(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	report := createReport(fixture, nil, fixture.EncodePhoto(8))
	colleague := fixture.CreateUser("Ben Staff", api.RoleStaff, fixture.VenueID)

	colleague.Get("/reports/"+report.ID.String()).RequireError(http.StatusNotFound, "not_found")
	colleague.Get(report.PhotoPaths[0]).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, testkit.Decode[api.IssueReportList](colleague.Get("/me/reports")).Items)
}

func TestOpenPhoto_IndexOutOfRange_ReturnsNotFound(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	report := createReport(fixture, nil, fixture.EncodePhoto(8))

	for _, index := range []string{"-1", "1"} {
		fixture.Staff.Get("/reports/"+report.ID.String()+"/photos/"+index).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestListReports_Unresolved_OmitsResolvedAndUnmanagedVenues(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	expected := createReport(fixture, nil)
	createReport(fixture, map[string]string{"venueId": fixture.OtherVenueID.String()})
	updateReport(fixture, createReport(fixture, nil), testkit.Object{"status": "resolved"})

	list := testkit.Decode[api.IssueReportList](fixture.Manager.Get("/reports?isResolved=false"))

	assert.Equal(t, api.IssueReportList{Items: []api.IssueReport{expected}, UnresolvedCount: 1}, list)
}

func TestListOwnReports_MoreThanOnePage_ContinuesAtCursor(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	for range paging.PageSize + 1 {
		createReport(fixture, nil)
	}
	firstPage := testkit.Decode[api.IssueReportList](fixture.Staff.Get("/me/reports"))

	secondPage := testkit.Decode[api.IssueReportList](fixture.Staff.Get("/me/reports?cursor=" + url.QueryEscape(*firstPage.NextCursor)))

	require.Len(t, secondPage.Items, 1)
	assert.NotContains(t, firstPage.Items, secondPage.Items[0])
}
