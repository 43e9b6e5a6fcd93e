package report

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"lampwright/server/api"
)

// scanRows runs statement and calls visit with the driver's values of each row.
func (q *query) scanRows(statement string, visit func(scanned []any) error) error {
	rows, err := q.scope.DB.Raw(statement, q.parameters).Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	names, err := rows.Columns()
	if err != nil {
		return err
	}
	targets := make([]any, len(names))
	for rows.Next() {
		scanned := make([]any, len(names))
		for index := range scanned {
			targets[index] = &scanned[index]
		}
		if err := rows.Scan(targets...); err != nil {
			return err
		}
		if err := visit(scanned); err != nil {
			return err
		}
	}
	return rows.Err()
}

// toRow converts a row of buildRowsSQL.
func (q *query) toRow(columns []api.ReportColumn, scanned []any) api.ReportRow {
	row := api.ReportRow{Values: toValues(columns, scanned)}
	for index, field := range q.fields {
		if field.numberPrefix != "" && scanned[index] != nil {
			row.Values[field.Key] = fmt.Sprint(field.numberPrefix, scanned[index])
		}
	}
	if q.isGrouped() {
		row.GroupKey = scanned[:len(q.fields)]
	} else {
		row.RecordID = new(uuid.MustParse(scanned[len(columns)].(string)))
	}
	return row
}

func toValues(columns []api.ReportColumn, scanned []any) api.ReportValues {
	values := make(api.ReportValues, len(columns))
	for index, column := range columns {
		if scanned[index] != nil {
			values[column.Key] = toValue(column, scanned[index])
		}
	}
	return values
}

// toValue returns a string, bool, float64, decimal.Decimal for money, or time.Time for a datetime.
func toValue(column api.ReportColumn, scanned any) any {
	switch value := scanned.(type) {
	case time.Time:
		if column.Kind == api.ReportValueKindDate {
			return value.Format(time.DateOnly)
		}
	case string:
		if column.Kind == api.ReportValueKindMoney {
			return decimal.RequireFromString(value)
		}
		if option, isFound := findOption(column.Options, value); isFound {
			return option.Label
		}
	}
	return scanned
}
