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
	fixture := newFixture(t)

	fault := apitest.Decode[api.FaultDetail](fixture.postFault(fixture.Operative, api.CreateFaultRequest{}))

	assert.Equal(t, fixture.GetFaultCodeID("OUT"), fault.FaultCodeID)
	assert.Equal(t, api.PriorityP2, fault.Priority)
}

func TestReportMakesTheAssetFaultyAndAppearsInItsHistory(t *testing.T) {
	fixture := newFixture(t)

	fault := fixture.Operative.CreateFault(fixture.assetID, "OUT")

	asset := fixture.Clerk.FetchAsset(fixture.assetID)
	assert.Equal(t, api.AssetStatusFaulty, asset.Status)
	assert.Equal(t, fault.ID, asset.UnresolvedFaults[0].ID)
	assert.Equal(t, 1, asset.History[0].Fault.Number)
}

func TestClerksReportIsAlwaysPublic(t *testing.T) {
	fixture := newFixture(t)

	response := fixture.postFault(fixture.Clerk, api.CreateFaultRequest{Source: new(api.FaultSourceInspection)})

	assert.Equal(t, api.FaultSourcePublic, apitest.Decode[api.FaultDetail](response).Source)
}

func TestRepeatWithin24HoursOfAnUnresolvedFaultIsAlreadyReported(t *testing.T) {
	for _, status := range []api.FaultStatus{"open", "ticketed"} {
		fixture := newFixture(t)
		existingID := fixture.createFaultWithStatus(status)
		fixture.AdvanceTime(24*time.Hour - time.Second)

		refusal := fixture.postFault(fixture.Clerk, api.CreateFaultRequest{}).RequireRefusal(http.StatusConflict, "already_reported")

		assert.Equal(t, existingID, *refusal.ExistingFaultID)
	}
}

func TestRepeatOfAResolvedFaultIsANewFault(t *testing.T) {
	for _, status := range []api.FaultStatus{"fixed", "cancelled"} {
		fixture := newFixture(t)
		fixture.createFaultWithStatus(status)

		assert.Equal(t, 2, fixture.Clerk.CreateFault(fixture.assetID, "OUT").Number)
	}
}

func TestRepeatAfter24HoursIsANewFault(t *testing.T) {
	fixture := newFixture(t)
	fixture.createFaultWithStatus("open")
	fixture.AdvanceTime(24 * time.Hour)

	assert.Equal(t, 2, fixture.Clerk.CreateFault(fixture.assetID, "OUT").Number)
}

func TestOneRepairClearsAFaultAndItsRepeat(t *testing.T) {
	fixture := newFixture(t)
	fixture.createFaultWithStatus("ticketed")
	fixture.AdvanceTime(25 * time.Hour)
	repeat := fixture.Clerk.CreateFault(fixture.assetID, "OUT")

	fixture.completeTicket(repeat.Ticket.ID)

	assert.Equal(t, api.AssetStatusOk, fixture.Clerk.FetchAsset(fixture.assetID).Status)
}

func TestFaultWithAnotherCodeDoesNotJoinTheTicket(t *testing.T) {
	fixture := newFixture(t)
	fixture.createFaultWithStatus("ticketed")

	assert.Equal(t, api.FaultStatusOpen, fixture.Clerk.CreateFault(fixture.assetID, "DOOR").Status)
}

func TestNoteOfARepeatedDuplicateIsAppendedOnce(t *testing.T) {
	fixture := newFixture(t)
	existingID := fixture.createFaultWithStatus("open")
	request := api.CreateFaultRequest{DeviceCreatedID: uuid.New(), AssetID: fixture.assetID, Note: new("Out since Monday")}

	for range 2 {
		fixture.Clerk.Post("/faults", request).RequireRefusal(http.StatusConflict, "already_reported")
	}

	notes := fixture.Clerk.FetchFault(existingID).Notes
	require.Len(t, notes, 1)
	assert.Equal(t, "Out since Monday", notes[0].Text)
	assert.Equal(t, fixture.Clerk.User.ID, notes[0].CreatedBy)
}

