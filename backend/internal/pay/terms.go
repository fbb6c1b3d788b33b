package pay

import (
	"github.com/google/uuid"

	"tapshift/backend/internal/calendar"
)

// Rate is an hourly rate that applies from a date until the next Rate.
type Rate struct {
	EffectiveFrom calendar.Date
	RateCents     int64
}

// OvertimeRule applies from a Monday until the next OvertimeRule.
type OvertimeRule struct {
	EffectiveFrom     calendar.Date
	ThresholdMinutes  int
	MultiplierPercent int
}

// DefaultOvertimeRule is 1.5 times the rate above 40 hours a week.
var DefaultOvertimeRule = OvertimeRule{ThresholdMinutes: 40 * 60, MultiplierPercent: 150}

// Terms holds the rates and overtime rules of an organization, each list in ascending EffectiveFrom order.
type Terms struct {
	RatesByUser   map[uuid.UUID][]Rate
	OvertimeRules []OvertimeRule
}

// GetRateCents returns the user's hourly rate on date. The first rate also covers earlier dates,
// so back-dated work is never priced at zero. A user without any rate (an owner) has rate 0.
func (t Terms) GetRateCents(userID uuid.UUID, date calendar.Date) int64 {
	var rateCents int64
	for index, rate := range t.RatesByUser[userID] {
		if index == 0 || !rate.EffectiveFrom.After(date) {
			rateCents = rate.RateCents
		}
	}
	return rateCents
}

// GetOvertimeRule returns the rule in effect on date, or DefaultOvertimeRule before the first one.
func (t Terms) GetOvertimeRule(date calendar.Date) OvertimeRule {
	effectiveRule := DefaultOvertimeRule
	for _, rule := range t.OvertimeRules {
		if !rule.EffectiveFrom.After(date) {
			effectiveRule = rule
		}
	}
	return effectiveRule
}
