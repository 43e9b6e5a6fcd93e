package report

import (
	"fmt"
	"slices"
	"strings"

	"lampwright/server/api"
	"lampwright/server/internal/apperror"
)

func (q *query) isGrouped() bool {
	return q.layout == api.ReportLayoutGroups
}

func (q *query) listTotalColumns() []api.ReportColumn {
	columns := make([]api.ReportColumn, len(q.subject.measures))
	for index, measure := range q.subject.measures {
		columns[index] = measure.ReportColumn
	}
	return columns
}

func (q *query) listColumns() []api.ReportColumn {
	var columns []api.ReportColumn
	for _, field := range q.fields {
		columns = append(columns, field.ReportColumn)
	}
	if q.isGrouped() {
		columns = append(columns, q.listTotalColumns()...)
	}
	return columns
}

// applySort ends every order with a unique key, so that no row is on two pages.
func (q *query) applySort(request api.RunReportRequest) error {
	q.order = q.subject.defaultOrder
	if q.isGrouped() {
		q.order = q.buildDefaultGroupOrder()
	}
	if request.Sort == nil {
		return nil
	}
	index := slices.IndexFunc(q.listColumns(), func(column api.ReportColumn) bool { return column.Key == request.Sort.Key })
	if index < 0 {
		return apperror.InvalidField("sort.key", "%q is not a column of the result", request.Sort.Key)
	}
	direction := "ASC"
	if request.Sort.Descending {
		direction = "DESC"
	}
	q.order = fmt.Sprintf("%s %s NULLS LAST, %s", q.buildSortKey(index), direction, q.order)
	return nil
}

// buildDefaultGroupOrder keeps months, statuses and priorities in sequence and otherwise puts the largest group first.
func (q *query) buildDefaultGroupOrder() string {
	var terms []string
	first := q.fields[0]
	isEnum := first.Kind == api.ReportValueKindChoice && first.sqlType == "text" && !first.isCustom
	if !isEnum && first.Kind != api.ReportValueKindMonth {
		terms = append(terms, getColumnAlias(len(q.fields))+" DESC NULLS LAST")
	}
	for index := range q.fields {
		terms = append(terms, q.buildSortKey(index), getColumnAlias(index))
	}
	return strings.Join(terms, ", ")
}

func (q *query) buildSortKey(columnIndex int) string {
	if columnIndex >= len(q.fields) {
		return getColumnAlias(columnIndex)
	}
	field := q.fields[columnIndex]
	value := field.expression
	if q.isGrouped() {
		value = getColumnAlias(columnIndex)
	}
	switch {
	case field.Kind == api.ReportValueKindChoice:
		return fmt.Sprintf("array_position(%s, %s)", q.bindOptionValues(field, listOptionValues(field.Options)), value)
	case field.sqlType == "text":
		return "lower(" + value + ")"
	default:
		return value
	}
}

func getColumnAlias(columnIndex int) string {
	return fmt.Sprintf("column_%d", columnIndex)
}

func (q *query) buildWhere() string {
	return " WHERE (" + strings.Join(q.conditions, ") AND (") + ")"
}

func (q *query) listFieldExpressions() []string {
	expressions := make([]string, len(q.fields))
	for index, field := range q.fields {
		expressions[index] = field.expression
	}
	return expressions
}

// buildRowsSQL selects the columns of listColumns. A record is followed by its id, and a group by the
// values of buildTotalsSQL.
func (q *query) buildRowsSQL() string {
	expressions := q.listFieldExpressions()
	if !q.isGrouped() {
		return fmt.Sprintf("SELECT %s, %s FROM %s%s ORDER BY %s",
			strings.Join(expressions, ", "), q.subject.recordID, q.subject.from, q.buildWhere(), q.order)
	}

	totals := []string{"count(*) OVER ()"}
	for _, measure := range q.subject.measures {
		expressions = append(expressions, measure.buildGroupExpression())
		totals = append(totals, measure.buildWindowTotalExpression())
	}
	var selections, aliases []string
	for index, expression := range slices.Concat(expressions, totals) {
		aliases = append(aliases, getColumnAlias(index))
		selections = append(selections, expression+" AS "+getColumnAlias(index))
	}
	return fmt.Sprintf("SELECT * FROM (SELECT %s FROM %s%s GROUP BY %s) AS report_groups ORDER BY %s",
		strings.Join(selections, ", "), q.subject.from, q.buildWhere(), strings.Join(aliases[:len(q.fields)], ", "), q.order)
}

// buildTotalsSQL selects the row count and the measures of the whole result.
func (q *query) buildTotalsSQL() string {
	totals := []string{"count(*)"}
	if q.isGrouped() {
		totals = []string{"count(DISTINCT ROW(" + strings.Join(q.listFieldExpressions(), ", ") + "))"}
	}
	for _, measure := range q.subject.measures {
		totals = append(totals, measure.buildTotalExpression())
	}
	return "SELECT " + strings.Join(totals, ", ") + " FROM " + q.subject.from + q.buildWhere()
}
