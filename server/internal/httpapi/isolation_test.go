package httpapi_test

import (
	"cmp"
	"encoding/json"
	"maps"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

// recordIDs holds the id of one record of each kind.
type recordIDs map[string]uuid.UUID

func createRecords(organisation *apitest.Organisation) recordIDs {
	admin := organisation.Admin
	pillarType := organisation.InsertAssetType(model.AssetType{Name: "Pillar", IsFeederPillar: true})
	assetID := organisation.InsertAsset(model.Asset{}).ID
	ids := recordIDs{
		"asset":       assetID,
		"user":        organisation.Supervisor.User.ID,
		"type":        organisation.GetColumnTypeID(),
		"fault_code":  organisation.GetFaultCodeID("DOOR"),
		"field":       organisation.InsertField(model.FieldDefinition{Key: "owner"}).ID,
		"pillar":      organisation.InsertAsset(model.Asset{TypeID: pillarType.ID}).ID,
		"component":   organisation.InsertComponent(model.Component{AssetID: assetID, InstalledOn: apitest.NewDate(2026, 7, 8), GuaranteeMonths: 24}).ID,
		"work_record": organisation.CreateWorkRecord().ID,
	}
	ids["fault"] = admin.CreateFault(assetID, "OUT").ID
	ids["claim"] = apitest.Decode[api.ClaimList](admin.Get("/claims")).Items[0].ID
	ids["ticket"] = organisation.CreateAssignedTicket(assetID).ID
	ids["photo"] = apitest.Decode[api.Photo](organisation.Operative.UploadPhoto(ids["work_record"], uuid.New(), apitest.JPEG)).ID
	ids["cable_fault"] = apitest.Decode[api.CableFault](admin.Post("/cable-faults", apitest.JSON{"asset_ids": []uuid.UUID{ids["pillar"]}})).ID
	ids["report"] = apitest.Decode[api.SavedReport](admin.Post("/reports/definitions",
		api.SaveReportRequest{Name: "Assets", Definition: api.ReportDefinition{Subject: api.ReportSubjectAssets}})).ID

	update := apitest.JSON{"asset_ids": []uuid.UUID{assetID}, "field_key": "street", "new_value": "High Street"}
	update["preview_token"] = apitest.Decode[api.BulkPreview](admin.Post("/bulk/preview", update)).PreviewToken
	ids["batch"] = apitest.Decode[api.BulkBatch](admin.Post("/bulk/apply", update)).ID
	return ids
}

// expandWithOneForeignID returns, by the name of each record in template, a copy in which only that record is foreign.
func expandWithOneForeignID(template string, ownIDs, foreignIDs recordIDs) map[string]string {
	variants := map[string]string{}
	for foreignName, foreignID := range foreignIDs {
		variant := os.Expand(template, func(name string) string {
			if name == foreignName {
				return foreignID.String()
			}
			return cmp.Or(ownIDs[name], uuid.New()).String()
		})
		if strings.Contains(variant, foreignID.String()) {
			variants[foreignName] = variant
		}
	}
	return variants
}

func containsID(schema *openapi3.SchemaRef) bool {
	if schema == nil {
		return false
	}
	children := slices.AppendSeq(append(slices.Clone(schema.Value.AllOf), schema.Value.Items), maps.Values(schema.Value.Properties))
	return schema.Value.Format == "uuid" || slices.ContainsFunc(children, containsID)
}

func getBodySchema(operation *openapi3.Operation, mediaType string) *openapi3.SchemaRef {
	if operation.RequestBody == nil || operation.RequestBody.Value.Content[mediaType] == nil {
		return nil
	}
	return operation.RequestBody.Value.Content[mediaType].Schema
}

func TestEveryOperationThatTakesAnIDHasAnIsolationRequest(t *testing.T) {
	for name, operation := range loadOperations(t) {
		bodySchema := cmp.Or(getBodySchema(operation, "application/json"), getBodySchema(operation, "multipart/form-data"))
		if name != "POST /sync" && (strings.Contains(name, "{id}") || containsID(bodySchema)) {
			assert.NotEmpty(t, idRequestsByOperation[name], name)
		}
	}
}

func TestIDOfAnotherOrganisationGives404(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	ownIDs, foreignIDs := createRecords(organisation), createRecords(apitest.NewOrganisation(t))
	for name, operation := range loadOperations(t) {
		for _, request := range idRequestsByOperation[name] {
			template := strings.ReplaceAll(name, "{id}", request.pathID) + " " + cmp.Or(request.body, "{}")
			for foreignName, variant := range expandWithOneForeignID(template, ownIDs, foreignIDs) {
				response := sendRequestLine(t, organisation.Admin, operation, variant)

				assert.Equal(t, http.StatusNotFound, response.Code, "%s with a foreign %s: %s", name, foreignName, response.Body)
			}
		}
	}
}

// sendRequestLine sends "METHOD path body". For an upload, the body's properties become form fields.
func sendRequestLine(t *testing.T, client *apitest.Client, operation *openapi3.Operation, line string) *apitest.Response {
	t.Helper()
	parts := strings.SplitN(line, " ", 3)
	method, path, body := parts[0], parts[1], json.RawMessage(parts[2])
	if getBodySchema(operation, "multipart/form-data") == nil {
		return client.SendJSON(method, path, body)
	}
	var fields map[string]string
	require.NoError(t, json.Unmarshal(body, &fields))
	return client.Upload(path, "assets.csv", []byte("Reference,Latitude,Longitude\nN-1,51.54,-0.14\n"), fields)
}

func TestSyncRejectsAnIDOfAnotherOrganisation(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	ownIDs, foreignIDs := createRecords(organisation), createRecords(apitest.NewOrganisation(t))
	for kind, template := range syncPayloadsByKind {
		for foreignName, payload := range expandWithOneForeignID(template, ownIDs, foreignIDs) {
			result := organisation.Admin.SyncWrite(api.SyncKind(kind), json.RawMessage(payload))

			require.NotNil(t, result.Error, "%s with a foreign %s", kind, foreignName)
			assert.Equal(t, "not_found", result.Error.Code, "%s with a foreign %s", kind, foreignName)
		}
	}
}

func TestListsHoldNoRecordOfAnotherOrganisation(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	foreignIDs := createRecords(apitest.NewOrganisation(t))
	paths := []string{"/assets?bbox=-1,51,1,52", "/assets?search=high", "/tickets?statuses=completed", "/tickets?search=1", "/faults?search=1"}
	for name := range loadOperations(t) {
		if path, isGet := strings.CutPrefix(name, "GET "); isGet && !strings.Contains(path, "{id}") {
			paths = append(paths, path)
		}
	}

	for _, path := range paths {
		body := organisation.Admin.Get(path).Body.String()
		for foreignName, foreignID := range foreignIDs {
			assert.NotContains(t, body, foreignID.String(), "%s holds a foreign %s", path, foreignName)
		}
	}
}
