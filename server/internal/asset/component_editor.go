package asset

import (
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
)

// componentEditor changes the components of locked assets in memory and saves them in two statements.
type componentEditor struct {
	scope               access.Scope
	componentsByAssetID map[uuid.UUID][]*model.Component
	added               []*model.Component
	isModified          map[*model.Component]bool
}

// replacement is the outcome of one api.ComponentChange. Either component can be nil.
type replacement struct {
	removed, added     *model.Component
	wasAlreadyReplaced bool
}

// loadComponentEditor loads the components, active and removed, of the assets with assetIDs.
func loadComponentEditor(scope access.Scope, assetIDs ...uuid.UUID) (*componentEditor, error) {
	editor := &componentEditor{
		scope:               scope,
		componentsByAssetID: map[uuid.UUID][]*model.Component{},
		isModified:          map[*model.Component]bool{},
	}
	if len(assetIDs) == 0 {
		return editor, nil
	}
	var components []*model.Component
	err := scope.InOrganisation().Find(&components, "asset_id = ?", database.AnyUUID(assetIDs)).Error
	for _, component := range components {
		editor.componentsByAssetID[component.AssetID] = append(editor.componentsByAssetID[component.AssetID], component)
	}
	return editor, err
}

// findComponent returns nil unless the asset has a component with id.
func (editor *componentEditor) findComponent(assetID, id uuid.UUID) *model.Component {
	for _, component := range editor.componentsByAssetID[assetID] {
		if component.ID == id {
			return component
		}
	}
	return nil
}

func (editor *componentEditor) addComponent(assetID uuid.UUID, input api.ComponentInput) (*model.Component, error) {
	component := &model.Component{
		ID:              optional.GetOr(input.ID, uuid.New()),
		OrgID:           editor.scope.OrgID,
		AssetID:         assetID,
		Kind:            strings.TrimSpace(input.Kind),
		Make:            optional.GetTrimmed(input.Make),
		WattageW:        input.WattageW,
		Supplier:        optional.GetTrimmed(input.Supplier),
		GuaranteeMonths: optional.GetOr(input.GuaranteeMonths, 0),
		CreatedAt:       editor.scope.Now,
	}
	if editor.findComponent(assetID, component.ID) != nil {
		return nil, newComponentIDTakenError()
	}
	if input.InstalledOn != nil {
		if err := ValidateInstallationDate("installed_on", input.InstalledOn.Time); err != nil {
			return nil, err
		}
		component.InstalledOn = &input.InstalledOn.Time
	}
	editor.componentsByAssetID[assetID] = append(editor.componentsByAssetID[assetID], component)
	editor.added = append(editor.added, component)
	return component, nil
}

func (editor *componentEditor) removeComponent(component *model.Component) {
	if component.RemovedOn == nil {
		component.RemovedOn = new(editor.scope.Today())
		editor.isModified[component] = true
	}
}

func (editor *componentEditor) applyChange(assetID uuid.UUID, change api.ComponentChange) (result replacement, err error) {
	if change.RemovedComponentID == nil && change.NewComponent == nil {
		return result, apperror.InvalidField("component_changes", "each item needs removed_component_id, new_component or both")
	}
	if change.RemovedComponentID != nil {
		if result.removed = editor.findComponent(assetID, *change.RemovedComponentID); result.removed == nil {
			return result, apperror.NotFound("component", change.RemovedComponentID)
		}
		result.wasAlreadyReplaced = result.removed.RemovedOn != nil
		editor.removeComponent(result.removed)
	}
	if change.NewComponent != nil {
		if result.added, err = editor.addComponent(assetID, *change.NewComponent); err != nil {
			return result, err
		}
		result.added.ReplacedComponentID = change.RemovedComponentID
		if result.wasAlreadyReplaced {
			editor.keepLatestSuccessor(result.added)
		}
	}
	return result, nil
}

// keepLatestSuccessor resolves conflicting replacements: of all successors of one original component,
// only the one that was installed last stays active. A tie goes to added, which arrived last.
func (editor *componentEditor) keepLatestSuccessor(added *model.Component) {
	original := editor.findOriginal(added)
	otherSuccessors := slices.DeleteFunc(slices.Clone(editor.componentsByAssetID[added.AssetID]), func(component *model.Component) bool {
		return component == added || component == original || editor.findOriginal(component) != original
	})
	isInstalledLater := func(successor *model.Component) bool { return successor.CreatedAt.After(added.CreatedAt) }
	if slices.ContainsFunc(otherSuccessors, isInstalledLater) {
		editor.removeComponent(added)
		return
	}
	for _, successor := range otherSuccessors {
		editor.removeComponent(successor)
	}
}

// findOriginal returns the first component in the chain of replacements that led to component.
func (editor *componentEditor) findOriginal(component *model.Component) *model.Component {
	for component.ReplacedComponentID != nil {
		component = editor.findComponent(component.AssetID, *component.ReplacedComponentID)
	}
	return component
}

// save writes the changes and reads the generated columns of the added components.
func (editor *componentEditor) save() error {
	if len(editor.added) > 0 {
		returning := clause.Returning{Columns: []clause.Column{{Name: "guarantee_ends_on"}}}
		err := editor.scope.DB.Clauses(returning).Create(&editor.added).Error
		if database.IsUniqueViolation(err, "components_pkey") {
			return newComponentIDTakenError()
		}
		if err != nil {
			return err
		}
	}
	if len(editor.isModified) == 0 {
		return nil
	}
	modified := slices.Collect(maps.Keys(editor.isModified))
	return editor.scope.DB.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "id"}, {Name: "org_id"}},
		DoUpdates: clause.AssignmentColumns([]string{
			"kind", "make", "wattage_w", "supplier", "installed_on", "guarantee_months", "removed_on",
		}),
	}).Create(&modified).Error
}

func newComponentIDTakenError() error {
	return apperror.Conflict("id_taken", "id of a new component belongs to another component")
}
