package settings_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func startOperativesTicket(organisation *apitest.Organisation) api.Ticket {
	ticketID := organisation.CreateAssignedTicket(organisation.InsertAsset(model.Asset{}).ID).ID
	return apitest.Decode[api.Ticket](organisation.Operative.StartTicket(ticketID))
}

func TestRemovingAUserUnassignsTheirOpenTickets(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	ticketID := startOperativesTicket(organisation).ID

	organisation.Admin.Delete(getUserPath(organisation.Operative)).RequireSuccess()

	unassigned := organisation.Admin.FetchTicket(ticketID)
	assert.Nil(t, unassigned.AssigneeID)
	assert.Equal(t, api.TicketStatusNew, unassigned.Status)
	assert.Equal(t, api.AssetStatusOk, unassigned.FirstAsset.Status)
}

func TestMakingAUserAClerkUnassignsTheirOpenTickets(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	ticketID := startOperativesTicket(organisation).ID

	organisation.Admin.Patch(getUserPath(organisation.Operative), apitest.JSON{"role": "clerk"}).RequireSuccess()

	assert.Nil(t, organisation.Admin.FetchTicket(ticketID).AssigneeID)
}

func TestQueuedWorkOfARemovedUserIsKept(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	started := startOperativesTicket(organisation)
	payload := api.CompleteTicketPayload{TicketID: started.ID, WorkRecords: []api.WorkRecordInput{apitest.NewRepair(started.FirstAsset.ID)}}
	organisation.Admin.Delete(getUserPath(organisation.Operative)).RequireSuccess()

	organisation.Operative.Post("/sync", api.SyncRequest{Items: []api.SyncItem{organisation.NewSyncItem("complete_ticket", payload)}})

	assert.Len(t, organisation.Admin.FetchTicket(started.ID).WorkRecords, 1)
}
