package table

import (
	"archive/zip"
	"cmp"
	"errors"
	"io"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"lampwright/server/internal/apperror"
	"lampwright/server/internal/csvexport"
	"lampwright/server/internal/optional"
)

const (
	maxUnpackedBytes = 1 << 30
	// excelize unpacks a sheet or the shared strings to a temporary file above this size.
	maxInMemoryPartBytes = 4 << 20
	// maxInMemoryBytes bounds the other parts, which excelize holds in memory.
	maxInMemoryBytes = 64 << 20
	// englishLocale prefixes a date format. Without a locale, excelize searches all its languages for each date cell.
	englishLocale = "[$-809]"
)

var (
	// formattedDatePattern matches the text of a number that has a date format. excelize's row iterator
	// does not expose cell styles.
	formattedDatePattern = regexp.MustCompile(
		`(?i)\d[-/]\d|\d\.\d\d?\.\d|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)`)
	// RoundedIntegerPattern matches a long integer as a spreadsheet abbreviates it, such as 1.23457E+11.
	RoundedIntegerPattern = regexp.MustCompile(`^\d([.,]\d+)?E\+\d+$`)
)

func openWorkbook(file *io.SectionReader, options Options) (*Table, error) {
	archive, err := zip.NewReader(file, file.Size())
	if err != nil {
		return nil, newUnsupportedFormatError()
	}
	if err := validateUnpackedSize(archive); err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(io.NewSectionReader(file, 0, file.Size()), excelize.Options{
		UnzipSizeLimit:    maxUnpackedBytes,
		UnzipXMLSizeLimit: maxInMemoryPartBytes,
		ShortDatePattern:  englishLocale + "yyyy-mm-dd",
	})
	if workbook != nil {
		defer workbook.Close()
	}
	if err != nil {
		return nil, newUnsupportedFormatError()
	}
	addLocaleToDateFormats(workbook)

	sheetNames := slices.DeleteFunc(workbook.GetSheetList(), func(name string) bool {
		isVisible, err := workbook.GetSheetVisible(name)
		return err != nil || !isVisible
	})
	if len(sheetNames) == 0 {
		return nil, newUnsupportedFormatError()
	}
	sheetName := options.SheetName
	if sheetName == "" {
		sheetName = chooseSheet(workbook, sheetNames, options.IsKnownHeader)
	}
	if !slices.Contains(sheetNames, sheetName) {
		return nil, apperror.InvalidField("sheet_name", "must be one of %q", sheetNames)
	}
	merges, err := readVerticalMerges(archive, sheetName)
	if err != nil {
		return nil, newMalformedFileError(1, err)
	}
	description := Description{Format: FormatXLSX, HasDecimalPoints: true, SheetNames: sheetNames, SheetName: sheetName}
	return buildTable(description, fillMergedCells(readSheet(workbook, sheetName), merges), options)
}

func validateUnpackedSize(archive *zip.Reader) error {
	var unpackedBytes, inMemoryBytes uint64
	for _, part := range archive.File {
		name := strings.ToLower(part.Name)
		sizeBytes := min(part.UncompressedSize64, maxUnpackedBytes+1)
		unpackedBytes += sizeBytes
		canSpool := strings.HasPrefix(name, "xl/worksheets/sheet") || name == "xl/sharedstrings.xml"
		if !canSpool || sizeBytes <= maxInMemoryPartBytes {
			inMemoryBytes += sizeBytes
		}
	}
	if unpackedBytes > maxUnpackedBytes {
		return apperror.TooLarge("unpacked workbook", maxUnpackedBytes)
	}
	if inMemoryBytes > maxInMemoryBytes {
		return apperror.TooLarge("workbook content other than cells", maxInMemoryBytes)
	}
	return nil
}

func addLocaleToDateFormats(workbook *excelize.File) {
	if workbook.Styles == nil || workbook.Styles.NumFmts == nil {
		return
	}
	for _, format := range workbook.Styles.NumFmts.NumFmt {
		if strings.Contains(strings.ToLower(format.FormatCode), "yy") && !strings.HasPrefix(format.FormatCode, "[") {
			format.FormatCode = englishLocale + format.FormatCode
		}
	}
}

// chooseSheet returns the first sheet with known column names, or else the first with several rows.
func chooseSheet(workbook *excelize.File, sheetNames []string, isKnownHeader func(string) bool) string {
	firstFilledName := ""
	for _, name := range sheetNames {
		// An unreadable sheet is reported if it is chosen.
		rows, _ := readFirstRows(readSheet(workbook, name))
		if len(rows) < 2 {
			continue
		}
		if _, knownCount := findBestRow(rows, isKnownHeader); knownCount >= minKnownHeaderCount {
			return name
		}
		firstFilledName = cmp.Or(firstFilledName, name)
	}
	return cmp.Or(firstFilledName, sheetNames[0])
}

// readSheet reads each row twice. Formatted values keep the zeros of 017, and raw values keep the digits of 51.558191.
func readSheet(workbook *excelize.File, sheetName string) rowSource {
	return func(yield func(Row, error) bool) {
		properties, propertiesErr := workbook.GetWorkbookProps()
		formattedRows, formattedErr := workbook.Rows(sheetName)
		rawRows, rawErr := workbook.Rows(sheetName)
		if err := errors.Join(propertiesErr, formattedErr, rawErr); err != nil {
			yield(Row{}, newMalformedFileError(1, err))
			return
		}
		defer formattedRows.Close()
		defer rawRows.Close()

		uses1904Dates := optional.GetOr(properties.Date1904, false)
		line := 1
		for ; formattedRows.Next() && rawRows.Next(); line++ {
			formattedValues, formattedErr := formattedRows.Columns()
			rawValues, rawErr := rawRows.Columns(excelize.Options{RawCellValue: true})
			if err := errors.Join(formattedErr, rawErr); err != nil {
				yield(Row{}, newMalformedFileError(line, err))
				return
			}
			if !yield(Row{Line: line, Cells: buildCells(formattedValues, rawValues, uses1904Dates)}, nil) {
				return
			}
		}
		if err := formattedRows.Error(); err != nil {
			yield(Row{}, newMalformedFileError(line, err))
		}
	}
}

func buildCells(formattedValues, rawValues []string, uses1904Dates bool) []Cell {
	cells := make([]Cell, len(rawValues))
	for index, raw := range rawValues {
		formatted := raw
		if index < len(formattedValues) && formattedValues[index] != "" {
			formatted = formattedValues[index]
		}
		cells[index] = buildCell(formatted, raw, uses1904Dates)
	}
	return cells
}

func buildCell(formatted, raw string, uses1904Dates bool) Cell {
	text := CleanText(csvexport.UnescapeText(formatted))
	if formatted == raw || text == "TRUE" || text == "FALSE" {
		return Cell{Text: text}
	}
	number, err := strconv.ParseFloat(raw, 64)
	if err != nil {
		return Cell{Text: text, Exact: CleanText(raw)}
	}
	exact := strconv.FormatFloat(number, 'f', -1, 64)
	if text == exact || RoundedIntegerPattern.MatchString(text) {
		return Cell{Text: exact}
	}
	// A formula that refers to an empty date cell has the value 0, which is no date.
	if number >= 1 && formattedDatePattern.MatchString(text) {
		if date, err := excelize.ExcelDateToTime(number, uses1904Dates); err == nil {
			exact = date.Format(time.DateOnly)
		}
	}
	return Cell{Text: text, Exact: exact}
}
