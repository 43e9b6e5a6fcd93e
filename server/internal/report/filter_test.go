package report_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/model"
)

// insertCustomValues stores assets A and B with a value of each field kind, and C with none.
func (f *fixture) insertCustomValues() {
	f.InsertField(model.FieldDefinition{Key: "note"})
	f.InsertField(model.FieldDefinition{Key: "height", Kind: api.FieldKindNumber})
	f.InsertField(model.FieldDefinition{Key: "tested", Kind: api.FieldKindDate})
	f.InsertField(model.FieldDefinition{Key: "painted", Kind: api.FieldKindBool})
	f.InsertField(model.FieldDefinition{Key: "owner", Kind: api.FieldKindChoice, Options: []string{"Council", `Parish, "east"`}})
	f.InsertAsset(model.Asset{Reference: "A", Custom: JSON{"note": "100% Steel", "height": 8, "tested": "2026-12-08", "painted": true, "owner": "Council"}})
	f.InsertAsset(model.Asset{Reference: "B", Custom: JSON{"note": "Iron", "height": 10, "tested": "2027-01-10", "painted": false, "owner": `Parish, "east"`}})
	f.InsertAsset(model.Asset{Reference: "C"})
}

func TestFilterOperators(t *testing.T) {
	f := newFixture(t)
	f.insertCustomValues()

	// Today is Friday 8 January 2027.
	for _, testCase := range []struct {
		filter   JSON
		expected []any
	}{
		{JSON{"field": "custom.note", "operator": "contains", "value": "steel"}, []any{"A"}},
		{JSON{"field": "custom.note", "operator": "contains", "value": "%"}, []any{"A"}},
		{JSON{"field": "custom.note", "operator": "equals", "value": " iron "}, []any{"B"}},
		{JSON{"field": "custom.note", "operator": "equals", "value": "' OR '1'='1 @org_id ?"}, []any{}},
		{JSON{"field": "custom.note", "operator": "not_equals", "value": "Iron"}, []any{"A", "C"}},
		{JSON{"field": "custom.note", "operator": "is_empty"}, []any{"C"}},
		{JSON{"field": "custom.note", "operator": "is_not_empty"}, []any{"A", "B"}},
		{JSON{"field": "custom.height", "operator": "equals", "value": 8}, []any{"A"}},
		{JSON{"field": "custom.height", "operator": "greater_than", "value": 8}, []any{"B"}},
		{JSON{"field": "custom.height", "operator": "at_least", "value": 8}, []any{"A", "B"}},
		{JSON{"field": "custom.height", "operator": "less_than", "value": 10}, []any{"A"}},
		{JSON{"field": "custom.height", "operator": "at_most", "value": 10}, []any{"A", "B"}},
		{JSON{"field": "custom.painted", "operator": "equals", "value": false}, []any{"B"}},
		{JSON{"field": "custom.owner", "operator": "any_of", "values": []string{`Parish, "east"`}}, []any{"B"}},
		{JSON{"field": "custom.owner", "operator": "none_of", "values": []string{"Council"}}, []any{"B", "C"}},
		{JSON{"field": "custom.tested", "operator": "equals", "value": "2026-12-08"}, []any{"A"}},
		{JSON{"field": "custom.tested", "operator": "at_least", "value": "2027-01-10"}, []any{"B"}},
		{JSON{"field": "custom.tested", "operator": "at_most", "value": "2027-01-09"}, []any{"A"}},
		{JSON{"field": "custom.tested", "operator": "in_current", "unit": "week"}, []any{"B"}},
		{JSON{"field": "custom.tested", "operator": "in_previous", "unit": "month"}, []any{"A"}},
		{JSON{"field": "custom.tested", "operator": "within_last", "value": 1, "unit": "month"}, []any{"A"}},
		{JSON{"field": "custom.tested", "operator": "within_next", "value": 2, "unit": "day"}, []any{"B"}},
		{JSON{"field": "custom.tested", "operator": "older_than", "value": 1, "unit": "month"}, []any{}},
		{JSON{"field": "type", "operator": "none_of", "values": []any{f.GetColumnTypeID()}}, []any{}},
	} {
		t.Run(fmt.Sprint(testCase.filter["field"], " ", testCase.filter["operator"]), func(t *testing.T) {
			assert.Equal(t, testCase.expected, f.filterReferences(testCase.filter))
		})
	}
}

func TestPreviousMonthOnThe31stIsNotTheCurrentMonth(t *testing.T) {
	f := newFixture(t)
	f.SetTime(parseTime("2026-11-15T12:00:00Z"))
	f.InsertAsset(model.Asset{Reference: "November"})
	f.SetTime(parseTime("2026-12-31T12:00:00Z"))
	f.InsertAsset(model.Asset{Reference: "December"})
	f.Supervisor = f.NewClient(api.RoleSupervisor)

	assert.Equal(t, []any{"November"}, f.filterReferences(JSON{"field": "created_at", "operator": "in_previous", "unit": "month"}))
}

func TestMoneyFilterComparesDecimals(t *testing.T) {
	f := newFixture(t)
	f.insertClaim(model.Claim{}, "120.10")
	f.insertClaim(model.Claim{}, "120.11")

	result := f.runDefinition(JSON{"subject": "claims", "filters": []JSON{{"field": "amount", "operator": "equals", "value": "120.1"}}})

	assert.Equal(t, []any{"120.1"}, getColumn(result, "amount"))
}

func TestKeyWithDifferentKindsAcrossTypesIsText(t *testing.T) {
	f := newFixture(t)
	treeTypeID := f.InsertAssetType(model.AssetType{Name: "Tree"}).ID
	f.InsertField(model.FieldDefinition{Key: "height", Kind: api.FieldKindNumber})
	f.InsertField(model.FieldDefinition{Key: "height", AssetTypeID: treeTypeID})
	f.InsertAsset(model.Asset{Custom: JSON{"height": 8}})
	f.InsertAsset(model.Asset{TypeID: treeTypeID, Custom: JSON{"height": "tall"}})

	result := f.runDefinition(JSON{"subject": "assets", "columns": []string{"custom.height"}})

	assert.Equal(t, []any{"8", "tall"}, getColumn(result, "custom.height"))
}

func TestRemovedOptionIsStillOfferedAsAFilter(t *testing.T) {
	f := newFixture(t)
	field := f.InsertField(model.FieldDefinition{Key: "material", Kind: "choice", Options: []string{"Steel"}, FormerOptions: []string{"Steal"}})

	response := f.Supervisor.Get("/reports/fields?subject=assets&type_id=" + field.AssetTypeID.String())

	assert.Contains(t, response.Body.String(), `"value":"Steal"`)
}
