package asset

import (
	"time"

	"lampwright/server/internal/apperror"
)

// These limits hold for an edit, a bulk update and an import alike.
const (
	// MaxStandardTextLength applies to a street, a location description, a make and a supplier, in characters.
	MaxStandardTextLength = 200
	maxCustomTextLength   = 4000

	MaxWattageW        = 100_000
	MaxGuaranteeMonths = 600

	// The range refuses a mistyped year, and keeps the end of a guarantee within four-digit years.
	minInstallationYear = 1800
	maxInstallationYear = 2200
)

// ValidateInstallationDate returns a 400 refusal for the request property named field if date is implausible.
func ValidateInstallationDate(field string, date time.Time) error {
	if date.Year() < minInstallationYear || date.Year() > maxInstallationYear {
		return apperror.InvalidField(field, "year %d is not between %d and %d", date.Year(), minInstallationYear, maxInstallationYear)
	}
	return nil
}
