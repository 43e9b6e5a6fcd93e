package cablefault_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func (f fixture) newTicketRequest() api.CreateTicketsRequest {
	return api.CreateTicketsRequest{AssetIDs: f.cableFault.AssetIDs[:1], CableFaultID: &f.cableFault.ID, Grouping: api.TicketGroupingGrouped}
}

func TestStatusMovesFreelyUntilClosed(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetIDs := organisation.InsertAssets(2, model.Asset{})
	for _, initialStatus := range []string{"reported", "located", "repaired"} {
		for _, status := range []api.CableFaultStatus{"reported", "located", "repaired", "closed"} {
			f := createFixture(organisation, assetIDs...)
			f.patchCableFault(apitest.JSON{"status": initialStatus}).RequireSuccess()

			assert.Equal(t, status, apitest.Decode[api.CableFault](f.patchCableFault(apitest.JSON{"status": status})).Status)
		}
	}
}

func TestClosedCableFaultRefusesEveryStatus(t *testing.T) {
	f := newFixture(t)
	f.closeCableFault().RequireSuccess()

	for _, status := range []string{"reported", "located", "repaired", "closed"} {
		f.patchCableFault(apitest.JSON{"status": status}).RequireRefusal(http.StatusConflict, "cable_fault_closed")
	}
}

func TestPatchKeepsThePropertiesThatItOmits(t *testing.T) {
	f := newFixture(t)
	f.patchCableFault(apitest.JSON{"section_note": "By the bridge"}).RequireSuccess()

	cableFault := apitest.Decode[api.CableFault](f.patchCableFault(apitest.JSON{"authority_ref": " NET-1 "}))

	assert.Equal(t, "By the bridge", cableFault.SectionNote)
	assert.Equal(t, "NET-1", cableFault.AuthorityRef)
	assert.Equal(t, 3, cableFault.AssetCount)
}

func TestClosingFixesItsOwnFaultsAndLeavesOthersOpen(t *testing.T) {
	f := newFixture(t)
	f.Clerk.CreateFault(f.cableFault.AssetIDs[1], "DOOR")

	f.closeCableFault().RequireSuccess()

	assert.Equal(t, []api.AssetStatus{"ok", "faulty", "ok"}, f.fetchAssetStatuses())
}

func TestClosingIsRefusedWithTheNumbersOfOpenTickets(t *testing.T) {
	f := newFixture(t)
	f.Supervisor.CreateGroupedTicket(f.newTicketRequest())

	refusal := f.closeCableFault().RequireRefusal(http.StatusConflict, "open_tickets")

	assert.Equal(t, []int{1}, refusal.TicketNumbers)
	assert.Equal(t, []api.AssetStatus{"faulty", "faulty", "faulty"}, f.fetchAssetStatuses())
}

func TestCompletingTheLinkedTicketFixesNothingButAllowsClosing(t *testing.T) {
	f := newFixture(t)
	ticket := f.Supervisor.CreateGroupedTicket(f.newTicketRequest())

	f.Supervisor.CompleteTicket(ticket.ID, apitest.NewRepair(ticket.AssetIDs[0])).RequireSuccess()

	assert.Equal(t, []api.AssetStatus{"faulty", "faulty", "faulty"}, f.fetchAssetStatuses())
	assert.Equal(t, api.TicketStatusCompleted, apitest.Decode[api.CableFault](f.closeCableFault()).Tickets[0].Status)
}

func TestLinkedTicketHasTheCablePriorityAndNoOtherFault(t *testing.T) {
	f := newFixture(t)
	f.Clerk.CreateFault(f.cableFault.AssetIDs[0], "DOOR")

	ticket := f.Supervisor.CreateGroupedTicket(f.newTicketRequest())

	assert.Equal(t, api.PriorityP2, ticket.Priority)
	assert.Empty(t, ticket.FaultIDs)
}

func TestOrdinaryTicketDoesNotTakeTheFaultOfACableFault(t *testing.T) {
	f := newFixture(t)

	assert.Empty(t, f.CreateAssignedTicket(f.cableFault.AssetIDs...).FaultIDs)
}

func TestEitherClosingOrAConcurrentTicketSucceeds(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	for range 15 {
		f := createFixture(organisation, organisation.InsertAssets(2, model.Asset{})...)

		var statusCodes [2]int
		var group sync.WaitGroup
		group.Go(func() { statusCodes[0] = f.closeCableFault().Code })
		group.Go(func() { statusCodes[1] = f.Admin.Post("/tickets", f.newTicketRequest()).Code })
		group.Wait()

		assert.Contains(t, [][2]int{{200, 409}, {409, 201}}, statusCodes)
	}
}

func TestReplacingAnAssetMovesTheFault(t *testing.T) {
	f := newFixture(t)
	removedID, addedID := f.cableFault.AssetIDs[0], f.InsertAsset(model.Asset{}).ID

	f.patchCableFault(apitest.JSON{"asset_ids": []uuid.UUID{f.cableFault.AssetIDs[1], addedID}}).RequireSuccess()

	assert.Equal(t, api.AssetStatusOk, f.Clerk.FetchAsset(removedID).Status)
	assert.Equal(t, &f.cableFault.ID, f.Clerk.FetchAsset(addedID).UnresolvedFaults[0].CableFaultID)
}

func TestAssetCanBeTakenOffWhileItsPillarStays(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	pillarID, columnIDs := insertCircuit(organisation, 2)
	remainingIDs := []uuid.UUID{pillarID, columnIDs[0]}

	response := createFixture(organisation, pillarID).patchCableFault(apitest.JSON{"asset_ids": remainingIDs})

	assert.Equal(t, remainingIDs, apitest.Decode[api.CableFault](response).AssetIDs)
}
