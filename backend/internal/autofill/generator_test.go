package autofill_test

import (
	"encoding/binary"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/internal/autofill"
	"tapshift/backend/internal/calendar"
)

var (
	monday       = calendar.NewDate(2026, time.October, 19)
	venueID      = buildID(1)
	otherVenueID = buildID(2)
	positionIDs  = []uuid.UUID{buildID(11), buildID(12), buildID(13)}
)

func buildID(number int) (id uuid.UUID) {
	binary.BigEndian.PutUint64(id[8:], uint64(number))
	return id
}

// buildInterval starts dayIndex days after monday, in UTC.
func buildInterval(dayIndex, startHour, hourCount int) autofill.Interval {
	startAt := calendar.ToInstant(monday.AddDays(dayIndex), calendar.NewTimeOfDay(startHour, 0), time.UTC)
	return autofill.Interval{StartAt: startAt, EndAt: startAt.Add(time.Duration(hourCount) * time.Hour)}
}

// buildShift returns a shift at venueID for the first position.
func buildShift(dayIndex, startHour, hourCount int) autofill.Shift {
	return autofill.Shift{
		ID: uuid.New(), VenueID: venueID, PositionID: positionIDs[0],
		Date: monday.AddDays(dayIndex), Interval: buildInterval(dayIndex, startHour, hourCount),
	}
}

// buildEmployee returns an employee who is qualified for the shifts of buildShift.
func buildEmployee() autofill.Employee {
	return autofill.Employee{ID: uuid.New(), VenueIDs: []uuid.UUID{venueID}, PositionIDs: positionIDs[:1]}
}

func buildInput(shifts []autofill.Shift, employees ...autofill.Employee) autofill.Input {
	return autofill.Input{Week: monday, OvertimeThresholdMinutes: 40 * 60, Shifts: shifts, Employees: employees}
}

// weekSize describes a generated week. Fewer days make the shifts compete for the same people.
type weekSize struct {
	employeeCount, shiftCount, dayCount int
}

func generateInput(seed uint64, size weekSize) autofill.Input {
	random := rand.New(rand.NewPCG(seed, 0))
	input := buildInput(nil)
	for range size.shiftCount {
		input.Shifts = append(input.Shifts, generateShift(random, random.IntN(size.dayCount)))
	}
	for range size.employeeCount {
		input.Employees = append(input.Employees, generateEmployee(random, size.dayCount))
	}
	return input
}

func generateShift(random *rand.Rand, dayIndex int) autofill.Shift {
	startHours := []int{7, 10, 12, 16, 18, 22}
	shift := buildShift(dayIndex, startHours[random.IntN(len(startHours))], 4+random.IntN(6))
	shift.PositionID = positionIDs[random.IntN(len(positionIDs))]
	return shift
}

func generateEmployee(random *rand.Rand, dayCount int) autofill.Employee {
	employee := buildEmployee()
	employee.PositionIDs = nil
	for _, index := range random.Perm(len(positionIDs))[:1+random.IntN(len(positionIDs))] {
		employee.PositionIDs = append(employee.PositionIDs, positionIDs[index])
	}
	if random.IntN(20) == 0 {
		employee.VenueIDs = []uuid.UUID{otherVenueID}
	}
	if random.IntN(4) == 0 {
		employee.DaysOff = []calendar.Date{monday.AddDays(random.IntN(dayCount))}
	}
	if random.IntN(6) == 0 {
		employee.UnavailableDates = []calendar.Date{monday.AddDays(random.IntN(dayCount))}
	}
	if random.IntN(2) == 0 {
		employee.UnavailableIntervals = []autofill.Interval{buildInterval(random.IntN(dayCount), random.IntN(24), 1+random.IntN(12))}
	}
	if random.IntN(3) == 0 {
		// The range of days includes the Sunday before the week and the day after the last shift.
		existing := generateShift(random, random.IntN(dayCount+2)-1)
		existing.VenueID = otherVenueID
		employee.Shifts = []autofill.Shift{existing}
	}
	if random.IntN(3) > 0 {
		employee.PreferredMinutes = new((10 + 5*random.IntN(7)) * 60)
	}
	return employee
}
