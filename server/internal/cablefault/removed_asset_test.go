package cablefault_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func (f fixture) deleteAssets(ids ...uuid.UUID) {
	for _, id := range ids {
		f.Admin.Delete("/assets/" + id.String()).RequireSuccess()
	}
}

func TestDeletedAssetLeavesAnOpenCableFault(t *testing.T) {
	f := newFixture(t)

	f.deleteAssets(f.cableFault.AssetIDs[0])

	assert.Equal(t, f.cableFault.AssetIDs[1:], f.fetchCableFault().AssetIDs)
}

func TestDeletedAssetStaysOnAClosedCableFault(t *testing.T) {
	f := newFixture(t)
	f.closeCableFault().RequireSuccess()

	f.deleteAssets(f.cableFault.AssetIDs[0])

	assert.Equal(t, []api.AssetStatus{"removed", "ok", "ok"}, f.fetchAssetStatuses())
}

func TestCableFaultWhoseAssetsWereAllDeletedCanBeClosed(t *testing.T) {
	f := newFixture(t)
	f.deleteAssets(f.cableFault.AssetIDs...)

	assert.Equal(t, api.CableFaultStatusClosed, apitest.Decode[api.CableFault](f.closeCableFault()).Status)
}

func TestTakingAnAssetOffDeletesItsFlaggedClaims(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.Admin.Patch("/fault-codes/"+organisation.GetFaultCodeID("CABLE").String(), apitest.JSON{"check_guarantees": true}).RequireSuccess()
	assetIDs := organisation.InsertAssets(3, model.Asset{})
	organisation.InsertComponent(model.Component{AssetID: assetIDs[0], InstalledOn: apitest.NewDate(2026, 7, 8), GuaranteeMonths: 24})

	createFixture(organisation, assetIDs...).patchCableFault(apitest.JSON{"asset_ids": assetIDs[1:]}).RequireSuccess()

	assert.Empty(t, apitest.Decode[api.ClaimList](organisation.Admin.Get("/claims")).Items)
}
