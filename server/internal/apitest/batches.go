package apitest

import "lampwright/server/api"

// ApplyBulkUpdate previews request, applies it and requires that both are accepted.
func (client *Client) ApplyBulkUpdate(request api.ApplyBulkUpdateRequest) api.BulkBatch {
	client.organisation.t.Helper()
	request.PreviewToken = Decode[api.BulkPreview](client.Post("/bulk/preview", request)).PreviewToken
	return Decode[api.BulkBatch](client.Post("/bulk/apply", request))
}

// ImportColumns has the Admin import a CSV file as assets of the Column type.
func (organisation *Organisation) ImportColumns(content string) {
	organisation.t.Helper()
	fields := map[string]string{"type_id": organisation.GetColumnTypeID().String()}
	organisation.Admin.Upload("/imports/apply", "columns.csv", []byte(content), fields).RequireSuccess()
}
