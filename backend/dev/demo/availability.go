package demo

// unavailablePeriods contradicts none of recurringShifts. Empty times mean the whole day.
var unavailablePeriods = []struct {
	member             *person
	isoWeekday         int
	startTime, endTime string
}{
	{chloe, 1, "08:00", "17:00"},
	{chloe, 2, "08:00", "17:00"},
	{dimitri, 1, "", ""},
	{eva, 7, "", ""},
	{giulia, 2, "", ""},
}

var preferredWeeklyHours = map[*person]int{ana: 32, ben: 40, chloe: 24, felix: 30, giulia: 24}

func (d *dataset) addAvailability() {
	for _, period := range unavailablePeriods {
		d.batch.Queue(`
			INSERT INTO unavailable_periods (user_id, weekday, start_time, end_time)
			VALUES ($1, $2, nullif($3, '')::time, nullif($4, '')::time)`,
			d.userIDs[period.member], period.isoWeekday, period.startTime, period.endTime)
	}
	for member, hours := range preferredWeeklyHours {
		d.batch.Queue(`UPDATE users SET preferred_weekly_minutes = $2 WHERE id = $1`, d.userIDs[member], hours*60)
	}
}
