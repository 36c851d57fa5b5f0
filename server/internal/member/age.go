package member

import (
	"time"
	_ "time/tzdata" // The host may have no time zone database.

	"klover/server/internal/scalar"
)

const minAge = 18

var osloTimeZone = mustLoadLocation("Europe/Oslo")

// isAdult compares with today's date in Oslo. time.Date turns 29 February of a common year into 1 March.
func isAdult(birthDate scalar.Date, now time.Time) bool {
	year, month, day := birthDate.Date()
	return !now.Before(time.Date(year+minAge, month, day, 0, 0, 0, 0, osloTimeZone))
}

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}
