package importer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

var overwriteConflicts = formFields{"overwrite_conflicts": "true"}

func newFixtureWithOneLight(t *testing.T) fixture {
	f := newFixture(t)
	f.applyFile(oneLightCSV)
	return f
}

func TestSecondImportChangesNothing(t *testing.T) {
	f := newFixtureWithOneLight(t)
	before := f.getAsset("017")

	assert.Equal(t, counts{unchanged: 1}, getCounts(f.applyFile(oneLightCSV)))
	assert.Equal(t, before, f.getAsset("017"))
}

func TestUpdateIsRecordedInHistory(t *testing.T) {
	f := newFixtureWithOneLight(t)

	f.applyFile("Reference,Wattage\n017,40\n")

	assert.Equal(t, &api.FieldChange{FieldKey: "lantern_wattage_w", Before: 70.0, After: 40.0, Source: "import"}, f.getAsset("017").History[0].Change)
}

func TestUpdateIncrementsTheVersion(t *testing.T) {
	f := newFixtureWithOneLight(t)

	f.applyFile("Reference,Wattage\n017,40\n")

	assert.Equal(t, 2, f.getAsset("017").Version)
}

func TestEmptyCellLeavesAStoredValueAlone(t *testing.T) {
	f := newFixtureWithOneLight(t)

	f.applyFile("Reference,Lat,Lng,Street,Wattage,Make\n017,,,,,Axia\n")

	updated := f.getAsset("017")
	assert.Equal(t, []any{51.54, "Parkway", 70.0, "Axia"}, []any{updated.Lat, updated.Street, *updated.Components[0].WattageW, updated.Components[0].Make})
}

func TestReferenceOfAnotherTypeIsARowError(t *testing.T) {
	f := newFixture(t)
	f.InsertAsset(model.Asset{Reference: "017", TypeID: f.InsertAssetType(model.AssetType{Name: "Tree"}).ID})

	assert.Equal(t, []string{"type_mismatch"}, listErrorCodes(f.applyFile(oneLightCSV)))
}

func TestWattageOfTwinLanternsCannotBeUpdated(t *testing.T) {
	f := newFixture(t)
	column := f.InsertAsset(model.Asset{Reference: "017"})
	f.InsertComponent(model.Component{AssetID: column.ID, WattageW: new(50.0)})
	f.InsertComponent(model.Component{AssetID: column.ID, WattageW: new(50.0)})

	assert.Equal(t, []string{"several_components"}, listErrorCodes(f.applyFile(oneLightCSV)))
}

func TestPreviewListsAValueEditedSinceTheLastImport(t *testing.T) {
	f := newFixtureWithOneLight(t)
	f.editAsset("017", apitest.JSON{"street": "Park Way"})

	assert.Equal(t, []api.ImportChange{
		{Line: 2, Reference: "017", FieldKey: "street", Column: "Street", StoredValue: "Park Way", FileValue: "Parkway"},
	}, f.previewFile(oneLightCSV).Conflicts)
}

func TestEditedValueIsKeptThroughRepeatedImports(t *testing.T) {
	f := newFixtureWithOneLight(t)
	f.editAsset("017", apitest.JSON{"lat": 51.541, "lng": -0.141})

	f.applyFile(oneLightCSV)
	f.applyFile(oneLightCSV)

	assert.Equal(t, 51.541, f.getAsset("017").Lat)
}

func TestEditedValueIsOverwrittenOnRequest(t *testing.T) {
	f := newFixtureWithOneLight(t)
	f.editAsset("017", apitest.JSON{"street": "Park Way"})

	f.applyFile(oneLightCSV, overwriteConflicts)

	assert.Equal(t, "Parkway", f.getAsset("017").Street)
}

func TestOverwrittenValueIsNoConflictInTheNextImport(t *testing.T) {
	f := newFixtureWithOneLight(t)
	f.editAsset("017", apitest.JSON{"street": "Park Way"})
	f.applyFile(oneLightCSV, overwriteConflicts)

	assert.Equal(t, counts{updated: 1}, getCounts(f.applyFile("Reference,Street\n017,The Parkway\n")))
}

func TestValueThatAnEditAddedIsKept(t *testing.T) {
	f := newFixtureWithOneLight(t)
	f.editAsset("017", apitest.JSON{"location_description": "outside 41"})

	assert.Equal(t, counts{unchanged: 1}, getCounts(f.applyFile("Reference,Location\n017,outside 43\n")))
}

func TestWattageOfAReplacedLanternIsKept(t *testing.T) {
	f := newFixtureWithOneLight(t)
	f.editAsset("017", apitest.JSON{"component_changes": []api.ComponentChange{{
		RemovedComponentID: &f.getAsset("017").Components[0].ID,
		NewComponent:       &api.ComponentInput{Kind: "Lantern", WattageW: new(40.0)},
	}}})

	result := f.applyFile(oneLightCSV)

	assert.Equal(t, []int{1, 1}, []int{result.UnchangedCount, result.ConflictCount})
}

func TestLanternThatAnImportAddedIsNoConflict(t *testing.T) {
	f := newFixture(t)
	f.InsertAsset(model.Asset{Reference: "017"})
	f.applyFile(oneLightCSV)

	assert.Equal(t, counts{updated: 1}, getCounts(f.applyFile("Reference,Make\n017,Axia\n")))
}

const unreferencedCSV = "Lat,Lng,Street\n51.54,-0.14,Parkway\n51.54,-0.14,Albert Street\n"

var referencePrefix = formFields{"reference_prefix": "COL-"}

func TestFileWithoutReferencesNeedsAPrefix(t *testing.T) {
	newFixture(t).upload("preview", unreferencedCSV).RequireRefusal(http.StatusUnprocessableEntity, "reference_not_mapped")
}

func TestGeneratedReferencesContinueAfterTheHighestStoredOne(t *testing.T) {
	f := newFixture(t)
	f.InsertAsset(model.Asset{Reference: "col-00007", Lat: 51.5, Lng: -0.1})

	f.applyFile(unreferencedCSV, referencePrefix)

	assert.Equal(t, []string{"col-00007", "COL-00008", "COL-00009"}, f.listReferences())
}

func TestRowsWithoutReferencesMatchByTypeAndPosition(t *testing.T) {
	f := newFixture(t)
	f.applyFile(unreferencedCSV, referencePrefix)

	assert.Equal(t, counts{unchanged: 2}, getCounts(f.applyFile(unreferencedCSV, referencePrefix)))
}

func TestRowWithoutAReferenceMatchesAnAssetThatWasMovedSince(t *testing.T) {
	f := newFixture(t)
	f.applyFile(unreferencedCSV, referencePrefix)
	f.editAsset("COL-00001", apitest.JSON{"lat": 51.541, "lng": -0.141})

	assert.Equal(t, counts{unchanged: 2}, getCounts(f.applyFile(unreferencedCSV, referencePrefix)))
}
