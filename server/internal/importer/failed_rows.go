package importer

import (
	"io"
	"strconv"
	"strings"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/csvexport"
	"lampwright/server/internal/importer/table"
	"lampwright/server/internal/tempfile"
)

// ExportFailedRows returns the rows that Preview reports as errors as a CSV file, which can be corrected
// and imported. The caller must close it.
func ExportFailedRows(scope access.Scope, request Request) (io.ReadCloser, error) {
	return withTable(scope, request, func(file *table.Table) (io.ReadCloser, error) {
		report, err := runPreview(scope, request, file)
		if err != nil {
			return nil, err
		}
		return tempfile.CreateWithContent(func(output io.Writer) error {
			return writeFailedRows(output, file, report.listRowErrors())
		})
	})
}

func writeFailedRows(output io.Writer, file *table.Table, rowErrors []api.ImportRowError) error {
	writer, err := csvexport.NewWriter(output)
	if err != nil {
		return err
	}
	// In a comma-separated file, 1.250 would be read as a fraction without a question.
	if !file.HasDecimalPoints {
		writer.SetSeparator(';')
	}
	headers := []any{"Original row", "Import problem"}
	for _, column := range file.Columns {
		headers = append(headers, column.Name)
	}
	if err := writer.WriteRow(headers...); err != nil {
		return err
	}

	for row, err := range file.Rows() {
		if err != nil {
			return err
		}
		if len(rowErrors) == 0 {
			break
		}
		if row.Line != rowErrors[0].Line {
			continue
		}
		if err := writer.WriteRow(append([]any{row.Line, rowErrors[0].Reason}, listCellValues(file, row)...)...); err != nil {
			return err
		}
		rowErrors = rowErrors[1:]
	}
	return writer.Flush()
}

// listCellValues returns the value of each column, followed by the row's extra cells.
func listCellValues(file *table.Table, row table.Row) []any {
	var values []any
	nextIndex := 0
	for _, column := range file.Columns {
		values = append(values, toCSVValue(row.GetCell(column.Index)))
		nextIndex = column.Index + 1
	}
	for index := nextIndex; index < len(row.Cells); index++ {
		values = append(values, toCSVValue(row.Cells[index]))
	}
	return values
}

// toCSVValue keeps a negative number from being escaped as a formula, and a workbook cell from losing digits.
func toCSVValue(cell table.Cell) any {
	text := cell.GetExactText()
	if isZeroPadded := strings.TrimLeft(cell.Text, "0") == cell.Exact; isZeroPadded {
		text = cell.Text
	}
	if number, err := strconv.ParseFloat(text, 64); err == nil && number < 0 && strconv.FormatFloat(number, 'f', -1, 64) == text {
		return number
	}
	return text
}
