package asset

import (
	"maps"
	"slices"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
)

// CreateOnline is Create for a caller who is online and must therefore meet the current fields and pillars.
func CreateOnline(scope access.Scope, request api.CreateAssetRequest) (api.Asset, error) {
	if _, err := access.FindByID[model.AssetType](scope, "asset type", request.TypeID); err != nil {
		return api.Asset{}, err
	}
	input := onlineInput{typeID: request.TypeID, circuitID: request.CircuitID, values: request.Custom, isNewAsset: true}
	if err := input.validate(scope); err != nil {
		return api.Asset{}, err
	}
	result, err := Create(scope, request)
	if err != nil {
		return api.Asset{}, err
	}
	return Get(scope, result.RecordID)
}

// UpdateOnline is Update for a caller who is online and must therefore meet the current fields and pillars.
func UpdateOnline(scope access.Scope, id uuid.UUID, patch api.AssetPatch) (api.Asset, error) {
	asset, err := access.FindByID[model.Asset](scope, "asset", id)
	if err != nil {
		return api.Asset{}, err
	}
	if err := RequireNotRemoved([]model.Asset{asset}); err != nil {
		return api.Asset{}, err
	}
	input := onlineInput{typeID: asset.TypeID, circuitID: optional.GetNullableOr(patch.CircuitID, nil), values: patch.Custom}
	if err := input.validate(scope); err != nil {
		return api.Asset{}, err
	}
	if err := applyPatch(scope, id, patch); err != nil {
		return api.Asset{}, err
	}
	return Get(scope, id)
}

// onlineInput holds the parts of a request that are checked more strictly than those of a queued write.
type onlineInput struct {
	typeID     uuid.UUID
	circuitID  *uuid.UUID
	values     api.FieldValues
	isNewAsset bool
}

func (input onlineInput) validate(scope access.Scope) error {
	if input.circuitID != nil {
		if _, err := FindFeederPillar(scope, "circuit_id", *input.circuitID); err != nil {
			return err
		}
	}
	fields, err := loadFieldSet(scope, input.typeID)
	if err != nil {
		return err
	}
	for _, key := range slices.Sorted(maps.Keys(input.values)) {
		if _, isDefined := fields[key]; !isDefined {
			return apperror.InvalidField(getCustomFieldPath(key), "is not a field of the asset's type")
		}
	}
	for _, key := range slices.Sorted(maps.Keys(fields)) {
		if err := input.validateField(fields[key]); err != nil {
			return err
		}
	}
	return nil
}

// validateField lets an existing asset go on lacking a required value, but not lose one.
func (input onlineInput) validateField(definition model.FieldDefinition) error {
	rawValue, isPresent := input.values[definition.Key]
	value, err := NormaliseFieldValue(definition, rawValue)
	isRequired := definition.Required && !definition.Hidden && (isPresent || input.isNewAsset)
	if err == nil && value == nil && isRequired {
		return apperror.InvalidField(getCustomFieldPath(definition.Key), "is required")
	}
	return err
}
