package table_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

const cleanCSV = "Reference,Street\n017,Rue Émile\nA-2,\"Parkway, north\"\n"

func TestOrdinaryWaysToSaveACSVFileGiveTheSameRows(t *testing.T) {
	utf16Content, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanCSV)
	require.NoError(t, err)
	contentByName := map[string]string{
		"clean":                 cleanCSV,
		"byte-order mark":       "\ufeff" + cleanCSV,
		"UTF-16":                utf16Content,
		"CRLF":                  strings.ReplaceAll(cleanCSV, "\n", "\r\n"),
		"CR":                    strings.ReplaceAll(cleanCSV, "\n", "\r"),
		"semicolons":            "Reference;Street\n017;Rue Émile\nA-2;Parkway, north",
		"tabs":                  "Reference\tStreet\n017\tRue Émile\nA-2\tParkway, north\n",
		"separator line":        "sep=|\nReference|Street\n017|Rue Émile\nA-2|Parkway, north\n",
		"title rows":            "Lighting inventory\nExported by,Ada\n\n" + cleanCSV,
		"empty rows":            "Reference,Street\n,\n017,Rue Émile\n  \nA-2,\"Parkway, north\"\n,\n",
		"trailing separators":   "Reference,Street\n017,Rue Émile,\nA-2,\"Parkway, north\",\n",
		"spaces":                "Reference , Street\n 017, Rue\u00a0Émile \nA-2, \"Parkway, north\"\n",
		"decomposed accent":     strings.ReplaceAll(cleanCSV, "É", "E\u0301"),
		"NUL padding of a cell": strings.ReplaceAll(cleanCSV, "017", "017\x00\x00"),
	}
	for name, content := range contentByName {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, [][]string{{"Reference", "Street"}, {"017", "Rue Émile"}, {"A-2", "Parkway, north"}}, readTexts(t, content))
		})
	}
}

func TestHeaderWithUnknownNamesIsFoundBelowATitle(t *testing.T) {
	assert.Equal(t, []string{"Tunnus", "Katu", "Teho"}, readTexts(t, "Valaisimet;;\nTunnus;Katu;Teho\n1;Bulevardi;70\n")[0])
}

func TestRowOfValuesThatAreAlsoColumnNamesIsNotTheHeader(t *testing.T) {
	assert.Equal(t, []string{"X", "Y", "Kind", "Use"}, readTexts(t, "X,Y,Kind,Use\n-0.14,51.54,Street,Reference\n")[0])
}

func TestRepeatedAndEmptyHeadersGetUniqueNames(t *testing.T) {
	assert.Equal(t, []string{"Reference", "Street", "Column C", "street (2)"}, readTexts(t, "Reference,Street,,street\n1,2,3,4\n")[0])
}

func TestLineCountsTitleAndEmptyLines(t *testing.T) {
	assert.Equal(t, 5, listRows(t, openTable(t, "Inventory\r\n\r\nReference,Street\r\n\r\nA,Parkway\r\n"))[0].Line)
}

func TestRowWithAnUnquotedSeparatorIsMarked(t *testing.T) {
	rows := listRows(t, openTable(t, "Reference,Street,Notes\nA,Parkway,\nB,Parkway, north,\n"))

	assert.Equal(t, []bool{false, true}, []bool{rows[0].HasExtraCells, rows[1].HasExtraCells})
}

func TestWindows1252IsRefusedWithItsLine(t *testing.T) {
	assert.Equal(t, new(4), requireRefusal(t, cleanCSV+"A-3,Rue \xc9mile\n", "unsupported_encoding").Line)
}

func TestUnbalancedQuotationMarkIsRefusedWithItsLine(t *testing.T) {
	assert.Equal(t, new(4), requireRefusal(t, cleanCSV+"A-3,\"Parkway\nA-4,Parkway\n", "malformed_file").Line)
}

func TestQuotationMarkInsideAnUnquotedCellIsText(t *testing.T) {
	assert.Equal(t, []string{"A", `6" duct by "The Crown"`}, readTexts(t, "Reference\tLocation\nA\t6\" duct by \"The Crown\"\n")[1])
}

func TestUnclosedQuotedCellIsRefusedAfterALiteralQuotationMark(t *testing.T) {
	assert.Equal(t, new(5), requireRefusal(t, cleanCSV+"A-3,6\" duct\nA-4,\"Parkway\nA-5,Parkway\n", "malformed_file").Line)
}

func TestFileThatCannotBeImportedIsRefusedWithItsCause(t *testing.T) {
	cases := map[string]struct{ content, expectedCode string }{
		"empty file":    {"", "no_rows"},
		"only a header": {"Reference,Street\n", "no_rows"},
		"no header":     {"A,51.54,-0.14\nB,51.55,-0.15\n", "header_not_found"},
		"XLS workbook":  {"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "unsupported_format"},
		"201 columns":   {"Reference,Street" + strings.Repeat(",x", 199) + "\nA\n", "too_many_columns"},
		"250,001 rows":  {"Reference,Street\n" + strings.Repeat("A\n", 250_001), "too_many_rows"},
		"2 MB line":     {cleanCSV + strings.Repeat(",", 2<<20), "malformed_file"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) { requireRefusal(t, testCase.content, testCase.expectedCode) })
	}
}

func TestFileAtTheRowLimitIsRead(t *testing.T) {
	assert.Equal(t, 250_000, openTable(t, "Reference,Street\n"+strings.Repeat("A\n", 250_000)).RowCount)
}
