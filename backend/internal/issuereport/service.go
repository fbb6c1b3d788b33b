// Package issuereport manages low-stock and damage reports and their photos.
package issuereport

import (
	"tapshift/backend/internal/jobs"
	"tapshift/backend/internal/notification"
	"tapshift/backend/internal/platform"
	"tapshift/backend/internal/storage"
)

// Service implements the package's operations.
type Service struct {
	platform.Dependencies
	notifications *notification.Service
	photoStore    storage.Store
}

// NewService returns a Service and registers its jobs.
func NewService(dependencies platform.Dependencies, notifications *notification.Service, photoStore storage.Store) *Service {
	service := &Service{Dependencies: dependencies, notifications: notifications, photoStore: photoStore}
	jobs.RegisterPeriodic(dependencies.Jobs, deleteOrphanPhotosArgs{}, pendingPhotoTimeout, service.DeleteOrphanPhotos)
	return service
}
