package bulk_test

import (
	"testing"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

// newOrganisation returns an organisation whose Column type has the text field "owner".
func newOrganisation(t testing.TB) *apitest.Organisation {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertField(model.FieldDefinition{Key: "owner"})
	return organisation
}

func newUpdate(fieldKey string, newValue any, assetIDs ...uuid.UUID) api.BulkUpdateRequest {
	return api.BulkUpdateRequest{AssetIDs: assetIDs, FieldKey: fieldKey, NewValue: newValue}
}

func requestPreview(organisation *apitest.Organisation, update api.BulkUpdateRequest) *apitest.Response {
	return organisation.Supervisor.Post("/bulk/preview", update)
}

func previewUpdate(organisation *apitest.Organisation, update api.BulkUpdateRequest) api.BulkPreview {
	return apitest.Decode[api.BulkPreview](requestPreview(organisation, update))
}

func requestApply(organisation *apitest.Organisation, update api.BulkUpdateRequest, previewToken string) *apitest.Response {
	return organisation.Supervisor.Post("/bulk/apply", api.ApplyBulkUpdateRequest{
		AssetIDs: update.AssetIDs, Filter: update.Filter, FieldKey: update.FieldKey, NewValue: update.NewValue, PreviewToken: previewToken,
	})
}

func applyUpdate(organisation *apitest.Organisation, update api.BulkUpdateRequest) api.BulkBatch {
	return apitest.Decode[api.BulkBatch](requestApply(organisation, update, previewUpdate(organisation, update).PreviewToken))
}

func requestUndo(organisation *apitest.Organisation, batch api.BulkBatch) *apitest.Response {
	return organisation.Supervisor.Post("/bulk/"+batch.ID.String()+"/undo", nil)
}

func getAssets(organisation *apitest.Organisation, ids ...uuid.UUID) []api.Asset {
	return apitest.Decode[api.AssetList](organisation.Clerk.Post("/assets/details", apitest.JSON{"asset_ids": ids})).Items
}

func getAsset(organisation *apitest.Organisation, id uuid.UUID) api.Asset {
	return getAssets(organisation, id)[0]
}

// countOwners returns the number of assets with each value of "owner".
func countOwners(organisation *apitest.Organisation, ids []uuid.UUID) map[any]int {
	counts := map[any]int{}
	for _, asset := range getAssets(organisation, ids...) {
		counts[asset.Custom["owner"]]++
	}
	return counts
}

func editStreet(organisation *apitest.Organisation, id uuid.UUID) {
	organisation.Operative.Patch("/assets/"+id.String(), apitest.JSON{"street": "Edited Road"}).RequireSuccess()
}

func insertPillars(organisation *apitest.Organisation) (first, second uuid.UUID) {
	typeID := organisation.InsertAssetType(model.AssetType{Name: "Pillar", IsFeederPillar: true}).ID
	return organisation.InsertAsset(model.Asset{TypeID: typeID, Reference: "FP-1"}).ID,
		organisation.InsertAsset(model.Asset{TypeID: typeID, Reference: "FP-2"}).ID
}
