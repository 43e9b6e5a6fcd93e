package report_test

import "testing"

func TestInvalidRequestNamesTheField(t *testing.T) {
	withFilter := func(filter JSON) JSON {
		return JSON{"definition": JSON{"subject": "faults", "filters": []JSON{filter}}}
	}
	for _, testCase := range []struct {
		expectedField string
		request       JSON
	}{
		{"definition", JSON{}},
		{"definition", JSON{"predefined_key": "energy_by_type", "definition": JSON{"subject": "assets"}}},
		{"definition.subject", JSON{"definition": JSON{"subject": "users"}}},
		{"definition.group_by", JSON{"definition": JSON{"subject": "assets", "group_by": "street; DROP TABLE assets"}}},
		{"definition.group_by", JSON{"definition": JSON{"subject": "faults", "group_by": "fault_number"}}},
		{"definition.subgroup_by", JSON{"definition": JSON{"subject": "assets", "subgroup_by": "street"}}},
		{"definition.columns.1", JSON{"definition": JSON{"subject": "assets", "columns": []string{"street", "org_id"}}}},
		{"definition.filters.0.field", withFilter(JSON{"field": "password_hash", "operator": "is_empty"})},
		{"definition.filters.0.operator", withFilter(JSON{"field": "street", "operator": "older_than"})},
		{"definition.filters.0.value", withFilter(JSON{"field": "repair_days", "operator": "at_least", "value": "two"})},
		{"definition.filters.0.value", withFilter(JSON{"field": "raised_at", "operator": "equals", "value": "2027-02-30"})},
		{"definition.filters.0.value", withFilter(JSON{"field": "raised_at", "operator": "older_than", "value": 1e12, "unit": "year"})},
		{"definition.filters.0.unit", withFilter(JSON{"field": "raised_at", "operator": "in_current"})},
		{"definition.filters.0.values", withFilter(JSON{"field": "status", "operator": "any_of"})},
		{"definition.filters.0.values.0", withFilter(JSON{"field": "type", "operator": "any_of", "values": []string{"Column"}})},
		{"sort.key", JSON{"predefined_key": "inventory_by_type", "sort": JSON{"key": "street", "descending": false}}},
		{"group_key", JSON{"predefined_key": "faults_by_status", "group_key": []string{"open", "open"}}},
		{"group_key.0", JSON{"predefined_key": "inventory_by_type", "group_key": []int{1}}},
		{"cursor", JSON{"predefined_key": "inventory_by_type", "cursor": "LTE"}},
		{"end_date", JSON{"predefined_key": "energy_by_type", "start_date": "2027-01-01"}},
		{"end_date", JSON{"predefined_key": "energy_by_type", "start_date": "2027-01-02", "end_date": "2027-01-01"}},
	} {
		t.Run(testCase.expectedField, func(t *testing.T) {
			newFixture(t).Supervisor.Post("/reports/run", testCase.request).RequireInvalidField(testCase.expectedField)
		})
	}
}
