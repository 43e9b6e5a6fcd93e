package bulk_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func newFilterUpdate(filter api.BulkFilter) api.BulkUpdateRequest {
	return api.BulkUpdateRequest{Filter: &filter, FieldKey: "street", NewValue: "New Road"}
}

func TestPreviewCountsTheAssetsByCurrentValue(t *testing.T) {
	organisation := newOrganisation(t)
	ids := organisation.InsertAssets(3, model.Asset{})
	ids = append(ids, organisation.InsertAssets(2, model.Asset{Custom: api.FieldValues{"owner": "Council"}})...)

	preview := previewUpdate(organisation, newUpdate("owner", "Council", ids...))

	assert.Equal(t, 5, preview.AssetCount)
	assert.Equal(t, 2, preview.UnchangedCount)
	assert.Equal(t, []api.ValueCount{{Value: nil, AssetCount: 3}, {Value: "Council", AssetCount: 2}}, preview.BeforeValues)
}

func TestPreviewNamesTheAssetsThatLackTheField(t *testing.T) {
	organisation := newOrganisation(t)
	treeType := organisation.InsertAssetType(model.AssetType{Name: "Tree"})
	tree := organisation.InsertAsset(model.Asset{TypeID: treeType.ID, Reference: "T-1"})

	preview := previewUpdate(organisation, newUpdate("owner", "Council", tree.ID, organisation.InsertAsset(model.Asset{}).ID))

	assert.Equal(t, 1, preview.AssetCount)
	assert.Equal(t, 1, preview.SkippedCount)
	assert.Equal(t, []string{"T-1"}, preview.SkippedReferences)
}

func TestPreviewIgnoresRemovedAssetsAndRepeatedIDs(t *testing.T) {
	organisation := newOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	removedID := organisation.InsertAsset(model.Asset{Status: "removed", RemovedAt: &apitest.StartTime}).ID

	assert.Equal(t, 1, previewUpdate(organisation, newUpdate("owner", "Council", id, id, removedID)).AssetCount)
}

func TestPreviewRefusesAnAssetOfAnotherOrganisation(t *testing.T) {
	otherID := newOrganisation(t).InsertAsset(model.Asset{}).ID

	requestPreview(newOrganisation(t), newUpdate("owner", "Council", otherID)).RequireRefusal(http.StatusNotFound, "not_found")
}

func TestPreviewRequiresAssetIDsOrAFilter(t *testing.T) {
	requestPreview(newOrganisation(t), newUpdate("owner", "Council")).RequireInvalidField("asset_ids")
}

func TestFilterMatchesTheAssetsThatMeetEveryCondition(t *testing.T) {
	newOrganisation(t).InsertAsset(model.Asset{Street: "High Street"})
	organisation := newOrganisation(t)
	treeType := organisation.InsertAssetType(model.AssetType{Name: "Tree"})
	pillarID, _ := insertPillars(organisation)
	organisation.InsertAssets(3, model.Asset{Street: "High Street", TypeID: treeType.ID})
	organisation.InsertAssets(4, model.Asset{Street: "High Street", Status: "faulty", CircuitID: &pillarID})
	ids := organisation.InsertAssets(5, model.Asset{Street: "High Street North", Status: "faulty", Custom: api.FieldValues{"owner": "Parish"}})
	organisation.InsertComponent(model.Component{AssetID: ids[0], WattageW: new(70.0)})
	organisation.InsertAsset(model.Asset{Street: "High Street", Status: "removed", RemovedAt: &apitest.StartTime})

	for name, testCase := range map[string]struct {
		filter        api.BulkFilter
		expectedCount int
	}{
		"no condition":       {api.BulkFilter{}, 14},
		"type":               {api.BulkFilter{TypeID: &treeType.ID}, 3},
		"street in any case": {api.BulkFilter{Street: new(" high STREET ")}, 7},
		"street with a dot":  {api.BulkFilter{Street: new("High Street.")}, 7},
		"empty street":       {api.BulkFilter{Street: new("")}, 2},
		"street wildcard":    {api.BulkFilter{Street: new("High%")}, 0},
		"street and status":  {api.BulkFilter{Street: new("High Street"), Status: new(api.AssetStatusFaulty)}, 4},
		"custom value":       {api.BulkFilter{FieldValues: api.FieldValues{"owner": "parish"}}, 5},
		"absent value":       {api.BulkFilter{FieldValues: api.FieldValues{"owner": nil}}, 9},
		"lantern wattage":    {api.BulkFilter{FieldValues: api.FieldValues{"lantern_wattage_w": 70}}, 1},
		"circuit":            {api.BulkFilter{FieldValues: api.FieldValues{"circuit_id": pillarID}}, 4},
		"absent circuit":     {api.BulkFilter{FieldValues: api.FieldValues{"circuit_id": nil}}, 10},
	} {
		assert.Equal(t, testCase.expectedCount, previewUpdate(organisation, newFilterUpdate(testCase.filter)).AssetCount, name)
	}
}

func TestFilterRefusesAnUnknownFieldKey(t *testing.T) {
	update := newFilterUpdate(api.BulkFilter{FieldValues: api.FieldValues{"ownr": nil}})

	requestPreview(newOrganisation(t), update).RequireInvalidField("filter.field_values")
}

func TestUpdateOf5001AssetsIsRefused(t *testing.T) {
	organisation := newOrganisation(t)
	ids := organisation.InsertAssets(5001, model.Asset{})

	refusals := []api.ErrorBody{
		requestPreview(organisation, newUpdate("owner", "Council", ids...)).RequireRefusal(http.StatusUnprocessableEntity, "too_many_items"),
		requestPreview(organisation, newFilterUpdate(api.BulkFilter{})).RequireRefusal(http.StatusUnprocessableEntity, "too_many_assets"),
		requestApply(organisation, newFilterUpdate(api.BulkFilter{}), "").RequireRefusal(http.StatusUnprocessableEntity, "too_many_assets"),
	}

	for _, refusal := range refusals {
		assert.Equal(t, []int{5001, 5000}, []int{*refusal.Count, *refusal.Limit})
	}
	assert.Equal(t, 1, getAsset(organisation, ids[0]).Version)
}
