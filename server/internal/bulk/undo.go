package bulk

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/model"
	"lampwright/server/internal/readmodel"
)

const undoPeriod = 24 * time.Hour

// Undo restores the prior values of the batch with id, unless one of its assets has changed since.
func Undo(scope access.Scope, id uuid.UUID) (api.BulkBatch, error) {
	var batch model.BulkBatch
	err := scope.Transact(func(scope access.Scope) (err error) {
		if batch, err = lockUndoableBatch(scope, id); err != nil {
			return err
		}
		assetsByID, err := lockUnchangedAssets(scope, batch.Changes)
		if err != nil {
			return err
		}
		changedField, err := findRestorableField(scope, batch, assetsByID)
		if err != nil {
			return err
		}
		reversals := make([]model.BulkChange, len(batch.Changes))
		for index, change := range batch.Changes {
			change.Before, change.After = change.After, change.Before
			reversals[index] = change
		}
		if _, err := storeChanges(scope, changedField, batch.FieldKey, reversals, api.ChangeSourceBulkUndo); err != nil {
			return err
		}
		batch.UndoneAt = &scope.Now
		return scope.DB.Model(&batch).Update("undone_at", scope.Now).Error
	})
	return toBulkBatch(batch), err
}

// lockUndoableBatch may precede the asset locks, because no other command locks a batch.
func lockUndoableBatch(scope access.Scope, id uuid.UUID) (model.BulkBatch, error) {
	batch, err := access.FindByID[model.BulkBatch](scope.WithRowLock("NO KEY UPDATE"), "bulk batch", id)
	switch {
	case err != nil:
		return batch, err
	case batch.UndoneAt != nil:
		return batch, apperror.Conflict("already_undone", "bulk batch %s is already undone", id)
	case scope.Now.Sub(batch.AppliedAt) > undoPeriod:
		return batch, apperror.Conflict("undo_expired", "bulk batch %s was applied more than %.0f hours ago", id, undoPeriod.Hours())
	default:
		return batch, nil
	}
}

func lockUnchangedAssets(scope access.Scope, changes []model.BulkChange) (map[uuid.UUID]model.Asset, error) {
	expectedVersions := make(map[uuid.UUID]int, len(changes))
	for _, change := range changes {
		expectedVersions[change.AssetID] = change.ResultingVersion
	}
	assets, err := asset.Lock(scope, slices.Collect(maps.Keys(expectedVersions)))
	if err != nil {
		return nil, err
	}
	var changedReferences []string
	for _, lockedAsset := range assets {
		if lockedAsset.Version != expectedVersions[lockedAsset.ID] {
			changedReferences = append(changedReferences, lockedAsset.Reference)
		}
	}
	if len(changedReferences) > 0 {
		return nil, newAssetsChangedError(changedReferences)
	}
	return readmodel.IndexByID(assets, model.Asset.GetID), nil
}

// findRestorableField returns the field of batch, or a refusal if a prior value is no longer valid for it.
func findRestorableField(scope access.Scope, batch model.BulkBatch, assetsByID map[uuid.UUID]model.Asset) (field, error) {
	fieldChangedError := apperror.Conflict("field_changed", "field %q was deleted or changed kind after the batch", batch.FieldKey)
	changedField, err := findField(scope, "field_key", batch.FieldKey)
	if _, isRefusal := apperror.As(err); isRefusal {
		return nil, fieldChangedError
	}
	if err != nil {
		return nil, err
	}

	switch typedField := changedField.(type) {
	case circuitField:
		return changedField, requirePriorPillars(scope, batch.Changes)
	case customField:
		for _, change := range batch.Changes {
			if !typedField.canRestore(assetsByID[change.AssetID].TypeID, change.Before) {
				return nil, fieldChangedError
			}
		}
	}
	return changedField, nil
}

func requirePriorPillars(scope access.Scope, changes []model.BulkChange) error {
	pillarsByValue, err := loadPillars(scope, changes)
	for _, change := range changes {
		if pillar := pillarsByValue[change.Before]; pillar.RemovedAt != nil {
			return newAssetsChangedError([]string{pillar.Reference})
		}
	}
	return err
}

func newAssetsChangedError(references []string) error {
	refusal := apperror.Conflict("assets_changed", "%d assets changed after the batch", len(references))
	refusal.Body.Count = new(len(references))
	refusal.Body.References = listFirstReferences(references)
	return refusal
}
