package ticket_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func TestCompletingWorkReplacesTheLanternAndClearsTheFault(t *testing.T) {
	f := newFixture(t)
	f.Operative.StartTicket(f.ticketID).RequireSuccess()
	f.AdvanceTime(time.Hour)

	f.Operative.CompleteTicket(f.ticketID, f.newLanternSwap(40)).RequireSuccess()

	assert.Equal(t, api.AssetStatusOk, f.fetchAssetStatus())
	assert.Equal(t, []float64{40}, f.fetchActiveWattages())
	assert.Equal(t, new(time.Date(2027, 1, 8, 13, 0, 0, 0, time.UTC)), f.Clerk.FetchFault(f.faultID).FixedAt)
}

func TestAssetStaysFaultyWhileAnotherFaultIsOpen(t *testing.T) {
	f := newFixture(t)
	f.Operative.CreateFault(f.assetID, "DOOR")

	f.Operative.CompleteTicket(f.ticketID, apitest.NewRepair(f.assetID)).RequireSuccess()

	assert.Equal(t, api.AssetStatusFaulty, f.fetchAssetStatus())
}

func TestReturnVisitCompletesTheTicketAndReopensTheFault(t *testing.T) {
	f := newFixture(t)
	record := apitest.NewRepair(f.assetID)
	record.NeedsReturnVisit = new(true)

	ticket := apitest.Decode[api.Ticket](f.Operative.CompleteTicket(f.ticketID, record))

	assert.Equal(t, api.TicketStatusCompleted, ticket.Status)
	assert.Equal(t, api.FaultStatusOpen, f.fetchFaultStatus())
	assert.Equal(t, api.AssetStatusFaulty, f.fetchAssetStatus())
}

// newPartlyDoneTicket returns a ticket for two faulty assets, of which the first is repaired.
func newPartlyDoneTicket(organisation *apitest.Organisation) api.Ticket {
	assetIDs := organisation.InsertAssets(2, model.Asset{})
	organisation.Operative.CreateFault(assetIDs[0], "OUT")
	organisation.Operative.CreateFault(assetIDs[1], "OUT")
	ticketID := organisation.CreateAssignedTicket(assetIDs...).ID
	return apitest.Decode[api.Ticket](organisation.Operative.CompleteTicket(ticketID, apitest.NewRepair(assetIDs[0])))
}

func TestAssetThatIsLeftOutStaysOutstanding(t *testing.T) {
	ticket := newPartlyDoneTicket(apitest.NewOrganisation(t))

	assert.Equal(t, api.TicketStatusInProgress, ticket.Status)
	assert.Equal(t, 1, ticket.DoneCount)
	assert.Equal(t, api.AssetStatusOk, ticket.Assets[0].Status)
	assert.Equal(t, api.AssetStatusInWork, ticket.Assets[1].Status)
}

func TestTicketCompletesWithItsLastAsset(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	ticket := newPartlyDoneTicket(organisation)

	ticket = apitest.Decode[api.Ticket](organisation.Operative.CompleteTicket(ticket.ID, apitest.NewRepair(ticket.AssetIDs[1])))

	assert.Equal(t, api.TicketStatusCompleted, ticket.Status)
	assert.False(t, ticket.NeedsReview)
}

func TestCancellingAPartlyDoneTicketReopensOnlyTheUnfixedFault(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	ticket := apitest.Decode[api.Ticket](organisation.Supervisor.CancelTicket(newPartlyDoneTicket(organisation).ID))

	assert.Equal(t, api.FaultStatusFixed, ticket.Faults[0].Status)
	assert.Equal(t, api.FaultStatusOpen, ticket.Faults[1].Status)
}

