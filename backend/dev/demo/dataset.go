package demo

import (
	"context"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tapshift/backend/api"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/services"
)

const (
	daysPerWeek = 7
	// pastWeekCount, the current week and the next week make eight weeks of data.
	pastWeekCount = 6
)

// dataset collects one organization's rows as a batch of statements.
type dataset struct {
	batch    pgx.Batch
	random   *rand.Rand
	now      time.Time
	location *time.Location
	today    calendar.Date

	orgID       uuid.UUID
	venueIDs    map[*venue]uuid.UUID
	userIDs     map[*person]uuid.UUID
	positionIDs map[string]uuid.UUID
	templates   map[api.ShiftTemplateName]api.ShiftTemplate
}

func newDataset(ctx context.Context, allServices *services.Services, created organization.CreateResult) (*dataset, error) {
	location, err := calendar.LoadLocation(timezone)
	if err != nil {
		return nil, err
	}
	positions, err := organization.LoadPositions(ctx, allServices.DB, created.OrgID)
	if err != nil {
		return nil, err
	}
	templates, err := organization.LoadShiftTemplates(ctx, allServices.DB, created.OrgID)
	if err != nil {
		return nil, err
	}
	now := allServices.Now()
	data := &dataset{
		random: rand.New(rand.NewPCG(1, 2)), // A fixed seed keeps screenshots comparable.
		now:    now, location: location, today: calendar.DateOf(now, location),
		orgID:       created.OrgID,
		venueIDs:    map[*venue]uuid.UUID{harborBar: uuid.New(), cornerCafe: uuid.New()},
		userIDs:     map[*person]uuid.UUID{},
		positionIDs: map[string]uuid.UUID{},
		templates:   map[api.ShiftTemplateName]api.ShiftTemplate{},
	}
	for _, member := range team {
		data.userIDs[member] = uuid.New()
	}
	data.userIDs[olivia] = created.OwnerID
	for _, position := range positions {
		data.positionIDs[position.Name] = position.ID
	}
	for _, template := range templates {
		data.templates[template.Name] = template
	}
	return data, nil
}

// getWeekStart returns the Monday weekOffset weeks after the current week's.
func (d *dataset) getWeekStart(weekOffset int) calendar.Date {
	return d.today.StartOfWeek().AddDays(weekOffset * daysPerWeek)
}

// pickInt returns a pseudo-random integer in the inclusive range.
func (d *dataset) pickInt(minimum, maximum int) int {
	return minimum + d.random.IntN(maximum-minimum+1)
}
