package settings_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func createColumnField(organisation *apitest.Organisation, request apitest.JSON) *apitest.Response {
	return organisation.Admin.Post(getAssetTypePath(organisation.GetColumnTypeID())+"/fields", request)
}

func createTextField(organisation *apitest.Organisation, label string) api.FieldDefinition {
	return apitest.Decode[api.FieldDefinition](createColumnField(organisation, apitest.JSON{"label": label, "kind": "text"}))
}

func listColumnFieldKeys(organisation *apitest.Organisation) []string {
	var keys []string
	for _, field := range getLookups(organisation).AssetTypes[0].Fields {
		keys = append(keys, field.Key)
	}
	return keys
}

// insertFieldWithValue returns the path of a choice field for which one asset holds "Council".
func insertFieldWithValue(organisation *apitest.Organisation) string {
	field := organisation.InsertField(model.FieldDefinition{Key: "owner", Kind: "choice", Options: []string{"Council", "Parish"}})
	organisation.InsertAsset(model.Asset{Custom: api.FieldValues{"owner": "Council"}})
	return "/fields/" + field.ID.String()
}

func TestCreateFieldDerivesTheKeyFromTheLabel(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	for label, expectedKey := range map[string]string{
		"Owner":           "owner",
		" Height (m) ":    "height_m",
		"2nd bracket":     "field_2nd_bracket",
		"Constructor":     "constructor_2",
		"Position":        "position_2",
		"Высота":          "field",
		"Last tested-on?": "last_tested_on",
	} {
		assert.Equal(t, expectedKey, createTextField(organisation, label).Key)
	}
}

func TestCreateFieldSharesTheKeyOfAnotherTypesFieldWithTheSameLabel(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	sign := organisation.InsertAssetType(model.AssetType{Name: "Sign"})
	organisation.InsertField(model.FieldDefinition{AssetTypeID: sign.ID, Key: "maintainer", Label: "Owner"})

	assert.Equal(t, "maintainer", createTextField(organisation, "owner").Key)
}

func TestCreateFieldAvoidsTheKeyOfAnotherTypesFieldWithADifferentLabel(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	sign := organisation.InsertAssetType(model.AssetType{Name: "Sign"})
	organisation.InsertField(model.FieldDefinition{AssetTypeID: sign.ID, Key: "cost", Label: "Cost (£)"})

	assert.Equal(t, "cost_2", createTextField(organisation, "Cost (€)").Key)
}

func TestCreateFieldRefusesAStandardKey(t *testing.T) {
	response := createColumnField(apitest.NewOrganisation(t), apitest.JSON{"key": "street", "label": "Road", "kind": "text"})

	response.RequireInvalidField("key")
}

func TestCreateFieldRefusesATakenLabelInAnyCase(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	createTextField(organisation, "Owner")

	response := createColumnField(organisation, apitest.JSON{"label": "OWNER", "kind": "text"})

	response.RequireRefusal(http.StatusConflict, "field_label_taken")
}

func TestCreateFieldRefusesAChoiceWithoutOptions(t *testing.T) {
	createColumnField(apitest.NewOrganisation(t), apitest.JSON{"label": "Owner", "kind": "choice"}).RequireInvalidField("options")
}

func TestCreateFieldTrimsOptionsAndDropsRepeats(t *testing.T) {
	response := createColumnField(apitest.NewOrganisation(t),
		apitest.JSON{"label": "Owner", "kind": "choice", "options": []string{"Council ", "Parish", "council"}})

	assert.Equal(t, []string{"Council", "Parish"}, apitest.Decode[api.FieldDefinition](response).Options)
}

func TestFieldsKeepTheirCreationOrder(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	createTextField(organisation, "Owner")
	createTextField(organisation, "Material")

	assert.Equal(t, []string{"owner", "material"}, listColumnFieldKeys(organisation))
}

func TestFieldIDsReorderTheFields(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	material, owner := createTextField(organisation, "Material"), createTextField(organisation, "Owner")

	organisation.Admin.Patch(getAssetTypePath(owner.AssetTypeID), apitest.JSON{"field_ids": []uuid.UUID{owner.ID, material.ID}}).RequireSuccess()

	assert.Equal(t, []string{"owner", "material"}, listColumnFieldKeys(organisation))
}

func TestFieldIDsMustListEveryField(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	createTextField(organisation, "Material")
	owner := createTextField(organisation, "Owner")

	response := organisation.Admin.Patch(getAssetTypePath(owner.AssetTypeID), apitest.JSON{"field_ids": []uuid.UUID{owner.ID, owner.ID}})

	response.RequireInvalidField("field_ids")
}

func TestFieldWithValuesCannotBeDeleted(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.Admin.Delete(insertFieldWithValue(organisation)).RequireRefusal(http.StatusConflict, "field_has_values")
}

func TestFieldWithValuesCannotChangeKind(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	response := organisation.Admin.Patch(insertFieldWithValue(organisation), apitest.JSON{"kind": "number"})

	response.RequireRefusal(http.StatusConflict, "field_has_values")
}

func TestFieldWithValuesCanBeHidden(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.Admin.Patch(insertFieldWithValue(organisation), apitest.JSON{"kind": "choice", "hidden": true}).RequireSuccess()

	assert.True(t, getLookups(organisation).AssetTypes[0].Fields[0].Hidden)
}

func TestRemovingAnOptionKeepsStoredValues(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	path := insertFieldWithValue(organisation)

	organisation.Admin.Patch(path, apitest.JSON{"options": []string{"Parish"}}).RequireSuccess()

	organisation.Admin.Delete(path).RequireRefusal(http.StatusConflict, "field_has_values")
}

func TestFieldWithoutValuesCanBeDeleted(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	field := createTextField(organisation, "Owner")
	organisation.InsertAsset(model.Asset{})

	organisation.Admin.Delete("/fields/" + field.ID.String()).RequireSuccess()

	assert.Empty(t, listColumnFieldKeys(organisation))
}

func TestFieldOfAnotherOrganisationIsNotFound(t *testing.T) {
	admin := apitest.NewOrganisation(t).Admin
	path := insertFieldWithValue(apitest.NewOrganisation(t))

	admin.Patch(path, apitest.JSON{"hidden": true}).RequireRefusal(http.StatusNotFound, "not_found")
	admin.Delete(path).RequireRefusal(http.StatusNotFound, "not_found")
}
