package devicesync_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func syncCustomValues(organisation *apitest.Organisation, values api.FieldValues) api.Asset {
	payload := api.UpdateAssetPayload{AssetID: organisation.InsertAsset(model.Asset{}).ID, Custom: values}
	return organisation.Operative.SyncItems(organisation.NewSyncItem("update_asset", payload)).Assets[0]
}

func TestAQueuedReportMayUseAHiddenFaultCode(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	payload := api.CreateFaultPayload{AssetID: organisation.InsertAsset(model.Asset{}).ID, FaultCodeID: new(organisation.GetFaultCodeID("DIM"))}
	organisation.Admin.Patch("/fault-codes/"+payload.FaultCodeID.String(), apitest.JSON{"hidden": true}).RequireSuccess()

	assert.Equal(t, api.SyncOutcomeApplied, organisation.Operative.SyncWrite("create_fault", payload).Outcome)
}

func TestAQueuedAssetMayLackAFieldThatBecameRequired(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertField(model.FieldDefinition{Key: "owner", Required: true})
	payload := api.CreateAssetRequest{TypeID: organisation.GetColumnTypeID(), Reference: "N1"}

	assert.Equal(t, api.SyncOutcomeApplied, organisation.Operative.SyncWrite("create_asset", payload).Outcome)
}

func TestAQueuedAssetMayNameADeletedPillar(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	pillarType := organisation.InsertAssetType(model.AssetType{Name: "Pillar", IsFeederPillar: true})
	pillar := organisation.InsertAsset(model.Asset{TypeID: pillarType.ID, RemovedAt: &apitest.StartTime})
	payload := api.CreateAssetRequest{TypeID: organisation.GetColumnTypeID(), Reference: "N1", CircuitID: &pillar.ID}

	assert.Equal(t, api.SyncOutcomeApplied, organisation.Operative.SyncWrite("create_asset", payload).Outcome)
}

func TestAQueuedEditMaySetAHiddenField(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertField(model.FieldDefinition{Key: "owner", Hidden: true})

	assert.Equal(t, api.FieldValues{"owner": "Council"}, syncCustomValues(organisation, api.FieldValues{"owner": "Council"}).Custom)
}

func TestAQueuedEditMayChooseARemovedOption(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	field := organisation.InsertField(model.FieldDefinition{Key: "material", Kind: "choice", Options: []string{"Steel", "Wood"}})
	organisation.Admin.Patch("/fields/"+field.ID.String(), api.FieldPatch{Options: []string{"Steel"}}).RequireSuccess()

	assert.Equal(t, api.FieldValues{"material": "Wood"}, syncCustomValues(organisation, api.FieldValues{"material": "Wood"}).Custom)
}

func TestAQueuedValueOfADeletedFieldIsKeptInHistory(t *testing.T) {
	asset := syncCustomValues(apitest.NewOrganisation(t), api.FieldValues{"owner": "Council"})

	assert.Empty(t, asset.Custom)
	assert.Equal(t, &api.FieldChange{FieldKey: "owner", After: "Council", Source: "edit"}, asset.History[0].Change)
}

func TestTheLastEditToArriveWins(t *testing.T) {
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

func TestTheLaterOfTwoReplacementsStaysActiveWhicheverArrivesFirst(t *testing.T) {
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
