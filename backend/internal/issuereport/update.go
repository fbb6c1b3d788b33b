package issuereport

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/audit"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

// resolution is the part of a report that managers change.
type resolution struct {
	Status         api.IssueReportStatus `json:"status"`
	ResolutionNote string                `json:"resolutionNote"`
}

// UpdateReport sets a report's status and note and notifies its author. Any status may follow any
// other, so a report resolved by mistake can be reopened. A request that changes nothing has no effect.
func (s *Service) UpdateReport(ctx context.Context, actor access.Actor, id uuid.UUID, request api.UpdateIssueReportRequest) (api.IssueReport, error) {
	if err := actor.RequireManager(); err != nil {
		return api.IssueReport{}, err
	}
	if err := validation.ValidateStruct(request); err != nil {
		return api.IssueReport{}, err
	}
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		before, err := postgres.QueryRow[resolution](ctx, tx, `
			SELECT status, resolution_note FROM issue_reports WHERE org_id = $1 AND id = $2 AND venue_id = ANY($3) FOR UPDATE`,
			actor.OrgID, id, actor.VenueIDs)
		if err != nil {
			return err
		}
		after := resolution{Status: request.Status, ResolutionNote: before.ResolutionNote}
		if request.ResolutionNote != nil {
			after.ResolutionNote = strings.TrimSpace(*request.ResolutionNote)
		}
		if after == before {
			return nil
		}
		return s.storeResolution(ctx, tx, actor, id, before, after)
	})
	if err != nil {
		return api.IssueReport{}, err
	}
	return loadReport(ctx, s.DB, actor.OrgID, id)
}

func (s *Service) storeResolution(ctx context.Context, tx *postgres.Tx, actor access.Actor, id uuid.UUID, before, after resolution) error {
	now := s.Now()
	_, err := tx.Exec(ctx, `UPDATE issue_reports SET status = $2, resolution_note = $3, updated_by = $4, updated_at = $5 WHERE id = $1`,
		id, after.Status, after.ResolutionNote, actor.UserID, now)
	if err != nil {
		return fmt.Errorf("update report: %w", err)
	}
	report, err := loadReport(ctx, tx, actor.OrgID, id)
	if err != nil {
		return err
	}
	s.publishChange(tx, report)
	message := buildMessage(getUpdateKind(before, after), actor, report)
	if err := s.notifications.NotifyUsers(ctx, tx, actor, []uuid.UUID{report.UserID}, message); err != nil {
		return err
	}
	return audit.WriteRecord(ctx, tx, audit.Record{
		OrgID: actor.OrgID, ActorID: &actor.UserID, EntityType: "issueReport", EntityID: id.String(), Action: "update",
		Before: before, After: after, CreatedAt: now,
	})
}

func getUpdateKind(before, after resolution) string {
	if after.Status == api.IssueReportStatusResolved && before.Status != after.Status {
		return "reportResolved"
	}
	return "reportUpdated"
}
