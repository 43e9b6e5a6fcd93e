package importer

import (
	"fmt"

	"lampwright/server/api"
	"lampwright/server/internal/importer/table"
)

const maxQuotedBytes = 60

// reasonFormats holds user text, because the server writes it into the file of failed rows.
var reasonFormats = map[api.ImportErrorCode]string{
	api.ImportErrorCodeExtraCells:           "The row has more values than there are columns. Put quotation marks around any text that contains the separator.",
	api.ImportErrorCodeMissingReference:     "The reference is empty.",
	api.ImportErrorCodeInvalidReference:     "A spreadsheet has shortened the reference to %s. Format the column as text and enter it again.",
	api.ImportErrorCodeRepeatedReference:    "Row %d has the same reference.",
	api.ImportErrorCodeTypeMismatch:         "The reference belongs to an asset of another type.",
	api.ImportErrorCodeMissingPosition:      "The position is empty.",
	api.ImportErrorCodeInvalidPosition:      "%s is not a position.",
	api.ImportErrorCodeZeroPosition:         "The position is 0, 0.",
	api.ImportErrorCodeDistantPosition:      "The position %s is more than %d km from your organisation’s map centre.",
	api.ImportErrorCodeMissingRequiredValue: "%s is required for a new asset.",
	api.ImportErrorCodeSeveralComponents:    "The asset’s wattage comes from components other than a single lantern. Change it on the asset.",

	// These take the column name and the cell's text.
	api.ImportErrorCodeUnknownType:      "%s: %s is not one of your asset types.",
	api.ImportErrorCodeFieldNotOnType:   "%s: %s is for a field that this asset type does not have.",
	api.ImportErrorCodeTextTooLong:      "%s: %s is too long.",
	api.ImportErrorCodeInvalidNumber:    "%s: %s is not a number.",
	api.ImportErrorCodeNumberOutOfRange: "%s: %s is not a possible value.",
	api.ImportErrorCodeAmbiguousNumber:  "%s: %s could be a decimal or a number in the thousands.",
	api.ImportErrorCodeInvalidDate:      "%s: %s is not a date.",
	api.ImportErrorCodeAmbiguousDate:    "%s: %s could have the day or the month first.",
	api.ImportErrorCodeInvalidBool:      "%s: %s is not yes or no.",
	api.ImportErrorCodeUnknownOption:    "%s: %s is not one of the field’s options.",
	api.ImportErrorCodeUnknownCircuit:   "%s: %s is not the reference of a feeder pillar that can supply this asset.",
}

// failure is the reason why a row is not imported.
type failure struct {
	code   api.ImportErrorCode
	reason string
}

func newFailure(code api.ImportErrorCode, formatArgs ...any) *failure {
	return &failure{code: code, reason: fmt.Sprintf(reasonFormats[code], formatArgs...)}
}

func quoteText(text string) string {
	return "“" + table.TruncateText(text, maxQuotedBytes) + "”"
}
