package notification

import (
	"context"
	"fmt"
	"time"
)

const retentionPeriod = 90 * 24 * time.Hour

type deleteExpiredArgs struct{}

func (deleteExpiredArgs) Kind() string { return "delete_expired_notifications" }

// DeleteExpiredNotifications deletes the notifications older than retentionPeriod, read or not.
func (s *Service) DeleteExpiredNotifications(ctx context.Context) error {
	if _, err := s.DB.Exec(ctx, `DELETE FROM notifications WHERE created_at < $1`, s.Now().Add(-retentionPeriod)); err != nil {
		return fmt.Errorf("delete expired notifications: %w", err)
	}
	return nil
}
