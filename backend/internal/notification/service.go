// Package notification stores notifications and renders them in the reader's language.
package notification

import (
	"time"

	"tapshift/backend/internal/jobs"
	"tapshift/backend/internal/mail"
	"tapshift/backend/internal/platform"
)

// Service stores, lists and e-mails notifications.
type Service struct {
	platform.Dependencies
	mailSender mail.Sender
}

// NewService returns a Service and registers its jobs.
func NewService(dependencies platform.Dependencies, mailSender mail.Sender) *Service {
	service := &Service{Dependencies: dependencies, mailSender: mailSender}
	jobs.RegisterHandler(dependencies.Jobs, service.sendUnreadEmail)
	jobs.RegisterPeriodic(dependencies.Jobs, enqueueDueEmailsArgs{}, time.Minute, service.EnqueueDueEmails)
	jobs.RegisterPeriodic(dependencies.Jobs, deleteExpiredArgs{}, 24*time.Hour, service.DeleteExpiredNotifications)
	return service
}
