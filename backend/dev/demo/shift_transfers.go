package demo

// addShiftTransfers gives Corner Café's published next week an unassigned shift, an offer and an
// accepted offer. Call it after addShifts.
func (d *dataset) addShiftTransfers() {
	monday := d.getWeekStart(1)
	unassigned := d.buildOccurrence(recurringShift{site: cornerCafe, position: barista, template: afternoon}, monday)
	d.batch.Queue(`
		INSERT INTO shifts (org_id, venue_id, position_id, template_id, date, start_at, end_at, status, created_by)
		VALUES ($1, $2, $3, $4, $5, $6, $7, 'published', $8)`,
		d.orgID, d.venueIDs[cornerCafe], d.positionIDs[barista], unassigned.templateID, monday,
		unassigned.startAt, unassigned.endAt, d.userIDs[getManager(cornerCafe)])

	const insertTransferSQL = `
		INSERT INTO shift_transfers (org_id, shift_id, shift_version, from_user_id, to_user_id, status, note, created_at)
		SELECT org_id, id, version, user_id, $3, $4, $5, $6 FROM shifts WHERE user_id = $1 AND date = $2`
	d.batch.Queue(insertTransferSQL, d.userIDs[giulia], monday.AddDays(6), nil, "offered", "I have an exam the next morning.", d.now.Add(-day))
	d.batch.Queue(insertTransferSQL, d.userIDs[giulia], monday.AddDays(2), d.userIDs[kasia], "pending", "Doctor’s appointment.", d.now.Add(-2*day))
}
