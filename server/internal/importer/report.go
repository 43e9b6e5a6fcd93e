package importer

import (
	"slices"

	"lampwright/server/api"
	"lampwright/server/internal/importer/table"
)

const (
	maxListedErrorCount  = 1000
	maxListedChangeCount = 200
	maxPointCount        = 20_000
)

// report accumulates the outcome of each row.
type report struct {
	result api.ImportResult
	// rowErrors has every failed row.
	rowErrors   []api.ImportRowError
	questions   questionList
	pointStride int
}

func newReport(mapping api.ImportMapping, rowCount int) *report {
	return &report{
		result:      api.ImportResult{ColumnMapping: mapping, Changes: []api.ImportChange{}, Conflicts: []api.ImportChange{}, Points: []api.ImportPoint{}},
		rowErrors:   []api.ImportRowError{},
		pointStride: (rowCount + maxPointCount - 1) / maxPointCount,
	}
}

func (report *report) addFailure(row identifiedRow, failure *failure) {
	report.rowErrors = append(report.rowErrors, api.ImportRowError{
		Line: row.Line, Reference: table.TruncateText(row.reference, maxReferenceLength), Code: failure.code, Reason: failure.reason,
	})
}

func (report *report) addPlan(plan rowPlan) {
	result := &report.result
	lat, lng := plan.position.Lat, plan.position.Lng
	if planIndex := result.CreatedCount + result.UpdatedCount + result.UnchangedCount; planIndex%report.pointStride == 0 {
		result.Points = append(result.Points, api.ImportPoint{Reference: plan.reference, TypeID: plan.typeID, Lat: lat, Lng: lng})
	}
	if bounds := result.Bounds; bounds == nil {
		result.Bounds = &api.Bounds{West: lng, South: lat, East: lng, North: lat}
	} else {
		*bounds = api.Bounds{West: min(bounds.West, lng), South: min(bounds.South, lat), East: max(bounds.East, lng), North: max(bounds.North, lat)}
	}

	switch {
	case plan.isNew:
		result.CreatedCount++
	case len(plan.changes) > 0:
		result.UpdatedCount++
	default:
		result.UnchangedCount++
	}
	result.ConflictCount += len(plan.conflicts)
	result.Changes = appendChanges(result.Changes, plan.changes)
	result.Conflicts = appendChanges(result.Conflicts, plan.conflicts)
}

func appendChanges(listed, added []api.ImportChange) []api.ImportChange {
	return append(listed, added[:min(len(added), maxListedChangeCount-len(listed))]...)
}

// listRowErrors returns the error of every failed row, in file order.
func (report *report) listRowErrors() []api.ImportRowError {
	slices.SortFunc(report.rowErrors, func(first, second api.ImportRowError) int { return first.Line - second.Line })
	return report.rowErrors
}

func (report *report) toResult() api.ImportResult {
	result := report.result
	result.FailedCount = len(report.rowErrors)
	result.RowErrors = report.listRowErrors()[:min(result.FailedCount, maxListedErrorCount)]
	result.Questions = report.questions.toAPI()
	return result
}
