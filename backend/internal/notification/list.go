package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/postgres"
)

// ListNotifications returns one page of the actor's notifications, newest first, in the request's language.
func (s *Service) ListNotifications(ctx context.Context, actor access.Actor, encodedCursor *string) (api.NotificationList, error) {
	cursor, err := paging.ParseCursor(encodedCursor)
	if err != nil {
		return api.NotificationList{}, err
	}
	rows, err := postgres.QueryRows[storedNotification](ctx, s.DB, selectNotificationSQL+`
		WHERE org_id = $1 AND user_id = $2 AND (created_at, id) < ($3, $4)
		ORDER BY created_at DESC, id DESC LIMIT $5`,
		actor.OrgID, actor.UserID, cursor.Time, cursor.ID, paging.QueryLimit)
	if err != nil {
		return api.NotificationList{}, fmt.Errorf("list notifications: %w", err)
	}
	page, nextCursor := paging.SplitPage(rows, func(row storedNotification) paging.Cursor {
		return paging.Cursor{Time: row.CreatedAt, ID: row.ID}
	})
	localizer := i18n.FromContext(ctx)
	items := make([]api.Notification, len(page))
	for index, stored := range page {
		items[index] = renderNotification(stored, localizer)
	}
	return api.NotificationList{Items: items, NextCursor: nextCursor}, nil
}

// CountUnread returns the number of the actor's unread notifications.
func (s *Service) CountUnread(ctx context.Context, actor access.Actor) (int, error) {
	var unreadCount int
	err := s.DB.QueryRow(ctx, `SELECT count(*) FROM notifications WHERE org_id = $1 AND user_id = $2 AND read_at IS NULL`,
		actor.OrgID, actor.UserID).Scan(&unreadCount)
	if err != nil {
		return 0, fmt.Errorf("count unread notifications: %w", err)
	}
	return unreadCount, nil
}

// MarkRead marks one of the actor's notifications as read and cancels its e-mail. It is idempotent.
func (s *Service) MarkRead(ctx context.Context, actor access.Actor, id uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		result, err := tx.Exec(ctx, `
			UPDATE notifications SET read_at = coalesce(read_at, $4), email_at = NULL
			WHERE org_id = $1 AND user_id = $2 AND id = $3`, actor.OrgID, actor.UserID, id, s.Now())
		if err != nil {
			return fmt.Errorf("mark notification as read: %w", err)
		}
		if result.RowsAffected() == 0 {
			return apperror.ErrNotFound
		}
		s.publishChange(tx, actor.UserID)
		return nil
	})
}

// MarkAllRead is MarkRead for all of the actor's notifications.
func (s *Service) MarkAllRead(ctx context.Context, actor access.Actor) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		_, err := tx.Exec(ctx, `
			UPDATE notifications SET read_at = $3, email_at = NULL
			WHERE org_id = $1 AND user_id = $2 AND read_at IS NULL`, actor.OrgID, actor.UserID, s.Now())
		if err != nil {
			return fmt.Errorf("mark all notifications as read: %w", err)
		}
		s.publishChange(tx, actor.UserID)
		return nil
	})
}

// markItemRead is MarkRead for the actor's notifications about one item.
func (s *Service) markItemRead(ctx context.Context, tx *postgres.Tx, actor access.Actor, refType api.NotificationRefType, refID string) error {
	result, err := tx.Exec(ctx, `
		UPDATE notifications SET read_at = $5, email_at = NULL
		WHERE org_id = $1 AND user_id = $2 AND read_at IS NULL AND ref_type = $3 AND ref_id = $4`,
		actor.OrgID, actor.UserID, refType, refID, s.Now())
	if err != nil {
		return fmt.Errorf("mark notifications about %s %s as read: %w", refType, refID, err)
	}
	if result.RowsAffected() > 0 {
		s.publishChange(tx, actor.UserID)
	}
	return nil
}

// publishChange updates the list and the badge on the user's other devices.
func (s *Service) publishChange(tx *postgres.Tx, userID uuid.UUID) {
	s.Live.PublishAfterCommit(tx, live.Event{Topic: api.LiveTopicNotifications, UserIDs: []uuid.UUID{userID}})
}
