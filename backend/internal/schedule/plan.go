package schedule

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/pay"
	"tapshift/backend/internal/postgres"
)

// venuePlan is the planned work of some of a venue's employees, at every venue.
type venuePlan struct {
	roster            venueRoster
	commitmentsByUser map[uuid.UUID]Commitments
	pricedShifts      []pay.PricedEntry
}

// loadVenuePlan covers the weeks that the inclusive date range touches, with a fixed number of queries.
func loadVenuePlan(ctx context.Context, querier postgres.Querier, orgID, venueID uuid.UUID, userIDs []uuid.UUID, from, to calendar.Date) (venuePlan, error) {
	roster, err := loadVenueRoster(ctx, querier, orgID, venueID)
	if err != nil {
		return venuePlan{}, err
	}
	commitmentsByUser, err := LoadCommitments(ctx, querier, orgID, userIDs, from, to)
	if err != nil {
		return venuePlan{}, err
	}
	terms, err := organization.LoadPayTerms(ctx, querier, orgID, userIDs)
	if err != nil {
		return venuePlan{}, err
	}
	var entries []pay.Entry
	for userID, commitments := range commitmentsByUser {
		for _, shift := range commitments.Shifts {
			if shift.Date.IsBetween(from.StartOfWeek(), to.EndOfWeek()) {
				entries = append(entries, pay.Entry{
					ID: shift.ID, UserID: userID, VenueID: shift.VenueID, WorkDate: shift.Date, StartAt: shift.StartAt, EndAt: shift.EndAt,
				})
			}
		}
	}
	return venuePlan{roster: roster, commitmentsByUser: commitmentsByUser, pricedShifts: pay.PriceEntries(entries, terms)}, nil
}

// annotateShifts sets Conflicts and Warnings of each element of shifts.
func (p venuePlan) annotateShifts(shifts []api.Shift, now time.Time) {
	overtimeMinutesByShift := map[uuid.UUID]int{}
	for _, entry := range p.pricedShifts {
		overtimeMinutesByShift[entry.ID] = entry.OvertimeMinutes
	}
	for index := range shifts {
		shift := &shifts[index]
		if shift.UserID == nil || shift.Status == api.ShiftStatusCancelled {
			shift.Conflicts, shift.Warnings = []api.ShiftConflict{}, []api.ShiftWarning{}
			continue
		}
		commitments := p.commitmentsByUser[*shift.UserID]
		shift.Conflicts = FindConflicts(*shift, commitments)
		shift.Warnings = FindWarnings(*shift, commitments, overtimeMinutesByShift[shift.ID])
		// A published shift that began before its employee left is history, not a conflict.
		if !p.roster[*shift.UserID] && (shift.Status == api.ShiftStatusDraft || shift.StartAt.After(now)) {
			shift.Conflicts = append(shift.Conflicts, api.ShiftConflict{Type: api.ShiftConflictTypeEmployeeLeft})
		}
	}
}

// annotateShifts sets Conflicts and Warnings of each element of shifts, which are all at one venue.
func (s *Service) annotateShifts(ctx context.Context, querier postgres.Querier, orgID uuid.UUID, shifts []api.Shift) error {
	if len(shifts) == 0 {
		return nil
	}
	from, to := getDateRange(shifts)
	plan, err := loadVenuePlan(ctx, querier, orgID, shifts[0].VenueID, listAssigneeIDs(shifts...), from, to)
	if err != nil {
		return err
	}
	plan.annotateShifts(shifts, s.Now())
	return nil
}

// annotateShift returns shift with its Conflicts and Warnings.
func (s *Service) annotateShift(ctx context.Context, querier postgres.Querier, orgID uuid.UUID, shift api.Shift) (api.Shift, error) {
	shifts := []api.Shift{shift}
	err := s.annotateShifts(ctx, querier, orgID, shifts)
	return shifts[0], err
}
