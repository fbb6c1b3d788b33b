package autofill

import (
	"cmp"
	"math/rand/v2"
	"slices"
)

const exchangeAttemptsPerSlot = 2000

// assignMostConstrainedFirst gives each slot to its cheapest free candidate, starting with the
// slots that have the fewest candidates.
func (p *plan) assignMostConstrainedFirst() {
	ordered := slices.Clone(p.slots)
	slices.SortStableFunc(ordered, func(left, right *slot) int {
		return cmp.Or(cmp.Compare(len(left.candidates), len(right.candidates)), left.EndAt.Compare(right.EndAt))
	})
	for _, target := range ordered {
		target.setAssignee(p.findCheapestFreeCandidate(target))
	}
}

// findCheapestFreeCandidate returns nil if no candidate is free for the unassigned target.
func (p *plan) findCheapestFreeCandidate(target *slot) *worker {
	var cheapest *worker
	var lowestCost cost
	for _, candidate := range target.candidates {
		addedCost := p.computeCostChange(candidate, target.minutes)
		if (cheapest == nil || addedCost.isLessThan(lowestCost)) && candidate.isFreeFor(target, nil) {
			cheapest, lowestCost = candidate, addedCost
		}
	}
	return cheapest
}

// fillByReassigning fills slots by passing their candidates' conflicting slots on to other
// workers. It reports whether it filled any.
func (p *plan) fillByReassigning() (hasFilled bool) {
	// visited is shared: a slot that could not be moved for one target rarely can be for the next,
	// and the caller repeats the pass after any success.
	visited := map[*slot]bool{}
	for _, target := range p.listUnassignedSlots() {
		if p.assignAlongChain(target, visited) {
			hasFilled = true
		}
	}
	return hasFilled
}

// assignAlongChain is the augmenting-path search of bipartite matching. It assigns target to a
// free candidate, or to one whose only conflicting slot can in turn be assigned elsewhere.
// If it returns false, the plan is unchanged.
func (p *plan) assignAlongChain(target *slot, visited map[*slot]bool) bool {
	visited[target] = true
	if candidate := p.findCheapestFreeCandidate(target); candidate != nil {
		target.setAssignee(candidate)
		return true
	}
	for _, candidate := range target.candidates {
		conflicts := candidate.listConflicts(target)
		if len(conflicts) != 1 || visited[conflicts[0]] {
			continue
		}
		displaced := conflicts[0]
		displaced.setAssignee(nil)
		target.setAssignee(candidate)
		if p.assignAlongChain(displaced, visited) {
			return true
		}
		target.setAssignee(nil)
		displaced.setAssignee(candidate)
	}
	return false
}

// fillByExchanging repeatedly gives an unassigned slot to one of its candidates, in exchange for at
// most one of theirs. An exchange never lowers the number of filled slots, and a series of them finds
// what a chain cannot, such as two short shifts in place of a long one.
func (p *plan) fillByExchanging() {
	unassigned := slices.DeleteFunc(p.listUnassignedSlots(), func(target *slot) bool { return len(target.candidates) == 0 })
	random := rand.New(rand.NewPCG(1, 1)) //nolint:gosec // A fixed seed keeps the result deterministic.
	for remaining := exchangeAttemptsPerSlot * len(unassigned); remaining > 0 && len(unassigned) > 0; remaining-- {
		index := random.IntN(len(unassigned))
		target := unassigned[index]
		candidate := target.candidates[random.IntN(len(target.candidates))]
		switch conflicts := candidate.listConflicts(target); len(conflicts) {
		case 0:
			target.setAssignee(candidate)
			unassigned = slices.Delete(unassigned, index, index+1)
		case 1:
			conflicts[0].setAssignee(nil)
			target.setAssignee(candidate)
			unassigned[index] = conflicts[0]
		}
	}
}
