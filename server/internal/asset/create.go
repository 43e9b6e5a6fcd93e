package asset

import (
	"strings"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
	"lampwright/server/internal/idempotency"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
)

// Create adds an asset with its components.
func Create(scope access.Scope, request api.CreateAssetRequest) (idempotency.Result, error) {
	id := optional.GetOr(request.ID, uuid.New())
	if id == uuid.Nil {
		// GORM and map lookups take the nil UUID for an absent id.
		return idempotency.Result{}, apperror.InvalidField("id", "must not be the nil UUID")
	}
	err := scope.Transact(func(scope access.Scope) error {
		var initialValues changeList
		asset, err := buildAsset(scope, id, request, &initialValues)
		if err != nil {
			return err
		}
		if err := scope.DB.Create(&asset).Error; err != nil {
			return mapUniqueViolation(err, asset)
		}
		if err := insertComponents(scope, id, request.Components); err != nil {
			return err
		}
		if err := RecordChanges(scope, api.ChangeSourceEdit, listFlaggedChanges(scope.Actor, asset, initialValues)); err != nil {
			return err
		}
		// The lookups hold has_assets and each type's latest_reference.
		return publishAtPosition(scope, asset, api.EventTopicAssets, api.EventTopicLookups)
	})
	return idempotency.Result{RecordID: id, AssetIDs: []uuid.UUID{id}}, err
}

// listFlaggedChanges returns the history of a new asset, which is empty unless an entry has to carry a review flag.
func listFlaggedChanges(actor access.Actor, asset model.Asset, initialValues changeList) []Change {
	changes := initialValues.listUnapplied()
	if actor.IsDeactivated {
		changes = append(changes, newChange(asset.ID, string(api.StandardFieldKeyReference), nil, asset.Reference))
	}
	return changes
}

func buildAsset(scope access.Scope, id uuid.UUID, request api.CreateAssetRequest, initialValues *changeList) (model.Asset, error) {
	reference, err := normaliseReference(request.Reference)
	if err != nil {
		return model.Asset{}, err
	}
	if _, err := access.FindByID[model.AssetType](scope, "asset type", request.TypeID); err != nil {
		return model.Asset{}, err
	}
	if request.CircuitID != nil {
		if _, err := findPillarRemovedOrNot(scope, "circuit_id", *request.CircuitID); err != nil {
			return model.Asset{}, err
		}
	}
	fields, err := loadFieldSet(scope, request.TypeID)
	if err != nil {
		return model.Asset{}, err
	}
	asset := model.Asset{
		ID:                  id,
		OrgID:               scope.OrgID,
		TypeID:              request.TypeID,
		Reference:           reference,
		Lat:                 request.Lat,
		Lng:                 request.Lng,
		Street:              optional.GetTrimmed(request.Street),
		LocationDescription: optional.GetTrimmed(request.LocationDescription),
		Status:              api.AssetStatusOk,
		CircuitID:           request.CircuitID,
		Version:             1,
		CreatedAt:           scope.Now,
		UpdatedAt:           scope.Now,
	}
	asset.Custom, err = fields.mergeValues(asset, request.Custom, initialValues)
	return asset, err
}

func insertComponents(scope access.Scope, assetID uuid.UUID, inputs []api.ComponentInput) error {
	editor, err := loadComponentEditor(scope)
	if err != nil {
		return err
	}
	for _, input := range inputs {
		if _, err := editor.addComponent(assetID, input); err != nil {
			return err
		}
	}
	if err := editor.save(); err != nil {
		return err
	}
	return StoreTotalWattage(scope, assetID)
}

// normaliseReference also refuses the Unicode spaces that the schema's pattern accepts.
func normaliseReference(reference string) (string, error) {
	reference = strings.TrimSpace(reference)
	if reference == "" {
		return "", apperror.InvalidField("reference", "must not be blank")
	}
	return reference, nil
}

func mapUniqueViolation(err error, asset model.Asset) error {
	switch {
	case database.IsUniqueViolation(err, "assets_reference_key"):
		refusal := apperror.Conflict("reference_taken", "reference %q belongs to another asset", asset.Reference)
		refusal.Body.FieldErrors = []api.FieldError{{Field: "reference", Message: "belongs to another asset"}}
		return refusal
	case database.IsUniqueViolation(err, "assets_pkey"):
		return apperror.Conflict("id_taken", "id %s belongs to another asset", asset.ID)
	default:
		return err
	}
}
