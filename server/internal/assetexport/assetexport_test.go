package assetexport_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

const standardHeaders = "\ufeffReference,Asset type,Asset status,Street,Location description,Latitude,Longitude,Circuit," +
	"Wattage (W),Lantern make,Lantern supplier,Lantern install date,Lantern guarantee (months)"

func exportLines(client *apitest.Client, ids ...uuid.UUID) []string {
	response := client.Post("/assets/export", api.ExportAssetsRequest{AssetIDs: ids})
	response.RequireSuccess()
	return strings.Split(strings.TrimSuffix(response.Body.String(), "\r\n"), "\r\n")
}

func TestExportHasStandardLanternAndCustomFields(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertField(model.FieldDefinition{Key: "heritage", Label: "Heritage", Kind: api.FieldKindBool})
	pillar := organisation.InsertAsset(model.Asset{Reference: "FP-1"})
	column := organisation.InsertAsset(model.Asset{
		Reference: "017", Street: "Parkway", LocationDescription: "outside 41", Lat: 51.558191, Lng: -0.190791,
		Status: api.AssetStatusInWork, CircuitID: &pillar.ID, Custom: api.FieldValues{"heritage": true},
	})
	organisation.InsertComponent(model.Component{
		AssetID: column.ID, Make: "Axia", Supplier: "Urbis", WattageW: new(42.5), GuaranteeMonths: 24,
		InstalledOn: new(time.Date(2021, time.April, 3, 0, 0, 0, 0, time.UTC)),
	})

	assert.Equal(t, []string{
		standardHeaders + ",Heritage",
		"017,Column,In work,Parkway,outside 41,51.558191,-0.190791,FP-1,42.5,Axia,Urbis,2021-04-03,24,Yes",
	}, exportLines(organisation.Clerk, column.ID))
}

func TestExportAddsUpTheWattageOfActiveComponents(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	column := organisation.InsertAsset(model.Asset{Reference: "A"})
	organisation.InsertComponent(model.Component{AssetID: column.ID, WattageW: new(70.1)})
	organisation.InsertComponent(model.Component{AssetID: column.ID, WattageW: new(0.2), Kind: "Photocell"})
	organisation.InsertComponent(model.Component{AssetID: column.ID, WattageW: new(250.0), RemovedOn: &apitest.StartTime})

	assert.Equal(t, "A,Column,OK,,,51.54,-0.14,,70.3,,,,0", exportLines(organisation.Clerk, column.ID)[1])
}

func TestExportEscapesTextThatWouldRunAsAFormula(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	column := organisation.InsertAsset(model.Asset{Reference: "A", Street: "=1+1"})

	assert.Equal(t, "A,Column,OK,'=1+1,,51.54,-0.14,,,,,,", exportLines(organisation.Clerk, column.ID)[1])
}

func TestExportAddsTheKeyToACustomHeaderThatRepeatsAStandardOne(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertField(model.FieldDefinition{Key: "circuit", Label: "Circuit"})
	column := organisation.InsertAsset(model.Asset{})

	assert.Equal(t, standardHeaders+",Circuit (circuit)", exportLines(organisation.Clerk, column.ID)[0])
}

func TestExportOmitsHiddenFields(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertField(model.FieldDefinition{Key: "owner", Hidden: true})
	column := organisation.InsertAsset(model.Asset{Custom: api.FieldValues{"owner": "Council"}})

	assert.Equal(t, standardHeaders, exportLines(organisation.Clerk, column.ID)[0])
}

func TestExportOmitsRemovedAssets(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	removed := organisation.InsertAsset(model.Asset{Status: api.AssetStatusRemoved, RemovedAt: &apitest.StartTime})

	assert.Equal(t, []string{standardHeaders}, exportLines(organisation.Clerk, removed.ID))
}

func TestExportGives404ForAnotherOrganisationsAsset(t *testing.T) {
	otherAsset := apitest.NewOrganisation(t).InsertAsset(model.Asset{})

	response := apitest.NewOrganisation(t).Admin.Post("/assets/export", api.ExportAssetsRequest{AssetIDs: []uuid.UUID{otherAsset.ID}})

	response.RequireRefusal(http.StatusNotFound, "not_found")
}
