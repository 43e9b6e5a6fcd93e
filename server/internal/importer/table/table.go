// Package table reads a CSV, TSV, XLSX or GeoJSON file as a header and rows of text.
package table

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"io"
	"iter"
	"slices"
	"strings"

	"lampwright/server/internal/apperror"
)

const (
	MaxRowCount    = 250_000
	MaxColumnCount = 200
	MaxSampleCount = 1000

	// maxTextBytes bounds the cells of a workbook, whose shared strings can repeat without limit.
	maxTextBytes = 256 << 20
	// maxRowBytes bounds the memory that one line or feature takes to parse.
	maxRowBytes    = 1 << 20
	maxSampleBytes = 200
)

// Format is a file format.
type Format int

const (
	FormatDelimited Format = iota
	FormatXLSX
	FormatGeoJSON
)

// Cell is one value of a row, without outer spaces.
type Cell struct {
	// Text is the value as a spreadsheet shows it.
	Text string
	// Exact is the unrounded number or ISO date of a workbook cell whose Text differs from it.
	Exact string
}

// GetExactText returns the text from which to read a number or a date.
func (cell Cell) GetExactText() string {
	return cmp.Or(cell.Exact, cell.Text)
}

// Row is a row with at least one value.
type Row struct {
	// Line counts from 1: the line of a text file, the row of a sheet or the number of a feature.
	Line  int
	Cells []Cell
	// HasExtraCells marks a delimited row that is longer than the header, so its values may be shifted.
	HasExtraCells bool
}

// GetCell returns the cell at columnIndex, which is empty beyond the end of the row.
func (row Row) GetCell(columnIndex int) Cell {
	if columnIndex >= len(row.Cells) {
		return Cell{}
	}
	return row.Cells[columnIndex]
}

// Column is a column that has a name or a value.
type Column struct {
	// Name is unique in the table, ignoring case.
	Name  string
	Index int
	// Samples holds the first cells that are not empty, with long text truncated.
	Samples []Cell
}

// Options selects what Open reads.
type Options struct {
	// SheetName is the sheet of a workbook. By default it is the first one with known column names.
	SheetName string
	// IsKnownHeader tells the header from the title rows above it.
	IsKnownHeader func(text string) bool
}

// Table holds its rows in a temporary file, so they can be read several times in constant memory.
type Table struct {
	Description
	Columns  []Column
	RowCount int

	spool *spool
}

// Description holds the properties of a file that its reader determines.
type Description struct {
	Format Format
	// HasDecimalPoints is true when the format implies that 1.234 is a fraction.
	HasDecimalPoints bool
	SheetNames       []string
	SheetName        string
}

// rowSource yields the rows of a file, including its title, header and empty rows.
type rowSource = iter.Seq2[Row, error]

// Open reads the whole file, recognising its format by content. The caller must Close the table.
func Open(file *io.SectionReader, options Options) (*Table, error) {
	head, err := io.ReadAll(io.LimitReader(decodeText(file), maxHeadBytes))
	if err != nil {
		return nil, err
	}
	content := bytes.TrimSpace(head)
	switch {
	case bytes.HasPrefix(head, []byte("PK\x03\x04")):
		return openWorkbook(file, options)
	case slices.ContainsFunc(unsupportedSignatures, func(signature string) bool { return bytes.HasPrefix(content, []byte(signature)) }):
		return nil, newUnsupportedFormatError()
	case bytes.HasPrefix(content, []byte("{")):
		return openGeoJSON(file, options)
	default:
		return openDelimited(file, head, options)
	}
}

// unsupportedSignatures start XLS and encrypted workbooks, PDF, XML, shapefiles, GeoPackages, gzip, PNG and JPEG.
var unsupportedSignatures = []string{"\xd0\xcf\x11\xe0", "%PDF", "<", "\x00\x00\x27\x0a", "SQLite format", "\x1f\x8b", "\x89PNG", "\xff\xd8\xff"}

// Rows yields the rows below the header, in file order.
func (table *Table) Rows() iter.Seq2[Row, error] {
	return table.spool.readRows()
}

// Close deletes the temporary file.
func (table *Table) Close() error {
	return table.spool.close()
}

func buildTable(description Description, source rowSource, options Options) (*Table, error) {
	header, err := findHeader(source, description.Format, options.IsKnownHeader)
	if err != nil {
		return nil, err
	}
	table := &Table{Description: description}
	if table.spool, err = createSpool(); err != nil {
		return nil, err
	}
	if err := table.copyRows(source, header); err != nil {
		return nil, errors.Join(err, table.Close())
	}
	return table, nil
}

func (table *Table) copyRows(source rowSource, header header) error {
	samplesByColumn := make([][]Cell, MaxColumnCount)
	textBytes := 0
	for row, err := range source {
		if err != nil {
			return err
		}
		width := getFilledWidth(row.Cells)
		if width > MaxColumnCount {
			return apperror.TooMany("too_many_columns", fmt.Sprintf("line %d", row.Line), width, MaxColumnCount)
		}
		if width == 0 || row.Line <= header.Line {
			continue
		}
		if table.RowCount++; table.RowCount > MaxRowCount {
			refusal := newRefusal("too_many_rows", "file has more than %d rows", MaxRowCount)
			refusal.Body.Limit = new(MaxRowCount)
			return refusal
		}
		row.HasExtraCells = table.Format == FormatDelimited && (width > len(header.Cells) || len(row.Cells) > header.maxCellCount)
		row.Cells = row.Cells[:width]
		for index, cell := range row.Cells {
			textBytes += len(cell.Text)
			if cell.Text != "" && !row.HasExtraCells && len(samplesByColumn[index]) < MaxSampleCount {
				samplesByColumn[index] = append(samplesByColumn[index], Cell{Text: TruncateText(cell.Text, maxSampleBytes), Exact: cell.Exact})
			}
		}
		if textBytes > maxTextBytes {
			return apperror.TooLarge("text of the cells", maxTextBytes)
		}
		if err := table.spool.writeRow(row); err != nil {
			return err
		}
	}
	if table.RowCount == 0 {
		return newNoRowsError()
	}
	table.Columns = header.listColumns(samplesByColumn)
	return table.spool.flush()
}

// getFilledWidth returns the number of cells up to the last one that is not empty.
func getFilledWidth(cells []Cell) int {
	width := len(cells)
	for width > 0 && cells[width-1].Text == "" {
		width--
	}
	return width
}

// TruncateText returns a copy of at most maxBytes of text, with an ellipsis if it is longer.
// The copy does not keep the memory of the whole row alive.
func TruncateText(text string, maxBytes int) string {
	if len(text) <= maxBytes {
		return strings.Clone(text)
	}
	return strings.ToValidUTF8(text[:maxBytes], "") + "…"
}
