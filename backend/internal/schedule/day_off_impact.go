package schedule

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/postgres"
)

// affectedShift is a draft or published shift that starts on a day of the request DayOffID.
type affectedShift struct {
	DayOffID uuid.UUID
	api.ShiftSummary
}

// overlappingDayOff is a colleague's request that shares a day with the request OverlappedID.
type overlappingDayOff struct {
	OverlappedID uuid.UUID
	api.AbsentColleague
}

// attachDayOffImpacts sets Impact on each pending or approved element of dayOffs, in two queries.
// actor must be a manager or an owner.
func attachDayOffImpacts(ctx context.Context, querier postgres.Querier, actor access.Actor, dayOffs []api.DayOff) error {
	var dayOffIDs []uuid.UUID
	impactsByID := map[uuid.UUID]*api.DayOffImpact{}
	for index, dayOff := range dayOffs {
		if dayOff.Status == api.DayOffStatusPending || dayOff.Status == api.DayOffStatusApproved {
			dayOffs[index].Impact = &api.DayOffImpact{Shifts: []api.ShiftSummary{}, AbsentColleagues: []api.AbsentColleague{}}
			impactsByID[dayOff.ID] = dayOffs[index].Impact
			dayOffIDs = append(dayOffIDs, dayOff.ID)
		}
	}
	if len(dayOffIDs) == 0 {
		return nil
	}

	shifts, err := listAffectedShifts(ctx, querier, actor.OrgID, dayOffIDs)
	if err != nil {
		return err
	}
	for _, shift := range shifts {
		impact := impactsByID[shift.DayOffID]
		if actor.ManagesVenue(shift.VenueID) {
			impact.Shifts = append(impact.Shifts, shift.ShiftSummary)
		} else if shift.Status == api.ShiftStatusPublished {
			impact.OtherVenueShiftCount++
		}
	}

	overlaps, err := listOverlappingDayOffs(ctx, querier, actor, dayOffIDs)
	if err != nil {
		return err
	}
	for _, overlap := range overlaps {
		impact := impactsByID[overlap.OverlappedID]
		impact.AbsentColleagues = append(impact.AbsentColleagues, overlap.AbsentColleague)
	}
	return nil
}

func listAffectedShifts(ctx context.Context, querier postgres.Querier, orgID uuid.UUID, dayOffIDs []uuid.UUID) ([]affectedShift, error) {
	shifts, err := postgres.QueryRows[affectedShift](ctx, querier, `
		SELECT request.id AS day_off_id, shift.*
		FROM day_off_requests AS request, LATERAL (`+selectShiftSummarySQL+`
			WHERE shifts.user_id = request.user_id AND shifts.date BETWEEN request.from_date AND request.to_date
				AND shifts.status <> 'cancelled'
		) AS shift
		WHERE request.org_id = $1 AND request.id = ANY($2)
		ORDER BY shift.start_at`, orgID, dayOffIDs)
	if err != nil {
		return nil, fmt.Errorf("list shifts on days off: %w", err)
	}
	return shifts, nil
}

// listOverlappingDayOffs considers only colleagues who work with the requester at one of the actor's venues.
func listOverlappingDayOffs(ctx context.Context, querier postgres.Querier, actor access.Actor, dayOffIDs []uuid.UUID) ([]overlappingDayOff, error) {
	overlaps, err := postgres.QueryRows[overlappingDayOff](ctx, querier, `
		SELECT request.id AS overlapped_id, other.id AS day_off_id, other.user_id, colleague.display_name AS user_name,
			other.from_date AS "from", other.to_date AS "to", other.status,
			EXISTS (
				SELECT FROM user_positions AS own JOIN user_positions AS shared USING (position_id)
				WHERE own.user_id = request.user_id AND shared.user_id = other.user_id
			) AS shares_position
		FROM day_off_requests AS request
		JOIN day_off_requests AS other ON other.org_id = request.org_id AND other.user_id <> request.user_id
			AND other.status IN ('pending', 'approved')
			AND other.from_date <= request.to_date AND other.to_date >= request.from_date
		JOIN users AS colleague ON colleague.id = other.user_id AND colleague.active
		WHERE request.org_id = $1 AND request.id = ANY($2) AND EXISTS (
			SELECT FROM user_venues AS own JOIN user_venues AS shared USING (venue_id)
			WHERE own.user_id = request.user_id AND shared.user_id = other.user_id AND venue_id = ANY($3)
		)
		ORDER BY other.from_date, colleague.display_name`, actor.OrgID, dayOffIDs, actor.VenueIDs)
	if err != nil {
		return nil, fmt.Errorf("list overlapping days off: %w", err)
	}
	return overlaps, nil
}
