package fault_test

import (
	"testing"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

// fixture is an organisation with one ok asset.
type fixture struct {
	*apitest.Organisation
	assetID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	organisation := apitest.NewOrganisation(t)
	return fixture{Organisation: organisation, assetID: organisation.InsertAsset(model.Asset{}).ID}
}

// postFault reports a fault on the fixture's asset with a new device_created_id.
func (fixture fixture) postFault(client *apitest.Client, request api.CreateFaultRequest) *apitest.Response {
	request.DeviceCreatedID, request.AssetID = uuid.New(), fixture.assetID
	return client.Post("/faults", request)
}

func (fixture fixture) raiseTicket() uuid.UUID {
	request := api.CreateTicketsRequest{AssetIDs: []uuid.UUID{fixture.assetID}, Grouping: "grouped", AssigneeID: &fixture.Operative.User.ID}
	return apitest.Decode[api.CreatedTickets](fixture.Supervisor.Post("/tickets", request)).Items[0].ID
}

func (fixture fixture) completeTicket(ticketID uuid.UUID) {
	fixture.Operative.Post("/tickets/"+ticketID.String()+"/complete", api.CompleteTicketRequest{
		DeviceCreatedID: uuid.New(),
		WorkRecords:     []api.WorkRecordInput{{ID: uuid.New(), AssetID: fixture.assetID, WorkType: "Repair"}},
	}).RequireSuccess()
}

func (fixture fixture) cancelFaults(ids ...uuid.UUID) *apitest.Response {
	return fixture.Supervisor.Post("/faults/cancel", api.CancelFaultsRequest{FaultIDs: ids, Reason: "Private light"})
}

// createFaultWithStatus returns the id of a fault that the operative raised on the fixture's asset.
func (fixture fixture) createFaultWithStatus(status api.FaultStatus) uuid.UUID {
	id := fixture.Operative.CreateFault(fixture.assetID, "OUT").ID
	switch status {
	case api.FaultStatusTicketed:
		fixture.raiseTicket()
	case api.FaultStatusFixed:
		fixture.completeTicket(fixture.raiseTicket())
	case api.FaultStatusCancelled:
		fixture.cancelFaults(id).RequireSuccess()
	}
	return id
}

func (fixture fixture) createCableFault(assetIDs []uuid.UUID) {
	fixture.Supervisor.Post("/cable-faults", api.CreateCableFaultRequest{AssetIDs: assetIDs}).RequireSuccess()
}

func (fixture fixture) listFaults(query string) api.FaultList {
	return apitest.Decode[api.FaultList](fixture.Clerk.Get("/faults?" + query))
}

func listNumbers(list api.FaultList) []int {
	var numbers []int
	for _, item := range list.Items {
		numbers = append(numbers, item.Number)
	}
	return numbers
}
