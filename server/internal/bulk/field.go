package bulk

import (
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/model"
)

// A field is a value of an asset that a bulk update can filter by and set.
type field interface {
	// buildCondition matches the assets whose value equals text, ignoring case. "" matches an absent value.
	buildCondition(text string) clause.Expr
	// planChanges validates newValue and returns a change for each of assets that can hold it, even if it already does.
	planChanges(scope access.Scope, assets []model.Asset, newValue any) ([]model.BulkChange, error)
	// writeChanges stores the After value of each change, increments the assets' versions and publishes one event.
	writeChanges(scope access.Scope, changes []model.BulkChange) error
}

// findField returns the field with key. A refusal names the request property at path.
func findField(scope access.Scope, path, key string) (field, error) {
	standardKey := api.StandardFieldKey(key)
	if lantern, isFound := lanternFields[standardKey]; isFound {
		return lantern, nil
	}
	switch standardKey {
	case api.StandardFieldKeyStreet:
		return streetField{}, nil
	case api.StandardFieldKeyCircuitID:
		return circuitField{}, nil
	default:
		return findCustomField(scope, path, key)
	}
}

func newChange(changedAsset model.Asset, before, after any) model.BulkChange {
	return model.BulkChange{AssetID: changedAsset.ID, Before: before, After: after, ResultingVersion: changedAsset.Version + 1}
}

// writeToAssets is writeChanges for a column of the table assets. In assignment, value is After as jsonb.
func writeToAssets(scope access.Scope, changes []model.BulkChange, assignment clause.Expr) error {
	ids, values := make([]uuid.UUID, len(changes)), make([]any, len(changes))
	for index, change := range changes {
		ids[index], values[index] = change.AssetID, change.After
	}
	return asset.AssignValues(scope, ids, values, assignment, api.EventTopicBulkBatches)
}

func normaliseStandardValue(kind api.FieldKind, value any) (any, error) {
	normalised, err := normaliseValue(model.FieldDefinition{Kind: kind}, value)
	if text, isText := normalised.(string); isText && utf8.RuneCountInString(text) > asset.MaxStandardTextLength {
		return nil, newInvalidValueError("has %d characters, maximum is %d", utf8.RuneCountInString(text), asset.MaxStandardTextLength)
	}
	return normalised, err
}

func normaliseValue(definition model.FieldDefinition, value any) (any, error) {
	normalised, err := asset.NormaliseFieldValue(definition, value)
	if refusal, isRefusal := apperror.As(err); isRefusal {
		return nil, newInvalidValueError("%s", refusal.Body.FieldErrors[0].Message)
	}
	if normalised == nil && definition.Required {
		return nil, newInvalidValueError("is empty, but field %q is required", definition.Key)
	}
	return normalised, err
}

func newInvalidValueError(format string, args ...any) error {
	return apperror.InvalidField("new_value", format, args...)
}

type streetField struct{}

func (streetField) buildCondition(text string) clause.Expr {
	return asset.BuildStreetCondition(text)
}

func (streetField) planChanges(_ access.Scope, assets []model.Asset, newValue any) ([]model.BulkChange, error) {
	after, err := normaliseStandardValue(api.FieldKindText, newValue)
	if err != nil {
		return nil, err
	}
	changes := make([]model.BulkChange, len(assets))
	for index, matchedAsset := range assets {
		changes[index] = newChange(matchedAsset, convertEmptyToNil(matchedAsset.Street), after)
	}
	return changes, nil
}

func (streetField) writeChanges(scope access.Scope, changes []model.BulkChange) error {
	return writeToAssets(scope, changes, gorm.Expr("street = coalesce(value #>> '{}', '')"))
}

// convertEmptyToNil returns nil for "", which is how a text column stores an absent value.
func convertEmptyToNil(value any) any {
	if value == "" {
		return nil
	}
	return value
}
