package schedule

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/postgres"
)

var (
	errShiftNotClaimable = apperror.New(apperror.Conflict, "shift_not_claimable")
	errClaimConflict     = apperror.New(apperror.Conflict, "claim_conflict")
)

// qualifiedSQL holds for a published shift at an active venue of the active user $1, in one of their positions.
// The array makes the venue an index condition; as a join, PostgreSQL scans every organization's shifts.
const qualifiedSQL = `shifts.status = 'published'
	AND EXISTS (SELECT FROM users WHERE id = $1 AND active)
	AND shifts.venue_id = ANY(ARRAY(SELECT venue_id FROM user_venues JOIN venues ON id = venue_id WHERE user_id = $1 AND active))
	AND shifts.position_id IN (SELECT position_id FROM user_positions WHERE user_id = $1)`

// selectClaimableSQL yields the shifts that the user $1 may claim at the instant $2, conflicts aside.
// A claim that waits for approval holds the shift, and a rejected claimant cannot claim it again.
const selectClaimableSQL = `
	SELECT summary.*, shifts.version, offer.id AS offer_id, offer.note AS offer_note, offerer.display_name AS offered_by_name
	FROM shifts
	JOIN (` + selectShiftSummarySQL + `) AS summary USING (id)
	LEFT JOIN shift_transfers AS offer
		ON offer.shift_id = shifts.id AND offer.shift_version = shifts.version AND offer.status = 'offered'
	LEFT JOIN users AS offerer ON offerer.id = offer.from_user_id
	WHERE ` + qualifiedSQL + ` AND shifts.start_at > $2 AND (shifts.user_id IS NULL OR offer.from_user_id <> $1)
		AND NOT EXISTS (
			SELECT FROM shift_transfers WHERE shift_id = shifts.id AND shift_version = shifts.version
				AND (status = 'pending' OR status = 'rejected' AND to_user_id = $1)
		)`

type claimableRow struct {
	api.ShiftSummary
	Version       int
	OfferID       *uuid.UUID
	OfferNote     *string
	OfferedByName *string
}

// ListClaimableShifts returns the upcoming unassigned and offered shifts that the actor can work, in time order.
func (s *Service) ListClaimableShifts(ctx context.Context, actor access.Actor) ([]api.ClaimableShift, error) {
	today := calendar.DateOf(s.Now(), actor.Location)
	rows, err := postgres.QueryRows[claimableRow](ctx, s.DB,
		selectClaimableSQL+` AND shifts.date >= $3 AND shifts.date < $4 ORDER BY shifts.start_at, shifts.id`,
		actor.UserID, s.Now(), today, today.AddDays(maxOwnShiftsDayCount))
	if err != nil {
		return nil, fmt.Errorf("list claimable shifts: %w", err)
	}
	claimable := []api.ClaimableShift{}
	if len(rows) == 0 {
		return claimable, nil
	}
	firstShift, lastShift := toRuleInput(rows[0].ShiftSummary), toRuleInput(rows[len(rows)-1].ShiftSummary)
	workloads, err := loadWorkloads(ctx, s.DB, actor.OrgID, []uuid.UUID{actor.UserID}, firstShift, lastShift)
	if err != nil {
		return nil, err
	}
	for _, row := range rows {
		if shift := toRuleInput(row.ShiftSummary); !workloads.hasConflict(actor.UserID, shift) {
			claimable = append(claimable, api.ClaimableShift{
				Shift: row.ShiftSummary, ShiftVersion: row.Version, OfferedByName: row.OfferedByName, OfferNote: row.OfferNote,
				CausesOvertime: workloads.countOvertime(actor.UserID, shift) > 0,
			})
		}
	}
	return claimable, nil
}

