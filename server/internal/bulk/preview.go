package bulk

import (
	"cmp"
	"slices"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/model"
)

const maxBeforeValueCount = 20

// Preview describes what Apply would change, and returns the token that Apply requires.
func Preview(scope access.Scope, request api.BulkUpdateRequest) (api.BulkPreview, error) {
	plan, err := createPlan(scope, request)
	if err != nil {
		return api.BulkPreview{}, err
	}
	displayChanges, err := toDisplayChanges(scope, plan.field, plan.changes)
	if err != nil {
		return api.BulkPreview{}, err
	}

	assetIDs := collectAssetIDs(plan.changes)
	skippedReferences := []string{}
	for _, matchedAsset := range plan.assets {
		if !assetIDs[matchedAsset.ID] {
			skippedReferences = append(skippedReferences, matchedAsset.Reference)
		}
	}
	return api.BulkPreview{
		AssetCount:        len(assetIDs),
		UnchangedCount:    len(assetIDs) - len(collectAssetIDs(filterEffectiveChanges(plan.changes))),
		BeforeValues:      countBeforeValues(displayChanges),
		SkippedCount:      len(skippedReferences),
		SkippedReferences: listFirstReferences(skippedReferences),
		PreviewToken:      plan.token,
	}, nil
}

// countBeforeValues returns the most common prior values first.
func countBeforeValues(changes []model.BulkChange) []api.ValueCount {
	changesByValue := map[any][]model.BulkChange{}
	for _, change := range changes {
		changesByValue[change.Before] = append(changesByValue[change.Before], change)
	}
	counts := make([]api.ValueCount, 0, len(changesByValue))
	for value, valueChanges := range changesByValue {
		counts = append(counts, api.ValueCount{Value: value, AssetCount: len(collectAssetIDs(valueChanges))})
	}
	slices.SortFunc(counts, func(first, second api.ValueCount) int {
		return cmp.Or(
			cmp.Compare(second.AssetCount, first.AssetCount),
			cmp.Compare(formatValue(first.Value), formatValue(second.Value)),
		)
	})
	return counts[:min(len(counts), maxBeforeValueCount)]
}

func listFirstReferences(references []string) []string {
	slices.Sort(references)
	return references[:min(len(references), maxReferenceCount)]
}
