package ticket_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func TestFaultCodesOfATicketOmitACancelledFault(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetID := organisation.InsertAsset(model.Asset{}).ID
	cancelledFault, remainingFault := organisation.Clerk.CreateFault(assetID, "DOOR"), organisation.Clerk.CreateFault(assetID, "OUT")
	ticketID := organisation.CreateAssignedTicket(assetID).ID

	organisation.Supervisor.Post("/faults/cancel", api.CancelFaultsRequest{FaultIDs: []uuid.UUID{cancelledFault.ID}, Reason: "Wrong column"}).RequireSuccess()

	assert.Equal(t, []uuid.UUID{remainingFault.FaultCodeID}, organisation.Operative.FetchTicket(ticketID).FaultCodeIDs)
}
