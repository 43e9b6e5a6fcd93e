// Package optional reads the optional properties of generated request types.
package optional

import (
	"strings"

	"github.com/oapi-codegen/nullable"
)

// GetOr returns *value, or fallback when the property is absent.
func GetOr[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}

// GetTrimmed returns *text without outer spaces, or "" when the property is absent.
func GetTrimmed(text *string) string {
	return GetTrimmedOr(text, "")
}

// GetTrimmedOr returns *text without outer spaces, or fallback when the property is absent.
func GetTrimmedOr(text *string, fallback string) string {
	return strings.TrimSpace(GetOr(text, fallback))
}

// GetNullableOr returns the value of a nullable property, nil when it is null, or fallback when it is absent.
func GetNullableOr[T any](value nullable.Nullable[T], fallback *T) *T {
	switch {
	case !value.IsSpecified():
		return fallback
	case value.IsNull():
		return nil
	default:
		return new(value.MustGet())
	}
}
