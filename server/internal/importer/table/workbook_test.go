package table_test

import (
	"archive/zip"
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"lampwright/server/internal/importer/table"
)

// buildWorkbook returns a workbook with a Notes sheet and a Lights sheet of one row, after applying edit.
func buildWorkbook(t testing.TB, edit func(*excelize.File) error) string {
	t.Helper()
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetName("Sheet1", "Notes"))
	require.NoError(t, workbook.SetSheetCol("Notes", "A1", &[]any{"Read me", "Surveyed in 2021"}))
	_, err := workbook.NewSheet("Lights")
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow("Lights", "A3", &[]any{"Reference", "Street", "Value"}))
	require.NoError(t, workbook.SetSheetRow("Lights", "A4", &[]any{"A-1", "Parkway"}))
	require.NoError(t, edit(workbook))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func leaveUnchanged(*excelize.File) error { return nil }

func setValue(workbook *excelize.File, value any, numberFormat string) error {
	styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	return errors.Join(err, workbook.SetCellValue("Lights", "C4", value), workbook.SetCellStyle("Lights", "C4", "C4", styleID))
}

func TestWorkbookCellHasItsShownTextAndItsExactValue(t *testing.T) {
	cases := map[string]struct {
		value        any
		numberFormat string
		expected     table.Cell
	}{
		"zero-padded identifier": {17, "000", table.Cell{Text: "017", Exact: "17"}},
		"long identifier":        {123456789012, "General", table.Cell{Text: "123456789012"}},
		"rounded coordinate":     {51.558191, "0.00", table.Cell{Text: "51.56", Exact: "51.558191"}},
		"number with a unit":     {70, `0 "W"`, table.Cell{Text: "70 W", Exact: "70"}},
		"month-first date":       {44289, "mm-dd-yy", table.Cell{Text: "04-03-21", Exact: "2021-04-03"}},
		"month and year":         {44289, "mmm yy", table.Cell{Text: "Apr 21", Exact: "2021-04-03"}},
		"boolean":                {true, "General", table.Cell{Text: "TRUE"}},
		"text with zeros":        {"00060053", "General", table.Cell{Text: "00060053"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			content := buildWorkbook(t, func(workbook *excelize.File) error { return setValue(workbook, testCase.value, testCase.numberFormat) })

			assert.Equal(t, testCase.expected, listRows(t, openTable(t, content))[0].GetCell(2))
		})
	}
}

func TestWorkbookDateUsesThe1904SystemWhenTheWorkbookDoes(t *testing.T) {
	content := buildWorkbook(t, func(workbook *excelize.File) error {
		return errors.Join(workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}), setValue(workbook, 42827, "dd/mm/yyyy"))
	})

	assert.Equal(t, "2021-04-03", listRows(t, openTable(t, content))[0].GetCell(2).Exact)
}

func TestMergedCellHasItsValueInEachRow(t *testing.T) {
	content := buildWorkbook(t, func(workbook *excelize.File) error {
		return errors.Join(workbook.SetSheetCol("Lights", "A5", &[]any{"A-2", "A-3"}), workbook.MergeCell("Lights", "B4", "B5"))
	})

	assert.Equal(t, [][]string{{"A-1", "Parkway", ""}, {"A-2", "Parkway", ""}, {"A-3", "", ""}}, readTexts(t, content)[1:])
}

func TestWorkbookLineIsTheRowNumberOfTheSheet(t *testing.T) {
	assert.Equal(t, 4, listRows(t, openTable(t, buildWorkbook(t, leaveUnchanged)))[0].Line)
}

func TestDefaultSheetIsTheFirstWithKnownColumnNames(t *testing.T) {
	assert.Equal(t, "Lights", openTable(t, buildWorkbook(t, leaveUnchanged)).SheetName)
}

func TestRequestedSheetIsRead(t *testing.T) {
	opened, err := openSheet(buildWorkbook(t, leaveUnchanged), "Notes")

	require.NoError(t, err)
	defer opened.Close()
	assert.Equal(t, "Read me", opened.Columns[0].Name)
}

func TestHiddenSheetIsNotOffered(t *testing.T) {
	content := buildWorkbook(t, func(workbook *excelize.File) error { return workbook.SetSheetVisible("Lights", false) })

	assert.Equal(t, []string{"Notes"}, openTable(t, content).SheetNames)
}

func TestTruncatedWorkbookIsRefused(t *testing.T) {
	requireRefusal(t, buildWorkbook(t, leaveUnchanged)[:1000], "unsupported_format")
}

func TestWorkbookIsRefusedByItsUnpackedSize(t *testing.T) {
	var content strings.Builder
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: 2 << 30})
	require.NoError(t, errors.Join(err, archive.Close()))

	requireRefusal(t, content.String(), "too_large")
}
