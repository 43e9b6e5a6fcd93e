package table

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"

	"lampwright/server/internal/apperror"
	"lampwright/server/internal/csvexport"
)

// maxHeadBytes is the amount of text from which the format and the separator are determined.
const maxHeadBytes = 128 << 10

var separators = []rune{',', ';', '\t', '|'}

type quoteMode int

const (
	strictQuotes quoteMode = iota
	// literalQuotes accepts a quotation mark inside a cell, as in 6" duct. No cell can then span lines,
	// because an unmatched mark at its start would merge the following rows.
	literalQuotes
)

func openDelimited(file *io.SectionReader, head []byte, options Options) (*Table, error) {
	// UTF-16 without a byte-order mark has a NUL in its first character.
	if bytes.IndexByte(head[:min(len(head), 2)], 0) >= 0 {
		return nil, newEncodingError(1)
	}
	separator := detectSeparator(head, options.IsKnownHeader)
	description := Description{Format: FormatDelimited, HasDecimalPoints: separator == ','}
	table, err := buildTable(description, readDelimited(file, separator, strictQuotes), options)
	if errors.Is(err, csv.ErrBareQuote) {
		return buildTable(description, readDelimited(file, separator, literalQuotes), options)
	}
	return table, err
}

// detectSeparator prefers the separator that gives the most known column names, then the most rows
// of one length, then the most columns.
func detectSeparator(head []byte, isKnownHeader func(string) bool) rune {
	bestSeparator, bestScore := separators[0], []int(nil)
	for _, separator := range separators {
		// An error only ends the sample: head can stop inside a row, and a wrong separator breaks quoting.
		rows, _ := readFirstRows(readDelimited(io.NewSectionReader(bytes.NewReader(head), 0, int64(len(head))), separator, strictQuotes))
		_, knownCount := findBestRow(rows, isKnownHeader)
		cellCount, rowCount := findCommonCellCount(rows)
		if score := []int{knownCount, rowCount, cellCount}; slices.Compare(score, bestScore) > 0 {
			bestSeparator, bestScore = separator, score
		}
	}
	return bestSeparator
}

func readDelimited(file *io.SectionReader, separator rune, quotes quoteMode) rowSource {
	return func(yield func(Row, error) bool) {
		input := &rowLimitReader{source: &lineFeedReader{source: decodeText(file)}}
		reader := csv.NewReader(input)
		reader.Comma = separator
		reader.FieldsPerRecord = -1
		reader.TrimLeadingSpace = separator != '\t'
		reader.LazyQuotes = quotes == literalQuotes
		reader.ReuseRecord = true
		previousLine := 0
		for {
			input.startRow()
			row, err := readRecord(reader, previousLine)
			if errors.Is(err, io.EOF) || !yield(row, err) || err != nil {
				return
			}
			previousLine = row.Line
		}
	}
}

func readRecord(reader *csv.Reader, previousLine int) (Row, error) {
	record, err := reader.Read()
	if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
		return Row{}, errors.Join(newMalformedFileError(parseError.StartLine, parseError.Err), err)
	}
	if errors.Is(err, errRowTooLong) {
		return Row{}, newMalformedFileError(previousLine+1, err)
	}
	if err != nil {
		return Row{}, err
	}
	// A spreadsheet can save empty cells up to its last column, so only a longer row is refused here.
	if len(record) > excelize.MaxColumns {
		return Row{}, apperror.TooMany("too_many_columns", "row", len(record), MaxColumnCount)
	}
	line, _ := reader.FieldPos(0)
	row := Row{Line: line, Cells: make([]Cell, len(record))}
	for index, text := range record {
		if isMisencoded(text) {
			return Row{}, newEncodingError(line)
		}
		if reader.LazyQuotes && strings.Contains(text, "\n") {
			return Row{}, newMalformedFileError(line, csv.ErrQuote)
		}
		row.Cells[index].Text = CleanText(csvexport.UnescapeText(text))
	}
	return row, nil
}
