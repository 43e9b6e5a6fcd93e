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

func TestTicketNamesTheTypeThatItsAssetsShare(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	ticketID := organisation.CreateAssignedTicket(organisation.InsertAssets(2, model.Asset{})...).ID

	assert.Equal(t, new(organisation.GetColumnTypeID()), organisation.Operative.FetchTicket(ticketID).AssetTypeID)
}

func TestTicketWithMixedAssetTypesNamesNoType(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	column := organisation.InsertAsset(model.Asset{})
	sign := organisation.InsertAsset(model.Asset{TypeID: organisation.InsertAssetType(model.AssetType{Name: "Sign"}).ID})

	assert.Nil(t, organisation.CreateAssignedTicket(column.ID, sign.ID).AssetTypeID)
}
