package importer

import (
	"errors"
	"regexp"
	"slices"

	"lampwright/server/api"
	"lampwright/server/internal/importer/parse"
	"lampwright/server/internal/importer/table"
)

const (
	shownSampleCount = 3
	// A column is suggested as a choice when it repeats a few short values many times.
	maxSuggestedOptionCount = 12
	minRowCountPerOption    = 5
)

// codePattern matches digits that a number cannot hold: those with a leading zero, or too many of them.
var codePattern = regexp.MustCompile(`^(0\d|\d{16})`)

func describeColumns(file *table.Table) []api.ImportColumn {
	columns := []api.ImportColumn{}
	for _, column := range file.Columns {
		texts := listDistinctTexts(column)
		columns = append(columns, api.ImportColumn{
			Name: column.Name, SampleValues: texts[:min(len(texts), shownSampleCount)], SuggestedKind: suggestKind(column),
		})
	}
	return columns
}

// suggestKind returns the kind for a new field that holds the column's values.
func suggestKind(column table.Column) api.FieldKind {
	valueCount := len(column.Samples) - countSamples(column, parse.IsPlaceholder)
	canParseAll := func(parseText func(string) error) bool {
		return countSamples(column, func(text string) bool { return !errors.Is(parseText(text), parse.ErrInvalid) }) == valueCount
	}
	texts := listDistinctTexts(column)
	switch {
	case valueCount == 0:
		return api.FieldKindText
	case canParseAll(func(text string) error { _, err := parse.Number(text, 0); return err }):
		if slices.ContainsFunc(texts, codePattern.MatchString) {
			return api.FieldKindText
		}
		return api.FieldKindNumber
	case canParseAll(func(text string) error { _, err := parse.Date(text, 0); return err }):
		return api.FieldKindDate
	case canParseAll(func(text string) error { _, err := parse.Bool(text); return err }):
		return api.FieldKindBool
	case len(texts) <= maxSuggestedOptionCount && len(texts)*minRowCountPerOption <= valueCount &&
		!slices.ContainsFunc(texts, func(text string) bool { return len(text) > maxOptionLength }):
		return api.FieldKindChoice
	default:
		return api.FieldKindText
	}
}

func listDistinctTexts(column table.Column) []string {
	texts := []string{}
	isListed := map[string]bool{}
	for _, cell := range column.Samples {
		if !isListed[cell.Text] {
			isListed[cell.Text] = true
			texts = append(texts, cell.Text)
		}
	}
	return texts
}

func countSamples(column table.Column, isMatch func(text string) bool) int {
	count := 0
	for _, cell := range column.Samples {
		if isMatch(cell.GetExactText()) {
			count++
		}
	}
	return count
}
