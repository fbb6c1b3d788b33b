package testkit

import (
	"github.com/google/uuid"

	"tapshift/backend/api"
)

// The functions in this file arrange records directly in the database. start and end are
// "YYYY-MM-DD HH:mm" in Timezone; from and to are YYYY-MM-DD.

// InsertShift adds a bartender shift.
func (f *Fixture) InsertShift(user *User, venueID uuid.UUID, status api.ShiftStatus, start, end string) uuid.UUID {
	f.T.Helper()
	return QueryValue[uuid.UUID](f.Server, `
		INSERT INTO shifts (org_id, venue_id, user_id, position_id, date, start_at, end_at, status, created_by)
		VALUES ($1, $2, $3, $4, ($5::timestamptz AT TIME ZONE $9)::date, $5, $6, $7, $8) RETURNING id`,
		f.OrgID, venueID, user.ID, f.PositionID, ParseInstant(start), ParseInstant(end), status, f.Owner.ID, Timezone)
}

// InsertClosedEntry adds a closed time entry.
func (f *Fixture) InsertClosedEntry(user *User, venueID uuid.UUID, start, end string) uuid.UUID {
	f.T.Helper()
	return f.insertEntry(user, venueID, api.TimeEntryStatusClosed, start, ParseInstant(end))
}

// InsertOpenEntry adds a time entry without a clock-out.
func (f *Fixture) InsertOpenEntry(user *User, venueID uuid.UUID, start string) uuid.UUID {
	f.T.Helper()
	return f.insertEntry(user, venueID, api.TimeEntryStatusOpen, start, nil)
}

func (f *Fixture) insertEntry(user *User, venueID uuid.UUID, status api.TimeEntryStatus, start string, clockOutAt any) uuid.UUID {
	f.T.Helper()
	return QueryValue[uuid.UUID](f.Server, `
		INSERT INTO time_entries (org_id, venue_id, user_id, work_date, clock_in_at, clock_out_at, status)
		VALUES ($1, $2, $3, ($4::timestamptz AT TIME ZONE $7)::date, $4, $5, $6) RETURNING id`,
		f.OrgID, venueID, user.ID, ParseInstant(start), clockOutAt, status, Timezone)
}

// InsertDayOff adds a vacation request with the given status.
func (f *Fixture) InsertDayOff(user *User, status, from, to string) uuid.UUID {
	f.T.Helper()
	return QueryValue[uuid.UUID](f.Server, `
		INSERT INTO day_off_requests (org_id, user_id, from_date, to_date, type, status, created_at)
		VALUES ($1, $2, $3, $4, 'vacation', $5, $6) RETURNING id`,
		f.OrgID, user.ID, ParseDate(from), ParseDate(to), status, f.Now())
}

// LockPayroll locks payroll through the given date.
func (f *Fixture) LockPayroll(through string) {
	f.T.Helper()
	f.Exec(`UPDATE organizations SET payroll_locked_through = $2 WHERE id = $1`, f.OrgID, ParseDate(through))
}
