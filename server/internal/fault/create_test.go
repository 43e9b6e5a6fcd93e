package fault_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

func TestReportWithoutACodeUsesTheDefaultOfTheType(t *testing.T) {
	f := newFixture(t)

	fault := apitest.Decode[api.FaultDetail](f.postFault(f.Operative, api.CreateFaultRequest{}))

	assert.Equal(t, f.GetFaultCodeID("OUT"), fault.FaultCodeID)
	assert.Equal(t, api.PriorityP2, fault.Priority)
}

func TestReportMakesTheAssetFaultyAndAppearsInItsHistory(t *testing.T) {
	f := newFixture(t)

	fault := f.Operative.CreateFault(f.assetID, "OUT")

	asset := f.Clerk.FetchAsset(f.assetID)
	assert.Equal(t, api.AssetStatusFaulty, asset.Status)
	assert.Equal(t, fault.ID, asset.UnresolvedFaults[0].ID)
	assert.Equal(t, 1, asset.History[0].Fault.Number)
}

func TestClerksReportIsAlwaysPublic(t *testing.T) {
	f := newFixture(t)

	response := f.postFault(f.Clerk, api.CreateFaultRequest{Source: new(api.FaultSourceInspection)})

	assert.Equal(t, api.FaultSourcePublic, apitest.Decode[api.FaultDetail](response).Source)
}

func TestRepeatWithin24HoursOfAnUnresolvedFaultIsAlreadyReported(t *testing.T) {
	for _, status := range []api.FaultStatus{"open", "ticketed"} {
		f := newFixture(t)
		existingID := f.createFaultWithStatus(status)
		f.AdvanceTime(24*time.Hour - time.Second)

		refusal := f.postFault(f.Clerk, api.CreateFaultRequest{}).RequireRefusal(http.StatusConflict, "already_reported")

		assert.Equal(t, existingID, *refusal.ExistingFaultID)
	}
}

func TestRepeatOfAResolvedFaultIsANewFault(t *testing.T) {
	for _, status := range []api.FaultStatus{"fixed", "cancelled"} {
		f := newFixture(t)
		f.createFaultWithStatus(status)

		assert.Equal(t, 2, f.Clerk.CreateFault(f.assetID, "OUT").Number)
	}
}

func TestRepeatAfter24HoursIsANewFault(t *testing.T) {
	f := newFixture(t)
	f.createFaultWithStatus("open")
	f.AdvanceTime(24 * time.Hour)

	assert.Equal(t, 2, f.Clerk.CreateFault(f.assetID, "OUT").Number)
}

func TestOneRepairClearsAFaultAndItsRepeat(t *testing.T) {
	f := newFixture(t)
	f.createFaultWithStatus("ticketed")
	f.AdvanceTime(25 * time.Hour)
	repeat := f.Clerk.CreateFault(f.assetID, "OUT")

	f.completeTicket(repeat.Ticket.ID)

	assert.Equal(t, api.AssetStatusOk, f.Clerk.FetchAsset(f.assetID).Status)
}

func TestFaultWithAnotherCodeDoesNotJoinTheTicket(t *testing.T) {
	f := newFixture(t)
	f.createFaultWithStatus("ticketed")

	assert.Equal(t, api.FaultStatusOpen, f.Clerk.CreateFault(f.assetID, "DOOR").Status)
}

func TestNoteOfARepeatedDuplicateIsAppendedOnce(t *testing.T) {
	f := newFixture(t)
	existingID := f.createFaultWithStatus("open")
	request := api.CreateFaultRequest{DeviceCreatedID: uuid.New(), AssetID: f.assetID, Note: new("Out since Monday")}

	for range 2 {
		f.Clerk.Post("/faults", request).RequireRefusal(http.StatusConflict, "already_reported")
	}

	notes := f.Clerk.FetchFault(existingID).Notes
	require.Len(t, notes, 1)
	assert.Equal(t, "Out since Monday", notes[0].Text)
	assert.Equal(t, f.Clerk.User.ID, notes[0].CreatedBy)
}

