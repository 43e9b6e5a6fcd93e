package ticket_test

import (
	"testing"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

// fixture is a column with a 70 W lantern and a p2 fault, on a ticket that is assigned to the Operative.
type fixture struct {
	*apitest.Organisation
	assetID, lanternID, faultID, ticketID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	f := fixture{Organisation: apitest.NewOrganisation(t)}
	f.assetID = f.InsertAsset(model.Asset{}).ID
	f.lanternID = f.InsertComponent(model.Component{AssetID: f.assetID, WattageW: new(70.0), InstalledOn: apitest.NewDate(2026, 1, 8)}).ID
	f.faultID = f.Operative.CreateFault(f.assetID, "OUT").ID
	f.ticketID = f.CreateAssignedTicket(f.assetID).ID
	return f
}

func (f fixture) newLanternSwap(wattageW float64) api.WorkRecordInput {
	record := apitest.NewRepair(f.assetID)
	record.ComponentChanges = []api.ComponentChange{{
		RemovedComponentID: &f.lanternID,
		NewComponent:       &api.ComponentInput{ID: new(uuid.New()), Kind: "Lantern", WattageW: &wattageW},
	}}
	return record
}

func (f fixture) newCompletionItem(record api.WorkRecordInput) api.SyncItem {
	return f.NewSyncItem(api.SyncKindCompleteTicket, api.CompleteTicketPayload{TicketID: f.ticketID, WorkRecords: []api.WorkRecordInput{record}})
}

func (f fixture) patchTicket(patch apitest.JSON) *apitest.Response {
	return f.Supervisor.Patch("/tickets/"+f.ticketID.String(), patch)
}

func (f fixture) reassignTicket() *apitest.Response {
	return f.patchTicket(apitest.JSON{"assignee_id": f.Admin.User.ID})
}

func (f fixture) fetchTicket() api.Ticket {
	return f.Supervisor.FetchTicket(f.ticketID)
}

func (f fixture) fetchFaultStatus() api.FaultStatus {
	return f.Supervisor.FetchFault(f.faultID).Status
}

func (f fixture) fetchAssetStatus() api.AssetStatus {
	return f.Supervisor.FetchAsset(f.assetID).Status
}

func (f fixture) fetchActiveWattages() []float64 {
	var wattages []float64
	for _, component := range f.Supervisor.FetchAsset(f.assetID).Components {
		if component.RemovedOn == nil {
			wattages = append(wattages, *component.WattageW)
		}
	}
	return wattages
}
