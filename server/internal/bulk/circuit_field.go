package bulk

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
)

// circuitField has the id of a feeder pillar, as a string, for its value.
type circuitField struct{}

func (circuitField) buildCondition(text string) clause.Expr {
	if pillarID, err := uuid.Parse(text); err == nil {
		return gorm.Expr("assets.circuit_id = ?", pillarID)
	}
	return gorm.Expr("assets.circuit_id IS NULL AND ? = ''", text)
}

// planChanges skips the pillar itself, which a selection around its circuit usually includes.
func (circuitField) planChanges(scope access.Scope, assets []model.Asset, newValue any) ([]model.BulkChange, error) {
	pillarID, err := resolvePillarID(scope, newValue)
	if err != nil {
		return nil, err
	}
	var changes []model.BulkChange
	for _, matchedAsset := range assets {
		if pillarID == nil || *pillarID != matchedAsset.ID {
			changes = append(changes, newChange(matchedAsset, toCircuitValue(matchedAsset.CircuitID), toCircuitValue(pillarID)))
		}
	}
	return changes, nil
}

func (circuitField) writeChanges(scope access.Scope, changes []model.BulkChange) error {
	return writeToAssets(scope, changes, gorm.Expr("circuit_id = (value #>> '{}')::uuid"))
}

func resolvePillarID(scope access.Scope, newValue any) (*uuid.UUID, error) {
	text, err := normaliseStandardValue(api.FieldKindText, newValue)
	if text == nil {
		return nil, err
	}
	pillarID, err := uuid.Parse(text.(string))
	if err != nil {
		return nil, newInvalidValueError("%q is not the id of a feeder pillar", text)
	}
	_, err = asset.FindFeederPillar(scope, "new_value", pillarID)
	return &pillarID, err
}

func toCircuitValue(pillarID *uuid.UUID) any {
	if pillarID == nil {
		return nil
	}
	return pillarID.String()
}

// loadPillars returns the pillars, removed or not, that circuit changes name, keyed by their circuit value.
func loadPillars(scope access.Scope, changes []model.BulkChange) (map[any]model.Asset, error) {
	pillarIDs := map[uuid.UUID]bool{}
	for _, change := range changes {
		for _, value := range []any{change.Before, change.After} {
			if text, isText := value.(string); isText {
				pillarIDs[uuid.MustParse(text)] = true
			}
		}
	}
	var pillars []model.Asset
	err := scope.InOrganisation().Find(&pillars, "id = ANY(?)", database.UUIDArray(slices.Collect(maps.Keys(pillarIDs)))).Error
	pillarsByValue := make(map[any]model.Asset, len(pillars))
	for _, pillar := range pillars {
		pillarsByValue[toCircuitValue(&pillar.ID)] = pillar
	}
	return pillarsByValue, err
}

// toDisplayChanges returns changes with the values that previews, batches and history show:
// a pillar's reference instead of its id.
func toDisplayChanges(scope access.Scope, changedField field, changes []model.BulkChange) ([]model.BulkChange, error) {
	if _, isCircuit := changedField.(circuitField); !isCircuit {
		return changes, nil
	}
	pillarsByValue, err := loadPillars(scope, changes)
	displayChanges := make([]model.BulkChange, len(changes))
	for index, change := range changes {
		change.Before = convertEmptyToNil(pillarsByValue[change.Before].Reference)
		change.After = convertEmptyToNil(pillarsByValue[change.After].Reference)
		displayChanges[index] = change
	}
	return displayChanges, err
}
