package asset

import (
	"github.com/google/uuid"

	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/model"
)

// FindFeederPillar returns the asset that the request property named field gives as a circuit.
// It returns a 404 refusal for an unknown id, and a 400 for a removed asset or one of another kind of type.
func FindFeederPillar(scope access.Scope, field string, id uuid.UUID) (model.Asset, error) {
	pillar, err := access.FindByID[model.Asset](scope, "asset", id)
	if err != nil {
		return model.Asset{}, err
	}
	assetType, err := access.FindByID[model.AssetType](scope, "asset type", pillar.TypeID)
	if err != nil {
		return model.Asset{}, err
	}
	if !assetType.IsFeederPillar || pillar.RemovedAt != nil {
		return model.Asset{}, apperror.InvalidField(field, "asset %q is removed or is not a feeder pillar", pillar.Reference)
	}
	return pillar, nil
}

// getCircuitReference returns the reference of the pillar with circuitID, or "" for nil.
func getCircuitReference(scope access.Scope, circuitID *uuid.UUID) (string, error) {
	if circuitID == nil {
		return "", nil
	}
	pillar, err := access.FindByID[model.Asset](scope, "asset", *circuitID)
	return pillar.Reference, err
}
