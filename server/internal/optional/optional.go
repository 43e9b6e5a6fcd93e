// Package optional reads the pointer properties of generated request types.
package optional

import "strings"

// GetOr returns *value, or fallback when the property is absent.
func GetOr[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}

// GetTrimmed returns *text without outer spaces, or "" when the property is absent.
func GetTrimmed(text *string) string {
	return strings.TrimSpace(GetOr(text, ""))
}
