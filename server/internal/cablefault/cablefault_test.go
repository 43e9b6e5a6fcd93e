package cablefault_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

// fixture is a reported cable fault on three columns.
type fixture struct {
	*apitest.Organisation
	cableFault api.CableFault
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	organisation := apitest.NewOrganisation(t)
	return createFixture(organisation, organisation.InsertAssets(3, model.Asset{})...)
}

func createFixture(organisation *apitest.Organisation, assetIDs ...uuid.UUID) fixture {
	return fixture{organisation, apitest.Decode[api.CableFault](postCableFault(organisation, assetIDs...))}
}

func postCableFault(organisation *apitest.Organisation, assetIDs ...uuid.UUID) *apitest.Response {
	return organisation.Supervisor.Post("/cable-faults", api.CreateCableFaultRequest{AssetIDs: assetIDs})
}

func (f fixture) patchCableFault(patch apitest.JSON) *apitest.Response {
	return f.Supervisor.Patch("/cable-faults/"+f.cableFault.ID.String(), patch)
}

func (f fixture) closeCableFault() *apitest.Response {
	return f.patchCableFault(apitest.JSON{"status": "closed"})
}

func (f fixture) fetchCableFault() api.CableFault {
	return apitest.Decode[api.CableFault](f.Clerk.Get("/cable-faults/" + f.cableFault.ID.String()))
}

func (f fixture) fetchAssetStatuses() []api.AssetStatus {
	var statuses []api.AssetStatus
	for _, asset := range f.fetchCableFault().Assets {
		statuses = append(statuses, asset.Status)
	}
	return statuses
}

func insertCircuit(organisation *apitest.Organisation, columnCount int) (pillarID uuid.UUID, columnIDs []uuid.UUID) {
	pillarType := organisation.InsertAssetType(model.AssetType{Name: "Pillar", IsFeederPillar: true})
	pillarID = organisation.InsertAsset(model.Asset{TypeID: pillarType.ID}).ID
	return pillarID, organisation.InsertAssets(columnCount, model.Asset{CircuitID: &pillarID})
}

func TestCableFaultMakesEveryLinkedAssetFaulty(t *testing.T) {
	assert.Equal(t, []api.AssetStatus{"faulty", "faulty", "faulty"}, newFixture(t).fetchAssetStatuses())
}

func TestPillarAddsTheAssetsOnItsCircuit(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	pillarID, columnIDs := insertCircuit(organisation, 2)

	assert.Equal(t, []uuid.UUID{pillarID, columnIDs[0], columnIDs[1]}, createFixture(organisation, pillarID).cableFault.AssetIDs)
}

func TestOneColumnIsRefusedEvenWhenListedTwice(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetID := organisation.InsertAsset(model.Asset{}).ID

	postCableFault(organisation, assetID, assetID).RequireInvalidField("asset_ids")
}

func TestCableFaultHoldsAtMost2000Assets(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	pillarID, columnIDs := insertCircuit(organisation, 2000)

	refusal := postCableFault(organisation, pillarID).RequireRefusal(http.StatusUnprocessableEntity, "too_many_assets")

	assert.Equal(t, new(2001), refusal.Count)
	assert.Equal(t, 2000, createFixture(organisation, columnIDs...).cableFault.AssetCount)
}

func TestCableFaultFlagsNoGuaranteeClaim(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetIDs := organisation.InsertAssets(2, model.Asset{})
	organisation.InsertComponent(model.Component{AssetID: assetIDs[0], InstalledOn: apitest.NewDate(2026, 7, 8), GuaranteeMonths: 24})

	postCableFault(organisation, assetIDs...).RequireSuccess()

	assert.Empty(t, apitest.Decode[api.ClaimList](organisation.Admin.Get("/claims")).Items)
}

func TestRepeatedRequestReturnsTheFirstCableFault(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	request := api.CreateCableFaultRequest{DeviceCreatedID: new(uuid.New()), AssetIDs: organisation.InsertAssets(2, model.Asset{})}

	first := apitest.Decode[api.CableFault](organisation.Supervisor.Post("/cable-faults", request))

	assert.Equal(t, first, apitest.Decode[api.CableFault](organisation.Supervisor.Post("/cable-faults", request)))
}

func TestListHasUnclosedCableFaultsNewestFirst(t *testing.T) {
	oldest := newFixture(t)
	createFixture(oldest.Organisation, oldest.cableFault.AssetIDs...).closeCableFault().RequireSuccess()
	createFixture(oldest.Organisation, oldest.cableFault.AssetIDs...)

	firstPage := apitest.Decode[api.CableFaultList](oldest.Clerk.Get("/cable-faults?limit=1"))
	lastPage := apitest.Decode[api.CableFaultList](oldest.Clerk.Get("/cable-faults?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, 3, firstPage.Items[0].Number)
	assert.Equal(t, 1, lastPage.Items[0].Number)
	assert.Nil(t, lastPage.NextCursor)
}
