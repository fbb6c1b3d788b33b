package demo

import (
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/notification"
)

type report struct {
	member      *person
	site        *venue
	kind        api.IssueReportType
	title       string
	description string
	photoKeys   []string
	status      api.IssueReportStatus
	note        string
	age         time.Duration
}

var reports = []report{
	{
		member: ben, site: harborBar, kind: api.IssueReportTypeLowStock, age: 40 * time.Minute,
		title: "Down to two bottles of gin", description: "We will run out before the weekend.",
		photoKeys: []string{shelfPhotoKey}, status: api.IssueReportStatusOpen,
	},
	{
		member: ana, site: harborBar, kind: api.IssueReportTypeDamage, age: 22 * time.Hour,
		title: "Ice machine is leaking", description: "Water under the left side. I’ve put a mat down.",
		photoKeys: []string{leakPhotoKey, puddlePhotoKey}, status: api.IssueReportStatusOpen,
	},
	{
		member: chloe, site: harborBar, kind: api.IssueReportTypeDamage, age: 3 * day,
		title: "Cracked table on the terrace", description: "Table 12. I’ve taken it out of service.",
		status: api.IssueReportStatusInProgress, note: "The carpenter comes this week.",
	},
	{
		member: ana, site: harborBar, kind: api.IssueReportTypeLowStock, age: 6 * day,
		title: "Limes and mint", status: api.IssueReportStatusResolved, note: "Delivered this morning.",
	},
	{
		member: giulia, site: cornerCafe, kind: api.IssueReportTypeLowStock, age: 5 * time.Hour,
		title: "Oat milk", description: "One carton left.", status: api.IssueReportStatusOpen,
	},
	{
		member: ana, site: cornerCafe, kind: api.IssueReportTypeDamage, age: 4 * day,
		title: "Grinder makes a rattling noise", description: "It still grinds, but unevenly.",
		status: api.IssueReportStatusInProgress, note: "New burrs are on order.",
	},
}

func (d *dataset) addReports() {
	for _, item := range reports {
		id, manager, createdAt := uuid.New(), getManager(item.site), d.now.Add(-item.age)
		d.batch.Queue(`
			INSERT INTO issue_reports (id, org_id, venue_id, user_id, type, title, description, photo_keys, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, coalesce($8::text[], '{}'), $9)`,
			id, d.orgID, d.venueIDs[item.site], d.userIDs[item.member], item.kind, item.title, item.description, item.photoKeys, createdAt)
		d.addNotification(manager, createdAt, buildReportMessage(string(item.kind)+"Reported", id, item, item.member))
		if item.status == api.IssueReportStatusOpen {
			continue
		}
		updatedAt := createdAt.Add(12 * time.Hour)
		d.batch.Queue(`UPDATE issue_reports SET status = $2, resolution_note = $3, updated_by = $4, updated_at = $5 WHERE id = $1`,
			id, item.status, item.note, d.userIDs[manager], updatedAt)
		kind := "reportUpdated"
		if item.status == api.IssueReportStatusResolved {
			kind = "reportResolved"
		}
		d.addNotification(item.member, updatedAt, buildReportMessage(kind, id, item, manager))
	}
}

func buildReportMessage(kind string, id uuid.UUID, item report, actor *person) notification.Message {
	return notification.Message{
		Kind: kind, RefType: api.NotificationRefTypeIssueReport, RefID: id.String(),
		Params: notification.Params{Texts: map[string]string{"Name": actor.name, "Venue": item.site.name, "Title": item.title}},
	}
}
