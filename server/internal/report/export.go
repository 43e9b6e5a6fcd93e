package report

import (
	"errors"
	"io"
	"time"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/csvexport"
	"lampwright/server/internal/tempfile"
)

// spreadsheetTimeLayout has no zone, because spreadsheets would then read the cell as text.
const spreadsheetTimeLayout = "2006-01-02 15:04"

// Export returns every row of a report as CSV. The caller must close it.
//
// The rows go through a temporary file, so memory use is constant, a slow download holds no database
// connection, and a failure gives an error response instead of a truncated file.
func Export(scope access.Scope, request api.RunReportRequest) (io.ReadCloser, error) {
	q, err := prepareQuery(scope, request)
	if err != nil {
		return nil, err
	}
	return tempfile.CreateWithContent(q.writeCSV)
}

func (q *query) writeCSV(output io.Writer) error {
	writer, err := csvexport.NewWriter(output)
	if err != nil {
		return err
	}
	columns := q.listColumns()
	cells := make([]any, len(columns))
	for index, column := range columns {
		cells[index] = column.Label
		if column.Kind == api.ReportValueKindDatetime {
			cells[index] = column.Label + " (" + q.scope.Location.String() + ")"
		}
	}
	if err := writer.WriteRow(cells...); err != nil {
		return err
	}
	err = q.scanRows(q.buildRowsSQL(), func(scanned []any) error {
		values := q.toRow(columns, scanned).Values
		for index, column := range columns {
			cells[index] = toCell(column, values[column.Key], q.scope.Location)
		}
		return writer.WriteRow(cells...)
	})
	return errors.Join(err, writer.Flush())
}

func toCell(column api.ReportColumn, value any, location *time.Location) any {
	switch typed := value.(type) {
	case nil:
		return column.EmptyLabel
	case time.Time:
		return typed.In(location).Format(spreadsheetTimeLayout)
	default:
		return value
	}
}
