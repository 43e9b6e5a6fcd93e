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

// syncLateWork uploads a queued start and a 40 W lantern swap after the supervisor's action on the ticket.
func syncLateWork(t *testing.T, action string) fixture {
	t.Helper()
	f := newFixture(t)
	actions[action](f).RequireSuccess()
	f.AdvanceTime(time.Hour)
	response := f.Operative.SyncItems(
		f.NewSyncItem(api.SyncKindStartTicket, api.TicketActionPayload{TicketID: f.ticketID}),
		f.newCompletionItem(f.newLanternSwap(40)))
	require.Equal(t, api.SyncOutcomeApplied, response.Results[0].Outcome, action)
	require.Equal(t, api.SyncOutcomeApplied, response.Results[1].Outcome, action)
	return f
}

func TestLateWorkChangesComponents(t *testing.T) {
	for _, action := range []string{"assign", "unassign", "cancel", "complete"} {
		assert.Equal(t, []float64{40}, syncLateWork(t, action).fetchActiveWattages(), action)
	}
}

func TestLateWorkIsFlagged(t *testing.T) {
	for action, expectedReason := range map[string]api.ReviewReason{
		"assign": "former_assignee", "unassign": "former_assignee", "cancel": "ticket_cancelled", "complete": "already_completed",
	} {
		ticket := syncLateWork(t, action).fetchTicket()

		assert.Equal(t, &expectedReason, ticket.WorkRecords[0].ReviewReason, action)
		assert.True(t, ticket.NeedsReview, action)
	}
}

func TestLateWorkLeavesTheStatusesOfTheTicketAndItsFault(t *testing.T) {
	for action, expected := range map[string]struct {
		ticketStatus api.TicketStatus
		faultStatus  api.FaultStatus
	}{
		"assign":   {"assigned", "ticketed"},
		"unassign": {"new", "ticketed"},
		"cancel":   {"cancelled", "open"},
		"complete": {"completed", "fixed"},
	} {
		f := syncLateWork(t, action)

		assert.Equal(t, expected.ticketStatus, f.fetchTicket().Status, action)
		assert.Equal(t, expected.faultStatus, f.fetchFaultStatus(), action)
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
