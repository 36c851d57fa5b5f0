package seed

import (
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newSeederAt(t *testing.T, localTime string) *seeder {
	t.Helper()
	location, err := time.LoadLocation("Europe/Oslo")
	require.NoError(t, err)
	now, err := time.ParseInLocation(time.DateTime, localTime, location)
	require.NoError(t, err)
	return &seeder{now: now}
}

func TestGetWeekdayTime(t *testing.T) {
	// Friday, two days before daylight saving time starts.
	s := newSeederAt(t, "2027-03-26 00:30:00")
	testCases := map[string]struct {
		weekday    time.Weekday
		occurrence int
		expected   string
	}{
		"the next occurrence of today's weekday is in a week":  {time.Friday, 1, "2027-04-02T19:00:00+02:00"},
		"the last occurrence of today's weekday is a week ago": {time.Friday, -1, "2027-03-19T19:00:00+01:00"},
		"tomorrow is a first occurrence":                       {time.Saturday, 1, "2027-03-27T19:00:00+01:00"},
		"yesterday is a last occurrence":                       {time.Thursday, -1, "2027-03-25T19:00:00+01:00"},
		"the hour is local after the time change":              {time.Sunday, 2, "2027-04-04T19:00:00+02:00"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, s.getWeekdayTime(testCase.weekday, testCase.occurrence, 19).Format(time.RFC3339))
		})
	}
}

func TestLayoutStressDataHasItsDocumentedLengths(t *testing.T) {
	assert.Equal(t, 40, utf8.RuneCountInString(alexandra.displayName))
	assert.Equal(t, 40, utf8.RuneCountInString(alexandra.nickname))
	assert.Equal(t, 60, utf8.RuneCountInString(kristiansund.name))
}
