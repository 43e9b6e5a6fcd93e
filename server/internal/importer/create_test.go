package importer_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

const oneLightCSV = "Reference,Lat,Lng,Street,Wattage\n017,51.54,-0.14,Parkway,70\n"

func buildLargeCSV(rowCount int) string {
	var content strings.Builder
	content.WriteString("Reference,Lat,Lng,Wattage\n")
	for index := range rowCount {
		fmt.Fprintf(&content, "L-%d,51.54,-0.14,70\n", index)
	}
	return content.String()
}

func TestApplyCreatesAnAssetWithItsStandardFields(t *testing.T) {
	f := newFixture(t)

	f.applyFile("LONGITUDE,latitude,Asset_ID,Street Name,Location\n-0.190791,51.558191,017,Parkway,O/S 41\n")

	created := f.getAsset("017")
	assert.Equal(t, []any{51.558191, -0.190791, "Parkway", "O/S 41"}, []any{created.Lat, created.Lng, created.Street, created.LocationDescription})
}

func TestApplyCreatesALanternFromTheLanternColumns(t *testing.T) {
	f := newFixture(t)

	f.applyFile("Reference,Lat,Lng,Wattage,Make,Supplier,Install date,Guarantee (months)\nA,51.54,-0.14,70 Watts,Axia,Urbis,31 Aug 2026,2 years\n")

	lantern := f.getAsset("A").Components[0]
	assert.Equal(t, []any{"Lantern", 70.0, "Axia", "Urbis", "2028-08-31"},
		[]any{lantern.Kind, *lantern.WattageW, lantern.Make, lantern.Supplier, lantern.GuaranteeEndsOn.String()})
}

func TestApplyReadsCustomFieldsByKind(t *testing.T) {
	f := newFixture(t)
	f.InsertField(model.FieldDefinition{Key: "code"})
	f.InsertField(model.FieldDefinition{Key: "height", Kind: api.FieldKindNumber})
	f.InsertField(model.FieldDefinition{Key: "tested", Kind: api.FieldKindDate})
	f.InsertField(model.FieldDefinition{Key: "owner", Kind: api.FieldKindChoice, Options: []string{"Council"}})
	f.InsertField(model.FieldDefinition{Key: "heritage", Kind: api.FieldKindBool})

	f.applyFile("Reference;Lat;Lng;Code;Height;Tested;Owner;Heritage\nA;51,54;-0,14;01;8,5;23.04.2021;COUNCIL;no\n")

	assert.Equal(t, api.FieldValues{"code": "01", "height": 8.5, "tested": "2021-04-23", "owner": "Council", "heritage": false}, f.getAsset("A").Custom)
}

func TestPreviewWritesNothing(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, counts{created: 1}, getCounts(f.previewFile(oneLightCSV)))
	assert.Empty(t, f.listAssets())
}

func TestPreviewReturnsThePointsOfTheRowsWithoutErrors(t *testing.T) {
	f := newFixture(t)

	result := f.previewFile(oneLightCSV + "018,0,0,,\n")

	assert.Equal(t, []api.ImportPoint{{Reference: "017", TypeID: f.GetColumnTypeID(), Lat: 51.54, Lng: -0.14}}, result.Points)
}

func TestApplyImportsSeveralBatches(t *testing.T) {
	f := newFixture(t)
	f.applyFile(buildLargeCSV(5001))

	assert.Equal(t, counts{unchanged: 5001}, getCounts(f.previewFile(buildLargeCSV(5001))))
}

func TestRowErrorsNameTheirLineAndCause(t *testing.T) {
	result := newFixture(t).applyFile("Reference,Lat,Lng\na-1,51.54,-0.14\n,51.54,-0.14\n A-1 ,51.55,-0.15\n")

	assert.Equal(t, []api.ImportRowError{
		{Line: 3, Code: "missing_reference", Reason: "The reference is empty."},
		{Line: 4, Reference: "A-1", Code: "repeated_reference", Reason: "Row 2 has the same reference."},
	}, result.RowErrors)
}

