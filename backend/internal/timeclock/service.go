// Package timeclock records clock events and manages the review of time entries.
package timeclock

import (
	"tapshift/backend/internal/jobs"
	"tapshift/backend/internal/notification"
	"tapshift/backend/internal/platform"
)

// Service implements the package's operations.
type Service struct {
	platform.Dependencies
	notifications *notification.Service
}

// NewService returns a Service and registers its jobs.
func NewService(dependencies platform.Dependencies, notifications *notification.Service) *Service {
	service := &Service{Dependencies: dependencies, notifications: notifications}
	jobs.RegisterPeriodic(dependencies.Jobs, flagOverdueEntriesArgs{}, overdueCheckInterval, service.FlagOverdueEntries)
	jobs.RegisterPeriodic(dependencies.Jobs, eraseExpiredCoordinatesArgs{}, coordinateCheckInterval, service.EraseExpiredCoordinates)
	return service
}
