package demo

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/notification"
)

type entry struct {
	id                uuid.UUID
	shift             shift
	clockInAt         time.Time
	clockOutAt        time.Time
	clockOutDistanceM int
	flags             []string
}

// addEntries adds a time entry for each shift that has started, a few review flags and a correction request.
func (d *dataset) addEntries(shifts []shift) {
	var entries []*entry
	for _, item := range shifts {
		if item.status == api.ShiftStatusPublished && !item.isClockInMissing && item.startAt.Before(d.now) {
			entries = append(entries, &entry{
				id: uuid.New(), shift: item, clockOutDistanceM: d.pickInt(5, 60), flags: []string{},
				clockInAt:  item.startAt.Add(-time.Duration(d.pickInt(0, 7)) * time.Minute),
				clockOutAt: item.endAt.Add(time.Duration(d.pickInt(-3, 12)) * time.Minute),
			})
		}
	}
	offSiteEntry := d.findRecentEntry(entries, chloe)
	offSiteEntry.flags = []string{"offSite"}
	offSiteEntry.clockOutDistanceM = 640
	lateEntry := d.findRecentEntry(entries, dimitri)
	lateEntry.flags = []string{"lateClockOut"}
	lateEntry.clockOutAt = lateEntry.shift.endAt.Add(155 * time.Minute)

	for _, item := range entries {
		d.addEntry(item)
	}
	d.addCorrectionRequest(d.findRecentEntry(entries, eva))
}

// findRecentEntry returns the member's last entry that ended at least four hours ago.
func (d *dataset) findRecentEntry(entries []*entry, member *person) *entry {
	for _, item := range slices.Backward(entries) {
		if item.shift.member == member && d.now.Sub(item.clockOutAt) > 4*time.Hour {
			return item
		}
	}
	panic("recurringShifts has no past shift for " + member.key)
}

// addEntry stores the entry, as open if its clock-out is in the future.
func (d *dataset) addEntry(item *entry) {
	status, clockOutAt, clockOutDistanceM := api.TimeEntryStatusClosed, &item.clockOutAt, &item.clockOutDistanceM
	if item.clockOutAt.After(d.now) {
		status, clockOutAt, clockOutDistanceM = api.TimeEntryStatusOpen, nil, nil
	}
	d.batch.Queue(`
		INSERT INTO time_entries (id, org_id, venue_id, user_id, shift_id, work_date, status, flags,
			clock_in_at, clock_in_synced_at, clock_in_distance_m, clock_in_accuracy_m,
			clock_out_at, clock_out_synced_at, clock_out_distance_m)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $9, $10, $11, $12, $12, $13)`,
		item.id, d.orgID, d.venueIDs[item.shift.site], d.userIDs[item.shift.member], item.shift.id,
		calendar.DateOf(item.clockInAt, d.location), status, item.flags,
		item.clockInAt, d.pickInt(5, 60), d.pickInt(8, 25), clockOutAt, clockOutDistanceM)
}

func (d *dataset) addCorrectionRequest(item *entry) {
	id, workDate, createdAt := uuid.New(), calendar.DateOf(item.clockInAt, d.location), item.clockOutAt.Add(time.Hour)
	d.batch.Queue(`
		INSERT INTO correction_requests (id, org_id, venue_id, user_id, entry_id, work_date, clock_in_at, clock_out_at, reason, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		id, d.orgID, d.venueIDs[item.shift.site], d.userIDs[item.shift.member], item.id, workDate,
		item.clockInAt, item.shift.endAt.Add(45*time.Minute), "I clocked out, then stayed to help count the till.", createdAt)
	d.addNotification(getManager(item.shift.site), createdAt, notification.Message{
		Kind: "correctionRequested", RefType: api.NotificationRefTypeCorrectionRequest, RefID: id.String(),
		Params: notification.Params{
			Texts: map[string]string{"Name": item.shift.member.name},
			Dates: map[string]calendar.Date{"Date": workDate},
		},
	})
}
