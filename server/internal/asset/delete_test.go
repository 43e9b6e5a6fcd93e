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

func TestADeletedAssetCannotBeEdited(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	deleteAsset(organisation, id).RequireSuccess()

	patchAsset(organisation, id, apitest.JSON{"street": "York Way"}).RequireRefusal(http.StatusConflict, "asset_removed")
}
