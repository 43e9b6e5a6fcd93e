package asset_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func deleteAsset(organisation *apitest.Organisation, id uuid.UUID) *apitest.Response {
	return organisation.Admin.Delete("/assets/" + id.String())
}

func TestDeletionCancelsOpenFaultsAndKeepsTheHistory(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	organisation.Clerk.CreateFault(id, "OUT")

	deleteAsset(organisation, id).RequireSuccess()

	asset := organisation.Clerk.FetchAsset(id)
	assert.Equal(t, api.AssetStatusRemoved, asset.Status)
	require.Len(t, asset.History, 1)
	assert.Equal(t, api.FaultStatusCancelled, asset.History[0].Fault.Status)
}

func TestDeletionIsRefusedWithTheNumbersOfOpenTickets(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	organisation.Supervisor.Post("/tickets", api.CreateTicketsRequest{AssetIDs: []uuid.UUID{id}, Grouping: "grouped"}).RequireSuccess()

	refusal := deleteAsset(organisation, id).RequireRefusal(http.StatusConflict, "open_tickets")

	assert.Equal(t, []int{1}, refusal.TicketNumbers)
}

func TestDeletionFreesTheReference(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	deleteAsset(organisation, organisation.InsertAsset(model.Asset{Reference: "LC-1"}).ID).RequireSuccess()

	createAsset(organisation, apitest.JSON{"reference": "LC-1"}).RequireSuccess()
}

func TestDeletedAssetCannotBeEdited(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	deleteAsset(organisation, id).RequireSuccess()

	patchAsset(organisation, id, apitest.JSON{"street": "York Way"}).RequireRefusal(http.StatusConflict, "asset_removed")
}

func TestDeletionDeletesTheFlaggedClaimsOfTheCancelledFaults(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	organisation.InsertComponent(model.Component{AssetID: id, InstalledOn: apitest.NewDate(2026, 7, 8), GuaranteeMonths: 24})
	organisation.Clerk.CreateFault(id, "OUT")

	deleteAsset(organisation, id).RequireSuccess()

	assert.Empty(t, apitest.Decode[api.ClaimList](organisation.Admin.Get("/claims")).Items)
}

func TestDeletingAPillarClearsTheCircuitOfItsAssets(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	pillarType := organisation.InsertAssetType(model.AssetType{Name: "Pillar", IsFeederPillar: true})
	pillarID := organisation.InsertAsset(model.Asset{TypeID: pillarType.ID, Reference: "FP-1"}).ID
	columnID := organisation.InsertAsset(model.Asset{CircuitID: &pillarID}).ID

	deleteAsset(organisation, pillarID).RequireSuccess()

	column := organisation.Clerk.FetchAsset(columnID)
	require.Nil(t, column.CircuitID)
	assert.Equal(t, &api.FieldChange{FieldKey: "circuit_id", Before: "FP-1", Source: "edit"}, column.History[0].Change)
	assert.Equal(t, 2, column.Version)
}
