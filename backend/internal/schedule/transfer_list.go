package schedule

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/postgres"
)

// selectTransferSQL yields the columns of transferRow for the organization $1 at the instant $2.
// Expiry is derived here, so no change to a shift can leave a stale transfer active.
const selectTransferSQL = `
	SELECT * FROM (
		SELECT stored.id, stored.shift_id, shifts.venue_id, stored.shift_version,
			stored.from_user_id, offerer.display_name AS from_user_name, stored.to_user_id, claimant.display_name AS to_user_name,
			CASE WHEN stored.status IN ('offered', 'pending') AND (shifts.version <> stored.shift_version OR shifts.start_at <= $2)
				THEN 'expired' ELSE stored.status END AS status,
			stored.note, stored.decided_by, decider.display_name AS decided_by_name, stored.comment, stored.created_at
		FROM shift_transfers AS stored
		JOIN shifts ON shifts.id = stored.shift_id
		LEFT JOIN users AS offerer ON offerer.id = stored.from_user_id
		LEFT JOIN users AS claimant ON claimant.id = stored.to_user_id
		LEFT JOIN users AS decider ON decider.id = stored.decided_by
		WHERE stored.org_id = $1
	) AS transfer`

const transferPageSQL = `
	AND ($4::text[] IS NULL OR status = ANY($4)) AND (created_at, id) < ($5, $6)
	ORDER BY created_at DESC, id DESC LIMIT $7`

type transferRow struct {
	api.ShiftTransfer
	ShiftID uuid.UUID
	VenueID uuid.UUID
}

// ListOwnShiftTransfers returns a page of the actor's offers and claims, newest first.
func (s *Service) ListOwnShiftTransfers(ctx context.Context, actor access.Actor, params api.ListOwnShiftTransfersParams) (api.ShiftTransferList, error) {
	cursor, err := paging.ParseCursor(params.Cursor)
	if err != nil {
		return api.ShiftTransferList{}, err
	}
	transfers, err := s.queryTransfers(ctx, s.DB, actor.OrgID, `WHERE (from_user_id = $3 OR to_user_id = $3)`+transferPageSQL,
		actor.UserID, params.Status, cursor.Time, cursor.ID, paging.QueryLimit)
	return splitTransferPage(transfers), err
}

// ListShiftTransfers returns a page of the transfers at the actor's venues, newest first.
func (s *Service) ListShiftTransfers(ctx context.Context, actor access.Actor, params api.ListShiftTransfersParams) (api.ShiftTransferList, error) {
	venueIDs, err := actor.ResolveManagedVenues(params.VenueID)
	if err != nil {
		return api.ShiftTransferList{}, err
	}
	cursor, err := paging.ParseCursor(params.Cursor)
	if err != nil {
		return api.ShiftTransferList{}, err
	}
	transfers, err := s.queryTransfers(ctx, s.DB, actor.OrgID, `WHERE venue_id = ANY($3)`+transferPageSQL,
		venueIDs, params.Status, cursor.Time, cursor.ID, paging.QueryLimit)
	if err != nil {
		return api.ShiftTransferList{}, err
	}
	page := splitTransferPage(transfers)
	err = attachTransferImpacts(ctx, s.DB, actor.OrgID, page.Items)
	return page, err
}

// GetShiftTransfer returns a transfer to the venue's managers, its parties and, while it is offered,
// the colleagues who hold the shift's position at its venue.
func (s *Service) GetShiftTransfer(ctx context.Context, actor access.Actor, id uuid.UUID) (api.ShiftTransfer, error) {
	transfer, err := s.loadTransfer(ctx, s.DB, actor.OrgID, id)
	switch {
	case err != nil:
		return api.ShiftTransfer{}, err
	case actor.ManagesVenue(transfer.Shift.VenueID):
		transfers := []api.ShiftTransfer{transfer}
		err = attachTransferImpacts(ctx, s.DB, actor.OrgID, transfers)
		return transfers[0], err
	case slices.Contains(listPartyIDs(transfer), actor.UserID):
		return transfer, nil
	case transfer.Status == api.ShiftTransferStatusOffered:
		return transfer, requireQualified(ctx, s.DB, actor.UserID, transfer.Shift.ID)
	default:
		return api.ShiftTransfer{}, apperror.ErrNotFound
	}
}

