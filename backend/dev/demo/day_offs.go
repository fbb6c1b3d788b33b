package demo

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/notification"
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

var decisionKindsByStatus = map[string]string{"approved": "dayOffApproved", "rejected": "dayOffRejected"}

func (d *dataset) addDayOffs() {
	for _, request := range dayOffs {
		id, manager, createdAt := uuid.New(), getManager(request.member.venues[0]), d.now.Add(-request.age)
		from, to := d.getDayOffRange(request)
		d.batch.Queue(`
			INSERT INTO day_off_requests (id, org_id, user_id, from_date, to_date, type, reason, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
			id, d.orgID, d.userIDs[request.member], from, to, request.kind, request.reason, createdAt)
		d.addNotification(manager, createdAt, d.buildDayOffMessage("dayOffRequested", id, request))
		if kind, isDecided := decisionKindsByStatus[request.status]; isDecided {
			decidedAt := createdAt.Add(2 * time.Hour)
			d.batch.Queue(`UPDATE day_off_requests SET status = $2, comment = $3, decided_by = $4, decided_at = $5 WHERE id = $1`,
				id, request.status, request.comment, d.userIDs[manager], decidedAt)
			d.addNotification(request.member, decidedAt, d.buildDayOffMessage(kind, id, request))
		}
	}
}

func (d *dataset) buildDayOffMessage(kind string, id uuid.UUID, request dayOff) notification.Message {
	from, to := d.getDayOffRange(request)
	return notification.Message{
		Kind: kind, RefType: api.NotificationRefTypeDayOff, RefID: id.String(),
		Params: notification.Params{
			Texts: map[string]string{"Name": request.member.name, "Comment": request.comment},
			Dates: map[string]calendar.Date{"From": from, "To": to},
			Count: &request.dayCount,
		},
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
