// Package csvexport writes CSV that spreadsheets open as UTF-8 and in which no text cell runs as a formula.
package csvexport

import (
	"encoding/csv"
	"fmt"
	"io"
	"regexp"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"
)

const (
	byteOrderMark = "\ufeff"
	escapePrefix  = "'"
)

// Leading apostrophes are part of the pattern so that UnescapeText restores text that starts with one.
var formulaPattern = regexp.MustCompile(`^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])`)

// Writer writes UTF-8 CSV with a byte-order mark and CRLF line endings.
type Writer struct {
	records *csv.Writer
}

// NewWriter writes the byte-order mark to output. Call Flush after the last row.
func NewWriter(output io.Writer) (*Writer, error) {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return nil, fmt.Errorf("write byte-order mark: %w", err)
	}
	records := csv.NewWriter(output)
	records.UseCRLF = true
	return &Writer{records: records}, nil
}

// SetSeparator replaces the comma. Call it before the first row.
func (writer *Writer) SetSeparator(separator rune) {
	writer.records.Comma = separator
}

// WriteRow writes one record. Each value is nil, a string, bool, int, int64, float64 or decimal.Decimal.
func (writer *Writer) WriteRow(values ...any) error {
	record := make([]string, len(values))
	for index, value := range values {
		cell, err := formatCell(value)
		if err != nil {
			return fmt.Errorf("format cell %d: %w", index, err)
		}
		record[index] = cell
	}
	return writer.records.Write(record)
}

// Flush writes the buffered rows to the output.
func (writer *Writer) Flush() error {
	writer.records.Flush()
	return writer.records.Error()
}

// UnescapeText removes the apostrophe that WriteRow adds to text that could run as a formula.
func UnescapeText(cell string) string {
	if text, isEscaped := strings.CutPrefix(cell, escapePrefix); isEscaped && formulaPattern.MatchString(text) {
		return text
	}
	return cell
}

func formatCell(value any) (string, error) {
	switch typed := value.(type) {
	case nil:
		return "", nil
	case string:
		if formulaPattern.MatchString(typed) {
			return escapePrefix + typed, nil
		}
		return typed, nil
	case bool:
		if typed {
			return "Yes", nil
		}
		return "No", nil
	case int:
		return strconv.Itoa(typed), nil
	case int64:
		return strconv.FormatInt(typed, 10), nil
	case float64:
		return strconv.FormatFloat(typed, 'f', -1, 64), nil
	case decimal.Decimal:
		return typed.String(), nil
	default:
		return "", fmt.Errorf("unsupported value type %T", value)
	}
}
