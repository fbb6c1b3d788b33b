package testkit

import (
	"github.com/google/uuid"

	"tapshift/backend/api"
)

// InsertUnassignedShift adds a bartender shift without an employee at VenueID. Its version is 1.
func (f *Fixture) InsertUnassignedShift(status api.ShiftStatus, start, end string) uuid.UUID {
	f.T.Helper()
	id := f.InsertShift(f.Owner, f.VenueID, api.ShiftStatusDraft, start, end)
	f.Exec(`UPDATE shifts SET user_id = NULL, status = $2 WHERE id = $1`, id, status)
	return id
}

// InsertShiftTransfer adds an offer of the shift by its employee. It is pending if claimant is not nil.
func (f *Fixture) InsertShiftTransfer(shiftID uuid.UUID, claimant *User) uuid.UUID {
	f.T.Helper()
	status := api.ShiftTransferStatusOffered
	var claimantID *uuid.UUID
	if claimant != nil {
		status, claimantID = api.ShiftTransferStatusPending, &claimant.ID
	}
	return QueryValue[uuid.UUID](f.Server, `
		INSERT INTO shift_transfers (org_id, shift_id, shift_version, from_user_id, to_user_id, status, created_at)
		SELECT org_id, id, version, user_id, $2, $3, $4 FROM shifts WHERE id = $1 RETURNING id`, shiftID, claimantID, status, f.Now())
}
