package asset

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/model"
	"lampwright/server/internal/readmodel"
)

// ComponentChangeSet holds the component changes of one work record.
type ComponentChangeSet struct {
	AssetID uuid.UUID
	Changes []api.ComponentChange
}

// ComponentChangeOutcome describes what a ComponentChangeSet did.
type ComponentChangeOutcome struct {
	Applied []api.AppliedComponentChange
	// WasAlreadyReplaced is true when a change named a component that was no longer active.
	WasAlreadyReplaced bool
}

// ApplyComponentChangeSets applies work to the components of locked assets and returns one outcome per set.
// A new component is installed on the date of the work unless it has installed_on.
func ApplyComponentChangeSets(scope access.Scope, changeSets []ComponentChangeSet) ([]ComponentChangeOutcome, error) {
	var assetIDs []uuid.UUID
	for _, changeSet := range changeSets {
		if len(changeSet.Changes) > 0 {
			assetIDs = append(assetIDs, changeSet.AssetID)
		}
	}
	editor, err := loadComponentEditor(scope, assetIDs...)
	if err != nil {
		return nil, err
	}

	replacementsBySet := make([][]replacement, len(changeSets))
	for index, changeSet := range changeSets {
		for _, change := range changeSet.Changes {
			result, err := editor.applyChange(changeSet.AssetID, change)
			if err != nil {
				return nil, err
			}
			if result.added != nil && result.added.InstalledOn == nil {
				result.added.InstalledOn = new(scope.Today())
			}
			replacementsBySet[index] = append(replacementsBySet[index], result)
		}
	}
	if err := editor.save(); err != nil {
		return nil, err
	}

	outcomes := make([]ComponentChangeOutcome, len(changeSets))
	for index, replacements := range replacementsBySet {
		outcomes[index] = toComponentChangeOutcome(replacements)
	}
	return outcomes, nil
}

func toComponentChangeOutcome(replacements []replacement) ComponentChangeOutcome {
	outcome := ComponentChangeOutcome{Applied: []api.AppliedComponentChange{}}
	for _, result := range replacements {
		outcome.WasAlreadyReplaced = outcome.WasAlreadyReplaced || result.wasAlreadyReplaced
		outcome.Applied = append(outcome.Applied, api.AppliedComponentChange{
			RemovedComponent: toOptionalComponent(result.removed),
			NewComponent:     toOptionalComponent(result.added),
		})
	}
	return outcome
}

func toOptionalComponent(component *model.Component) *api.Component {
	if component == nil {
		return nil
	}
	return new(readmodel.ToComponent(*component))
}
