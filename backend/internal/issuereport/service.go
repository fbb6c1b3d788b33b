// Package issuereport manages low-stock and damage reports and their photos.
package issuereport

import (
	"tapshift/backend/internal/notification"
	"tapshift/backend/internal/platform"
)

// Service implements the package's operations.
type Service struct {
	platform.Dependencies
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(dependencies platform.Dependencies, notifications *notification.Service) *Service {
	return &Service{Dependencies: dependencies, notifications: notifications}
}
