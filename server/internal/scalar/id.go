package scalar

import (
	"database/sql/driver"

	"github.com/google/uuid"
)

// ID is a UUID. It is read in either case, and written in lowercase.
type ID uuid.UUID

// NewID returns a random ID.
func NewID() ID { return ID(uuid.New()) }

// DeriveID returns an ID that is always the same for the same parent and name.
func DeriveID(parent ID, name string) ID { return ID(uuid.NewSHA1(uuid.UUID(parent), []byte(name))) }

// ParseID parses the text form of a UUID.
func ParseID(text string) (ID, error) {
	parsed, err := uuid.Parse(text)
	if err != nil {
		return ID{}, newDecodeError[ID]("string that is not a UUID")
	}
	return ID(parsed), nil
}

func (id ID) String() string { return uuid.UUID(id).String() }

// MarshalText implements encoding.TextMarshaler.
func (id ID) MarshalText() ([]byte, error) { return uuid.UUID(id).MarshalText() }

// UnmarshalText implements encoding.TextUnmarshaler.
func (id *ID) UnmarshalText(text []byte) (err error) {
	*id, err = ParseID(string(text))
	return err
}

// Value implements driver.Valuer.
func (id ID) Value() (driver.Value, error) { return id.String(), nil }

// Scan implements sql.Scanner.
func (id *ID) Scan(source any) error { return (*uuid.UUID)(id).Scan(source) }
