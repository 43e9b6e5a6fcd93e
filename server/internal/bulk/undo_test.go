package bulk_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func TestUndoRestoresThePriorValuesOf50Assets(t *testing.T) {
	organisation := newOrganisation(t)
	ids := organisation.InsertAssets(30, model.Asset{})
	ids = append(ids, organisation.InsertAssets(20, model.Asset{Custom: api.FieldValues{"owner": "Parish"}})...)
	update := newUpdate("owner", "Council", ids...)
	assert.Equal(t, 50, previewUpdate(organisation, update).AssetCount)
	batch := applyUpdate(organisation, update)
	assert.Equal(t, map[any]int{"Council": 50}, countOwners(organisation, ids))

	undoneBatch := apitest.Decode[api.BulkBatch](requestUndo(organisation, batch))

	assert.True(t, undoneBatch.Undone)
	assert.Equal(t, map[any]int{nil: 30, "Parish": 20}, countOwners(organisation, ids))
}

func TestUndoRestoresAnAbsentValueAsAbsent(t *testing.T) {
	organisation := newOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID

	requestUndo(organisation, applyUpdate(organisation, newUpdate("owner", "Council", id))).RequireSuccess()

	assert.Equal(t, api.FieldValues{}, getAsset(organisation, id).Custom)
}

func TestUndoRestoresTheOwnValueOfEachLantern(t *testing.T) {
	organisation := newOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	organisation.InsertComponent(model.Component{AssetID: id, Make: "first", WattageW: new(0.0)})
	organisation.InsertComponent(model.Component{AssetID: id, Make: "second"})

	requestUndo(organisation, applyUpdate(organisation, newUpdate("lantern_wattage_w", 40, id))).RequireSuccess()

	assert.Equal(t, map[string]*float64{"first": new(0.0), "second": nil}, getWattages(organisation, id))
}

func TestUndoIsRecordedInHistory(t *testing.T) {
	organisation := newOrganisation(t)
	id := organisation.InsertAsset(model.Asset{Street: "Old Road"}).ID
	batch := applyUpdate(organisation, newUpdate("street", nil, id))
	organisation.AdvanceTime(time.Minute)

	requestUndo(organisation, batch).RequireSuccess()

	assert.Equal(t, &api.FieldChange{FieldKey: "street", Before: nil, After: "Old Road", Source: "bulk_undo"},
		getAsset(organisation, id).History[0].Change)
}

func TestUndoAfterAChangeIsRefusedAndNamesTheAsset(t *testing.T) {
	organisation := newOrganisation(t)
	ids := organisation.InsertAssets(3, model.Asset{})
	batch := applyUpdate(organisation, newUpdate("owner", "Council", ids...))
	editStreet(organisation, ids[1])

	refusal := requestUndo(organisation, batch).RequireRefusal(http.StatusConflict, "assets_changed")

	assert.Equal(t, []string{"A-00002"}, refusal.References)
	assert.Equal(t, map[any]int{"Council": 3}, countOwners(organisation, ids))
}

func TestUndoSucceedsAtExactly24Hours(t *testing.T) {
	organisation := newOrganisation(t)
	batch := applyUpdate(organisation, newUpdate("owner", "Council", organisation.InsertAsset(model.Asset{}).ID))
	organisation.AdvanceTime(24 * time.Hour)

	requestUndo(organisation, batch).RequireSuccess()
}

func TestUndoAfter24HoursIsRefused(t *testing.T) {
	organisation := newOrganisation(t)
	ids := organisation.InsertAssets(2, model.Asset{})
	batch := applyUpdate(organisation, newUpdate("owner", "Council", ids...))
	organisation.AdvanceTime(24*time.Hour + time.Second)

	requestUndo(organisation, batch).RequireRefusal(http.StatusConflict, "undo_expired")

	assert.Equal(t, map[any]int{"Council": 2}, countOwners(organisation, ids))
}

func TestSecondUndoIsRefused(t *testing.T) {
	organisation := newOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	batch := applyUpdate(organisation, newUpdate("owner", "Council", id))
	requestUndo(organisation, batch).RequireSuccess()

	requestUndo(organisation, batch).RequireRefusal(http.StatusConflict, "already_undone")

	assert.Equal(t, 3, getAsset(organisation, id).Version)
}

// clearOnlyOwner clears the only value of a field, after which the field can be deleted or change kind.
func clearOnlyOwner(organisation *apitest.Organisation) (batch api.BulkBatch, fieldPath string) {
	field := organisation.InsertField(model.FieldDefinition{Key: "owner"})
	id := organisation.InsertAsset(model.Asset{Custom: api.FieldValues{"owner": "Council"}}).ID
	return applyUpdate(organisation, newUpdate("owner", nil, id)), "/fields/" + field.ID.String()
}

func TestUndoAfterTheFieldWasDeletedIsRefused(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	batch, fieldPath := clearOnlyOwner(organisation)
	organisation.Admin.Delete(fieldPath).RequireSuccess()

	requestUndo(organisation, batch).RequireRefusal(http.StatusConflict, "field_changed")
}

func TestUndoAfterTheFieldChangedKindIsRefused(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	batch, fieldPath := clearOnlyOwner(organisation)
	organisation.Admin.Patch(fieldPath, apitest.JSON{"kind": "number"}).RequireSuccess()

	requestUndo(organisation, batch).RequireRefusal(http.StatusConflict, "field_changed")
}

func TestUndoAfterThePriorPillarWasDeletedIsRefused(t *testing.T) {
	organisation := newOrganisation(t)
	oldPillarID, newPillarID := insertPillars(organisation)
	batch := applyUpdate(organisation, newUpdate("circuit_id", newPillarID, organisation.InsertAsset(model.Asset{CircuitID: &oldPillarID}).ID))
	organisation.Admin.Delete("/assets/" + oldPillarID.String()).RequireSuccess()

	refusal := requestUndo(organisation, batch).RequireRefusal(http.StatusConflict, "assets_changed")

	assert.Equal(t, []string{"FP-1"}, refusal.References)
}

func TestBatchOfAnotherOrganisationIsNotFound(t *testing.T) {
	other := newOrganisation(t)
	batch := applyUpdate(other, newUpdate("owner", "Council", other.InsertAsset(model.Asset{}).ID))

	requestUndo(newOrganisation(t), batch).RequireRefusal(http.StatusNotFound, "not_found")
}
