package importer

import (
	"slices"
	"strings"
	"unicode/utf8"

	"lampwright/server/api"
	"lampwright/server/internal/settings"
)

// These are the limits of api.CreateFieldRequest. A value beyond them is reported as an unknown option.
const (
	maxOptionCount  = 200
	maxOptionLength = 100
)

func (column *column) addOption(text string) {
	isRepeat := slices.ContainsFunc(column.options, func(option string) bool { return strings.EqualFold(option, text) })
	if !isRepeat && len(column.options) < maxOptionCount && utf8.RuneCountInString(text) <= maxOptionLength {
		column.options = append(column.options, text)
	}
}

// defineNewFields gives each new field its key and options, on every asset type that occurs in the file.
func (job *job) defineNewFields() error {
	for _, column := range job.layout.valueColumns {
		for typeID := range job.survey.hasType {
			field, hasField := column.fieldsByTypeID[typeID]
			if !hasField || field.Key != "" {
				continue
			}
			if err := job.scope.RequirePermission(api.PermissionManageSettings); err != nil {
				return err
			}
			field.Options = slices.Sorted(slices.Values(column.options))
			if field.Kind == api.FieldKindChoice && len(field.Options) == 0 {
				return newMappingError("column %q has no value that can be an option of a choice field", column.Name)
			}
			// No stored key contains a colon.
			field.Key = "new:" + column.Name
			if job.isApplying {
				created, err := settings.CreateField(job.scope, typeID, api.CreateFieldRequest{Label: field.Label, Kind: field.Kind, Options: field.Options})
				if err != nil {
					return err
				}
				field.Key = created.Key
			}
			column.fieldsByTypeID[typeID] = field
		}
	}
	return nil
}
