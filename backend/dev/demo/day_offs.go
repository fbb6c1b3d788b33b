package demo

import (
	"slices"
	"time"

	"tapshift/backend/internal/calendar"
)

type dayOff struct {
	member *person
	// startOffset counts days from the current week's Monday. The current week has no day off,
	// so that none falls on a running shift.
	startOffset int
	dayCount    int
	kind        string
	status      string
	reason      string
	comment     string
	age         time.Duration
}

const day = 24 * time.Hour

var dayOffs = []dayOff{
	{ana, 11, 3, "vacation", "pending", "My sister’s wedding.", "", 26 * time.Hour},
	{eva, 22, 1, "personal", "pending", "", "", 3 * time.Hour},
	{ines, 17, 4, "vacation", "pending", "Visiting family in Porto.", "", 2 * day},
	{dimitri, 9, 2, "personal", "approved", "Moving house.", "Good luck with the move!", 5 * day},
	{ana, 10, 1, "personal", "approved", "Dentist.", "", 8 * day},
	{ana, -9, 1, "personal", "rejected", "Concert tickets.", "Sorry, we are fully booked that night.", 24 * day},
	{chloe, -12, 2, "sick", "approved", "", "Get well soon.", 19 * day},
}

func (d *dataset) addDayOffs() {
	for _, request := range dayOffs {
		from, to := d.getDayOffRange(request)
		createdAt := d.now.Add(-request.age)
		var decidedBy, decidedAt any
		if request.status != "pending" {
			decidedBy, decidedAt = d.userIDs[getManager(request.member.venues[0])], createdAt.Add(2*time.Hour)
		}
		d.batch.Queue(`
			INSERT INTO day_off_requests (org_id, user_id, from_date, to_date, type, status, reason, comment, decided_by, decided_at, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
			d.orgID, d.userIDs[request.member], from, to, request.kind, request.status, request.reason, request.comment,
			decidedBy, decidedAt, createdAt)
	}
}

func (d *dataset) getDayOffRange(request dayOff) (from, to calendar.Date) {
	from = d.getWeekStart(0).AddDays(request.startOffset)
	return from, from.AddDays(request.dayCount - 1)
}

func (d *dataset) hasApprovedDayOff(member *person, date calendar.Date) bool {
	return slices.ContainsFunc(dayOffs, func(request dayOff) bool {
		return request.member == member && request.status == "approved" && date.IsBetween(d.getDayOffRange(request))
	})
}
