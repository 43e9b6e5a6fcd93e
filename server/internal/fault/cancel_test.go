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
		f := newFixture(t)
		id := f.createFaultWithStatus(status)

		f.cancelFaults(id).RequireSuccess()

		fault := f.Clerk.FetchFault(id)
		assert.Equal(t, api.FaultStatusCancelled, fault.Status)
		assert.Equal(t, "Private light", *fault.CancelReason)
		assert.Equal(t, api.AssetStatusOk, fault.Asset.Status)
	}
}

func TestOneResolvedFaultRefusesTheWholeCancellation(t *testing.T) {
	for _, status := range []api.FaultStatus{"fixed", "cancelled"} {
		f := newFixture(t)
		resolvedID := f.createFaultWithStatus(status)
		openID := f.createFaultWithStatus("open")

		f.cancelFaults(openID, resolvedID).RequireRefusal(http.StatusConflict, "fault_resolved")

		assert.Equal(t, api.FaultStatusOpen, f.Clerk.FetchFault(openID).Status)
	}
}

func TestFaultOfACableFaultCannotBeCancelled(t *testing.T) {
	f := newFixture(t)
	f.createCableFault(f.InsertAssets(2, model.Asset{}))

	f.cancelFaults(f.listFaults("").Items[0].ID).RequireRefusal(http.StatusConflict, "fault_in_cable_fault")
}

func TestUndoLeavesAnOwnUnticketedFaultCancelled(t *testing.T) {
	for _, status := range []api.FaultStatus{"open", "cancelled"} {
		f := newFixture(t)
		id := f.createFaultWithStatus(status)

		assert.Equal(t, api.SyncOutcomeApplied, undoFault(f.Operative, id).Outcome)
		assert.Equal(t, api.FaultStatusCancelled, f.Clerk.FetchFault(id).Status)
	}
}

func TestUndoIsRejectedOnceAFaultIsTicketedOrFixed(t *testing.T) {
	for status, expectedCode := range map[api.FaultStatus]string{"ticketed": "fault_ticketed", "fixed": "fault_resolved"} {
		f := newFixture(t)

		assert.Equal(t, expectedCode, undoFault(f.Operative, f.createFaultWithStatus(status)).Error.Code)
	}
}

func TestUndoOfAnotherUsersFaultIsRejected(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "not_permitted", undoFault(f.Clerk, f.createFaultWithStatus("open")).Error.Code)
}

func TestUndoOfADuplicateLeavesTheExistingFaultOpen(t *testing.T) {
	f := newFixture(t)
	existingID, duplicateID := f.createFaultWithStatus("open"), uuid.New()
	f.postFault(f.Operative, api.CreateFaultRequest{ID: &duplicateID})

	assert.Equal(t, api.SyncOutcomeApplied, undoFault(f.Operative, duplicateID).Outcome)
	assert.Equal(t, api.FaultStatusOpen, f.Clerk.FetchFault(existingID).Status)
}
