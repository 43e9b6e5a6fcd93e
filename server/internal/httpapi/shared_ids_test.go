package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

// createRecordsWithID gives an asset, its lantern, its fault and its ticket the same client-generated id.
func createRecordsWithID(organisation *apitest.Organisation, id uuid.UUID, wattageW float64) api.SyncResponse {
	lantern := apitest.JSON{"id": id, "kind": "Lantern", "wattage_w": wattageW, "installed_on": "2026-07-08", "guarantee_months": 24}
	return organisation.Operative.SyncItems(
		organisation.NewSyncItem("create_asset", apitest.JSON{
			"id": id, "type_id": organisation.GetColumnTypeID(), "reference": "LC-1", "lat": 51.54, "lng": -0.14, "components": []any{lantern},
		}),
		organisation.NewSyncItem("create_fault", api.CreateFaultPayload{ID: &id, AssetID: id}),
		organisation.NewSyncItem("create_own_ticket", api.CreateOwnTicketPayload{ID: id, AssetID: id}))
}

func TestTwoOrganisationsCanUseTheSameClientGeneratedIDs(t *testing.T) {
	id := uuid.New()
	createRecordsWithID(apitest.NewOrganisation(t), id, 70)

	assert.Len(t, createRecordsWithID(apitest.NewOrganisation(t), id, 70).Tickets, 1)
}

func TestEnergyOfASelectionOmitsAnotherOrganisationsAssetWithTheSameID(t *testing.T) {
	organisation, id := apitest.NewOrganisation(t), uuid.New()
	createRecordsWithID(organisation, id, 70)
	createRecordsWithID(apitest.NewOrganisation(t), id, 400)

	response := organisation.Supervisor.Post("/reports/run", apitest.JSON{"predefined_key": "energy_by_type", "asset_ids": []any{id}})

	assert.Equal(t, 287.0, apitest.Decode[api.ReportResult](response).Totals["total_kwh"])
}
