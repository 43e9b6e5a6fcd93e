package ticket_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

// newQueuedOwnRepair returns a faulty, unticketed asset and the items that "Fix now" queues for it.
func newQueuedOwnRepair(t *testing.T) (fixture, []api.SyncItem) {
	t.Helper()
	f := fixture{Organisation: apitest.NewOrganisation(t), ticketID: uuid.New()}
	f.assetID = f.InsertAsset(model.Asset{}).ID
	f.faultID = f.Clerk.CreateFault(f.assetID, "OUT").ID
	return f, []api.SyncItem{
		f.NewSyncItem(api.SyncKindCreateOwnTicket, api.CreateOwnTicketPayload{ID: f.ticketID, AssetID: f.assetID}),
		f.NewSyncItem(api.SyncKindStartTicket, api.TicketActionPayload{TicketID: f.ticketID}),
		f.newCompletionItem(apitest.NewRepair(f.assetID)),
	}
}

func TestOperativeFixesAFaultOnTheirOwnTicket(t *testing.T) {
	f, items := newQueuedOwnRepair(t)

	ticket := f.Operative.SyncItems(items...).Tickets[0]

	assert.Equal(t, api.TicketStatusCompleted, ticket.Status)
	assert.Equal(t, api.PriorityP2, ticket.Priority)
	assert.False(t, ticket.NeedsReview)
	assert.Equal(t, api.AssetStatusOk, f.fetchAssetStatus())
}

func TestOwnTicketIsFlaggedWhenAnotherTicketTookTheFaultMeanwhile(t *testing.T) {
	f, items := newQueuedOwnRepair(t)
	otherTicket := f.Supervisor.CreateGroupedTicket(api.CreateTicketsRequest{AssetIDs: []uuid.UUID{f.assetID}})

	f.Operative.SyncItems(items...)

	assert.Equal(t, new(api.ReviewReasonAlreadyTicketed), f.fetchTicket().WorkRecords[0].ReviewReason)
	assert.Equal(t, otherTicket.ID, f.Clerk.FetchFault(f.faultID).Ticket.ID)
}

func TestOwnTicketLeavesAFaultThatWasRaisedAfterIt(t *testing.T) {
	f, items := newQueuedOwnRepair(t)
	f.AdvanceTime(time.Hour)
	laterFault := f.Clerk.CreateFault(f.assetID, "DOOR")

	f.Operative.SyncItems(items...)

	assert.Equal(t, []uuid.UUID{f.faultID}, f.fetchTicket().FaultIDs)
	assert.Equal(t, api.FaultStatusOpen, f.Clerk.FetchFault(laterFault.ID).Status)
}

func TestRetriedOwnTicketIsCreatedOnce(t *testing.T) {
	f, items := newQueuedOwnRepair(t)
	f.Operative.SyncItems(items[0])

	result := f.Operative.SyncWrite(api.SyncKindCreateOwnTicket, items[0].Payload)

	assert.Equal(t, api.SyncOutcomeApplied, result.Outcome)
	assert.Equal(t, []int{1}, listNumbers(f.Supervisor, ""))
}

func TestOwnTicketWithTheIDOfAnotherTicketIsRejected(t *testing.T) {
	f := newFixture(t)

	result := f.Operative.SyncWrite(api.SyncKindCreateOwnTicket, api.CreateOwnTicketPayload{ID: f.ticketID, AssetID: f.assetID})

	assert.Equal(t, "id_taken", result.Error.Code)
}

func TestOwnWorkOnAnAssetThatWasSinceDeletedIsKeptAndFlagged(t *testing.T) {
	f, items := newQueuedOwnRepair(t)
	f.Admin.Delete("/assets/" + f.assetID.String()).RequireSuccess()

	f.Operative.SyncItems(items...)

	assert.Equal(t, new(api.ReviewReasonAssetRemoved), f.fetchTicket().WorkRecords[0].ReviewReason)
}

func TestStartingATicketWithTheNilIDLeavesOtherTicketsAlone(t *testing.T) {
	f := newFixture(t)
	f.Operative.SyncWrite(api.SyncKindCreateOwnTicket, api.CreateOwnTicketPayload{ID: uuid.Nil, AssetID: f.InsertAsset(model.Asset{}).ID})

	f.Operative.StartTicket(uuid.Nil).RequireSuccess()

	assert.Equal(t, api.TicketStatusAssigned, f.fetchTicket().Status)
}
