package asset

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"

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
	err := scope.InOrganisation().Find(&definitions, "asset_type_id = ANY(?)", database.UUIDArray(typeIDs)).Error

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
// option or leave a required field empty. Its value for a field that has since been deleted is kept in history only.
func (fields fieldSet) mergeValues(asset model.Asset, values api.FieldValues, changes *changeList) (api.FieldValues, error) {
	if len(values) > maxCustomValueCount {
		return nil, apperror.TooMany("too_many_items", "custom", len(values), maxCustomValueCount)
	}
	merged := api.FieldValues{}
	maps.Copy(merged, asset.Custom)
	for _, key := range slices.Sorted(maps.Keys(values)) {
		value, err := fields.normaliseValue(key, values[key])
		if err != nil {
			return nil, err
		}
		changes.add(asset.ID, key, merged[key], value)
		if _, isDefined := fields[key]; isDefined && value != nil {
			merged[key] = value
		} else {
			delete(merged, key)
		}
	}
	return merged, nil
}

// normaliseValue treats a key without a definition as a text field.
func (fields fieldSet) normaliseValue(key string, value any) (any, error) {
	definition, isDefined := fields[key]
	if !isDefined && value != nil {
		return NormaliseFieldValue(model.FieldDefinition{Key: key, Kind: api.FieldKindText}, fmt.Sprint(value))
	}
	definition.Options = slices.Concat(definition.Options, definition.FormerOptions)
	return NormaliseFieldValue(definition, value)
}

// CustomValueUpdate holds the values to set on one locked asset. A nil or blank value clears its field.
type CustomValueUpdate struct {
	Asset  model.Asset
	Values api.FieldValues
}

// ApplyCustomValueUpdates stores the values of distinct assets and records the differences in their history.
func ApplyCustomValueUpdates(scope access.Scope, updates []CustomValueUpdate, source api.ChangeSource) error {
	var typeIDs []uuid.UUID
	for _, update := range updates {
		if len(update.Values) > 0 {
			typeIDs = append(typeIDs, update.Asset.TypeID)
		}
	}
	if len(typeIDs) == 0 {
		return nil
	}
	fieldSets, err := loadFieldSetsByTypeID(scope, typeIDs)
	if err != nil {
		return err
	}

	var changes changeList
	valuesByAssetID := map[uuid.UUID]api.FieldValues{}
	for _, update := range updates {
		valuesByAssetID[update.Asset.ID], err = fieldSets[update.Asset.TypeID].mergeValues(update.Asset, update.Values, &changes)
		if err != nil {
			return err
		}
	}
	valuesJSON, err := json.Marshal(valuesByAssetID)
	if err != nil {
		return err
	}
	err = scope.DB.Exec(`
		UPDATE assets SET custom = merged.value FROM jsonb_each(?) AS merged
		WHERE assets.org_id = ? AND assets.id = merged.key::uuid`, string(valuesJSON), scope.OrgID).Error
	if err != nil {
		return err
	}
	return RecordChanges(scope, source, changes)
}
