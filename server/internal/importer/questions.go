package importer

import (
	"cmp"
	"slices"

	"lampwright/server/api"
)

const (
	maxListedValueCount  = 50
	maxCountedValueCount = 1000
	maxListedValueBytes  = 200
)

type question struct {
	columnName     string
	code           api.ImportErrorCode
	rowCount       int
	rowCountByText map[string]int
}

// questionList groups unreadable cells by column, cause and text, so that the user resolves each text once.
type questionList []*question

func (questions *questionList) add(columnName string, code api.ImportErrorCode, text string) {
	index := slices.IndexFunc(*questions, func(item *question) bool { return item.columnName == columnName && item.code == code })
	if index < 0 {
		index = len(*questions)
		*questions = append(*questions, &question{columnName: columnName, code: code, rowCountByText: map[string]int{}})
	}
	item := (*questions)[index]
	item.rowCount++
	if item.rowCountByText[text] > 0 || (len(item.rowCountByText) < maxCountedValueCount && len(text) <= maxListedValueBytes) {
		item.rowCountByText[text]++
	}
}

func (questions *questionList) toAPI() []api.ImportQuestion {
	result := []api.ImportQuestion{}
	for _, item := range *questions {
		values := []api.ImportQuestionValue{}
		for text, rowCount := range item.rowCountByText {
			values = append(values, api.ImportQuestionValue{Text: text, RowCount: rowCount})
		}
		slices.SortFunc(values, func(first, second api.ImportQuestionValue) int {
			return cmp.Or(second.RowCount-first.RowCount, cmp.Compare(first.Text, second.Text))
		})
		result = append(result, api.ImportQuestion{
			Column: item.columnName, Code: item.code, RowCount: item.rowCount, Values: values[:min(len(values), maxListedValueCount)],
		})
	}
	return result
}
