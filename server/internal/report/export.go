package report

import (
	"errors"
	"io"
	"os"
	"time"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/csvexport"
)

// spreadsheetTimeLayout has no zone, because spreadsheets would then read the cell as text.
const spreadsheetTimeLayout = "2006-01-02 15:04"

// temporaryFile deletes itself when it is closed.
type temporaryFile struct {
	*os.File
}

func (file temporaryFile) Close() error {
	return errors.Join(file.File.Close(), os.Remove(file.Name()))
}

// Export returns every row of a report as CSV. The caller must close it.
//
// The rows go through a temporary file, so memory use is constant, a slow download holds no database
// connection, and a failure gives an error response instead of a truncated file.
func Export(scope access.Scope, request api.RunReportRequest) (io.ReadCloser, error) {
	q, err := prepareQuery(scope, request)
	if err != nil {
		return nil, err
	}
	created, err := os.CreateTemp("", "lampwright-report-*.csv")
	if err != nil {
		return nil, err
	}
	file := temporaryFile{created}
	if err := q.writeCSV(file); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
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
