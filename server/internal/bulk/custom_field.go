package bulk

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/model"
)

// customField is the custom field with key of every asset type that has one.
type customField struct {
	key                 string
	definitionsByTypeID map[uuid.UUID]model.FieldDefinition
}

func findCustomField(scope access.Scope, path, key string) (customField, error) {
	var definitions []model.FieldDefinition
	// The lock keeps each definition from being deleted or changing kind until the transaction ends.
	err := scope.InOrganisation().Where("key = ?", key).Clauses(clause.Locking{Strength: "KEY SHARE"}).Find(&definitions).Error
	if err != nil {
		return customField{}, err
	}
	if len(definitions) == 0 {
		return customField{}, apperror.InvalidField(path, "%q is not the key of a field that bulk updates support", key)
	}
	custom := customField{key: key, definitionsByTypeID: map[uuid.UUID]model.FieldDefinition{}}
	for _, definition := range definitions {
		custom.definitionsByTypeID[definition.AssetTypeID] = definition
	}
	return custom, nil
}

func (custom customField) buildCondition(text string) clause.Expr {
	return gorm.Expr("lower(coalesce(assets.custom ->> ?::text, '')) = lower(?)", custom.key, text)
}

// planChanges skips a type whose own definition refuses newValue, such as a choice that lacks that option.
// It returns that refusal only when no asset can hold newValue.
func (custom customField) planChanges(_ access.Scope, assets []model.Asset, newValue any) ([]model.BulkChange, error) {
	var changes []model.BulkChange
	var refusal error
	for _, matchedAsset := range assets {
		definition, isDefined := custom.definitionsByTypeID[matchedAsset.TypeID]
		if !isDefined || definition.Hidden {
			continue
		}
		after, err := normaliseValue(definition, newValue)
		if err != nil {
			refusal = err
			continue
		}
		changes = append(changes, newChange(matchedAsset, matchedAsset.Custom[custom.key], after))
	}
	if len(changes) == 0 {
		return nil, refusal
	}
	return changes, nil
}

func (custom customField) writeChanges(scope access.Scope, changes []model.BulkChange) error {
	return writeToAssets(scope, changes, gorm.Expr("custom = jsonb_strip_nulls(custom || jsonb_build_object(?::text, value))", custom.key))
}

// canRestore reports whether the type with typeID still has the field, with a kind that fits priorValue.
func (custom customField) canRestore(typeID uuid.UUID, priorValue any) bool {
	definition, isDefined := custom.definitionsByTypeID[typeID]
	if !isDefined {
		return false
	}
	if definition.Kind == api.FieldKindChoice {
		// A stored value stays valid after its option is removed.
		definition.Kind = api.FieldKindText
	}
	_, err := asset.NormaliseFieldValue(definition, priorValue)
	return err == nil
}
