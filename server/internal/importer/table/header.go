package table

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
)

const (
	// headerSearchRowCount is the number of filled rows in which the header is looked for.
	headerSearchRowCount = 50
	minKnownHeaderCount  = 2
	// maxNameBytes keeps a name, with its suffix, short enough to label a custom field.
	maxNameBytes = 90
)

var coordinatePattern = regexp.MustCompile(`^-?(\d+[.,]\d+|\d{6,})$`)

type header struct {
	Row
	// maxCellCount exceeds the header's length when most rows end with a separator.
	maxCellCount int
}

func findHeader(source rowSource, format Format, isKnownHeader func(string) bool) (header, error) {
	rows, err := readFirstRows(source)
	if err != nil {
		return header{}, err
	}
	if len(rows) == 0 {
		return header{}, newNoRowsError()
	}
	if format == FormatGeoJSON {
		return header{Row: rows[0]}, nil
	}

	// Values such as "Pillar" and "North" are also known column names.
	index, knownCount := findBestRow(rows, isKnownHeader)
	if knownCount < minKnownHeaderCount || hasCoordinates(rows[index]) {
		isFilled := func(text string) bool { return text != "" }
		_, maxFilledCount := findBestRow(rows, isFilled)
		index = slices.IndexFunc(rows, func(row Row) bool { return countCells(row, isFilled)*2 > maxFilledCount })
		if hasCoordinates(rows[index]) {
			return header{}, newRefusal("header_not_found", "line %d holds values, expected column names", rows[index].Line)
		}
	}
	commonCellCount, _ := findCommonCellCount(rows[index:])
	return header{Row: rows[index], maxCellCount: max(len(rows[index].Cells), commonCellCount)}, nil
}

func hasCoordinates(row Row) bool {
	return countCells(row, coordinatePattern.MatchString) >= 2
}

// readFirstRows returns the filled rows in which the header is looked for, as far as they can be read.
func readFirstRows(source rowSource) ([]Row, error) {
	var rows []Row
	for row, err := range source {
		if err != nil || len(rows) == headerSearchRowCount {
			return rows, err
		}
		if getFilledWidth(row.Cells) > 0 {
			rows = append(rows, row)
		}
	}
	return rows, nil
}

// findBestRow returns the first of the rows that have the most matching cells.
func findBestRow(rows []Row, isMatch func(string) bool) (bestIndex, maxMatchCount int) {
	for index, row := range rows {
		if matchCount := countCells(row, isMatch); matchCount > maxMatchCount {
			bestIndex, maxMatchCount = index, matchCount
		}
	}
	return bestIndex, maxMatchCount
}

func countCells(row Row, isMatch func(string) bool) int {
	count := 0
	for _, cell := range row.Cells {
		if isMatch(cell.Text) {
			count++
		}
	}
	return count
}

// findCommonCellCount returns the most frequent length of the rows that have several cells.
func findCommonCellCount(rows []Row) (cellCount, rowCount int) {
	rowCountByLength := map[int]int{}
	for _, row := range rows {
		length := len(row.Cells)
		if rowCountByLength[length]++; length > 1 && rowCountByLength[length] > rowCount {
			cellCount, rowCount = length, rowCountByLength[length]
		}
	}
	return cellCount, rowCount
}

// listColumns names a column without a header by its letter, and numbers repeated names.
func (header header) listColumns(samplesByColumn [][]Cell) []Column {
	var columns []Column
	isTaken := map[string]bool{}
	for index, samples := range samplesByColumn {
		baseName := TruncateText(strings.Join(strings.Fields(header.GetCell(index).Text), " "), maxNameBytes)
		if baseName == "" && len(samples) == 0 {
			continue
		}
		if baseName == "" {
			letters, _ := excelize.ColumnNumberToName(index + 1)
			baseName = "Column " + letters
		}
		name := baseName
		for suffix := 2; isTaken[strings.ToLower(name)]; suffix++ {
			name = fmt.Sprintf("%s (%d)", baseName, suffix)
		}
		isTaken[strings.ToLower(name)] = true
		columns = append(columns, Column{Name: name, Index: index, Samples: samples})
	}
	return columns
}
