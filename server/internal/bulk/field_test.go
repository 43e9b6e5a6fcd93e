package bulk_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func getWattages(organisation *apitest.Organisation, assetID uuid.UUID) map[string]*float64 {
	wattagesByMake := map[string]*float64{}
	for _, component := range getAsset(organisation, assetID).Components {
		wattagesByMake[component.Make] = component.WattageW
	}
	return wattagesByMake
}

func insertSign(organisation *apitest.Organisation, field model.FieldDefinition) uuid.UUID {
	field.AssetTypeID = organisation.InsertAssetType(model.AssetType{Name: "Sign"}).ID
	organisation.InsertField(field)
	return organisation.InsertAsset(model.Asset{TypeID: field.AssetTypeID, Reference: "S-1"}).ID
}

func TestTypesThatShareAFieldKeyAreUpdatedTogether(t *testing.T) {
	organisation := newOrganisation(t)
	ids := append(organisation.InsertAssets(1, model.Asset{}), insertSign(organisation, model.FieldDefinition{Key: "owner"}))

	applyUpdate(organisation, newUpdate("owner", "Council", ids...))

	assert.Equal(t, map[any]int{"Council": 2}, countOwners(organisation, ids))
}

func TestTypeWhoseChoiceLacksTheValueIsSkipped(t *testing.T) {
	organisation := newOrganisation(t)
	signID := insertSign(organisation, model.FieldDefinition{Key: "owner", Kind: "choice", Options: []string{"Highways"}})

	preview := previewUpdate(organisation, newUpdate("owner", "Council", signID, organisation.InsertAsset(model.Asset{}).ID))

	assert.Equal(t, []string{"S-1"}, preview.SkippedReferences)
}

func TestFalseAndZeroAreStoredAsValues(t *testing.T) {
	organisation := newOrganisation(t)
	organisation.InsertField(model.FieldDefinition{Key: "listed", Kind: "bool"})
	organisation.InsertField(model.FieldDefinition{Key: "tilt", Kind: "number"})
	id := organisation.InsertAsset(model.Asset{}).ID

	applyUpdate(organisation, newUpdate("listed", false, id))
	applyUpdate(organisation, newUpdate("tilt", 0, id))

	assert.Equal(t, api.FieldValues{"listed": false, "tilt": 0.0}, getAsset(organisation, id).Custom)
}

func TestValueThatDoesNotFitTheFieldIsRefused(t *testing.T) {
	organisation := newOrganisation(t)
	organisation.InsertField(model.FieldDefinition{Key: "height", Kind: "number", Required: true})
	id := organisation.InsertAsset(model.Asset{}).ID

	for _, update := range []api.BulkUpdateRequest{
		newUpdate("height", "tall", id),
		newUpdate("height", nil, id),
		newUpdate("street", strings.Repeat("a", 201), id),
		newUpdate("circuit_id", "FP-1", id),
		newUpdate("circuit_id", organisation.InsertAsset(model.Asset{}).ID, id),
		newUpdate("lantern_wattage_w", -1, id),
		newUpdate("lantern_guarantee_months", 601, id),
		newUpdate("lantern_guarantee_months", 1.5, id),
		newUpdate("lantern_installed_on", "2026-02-30", id),
		newUpdate("lantern_installed_on", "0000-01-01", id),
		newUpdate("lantern_installed_on", "0026-07-08", id),
		newUpdate("lantern_installed_on", "9999-12-31", id),
	} {
		requestPreview(organisation, update).RequireInvalidField("new_value")
	}
}

func TestUnsupportedFieldKeyIsRefused(t *testing.T) {
	organisation := newOrganisation(t)

	requestPreview(organisation, newUpdate("reference", "C-1", organisation.InsertAsset(model.Asset{}).ID)).RequireInvalidField("field_key")
}

func TestLanternFieldChangesOnlyActiveLanterns(t *testing.T) {
	organisation := newOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	organisation.InsertComponent(model.Component{AssetID: id, Make: "first", WattageW: new(70.0)})
	organisation.InsertComponent(model.Component{AssetID: id, Make: "second"})
	organisation.InsertComponent(model.Component{AssetID: id, Make: "removed", WattageW: new(150.0), RemovedOn: &apitest.StartTime})
	organisation.InsertComponent(model.Component{AssetID: id, Make: "photocell", Kind: "Photocell"})

	batch := applyUpdate(organisation, newUpdate("lantern_wattage_w", 40, id))

	assert.Equal(t, 1, batch.Count)
	assert.Equal(t, map[string]*float64{"first": new(40.0), "second": new(40.0), "removed": new(150.0), "photocell": nil},
		getWattages(organisation, id))
}

func TestEachLanternFieldCanBeSetAndCleared(t *testing.T) {
	organisation := newOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	organisation.InsertComponent(model.Component{AssetID: id})

	for fieldKey, value := range map[string]any{
		"lantern_make":             "Axia",
		"lantern_supplier":         "Urbis",
		"lantern_wattage_w":        22.5,
		"lantern_installed_on":     "2026-08-31",
		"lantern_guarantee_months": 60.0,
	} {
		for _, newValue := range []any{value, nil} {
			update := newUpdate(fieldKey, newValue, id)
			applyUpdate(organisation, update)
			assert.Equal(t, []api.ValueCount{{Value: newValue, AssetCount: 1}}, previewUpdate(organisation, update).BeforeValues, fieldKey)
		}
	}
}

func TestAssetWithoutALanternIsSkipped(t *testing.T) {
	organisation := newOrganisation(t)
	id := organisation.InsertAsset(model.Asset{Reference: "C-1"}).ID

	assert.Equal(t, []string{"C-1"}, previewUpdate(organisation, newUpdate("lantern_make", "Axia", id)).SkippedReferences)
}

func TestCircuitIsDescribedByPillarReference(t *testing.T) {
	organisation := newOrganisation(t)
	oldPillarID, newPillarID := insertPillars(organisation)
	id := organisation.InsertAsset(model.Asset{CircuitID: &oldPillarID}).ID
	update := newUpdate("circuit_id", newPillarID, id)

	assert.Equal(t, []api.ValueCount{{Value: "FP-1", AssetCount: 1}}, previewUpdate(organisation, update).BeforeValues)
	assert.Equal(t, "FP-2", applyUpdate(organisation, update).NewValue)
	assert.Equal(t, &api.FieldChange{FieldKey: "circuit_id", Before: "FP-1", After: "FP-2", Source: "bulk_update"},
		getAsset(organisation, id).History[0].Change)
}

func TestPillarIsNotPutOnItsOwnCircuit(t *testing.T) {
	organisation := newOrganisation(t)
	pillarID, _ := insertPillars(organisation)
	columnID := organisation.InsertAsset(model.Asset{}).ID

	applyUpdate(organisation, newUpdate("circuit_id", pillarID, pillarID, columnID))

	assert.Nil(t, getAsset(organisation, pillarID).CircuitID)
	assert.Equal(t, &pillarID, getAsset(organisation, columnID).CircuitID)
}
