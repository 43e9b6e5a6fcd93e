package importer

import (
	"strings"

	"github.com/google/uuid"

	"lampwright/server/internal/access"
	"lampwright/server/internal/assetrow"
	"lampwright/server/internal/database"
)

// assetState is a stored asset with what its history says about changes since the last import.
type assetState struct {
	assetrow.Row
	baselinesByKey map[string]baseline
	// hasLanternChange is true when work or an edit added, removed or replaced a lantern.
	hasLanternChange bool
}

// baseline is the value that the last import of a field wrote, or else the value that the asset was created with.
type baseline struct {
	AssetID    uuid.UUID
	FieldKey   string
	Value      any `gorm:"serializer:json"`
	IsImported bool
}

// isEdited reports whether work or an edit, rather than an import, gave the field with key its storedValue.
func (state *assetState) isEdited(key string, storedValue any) bool {
	baseline, hasHistory := state.baselinesByKey[key]
	if isLanternKey(key) && state.hasLanternChange && !baseline.IsImported {
		return true
	}
	return hasHistory && baseline.Value != storedValue
}

func isLanternKey(key string) bool {
	return isStandardKey(key) && strings.HasPrefix(key, "lantern_")
}

const selectBaselinesSQL = `
	SELECT asset_id, field_key, bool_or(source = 'import') AS is_imported,
		coalesce(
			(array_agg(after_value ORDER BY changed_at DESC, id DESC) FILTER (WHERE source = 'import'))[1],
			(array_agg(before_value ORDER BY changed_at, id))[1]
		) AS value
	FROM asset_changes
	WHERE org_id = ? AND asset_id = ANY(?)
	GROUP BY asset_id, field_key`

// Work records no field change for a component, so the components themselves are the evidence.
const selectLanternChangesSQL = `
	SELECT assets.id FROM assets
	JOIN components ON components.asset_id = assets.id AND components.org_id = assets.org_id AND is_lantern
	WHERE assets.org_id = ? AND assets.id = ANY(?) AND (
		components.removed_on IS NOT NULL
		OR components.created_at <> assets.created_at AND NOT EXISTS (
			SELECT FROM asset_changes
			WHERE asset_changes.asset_id = assets.id AND asset_changes.org_id = assets.org_id
				AND source = 'import' AND changed_at = components.created_at
		)
	)`

func loadAssetStates(scope access.Scope, ids []uuid.UUID) (map[uuid.UUID]*assetState, error) {
	statesByID := make(map[uuid.UUID]*assetState, len(ids))
	if len(ids) == 0 {
		return statesByID, nil
	}
	rows, err := assetrow.Load(scope, ids)
	if err != nil {
		return nil, err
	}
	for _, row := range rows {
		statesByID[row.ID] = &assetState{Row: row, baselinesByKey: map[string]baseline{}}
	}

	var baselines []baseline
	if err := scope.DB.Raw(selectBaselinesSQL, scope.OrgID, database.UUIDArray(ids)).Scan(&baselines).Error; err != nil {
		return nil, err
	}
	for _, baseline := range baselines {
		statesByID[baseline.AssetID].baselinesByKey[baseline.FieldKey] = baseline
	}

	var changedIDs []uuid.UUID
	err = scope.DB.Raw(selectLanternChangesSQL, scope.OrgID, database.UUIDArray(ids)).Scan(&changedIDs).Error
	for _, id := range changedIDs {
		statesByID[id].hasLanternChange = true
	}
	return statesByID, err
}
