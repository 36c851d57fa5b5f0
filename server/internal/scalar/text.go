package scalar

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"
)

// Text is a string without leading or trailing whitespace, or the NUL padding of a fixed-width export.
// An empty Text is stored as NULL.
type Text string

// UnmarshalText implements encoding.TextUnmarshaler.
func (t *Text) UnmarshalText(text []byte) error {
	*t = Text(strings.TrimFunc(string(text), func(character rune) bool { return character == 0 || isWhitespace(character) }))
	return nil
}

// Value implements driver.Valuer.
func (t Text) Value() (driver.Value, error) {
	if t == "" {
		return nil, nil
	}
	return string(t), nil
}

// TextList is a list of Text, stored in one JSON column.
type TextList []Text

// Value implements driver.Valuer.
func (l TextList) Value() (driver.Value, error) {
	encoded, err := json.Marshal(l)
	return string(encoded), err
}

// Scan implements sql.Scanner.
func (l *TextList) Scan(source any) error {
	encoded, ok := source.([]byte)
	if !ok {
		return fmt.Errorf("scan text list: source has type %T, expected []byte", source)
	}
	return json.Unmarshal(encoded, l)
}

// MaxCodeInputLength bounds a code before its separators are removed.
const MaxCodeInputLength = 64

// Code is an invitation code or a player code: uppercase, without whitespace or hyphens.
type Code string

// NewCode normalizes a code as a person types or pastes it.
func NewCode(text string) Code {
	return Code(strings.Map(func(character rune) rune {
		if isWhitespace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, text))
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (c *Code) UnmarshalText(text []byte) error {
	if utf8.RuneCount(text) > MaxCodeInputLength {
		return newDecodeError[Code](fmt.Sprintf("string of more than %d characters", MaxCodeInputLength))
	}
	*c = NewCode(string(text))
	return nil
}

// isWhitespace matches JavaScript's String.prototype.trim, so the app counts the same lengths.
func isWhitespace(character rune) bool {
	const nextLine, byteOrderMark = '\u0085', '\uFEFF'
	return character == byteOrderMark || (unicode.IsSpace(character) && character != nextLine)
}