func TestRowWithAnErrorFailsAlone(t *testing.T) {
	expectedCodeByRow := map[string]string{
		"A,,,,":                           "missing_position",
		"A,51.54,,,":                      "invalid_position",
		"A,91,-0.14,,":                    "invalid_position",
		"A,0,0,,":                         "zero_position",
		"A,53.4,-0.14,,":                  "distant_position",
		"A,-0.14,51.54,,":                 "distant_position",
		"1.23457E+11,51.54,-0.14,,":       "invalid_reference",
		"A,51.54,-0.14,Parkway, north,70": "extra_cells",
		"A,51.54,-0.14,,250/100":          "invalid_number",
		"A,51.54,-0.14,,1 kW":             "invalid_number",
		"A,51.54,-0.14,,-70":              "number_out_of_range",
		"A,51.54,-0.14," + strings.Repeat("x", 201) + ",": "text_too_long",
	}
	for row, expectedCode := range expectedCodeByRow {
		t.Run(expectedCode, func(t *testing.T) {
			f := newFixture(t)

			assert.Equal(t, []string{expectedCode}, listErrorCodes(f.applyFile(oneLightCSV+row)))
			assert.Equal(t, []string{"017"}, f.listReferences())
		})
	}
}

func TestNewAssetWithoutARequiredValueIsARowError(t *testing.T) {
	f := newFixture(t)
	f.InsertField(model.FieldDefinition{Key: "owner", Required: true})

	assert.Equal(t, []string{"missing_required_value"}, listErrorCodes(f.applyFile(oneLightCSV)))
}

func TestEachKindOfPositionIsRead(t *testing.T) {
	contentByName := map[string]string{
		"grid":         "Reference,Easting,Northing\nA,525516,185918\n",
		"grid as X, Y": "Reference,X,Y\nA,525516,185918\n",
		"degrees as X": "Reference,X,Y\nA,-0.1908169,51.5581882\n",
		"WKT":          "Reference,Shape\nA,POINT (-0.1908169 51.5581882)\n",
		"grid as WKT":  "Reference,Shape\nA,POINT (525516 185918)\n",
		"GeoJSON":      `{"features": [{"properties": {"ref": "A"}, "geometry": {"type": "Point", "coordinates": [-0.1908169, 51.5581882]}}]}`,
	}
	for name, content := range contentByName {
		t.Run(name, func(t *testing.T) {
			points := newFixture(t).previewFile(content).Points

			require.Len(t, points, 1)
			assert.InDeltaSlice(t, []float64{51.5581882, -0.1908169}, []float64{points[0].Lat, points[0].Lng}, 2e-7)
		})
	}
}

func TestFileInAnUnknownProjectionIsRefused(t *testing.T) {
	contentByName := map[string]string{
		"outside the grid":          "Reference,Easting,Northing\nA,1005283,1267212\n",
		"on the grid, but far away": "Reference,Easting,Northing\nA,259000,665000\n",
		"metres named latitude":     "Reference,Lng,Lat\nA,-15584,6717375\n",
	}
	for name, content := range contentByName {
		t.Run(name, func(t *testing.T) {
			newFixture(t).upload("apply", content).RequireRefusal(http.StatusUnprocessableEntity, "unknown_projection")
		})
	}
}

func TestCircuitCanNameAFeederPillarFurtherDownTheFile(t *testing.T) {
	f := newFixture(t)
	f.InsertAssetType(model.AssetType{Name: "Pillar", IsFeederPillar: true})

	f.applyFile("Reference,Asset type,Lat,Lng,Circuit\nA,Column,51.54,-0.14,fp-1\nFP-1,Pillar,51.54,-0.14,\n")

	assert.Equal(t, new("FP-1"), f.getAsset("A").CircuitReference)
}

func TestCircuitThatIsNoFeederPillarIsARowError(t *testing.T) {
	f := newFixture(t)
	f.InsertAsset(model.Asset{Reference: "B"})

	assert.Equal(t, []string{"unknown_circuit"}, listErrorCodes(f.applyFile("Reference,Lat,Lng,Circuit\nA,51.54,-0.14,B\n")))
}

func TestAnotherOrganisationsTypeGives404(t *testing.T) {
	otherTypeID := apitest.NewOrganisation(t).GetColumnTypeID()

	newFixture(t).upload("apply", oneLightCSV, formFields{"type_id": otherTypeID.String()}).RequireRefusal(http.StatusNotFound, "not_found")
}

func TestAnotherOrganisationsReferenceIsNotMatched(t *testing.T) {
	newFixture(t).applyFile(oneLightCSV)

	assert.Equal(t, counts{created: 1}, getCounts(newFixture(t).applyFile(oneLightCSV)))
}
