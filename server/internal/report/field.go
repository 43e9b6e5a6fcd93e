// Package report runs predefined and custom reports on one query builder.
//
// A definition names fields by key. Every SQL fragment is a literal of this package, and every value
// that a user supplied, a custom field's key included, is a bound parameter.
package report

import (
	"fmt"
	"slices"

	"lampwright/server/api"
)

// field is an entry of a subject's allow-list.
type field struct {
	api.ReportColumn
	// expression is NULL when the record has no value.
	expression string
	sqlType    string
	// operators is empty for a field that can only be a column.
	operators []api.ReportOperator
	// isCustom marks a field whose stored values can be absent from Options.
	isCustom bool
	// numberPrefix turns a record number into its label, such as F-1042.
	numberPrefix string
}

var (
	presenceOperators = []api.ReportOperator{api.ReportOperatorIsEmpty, api.ReportOperatorIsNotEmpty}
	numberOperators   = []api.ReportOperator{
		api.ReportOperatorEquals, api.ReportOperatorNotEquals, api.ReportOperatorGreaterThan,
		api.ReportOperatorAtLeast, api.ReportOperatorLessThan, api.ReportOperatorAtMost,
	}
	dateOperators = []api.ReportOperator{
		api.ReportOperatorInCurrent, api.ReportOperatorInPrevious, api.ReportOperatorWithinLast,
		api.ReportOperatorWithinNext, api.ReportOperatorOlderThan,
		api.ReportOperatorEquals, api.ReportOperatorAtLeast, api.ReportOperatorAtMost,
	}
	operatorsByKind = map[api.ReportValueKind][]api.ReportOperator{
		api.ReportValueKindText:     {api.ReportOperatorContains, api.ReportOperatorEquals, api.ReportOperatorNotEquals},
		api.ReportValueKindChoice:   {api.ReportOperatorAnyOf, api.ReportOperatorNoneOf},
		api.ReportValueKindBool:     {api.ReportOperatorEquals},
		api.ReportValueKindNumber:   numberOperators,
		api.ReportValueKindMoney:    numberOperators,
		api.ReportValueKindDate:     dateOperators,
		api.ReportValueKindDatetime: dateOperators,
	}
)

func newField(key, label string, kind api.ReportValueKind, expression, sqlType string) field {
	return field{
		ReportColumn: api.ReportColumn{Key: key, Label: label, Kind: kind},
		expression:   "(" + expression + ")",
		sqlType:      sqlType,
		operators:    operatorsByKind[kind],
	}
}

func newTextField(key, label, expression string) field {
	return newField(key, label, api.ReportValueKindText, "NULLIF("+expression+", '')", "text")
}

func newNumberField(key, label, expression string) field {
	return newField(key, label, api.ReportValueKindNumber, "CAST("+expression+" AS float8)", "float8")
}

func newMoneyField(key, label, expression string) field {
	return newField(key, label, api.ReportValueKindMoney, expression, "numeric")
}

func newBoolField(key, label, expression string) field {
	return newField(key, label, api.ReportValueKindBool, expression, "boolean")
}

func newDateField(key, label, expression string) field {
	return newField(key, label, api.ReportValueKindDate, expression, "date")
}

func newDatetimeField(key, label, expression string) field {
	return newField(key, label, api.ReportValueKindDatetime, expression, "timestamptz")
}

func newEnumField(key, label, expression string, options []api.ReportOption) field {
	enumField := newField(key, label, api.ReportValueKindChoice, expression, "text")
	enumField.Options = options
	return enumField
}

// newLookupField filters and groups by id, so a saved report survives a rename and needs no join.
func newLookupField(key, label, expression string, options []api.ReportOption) field {
	lookupField := newEnumField(key, label, expression, options)
	lookupField.sqlType = "uuid"
	return lookupField
}

func newRecordNumberField(key, label, expression, prefix string) field {
	numberField := newField(key, label, api.ReportValueKindText, expression, "integer").withOperators()
	numberField.numberPrefix = prefix
	return numberField
}

func (f field) withOperators(operators ...api.ReportOperator) field {
	f.operators = operators
	return f
}

// asOptional marks a field that some records lack.
func (f field) asOptional() field {
	return f.withOperators(slices.Concat(f.operators, presenceOperators)...)
}

// withEmptyLabel marks an optional field whose absence has a name.
func (f field) withEmptyLabel(label string) field {
	f.EmptyLabel = label
	return f.asOptional()
}

func (f field) isDate() bool {
	return f.Kind == api.ReportValueKindDate || f.Kind == api.ReportValueKindDatetime
}

// toGroupField returns the field that rows are grouped by: the month of a date, or f itself.
func (f field) toGroupField() field {
	if !f.isDate() {
		return f
	}
	date := f.expression
	if f.Kind == api.ReportValueKindDatetime {
		date = f.expression + " AT TIME ZONE CAST(@time_zone AS text)"
	}
	return newField(f.Key, f.Label, api.ReportValueKindMonth, fmt.Sprintf("left(CAST(%s AS text), 7)", date), "text")
}
