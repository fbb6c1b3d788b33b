package notification

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/mail"
	"tapshift/backend/internal/postgres"
)

type enqueueDueEmailsArgs struct{}

func (enqueueDueEmailsArgs) Kind() string { return "enqueue_due_notification_emails" }

type unreadEmailArgs struct {
	UserID          uuid.UUID   `json:"userId"`
	NotificationIDs []uuid.UUID `json:"notificationIds"`
}

func (unreadEmailArgs) Kind() string { return "send_unread_notification_email" }

type emailRecipient struct {
	DisplayName, Email, Locale string
}

// EnqueueDueEmails queues one e-mail per user for the notifications that have stayed unread for
// emailDelay. It clears email_at in the same transaction, so each notification is queued once.
func (s *Service) EnqueueDueEmails(ctx context.Context) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		// SKIP LOCKED prevents a deadlock with MarkAllRead, which locks the same rows in another order.
		emails, err := postgres.QueryRows[unreadEmailArgs](ctx, tx, `
			WITH due AS (
				UPDATE notifications SET email_at = NULL
				WHERE id IN (SELECT id FROM notifications WHERE email_at <= $1 FOR UPDATE SKIP LOCKED)
				RETURNING id, user_id
			)
			SELECT user_id, array_agg(due.id) AS notification_ids
			FROM due JOIN users ON users.id = user_id
			WHERE active AND email_enabled GROUP BY user_id`, s.Now())
		if err != nil {
			return fmt.Errorf("claim due notifications: %w", err)
		}
		argsList := make([]river.JobArgs, len(emails))
		for index, email := range emails {
			argsList[index] = email
		}
		return s.Jobs.EnqueueMany(ctx, tx, argsList)
	})
}

// sendUnreadEmail omits notifications read since they were queued: after a mail outage, it runs hours later.
func (s *Service) sendUnreadEmail(ctx context.Context, args unreadEmailArgs) error {
	unread, err := postgres.QueryRows[storedNotification](ctx, s.DB, selectNotificationSQL+`
		WHERE id = ANY($1) AND read_at IS NULL ORDER BY created_at, id`, args.NotificationIDs)
	if err != nil {
		return fmt.Errorf("load unread notifications: %w", err)
	}
	if len(unread) == 0 {
		return nil
	}
	recipient, err := postgres.QueryRow[emailRecipient](ctx, s.DB,
		`SELECT display_name, email, coalesce(locale, '') AS locale FROM users WHERE id = $1`, args.UserID)
	if err != nil {
		return fmt.Errorf("load recipient: %w", err)
	}
	return s.mailSender.Send(ctx, buildUnreadEmail(recipient, unread))
}

// buildUnreadEmail uses the title of a single notification as the subject, and the count for several.
func buildUnreadEmail(recipient emailRecipient, unread []storedNotification) mail.Message {
	localizer := i18n.NewLocalizer(recipient.Locale)
	paragraphs := make([]string, len(unread))
	for index, stored := range unread {
		rendered := renderNotification(stored, localizer)
		paragraphs[index] = rendered.Title + "\n" + rendered.Body
	}
	subject := renderNotification(unread[0], localizer).Title
	if len(unread) > 1 {
		subject = localizer.Translate("mail.unread.subject", i18n.Params{"Count": len(unread)})
	}
	params := i18n.Params{"Name": recipient.DisplayName, "Updates": strings.Join(paragraphs, "\n\n")}
	return mail.Message{To: recipient.Email, Subject: subject, Body: localizer.Translate("mail.unread.body", params)}
}
