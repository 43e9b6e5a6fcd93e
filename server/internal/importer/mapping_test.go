package importer_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

func listSuggestedTargets(t *testing.T, content string) string {
	var targets []string
	for _, item := range newFixture(t).inspectFile(content).ColumnMapping {
		targets = append(targets, string(item.Target))
	}
	return strings.Join(targets, ",")
}

func TestSuggestionPrefersDegreesToOtherPositions(t *testing.T) {
	targets := listSuggestedTargets(t, "Easting,Northing,Longitude,Latitude,Location\n525516,185918,-0.19,51.55,POINT (-0.19 51.55)\n")

	assert.Equal(t, "ignore,ignore,longitude,latitude,ignore", targets)
}

func TestSuggestionTakesAnUnknownIdentifierColumnOnlyIfItsValuesAreDistinct(t *testing.T) {
	targets := listSuggestedTargets(t, "unit_no,Council Column Number,Lat,Lng\n1,701,51.54,-0.14\n1,702,51.55,-0.15\n")

	assert.Equal(t, "ignore,reference,latitude,longitude", targets)
}

func TestInspectionShowsThreeDistinctSampleValues(t *testing.T) {
	inspection := newFixture(t).inspectFile("Reference,Wattage\nA,\nB,70\nC,70\nD,40\nE,35\nF,20\n")

	assert.Equal(t, []string{"70", "40", "35"}, inspection.Columns[1].SampleValues)
}

func TestInspectionSuggestsTheKindOfANewField(t *testing.T) {
	content := "Reference,Lat,Code,Tested,Heritage,Owner\n" + strings.Repeat("A,51.54,017,2021-04-23,Yes,Council\n", 5)

	var kinds []api.FieldKind
	for _, column := range newFixture(t).inspectFile(content).Columns[1:] {
		kinds = append(kinds, column.SuggestedKind)
	}

	assert.Equal(t, []api.FieldKind{"number", "text", "date", "bool", "choice"}, kinds)
}

const ownerCSV = "Reference,Lat,Lng,Owner\nA,51.54,-0.14,Parish\nB,51.54,-0.14,Council\nC,51.54,-0.14,COUNCIL\n"

var newOwnerField = api.ImportColumnMapping{Column: "Owner", Target: "new_field", FieldKind: new(api.FieldKindChoice)}

func (f fixture) listFields() []api.FieldDefinition {
	return apitest.Decode[api.Lookups](f.Admin.Get("/lookups")).AssetTypes[0].Fields
}

func TestNewFieldHoldsTheValuesOfItsColumn(t *testing.T) {
	f := newFixture(t)

	f.applyFile(ownerCSV, f.overrideMapping(ownerCSV, newOwnerField))

	assert.Equal(t, api.FieldValues{"owner": "Council"}, f.getAsset("C").Custom)
}

func TestNewChoiceFieldTakesItsOptionsFromTheFile(t *testing.T) {
	f := newFixture(t)

	f.applyFile(ownerCSV, f.overrideMapping(ownerCSV, newOwnerField))

	assert.Equal(t, []string{"Council", "Parish"}, f.listFields()[0].Options)
}

func TestPreviewCreatesNoField(t *testing.T) {
	f := newFixture(t)

	f.previewFile(ownerCSV, f.overrideMapping(ownerCSV, newOwnerField))

	assert.Empty(t, f.listFields())
}

func TestSecondImportWithTheSameMappingReusesTheNewField(t *testing.T) {
	f := newFixture(t)
	mapping := f.overrideMapping(ownerCSV, newOwnerField)
	f.applyFile(ownerCSV, mapping)

	assert.Equal(t, counts{unchanged: 3}, getCounts(f.applyFile(ownerCSV, mapping)))
}

func TestSupervisorCannotCreateAField(t *testing.T) {
	f := newFixture(t)
	fields := f.overrideMapping(ownerCSV, newOwnerField)
	fields["type_id"] = f.GetColumnTypeID().String()

	f.Supervisor.Upload("/imports/apply", "lights.csv", []byte(ownerCSV), fields).RequireRefusal(http.StatusForbidden, "not_permitted")
}

func TestInvalidMappingIsRefused(t *testing.T) {
	mappingByName := map[string]string{
		"not JSON":        `[`,
		"unknown target":  `[{"column": "Street", "target": "colour"}]`,
		"unknown column":  `[{"column": "Road", "target": "street"}]`,
		"unknown field":   `[{"column": "Street", "target": "custom_field", "field_key": "road"}]`,
		"repeated target": `[{"column": "Street", "target": "street"}, {"column": "Wattage", "target": "street"}]`,
	}
	for name, mapping := range mappingByName {
		t.Run(name, func(t *testing.T) {
			newFixture(t).upload("preview", oneLightCSV, formFields{"column_mapping": mapping}).RequireInvalidField("column_mapping")
		})
	}
}

func TestFileOfNewAssetsWithoutPositionsIsRefused(t *testing.T) {
	newFixture(t).upload("preview", "Reference,Street\nA,Parkway\n").RequireRefusal(http.StatusUnprocessableEntity, "position_not_mapped")
}

func TestOwnNumberIsPreferredToAGeneratedIDAsTheReference(t *testing.T) {
	f := newFixture(t)

	f.applyFile("OBJECTID,COLUMN_NO,Lat,Lng\n1,W2-7,51.54,-0.14\n2,W2-8,51.55,-0.15\n")

	assert.Equal(t, []string{"W2-7", "W2-8"}, f.listReferences())
}

func TestGeneratedIDIsPreferredToANumberThatRepeats(t *testing.T) {
	f := newFixture(t)

	f.applyFile("COLUMN_NO,OBJECTID,Lat,Lng\n7,1,51.54,-0.14\n7,2,51.55,-0.15\n")

	assert.Equal(t, []string{"1", "2"}, f.listReferences())
}
