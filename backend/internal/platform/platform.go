// Package platform bundles the infrastructure that every feature service receives.
package platform

import (
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/jobs"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/postgres"
)

// Dependencies is embedded by each service.
type Dependencies struct {
	DB   *postgres.DB
	Now  calendar.Clock
	Jobs *jobs.Queue
	Live *live.Publisher
}
