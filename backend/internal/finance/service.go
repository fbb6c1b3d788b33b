// Package finance keeps each venue's daily revenue and expenses.
package finance

import "tapshift/backend/internal/platform"

// Service implements the package's operations.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service.
func NewService(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
