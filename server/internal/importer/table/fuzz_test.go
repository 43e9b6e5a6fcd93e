package table_test

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"lampwright/server/internal/apperror"
)

func FuzzOpenReturnsStorableTextOrARefusal(f *testing.F) {
	f.Add(cleanCSV)
	f.Add("sep=;\rReference;Street\r'=1;\"a\r\nb\"")
	f.Add(cleanGeoJSON)
	f.Add(buildWorkbook(f, leaveUnchanged))
	f.Fuzz(func(t *testing.T, content string) {
		opened, err := openSheet(content, "")
		if _, isRefusal := apperror.As(err); isRefusal {
			return
		}

		require.NoError(t, err)
		defer opened.Close()
		for _, row := range listRows(t, opened) {
			for _, cell := range row.Cells {
				require.True(t, utf8.ValidString(cell.Text))
				require.NotContains(t, cell.Text, "\x00")
			}
		}
	})
}
