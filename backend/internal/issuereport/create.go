package issuereport

import (
	"context"
	"fmt"
	"mime/multipart"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/notification"
	"tapshift/backend/internal/postgres"
)

var notificationKindsByType = map[api.IssueReportType]string{
	api.IssueReportTypeLowStock: "lowStockReported",
	api.IssueReportTypeDamage:   "damageReported",
}

// CreateReport reads an api.CreateIssueReportRequest from body, stores it and notifies the venue's
// managers. For a repeated clientId it returns the first report and keeps none of the new photos.
func (s *Service) CreateReport(ctx context.Context, actor access.Actor, body *multipart.Reader) (api.IssueReport, error) {
	received, err := s.readUpload(ctx, actor.OrgID, body)
	defer s.cleanUpUpload(ctx, received.photoKeys)
	if err != nil {
		return api.IssueReport{}, err
	}
	request, err := parseRequest(received.fields)
	if err != nil {
		return api.IssueReport{}, err
	}
	if err := actor.RequireVenueMember(request.VenueID); err != nil {
		return api.IssueReport{}, err
	}
	var report api.IssueReport
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) (err error) {
		report, err = s.insertReport(ctx, tx, actor, request, received.photoKeys)
		return err
	})
	return report, err
}

func (s *Service) insertReport(ctx context.Context, tx *postgres.Tx, actor access.Actor, request api.CreateIssueReportRequest, photoKeys []string) (api.IssueReport, error) {
	id := uuid.New()
	result, err := tx.Exec(ctx, `
		INSERT INTO issue_reports (id, org_id, venue_id, user_id, type, title, description, photo_keys, client_id, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) ON CONFLICT (user_id, client_id) DO NOTHING`,
		id, actor.OrgID, request.VenueID, actor.UserID, request.Type, request.Title, request.Description, photoKeys, request.ClientID, s.Now())
	if err != nil {
		return api.IssueReport{}, fmt.Errorf("insert report: %w", err)
	}
	if result.RowsAffected() == 0 {
		return postgres.QueryRow[api.IssueReport](ctx, tx,
			selectReportSQL+` WHERE reports.user_id = $1 AND reports.client_id = $2`, actor.UserID, request.ClientID)
	}
	if _, err := tx.Exec(ctx, `DELETE FROM pending_photos WHERE key = ANY($1)`, photoKeys); err != nil {
		return api.IssueReport{}, fmt.Errorf("claim photos: %w", err)
	}
	report, err := loadReport(ctx, tx, actor.OrgID, id)
	if err != nil {
		return api.IssueReport{}, err
	}
	s.publishChange(tx, report)
	message := buildMessage(notificationKindsByType[report.Type], actor, report)
	return report, s.notifications.NotifyManagers(ctx, tx, actor, []uuid.UUID{report.VenueID}, message)
}

func (s *Service) publishChange(tx *postgres.Tx, report api.IssueReport) {
	s.Live.PublishAfterCommit(tx, live.Event{
		Topic: api.LiveTopicReports, ManagerVenueIDs: []uuid.UUID{report.VenueID}, UserIDs: []uuid.UUID{report.UserID},
	})
}

func buildMessage(kind string, actor access.Actor, report api.IssueReport) notification.Message {
	return notification.Message{
		Kind: kind, RefType: api.NotificationRefTypeIssueReport, RefID: report.ID.String(),
		Params: notification.Params{Texts: map[string]string{"Name": actor.DisplayName, "Venue": report.VenueName, "Title": report.Title}},
	}
}
