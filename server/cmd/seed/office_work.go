package main

import (
	"time"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/bulk"
	"lampwright/server/internal/report"
)

// scheduleOfficeWork adds two saved reports, an old bulk update and one that can still be undone.
func (demo *demo) scheduleOfficeWork() {
	demo.scheduleSavedReport(200, "Public reports by month", api.ReportDefinition{
		Subject: api.ReportSubjectFaults,
		Filters: []api.ReportFilter{{Field: "source", Operator: api.ReportOperatorAnyOf, Values: []string{"public"}}},
		GroupBy: new("raised_at"),
	})
	demo.scheduleSavedReport(60, "Columns due an electrical test", api.ReportDefinition{
		Subject: api.ReportSubjectAssets,
		TypeID:  new(demo.assetTypeIDs["column"]),
		Filters: []api.ReportFilter{{Field: "custom.last_tested", Operator: api.ReportOperatorOlderThan, Value: 5.0, Unit: new(api.ReportDateUnitYear)}},
		GroupBy: new("street"),
	})
	demo.scheduleOwnerChange(demo.pickTime(120, 9, 16), "column", "Elielinaukio", "Transport")
	demo.scheduleOwnerChange(demo.now.Add(-15*time.Minute), "tree", "Mannerheimintie", "City")
}

func (demo *demo) scheduleOwnerChange(appliedAt time.Time, assetType, street, owner string) {
	filter := &api.BulkFilter{TypeID: new(demo.assetTypeIDs[assetType]), Street: &street}
	demo.schedule(appliedAt, demo.supervisor, func(scope access.Scope) error {
		preview, err := bulk.Preview(scope, api.BulkUpdateRequest{Filter: filter, FieldKey: "owner", NewValue: owner})
		if err != nil {
			return err
		}
		_, err = bulk.Apply(scope, api.ApplyBulkUpdateRequest{Filter: filter, FieldKey: "owner", NewValue: owner, PreviewToken: preview.PreviewToken})
		return err
	})
}

func (demo *demo) scheduleSavedReport(daysAgo int, name string, definition api.ReportDefinition) {
	demo.schedule(demo.pickTime(daysAgo, 9, 16), demo.supervisor, func(scope access.Scope) error {
		_, err := report.CreateSaved(scope, api.SaveReportRequest{Name: name, Definition: definition})
		return err
	})
}