func TestNoteOfADuplicateAppearsOnTheOperativesTicket(t *testing.T) {
	fixture := newFixture(t)
	fixture.createFaultWithStatus("open")
	ticketID := fixture.raiseTicket()

	fixture.postFault(fixture.Clerk, api.CreateFaultRequest{Note: new("Behind the hedge")})

	ticket := apitest.Decode[api.Ticket](fixture.Operative.Get("/tickets/" + ticketID.String()))
	assert.Equal(t, "Behind the hedge", ticket.Faults[0].Notes[0].Text)
	assert.Equal(t, 2, ticket.Version)
}

func TestTwentyConcurrentIdenticalReportsCreateOneFault(t *testing.T) {
	fixture := newFixture(t)

	statuses := make([]int, 20)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = fixture.postFault(fixture.Operative, api.CreateFaultRequest{}).Code })
	}
	group.Wait()

	assert.ElementsMatch(t, append(slices.Repeat([]int{http.StatusConflict}, 19), http.StatusCreated), statuses)
	assert.Equal(t, []int{1}, listNumbers(fixture.listFaults("")))
}

func TestRepeatedRequestReturnsTheFirstFault(t *testing.T) {
	fixture := newFixture(t)
	request := api.CreateFaultRequest{DeviceCreatedID: uuid.New(), AssetID: fixture.assetID, Note: new("Dark")}

	first := apitest.Decode[api.FaultDetail](fixture.Clerk.Post("/faults", request))
	second := apitest.Decode[api.FaultDetail](fixture.Clerk.Post("/faults", request))

	assert.Equal(t, first, second)
}

func TestRepeatedFaultIDIsRefused(t *testing.T) {
	fixture := newFixture(t)
	id := fixture.createFaultWithStatus("cancelled")

	fixture.postFault(fixture.Clerk, api.CreateFaultRequest{ID: &id}).RequireRefusal(http.StatusConflict, "id_taken")
}

func TestReportOnADeletedAssetIsRefused(t *testing.T) {
	fixture := newFixture(t)
	fixture.Admin.Delete("/assets/" + fixture.assetID.String()).RequireSuccess()

	fixture.postFault(fixture.Clerk, api.CreateFaultRequest{}).RequireRefusal(http.StatusConflict, "asset_removed")
}

func TestClerkSeesTheNumberStatusAndDueDateOfTheRepair(t *testing.T) {
	fixture := newFixture(t)
	fixture.createFaultWithStatus("open")
	ticketID := fixture.raiseTicket()

	asset := fixture.Clerk.FetchAsset(fixture.assetID)

	expected := api.TicketReference{ID: ticketID, Number: 1, Status: "assigned", DueAt: time.Date(2027, time.January, 11, 12, 0, 0, 0, time.UTC)}
	assert.Equal(t, &expected, asset.UnresolvedFaults[0].Ticket)
	assert.Equal(t, []api.TicketReference{expected}, asset.OpenTickets)
}

func TestHistoryListsWorkTicketAndFaultNewestFirst(t *testing.T) {
	fixture := newFixture(t)
	fixture.createFaultWithStatus("fixed")

	history := fixture.Clerk.FetchAsset(fixture.assetID).History

	require.Len(t, history, 3)
	assert.Equal(t, "Repair", history[0].WorkRecord.WorkType)
	assert.Equal(t, api.TicketStatusCompleted, history[1].Ticket.Status)
	assert.Equal(t, api.FaultStatusFixed, history[2].Fault.Status)
}

func TestAnotherOrganisationsFaultIDsAreNotFound(t *testing.T) {
	fixture, other := newFixture(t), newFixture(t)
	faultID := other.createFaultWithStatus("open")

	for _, response := range []*apitest.Response{
		fixture.Admin.Get("/faults/" + faultID.String()),
		fixture.cancelFaults(faultID),
		other.postFault(fixture.Admin, api.CreateFaultRequest{}),
		fixture.postFault(fixture.Admin, api.CreateFaultRequest{FaultCodeID: new(other.GetFaultCodeID("OUT"))}),
	} {
		response.RequireRefusal(http.StatusNotFound, "not_found")
	}
}