func TestWorkRecordKeepsItsReadings(t *testing.T) {
	f := newFixture(t)
	record := apitest.NewRepair(f.assetID)
	record.Readings = []api.Reading{{Name: "Voltage", Value: 231.5, Unit: "V"}}

	ticket := apitest.Decode[api.Ticket](f.Operative.CompleteTicket(f.ticketID, record))

	assert.Equal(t, []api.Reading{{Name: "Voltage", Value: 231.5, Unit: "V"}}, ticket.WorkRecords[0].Readings)
}

func TestWorkUpdatesTheAssetsCustomFields(t *testing.T) {
	f := newFixture(t)
	f.InsertField(model.FieldDefinition{Key: "last_tested", Kind: api.FieldKindDate})
	record := apitest.NewRepair(f.assetID)
	record.Custom = api.FieldValues{"last_tested": "2027-01-08"}

	f.Operative.CompleteTicket(f.ticketID, record).RequireSuccess()

	assert.Equal(t, api.FieldValues{"last_tested": "2027-01-08"}, f.Clerk.FetchAsset(f.assetID).Custom)
}

func TestRefusedWorkChangesNothing(t *testing.T) {
	f := newFixture(t)
	f.InsertField(model.FieldDefinition{Key: "last_tested", Kind: api.FieldKindDate})
	record := f.newLanternSwap(40)
	record.Custom = api.FieldValues{"last_tested": "yesterday"}

	f.Operative.CompleteTicket(f.ticketID, record).RequireInvalidField("custom.last_tested")

	assert.Equal(t, []float64{70}, f.fetchActiveWattages())
	assert.Empty(t, f.fetchTicket().WorkRecords)
}

func TestWorkOnAnAssetThatIsNotOnTheTicketIsRefused(t *testing.T) {
	f := newFixture(t)

	f.Operative.CompleteTicket(f.ticketID, apitest.NewRepair(f.InsertAsset(model.Asset{}).ID)).RequireInvalidField("work_records.0.asset_id")
}

func TestTwoRecordsForOneAssetAreRefused(t *testing.T) {
	f := newFixture(t)

	f.Operative.CompleteTicket(f.ticketID, apitest.NewRepair(f.assetID), apitest.NewRepair(f.assetID)).RequireInvalidField("work_records.1.asset_id")
}

func TestIDOfAnotherWorkRecordIsRefused(t *testing.T) {
	f := newFixture(t)
	record := apitest.NewRepair(f.assetID)
	record.ID = f.CreateWorkRecord().ID

	f.Operative.CompleteTicket(f.ticketID, record).RequireRefusal(http.StatusConflict, "id_taken")
}

func TestResendingAfterALostReplyAppliesTheWorkOnce(t *testing.T) {
	f := newFixture(t)
	item := f.newCompletionItem(f.newLanternSwap(40))
	f.Operative.SyncItems(item)

	response := f.Operative.SyncItems(item)

	assert.Equal(t, api.SyncOutcomeApplied, response.Results[0].Outcome)
	assert.Len(t, f.fetchTicket().WorkRecords, 1)
	assert.Len(t, f.Clerk.FetchAsset(f.assetID).Components, 2)
}

func TestRetryWithANewDeviceCreatedIDAppliesTheWorkOnce(t *testing.T) {
	f := newFixture(t)
	record := f.newLanternSwap(40)
	f.Operative.CompleteTicket(f.ticketID, record).RequireSuccess()

	ticket := apitest.Decode[api.Ticket](f.Operative.CompleteTicket(f.ticketID, record))

	assert.Len(t, ticket.WorkRecords, 1)
	assert.False(t, ticket.NeedsReview)
}

func TestSlowDeviceClockDoesNotFixAFaultBeforeItWasRaised(t *testing.T) {
	f := newFixture(t)
	item := f.newCompletionItem(apitest.NewRepair(f.assetID))
	item.OccurredAt = apitest.StartTime.Add(-time.Hour)

	f.Operative.SyncItems(item)

	assert.Equal(t, &apitest.StartTime, f.Clerk.FetchFault(f.faultID).FixedAt)
}
