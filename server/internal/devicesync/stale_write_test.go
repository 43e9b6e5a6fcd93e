package devicesync_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
	"lampwright/server/internal/settings"
)

func syncCustomValues(organisation *apitest.Organisation, values api.FieldValues) api.Asset {
	payload := api.UpdateAssetPayload{AssetID: organisation.InsertAsset(model.Asset{}).ID, Custom: values}
	return organisation.Operative.SyncItems(organisation.NewSyncItem("update_asset", payload)).Assets[0]
}

func TestQueuedReportMayUseAHiddenFaultCode(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	payload := api.CreateFaultPayload{AssetID: organisation.InsertAsset(model.Asset{}).ID, FaultCodeID: new(organisation.GetFaultCodeID("DIM"))}
	organisation.Admin.Patch("/fault-codes/"+payload.FaultCodeID.String(), apitest.JSON{"hidden": true}).RequireSuccess()

	assert.Equal(t, api.SyncOutcomeApplied, organisation.Operative.SyncWrite("create_fault", payload).Outcome)
}

func TestQueuedAssetMayLackAFieldThatBecameRequired(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertField(model.FieldDefinition{Key: "owner", Required: true})
	payload := api.CreateAssetRequest{TypeID: organisation.GetColumnTypeID(), Reference: "N1"}

	assert.Equal(t, api.SyncOutcomeApplied, organisation.Operative.SyncWrite("create_asset", payload).Outcome)
}

func TestQueuedAssetMayNameADeletedPillar(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	pillarType := organisation.InsertAssetType(model.AssetType{Name: "Pillar", IsFeederPillar: true})
	pillar := organisation.InsertAsset(model.Asset{TypeID: pillarType.ID, RemovedAt: &apitest.StartTime})
	payload := api.CreateAssetRequest{TypeID: organisation.GetColumnTypeID(), Reference: "N1", CircuitID: &pillar.ID}

	assert.Equal(t, api.SyncOutcomeApplied, organisation.Operative.SyncWrite("create_asset", payload).Outcome)
}

func TestQueuedEditMaySetAHiddenField(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertField(model.FieldDefinition{Key: "owner", Hidden: true})

	assert.Equal(t, api.FieldValues{"owner": "Council"}, syncCustomValues(organisation, api.FieldValues{"owner": "Council"}).Custom)
}

func TestQueuedEditMayChooseARemovedOption(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	field := organisation.InsertField(model.FieldDefinition{Key: "material", Kind: "choice", Options: []string{"Steel", "Wood"}})
	organisation.Admin.Patch("/fields/"+field.ID.String(), api.FieldPatch{Options: []string{"Steel"}}).RequireSuccess()

	assert.Equal(t, api.FieldValues{"material": "Wood"}, syncCustomValues(organisation, api.FieldValues{"material": "Wood"}).Custom)
}

func TestQueuedValueOfADeletedFieldIsKeptInHistory(t *testing.T) {
	asset := syncCustomValues(apitest.NewOrganisation(t), api.FieldValues{"owner": "Council"})

	assert.Empty(t, asset.Custom)
	assert.Equal(t, &api.FieldChange{FieldKey: "owner", After: "Council", Source: "edit", ReviewReason: new(api.ReviewReasonValueNotApplied)}, asset.History[0].Change)
}

func TestQueuedValueThatNoLongerFitsItsFieldLeavesTheStoredValue(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertField(model.FieldDefinition{Key: "height", Kind: "number"})
	organisation.InsertField(model.FieldDefinition{Key: "owner"})
	assetID := organisation.InsertAsset(model.Asset{Custom: api.FieldValues{"height": 6}}).ID

	organisation.Operative.SyncWrite("update_asset", api.UpdateAssetPayload{AssetID: assetID, Custom: api.FieldValues{"height": "tall", "owner": "Council"}})

	assert.Equal(t, api.FieldValues{"height": 6.0, "owner": "Council"}, organisation.Clerk.FetchAsset(assetID).Custom)
}

func TestQueuedAssetKeepsInHistoryAValueThatNoLongerFitsItsField(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	field := organisation.InsertField(model.FieldDefinition{Key: "height", Kind: "number"})
	payload := api.CreateAssetRequest{TypeID: field.AssetTypeID, Reference: "N1", Custom: api.FieldValues{"height": "tall"}}

	assets := organisation.Operative.SyncItems(organisation.NewSyncItem("create_asset", payload)).Assets

	require.Len(t, assets, 1)
	assert.Equal(t, "tall", assets[0].History[0].Change.After)
}

func TestQueuedReplacementOnADeletedAssetIsKept(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	original := organisation.InsertComponent(model.Component{AssetID: organisation.InsertAsset(model.Asset{}).ID, Make: "original"})
	organisation.Admin.Delete("/assets/" + original.AssetID.String()).RequireSuccess()

	organisation.Operative.SyncItems(newReplacementItem(organisation, original, api.ComponentInput{Make: new("successor")}, 1))

	asset := organisation.Clerk.FetchAsset(original.AssetID)
	assert.Equal(t, map[string]bool{"original": false, "successor": true}, getIsActiveByMake(asset))
	assert.Equal(t, api.AssetStatusRemoved, asset.Status)
}

