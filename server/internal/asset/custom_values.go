package asset

import (
	"encoding/json"
	"maps"
	"slices"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/model"
	"lampwright/server/internal/readmodel"
)

// CustomValueUpdate holds the values that work sets on one locked asset. A nil or blank value clears its field.
type CustomValueUpdate struct {
	Asset  model.Asset
	Values api.FieldValues
}

// ValidateCustomValueUpdates returns a 400 refusal for a value that does not fit the kind of its field.
func ValidateCustomValueUpdates(scope access.Scope, updates []CustomValueUpdate) error {
	if len(updates) == 0 {
		return nil
	}
	fieldSets, err := loadFieldSetsByTypeID(scope, collectTypeIDs(updates))
	if err != nil {
		return err
	}
	for _, update := range updates {
		fields := fieldSets[update.Asset.TypeID]
		for _, key := range slices.Sorted(maps.Keys(fields)) {
			if _, err := normaliseWithFormerOptions(fields[key], update.Values[key]); err != nil {
				return err
			}
		}
	}
	return nil
}

// ApplyCustomValueUpdates stores the values of distinct assets and records the differences in their history.
// It returns the assets for which a value was kept in history only.
func ApplyCustomValueUpdates(scope access.Scope, updates []CustomValueUpdate) (hasUnappliedValue map[uuid.UUID]bool, err error) {
	if len(updates) == 0 {
		return nil, nil
	}
	fieldSets, err := loadFieldSetsByTypeID(scope, collectTypeIDs(updates))
	if err != nil {
		return nil, err
	}
	var changes changeList
	valuesByAssetID := map[uuid.UUID]api.FieldValues{}
	for _, update := range updates {
		valuesByAssetID[update.Asset.ID], err = fieldSets[update.Asset.TypeID].mergeValues(update.Asset, update.Values, &changes)
		if err != nil {
			return nil, err
		}
	}
	if err := storeCustomValues(scope, valuesByAssetID); err != nil {
		return nil, err
	}
	hasUnappliedValue = map[uuid.UUID]bool{}
	for _, change := range changes.listUnapplied() {
		hasUnappliedValue[change.AssetID] = true
	}
	return hasUnappliedValue, RecordChanges(scope, api.ChangeSourceWork, changes)
}

func collectTypeIDs(updates []CustomValueUpdate) []uuid.UUID {
	return readmodel.CollectIDs(updates, func(update CustomValueUpdate) uuid.UUID { return update.Asset.TypeID })
}

func storeCustomValues(scope access.Scope, valuesByAssetID map[uuid.UUID]api.FieldValues) error {
	valuesJSON, err := json.Marshal(valuesByAssetID)
	if err != nil {
		return err
	}
	return scope.DB.Exec(`
		UPDATE assets SET custom = merged.value FROM jsonb_each(?) AS merged
		WHERE assets.org_id = ? AND assets.id = merged.key::uuid`, string(valuesJSON), scope.OrgID).Error
}
