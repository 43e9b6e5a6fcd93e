package importer_test

import (
	"encoding/json"
	"maps"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

type formFields = map[string]string

// fixture is an organisation whose administrator imports files as the Column type.
type fixture struct {
	*apitest.Organisation
	t testing.TB
}

func newFixture(t testing.TB) fixture {
	return fixture{Organisation: apitest.NewOrganisation(t), t: t}
}

func (f fixture) upload(operation, content string, extraFields ...formFields) *apitest.Response {
	f.t.Helper()
	fields := formFields{"type_id": f.GetColumnTypeID().String()}
	for _, extra := range extraFields {
		maps.Copy(fields, extra)
	}
	f.AdvanceTime(time.Minute)
	return f.Admin.Upload("/imports/"+operation, "lights.csv", []byte(content), fields)
}

func (f fixture) inspectFile(content string) api.ImportInspection {
	f.t.Helper()
	return apitest.Decode[api.ImportInspection](f.upload("inspect", content))
}

func (f fixture) previewFile(content string, fields ...formFields) api.ImportResult {
	f.t.Helper()
	return apitest.Decode[api.ImportResult](f.upload("preview", content, fields...))
}

func (f fixture) applyFile(content string, fields ...formFields) api.ImportResult {
	f.t.Helper()
	return apitest.Decode[api.ImportResult](f.upload("apply", content, fields...))
}

// overrideMapping returns the suggested mapping of content, with items in place of those for the same columns.
func (f fixture) overrideMapping(content string, items ...api.ImportColumnMapping) formFields {
	f.t.Helper()
	mapping := f.inspectFile(content).ColumnMapping
	for index := range mapping {
		for _, item := range items {
			if item.Column == mapping[index].Column {
				mapping[index] = item
			}
		}
	}
	mappingJSON, err := json.Marshal(mapping)
	require.NoError(f.t, err)
	return formFields{"column_mapping": string(mappingJSON)}
}

func (f fixture) listAssets() []api.AssetSummary {
	f.t.Helper()
	return apitest.Decode[api.AssetSummaryList](f.Admin.Get("/assets")).Items
}

func (f fixture) listReferences() []string {
	f.t.Helper()
	var references []string
	for _, summary := range f.listAssets() {
		references = append(references, summary.Reference)
	}
	return references
}

func (f fixture) getAsset(reference string) api.Asset {
	f.t.Helper()
	for _, summary := range f.listAssets() {
		if summary.Reference == reference {
			return apitest.Decode[api.Asset](f.Admin.Get("/assets/" + summary.ID.String()))
		}
	}
	require.FailNow(f.t, "no asset has reference "+reference)
	return api.Asset{}
}

func (f fixture) editAsset(reference string, patch apitest.JSON) {
	f.t.Helper()
	f.AdvanceTime(time.Minute)
	f.Admin.Patch("/assets/"+f.getAsset(reference).ID.String(), patch).RequireSuccess()
}

type counts struct{ created, updated, unchanged, failed int }

func getCounts(result api.ImportResult) counts {
	return counts{result.CreatedCount, result.UpdatedCount, result.UnchangedCount, result.FailedCount}
}

func listErrorCodes(result api.ImportResult) []string {
	var codes []string
	for _, rowError := range result.RowErrors {
		codes = append(codes, string(rowError.Code))
	}
	return codes
}
