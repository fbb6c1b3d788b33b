package issuereport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func updateReport(fixture *testkit.Fixture, report api.IssueReport, body testkit.Object) api.IssueReport {
	return testkit.Decode[api.IssueReport](fixture.Manager.Patch("/reports/"+report.ID.String(), body))
}

func TestUpdateReport_StatusAndNote_AreVisibleToAuthor(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	report := createReport(fixture, nil)

	updateReport(fixture, report, testkit.Object{"status": "inProgress", "resolutionNote": "Technician booked."})

	seen := testkit.Decode[api.IssueReport](fixture.Staff.Get("/reports/" + report.ID.String()))
	assert.Equal(t, api.IssueReportStatusInProgress, seen.Status)
	assert.Equal(t, "Technician booked.", seen.ResolutionNote)
}

func TestUpdateReport_NoteOmitted_KeepsNote(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	report := updateReport(fixture, createReport(fixture, nil), testkit.Object{"status": "inProgress", "resolutionNote": "Ordered."})

	updated := updateReport(fixture, report, testkit.Object{"status": "resolved"})

	assert.Equal(t, "Ordered.", updated.ResolutionNote)
}

func TestUpdateReport_RepeatedRequest_NotifiesAuthorOnce(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	report := createReport(fixture, nil)

	updateReport(fixture, report, testkit.Object{"status": "resolved"})
	updateReport(fixture, report, testkit.Object{"status": "resolved"})

	assert.Equal(t, []string{"reportResolved"}, fixture.Staff.ListNotificationKinds())
}
