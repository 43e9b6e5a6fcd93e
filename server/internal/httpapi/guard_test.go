package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

func TestMalformedBodyIsRefusedWithItsField(t *testing.T) {
	testCases := map[string]struct {
		property      string
		value         any
		expectedField string
	}{
		"latitude out of range": {"lat", 91, "lat"},
		"blank reference":       {"reference", "  ", "reference"},
		"malformed id":          {"type_id", "17", "type_id"},
		"NUL character":         {"street", "High\x00Street", "street"},
		"object as field value": {"custom", apitest.JSON{"owner": apitest.JSON{}}, "custom.owner"},
		"impossible date": {
			"components", []apitest.JSON{{"kind": "Lantern", "installed_on": "2026-02-30"}}, "components.0.installed_on",
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			body := apitest.JSON{"type_id": uuid.New(), "reference": "1", "lat": 51, "lng": 0, "custom": apitest.JSON{"owner": nil}}
			body[testCase.property] = testCase.value

			apitest.NewOrganisation(t).Admin.Post("/assets", body).RequireInvalidField(testCase.expectedField)
		})
	}
}

func TestMissingPropertyOfAComposedSchemaIsNamed(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.Clerk.Post("/faults", apitest.JSON{"device_created_id": uuid.New()}).RequireInvalidField("asset_id")
}

func TestMalformedQueryParameterIsNamed(t *testing.T) {
	apitest.NewOrganisation(t).Clerk.Get("/assets?bbox=1,2,3").RequireInvalidField("bbox")
}

func TestMalformedPathParameterIsNamed(t *testing.T) {
	apitest.NewOrganisation(t).Clerk.Get("/assets/17").RequireInvalidField("id")
}

func TestArrayAboveItsLimitIsRefusedWithBothSizes(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	response := organisation.Admin.Post("/bulk/preview", api.BulkUpdateRequest{AssetIDs: make([]uuid.UUID, 5001), FieldKey: "street"})

	refusal := response.RequireRefusal(http.StatusUnprocessableEntity, "too_many_items")
	assert.Equal(t, "asset_ids has 5001 items, maximum is 5000", refusal.Message)
}
