package calendar

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The server must not depend on the host's zoneinfo.
)

// Clock returns the current instant. Services receive one so that tests control time.
type Clock func() time.Time

// ToInstant converts a local date and time to an instant. A time in a DST gap moves forward by the
// gap, and an ambiguous time is its first occurrence. time.Date guarantees neither.
func ToInstant(date Date, timeOfDay TimeOfDay, location *time.Location) time.Time {
	wallClock := date.toUTC().Add(time.Duration(timeOfDay) * time.Minute)
	offsetBefore := getOffset(wallClock.Add(-24*time.Hour), location)
	offsetAfter := getOffset(wallClock.Add(24*time.Hour), location)

	isValidBefore := getOffset(wallClock.Add(-offsetBefore), location) == offsetBefore
	isValidAfter := getOffset(wallClock.Add(-offsetAfter), location) == offsetAfter
	if isValidAfter && !isValidBefore {
		return wallClock.Add(-offsetAfter)
	}
	return wallClock.Add(-offsetBefore)
}

func getOffset(instant time.Time, location *time.Location) time.Duration {
	_, seconds := instant.In(location).Zone()
	return time.Duration(seconds) * time.Second
}

var locationCache sync.Map

// LoadLocation returns the IANA timezone with the given name. It caches the result, because
// time.LoadLocation parses the zone data on every call and each request needs its organization's zone.
func LoadLocation(name string) (*time.Location, error) {
	cached, _ := locationCache.Load(name)
	if location, isCached := cached.(*time.Location); isCached {
		return location, nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load timezone %q: %w", name, err)
	}
	locationCache.Store(name, location)
	return location, nil
}
