package report

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/database"
)

// customKeyPrefix keeps a custom field named "status" apart from a subject's own field.
const customKeyPrefix = "custom."

// customField is a row of field_definitions.
type customField struct {
	AssetTypeID   uuid.UUID     `json:"asset_type_id"`
	Key           string        `json:"key"`
	Label         string        `json:"label"`
	Kind          api.FieldKind `json:"kind"`
	Options       []string      `json:"options"`
	FormerOptions []string      `json:"former_options"`
	Hidden        bool          `json:"hidden"`
}

// buildCustomFields returns one field for each visible key, shared by the asset types that define it.
func buildCustomFields(definitions []customField, typeID *uuid.UUID, bound parameters) []field {
	var keys []string
	definitionsByKey := map[string][]customField{}
	for _, definition := range definitions {
		if definition.Hidden || (typeID != nil && definition.AssetTypeID != *typeID) {
			continue
		}
		if definitionsByKey[definition.Key] == nil {
			keys = append(keys, definition.Key)
		}
		definitionsByKey[definition.Key] = append(definitionsByKey[definition.Key], definition)
	}
	fields := make([]field, len(keys))
	for index, key := range keys {
		fields[index] = mergeCustomField(definitionsByKey[key], bound).asOptional()
		fields[index].isCustom = true
	}
	return fields
}

// mergeCustomField treats a key as text when its asset types disagree on the kind.
func mergeCustomField(definitions []customField, bound parameters) field {
	first := definitions[0]
	kind := first.Kind
	var typeIDs []uuid.UUID
	var options []api.ReportOption
	for _, definition := range definitions {
		typeIDs = append(typeIDs, definition.AssetTypeID)
		if definition.Kind != kind {
			kind = api.FieldKindText
		}
		for _, value := range slices.Concat(definition.Options, definition.FormerOptions) {
			if option := (api.ReportOption{Value: value, Label: value}); !slices.Contains(options, option) {
				options = append(options, option)
			}
		}
	}

	// The CASE also keeps the casts below away from another type's value under the same key.
	text := fmt.Sprintf("CASE WHEN assets.type_id = ANY(%s) THEN assets.custom ->> %s END",
		bindValue(bound, database.UUIDArray(typeIDs), "uuid[]"), bindValue(bound, first.Key, "text"))
	key := customKeyPrefix + first.Key
	switch kind {
	case api.FieldKindNumber:
		return newNumberField(key, first.Label, text)
	case api.FieldKindBool:
		return newBoolField(key, first.Label, "CAST("+text+" AS boolean)")
	case api.FieldKindDate:
		// YYYY-MM-DD compares correctly as text, which is faster than a cast.
		return newField(key, first.Label, api.ReportValueKindDate, text, "text")
	case api.FieldKindChoice:
		return newEnumField(key, first.Label, text, options)
	default:
		return newTextField(key, first.Label, text)
	}
}
