package scalar

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"strings"
	"time"
)

// MissingTimeZone is the Value of the json.UnmarshalTypeError for a timestamp with no UTC offset.
const MissingTimeZone = "timestamp without a UTC offset"

const (
	minYear = 1900
	maxYear = 9000
)

// Besides RFC 3339, these are the ISO 8601 forms that Java, PHP and PostgreSQL write by default.
var (
	localLayouts  = []string{"2006-01-02T15:04:05", "2006-01-02T15:04"}
	offsetLayouts = []string{"Z07:00", "Z0700", "Z07"}
)

// Time is an instant in UTC with millisecond precision, which is what MySQL stores.
type Time struct{ time.Time }

// NewTime converts instant to UTC and truncates it to milliseconds.
func NewTime(instant time.Time) Time { return Time{instant.UTC().Truncate(time.Millisecond)} }

// MarshalJSON implements json.Marshaler.
func (t Time) MarshalJSON() ([]byte, error) {
	return t.UTC().AppendFormat(nil, `"2006-01-02T15:04:05.000Z"`), nil
}

// UnmarshalJSON implements json.Unmarshaler.
func (t *Time) UnmarshalJSON(data []byte) error {
	var text *string
	if err := json.Unmarshal(data, &text); err != nil {
		return newDecodeError[Time]("value that is not a string")
	}
	if text == nil {
		return nil
	}
	normalized := strings.Replace(strings.ToUpper(*text), " ", "T", 1)
	for _, localLayout := range localLayouts {
		for _, offsetLayout := range offsetLayouts {
			if parsed, err := time.Parse(localLayout+offsetLayout, normalized); err == nil {
				*t = NewTime(parsed)
				return checkYear[Time](parsed)
			}
		}
		if _, err := time.Parse(localLayout, normalized); err == nil {
			return newDecodeError[Time](MissingTimeZone)
		}
	}
	return newDecodeError[Time]("string that is not an RFC 3339 timestamp")
}

// Value implements driver.Valuer.
func (t Time) Value() (driver.Value, error) { return t.Time, nil }

// Scan implements sql.Scanner.
func (t *Time) Scan(source any) error { return scanTime(&t.Time, source) }

// Date is a calendar date, held as midnight UTC. It is never converted between time zones.
type Date struct{ time.Time }

// MarshalJSON implements json.Marshaler.
func (d Date) MarshalJSON() ([]byte, error) { return json.Marshal(d.Format(time.DateOnly)) }

// UnmarshalJSON implements json.Unmarshaler.
func (d *Date) UnmarshalJSON(data []byte) error {
	var text string
	if err := json.Unmarshal(data, &text); err != nil {
		return err
	}
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return newDecodeError[Date]("string that is not a date in the form YYYY-MM-DD")
	}
	d.Time = parsed
	return checkYear[Date](parsed)
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return d.Format(time.DateOnly), nil }

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error { return scanTime(&d.Time, source) }

func checkYear[T any](parsed time.Time) error {
	if parsed.Year() < minYear || parsed.Year() > maxYear {
		return newDecodeError[T](fmt.Sprintf("year outside %d to %d", minYear, maxYear))
	}
	return nil
}

func scanTime(destination *time.Time, source any) error {
	instant, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan time: source has type %T, expected time.Time", source)
	}
	*destination = instant
	return nil
}
