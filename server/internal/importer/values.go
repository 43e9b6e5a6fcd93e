package importer

import (
	"cmp"
	"errors"
	"math"
	"strings"
	"unicode/utf8"

	"lampwright/server/api"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/importer/parse"
	"lampwright/server/internal/importer/table"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
)

const (
	circuitKey   = string(api.StandardFieldKeyCircuitID)
	wattageKey   = string(api.StandardFieldKeyLanternWattageW)
	guaranteeKey = string(api.StandardFieldKeyLanternGuaranteeMonths)

	noErrorCode api.ImportErrorCode = ""
)

// quantity describes the numbers that a field accepts.
type quantity struct {
	factorByUnit map[string]float64
	min, max     float64
	isInteger    bool
}

var (
	customQuantity = quantity{factorByUnit: map[string]float64{"": 1}, min: -math.MaxFloat64, max: math.MaxFloat64}
	quantityByKey  = map[string]quantity{
		wattageKey: {factorByUnit: map[string]float64{"": 1, "w": 1, "watt": 1, "watts": 1}, max: asset.MaxWattageW},
		guaranteeKey: {
			factorByUnit: map[string]float64{"": 1, "month": 1, "months": 1, "mths": 1, "year": 12, "years": 12, "yr": 12, "yrs": 12},
			max:          asset.MaxGuaranteeMonths,
			isInteger:    true,
		},
	}
)

// cellValue is a cell that has been read as its field's value.
type cellValue struct {
	key        string
	columnName string
	value      any
}

func isStandardKey(key string) bool {
	return api.StandardFieldKey(key).Valid()
}

// readValues returns the values of the cells that are not empty, or the failure of the first unreadable one.
// It reads every cell either way, so that one preview asks about all of them.
func (job *job) readValues(row identifiedRow, storedValues api.FieldValues) ([]cellValue, *failure) {
	var values []cellValue
	var firstFailure *failure
	for _, column := range job.layout.valueColumns {
		cell := column.getCell(row.Row)
		field := column.fieldsByTypeID[row.assetType.ID]
		// A stored value stays valid after its option or its feeder pillar is removed.
		storedText, _ := storedValues[field.Key].(string)
		if cell.Text == "" || cell.Text == table.CleanText(storedText) {
			continue
		}
		value, errorCode := job.parseCell(row, cell, field, column.conventions)
		if errorCode == noErrorCode {
			values = append(values, cellValue{key: field.Key, columnName: column.Name, value: value})
		} else if !parse.IsPlaceholder(cell.Text) {
			firstFailure = cmp.Or(firstFailure, job.reportUnreadableCell(column, row.Row, errorCode))
		}
	}
	return values, firstFailure
}

// reportUnreadableCell adds the cell to the preview's questions and returns the failure of its row.
// It returns nil when the user chose to leave such cells empty.
func (job *job) reportUnreadableCell(column *column, row table.Row, code api.ImportErrorCode) *failure {
	isAmbiguous := code == api.ImportErrorCodeAmbiguousDate || code == api.ImportErrorCodeAmbiguousNumber
	if !isAmbiguous && optional.GetOr(column.mapping.LeaveUnreadableEmpty, false) {
		return nil
	}
	// The question names the file's own text, which is the key of its replacement.
	job.report.questions.add(column.Name, code, row.GetCell(column.Index).Text)
	return newFailure(code, column.Name, quoteText(column.getCell(row).Text))
}

func (job *job) parseCell(row identifiedRow, cell table.Cell, field model.FieldDefinition, conventions parse.Conventions) (any, api.ImportErrorCode) {
	switch {
	case field.Key == "":
		return nil, api.ImportErrorCodeFieldNotOnType
	case field.Key == circuitKey:
		pillar, isPillar := job.pillarsByReference[strings.ToLower(cell.Text)]
		return pillar.Reference, requireCondition(isPillar && pillar.ID != row.matchedID, api.ImportErrorCodeUnknownCircuit)
	case field.Kind == api.FieldKindNumber:
		return parseQuantity(cell, field.Key, conventions)
	case field.Kind == api.FieldKindDate:
		date, err := parse.Date(cell.GetExactText(), conventions)
		return date, getErrorCode(err, api.ImportErrorCodeInvalidDate, api.ImportErrorCodeAmbiguousDate)
	case field.Kind == api.FieldKindBool:
		value, err := parse.Bool(cell.Text)
		return value, requireCondition(err == nil, api.ImportErrorCodeInvalidBool)
	case field.Kind == api.FieldKindChoice:
		option, err := asset.NormaliseFieldValue(field, cell.Text)
		return option, requireCondition(err == nil, api.ImportErrorCodeUnknownOption)
	case isStandardKey(field.Key):
		singleLine := strings.Join(strings.Fields(cell.Text), " ")
		return singleLine, requireCondition(utf8.RuneCountInString(singleLine) <= asset.MaxStandardTextLength, api.ImportErrorCodeTextTooLong)
	default:
		text, err := asset.NormaliseFieldValue(field, cell.Text)
		return text, requireCondition(err == nil, api.ImportErrorCodeTextTooLong)
	}
}

func parseQuantity(cell table.Cell, key string, conventions parse.Conventions) (float64, api.ImportErrorCode) {
	expected, isStandard := quantityByKey[key]
	if !isStandard {
		expected = customQuantity
	}
	if cell.Exact != "" {
		conventions = parse.DecimalPoint
	}
	numberText, unit := parse.SplitUnit(cell.GetExactText())
	factor, isKnownUnit := expected.factorByUnit[unit]
	if !isKnownUnit {
		return 0, api.ImportErrorCodeInvalidNumber
	}
	number, err := parse.Number(numberText, conventions)
	if err != nil {
		return 0, getErrorCode(err, api.ImportErrorCodeInvalidNumber, api.ImportErrorCodeAmbiguousNumber)
	}
	number *= factor
	isInRange := number >= expected.min && number <= expected.max && (!expected.isInteger || number == math.Trunc(number))
	return number, requireCondition(isInRange, api.ImportErrorCodeNumberOutOfRange)
}

func requireCondition(isMet bool, codeOtherwise api.ImportErrorCode) api.ImportErrorCode {
	if isMet {
		return noErrorCode
	}
	return codeOtherwise
}

func getErrorCode(parseErr error, invalidCode, ambiguousCode api.ImportErrorCode) api.ImportErrorCode {
	if errors.Is(parseErr, parse.ErrAmbiguous) {
		return ambiguousCode
	}
	return requireCondition(parseErr == nil, invalidCode)
}
