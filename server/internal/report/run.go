package report

import (
	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/optional"
	"lampwright/server/internal/pagination"
)

// Run returns one page of a report and the totals of the whole result.
func Run(scope access.Scope, request api.RunReportRequest) (api.ReportResult, error) {
	// Any column can be the sort key, an aggregate included, so the cursor is an offset.
	cursor, err := pagination.DecodeCursor[uint32](request.Cursor)
	if err != nil {
		return api.ReportResult{}, err
	}
	offset, pageSize := int(optional.GetOr(cursor, 0)), pagination.GetPageSize(request.Limit)
	q, err := prepareQuery(scope, request)
	if err != nil {
		return api.ReportResult{}, err
	}
	rows, totals, err := q.loadPage(offset, pageSize+1)
	if err != nil {
		return api.ReportResult{}, err
	}
	rows, nextCursor, err := pagination.TrimPage(rows, pageSize, func(api.ReportRow) int { return offset + pageSize })
	periodField, _ := q.subject.findField(q.subject.periodKey)
	return api.ReportResult{
		Subject:      q.source.Subject,
		Layout:       q.layout,
		Columns:      q.listColumns(),
		Rows:         rows,
		RowCount:     int(totals[0].(int64)),
		NextCursor:   nextCursor,
		TotalColumns: q.listTotalColumns(),
		Totals:       toValues(q.listTotalColumns(), totals[1:]),
		Filters:      q.appliedFilters,
		PeriodLabel:  periodField.Label,
		EnergyBasis:  q.energyBasis,
	}, err
}

// loadPage returns up to limit rows and the values of buildTotalsSQL.
func (q *query) loadPage(offset, limit int) (rows []api.ReportRow, totals []any, err error) {
	columns := q.listColumns()
	statement := q.buildRowsSQL() + " LIMIT " + bindValue(q.parameters, limit, "bigint") + " OFFSET " + bindValue(q.parameters, offset, "bigint")
	err = q.scanRows(statement, func(scanned []any) error {
		rows = append(rows, q.toRow(columns, scanned))
		if q.isGrouped() {
			totals = scanned[len(columns):]
		}
		return nil
	})
	if err != nil || totals != nil {
		return rows, totals, err
	}
	err = q.scanRows(q.buildTotalsSQL(), func(scanned []any) error {
		totals = scanned
		return nil
	})
	return rows, totals, err
}
