// Package notification stores notifications and renders them in the reader's language.
package notification

import (
	"tapshift/backend/internal/mail"
	"tapshift/backend/internal/platform"
)

// Service stores and lists notifications.
type Service struct {
	platform.Dependencies
	mailSender mail.Sender
}

// NewService returns a Service.
func NewService(dependencies platform.Dependencies, mailSender mail.Sender) *Service {
	return &Service{Dependencies: dependencies, mailSender: mailSender}
}