func TestLastEditToArriveWins(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetID := organisation.InsertAsset(model.Asset{}).ID
	earlierEdit := organisation.NewSyncItem("update_asset", api.UpdateAssetPayload{AssetID: assetID, Street: new("York Way")})
	organisation.AdvanceTime(time.Hour)
	organisation.Admin.Patch("/assets/"+assetID.String(), apitest.JSON{"street": "Mill Lane"}).RequireSuccess()

	assert.Equal(t, "York Way", organisation.Operative.SyncItems(earlierEdit).Assets[0].Street)
}

func newReplacementItem(organisation *apitest.Organisation, removed model.Component, added api.ComponentInput, hoursAgo time.Duration) api.SyncItem {
	added.Kind = "Lantern"
	item := organisation.NewSyncItem("update_asset", api.UpdateAssetPayload{
		AssetID:          removed.AssetID,
		ComponentChanges: []api.ComponentChange{{RemovedComponentID: &removed.ID, NewComponent: &added}},
	})
	item.OccurredAt = item.OccurredAt.Add(-hoursAgo * time.Hour)
	return item
}

func getIsActiveByMake(asset api.Asset) map[string]bool {
	isActiveByMake := map[string]bool{}
	for _, component := range asset.Components {
		isActiveByMake[component.Make] = component.RemovedOn == nil
	}
	return isActiveByMake
}

func TestLaterOfTwoReplacementsStaysActiveWhicheverArrivesFirst(t *testing.T) {
	for _, arrivalOrder := range [][2]int{{0, 1}, {1, 0}} {
		organisation := apitest.NewOrganisation(t)
		original := organisation.InsertComponent(model.Component{AssetID: organisation.InsertAsset(model.Asset{}).ID, Make: "original"})
		items := []api.SyncItem{
			newReplacementItem(organisation, original, api.ComponentInput{Make: new("earlier")}, 2),
			newReplacementItem(organisation, original, api.ComponentInput{Make: new("later")}, 1),
		}

		asset := organisation.Operative.SyncItems(items[arrivalOrder[0]], items[arrivalOrder[1]]).Assets[0]

		assert.Equal(t, map[string]bool{"original": false, "earlier": false, "later": true}, getIsActiveByMake(asset))
	}
}

func TestReplacingASupersededSuccessorLeavesOneActiveComponent(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	original := organisation.InsertComponent(model.Component{AssetID: organisation.InsertAsset(model.Asset{}).ID, Make: "original"})
	first := model.Component{ID: uuid.New(), AssetID: original.AssetID}

	asset := organisation.Operative.SyncItems(
		newReplacementItem(organisation, original, api.ComponentInput{Make: new("second")}, 2),
		newReplacementItem(organisation, original, api.ComponentInput{Make: new("first"), ID: &first.ID}, 3),
		newReplacementItem(organisation, first, api.ComponentInput{Make: new("third")}, 1),
	).Assets[0]

	assert.Equal(t, map[string]bool{"original": false, "first": false, "second": false, "third": true}, getIsActiveByMake(asset))
}

func TestEditDuringAChangeOfKindStoresNoValueOfTheFormerKind(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	field := organisation.InsertField(model.FieldDefinition{Key: "height"})
	scope := access.Scope{Actor: access.Actor{OrgID: organisation.ID}, DB: organisation.Server.DB}
	editedAssets := make(chan api.Asset, 1)

	require.NoError(t, scope.Transact(func(scope access.Scope) error {
		_, err := settings.UpdateField(scope, field.ID, api.FieldPatch{Kind: new(api.FieldKindNumber)})
		go func() { editedAssets <- syncCustomValues(organisation, api.FieldValues{"height": "tall"}) }()
		apitest.WaitUntilBlockedBy(t, scope.DB)
		return err
	}))

	assert.Empty(t, (<-editedAssets).Custom)
}

func TestQueuedRepairFixesTheSameFaultThatWasReportedMeanwhile(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetID, ticketID := organisation.InsertAsset(model.Asset{}).ID, uuid.New()
	report := organisation.NewSyncItem("create_fault", api.CreateFaultPayload{AssetID: assetID})
	fixNow := organisation.NewSyncItem("create_own_ticket", api.CreateOwnTicketPayload{ID: ticketID, AssetID: assetID})
	organisation.AdvanceTime(15 * time.Minute)
	organisation.Clerk.CreateFault(assetID, "OUT")
	organisation.AdvanceTime(15 * time.Minute)
	repair := api.CompleteTicketPayload{TicketID: ticketID, WorkRecords: []api.WorkRecordInput{apitest.NewRepair(assetID)}}

	response := organisation.Operative.SyncItems(report, fixNow, organisation.NewSyncItem("complete_ticket", repair))

	assert.Equal(t, api.AssetStatusOk, response.Assets[0].Status)
}

func TestQueuedRepeatOfAFaultThatWasFixedMeanwhileIsAlreadyReported(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetID := organisation.Clerk.CreateFault(organisation.InsertAsset(model.Asset{}).ID, "OUT").AssetID
	organisation.AdvanceTime(48 * time.Hour)
	report := organisation.NewSyncItem("create_fault", api.CreateFaultPayload{AssetID: assetID})
	organisation.AdvanceTime(time.Hour)
	organisation.Operative.CompleteTicket(organisation.CreateAssignedTicket(assetID).ID, apitest.NewRepair(assetID)).RequireSuccess()

	assert.Equal(t, api.SyncOutcomeAlreadyReported, organisation.Supervisor.SyncItems(report).Results[0].Outcome)
}
