package asset_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

// createLight adds the asset L1 with a 70 W lantern and a 2 W photocell.
func createLight(organisation *apitest.Organisation) api.Asset {
	return apitest.Decode[api.Asset](organisation.Admin.Post("/assets", api.CreateAssetRequest{
		TypeID: organisation.GetColumnTypeID(), Reference: "L1", Lat: apitest.Centre.Lat, Lng: apitest.Centre.Lng,
		Components: []api.ComponentInput{{Kind: "Lantern", WattageW: new(70.0)}, {Kind: "Photocell", WattageW: new(2.0)}},
	}))
}

// fetchReportedWattage returns the wattage of the only asset in the energy report.
func fetchReportedWattage(organisation *apitest.Organisation) any {
	report := apitest.Decode[api.ReportResult](organisation.Admin.Post("/reports/run", apitest.JSON{"predefined_key": "energy_by_type"}))
	return report.Rows[0].Values["wattage_w"]
}

func applyBulkWattage(organisation *apitest.Organisation, assetID uuid.UUID, wattage float64) api.BulkBatch {
	return organisation.Admin.ApplyBulkUpdate(api.ApplyBulkUpdateRequest{AssetIDs: []uuid.UUID{assetID}, FieldKey: "lantern_wattage_w", NewValue: wattage})
}

func TestWattageOfANewAssetIsTheSumOfItsComponents(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	createLight(organisation)

	assert.Equal(t, 72.0, fetchReportedWattage(organisation))
}

func TestWattageFollowsACorrection(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	light := createLight(organisation)

	corrections := []apitest.JSON{{"id": light.Components[0].ID, "wattage_w": 0.1}, {"id": light.Components[1].ID, "wattage_w": 0.2}}
	organisation.Admin.Patch("/assets/"+light.ID.String(), apitest.JSON{"component_corrections": corrections}).RequireSuccess()

	assert.Equal(t, 0.3, fetchReportedWattage(organisation))
}

func TestWattageFollowsAReplacementInCompletedWork(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	light := createLight(organisation)
	work := apitest.NewRepair(light.ID)
	work.ComponentChanges = []api.ComponentChange{
		{RemovedComponentID: &light.Components[0].ID, NewComponent: &api.ComponentInput{Kind: "Lantern", WattageW: new(40.0)}},
	}

	organisation.Operative.CompleteTicket(organisation.CreateAssignedTicket(light.ID).ID, work).RequireSuccess()

	assert.Equal(t, 42.0, fetchReportedWattage(organisation))
}

func TestWattageFollowsABulkUpdate(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	applyBulkWattage(organisation, createLight(organisation).ID, 30)

	assert.Equal(t, 32.0, fetchReportedWattage(organisation))
}

func TestWattageFollowsABulkUndo(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	batch := applyBulkWattage(organisation, createLight(organisation).ID, 30)

	organisation.Admin.Post("/bulk/"+batch.ID.String()+"/undo", nil).RequireSuccess()

	assert.Equal(t, 72.0, fetchReportedWattage(organisation))
}

func TestWattageOfAnImportedAssetIsThatOfItsRow(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.ImportColumns("Reference,Latitude,Longitude,Wattage\nL1,51.54,-0.14,55\n")

	assert.Equal(t, 55.0, fetchReportedWattage(organisation))
}

func TestWattageFollowsAnImportThatUpdatesTheLantern(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.ImportColumns("Reference,Latitude,Longitude,Wattage\nL1,51.54,-0.14,55\n")

	organisation.ImportColumns("Reference,Wattage\nL1,30\n")

	assert.Equal(t, 30.0, fetchReportedWattage(organisation))
}
