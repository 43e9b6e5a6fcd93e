package settings_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func updateFaultCode(organisation *apitest.Organisation, code string, patch apitest.JSON) *apitest.Response {
	return organisation.Admin.Patch("/fault-codes/"+organisation.GetFaultCodeID(code).String(), patch)
}

func TestCreateFaultCodeAppendsACodeThatChecksGuarantees(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	created := apitest.Decode[api.FaultCode](organisation.Admin.Post("/fault-codes",
		api.CreateFaultCodeRequest{Code: "LEAN", Label: "Leaning", DefaultPriority: "p2"}))

	assert.Equal(t, api.FaultCode{ID: created.ID, Code: "LEAN", Label: "Leaning", DefaultPriority: "p2", CheckGuarantees: true},
		getLookups(organisation).FaultCodes[8])
}

func TestFaultCodeMustBeUniqueInAnyCase(t *testing.T) {
	updateFaultCode(apitest.NewOrganisation(t), "DIM", apitest.JSON{"code": "out"}).RequireRefusal(http.StatusConflict, "fault_code_taken")
}

func TestUpdateFaultCodeChangesOnlyTheGivenProperties(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	updateFaultCode(organisation, "OUT", apitest.JSON{"check_guarantees": false, "hidden": true}).RequireSuccess()

	assert.Equal(t, api.FaultCode{ID: organisation.GetFaultCodeID("OUT"), Code: "OUT", Label: "Lamp out", DefaultPriority: "p2", Hidden: true},
		getLookups(organisation).FaultCodes[0])
}

func TestDefaultFaultCodeOfATypeCannotBeHidden(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAssetType(model.AssetType{Name: "Sign"})

	updateFaultCode(organisation, "OUT", apitest.JSON{"hidden": true}).RequireRefusal(http.StatusConflict, "fault_code_in_use")
}

func TestCableFaultCodeCannotBeHidden(t *testing.T) {
	updateFaultCode(apitest.NewOrganisation(t), "CABLE", apitest.JSON{"hidden": true}).RequireRefusal(http.StatusConflict, "fault_code_built_in")
}