// queryTransfers appends clauses, whose parameters start at $3, to selectTransferSQL.
func (s *Service) queryTransfers(ctx context.Context, querier postgres.Querier, orgID uuid.UUID, clauses string, args ...any) ([]api.ShiftTransfer, error) {
	rows, err := postgres.QueryRows[transferRow](ctx, querier, selectTransferSQL+" "+clauses, append([]any{orgID, s.Now()}, args...)...)
	if err != nil {
		return nil, fmt.Errorf("list shift transfers: %w", err)
	}
	transfers := make([]api.ShiftTransfer, len(rows))
	if len(rows) == 0 {
		return transfers, nil
	}
	shiftIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		shiftIDs[index] = row.ShiftID
	}
	shifts, err := postgres.QueryRows[api.ShiftSummary](ctx, querier, selectShiftSummarySQL+` WHERE shifts.id = ANY($1)`, shiftIDs)
	if err != nil {
		return nil, fmt.Errorf("list transferred shifts: %w", err)
	}
	shiftsByID := map[uuid.UUID]api.ShiftSummary{}
	for _, shift := range shifts {
		shiftsByID[shift.ID] = shift
	}
	for index, row := range rows {
		transfers[index] = row.ShiftTransfer
		transfers[index].Shift = shiftsByID[row.ShiftID]
	}
	return transfers, nil
}

// findTransfer is queryTransfers for at most one row. It returns nil if there is none.
func (s *Service) findTransfer(ctx context.Context, querier postgres.Querier, orgID uuid.UUID, clauses string, args ...any) (*api.ShiftTransfer, error) {
	transfers, err := s.queryTransfers(ctx, querier, orgID, clauses, args...)
	if err != nil || len(transfers) == 0 {
		return nil, err
	}
	return &transfers[0], nil
}

func (s *Service) findActiveTransfer(ctx context.Context, querier postgres.Querier, orgID, shiftID uuid.UUID) (*api.ShiftTransfer, error) {
	return s.findTransfer(ctx, querier, orgID, `WHERE shift_id = $3 AND status IN ('offered', 'pending')`, shiftID)
}

func (s *Service) loadTransfer(ctx context.Context, querier postgres.Querier, orgID, id uuid.UUID) (api.ShiftTransfer, error) {
	transfer, err := s.findTransfer(ctx, querier, orgID, `WHERE id = $3`, id)
	if err != nil {
		return api.ShiftTransfer{}, err
	}
	if transfer == nil {
		return api.ShiftTransfer{}, apperror.ErrNotFound
	}
	return *transfer, nil
}

// listPartyIDs returns the offering and the claiming user of transfer, where they exist.
func listPartyIDs(transfer api.ShiftTransfer) []uuid.UUID {
	var userIDs []uuid.UUID
	for _, userID := range []*uuid.UUID{transfer.FromUserID, transfer.ToUserID} {
		if userID != nil {
			userIDs = append(userIDs, *userID)
		}
	}
	return userIDs
}

func isSameUser(optionalID *uuid.UUID, userID uuid.UUID) bool {
	return optionalID != nil && *optionalID == userID
}

func splitTransferPage(transfers []api.ShiftTransfer) api.ShiftTransferList {
	items, nextCursor := paging.SplitPage(transfers, func(transfer api.ShiftTransfer) paging.Cursor {
		return paging.Cursor{Time: transfer.CreatedAt, ID: transfer.ID}
	})
	return api.ShiftTransferList{Items: items, NextCursor: nextCursor}
}
