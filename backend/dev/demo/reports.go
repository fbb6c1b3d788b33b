package demo

import "time"

type report struct {
	member      *person
	site        *venue
	kind        string
	title       string
	description string
	status      string
	note        string
	age         time.Duration
}

var reports = []report{
	{ben, harborBar, "lowStock", "Down to two bottles of gin", "We will run out before the weekend.", "open", "", 40 * time.Minute},
	{ana, harborBar, "damage", "Ice machine is leaking", "Water under the left side. I’ve put a mat down.", "open", "", 22 * time.Hour},
	{chloe, harborBar, "damage", "Cracked table on the terrace", "Table 12. I’ve taken it out of service.", "inProgress", "The carpenter comes this week.", 3 * day},
	{ana, harborBar, "lowStock", "Limes and mint", "", "resolved", "Delivered this morning.", 6 * day},
	{giulia, cornerCafe, "lowStock", "Oat milk", "One carton left.", "open", "", 5 * time.Hour},
	{ana, cornerCafe, "damage", "Grinder makes a rattling noise", "It still grinds, but unevenly.", "inProgress", "New burrs are on order.", 4 * day},
}

func (d *dataset) addReports() {
	for _, item := range reports {
		d.batch.Queue(`
			INSERT INTO issue_reports (org_id, venue_id, user_id, type, title, description, status, resolution_note, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
			d.orgID, d.venueIDs[item.site], d.userIDs[item.member], item.kind, item.title, item.description, item.status, item.note,
			d.now.Add(-item.age))
	}
}
