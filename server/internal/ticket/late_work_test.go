package ticket_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func TestLateWorkChangesComponentsAndIsFlaggedButLeavesFaultAndTicketAlone(t *testing.T) {
	cases := []struct {
		action               string
		expectedReason       api.ReviewReason
		expectedTicketStatus api.TicketStatus
		expectedFaultStatus  api.FaultStatus
	}{
		{"assign", api.ReviewReasonFormerAssignee, api.TicketStatusAssigned, api.FaultStatusTicketed},
		{"unassign", api.ReviewReasonFormerAssignee, api.TicketStatusNew, api.FaultStatusTicketed},
		{"cancel", api.ReviewReasonTicketCancelled, api.TicketStatusCancelled, api.FaultStatusOpen},
		{"complete", api.ReviewReasonAlreadyCompleted, api.TicketStatusCompleted, api.FaultStatusFixed},
	}
	for _, testCase := range cases {
		t.Run(testCase.action, func(t *testing.T) {
			f := newFixture(t)
			actions[testCase.action](f).RequireSuccess()
			f.AdvanceTime(time.Hour)

			response := f.Operative.SyncItems(
				f.NewSyncItem(api.SyncKindStartTicket, api.TicketActionPayload{TicketID: f.ticketID}),
				f.newCompletionItem(f.newLanternSwap(40)))

			assert.Equal(t, api.SyncOutcomeApplied, response.Results[0].Outcome)
			assert.Equal(t, api.SyncOutcomeApplied, response.Results[1].Outcome)
			assert.Equal(t, []float64{40}, f.fetchActiveWattages())
			assert.Equal(t, testCase.expectedFaultStatus, f.fetchFaultStatus())
			ticket := f.fetchTicket()
			assert.Equal(t, testCase.expectedTicketStatus, ticket.Status)
			assert.Equal(t, &testCase.expectedReason, ticket.WorkRecords[0].ReviewReason)
			assert.True(t, ticket.NeedsReview)
		})
	}
}

func TestLateWorkOnAnAssetThatWasSinceDeletedIsKept(t *testing.T) {
	f := newFixture(t)
	f.Supervisor.CancelTicket(f.ticketID).RequireSuccess()
	f.Admin.Delete("/assets/" + f.assetID.String()).RequireSuccess()

	f.Operative.SyncItems(f.newCompletionItem(f.newLanternSwap(40)))

	assert.Len(t, f.fetchTicket().WorkRecords, 1)
	assert.Equal(t, api.AssetStatusRemoved, f.fetchAssetStatus())
}

func TestDeactivatedUsersWorkCompletesTheTicketAndIsFlagged(t *testing.T) {
	f := newFixture(t)
	f.DeactivateUser(f.Operative)

	f.Operative.Post("/sync", api.SyncRequest{Items: []api.SyncItem{f.newCompletionItem(f.newLanternSwap(40))}}).
		RequireRefusal(http.StatusUnauthorized, "user_deactivated")

	ticket := f.fetchTicket()
	assert.Equal(t, api.TicketStatusCompleted, ticket.Status)
	assert.Equal(t, new(api.ReviewReasonUserDeactivated), ticket.WorkRecords[0].ReviewReason)
	assert.True(t, ticket.NeedsReview)
}

func TestEarlierReplacementThatArrivesLastIsFlaggedAndNotActive(t *testing.T) {
	f := newFixture(t)
	queuedItem := f.newCompletionItem(f.newLanternSwap(40))
	f.AdvanceTime(time.Hour)
	f.Supervisor.Patch("/assets/"+f.assetID.String(), api.AssetPatch{ComponentChanges: f.newLanternSwap(55).ComponentChanges}).RequireSuccess()

	f.Operative.SyncItems(queuedItem)

	assert.Equal(t, []float64{55}, f.fetchActiveWattages())
	assert.Equal(t, new(api.ReviewReasonComponentAlreadyReplaced), f.fetchTicket().WorkRecords[0].ReviewReason)
}

func TestRepeatThatWasReportedAfterAnOfflineRepairStaysOpen(t *testing.T) {
	f := newFixture(t)
	queuedItem := f.newCompletionItem(apitest.NewRepair(f.assetID))
	f.AdvanceTime(25 * time.Hour)
	repeat := f.Clerk.CreateFault(f.assetID, "OUT")

	f.Operative.SyncItems(queuedItem)

	assert.Equal(t, api.FaultStatusFixed, f.fetchFaultStatus())
	assert.Equal(t, api.FaultStatusOpen, f.Clerk.FetchFault(repeat.ID).Status)
}

func TestReviewFlagOfAClosedTicketCanBeCleared(t *testing.T) {
	f := newFixture(t)
	f.Supervisor.CancelTicket(f.ticketID).RequireSuccess()
	f.Operative.SyncItems(f.newCompletionItem(apitest.NewRepair(f.assetID)))

	assert.False(t, apitest.Decode[api.Ticket](f.patchTicket(apitest.JSON{"needs_review": false})).NeedsReview)
}

func TestQueuedWorkWithAValueThatNoLongerFitsItsFieldCountsAndIsFlagged(t *testing.T) {
	f := newFixture(t)
	f.InsertField(model.FieldDefinition{Key: "last_tested", Kind: api.FieldKindDate})
	record := f.newLanternSwap(40)
	record.Custom = api.FieldValues{"last_tested": "yesterday"}

	f.Operative.SyncItems(f.newCompletionItem(record))

	require.Equal(t, []float64{40}, f.fetchActiveWattages())
	assert.Equal(t, api.FaultStatusFixed, f.fetchFaultStatus())
	assert.Equal(t, new(api.ReviewReasonValueNotApplied), f.fetchTicket().WorkRecords[0].ReviewReason)
}
