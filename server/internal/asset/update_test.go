package asset_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func patchAsset(organisation *apitest.Organisation, id uuid.UUID, patch any) *apitest.Response {
	return organisation.Operative.Patch("/assets/"+id.String(), patch)
}

func updateAsset(organisation *apitest.Organisation, id uuid.UUID, patch any) api.Asset {
	return apitest.Decode[api.Asset](patchAsset(organisation, id, patch))
}

func listChanges(history []api.HistoryEntry) []api.FieldChange {
	var changes []api.FieldChange
	for _, entry := range history {
		changes = append(changes, *entry.Change)
	}
	return changes
}

func TestPatchLeavesOtherFieldsAlone(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	insertFieldOfEachKind(organisation)
	id := organisation.InsertAsset(model.Asset{Street: "York Way", Custom: api.FieldValues{"text": "kept"}}).ID

	asset := updateAsset(organisation, id, apitest.JSON{"custom": apitest.JSON{"number": 6}})

	assert.Equal(t, "York Way", asset.Street)
	assert.Equal(t, api.FieldValues{"text": "kept", "number": 6.0}, asset.Custom)
	assert.Equal(t, 2, asset.Version)
}

func TestPatchClearsFields(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	insertFieldOfEachKind(organisation)
	pillar := insertPillar(organisation, "FP1")
	id := organisation.InsertAsset(model.Asset{Street: "York Way", CircuitID: &pillar.ID, Custom: api.FieldValues{"text": "old"}}).ID

	asset := updateAsset(organisation, id, apitest.JSON{"street": "", "circuit_id": nil, "custom": apitest.JSON{"text": nil}})

	assert.Empty(t, asset.Street)
	assert.Nil(t, asset.CircuitID)
	assert.Empty(t, asset.Custom)
}

func TestHistoryRecordsWhoChangedAFieldFromWhatToWhat(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	pillar := insertPillar(organisation, "FP1")
	id := organisation.InsertAsset(model.Asset{Street: "York Way"}).ID

	asset := updateAsset(organisation, id, apitest.JSON{"street": "Mill Lane", "lat": 51.5, "circuit_id": pillar.ID})

	assert.Equal(t, []api.FieldChange{
		{FieldKey: "circuit_id", Before: nil, After: "FP1", Source: "edit"},
		{FieldKey: "street", Before: "York Way", After: "Mill Lane", Source: "edit"},
		{FieldKey: "position", Before: "51.540000, -0.140000", After: "51.500000, -0.140000", Source: "edit"},
	}, listChanges(asset.History))
	assert.Equal(t, organisation.Operative.User.ID, asset.History[0].UserID)
}

func TestPatchWithoutADifferenceKeepsTheVersion(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	id := organisation.InsertAsset(model.Asset{Street: "York Way"}).ID

	assert.Equal(t, 1, updateAsset(organisation, id, apitest.JSON{"street": " York Way "}).Version)
}

func TestPatchCannotTakeAnotherAssetsReference(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAsset(model.Asset{Reference: "LC-1"})
	id := organisation.InsertAsset(model.Asset{}).ID

	patchAsset(organisation, id, apitest.JSON{"reference": "lc-1"}).RequireRefusal(http.StatusConflict, "reference_taken")
}

func TestAssetThatLacksARequiredFieldCanBeEdited(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	organisation.InsertField(model.FieldDefinition{Key: "owner", Required: true})
	organisation.InsertField(model.FieldDefinition{Key: "colour"})

	patchAsset(organisation, id, apitest.JSON{"custom": apitest.JSON{"colour": "Black"}}).RequireSuccess()
}

func TestRequiredFieldCannotBeCleared(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertField(model.FieldDefinition{Key: "owner", Required: true})
	id := organisation.InsertAsset(model.Asset{Custom: api.FieldValues{"owner": "Council"}}).ID

	patchAsset(organisation, id, apitest.JSON{"custom": apitest.JSON{"owner": " "}}).RequireInvalidField("custom.owner")
}

func TestPillarCannotSupplyItself(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	pillar := insertPillar(organisation, "FP1")

	patchAsset(organisation, pillar.ID, apitest.JSON{"circuit_id": pillar.ID}).RequireInvalidField("circuit_id")
}

func TestReplacementRemovesTheOldComponentAndAddsTheNewOne(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	lantern := organisation.InsertComponent(model.Component{AssetID: id, WattageW: new(70.0)})
	change := api.ComponentChange{RemovedComponentID: &lantern.ID, NewComponent: &api.ComponentInput{Kind: "Lantern", WattageW: new(40.0)}}

	asset := updateAsset(organisation, id, api.AssetPatch{ComponentChanges: []api.ComponentChange{change}})

	require.Len(t, asset.Components, 2)
	assert.Equal(t, 40.0, *asset.Components[0].WattageW)
	assert.Nil(t, asset.Components[0].RemovedOn)
	assert.Equal(t, "2027-01-08", asset.Components[1].RemovedOn.String())
	assert.Equal(t, []api.FieldChange{{FieldKey: "component", Before: "Lantern, 70 W", After: "Lantern, 40 W", Source: "edit"}}, listChanges(asset.History))
}

func TestEmptyComponentChangeIsRefused(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID

	patchAsset(organisation, id, api.AssetPatch{ComponentChanges: []api.ComponentChange{{}}}).RequireInvalidField("component_changes")
}

func TestCorrectionChangesAComponentInPlace(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	lantern := organisation.InsertComponent(model.Component{AssetID: id, WattageW: new(70.0), GuaranteeMonths: 12})
	correction := apitest.JSON{"id": lantern.ID, "wattage_w": nil, "installed_on": "2026-05-01"}

	asset := updateAsset(organisation, id, apitest.JSON{"component_corrections": []any{correction}})

	require.Len(t, asset.Components, 1)
	assert.Nil(t, asset.Components[0].WattageW)
	assert.Equal(t, "2027-05-01", asset.Components[0].GuaranteeEndsOn.String())
	assert.Equal(t, []api.FieldChange{
		{FieldKey: "lantern_installed_on", Before: nil, After: "2026-05-01", Source: "edit"},
		{FieldKey: "lantern_wattage_w", Before: 70.0, After: nil, Source: "edit"},
	}, listChanges(asset.History))
}

func TestHistoryContinuesAfterTheTenEmbeddedEntries(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	for index := range 12 {
		updateAsset(organisation, id, apitest.JSON{"street": fmt.Sprint("Street ", index)})
	}

	asset := organisation.Clerk.FetchAsset(id)
	nextPage := apitest.Decode[api.HistoryList](organisation.Clerk.Get("/assets/" + id.String() + "/history?cursor=" + *asset.HistoryNextCursor))

	assert.Len(t, asset.History, 10)
	assert.Equal(t, []api.FieldChange{
		{FieldKey: "street", Before: "Street 0", After: "Street 1", Source: "edit"},
		{FieldKey: "street", Before: nil, After: "Street 0", Source: "edit"},
	}, listChanges(nextPage.Items))
	assert.Nil(t, nextPage.NextCursor)
}
