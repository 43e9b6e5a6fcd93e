package report

import (
	"slices"
	"strings"

	"lampwright/server/api"
	"lampwright/server/internal/access"
)

// findUnavailableFields returns what a definition that was valid when it was saved can no longer use.
func findUnavailableFields(scope access.Scope, catalogue catalogue, definition api.ReportDefinition) ([]api.UnavailableReportField, error) {
	unavailable := []api.UnavailableReportField{}
	addField := func(key, label string) {
		if entry := (api.UnavailableReportField{Key: key, Label: label}); !slices.Contains(unavailable, entry) {
			unavailable = append(unavailable, entry)
		}
	}
	if definition.TypeID != nil && !catalogue.hasAssetType(*definition.TypeID) {
		addField("type_id", "Asset type")
		definition.TypeID = nil
	}
	q, err := newQuery(scope, catalogue, api.RunReportRequest{Definition: &definition})
	if err != nil {
		return nil, err
	}
	for _, key := range listFieldKeys(definition) {
		if _, isFound := q.subject.findField(key); !isFound {
			addField(key, catalogue.getCustomLabel(key))
		}
	}
	// A filter also breaks when its field changes kind or a record that it names is deleted.
	for _, filter := range definition.Filters {
		if field, isFound := q.subject.findField(filter.Field); isFound {
			if _, refusal := q.buildCondition("", field, filter); refusal != nil {
				addField(field.Key, field.Label)
			}
		}
	}
	return unavailable, nil
}

func listFieldKeys(definition api.ReportDefinition) []string {
	var keys []string
	for _, filter := range definition.Filters {
		keys = append(keys, filter.Field)
	}
	for _, key := range []*string{definition.GroupBy, definition.SubgroupBy} {
		if key != nil {
			keys = append(keys, *key)
		}
	}
	return append(keys, definition.Columns...)
}

// getCustomLabel returns the label of a hidden field, or the words of a deleted field's key.
func (c catalogue) getCustomLabel(fieldKey string) string {
	key := strings.TrimPrefix(fieldKey, customKeyPrefix)
	for _, definition := range c.CustomFields {
		if definition.Key == key {
			return definition.Label
		}
	}
	words := strings.ReplaceAll(key, "_", " ")
	return strings.ToUpper(words[:1]) + words[1:]
}
