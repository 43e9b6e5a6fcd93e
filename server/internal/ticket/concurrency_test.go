package ticket_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
)

func TestConcurrentCompletionsCountOnceAndLeaveOneActiveLantern(t *testing.T) {
	f := newFixture(t)

	var group sync.WaitGroup
	for range 5 {
		group.Go(func() {
			assert.Equal(t, http.StatusOK, f.Operative.CompleteTicket(f.ticketID, f.newLanternSwap(40)).Code)
		})
	}
	group.Wait()

	recordCounts := map[api.ReviewReason]int{}
	for _, record := range f.fetchTicket().WorkRecords {
		recordCounts[optional.GetOr(record.ReviewReason, "none")]++
	}
	assert.Equal(t, map[api.ReviewReason]int{"none": 1, "already_completed": 4}, recordCounts)
	assert.Equal(t, []float64{40}, f.fetchActiveWattages())
}

func TestConcurrentWorkOnDifferentAssetsCompletesTheTicket(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	ticket := organisation.CreateAssignedTicket(organisation.InsertAssets(5, model.Asset{})...)

	var group sync.WaitGroup
	for _, assetID := range ticket.AssetIDs {
		group.Go(func() { organisation.Operative.CompleteTicket(ticket.ID, apitest.NewRepair(assetID)) })
	}
	group.Wait()

	assert.Equal(t, api.TicketStatusCompleted, organisation.Operative.FetchTicket(ticket.ID).Status)
}

func TestFaultRaisedDuringACompletionLeavesTheAssetFaulty(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	for _, assetID := range organisation.InsertAssets(15, model.Asset{}) {
		organisation.Clerk.CreateFault(assetID, "OUT")
		ticketID := organisation.CreateAssignedTicket(assetID).ID

		var group sync.WaitGroup
		group.Go(func() {
			assert.Equal(t, http.StatusOK, organisation.Operative.CompleteTicket(ticketID, apitest.NewRepair(assetID)).Code)
		})
		organisation.Clerk.CreateFault(assetID, "DOOR")
		group.Wait()

		assert.Equal(t, api.AssetStatusFaulty, organisation.Clerk.FetchAsset(assetID).Status)
	}
}

func TestConcurrentRequestsRaiseOneTicketPerAsset(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	request := api.CreateTicketsRequest{AssetIDs: organisation.InsertAssets(3, model.Asset{})}

	var group sync.WaitGroup
	for range 5 {
		group.Go(func() { assert.Equal(t, http.StatusCreated, createPerAsset(organisation, request).Code) })
	}
	group.Wait()

	assert.Equal(t, []int{1, 2, 3}, listNumbers(organisation.Supervisor, ""))
}
