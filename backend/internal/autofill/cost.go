package autofill

import "cmp"

// cost ranks plans that fill equally many shifts. Its fields are compared in order.
type cost struct {
	overtimeMinutes int
	// deviationMinutes is the distance from the preferred minutes.
	deviationMinutes int
	// imbalance is a sum of squares, so it breaks ties in favor of an even distribution.
	imbalance int
}

func (c cost) add(other cost) cost {
	return cost{c.overtimeMinutes + other.overtimeMinutes, c.deviationMinutes + other.deviationMinutes, c.imbalance + other.imbalance}
}

func (c cost) subtract(other cost) cost {
	return cost{c.overtimeMinutes - other.overtimeMinutes, c.deviationMinutes - other.deviationMinutes, c.imbalance - other.imbalance}
}

func (c cost) isLessThan(other cost) bool {
	difference := c.subtract(other)
	return cmp.Or(difference.overtimeMinutes, difference.deviationMinutes, difference.imbalance) < 0
}

func (p *plan) computeCost(target *worker, weekMinutes int) cost {
	overtimeMinutes := max(0, weekMinutes-p.overtimeThresholdMinutes)
	if target.PreferredMinutes == nil {
		return cost{overtimeMinutes: overtimeMinutes, imbalance: weekMinutes * weekMinutes}
	}
	deviation := weekMinutes - *target.PreferredMinutes
	return cost{overtimeMinutes: overtimeMinutes, deviationMinutes: max(deviation, -deviation), imbalance: deviation * deviation}
}

// computeCostChange returns the effect of adding addedMinutes, which may be negative, to target's week.
func (p *plan) computeCostChange(target *worker, addedMinutes int) cost {
	return p.computeCost(target, target.minutes+addedMinutes).subtract(p.computeCost(target, target.minutes))
}

// reduceCost makes one pass of moves and swaps that keep the number of filled slots. It reports
// whether it lowered the cost.
func (p *plan) reduceCost() (hasReduced bool) {
	for _, assigned := range p.slots {
		if assigned.assignee == nil {
			continue
		}
		if p.moveIfCheaper(assigned) {
			hasReduced = true
		}
		for _, other := range p.slots {
			if p.swapIfCheaper(assigned, other) {
				hasReduced = true
				break
			}
		}
	}
	return hasReduced
}

func (p *plan) moveIfCheaper(assigned *slot) bool {
	assignee := assigned.assignee
	assigned.setAssignee(nil)
	cheapest := p.findCheapestFreeCandidate(assigned)
	isCheaper := p.computeCostChange(cheapest, assigned.minutes).isLessThan(p.computeCostChange(assignee, assigned.minutes))
	if isCheaper {
		assignee = cheapest
	}
	assigned.setAssignee(assignee)
	return isCheaper
}

// swapIfCheaper exchanges the assignees of two slots. other may be unassigned.
func (p *plan) swapIfCheaper(assigned, other *slot) bool {
	assignee, otherAssignee := assigned.assignee, other.assignee
	if assignee == otherAssignee || assigned.minutes == other.minutes {
		return false
	}
	costChange := p.computeCostChange(assignee, other.minutes-assigned.minutes)
	if otherAssignee != nil {
		costChange = costChange.add(p.computeCostChange(otherAssignee, assigned.minutes-other.minutes))
	}
	if !costChange.isLessThan(cost{}) || !assignee.canExchange(assigned, other) {
		return false
	}
	if otherAssignee != nil && !otherAssignee.canExchange(other, assigned) {
		return false
	}
	assigned.setAssignee(otherAssignee)
	other.setAssignee(assignee)
	return true
}

func (w *worker) canExchange(released, taken *slot) bool {
	return taken.isCandidate(w) && w.isFreeFor(taken, released)
}