// ClaimShift claims an unassigned or offered shift for the actor. An unassigned shift that causes no
// overtime is assigned at once; any other claim waits for a manager. The shift's row lock orders
// concurrent claims, and repeating one's own claim returns the same transfer.
func (s *Service) ClaimShift(ctx context.Context, actor access.Actor, shiftID uuid.UUID, version int) (transfer api.ShiftTransfer, err error) {
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := requireQualified(ctx, tx, actor.UserID, shiftID); err != nil {
			return err
		}
		if err := lockUsersAndShift(ctx, tx, actor.OrgID, shiftID, actor.UserID); err != nil {
			return err
		}
		repeated, err := s.findTransfer(ctx, tx, actor.OrgID,
			`WHERE shift_id = $3 AND shift_version = $4::bigint AND to_user_id = $5 AND status IN ('pending', 'approved')`,
			shiftID, version, actor.UserID)
		if err != nil {
			return err
		}
		if repeated != nil {
			transfer = *repeated
			return nil
		}
		transfer, err = s.claimLockedShift(ctx, tx, actor, shiftID, version)
		return err
	})
	return transfer, err
}

func (s *Service) claimLockedShift(ctx context.Context, tx *postgres.Tx, actor access.Actor, shiftID uuid.UUID, version int) (api.ShiftTransfer, error) {
	rows, err := postgres.QueryRows[claimableRow](ctx, tx, selectClaimableSQL+` AND shifts.id = $3`, actor.UserID, s.Now(), shiftID)
	if err != nil {
		return api.ShiftTransfer{}, fmt.Errorf("read claimable shift: %w", err)
	}
	if len(rows) == 0 || rows[0].Version != version {
		return api.ShiftTransfer{}, errShiftNotClaimable
	}
	claimable, shift := rows[0], toRuleInput(rows[0].ShiftSummary)
	workloads, err := loadWorkloads(ctx, tx, actor.OrgID, []uuid.UUID{actor.UserID}, shift)
	if err != nil {
		return api.ShiftTransfer{}, err
	}
	if workloads.hasConflict(actor.UserID, shift) {
		return api.ShiftTransfer{}, errClaimConflict
	}

	if claimable.OfferID != nil {
		_, err := tx.Exec(ctx, `UPDATE shift_transfers SET status = 'pending', to_user_id = $2 WHERE id = $1`, claimable.OfferID, actor.UserID)
		if err != nil {
			return api.ShiftTransfer{}, fmt.Errorf("accept offer: %w", err)
		}
		return s.recordTransferChange(ctx, tx, actor, *claimable.OfferID, transferAccepted)
	}
	status := api.ShiftTransferStatusApproved
	if workloads.countOvertime(actor.UserID, shift) > 0 {
		status = api.ShiftTransferStatusPending
	}
	id := uuid.New()
	_, err = tx.Exec(ctx, `
		INSERT INTO shift_transfers (id, org_id, shift_id, shift_version, to_user_id, status, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7)`, id, actor.OrgID, shiftID, version, actor.UserID, status, s.Now())
	if err != nil {
		return api.ShiftTransfer{}, fmt.Errorf("insert claim: %w", err)
	}
	if status == api.ShiftTransferStatusApproved {
		if err := s.assignShift(ctx, tx, actor, shiftID, actor.UserID); err != nil {
			return api.ShiftTransfer{}, err
		}
	}
	return s.recordTransferChange(ctx, tx, actor, id, transferClaimed)
}

// requireQualified returns apperror.ErrNotFound unless qualifiedSQL holds for the user and the shift.
func requireQualified(ctx context.Context, querier postgres.Querier, userID, shiftID uuid.UUID) error {
	_, err := postgres.QueryRow[api.ShiftSummary](ctx, querier, `SELECT id FROM shifts WHERE `+qualifiedSQL+` AND id = $2`, userID, shiftID)
	if err != nil {
		return fmt.Errorf("check qualification for shift: %w", err)
	}
	return nil
}

// assignShift gives a locked, published shift to the locked user.
func (s *Service) assignShift(ctx context.Context, tx *postgres.Tx, actor access.Actor, shiftID, userID uuid.UUID) error {
	before, err := loadShift(ctx, tx, actor.OrgID, shiftID)
	if err != nil {
		return err
	}
	after := before
	after.UserID = &userID
	if err := requireNoConflicts(ctx, tx, actor.OrgID, after); err != nil {
		return err
	}
	_, err = s.storeShift(ctx, tx, actor, before, after)
	return err
}
