package demo

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/notification"
)

const (
	morning   = api.ShiftTemplateNameMorning
	afternoon = api.ShiftTemplateNameAfternoon
	evening   = api.ShiftTemplateNameEvening
	night     = api.ShiftTemplateNameNight

	minRestDuration = 11 * time.Hour
)

// recurringShift repeats every week on the days marked with x in weekdays, which starts on Monday.
type recurringShift struct {
	member   *person
	site     *venue
	position string
	template api.ShiftTemplateName
	weekdays string
}

// Each venue has, on every weekday, a day shift of someone without a running shift. Otherwise yesterday
// would have no labor cost shortly after midnight.
var recurringShifts = []recurringShift{
	{marta, harborBar, headWaiter, afternoon, ".xxxxxx"},
	{ana, harborBar, bartender, evening, "....xx."},
	{ana, cornerCafe, barista, morning, ".x....."},
	{ana, cornerCafe, barista, afternoon, "..x...."},
	{ben, harborBar, bartender, evening, "xxxx.xx"},
	{chloe, harborBar, waiter, afternoon, "..x..xx"},
	{chloe, harborBar, waiter, evening, "...x..."},
	{dimitri, harborBar, cook, afternoon, "..xxxxx"},
	{eva, harborBar, headWaiter, evening, "xx..xx."},
	{felix, harborBar, bartender, night, "....xx."},
	{felix, harborBar, waiter, afternoon, "x......"},
	{felix, cornerCafe, waiter, afternoon, ".x....."},
	{jonas, cornerCafe, barista, morning, "x..xx.."},
	{giulia, cornerCafe, barista, morning, "..x..xx"},
	{hugo, cornerCafe, cook, morning, "..xxxx."},
	{ines, cornerCafe, waiter, afternoon, "...xxxx"},
	{kasia, cornerCafe, barista, afternoon, "xx...xx"},
}

type shift struct {
	id         uuid.UUID
	member     *person
	site       *venue
	position   string
	templateID *uuid.UUID
	startAt    time.Time
	endAt      time.Time
	status     api.ShiftStatus
	note       string
	// isClockInMissing marks a running shift that gets no time entry.
	isClockInMissing bool
}

// addShifts adds and returns the shifts, each person's past ones in time order.
func (d *dataset) addShifts() []shift {
	running := d.buildRunningShifts()
	recurring := slices.DeleteFunc(d.buildRecurringShifts(), func(candidate shift) bool {
		return slices.ContainsFunc(running, func(other shift) bool { return lacksRest(candidate, other) })
	})
	shifts := slices.Concat(recurring, running)
	for _, item := range shifts {
		d.batch.Queue(`
			INSERT INTO shifts (id, org_id, venue_id, user_id, position_id, template_id, date, start_at, end_at, status, note, created_by)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
			item.id, d.orgID, d.venueIDs[item.site], d.userIDs[item.member], d.positionIDs[item.position], item.templateID,
			calendar.DateOf(item.startAt, d.location), item.startAt, item.endAt, item.status, item.note, d.userIDs[getManager(item.site)])
	}
	d.addPublishNotification(ana, cornerCafe, shifts)
	return shifts
}

// addPublishNotification tells the member about next week's shifts at site.
func (d *dataset) addPublishNotification(member *person, site *venue, shifts []shift) {
	monday, shiftCount := d.getWeekStart(1), 0
	for _, item := range shifts {
		if item.member == member && item.site == site && !calendar.DateOf(item.startAt, d.location).Before(monday) {
			shiftCount++
		}
	}
	d.addNotification(member, d.now.Add(-3*time.Hour), notification.Message{
		Kind: "schedulePublished", RefType: api.NotificationRefTypeScheduleWeek, RefID: monday.String(),
		Params: notification.Params{
			Texts: map[string]string{"Venue": site.name},
			Dates: map[string]calendar.Date{"Week": monday},
			Count: &shiftCount,
		},
	})
}

// buildRunningShifts fills the live board at any hour: Ana's shift has just started and Eva is late.
func (d *dataset) buildRunningShifts() []shift {
	buildShift := func(member *person, startAt time.Time, duration time.Duration) shift {
		return shift{
			id: uuid.New(), member: member, site: member.venues[0], position: member.positions[0],
			startAt: startAt, endAt: startAt.Add(duration), status: api.ShiftStatusPublished,
		}
	}
	currentHour := d.now.Truncate(time.Hour)
	anaShift := buildShift(ana, d.now.Truncate(15*time.Minute), 8*time.Hour)
	anaShift.isClockInMissing = true
	anaShift.note = "Birthday party of 20 on the terrace. Please prepare the welcome drinks."
	evaShift := buildShift(eva, d.now.Add(-20*time.Minute).Truncate(30*time.Minute), 6*time.Hour)
	evaShift.isClockInMissing = true
	return []shift{
		anaShift, evaShift,
		buildShift(ben, currentHour.Add(-2*time.Hour), 8*time.Hour),
		buildShift(chloe, currentHour.Add(-time.Hour), 6*time.Hour),
		buildShift(dimitri, currentHour.Add(-3*time.Hour), 6*time.Hour),
		buildShift(giulia, currentHour.Add(-time.Hour), 6*time.Hour),
	}
}

func (d *dataset) buildRecurringShifts() []shift {
	var shifts []shift
	for date := d.getWeekStart(-pastWeekCount); date.Before(d.getWeekStart(2)); date = date.AddDays(1) {
		for _, recurring := range recurringShifts {
			if recurring.weekdays[date.DaysSince(date.StartOfWeek())] == 'x' && !d.hasApprovedDayOff(recurring.member, date) {
				shifts = append(shifts, d.buildOccurrence(recurring, date))
			}
		}
	}
	return shifts
}

// buildOccurrence returns the shift on date. Harbor Bar's next week is still a draft.
func (d *dataset) buildOccurrence(recurring recurringShift, date calendar.Date) shift {
	template := d.templates[recurring.template]
	endDate := date
	if template.End < template.Start {
		endDate = date.AddDays(1)
	}
	status := api.ShiftStatusPublished
	if recurring.site == harborBar && !date.Before(d.getWeekStart(1)) {
		status = api.ShiftStatusDraft
	}
	return shift{
		id: uuid.New(), member: recurring.member, site: recurring.site, position: recurring.position, templateID: &template.ID,
		startAt: calendar.ToInstant(date, template.Start, d.location), endAt: calendar.ToInstant(endDate, template.End, d.location),
		status: status,
	}
}

// lacksRest reports whether two shifts of one person are less than minRestDuration apart.
func lacksRest(a, b shift) bool {
	return a.member == b.member && a.startAt.Before(b.endAt.Add(minRestDuration)) && b.startAt.Before(a.endAt.Add(minRestDuration))
}
