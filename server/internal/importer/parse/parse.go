// Package parse reads numbers, dates, booleans and positions as people type them. It never guesses
// between two readings of a value.
package parse

import (
	"errors"
	"slices"
	"strings"
)

var (
	// ErrInvalid is returned for text that has no reading.
	ErrInvalid = errors.New("text is not a value of the expected kind")
	// ErrAmbiguous is returned for text that has two readings.
	ErrAmbiguous = errors.New("text has several readings")
)

var (
	placeholders = []string{"unknown", "not known", "n/a", "na", "n/k", "none", "null", "<null>", "tbc", "-", "–", "—", "?"}
	trueTexts    = []string{"yes", "y", "true", "t", "1"}
	falseTexts   = []string{"no", "n", "false", "f", "0"}
)

// IsPlaceholder reports whether text, such as "Unknown", says that there is no value.
func IsPlaceholder(text string) bool {
	return slices.Contains(placeholders, strings.ToLower(text))
}

// Bool reads yes, no and their usual spellings.
func Bool(text string) (bool, error) {
	text = strings.ToLower(text)
	isTrue := slices.Contains(trueTexts, text)
	if !isTrue && !slices.Contains(falseTexts, text) {
		return false, ErrInvalid
	}
	return isTrue, nil
}

// Conventions is a set of the ways to write a number or a date.
type Conventions uint8

const (
	DecimalPoint Conventions = 1 << iota
	DecimalComma
	DayFirst
	MonthFirst
)

// reading is the value of a text under one convention.
type reading[Value comparable] struct {
	convention Conventions
	value      Value
	isValid    bool
}

// chooseReading returns the only value of two readings. If both are valid and differ, conventions must hold exactly one of them.
func chooseReading[Value comparable](first, second reading[Value], conventions Conventions) (value Value, err error) {
	selected := conventions & (first.convention | second.convention)
	switch {
	case !first.isValid && !second.isValid:
		return value, ErrInvalid
	case !first.isValid:
		return second.value, nil
	case !second.isValid, first.value == second.value, selected == first.convention:
		return first.value, nil
	case selected == second.convention:
		return second.value, nil
	default:
		return value, ErrAmbiguous
	}
}

// detectConvention returns the convention of the only valid reading, or the empty set.
func detectConvention[Value comparable](first, second reading[Value]) Conventions {
	switch {
	case first.isValid == second.isValid:
		return 0
	case first.isValid:
		return first.convention
	default:
		return second.convention
	}
}
