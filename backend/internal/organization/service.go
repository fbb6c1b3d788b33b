// Package organization manages an organization's settings, venues, people, rates and payroll lock.
package organization

import (
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/platform"
)

// Service implements the package's operations.
type Service struct {
	platform.Dependencies
	auth *auth.Service
}

// NewService returns a Service.
func NewService(dependencies platform.Dependencies, authService *auth.Service) *Service {
	return &Service{Dependencies: dependencies, auth: authService}
}
