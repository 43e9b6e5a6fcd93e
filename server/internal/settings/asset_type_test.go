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

func getAssetTypePath(id uuid.UUID) string {
	return "/asset-types/" + id.String()
}

func TestCreateAssetTypeDefaultsToALightWithTheFirstFaultCode(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	created := apitest.Decode[api.AssetType](organisation.Admin.Post("/asset-types", apitest.JSON{"name": " Column "}))

	assert.Equal(t, []api.AssetType{{
		ID:                 created.ID,
		Name:               "Column",
		Icon:               "column",
		DefaultFaultCodeID: organisation.GetFaultCodeID("OUT"),
		IsLighting:         true,
		Fields:             []api.FieldDefinition{},
	}}, getLookups(organisation).AssetTypes)
}

func TestCreateAssetTypeRefusesATakenNameInAnyCase(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAssetType(model.AssetType{Name: "Tree"})

	response := organisation.Admin.Post("/asset-types", apitest.JSON{"name": "TREE"})

	response.RequireRefusal(http.StatusConflict, "asset_type_name_taken")
}

func TestCreateAssetTypeRefusesTheCableFaultCodeAsDefault(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	response := organisation.Admin.Post("/asset-types",
		apitest.JSON{"name": "Tree", "default_fault_code_id": organisation.GetFaultCodeID("CABLE")})

	response.RequireInvalidField("default_fault_code_id")
}

func TestCreateAssetTypeRefusesAFaultCodeOfAnotherOrganisation(t *testing.T) {
	otherFaultCodeID := apitest.NewOrganisation(t).GetFaultCodeID("OUT")

	response := apitest.NewOrganisation(t).Admin.Post("/asset-types",
		apitest.JSON{"name": "Tree", "default_fault_code_id": otherFaultCodeID})

	response.RequireRefusal(http.StatusNotFound, "not_found")
}

func TestUpdateAssetTypeStoresFalse(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.Admin.Patch(getAssetTypePath(organisation.GetColumnTypeID()), apitest.JSON{"is_lighting": false}).RequireSuccess()

	assert.False(t, getLookups(organisation).AssetTypes[0].IsLighting)
}

func TestTypeStaysAFeederPillarWhileItSuppliesACircuit(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	pillarType := organisation.InsertAssetType(model.AssetType{Name: "Pillar", IsFeederPillar: true})
	pillar := organisation.InsertAsset(model.Asset{TypeID: pillarType.ID})
	organisation.InsertAsset(model.Asset{CircuitID: &pillar.ID})

	response := organisation.Admin.Patch(getAssetTypePath(pillarType.ID), apitest.JSON{"is_feeder_pillar": false})

	response.RequireRefusal(http.StatusConflict, "feeder_pillar_in_use")
}

func TestDeleteAssetTypeRemovesATypeWithFieldsAndNoAssets(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	field := organisation.InsertField(model.FieldDefinition{Key: "owner"})

	organisation.Admin.Delete(getAssetTypePath(field.AssetTypeID)).RequireSuccess()

	assert.Empty(t, getLookups(organisation).AssetTypes)
}

func TestDeleteAssetTypeRefusesATypeWithAssets(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	asset := organisation.InsertAsset(model.Asset{})

	organisation.Admin.Delete(getAssetTypePath(asset.TypeID)).RequireRefusal(http.StatusConflict, "asset_type_in_use")
}

func TestAssetTypeOfAnotherOrganisationIsNotFound(t *testing.T) {
	admin := apitest.NewOrganisation(t).Admin
	path := getAssetTypePath(apitest.NewOrganisation(t).GetColumnTypeID())

	admin.Patch(path, apitest.JSON{"name": "Tree"}).RequireRefusal(http.StatusNotFound, "not_found")
	admin.Post(path+"/fields", apitest.JSON{"label": "Owner", "kind": "text"}).RequireRefusal(http.StatusNotFound, "not_found")
	admin.Delete(path).RequireRefusal(http.StatusNotFound, "not_found")
}
