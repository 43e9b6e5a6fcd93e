package csvexport_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/internal/csvexport"
)

func writeFile(t *testing.T, values ...any) string {
	t.Helper()
	var output strings.Builder
	writer, err := csvexport.NewWriter(&output)
	require.NoError(t, err)
	require.NoError(t, writer.WriteRow(values...))
	require.NoError(t, writer.Flush())
	return output.String()
}

func writeAndReadRow(t *testing.T, values ...any) []string {
	t.Helper()
	record, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(writeFile(t, values...), "\ufeff"))).Read()
	require.NoError(t, err)
	return record
}

func TestFileHasByteOrderMarkAndCRLF(t *testing.T) {
	assert.Equal(t, "\ufeffTöölönkatu,\"The \"\"Mall\"\", north\"\r\n", writeFile(t, "Töölönkatu", `The "Mall", north`))
}

func TestTextThatCouldRunAsFormulaIsEscaped(t *testing.T) {
	record := writeAndReadRow(t, "=1+1", "+44", "-5", "@SUM(A1)", "\tx", " =1", "a=b")

	assert.Equal(t, []string{"'=1+1", "'+44", "'-5", "'@SUM(A1)", "'\tx", "' =1", "a=b"}, record)
}

func TestNumbersAreNotEscaped(t *testing.T) {
	record := writeAndReadRow(t, -5, int64(-6), -0.0000001, decimal.RequireFromString("-12.5"))

	assert.Equal(t, []string{"-5", "-6", "-0.0000001", "-12.5"}, record)
}

func TestBooleansAreWordsAndNilIsEmpty(t *testing.T) {
	assert.Equal(t, []string{"Yes", "No", ""}, writeAndReadRow(t, true, false, nil))
}

func TestUnescapeTextRestoresWrittenText(t *testing.T) {
	for _, text := range []string{"=1+1", "'=1+1", "''-", "'t Hof", "High Street"} {
		assert.Equal(t, text, csvexport.UnescapeText(writeAndReadRow(t, text)[0]))
	}
}
