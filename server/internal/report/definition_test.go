package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

var subjects = []string{"assets", "components", "faults", "tickets", "work", "claims"}

func TestFaultsGroupedByTypeGivesCountsPerType(t *testing.T) {
	f := newFixture(t)
	sign := f.InsertAsset(model.Asset{TypeID: f.InsertAssetType(model.AssetType{Name: "Sign"}).ID})
	f.insertFault(model.Fault{AssetID: sign.ID})
	f.insertFault(model.Fault{})
	f.insertFault(model.Fault{})

	result := f.runDefinition(JSON{"subject": "faults", "group_by": "type"})

	assert.Equal(t, []JSON{{"type": "Column", "count": 2.0}, {"type": "Sign", "count": 1.0}}, getValues(result))
}

func TestColumnsLastTestedOverSixYearsAgoByStreet(t *testing.T) {
	f := newFixture(t)
	f.InsertField(model.FieldDefinition{Key: "last_tested", Kind: api.FieldKindDate})
	f.InsertAssets(2, model.Asset{Street: "Parkway", Custom: JSON{"last_tested": "2021-01-07"}})
	f.InsertAsset(model.Asset{Street: "Oval Road", Custom: JSON{"last_tested": "2015-05-01"}})
	f.InsertAsset(model.Asset{Street: "Oval Road", Custom: JSON{"last_tested": "2021-01-08"}})
	f.InsertAsset(model.Asset{Street: "Oval Road"})

	result := f.runDefinition(JSON{
		"subject": "assets", "type_id": f.GetColumnTypeID(), "group_by": "street",
		"filters": []JSON{{"field": "custom.last_tested", "operator": "older_than", "value": 6, "unit": "year"}},
	})

	assert.Equal(t, []any{"Parkway", "Oval Road"}, getColumn(result, "street"))
	assert.Equal(t, []any{2.0, 1.0}, getColumn(result, "count"))
}

func TestAssetsWithTheMostFaultsThisYear(t *testing.T) {
	f := newFixture(t)
	first, second := f.InsertAsset(model.Asset{Reference: "C1"}), f.InsertAsset(model.Asset{Reference: "C2"})
	f.insertFault(model.Fault{AssetID: first.ID, RaisedAt: parseTime("2026-12-31T23:59:00Z")})
	f.insertFault(model.Fault{AssetID: first.ID})
	f.insertFault(model.Fault{AssetID: second.ID, RaisedAt: parseTime("2027-01-01T00:00:00Z")})
	f.insertFault(model.Fault{AssetID: second.ID})

	result := f.runDefinition(JSON{
		"subject": "faults", "group_by": "reference", "filters": []JSON{{"field": "raised_at", "operator": "in_current", "unit": "year"}},
	})

	assert.Equal(t, []JSON{{"reference": "C2", "count": 2.0}, {"reference": "C1", "count": 1.0}}, getValues(result))
}

func TestDatesAreGroupedByLocalMonthInSequence(t *testing.T) {
	f := newFixture(t)
	for _, raisedAt := range []string{"2026-06-30T22:59:00Z", "2026-06-30T23:00:00Z", "2026-07-15T12:00:00Z"} {
		f.insertFault(model.Fault{RaisedAt: parseTime(raisedAt)})
	}

	result := f.runDefinition(JSON{"subject": "faults", "group_by": "raised_at"})

	assert.Equal(t, []JSON{{"raised_at": "2026-06", "count": 1.0}, {"raised_at": "2026-07", "count": 2.0}}, getValues(result))
}

func TestTicketWithSeveralAssetsOfTheTypeCountsOnce(t *testing.T) {
	f := newFixture(t)
	f.insertTicket(model.Ticket{}, f.InsertAssets(3, model.Asset{Street: "Parkway"})...)
	f.insertTicket(model.Ticket{}, f.InsertAsset(model.Asset{TypeID: f.InsertAssetType(model.AssetType{Name: "Sign"}).ID}).ID)

	result := f.runDefinition(JSON{"subject": "tickets", "type_id": f.GetColumnTypeID(), "columns": []string{"street", "asset_count"}})

	assert.Equal(t, []JSON{{"street": "Parkway", "asset_count": 3.0}}, getValues(result))
}

