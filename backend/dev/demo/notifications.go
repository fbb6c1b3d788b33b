package demo

import (
	"time"

	"tapshift/backend/internal/notification"
)

// addNotification stores message, as read if it is more than two days old.
func (d *dataset) addNotification(recipient *person, createdAt time.Time, message notification.Message) {
	var readAt *time.Time
	if d.now.Sub(createdAt) > 2*day {
		readAt = new(createdAt.Add(time.Hour))
	}
	d.batch.Queue(`
		INSERT INTO notifications (org_id, user_id, kind, params, ref_type, ref_id, read_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		d.orgID, d.userIDs[recipient], message.Kind, message.Params, message.RefType, message.RefID, readAt, createdAt)
}
