package importer_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func (f fixture) exportAssets() string {
	var ids []uuid.UUID
	for _, summary := range f.listAssets() {
		ids = append(ids, summary.ID)
	}
	return f.Admin.Post("/assets/export", api.ExportAssetsRequest{AssetIDs: ids}).Body.String()
}

// defineTypes adds fields whose labels or keys collide with standard columns and with each other.
func (f fixture) defineTypes() (pillarTypeID uuid.UUID) {
	pillarTypeID = f.InsertAssetType(model.AssetType{Name: "Pillar", IsFeederPillar: true}).ID
	f.InsertField(model.FieldDefinition{Key: "size", Label: "Size", AssetTypeID: pillarTypeID})
	f.InsertField(model.FieldDefinition{Key: "size", Label: "Size", Kind: api.FieldKindNumber})
	f.InsertField(model.FieldDefinition{Key: "circuit", Label: "Circuit"})
	f.InsertField(model.FieldDefinition{Key: "make", Label: "Make"})
	f.InsertField(model.FieldDefinition{Key: "owner", Kind: api.FieldKindChoice, Options: []string{"Council", "Unknown"}})
	f.InsertField(model.FieldDefinition{Key: "heritage", Kind: api.FieldKindBool})
	f.InsertField(model.FieldDefinition{Key: "tested", Kind: api.FieldKindDate})
	return pillarTypeID
}

func newFixtureWithInventory(t *testing.T) fixture {
	f := newFixture(t)
	pillar := f.InsertAsset(model.Asset{Reference: "FP-1", TypeID: f.defineTypes(), Custom: api.FieldValues{"size": "Large"}})
	column := f.InsertAsset(model.Asset{
		Reference: "-017", Street: `=Parkway, "north"`, Lat: 51.54123456789012, Lng: -0.141, CircuitID: &pillar.ID,
		Custom: api.FieldValues{"size": 8.125, "circuit": "01", "make": "Line 1\nLine 2", "owner": "Unknown", "heritage": false, "tested": "2021-04-03"},
	})
	f.InsertComponent(model.Component{AssetID: column.ID, Make: "Axia", WattageW: new(0.0), InstalledOn: &apitest.StartTime, GuaranteeMonths: 24})
	return f
}

func TestExportedListOfSeveralTypesImportsBackWithNoChange(t *testing.T) {
	f := newFixtureWithInventory(t)

	assert.Equal(t, counts{unchanged: 2}, getCounts(f.applyFile(f.exportAssets())))
}

func TestExportedListRecreatesTheAssetsInAnotherOrganisation(t *testing.T) {
	content := newFixtureWithInventory(t).exportAssets()
	f := newFixture(t)
	f.defineTypes()

	f.applyFile(content)

	assert.Equal(t, content, f.exportAssets())
}

func TestExportedValuesThatANewAssetCouldNotHaveImportBackWithNoChange(t *testing.T) {
	f := newFixture(t)
	f.defineTypes()
	distantColumn := f.InsertAsset(model.Asset{Lat: 60.17, Lng: 24.94, Street: "Two  spaces", Custom: api.FieldValues{"owner": "Removed option"}})
	f.InsertComponent(model.Component{AssetID: distantColumn.ID, Make: "Axia", WattageW: new(70.1)})
	f.InsertComponent(model.Component{AssetID: distantColumn.ID, Make: "Luma", WattageW: new(35.2)})

	assert.Equal(t, counts{unchanged: 1}, getCounts(f.applyFile(f.exportAssets())))
}
