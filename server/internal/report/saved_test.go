package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

const definitionsPath = "/reports/definitions"

func (f *fixture) saveReport(definition JSON) api.SavedReport {
	return apitest.Decode[api.SavedReport](f.Supervisor.Post(definitionsPath, JSON{"name": "Audit", "definition": definition}))
}

func (f *fixture) listSavedReports() []api.SavedReport {
	return apitest.Decode[api.SavedReportList](f.Admin.Get(definitionsPath)).Items
}

func TestUpdateReplacesNameAndDefinition(t *testing.T) {
	f := newFixture(t)
	saved := f.saveReport(JSON{"subject": "assets", "group_by": "street"})

	f.Supervisor.SendJSON(http.MethodPut, definitionsPath+"/"+saved.ID.String(), JSON{"name": " Faults ", "definition": JSON{"subject": "faults"}}).RequireSuccess()

	assert.Equal(t, []api.SavedReport{{
		ID: saved.ID, Name: "Faults", Definition: api.ReportDefinition{Subject: "faults"}, UnavailableFields: []api.UnavailableReportField{},
	}}, f.listSavedReports())
}

func TestDeletedReportLeavesTheList(t *testing.T) {
	f := newFixture(t)

	f.Supervisor.Delete(definitionsPath + "/" + f.saveReport(JSON{"subject": "assets"}).ID.String()).RequireSuccess()

	assert.Empty(t, f.listSavedReports())
}

func TestNameIsUniqueIgnoringCase(t *testing.T) {
	f := newFixture(t)
	f.saveReport(JSON{"subject": "assets"})

	f.Supervisor.Post(definitionsPath, JSON{"name": "AUDIT", "definition": JSON{"subject": "work"}}).RequireRefusal(http.StatusConflict, "report_name_taken")
}

func TestInvalidDefinitionIsNotSaved(t *testing.T) {
	newFixture(t).Supervisor.Post(definitionsPath, JSON{"name": "Audit", "definition": JSON{"subject": "work", "group_by": "colour"}}).
		RequireInvalidField("definition.group_by")
}

func TestAnotherOrganisationCannotSeeOrChangeASavedReport(t *testing.T) {
	path := definitionsPath + "/" + newFixture(t).saveReport(JSON{"subject": "assets"}).ID.String()
	other := newFixture(t)

	assert.Empty(t, other.listSavedReports())
	other.Admin.SendJSON(http.MethodPut, path, JSON{"name": "Mine", "definition": JSON{"subject": "work"}}).RequireRefusal(http.StatusNotFound, "not_found")
	other.Admin.Delete(path).RequireRefusal(http.StatusNotFound, "not_found")
}

func TestSavedReportNamesItsHiddenField(t *testing.T) {
	f := newFixture(t)
	field := f.InsertField(model.FieldDefinition{Key: "owner", Label: "Owned by"})
	f.saveReport(JSON{"subject": "assets", "group_by": "custom.owner", "columns": []string{"custom.owner"}})

	f.Admin.Patch("/fields/"+field.ID.String(), JSON{"hidden": true}).RequireSuccess()

	assert.Equal(t, []api.UnavailableReportField{{Key: "custom.owner", Label: "Owned by"}}, f.listSavedReports()[0].UnavailableFields)
}

func TestSavedReportNamesItsDeletedTypeAndField(t *testing.T) {
	f := newFixture(t)
	f.InsertField(model.FieldDefinition{Key: "last_tested"})
	f.saveReport(JSON{"subject": "assets", "type_id": f.GetColumnTypeID(), "columns": []string{"custom.last_tested"}})

	f.Admin.Delete("/asset-types/" + f.GetColumnTypeID().String()).RequireSuccess()

	assert.Equal(t, []api.UnavailableReportField{{Key: "type_id", Label: "Asset type"}, {Key: "custom.last_tested", Label: "Last tested"}},
		f.listSavedReports()[0].UnavailableFields)
}

func TestSavedReportNamesAFilteredFieldThatChangedKind(t *testing.T) {
	f := newFixture(t)
	field := f.InsertField(model.FieldDefinition{Key: "height"})
	f.saveReport(JSON{"subject": "assets", "filters": []JSON{{"field": "custom.height", "operator": "contains", "value": "8"}}})

	f.Admin.Patch("/fields/"+field.ID.String(), JSON{"kind": "number"}).RequireSuccess()

	assert.Equal(t, []api.UnavailableReportField{{Key: "custom.height", Label: "height"}}, f.listSavedReports()[0].UnavailableFields)
}

func TestHiddenFieldCannotBeRun(t *testing.T) {
	f := newFixture(t)
	f.InsertField(model.FieldDefinition{Key: "owner", Hidden: true})

	body := f.Supervisor.Post("/reports/run", JSON{"definition": JSON{"subject": "assets", "group_by": "custom.owner"}}).
		RequireRefusal(http.StatusUnprocessableEntity, "report_field_unavailable")

	assert.Equal(t, "definition.group_by", body.FieldErrors[0].Field)
}
