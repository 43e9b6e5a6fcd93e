package fault_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func undoFault(client *apitest.Client, id uuid.UUID) api.SyncResult {
	return client.SyncWrite("cancel_fault", api.CancelFaultPayload{FaultID: id})
}

func TestSupervisorCancelsAnUnresolvedFault(t *testing.T) {
	for _, status := range []api.FaultStatus{"open", "ticketed"} {
		fixture := newFixture(t)
		id := fixture.createFaultWithStatus(status)

		fixture.cancelFaults(id).RequireSuccess()

		fault := fixture.Clerk.FetchFault(id)
		assert.Equal(t, api.FaultStatusCancelled, fault.Status)
		assert.Equal(t, "Private light", *fault.CancelReason)
		assert.Equal(t, api.AssetStatusOk, fault.Asset.Status)
	}
}

func TestOneResolvedFaultRefusesTheWholeCancellation(t *testing.T) {
	for _, status := range []api.FaultStatus{"fixed", "cancelled"} {
		fixture := newFixture(t)
		resolvedID := fixture.createFaultWithStatus(status)
		openID := fixture.createFaultWithStatus("open")

		fixture.cancelFaults(openID, resolvedID).RequireRefusal(http.StatusConflict, "fault_resolved")

		assert.Equal(t, api.FaultStatusOpen, fixture.Clerk.FetchFault(openID).Status)
	}
}

func TestFaultOfACableFaultCannotBeCancelled(t *testing.T) {
	fixture := newFixture(t)
	fixture.createCableFault(fixture.InsertAssets(2, model.Asset{}))

	fixture.cancelFaults(fixture.listFaults("").Items[0].ID).RequireRefusal(http.StatusConflict, "fault_in_cable_fault")
}

func TestUndoLeavesAnOwnUnticketedFaultCancelled(t *testing.T) {
	for _, status := range []api.FaultStatus{"open", "cancelled"} {
		fixture := newFixture(t)
		id := fixture.createFaultWithStatus(status)

		assert.Equal(t, api.SyncOutcomeApplied, undoFault(fixture.Operative, id).Outcome)
		assert.Equal(t, api.FaultStatusCancelled, fixture.Clerk.FetchFault(id).Status)
	}
}

func TestUndoIsRejectedOnceAFaultIsTicketedOrFixed(t *testing.T) {
	for status, expectedCode := range map[api.FaultStatus]string{"ticketed": "fault_ticketed", "fixed": "fault_resolved"} {
		fixture := newFixture(t)

		assert.Equal(t, expectedCode, undoFault(fixture.Operative, fixture.createFaultWithStatus(status)).Error.Code)
	}
}

func TestUndoOfAnotherUsersFaultIsRejected(t *testing.T) {
	fixture := newFixture(t)

	assert.Equal(t, "not_permitted", undoFault(fixture.Clerk, fixture.createFaultWithStatus("open")).Error.Code)
}

func TestUndoOfADuplicateLeavesTheExistingFaultOpen(t *testing.T) {
	fixture := newFixture(t)
	existingID, duplicateID := fixture.createFaultWithStatus("open"), uuid.New()
	fixture.postFault(fixture.Operative, api.CreateFaultRequest{ID: &duplicateID})

	assert.Equal(t, api.SyncOutcomeApplied, undoFault(fixture.Operative, duplicateID).Outcome)
	assert.Equal(t, api.FaultStatusOpen, fixture.Clerk.FetchFault(existingID).Status)
}
