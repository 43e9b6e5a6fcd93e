package bulk

import (
	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/model"
)

// Apply makes the previewed update as one batch. An asset that already holds the new value is not part of it.
func Apply(scope access.Scope, request api.ApplyBulkUpdateRequest) (api.BulkBatch, error) {
	update := api.BulkUpdateRequest{AssetIDs: request.AssetIDs, Filter: request.Filter, FieldKey: request.FieldKey, NewValue: request.NewValue}
	batch := model.BulkBatch{ID: uuid.New(), OrgID: scope.OrgID, FieldKey: request.FieldKey, AppliedBy: scope.UserID, AppliedAt: scope.Now}
	err := scope.Transact(func(scope access.Scope) error {
		plan, err := createPlan(scope, update, clause.Locking{Strength: "NO KEY UPDATE"})
		if err != nil {
			return err
		}
		if plan.token != request.PreviewToken {
			return apperror.Conflict("preview_outdated", "preview_token does not match the current assets, versions and new_value")
		}
		batch.Changes = filterEffectiveChanges(plan.changes)
		if len(batch.Changes) == 0 {
			return apperror.Conflict("nothing_to_update", "new_value changes 0 of %d matched assets", len(plan.assets))
		}
		history, err := storeChanges(scope, plan.field, request.FieldKey, batch.Changes, api.ChangeSourceBulkUpdate)
		if err != nil {
			return err
		}
		batch.NewValue = history[0].After
		batch.AssetCount = len(collectAssetIDs(batch.Changes))
		return scope.DB.Create(&batch).Error
	})
	return toBulkBatch(batch), err
}

// storeChanges writes changes to their locked assets, publishes one event and returns the history rows it recorded.
func storeChanges(scope access.Scope, changedField field, fieldKey string, changes []model.BulkChange, source api.ChangeSource) ([]asset.Change, error) {
	if err := changedField.writeChanges(scope, changes); err != nil {
		return nil, err
	}
	displayChanges, err := toDisplayChanges(scope, changedField, changes)
	if err != nil {
		return nil, err
	}
	history := make([]asset.Change, len(displayChanges))
	for index, change := range displayChanges {
		history[index] = asset.Change{AssetID: change.AssetID, FieldKey: fieldKey, Before: change.Before, After: change.After}
	}
	return history, asset.RecordChanges(scope, source, history)
}
