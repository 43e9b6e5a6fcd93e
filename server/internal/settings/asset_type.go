package settings

import (
	"errors"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
)

const defaultIcon = "column"

// CreateAssetType adds an asset type without fields.
func CreateAssetType(scope access.Scope, request api.CreateAssetTypeRequest) (api.AssetType, error) {
	return runCommandWithResult(scope, func(scope access.Scope) (api.AssetType, error) {
		faultCodeID, err := resolveDefaultFaultCodeID(scope, request.DefaultFaultCodeID)
		if err != nil {
			return api.AssetType{}, err
		}
		isFeederPillar := optional.GetOr(request.IsFeederPillar, false)
		return saveAssetType(scope, model.AssetType{
			ID:                 uuid.New(),
			OrgID:              scope.OrgID,
			Name:               strings.TrimSpace(request.Name),
			Icon:               optional.GetTrimmedOr(request.Icon, defaultIcon),
			DefaultFaultCodeID: faultCodeID,
			IsLighting:         optional.GetOr(request.IsLighting, !isFeederPillar),
			IsFeederPillar:     isFeederPillar,
			CreatedAt:          scope.Now,
		})
	})
}

// UpdateAssetType applies patch to the asset type with id.
func UpdateAssetType(scope access.Scope, id uuid.UUID, patch api.AssetTypePatch) (api.AssetType, error) {
	return runCommandWithResult(scope, func(scope access.Scope) (api.AssetType, error) {
		assetType, err := access.FindByID[model.AssetType](scope, "asset type", id)
		if err != nil {
			return api.AssetType{}, err
		}
		wasFeederPillar := assetType.IsFeederPillar
		assetType.Name = optional.GetTrimmedOr(patch.Name, assetType.Name)
		assetType.Icon = optional.GetTrimmedOr(patch.Icon, assetType.Icon)
		assetType.IsLighting = optional.GetOr(patch.IsLighting, assetType.IsLighting)
		assetType.IsFeederPillar = optional.GetOr(patch.IsFeederPillar, assetType.IsFeederPillar)
		if wasFeederPillar && !assetType.IsFeederPillar {
			if err := requireNoCircuits(scope, id); err != nil {
				return api.AssetType{}, err
			}
		}
		if patch.DefaultFaultCodeID != nil {
			if assetType.DefaultFaultCodeID, err = resolveDefaultFaultCodeID(scope, patch.DefaultFaultCodeID); err != nil {
				return api.AssetType{}, err
			}
		}
		if patch.FieldIDs != nil {
			if err := reorderFields(scope, id, patch.FieldIDs); err != nil {
				return api.AssetType{}, err
			}
		}
		return saveAssetType(scope, assetType)
	})
}

// DeleteAssetType deletes the asset type with id and its fields. Removed assets keep their type in use.
func DeleteAssetType(scope access.Scope, id uuid.UUID) error {
	return runCommand(scope, func(scope access.Scope) error {
		// The lock waits for transactions that are inserting an asset of this type.
		assetType, err := access.FindByID[model.AssetType](scope.WithRowLock("UPDATE"), "asset type", id)
		if err != nil {
			return err
		}
		err = refuseIfExists(scope, apperror.Conflict("asset_type_in_use", "asset type %s has assets", id),
			"SELECT FROM assets WHERE type_id = ?", id)
		if err != nil {
			return err
		}
		return scope.DB.Delete(&assetType).Error
	})
}

func requireNoCircuits(scope access.Scope, assetTypeID uuid.UUID) error {
	return refuseIfExists(scope,
		apperror.Conflict("feeder_pillar_in_use", "assets of type %s are the circuit_id of other assets", assetTypeID), `
		SELECT FROM assets AS pillars JOIN assets ON assets.circuit_id = pillars.id AND assets.org_id = pillars.org_id
		WHERE pillars.type_id = ? AND assets.removed_at IS NULL`, assetTypeID)
}

// resolveDefaultFaultCodeID checks requestedID, or without one returns the first code that users can report.
func resolveDefaultFaultCodeID(scope access.Scope, requestedID *uuid.UUID) (uuid.UUID, error) {
	if requestedID == nil {
		var faultCode model.FaultCode
		err := scope.InOrganisation().Where("NOT hidden AND NOT is_cable_fault").Order("sort_order").Take(&faultCode).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return uuid.Nil, apperror.InvalidField("default_fault_code_id", "has no default, because every fault code is hidden")
		}
		return faultCode.ID, err
	}
	faultCode, err := access.FindByID[model.FaultCode](scope, "fault code", *requestedID)
	if faultCode.Hidden || faultCode.IsCableFault {
		return uuid.Nil, apperror.InvalidField("default_fault_code_id", "fault code %q is hidden or reserved for cable faults", faultCode.Code)
	}
	return faultCode.ID, err
}

func saveAssetType(scope access.Scope, assetType model.AssetType) (api.AssetType, error) {
	err := scope.DB.Save(&assetType).Error
	if database.IsUniqueViolation(err, "asset_types_name_key") {
		return api.AssetType{}, apperror.Conflict("asset_type_name_taken", "name %q belongs to another asset type", assetType.Name)
	}
	if err != nil {
		return api.AssetType{}, err
	}
	assetTypes, err := listAssetTypes(scope)
	if err != nil {
		return api.AssetType{}, err
	}
	return assetTypes[slices.IndexFunc(assetTypes, func(other api.AssetType) bool { return other.ID == assetType.ID })], nil
}

func listAssetTypes(scope access.Scope) ([]api.AssetType, error) {
	var rows []struct {
		model.AssetType
		LatestReference *string
	}
	err := scope.DB.Raw(`
		SELECT asset_types.*, (
			SELECT reference FROM assets WHERE type_id = asset_types.id AND removed_at IS NULL
			ORDER BY created_at DESC, length(reference) DESC, reference COLLATE "C" DESC LIMIT 1
		) AS latest_reference
		FROM asset_types WHERE org_id = ? ORDER BY sequence_number`, scope.OrgID).Scan(&rows).Error
	if err != nil {
		return nil, err
	}
	fields, err := listFields(scope)
	if err != nil {
		return nil, err
	}

	assetTypes := make([]api.AssetType, len(rows))
	for index, row := range rows {
		assetTypes[index] = api.AssetType{
			ID:                 row.ID,
			Name:               row.Name,
			Icon:               row.Icon,
			DefaultFaultCodeID: row.DefaultFaultCodeID,
			IsLighting:         row.IsLighting,
			IsFeederPillar:     row.IsFeederPillar,
			LatestReference:    row.LatestReference,
			Fields:             []api.FieldDefinition{},
		}
		for _, field := range filterFieldsByType(fields, row.ID) {
			assetTypes[index].Fields = append(assetTypes[index].Fields, toFieldDefinition(field))
		}
	}
	return assetTypes, nil
}
