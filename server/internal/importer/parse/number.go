package parse

import (
	"regexp"
	"strconv"
	"strings"
)

var (
	// pointNumberPattern matches a number with a decimal point and optional thousands separators.
	pointNumberPattern = regexp.MustCompile(`^[+-]?(\d*|[1-9]\d{0,2}([, ']\d{3})+)(\.\d*)?([eE][+-]?\d+)?$`)

	separatorSwapper  = strings.NewReplacer(",", ".", ".", ",")
	separatorRemover  = strings.NewReplacer(",", "", " ", "", "'", "")
	minusSignReplacer = strings.NewReplacer("−", "-", "–", "-")
)

// Number reads a decimal number. conventions resolves one like 1,234 that has two readings.
func Number(text string, conventions Conventions) (float64, error) {
	withPoint, withComma := readNumber(text)
	return chooseReading(withPoint, withComma, conventions)
}

// DetectDecimalSeparator returns the convention that text proves, or the empty set.
func DetectDecimalSeparator(text string) Conventions {
	return detectConvention(readNumber(text))
}

// SplitUnit splits text like "70 Watts" into its number and its unit in lower case.
func SplitUnit(text string) (number, unit string) {
	number = strings.TrimRightFunc(text, func(character rune) bool {
		return ('a' <= character && character <= 'z') || ('A' <= character && character <= 'Z')
	})
	return strings.TrimSpace(number), strings.ToLower(text[len(number):])
}

func readNumber(text string) (withPoint, withComma reading[float64]) {
	text = minusSignReplacer.Replace(text)
	return readPointNumber(text, DecimalPoint), readPointNumber(separatorSwapper.Replace(text), DecimalComma)
}

func readPointNumber(text string, convention Conventions) reading[float64] {
	if !pointNumberPattern.MatchString(text) {
		return reading[float64]{convention: convention}
	}
	value, err := strconv.ParseFloat(separatorRemover.Replace(text), 64)
	return reading[float64]{convention: convention, value: value, isValid: err == nil}
}
