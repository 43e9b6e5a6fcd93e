package asset

import (
	"reflect"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
)

// FindFeederPillar returns the asset that the request property named field gives as a circuit.
// It returns a 404 refusal for an unknown id, and a 400 for a removed asset or one of another kind of type.
func FindFeederPillar(scope access.Scope, field string, id uuid.UUID) (model.Asset, error) {
	pillar, err := findPillarRemovedOrNot(scope, field, id)
	if err == nil && pillar.RemovedAt != nil {
		return model.Asset{}, apperror.InvalidField(field, "feeder pillar %q is removed", pillar.Reference)
	}
	return pillar, err
}

// findPillarRemovedOrNot serves queued writes, whose pillar may have been deleted since they were made.
func findPillarRemovedOrNot(scope access.Scope, field string, id uuid.UUID) (model.Asset, error) {
	pillar, err := access.FindByID[model.Asset](scope, "asset", id)
	if err != nil {
		return model.Asset{}, err
	}
	assetType, err := access.FindByID[model.AssetType](scope, "asset type", pillar.TypeID)
	if err == nil && !assetType.IsFeederPillar {
		return model.Asset{}, apperror.InvalidField(field, "asset %q is not a feeder pillar", pillar.Reference)
	}
	return pillar, err
}

// addCircuitChange validates a new circuitID of asset and records the change by the pillars' references.
func addCircuitChange(scope access.Scope, asset model.Asset, circuitID *uuid.UUID, changes *changeList) (err error) {
	if reflect.DeepEqual(circuitID, asset.CircuitID) {
		return nil
	}
	var oldPillar, newPillar model.Asset
	if asset.CircuitID != nil {
		if oldPillar, err = access.FindByID[model.Asset](scope, "asset", *asset.CircuitID); err != nil {
			return err
		}
	}
	if circuitID != nil {
		if *circuitID == asset.ID {
			return apperror.InvalidField("circuit_id", "must not be the asset's own id")
		}
		if newPillar, err = findPillarRemovedOrNot(scope, "circuit_id", *circuitID); err != nil {
			return err
		}
	}
	// A pillar can have the reference of a removed one, so equal references are a change too.
	*changes = append(*changes, newChange(asset.ID, string(api.StandardFieldKeyCircuitID), oldPillar.Reference, newPillar.Reference))
	return nil
}

// lockWithSuppliedAssets locks the asset with id and the assets on its circuit in one statement, which keeps the lock order.
func lockWithSuppliedAssets(scope access.Scope, id uuid.UUID) (asset model.Asset, suppliedIDs []uuid.UUID, err error) {
	var circuitAssetIDs []uuid.UUID
	if err := queryActive(scope, nil).Where("circuit_id = ?", id).Pluck("id", &circuitAssetIDs).Error; err != nil {
		return asset, nil, err
	}
	lockedAssets, err := Lock(scope, append(circuitAssetIDs, id))
	for _, lockedAsset := range lockedAssets {
		if lockedAsset.ID == id {
			asset = lockedAsset
		} else if lockedAsset.CircuitID != nil && *lockedAsset.CircuitID == id {
			suppliedIDs = append(suppliedIDs, lockedAsset.ID)
		}
	}
	return asset, suppliedIDs, err
}

// clearCircuit takes the locked assets with suppliedIDs off the circuit of pillar and records that in their history.
func clearCircuit(scope access.Scope, pillar model.Asset, suppliedIDs []uuid.UUID) error {
	err := scope.DB.Exec("UPDATE assets SET circuit_id = NULL WHERE org_id = ? AND id = ?", scope.OrgID, database.AnyUUID(suppliedIDs)).Error
	if err != nil {
		return err
	}
	var changes changeList
	for _, id := range suppliedIDs {
		changes.addStandard(id, api.StandardFieldKeyCircuitID, pillar.Reference, nil)
	}
	return RecordChanges(scope, api.ChangeSourceEdit, changes)
}
