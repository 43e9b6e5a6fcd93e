// Package bulk sets one field of many assets as a single batch that can be undone.
package bulk

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/model"
)

// maxReferenceCount limits the asset references that a preview or a refusal lists.
const maxReferenceCount = 50

// plan is what a request would do to the assets in their current state.
type plan struct {
	field  field
	assets []model.Asset
	// changes includes the values that already equal the new value.
	changes []model.BulkChange
	// token differs between two plans if their assets, versions or new values differ.
	token string
}

func createPlan(scope access.Scope, request api.BulkUpdateRequest, locking ...clause.Expression) (plan, error) {
	assets, err := matchAssets(scope, request, locking...)
	if err != nil {
		return plan{}, err
	}
	changedField, err := findField(scope, "field_key", request.FieldKey)
	if err != nil {
		return plan{}, err
	}
	changes, err := changedField.planChanges(scope, assets, request.NewValue)
	return plan{field: changedField, assets: assets, changes: changes, token: calculateToken(request.FieldKey, assets, changes)}, err
}

func calculateToken(fieldKey string, assets []model.Asset, changes []model.BulkChange) string {
	content := fmt.Appendf(nil, "%q", fieldKey)
	for _, matchedAsset := range assets {
		content = fmt.Appendf(content, "%s%d;", matchedAsset.ID[:], matchedAsset.Version)
	}
	for _, change := range changes {
		content = fmt.Appendf(content, "%s%#v;", change.AssetID[:], change.After)
	}
	digest := sha256.Sum256(content)
	return hex.EncodeToString(digest[:])
}

// collectAssetIDs returns the set of assets in changes. An asset has one change for each of its lanterns.
func collectAssetIDs(changes []model.BulkChange) map[uuid.UUID]bool {
	assetIDs := make(map[uuid.UUID]bool, len(changes))
	for _, change := range changes {
		assetIDs[change.AssetID] = true
	}
	return assetIDs
}

// filterEffectiveChanges returns the changes whose value differs from the stored one.
func filterEffectiveChanges(changes []model.BulkChange) []model.BulkChange {
	return slices.DeleteFunc(slices.Clone(changes), func(change model.BulkChange) bool { return change.Before == change.After })
}
