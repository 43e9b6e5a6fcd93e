package report

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"lampwright/server/api"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
)

// moneyPattern is the pattern of the API's Decimal.
var moneyPattern = regexp.MustCompile(`^[0-9]{1,10}(\.[0-9]{1,4})?$`)

// A negated operator matches a record without a value, as "is not Council" does in speech.
var comparisonsByOperator = map[api.ReportOperator]string{
	api.ReportOperatorEquals:      "=",
	api.ReportOperatorNotEquals:   "IS DISTINCT FROM",
	api.ReportOperatorLessThan:    "<",
	api.ReportOperatorAtMost:      "<=",
	api.ReportOperatorAtLeast:     ">=",
	api.ReportOperatorGreaterThan: ">",
}

// addFilters applies filters, which are at path in the request.
func (q *query) addFilters(path string, filters []api.ReportFilter) error {
	for index, filter := range filters {
		filterPath := fmt.Sprintf("%s.%d", path, index)
		field, err := q.resolveField(filterPath+".field", filter.Field)
		if err != nil {
			return err
		}
		condition, err := q.buildCondition(filterPath, field, filter)
		if err != nil {
			return err
		}
		q.conditions = append(q.conditions, condition)
		q.appliedFilters = append(q.appliedFilters, api.AppliedReportFilter{Column: field.ReportColumn, Filter: filter})
	}
	return nil
}

func (q *query) buildCondition(path string, field field, filter api.ReportFilter) (string, error) {
	switch {
	case !slices.Contains(field.operators, filter.Operator):
		return "", apperror.InvalidField(path+".operator", "%s is not one of %v for field %s", filter.Operator, field.operators, field.Key)
	case filter.Operator == api.ReportOperatorIsEmpty:
		return field.expression + " IS NULL", nil
	case filter.Operator == api.ReportOperatorIsNotEmpty:
		return field.expression + " IS NOT NULL", nil
	case field.isDate():
		dates, err := resolveDateRange(path, filter, q.scope.Today())
		return q.buildDateCondition(field, dates), err
	case field.Kind == api.ReportValueKindChoice:
		return q.buildChoiceCondition(path, field, filter)
	default:
		return q.buildComparison(path, field, filter)
	}
}

func (q *query) buildChoiceCondition(path string, field field, filter api.ReportFilter) (string, error) {
	if len(filter.Values) == 0 {
		return "", apperror.InvalidField(path+".values", "must not be empty for field %s", field.Key)
	}
	for index, value := range filter.Values {
		if err := validateValue(fmt.Sprintf("%s.values.%d", path, index), field, value); err != nil {
			return "", err
		}
	}
	condition := field.expression + " = ANY(" + q.bindOptionValues(field, filter.Values) + ")"
	if filter.Operator == api.ReportOperatorNoneOf {
		return "(" + condition + ") IS NOT TRUE", nil
	}
	return condition, nil
}

func (q *query) bindOptionValues(field field, values []string) string {
	return fmt.Sprintf("CAST(%s AS %s[])", bindValue(q.parameters, database.Array(values), "text[]"), field.sqlType)
}

func (q *query) buildComparison(path string, field field, filter api.ReportFilter) (string, error) {
	if err := validateValue(path+".value", field, filter.Value); err != nil {
		return "", err
	}
	comparison := comparisonsByOperator[filter.Operator]
	if field.Kind != api.ReportValueKindText {
		return fmt.Sprintf("%s %s %s", field.expression, comparison, bindValue(q.parameters, filter.Value, field.sqlType)), nil
	}
	operand := bindValue(q.parameters, strings.TrimSpace(filter.Value.(string)), "text")
	if filter.Operator == api.ReportOperatorContains {
		// strpos, unlike LIKE, gives % and _ no meaning.
		return fmt.Sprintf("strpos(lower(%s), lower(%s)) > 0", field.expression, operand), nil
	}
	return fmt.Sprintf("lower(%s) %s lower(%s)", field.expression, comparison, operand), nil
}

// validateValue refuses a JSON value that cannot be cast to the SQL type of field.
func validateValue(path string, field field, value any) error {
	text, isValid := value.(string)
	switch {
	case field.Kind == api.ReportValueKindNumber:
		_, isValid = value.(float64)
	case field.Kind == api.ReportValueKindBool:
		_, isValid = value.(bool)
	case field.Kind == api.ReportValueKindMoney:
		isValid = moneyPattern.MatchString(text)
	case field.Kind == api.ReportValueKindChoice && !field.isCustom:
		_, isValid = findOption(field.Options, text)
	}
	if !isValid {
		return apperror.InvalidField(path, "is not a value of the %s field %s", field.Kind, field.Key)
	}
	return nil
}
