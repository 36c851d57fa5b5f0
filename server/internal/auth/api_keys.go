package auth

import (
	"crypto/subtle"
	"slices"
)

// APIKeys are the platform's keys. Several are valid at once, so a key can be rotated.
type APIKeys []string

// Contains compares candidate with each key in constant time.
func (k APIKeys) Contains(candidate string) bool {
	return candidate != "" && slices.ContainsFunc(k, func(key string) bool {
		return subtle.ConstantTimeCompare([]byte(key), []byte(candidate)) == 1
	})
}
