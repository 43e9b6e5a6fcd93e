package httpapi_test

const (
	ticketsBody = `{"asset_ids": ["$asset"], "grouping": "grouped", "assignee_id": "$user", "cable_fault_id": "$cable_fault"}`
	reportBody  = `{"definition": {"subject": "assets", "type_id": "$type"}, "asset_ids": ["$asset"]}`
	savedBody   = `{"name": "New report", "definition": {"subject": "assets", "type_id": "$type"}}`
	importBody  = `{"type_id": "$type"}`
)

// idRequest is a valid request in which each $name stands for the id of a record.
type idRequest struct {
	pathID, body string
}

// idRequestsByOperation covers each operation that takes an id in its path or body, except POST /sync.
var idRequestsByOperation = map[string][]idRequest{
	"PATCH /users/{id}":             {{pathID: "$user"}},
	"DELETE /users/{id}":            {{pathID: "$user"}},
	"POST /asset-types":             {{body: `{"name": "Sign", "default_fault_code_id": "$fault_code"}`}},
	"PATCH /asset-types/{id}":       {{"$type", `{"default_fault_code_id": "$fault_code", "field_ids": ["$field"]}`}},
	"DELETE /asset-types/{id}":      {{pathID: "$type"}},
	"POST /asset-types/{id}/fields": {{"$type", `{"label": "Height", "kind": "number"}`}},
	"PATCH /fields/{id}":            {{pathID: "$field"}},
	"DELETE /fields/{id}":           {{pathID: "$field"}},
	"PATCH /fault-codes/{id}":       {{pathID: "$fault_code"}},

	"POST /assets":             {{body: `{"type_id": "$type", "circuit_id": "$pillar", "reference": "N-1", "lat": 51, "lng": 0}`}},
	"POST /assets/details":     {{body: `{"asset_ids": ["$asset"]}`}},
	"POST /assets/select":      {{body: `{"type_ids": ["$type"], "polygon": [{"lat": 50, "lng": -2}, {"lat": 50, "lng": 2}, {"lat": 54, "lng": 0}]}`}},
	"POST /assets/export":      {{body: `{"asset_ids": ["$asset"]}`}},
	"GET /assets/{id}":         {{pathID: "$asset"}},
	"DELETE /assets/{id}":      {{pathID: "$asset"}},
	"GET /assets/{id}/history": {{pathID: "$asset"}},
	"PATCH /assets/{id}": {
		{"$asset", `{"circuit_id": "$pillar", "component_changes": [{"removed_component_id": "$component"}]}`},
		{"$asset", `{"component_corrections": [{"id": "$component", "make": "Other"}]}`},
	},

	"POST /faults":        {{body: `{"device_created_id": "$new", "asset_id": "$asset", "fault_code_id": "$fault_code"}`}},
	"POST /faults/cancel": {{body: `{"fault_ids": ["$fault"], "reason": "Duplicate"}`}},
	"GET /faults/{id}":    {{pathID: "$fault"}},
	"POST /claims/decide": {{body: `{"claim_ids": ["$claim"], "status": "accepted"}`}},
	"GET /claims/{id}":    {{pathID: "$claim"}},

	"POST /tickets":             {{body: ticketsBody}},
	"POST /tickets/preview":     {{body: ticketsBody}},
	"GET /tickets/{id}":         {{pathID: "$ticket"}},
	"PATCH /tickets/{id}":       {{"$ticket", `{"assignee_id": "$user"}`}},
	"POST /tickets/{id}/cancel": {{pathID: "$ticket"}},
	"POST /tickets/{id}/start":  {{"$ticket", `{"device_created_id": "$new"}`}},
	"POST /tickets/{id}/complete": {{"$ticket", `{"device_created_id": "$new", "work_records": [
		{"id": "$new", "asset_id": "$asset", "work_type": "Repair", "component_changes": [{"removed_component_id": "$component"}]}]}`}},
	"POST /work-records/{id}/photos": {{pathID: "$work_record"}},
	"GET /photos/{id}":               {{pathID: "$photo"}},

	"POST /cable-faults":       {{body: `{"asset_ids": ["$asset", "$pillar"]}`}},
	"GET /cable-faults/{id}":   {{pathID: "$cable_fault"}},
	"PATCH /cable-faults/{id}": {{"$cable_fault", `{"asset_ids": ["$asset"]}`}},

	"POST /reports/run":                {{body: reportBody}},
	"POST /reports/export":             {{body: reportBody}},
	"POST /reports/assets":             {{body: reportBody}},
	"POST /reports/definitions":        {{body: savedBody}},
	"PUT /reports/definitions/{id}":    {{"$report", savedBody}},
	"DELETE /reports/definitions/{id}": {{pathID: "$report"}},

	"POST /bulk/preview": {
		{body: `{"asset_ids": ["$asset"], "field_key": "circuit_id", "new_value": "$pillar"}`},
		{body: `{"filter": {"type_id": "$type"}, "field_key": "street", "new_value": "Mill Lane"}`},
	},
	"POST /bulk/apply": {
		{body: `{"asset_ids": ["$asset"], "field_key": "circuit_id", "new_value": "$pillar", "preview_token": ""}`},
		{body: `{"filter": {"type_id": "$type"}, "field_key": "street", "new_value": "Mill Lane", "preview_token": ""}`},
	},
	"POST /bulk/{id}/undo": {{pathID: "$batch"}},

	"POST /imports/inspect":     {{body: importBody}},
	"POST /imports/preview":     {{body: importBody}},
	"POST /imports/apply":       {{body: importBody}},
	"POST /imports/failed-rows": {{body: importBody}},
}

var syncPayloadsByKind = map[string]string{
	"create_fault":      `{"asset_id": "$asset", "fault_code_id": "$fault_code"}`,
	"cancel_fault":      `{"fault_id": "$fault"}`,
	"add_fault_note":    `{"fault_id": "$fault", "note": "Still out"}`,
	"create_own_ticket": `{"id": "$new", "asset_id": "$asset"}`,
	"start_ticket":      `{"ticket_id": "$ticket"}`,
	"unstart_ticket":    `{"ticket_id": "$ticket"}`,
	"complete_ticket":   `{"ticket_id": "$ticket", "work_records": [{"id": "$new", "asset_id": "$asset", "work_type": "Repair"}]}`,
	"create_asset":      `{"type_id": "$type", "circuit_id": "$pillar", "reference": "N-1", "lat": 51, "lng": 0}`,
	"update_asset":      `{"asset_id": "$asset", "circuit_id": "$pillar"}`,
}
