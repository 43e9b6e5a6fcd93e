package asset_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

// createAsset posts a valid Column with overrides applied.
func createAsset(organisation *apitest.Organisation, overrides apitest.JSON) *apitest.Response {
	body := apitest.JSON{"type_id": organisation.GetColumnTypeID(), "reference": uuid.NewString(), "lat": 51.5, "lng": -0.1}
	maps.Copy(body, overrides)
	return organisation.Operative.Post("/assets", body)
}

func insertPillar(organisation *apitest.Organisation, reference string) model.Asset {
	pillarType := organisation.InsertAssetType(model.AssetType{Name: "Pillar " + reference, IsFeederPillar: true})
	return organisation.InsertAsset(model.Asset{Reference: reference, TypeID: pillarType.ID})
}

func TestNewAssetIsOkWithEmptyHistory(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	asset := apitest.Decode[api.Asset](createAsset(organisation, apitest.JSON{"reference": " 017 "}))

	assert.Equal(t, "017", asset.Reference)
	assert.Equal(t, api.AssetStatusOk, asset.Status)
	assert.Equal(t, 1, asset.Version)
	assert.Empty(t, asset.History)
}

func TestReferenceIsUniqueIgnoringCaseAndOuterSpaces(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAsset(model.Asset{Reference: "LC-1"})

	createAsset(organisation, apitest.JSON{"reference": " lc-1 "}).RequireRefusal(http.StatusConflict, "reference_taken")
}

func TestReferenceOfNoBreakSpacesIsRefused(t *testing.T) {
	createAsset(apitest.NewOrganisation(t), apitest.JSON{"reference": "\u00a0"}).RequireInvalidField("reference")
}

func TestRepeatedAssetIDIsRefused(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	existing := organisation.InsertAsset(model.Asset{})

	createAsset(organisation, apitest.JSON{"id": existing.ID}).RequireRefusal(http.StatusConflict, "id_taken")
}

func TestRepeatedComponentIDIsRefusedAndCreatesNoAsset(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	existing := organisation.InsertComponent(model.Component{AssetID: organisation.InsertAsset(model.Asset{}).ID})

	response := createAsset(organisation, apitest.JSON{"components": []api.ComponentInput{{ID: &existing.ID, Kind: "Lantern"}}})

	response.RequireRefusal(http.StatusConflict, "id_taken")
	assert.Len(t, listAssets(organisation, "").Items, 1)
}

func TestGuaranteeEndIsClampedToTheEndOfTheMonth(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	for installedOn, expectedEnd := range map[string]string{"2026-08-31": "2027-02-28", "2023-08-31": "2024-02-29", "2026-03-15": "2026-09-15"} {
		component := apitest.JSON{"kind": "Lantern", "installed_on": installedOn, "guarantee_months": 6}
		asset := apitest.Decode[api.Asset](createAsset(organisation, apitest.JSON{"components": []any{component}}))

		assert.Equal(t, expectedEnd, asset.Components[0].GuaranteeEndsOn.String())
	}
}

func TestImplausibleInstallationYearIsRefused(t *testing.T) {
	component := apitest.JSON{"kind": "Lantern", "installed_on": "0026-08-31"}

	createAsset(apitest.NewOrganisation(t), apitest.JSON{"components": []any{component}}).RequireInvalidField("installed_on")
}

func insertFieldOfEachKind(organisation *apitest.Organisation) {
	for _, kind := range []api.FieldKind{"text", "number", "date", "choice", "bool"} {
		organisation.InsertField(model.FieldDefinition{Key: string(kind), Kind: kind, Options: []string{"Steel"}})
	}
}

func TestCustomValuesAreStoredByKind(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	insertFieldOfEachKind(organisation)
	values := apitest.JSON{"text": " 01 ", "number": 0, "date": "2024-02-29", "choice": "steel", "bool": false}

	asset := apitest.Decode[api.Asset](createAsset(organisation, apitest.JSON{"custom": values}))

	assert.Equal(t, api.FieldValues{"text": "01", "number": 0.0, "date": "2024-02-29", "choice": "Steel", "bool": false}, asset.Custom)
}

func TestCustomValueThatDoesNotFitItsFieldIsRefused(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	insertFieldOfEachKind(organisation)

	for key, value := range (apitest.JSON{"text": 1, "number": "6", "date": "2023-02-29", "choice": "Wood", "bool": "yes", "undefined": "x"}) {
		createAsset(organisation, apitest.JSON{"custom": apitest.JSON{key: value}}).RequireInvalidField("custom." + key)
	}
}

func TestNewAssetNeedsItsRequiredFields(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertField(model.FieldDefinition{Key: "owner", Required: true})

	createAsset(organisation, nil).RequireInvalidField("custom.owner")
}

func TestHiddenFieldIsNotRequired(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertField(model.FieldDefinition{Key: "owner", Required: true, Hidden: true})

	createAsset(organisation, nil).RequireSuccess()
}

func TestCircuitMustBeAFeederPillar(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	column := organisation.InsertAsset(model.Asset{})

	createAsset(organisation, apitest.JSON{"circuit_id": column.ID}).RequireInvalidField("circuit_id")
}

func TestAnotherOrganisationsAssetIDsAreNotFound(t *testing.T) {
	organisation, other := apitest.NewOrganisation(t), apitest.NewOrganisation(t)
	pillar := insertPillar(other, "FP1")
	component := other.InsertComponent(model.Component{AssetID: pillar.ID})
	ownAsset := organisation.InsertAsset(model.Asset{})
	path := "/assets/" + pillar.ID.String()

	for _, response := range []*apitest.Response{
		organisation.Admin.Get(path),
		organisation.Admin.Get(path + "/history"),
		organisation.Admin.Patch(path, apitest.JSON{"street": "York Way"}),
		organisation.Admin.Delete(path),
		organisation.Admin.Post("/assets/details", api.AssetDetailsRequest{AssetIDs: []uuid.UUID{pillar.ID}}),
		selectAssets(organisation, square, pillar.TypeID),
		createAsset(organisation, apitest.JSON{"type_id": pillar.TypeID}),
		createAsset(organisation, apitest.JSON{"circuit_id": pillar.ID}),
		patchAsset(organisation, ownAsset.ID, api.AssetPatch{ComponentChanges: []api.ComponentChange{{RemovedComponentID: &component.ID}}}),
		patchAsset(organisation, ownAsset.ID, api.AssetPatch{ComponentCorrections: []api.ComponentCorrection{{ID: component.ID}}}),
	} {
		response.RequireRefusal(http.StatusNotFound, "not_found")
	}
}

func TestNilAssetIDIsRefused(t *testing.T) {
	createAsset(apitest.NewOrganisation(t), apitest.JSON{"id": uuid.Nil}).RequireInvalidField("id")
}
