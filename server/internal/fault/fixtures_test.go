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
func (f fixture) postFault(client *apitest.Client, request api.CreateFaultRequest) *apitest.Response {
	request.DeviceCreatedID, request.AssetID = uuid.New(), f.assetID
	return client.Post("/faults", request)
}

func (f fixture) raiseTicket() uuid.UUID {
	return f.CreateAssignedTicket(f.assetID).ID
}

func (f fixture) completeTicket(ticketID uuid.UUID) {
	f.Operative.CompleteTicket(ticketID, apitest.NewRepair(f.assetID)).RequireSuccess()
}

func (f fixture) cancelFaults(ids ...uuid.UUID) *apitest.Response {
	return f.Supervisor.Post("/faults/cancel", api.CancelFaultsRequest{FaultIDs: ids, Reason: "Private light"})
}

// createFaultWithStatus returns the id of a fault that the operative raised on the fixture's asset.
func (f fixture) createFaultWithStatus(status api.FaultStatus) uuid.UUID {
	id := f.Operative.CreateFault(f.assetID, "OUT").ID
	switch status {
	case api.FaultStatusTicketed:
		f.raiseTicket()
	case api.FaultStatusFixed:
		f.completeTicket(f.raiseTicket())
	case api.FaultStatusCancelled:
		f.cancelFaults(id).RequireSuccess()
	}
	return id
}

func (f fixture) createCableFault(assetIDs []uuid.UUID) {
	f.Supervisor.Post("/cable-faults", api.CreateCableFaultRequest{AssetIDs: assetIDs}).RequireSuccess()
}

func (f fixture) listFaults(query string) api.FaultList {
	return apitest.Decode[api.FaultList](f.Clerk.Get("/faults?" + query))
}

func listNumbers(list api.FaultList) []int {
	var numbers []int
	for _, item := range list.Items {
		numbers = append(numbers, item.Number)
	}
	return numbers
}
