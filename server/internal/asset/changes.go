package asset

import (
	"encoding/json"
	"slices"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
)

// Change is one field change in an asset's history. A nil Before or After is an absent value.
type Change struct {
	AssetID  uuid.UUID `json:"asset_id"`
	FieldKey string    `json:"field_key"`
	Before   any       `json:"before_value"`
	After    any       `json:"after_value"`
	// ReviewReason defaults to that of the actor.
	ReviewReason *api.ReviewReason `json:"review_reason,omitempty"`
}

// RecordChanges adds changes to the history of their locked assets in one statement.
func RecordChanges(scope access.Scope, source api.ChangeSource, changes []Change) error {
	if len(changes) == 0 {
		return nil
	}
	type changeRow struct {
		Change
		ID uuid.UUID `json:"id"`
	}
	rows := make([]changeRow, len(changes))
	for index, change := range changes {
		// Version 7 ids increase, which keeps the changes of one instant in order.
		rows[index] = changeRow{Change: change, ID: uuid.Must(uuid.NewV7())}
	}
	rowsJSON, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	return scope.DB.Exec(`
		INSERT INTO asset_changes (id, asset_id, field_key, before_value, after_value, org_id, source, review_reason, changed_by, changed_at)
		SELECT id, asset_id, field_key, before_value, after_value, ?, ?, coalesce(review_reason, ?), ?, ?
		FROM json_populate_recordset(NULL::asset_changes, ?)`,
		scope.OrgID, source, scope.GetReviewReason(), scope.UserID, scope.Now, string(rowsJSON)).Error
}

// newChange returns a change in which empty text counts as absent.
func newChange(assetID uuid.UUID, fieldKey string, before, after any) Change {
	if before == "" {
		before = nil
	}
	if after == "" {
		after = nil
	}
	return Change{AssetID: assetID, FieldKey: fieldKey, Before: before, After: after}
}

// changeList collects the changes of a command.
type changeList []Change

// add appends a change unless the values, which must be comparable, are equal.
func (changes *changeList) add(assetID uuid.UUID, fieldKey string, before, after any) {
	if change := newChange(assetID, fieldKey, before, after); change.Before != change.After {
		*changes = append(*changes, change)
	}
}

func (changes *changeList) addStandard(assetID uuid.UUID, fieldKey api.StandardFieldKey, before, after any) {
	changes.add(assetID, string(fieldKey), before, after)
}

// addUnapplied keeps in history a value that its field could not store.
func (changes *changeList) addUnapplied(assetID uuid.UUID, fieldKey string, storedValue, value any) {
	change := newChange(assetID, fieldKey, storedValue, value)
	change.ReviewReason = new(api.ReviewReasonValueNotApplied)
	*changes = append(*changes, change)
}

func (changes *changeList) listUnapplied() []Change {
	return slices.DeleteFunc(slices.Clone(*changes), func(change Change) bool { return change.ReviewReason == nil })
}
