package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
)

const (
	wattageRangeCSV  = "Reference,Lat,Lng,Wattage\nA,51.54,-0.14,10 - 100 Watts\nB,51.54,-0.14,250/100\nC,51.54,-0.14,10 - 100 Watts\n"
	ambiguousDateCSV = "Reference,Lat,Lng,Installed\nA,51.54,-0.14,03/04/2021\n"
)

func TestPreviewAsksOnceAboutEachUnreadableValue(t *testing.T) {
	assert.Equal(t, []api.ImportQuestion{{
		Column: "Wattage", Code: "invalid_number", RowCount: 3,
		Values: []api.ImportQuestionValue{{Text: "10 - 100 Watts", RowCount: 2}, {Text: "250/100", RowCount: 1}},
	}}, newFixture(t).previewFile(wattageRangeCSV).Questions)
}

func TestReplacementAppliesToEveryRowWithItsText(t *testing.T) {
	f := newFixture(t)

	f.applyFile(wattageRangeCSV, f.overrideMapping(wattageRangeCSV,
		api.ImportColumnMapping{Column: "Wattage", Target: "lantern_wattage_w", Replacements: map[string]string{"10 - 100 Watts": "100"}}))

	assert.Equal(t, []float64{100, 100}, []float64{*f.getAsset("A").Components[0].WattageW, *f.getAsset("C").Components[0].WattageW})
}

func TestUnreadableValueIsLeftEmptyOnRequest(t *testing.T) {
	f := newFixture(t)

	f.applyFile(wattageRangeCSV, f.overrideMapping(wattageRangeCSV,
		api.ImportColumnMapping{Column: "Wattage", Target: "lantern_wattage_w", LeaveUnreadableEmpty: new(true)}))

	assert.Empty(t, f.getAsset("B").Components)
}

func TestUnknownIsNoWattage(t *testing.T) {
	f := newFixture(t)

	f.applyFile("Reference,Lat,Lng,Wattage\nA,51.54,-0.14,Unknown\n")

	assert.Empty(t, f.getAsset("A").Components)
}

func TestUnreadableDateIsARowError(t *testing.T) {
	result := newFixture(t).applyFile("Reference,Lat,Lng,Installed\nA,51.54,-0.14,last spring\n")

	assert.Equal(t, []api.ImportRowError{{Line: 2, Reference: "A", Code: "invalid_date", Reason: "Installed: “last spring” is not a date."}}, result.RowErrors)
}

func TestAmbiguousDateIsNotGuessedEvenWhenUnreadableValuesAreLeftEmpty(t *testing.T) {
	f := newFixture(t)

	result := f.applyFile(ambiguousDateCSV, f.overrideMapping(ambiguousDateCSV,
		api.ImportColumnMapping{Column: "Installed", Target: "lantern_installed_on", LeaveUnreadableEmpty: new(true)}))

	assert.Equal(t, []string{"ambiguous_date"}, listErrorCodes(result))
}

func TestAmbiguousDateIsSettledByALaterRow(t *testing.T) {
	f := newFixture(t)

	f.applyFile(ambiguousDateCSV + "B,51.54,-0.14,04/23/2021\n")

	assert.Equal(t, "2021-03-04", f.getAsset("A").Components[0].InstalledOn.String())
}

func TestAmbiguousDateIsSettledByTheAnswer(t *testing.T) {
	f := newFixture(t)

	f.applyFile(ambiguousDateCSV, f.overrideMapping(ambiguousDateCSV,
		api.ImportColumnMapping{Column: "Installed", Target: "lantern_installed_on", DateOrder: new(api.ImportDateOrderDayFirst)}))

	assert.Equal(t, "2021-04-03", f.getAsset("A").Components[0].InstalledOn.String())
}

const ambiguousNumberCSV = "Reference;Lat;Lng;Wattage\nA;51,54;-0,14;1.250\n"

func TestAmbiguousNumberIsNotGuessed(t *testing.T) {
	assert.Equal(t, []string{"ambiguous_number"}, listErrorCodes(newFixture(t).applyFile(ambiguousNumberCSV)))
}

func TestAmbiguousNumberIsSettledByTheAnswer(t *testing.T) {
	f := newFixture(t)

	f.applyFile(ambiguousNumberCSV, f.overrideMapping(ambiguousNumberCSV,
		api.ImportColumnMapping{Column: "Wattage", Target: "lantern_wattage_w", DecimalSeparator: new(api.ImportDecimalSeparatorComma)}))

	assert.Equal(t, new(1250.0), f.getAsset("A").Components[0].WattageW)
}

func TestFailedRowsAreExportedWithTheirReasons(t *testing.T) {
	response := newFixture(t).upload("failed-rows", oneLightCSV+",51.55,-0.15,=1+1,70\n")

	assert.Equal(t, "\ufeffOriginal row,Import problem,Reference,Lat,Lng,Street,Wattage\r\n"+
		"3,The reference is empty.,,51.55,-0.15,'=1+1,70\r\n", response.Body.String())
}

func TestFailedRowsKeepTheNumbersOfASemicolonFileAmbiguous(t *testing.T) {
	response := newFixture(t).upload("failed-rows", "Reference;Lat;Lng;Wattage\nA;;;1.250\nB;51,5;-0,1;70\n")

	assert.Contains(t, response.Body.String(), ";A;;;1.250\r\n")
}