func TestNoteOfADuplicateAppearsOnTheOperativesTicket(t *testing.T) {
	f := newFixture(t)
	f.createFaultWithStatus("open")
	ticketID := f.raiseTicket()

	f.postFault(f.Clerk, api.CreateFaultRequest{Note: new("Behind the hedge")})

	ticket := apitest.Decode[api.Ticket](f.Operative.Get("/tickets/" + ticketID.String()))
	assert.Equal(t, "Behind the hedge", ticket.Faults[0].Notes[0].Text)
	assert.Equal(t, 2, ticket.Version)
}

func TestTwentyConcurrentIdenticalReportsCreateOneFault(t *testing.T) {
	f := newFixture(t)

	statuses := make([]int, 20)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = f.postFault(f.Operative, api.CreateFaultRequest{}).Code })
	}
	group.Wait()

	assert.ElementsMatch(t, append(slices.Repeat([]int{http.StatusConflict}, 19), http.StatusCreated), statuses)
	assert.Equal(t, []int{1}, listNumbers(f.listFaults("")))
}

func TestRepeatedRequestReturnsTheFirstFault(t *testing.T) {
	f := newFixture(t)
	request := api.CreateFaultRequest{DeviceCreatedID: uuid.New(), AssetID: f.assetID, Note: new("Dark")}

	first := apitest.Decode[api.FaultDetail](f.Clerk.Post("/faults", request))
	second := apitest.Decode[api.FaultDetail](f.Clerk.Post("/faults", request))

	assert.Equal(t, first, second)
}

func TestRepeatedFaultIDIsRefused(t *testing.T) {
	f := newFixture(t)
	id := f.createFaultWithStatus("cancelled")

	f.postFault(f.Clerk, api.CreateFaultRequest{ID: &id}).RequireRefusal(http.StatusConflict, "id_taken")
}

func TestReportOnADeletedAssetIsRefused(t *testing.T) {
	f := newFixture(t)
	f.Admin.Delete("/assets/" + f.assetID.String()).RequireSuccess()

	f.postFault(f.Clerk, api.CreateFaultRequest{}).RequireRefusal(http.StatusConflict, "asset_removed")
}

func TestClerkSeesTheNumberStatusAndDueDateOfTheRepair(t *testing.T) {
	f := newFixture(t)
	f.createFaultWithStatus("open")
	ticketID := f.raiseTicket()

	asset := f.Clerk.FetchAsset(f.assetID)

	expected := api.TicketReference{ID: ticketID, Number: 1, Status: "assigned", DueAt: time.Date(2027, time.January, 11, 12, 0, 0, 0, time.UTC)}
	assert.Equal(t, &expected, asset.UnresolvedFaults[0].Ticket)
	assert.Equal(t, []api.TicketReference{expected}, asset.OpenTickets)
}

func TestHistoryListsWorkTicketAndFaultNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.createFaultWithStatus("fixed")

	history := f.Clerk.FetchAsset(f.assetID).History

	require.Len(t, history, 3)
	assert.Equal(t, "Repair", history[0].WorkRecord.WorkType)
	assert.Equal(t, api.TicketStatusCompleted, history[1].Ticket.Status)
	assert.Equal(t, api.FaultStatusFixed, history[2].Fault.Status)
}

func TestAnotherOrganisationsFaultIDsAreNotFound(t *testing.T) {
	f, other := newFixture(t), newFixture(t)
	faultID := other.createFaultWithStatus("open")

	for _, response := range []*apitest.Response{
		f.Admin.Get("/faults/" + faultID.String()),
		f.cancelFaults(faultID),
		other.postFault(f.Admin, api.CreateFaultRequest{}),
		f.postFault(f.Admin, api.CreateFaultRequest{FaultCodeID: new(other.GetFaultCodeID("OUT"))}),
	} {
		response.RequireRefusal(http.StatusNotFound, "not_found")
	}
}
