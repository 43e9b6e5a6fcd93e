package asset

import (
	"maps"
	"slices"
	"unicode/utf8"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
)

const maxCustomValueCount = 500

// fieldSet holds the custom fields of one asset type by key.
type fieldSet map[string]model.FieldDefinition

func loadFieldSet(scope access.Scope, typeID uuid.UUID) (fieldSet, error) {
	fieldSets, err := loadFieldSetsByTypeID(scope, []uuid.UUID{typeID})
	return fieldSets[typeID], err
}

func loadFieldSetsByTypeID(scope access.Scope, typeIDs []uuid.UUID) (map[uuid.UUID]fieldSet, error) {
	var definitions []model.FieldDefinition
	// The lock keeps each definition from being deleted or changing kind until the transaction ends.
	err := scope.WithRowLock("KEY SHARE").InOrganisation().Find(&definitions, "asset_type_id = ANY(?)", database.UUIDArray(typeIDs)).Error

	fieldSets := map[uuid.UUID]fieldSet{}
	for _, definition := range definitions {
		if fieldSets[definition.AssetTypeID] == nil {
			fieldSets[definition.AssetTypeID] = fieldSet{}
		}
		fieldSets[definition.AssetTypeID][definition.Key] = definition
	}
	return fieldSets, err
}

// mergeValues returns the custom values of asset with values applied, and adds the differences to changes.
//
// A queued write was made against an earlier version of the fields, so it may set a hidden field, choose a former
// option or leave a required field empty. Its value for a field that has since been deleted or changed kind is kept
// in history only, because a refusal would also lose the work and the component changes of that write.
func (fields fieldSet) mergeValues(asset model.Asset, values api.FieldValues, changes *changeList) (api.FieldValues, error) {
	if err := validateSizes(values); err != nil {
		return nil, err
	}
	merged := api.FieldValues{}
	maps.Copy(merged, asset.Custom)
	for _, key := range slices.Sorted(maps.Keys(values)) {
		definition, isDefined := fields[key]
		value, refusal := normaliseWithFormerOptions(definition, values[key])
		switch {
		case refusal != nil || (!isDefined && value != nil):
			changes.addUnapplied(asset.ID, key, merged[key], values[key])
		case value == nil:
			changes.add(asset.ID, key, merged[key], nil)
			delete(merged, key)
		default:
			changes.add(asset.ID, key, merged[key], value)
			merged[key] = value
		}
	}
	return merged, nil
}

func validateSizes(values api.FieldValues) error {
	if len(values) > maxCustomValueCount {
		return apperror.TooMany("too_many_items", "custom", len(values), maxCustomValueCount)
	}
	for key, value := range values {
		if text, _ := value.(string); utf8.RuneCountInString(text) > maxCustomTextLength {
			return apperror.InvalidField(getCustomFieldPath(key), "has %d characters, maximum is %d", utf8.RuneCountInString(text), maxCustomTextLength)
		}
	}
	return nil
}

func normaliseWithFormerOptions(definition model.FieldDefinition, value any) (any, error) {
	definition.Options = slices.Concat(definition.Options, definition.FormerOptions)
	return NormaliseFieldValue(definition, value)
}
