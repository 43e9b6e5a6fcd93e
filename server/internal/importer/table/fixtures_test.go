package table_test

import (
	"io"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/importer/table"
)

func openSheet(content, sheetName string) (*table.Table, error) {
	return table.Open(io.NewSectionReader(strings.NewReader(content), 0, int64(len(content))), table.Options{
		SheetName:     sheetName,
		IsKnownHeader: func(text string) bool { return slices.Contains([]string{"Reference", "Street"}, text) },
	})
}

func openTable(t *testing.T, content string) *table.Table {
	t.Helper()
	opened, err := openSheet(content, "")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, opened.Close()) })
	return opened
}

func listRows(t *testing.T, opened *table.Table) []table.Row {
	t.Helper()
	var rows []table.Row
	for row, err := range opened.Rows() {
		require.NoError(t, err)
		rows = append(rows, row)
	}
	return rows
}

// readTexts returns the column names, followed by the text of each row.
func readTexts(t *testing.T, content string) [][]string {
	t.Helper()
	opened := openTable(t, content)
	rows := listRows(t, opened)
	texts := make([][]string, len(rows)+1)
	for _, column := range opened.Columns {
		texts[0] = append(texts[0], column.Name)
		for index, row := range rows {
			texts[index+1] = append(texts[index+1], row.GetCell(column.Index).Text)
		}
	}
	return texts
}

func requireRefusal(t *testing.T, content, expectedCode string) api.ErrorBody {
	t.Helper()
	_, err := openSheet(content, "")
	refusal, isRefusal := apperror.As(err)
	require.True(t, isRefusal, "error is %v", err)
	require.Equal(t, expectedCode, refusal.Body.Code, refusal.Body.Message)
	return refusal.Body
}
