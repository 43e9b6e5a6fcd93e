package report

import (
	"time"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/ticket"
)

const (
	overviewMonthCount = 12
	monthLayout        = "2006-01"
)

const overviewSQL = `
WITH lighting_types AS (SELECT id FROM asset_types WHERE org_id = @org_id AND is_lighting)
SELECT *, light_count - faulty_light_count AS working_light_count
FROM (
	SELECT count(*) AS asset_count, count(*) FILTER (WHERE type_id = ANY(ARRAY(TABLE lighting_types))) AS light_count
	FROM assets WHERE org_id = @org_id AND removed_at IS NULL
) AS inventory, (
	SELECT count(*) AS fault_count FROM faults WHERE org_id = @org_id
) AS raised, (
	SELECT count(*) AS open_fault_count, count(cable_fault_id) AS open_cable_fault_count,
		count(DISTINCT asset_id) FILTER (WHERE type_id IN (TABLE lighting_types)) AS faulty_light_count
	FROM faults JOIN assets ON assets.id = faults.asset_id AND assets.org_id = faults.org_id
	WHERE faults.org_id = @org_id AND faults.status IN ('open', 'ticketed') AND removed_at IS NULL
) AS unresolved, (
	SELECT count(*) FILTER (WHERE cable_fault_id IS NULL) AS repaired_count,
		count(*) FILTER (WHERE cable_fault_id IS NULL AND fixed_at - raised_at <= make_interval(secs => CASE priority
			WHEN 'p1' THEN CAST(@p1_seconds AS float8) WHEN 'p2' THEN @p2_seconds ELSE @p3_seconds END
		)) AS repaired_on_time_count,
		avg(` + repairDays + `) FILTER (WHERE cable_fault_id IS NULL) AS average_repair_days,
		avg(` + repairDays + `) FILTER (WHERE cable_fault_id IS NOT NULL) AS average_cable_repair_days
	FROM faults WHERE org_id = @org_id AND fixed_at >= @first_month_start
) AS repairs, (
	SELECT count(*) AS overdue_ticket_count FROM tickets WHERE org_id = @org_id AND ` + isTicketOverdue + `
) AS overdue, (
	SELECT count(*) AS claim_count, trim_scale(coalesce(sum(amount), 0)) AS recovered_amount FROM claims WHERE org_id = @org_id
) AS guarantees`

// width_bucket returns the 1-based index of the month that holds an instant.
const monthlyFaultsSQL = `
SELECT month, coalesce(raised_count, 0) AS raised_count, coalesce(fixed_count, 0) AS fixed_count
FROM unnest(CAST(@months AS text[])) WITH ORDINALITY AS months (month, month_index)
LEFT JOIN (
	SELECT width_bucket(raised_at, CAST(@month_starts AS timestamptz[])) AS month_index, count(*) AS raised_count
	FROM faults WHERE org_id = @org_id AND raised_at >= @first_month_start AND status <> 'cancelled' GROUP BY month_index
) AS raised USING (month_index)
LEFT JOIN (
	SELECT width_bucket(fixed_at, CAST(@month_starts AS timestamptz[])) AS month_index, count(*) AS fixed_count
	FROM faults WHERE org_id = @org_id AND fixed_at >= @first_month_start GROUP BY month_index
) AS fixed USING (month_index)
ORDER BY month_index`

// overviewRow is api.ReportOverview with a tag that stops GORM from reading MonthlyFaults as an association.
type overviewRow struct {
	AssetCount             int
	AverageCableRepairDays *float64
	AverageRepairDays      *float64
	ClaimCount             int
	FaultCount             int
	LightCount             int
	MonthlyFaults          []api.MonthlyFaultCount `gorm:"-"`
	OpenCableFaultCount    int
	OpenFaultCount         int
	OverdueTicketCount     int
	RecoveredAmount        api.Decimal
	RepairedCount          int
	RepairedOnTimeCount    int
	WorkingLightCount      int
}

// GetOverview returns the headline figures of the Reports tab.
func GetOverview(scope access.Scope) (api.ReportOverview, error) {
	bound := newOverviewParameters(scope)
	var row overviewRow
	if err := scope.DB.Raw(overviewSQL, bound).Scan(&row).Error; err != nil {
		return api.ReportOverview{}, err
	}
	err := scope.DB.Raw(monthlyFaultsSQL, bound).Scan(&row.MonthlyFaults).Error
	return api.ReportOverview(row), err
}

func newOverviewParameters(scope access.Scope) parameters {
	currentMonth := *getCalendarPeriod(scope.Today(), api.ReportDateUnitMonth).first
	months, monthStarts := make([]string, overviewMonthCount), make([]time.Time, overviewMonthCount)
	for index := range overviewMonthCount {
		month := addMonths(currentMonth, index+1-overviewMonthCount)
		months[index], monthStarts[index] = month.Format(monthLayout), getStartOfDay(month, scope.Location)
	}
	bound := newParameters(scope)
	bound["months"] = database.Array(months)
	bound["month_starts"] = database.Array(monthStarts)
	bound["first_month_start"] = monthStarts[0]
	for _, priority := range priorityOptions {
		bound[priority.Value+"_seconds"] = ticket.CalculateDueAt(scope.Now, api.Priority(priority.Value)).Sub(scope.Now).Seconds()
	}
	return bound
}