func TestTotalAverageWeighsEachRecordEqually(t *testing.T) {
	f := newFixture(t)
	f.insertRepair(day, model.Fault{Priority: api.PriorityP1})
	f.insertRepair(day, model.Fault{Priority: api.PriorityP1})
	f.insertRepair(10*day, model.Fault{Priority: api.PriorityP3})

	assert.Equal(t, 4.0, f.runDefinition(JSON{"subject": "faults", "group_by": "priority"}).Totals["average_repair_days"])
}

func TestGroupKeyListsExactlyThatGroup(t *testing.T) {
	f := newFixture(t)
	expected := f.InsertAsset(model.Asset{Street: "Parkway"})
	f.InsertAsset(model.Asset{Street: "PARKWAY"})

	result := f.runReport(JSON{"definition": JSON{"subject": "assets", "group_by": "street"}, "group_key": []string{"Parkway"}})

	require.Len(t, result.Rows, 1)
	assert.Equal(t, &expected.ID, result.Rows[0].RecordID)
}

func TestEveryPageHasTheTotalsOfTheWholeResult(t *testing.T) {
	for _, layout := range []string{"groups", "records"} {
		t.Run(layout, func(t *testing.T) {
			f := newFixture(t)
			for _, street := range []string{"b", "C", "a"} {
				f.InsertAsset(model.Asset{Street: street})
			}
			request := JSON{
				"definition": JSON{"subject": "assets", "group_by": "street"},
				"layout":     layout, "sort": JSON{"key": "street", "descending": true}, "limit": 2,
			}

			first := f.runReport(request)
			request["cursor"] = first.NextCursor
			second := f.runReport(request)

			assert.Equal(t, []any{"C", "b", "a"}, append(getColumn(first, "street"), getColumn(second, "street")...))
			assert.Equal(t, []any{3, 3.0, 3, 3.0}, []any{first.RowCount, first.Totals["count"], second.RowCount, second.Totals["count"]})
			assert.Nil(t, second.NextCursor)
		})
	}
}

func TestEveryListedFieldSortsGroupsAndOpensItsGroups(t *testing.T) {
	f := newFixture(t)
	f.insertOneOfEach()
	f.insertCustomValues()

	for _, subject := range subjects {
		for _, field := range apitest.Decode[api.ReportFieldList](f.Supervisor.Get("/reports/fields?subject=" + subject)).Items {
			key := field.Column.Key
			definition, sort := JSON{"subject": subject, "columns": []string{key}}, JSON{"key": key, "descending": true}
			assert.NotEmpty(t, f.runReport(JSON{"definition": definition, "sort": sort}).Rows, "%s.%s", subject, key)
			if len(field.Operators) == 0 {
				continue
			}
			definition["group_by"] = key
			for _, group := range f.runReport(JSON{"definition": definition, "sort": sort}).Rows {
				records := f.runReport(JSON{"definition": definition, "group_key": group.GroupKey})
				assert.EqualValues(t, group.Values["count"], len(records.Rows), "%s.%s %v", subject, key, group.GroupKey)
			}
		}
	}
}

func TestSubjectsOmitOtherOrganisations(t *testing.T) {
	newFixture(t).insertOneOfEach()
	empty := newFixture(t)

	for _, subject := range subjects {
		assert.Zero(t, empty.runDefinition(JSON{"subject": subject}).RowCount, subject)
	}
}

func TestAnotherOrganisationsTypeIsNotFound(t *testing.T) {
	definition := JSON{"subject": "assets", "type_id": newFixture(t).GetColumnTypeID()}

	newFixture(t).Supervisor.Post("/reports/run", JSON{"definition": definition}).RequireRefusal(http.StatusNotFound, "not_found")
}
