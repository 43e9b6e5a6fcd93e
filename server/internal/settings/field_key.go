package settings

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"lampwright/server/api"
	"lampwright/server/internal/model"
)

// maxBaseKeyLength leaves room for a numeric suffix within the 63 characters of a key.
const maxBaseKeyLength = 56

var keyWordPattern = regexp.MustCompile(`[a-z0-9]+`)

// deriveFieldKey returns the key for a new field, given the organisation's existing fields.
//
// Bulk updates and reports treat fields that share a key as one field. Fields with the same label
// therefore share a key, and different labels that have the same snake_case form do not.
func deriveFieldKey(field model.FieldDefinition, organisationFields []model.FieldDefinition) string {
	siblings := filterFieldsByType(organisationFields, field.AssetTypeID)
	for _, other := range organisationFields {
		if strings.EqualFold(other.Label, field.Label) && !containsKey(siblings, other.Key) {
			return other.Key
		}
	}
	baseKey := convertLabelToKey(field.Label)
	key := baseKey
	for suffix := 2; isReservedKey(key) || containsKey(organisationFields, key); suffix++ {
		key = fmt.Sprintf("%s_%d", baseKey, suffix)
	}
	return key
}

// convertLabelToKey returns the ASCII words of label in snake_case, starting with a letter.
func convertLabelToKey(label string) string {
	words := keyWordPattern.FindAllString(strings.ToLower(label), -1)
	if len(words) == 0 || words[0][0] <= '9' {
		words = slices.Insert(words, 0, "field")
	}
	key := strings.Join(words, "_")
	return key[:min(len(key), maxBaseKeyLength)]
}

func containsKey(fields []model.FieldDefinition, key string) bool {
	return slices.ContainsFunc(fields, func(field model.FieldDefinition) bool { return field.Key == key })
}

// isReservedKey includes the property names that JavaScript clients cannot use as keys of a plain object.
func isReservedKey(key string) bool {
	return api.StandardFieldKey(key).Valid() || key == "constructor" || key == "prototype"
}
