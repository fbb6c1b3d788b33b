// Package payroll reports hours and cost, exports them and locks finished periods.
package payroll

import "tapshift/backend/internal/platform"

// Service implements the package's operations.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service.
func NewService(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
