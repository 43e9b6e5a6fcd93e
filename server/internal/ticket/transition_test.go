package ticket_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

var actions = map[string]func(fixture) *apitest.Response{
	"assign":   fixture.reassignTicket,
	"unassign": func(f fixture) *apitest.Response { return f.patchTicket(apitest.JSON{"assignee_id": nil}) },
	"start":    func(f fixture) *apitest.Response { return f.Supervisor.StartTicket(f.ticketID) },
	"cancel":   func(f fixture) *apitest.Response { return f.Supervisor.CancelTicket(f.ticketID) },
	"complete": func(f fixture) *apitest.Response {
		return f.Supervisor.CompleteTicket(f.ticketID, apitest.NewRepair(f.assetID))
	},
	"unstart": func(f fixture) *apitest.Response {
		item := f.NewSyncItem(api.SyncKindUnstartTicket, api.TicketActionPayload{TicketID: f.ticketID})
		return f.Supervisor.Post("/sync", api.SyncRequest{Items: []api.SyncItem{item}})
	},
}

func TestStatusTransitions(t *testing.T) {
	const refused = "refused"
	setupActions := map[string]string{"new": "unassign", "assigned": "unstart", "in_progress": "start", "completed": "complete", "cancelled": "cancel"}
	actionNames := []string{"assign", "unassign", "start", "unstart", "complete", "cancel"}
	expectedStatuses := map[string][]string{
		"new":         {"assigned", "new", "in_progress", "new", "completed", "cancelled"},
		"assigned":    {"assigned", "new", "in_progress", "assigned", "completed", "cancelled"},
		"in_progress": {"assigned", "new", "in_progress", "assigned", "completed", "cancelled"},
		"completed":   {refused, refused, refused, "completed", "completed", refused},
		"cancelled":   {refused, refused, refused, "cancelled", "cancelled", refused},
	}
	for initialStatus, row := range expectedStatuses {
		for index, expectedStatus := range row {
			t.Run(initialStatus+"/"+actionNames[index], func(t *testing.T) {
				f := newFixture(t)
				actions[setupActions[initialStatus]](f).RequireSuccess()

				response := actions[actionNames[index]](f)

				if expectedStatus == refused {
					response.RequireRefusal(http.StatusConflict, "ticket_closed")
					assert.EqualValues(t, initialStatus, f.fetchTicket().Status)
				} else {
					response.RequireSuccess()
					assert.EqualValues(t, expectedStatus, f.fetchTicket().Status)
				}
			})
		}
	}
}

func TestStartingATicketPutsItsAssetInWork(t *testing.T) {
	f := newFixture(t)

	f.Operative.StartTicket(f.ticketID).RequireSuccess()

	assert.Equal(t, api.AssetStatusInWork, f.fetchAssetStatus())
}

func TestStartingANewTicketAssignsItToTheCaller(t *testing.T) {
	f := newFixture(t)
	f.patchTicket(apitest.JSON{"assignee_id": nil}).RequireSuccess()

	ticket := apitest.Decode[api.Ticket](f.Supervisor.StartTicket(f.ticketID))

	assert.Equal(t, &f.Supervisor.User.ID, ticket.AssigneeID)
}

func TestReassigningAStartedTicketMakesItsAssetFaultyAgain(t *testing.T) {
	f := newFixture(t)
	f.Operative.StartTicket(f.ticketID).RequireSuccess()

	f.reassignTicket().RequireSuccess()

	assert.Equal(t, api.AssetStatusFaulty, f.fetchAssetStatus())
}

func TestAssigningAStartedTicketToItsAssigneeKeepsItInProgress(t *testing.T) {
	f := newFixture(t)
	f.Operative.StartTicket(f.ticketID).RequireSuccess()

	ticket := apitest.Decode[api.Ticket](f.patchTicket(apitest.JSON{"assignee_id": f.Operative.User.ID}))

	assert.Equal(t, api.TicketStatusInProgress, ticket.Status)
}

func TestClerkCannotBeAssigned(t *testing.T) {
	f := newFixture(t)

	f.patchTicket(apitest.JSON{"assignee_id": f.Clerk.User.ID}).RequireRefusal(http.StatusConflict, "assignee_unavailable")
}

func TestDeactivatedUserCannotBeAssigned(t *testing.T) {
	f := newFixture(t)
	operative := f.NewClient(api.RoleOperative)
	f.DeactivateUser(operative)

	f.patchTicket(apitest.JSON{"assignee_id": operative.User.ID}).RequireRefusal(http.StatusConflict, "assignee_unavailable")
}

func TestNewPriorityCountsFromTheTicketsCreation(t *testing.T) {
	f := newFixture(t)
	f.AdvanceTime(time.Hour)

	ticket := apitest.Decode[api.Ticket](f.patchTicket(apitest.JSON{"priority": "p1"}))

	assert.Equal(t, time.Date(2027, 1, 8, 14, 0, 0, 0, time.UTC), ticket.DueAt)
}

func TestCancellingATicketReopensItsFault(t *testing.T) {
	f := newFixture(t)

	ticket := apitest.Decode[api.Ticket](f.Supervisor.Post("/tickets/"+f.ticketID.String()+"/cancel", apitest.JSON{"reason": "No access"}))

	assert.Equal(t, new("No access"), ticket.CancelReason)
	assert.Equal(t, api.FaultStatusOpen, f.fetchFaultStatus())
}

func TestOperativeCannotUseAnotherOperativesTicket(t *testing.T) {
	f := newFixture(t)
	other := f.NewClient(api.RoleOperative)

	other.Get("/tickets/"+f.ticketID.String()).RequireRefusal(http.StatusForbidden, "not_permitted")
	other.StartTicket(f.ticketID).RequireRefusal(http.StatusForbidden, "not_permitted")
	other.CompleteTicket(f.ticketID, apitest.NewRepair(f.assetID)).RequireRefusal(http.StatusForbidden, "not_permitted")
}
