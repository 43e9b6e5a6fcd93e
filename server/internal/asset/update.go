package asset

import (
	"fmt"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/idempotency"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
)

// Update applies a per-field patch. The last patch to arrive wins, and history keeps the overwritten values.
// It accepts an asset that was deleted after the patch was queued, so that no component change is lost.
func Update(scope access.Scope, payload api.UpdateAssetPayload) (idempotency.Result, error) {
	err := applyPatch(scope, payload.AssetID, api.AssetPatch{
		Reference:            payload.Reference,
		Lat:                  payload.Lat,
		Lng:                  payload.Lng,
		Street:               payload.Street,
		LocationDescription:  payload.LocationDescription,
		CircuitID:            payload.CircuitID,
		Custom:               payload.Custom,
		ComponentChanges:     payload.ComponentChanges,
		ComponentCorrections: payload.ComponentCorrections,
	})
	return idempotency.Result{RecordID: payload.AssetID, AssetIDs: []uuid.UUID{payload.AssetID}}, err
}

func applyPatch(scope access.Scope, id uuid.UUID, patch api.AssetPatch) error {
	return scope.Transact(func(scope access.Scope) error {
		assets, err := Lock(scope, []uuid.UUID{id})
		if err != nil {
			return err
		}
		before := assets[0]
		var changes changeList
		after, err := patchFields(scope, before, patch, &changes)
		if err != nil {
			return err
		}
		if err := patchComponents(scope, id, patch, &changes); err != nil {
			return err
		}
		hasMoved := after.Lat != before.Lat || after.Lng != before.Lng
		if len(changes) == 0 && !hasMoved {
			// A new version without a change would prevent the undo of a bulk update.
			return nil
		}

		err = scope.InOrganisation().Where("id = ?", id).
			Select("reference", "lat", "lng", "street", "location_description", "circuit_id", "custom").
			Updates(&after).Error
		if err != nil {
			return mapUniqueViolation(err, after)
		}
		if err := RecordChanges(scope, api.ChangeSourceEdit, changes); err != nil {
			return err
		}
		if hasMoved {
			// MarkChanged reaches only the devices that show the new position.
			if err := publishAtPosition(scope, before, api.EventTopicAssets); err != nil {
				return err
			}
		}
		return MarkChanged(scope, []uuid.UUID{id})
	})
}

// patchFields returns before with the fields of patch applied, and adds the differences to changes.
func patchFields(scope access.Scope, before model.Asset, patch api.AssetPatch, changes *changeList) (after model.Asset, err error) {
	after = before
	if after.Reference, err = normaliseReference(optional.GetOr(patch.Reference, before.Reference)); err != nil {
		return after, err
	}
	after.Lat = optional.GetOr(patch.Lat, before.Lat)
	after.Lng = optional.GetOr(patch.Lng, before.Lng)
	after.Street = optional.GetTrimmedOr(patch.Street, before.Street)
	after.LocationDescription = optional.GetTrimmedOr(patch.LocationDescription, before.LocationDescription)

	changes.addStandard(before.ID, api.StandardFieldKeyReference, before.Reference, after.Reference)
	changes.addStandard(before.ID, api.StandardFieldKeyPosition, FormatPosition(before.Lat, before.Lng), FormatPosition(after.Lat, after.Lng))
	changes.addStandard(before.ID, api.StandardFieldKeyStreet, before.Street, after.Street)
	changes.addStandard(before.ID, api.StandardFieldKeyLocationDescription, before.LocationDescription, after.LocationDescription)

	after.CircuitID = optional.GetNullableOr(patch.CircuitID, before.CircuitID)
	if err := addCircuitChange(scope, before, after.CircuitID, changes); err != nil || len(patch.Custom) == 0 {
		return after, err
	}

	fields, err := loadFieldSet(scope, before.TypeID)
	if err != nil {
		return after, err
	}
	after.Custom, err = fields.mergeValues(before, patch.Custom, changes)
	return after, err
}

// FormatPosition returns the text that history shows for a position.
func FormatPosition(lat, lng float64) string {
	return fmt.Sprintf("%.6f, %.6f", lat, lng)
}
