package report

import (
	"math"
	"strings"
	"time"

	"lampwright/server/api"
	"lampwright/server/internal/apperror"
)

const maxRelativeAmount = 999

// dateRange is a range of calendar dates, each as midnight UTC. Both ends are included; a nil end is open.
type dateRange struct {
	first, last *time.Time
}

func resolveDateRange(path string, filter api.ReportFilter, today time.Time) (dateRange, error) {
	switch filter.Operator {
	case api.ReportOperatorEquals, api.ReportOperatorAtLeast, api.ReportOperatorAtMost:
		return resolveAbsoluteRange(path, filter)
	}
	if filter.Unit == nil {
		return dateRange{}, apperror.InvalidField(path+".unit", "is required with %s for field %s", filter.Operator, filter.Field)
	}
	unit := *filter.Unit
	switch filter.Operator {
	case api.ReportOperatorInCurrent:
		return getCalendarPeriod(today, unit), nil
	case api.ReportOperatorInPrevious:
		return getCalendarPeriod(addUnits(today, unit, -1), unit), nil
	}

	amount, _ := filter.Value.(float64)
	if amount < 1 || amount > maxRelativeAmount || amount != math.Trunc(amount) {
		return dateRange{}, apperror.InvalidField(path+".value", "must be an integer from 1 to %d for field %s", maxRelativeAmount, filter.Field)
	}
	switch filter.Operator {
	case api.ReportOperatorWithinNext:
		return dateRange{first: &today, last: new(addUnits(today, unit, int(amount)))}, nil
	case api.ReportOperatorWithinLast:
		return dateRange{first: new(addUnits(today, unit, -int(amount))), last: &today}, nil
	default:
		return dateRange{last: new(addUnits(today, unit, -int(amount)).AddDate(0, 0, -1))}, nil
	}
}

func resolveAbsoluteRange(path string, filter api.ReportFilter) (dateRange, error) {
	text, _ := filter.Value.(string)
	date, err := time.Parse(time.DateOnly, text)
	// PostgreSQL has no year 0.
	if err != nil || date.Year() == 0 {
		return dateRange{}, apperror.InvalidField(path+".value", "must be a date as YYYY-MM-DD for field %s", filter.Field)
	}
	switch filter.Operator {
	case api.ReportOperatorAtLeast:
		return dateRange{first: &date}, nil
	case api.ReportOperatorAtMost:
		return dateRange{last: &date}, nil
	default:
		return dateRange{first: &date, last: &date}, nil
	}
}

// getCalendarPeriod returns the day, week, month or year that contains date. A week starts on Monday.
func getCalendarPeriod(date time.Time, unit api.ReportDateUnit) dateRange {
	elapsedDays := 0
	switch unit {
	case api.ReportDateUnitWeek:
		elapsedDays = (int(date.Weekday()) + 6) % 7
	case api.ReportDateUnitMonth:
		elapsedDays = date.Day() - 1
	case api.ReportDateUnitYear:
		elapsedDays = date.YearDay() - 1
	}
	first := date.AddDate(0, 0, -elapsedDays)
	return dateRange{first: &first, last: new(addUnits(first, unit, 1).AddDate(0, 0, -1))}
}

func addUnits(date time.Time, unit api.ReportDateUnit, amount int) time.Time {
	switch unit {
	case api.ReportDateUnitDay:
		return date.AddDate(0, 0, amount)
	case api.ReportDateUnitWeek:
		return date.AddDate(0, 0, 7*amount)
	case api.ReportDateUnitMonth:
		return addMonths(date, amount)
	default:
		return addMonths(date, 12*amount)
	}
}

// addMonths clamps to the end of the month, where AddDate overflows into the next one.
func addMonths(date time.Time, monthCount int) time.Time {
	result := date.AddDate(0, monthCount, 0)
	if result.Day() != date.Day() {
		return result.AddDate(0, 0, -result.Day())
	}
	return result
}

func getStartOfDay(date time.Time, location *time.Location) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, location)
}

// buildDateCondition compares a datetime with the instants of local midnight, so that its index applies.
func (q *query) buildDateCondition(field field, dates dateRange) string {
	conditions := []string{"true"}
	addCondition := func(comparison string, value any) {
		conditions = append(conditions, field.expression+comparison+bindValue(q.parameters, value, field.sqlType))
	}
	isDatetime := field.Kind == api.ReportValueKindDatetime
	if dates.first != nil && isDatetime {
		addCondition(" >= ", getStartOfDay(*dates.first, q.scope.Location))
	} else if dates.first != nil {
		addCondition(" >= ", dates.first.Format(time.DateOnly))
	}
	if dates.last != nil && isDatetime {
		addCondition(" < ", getStartOfDay(dates.last.AddDate(0, 0, 1), q.scope.Location))
	} else if dates.last != nil {
		addCondition(" <= ", dates.last.Format(time.DateOnly))
	}
	return strings.Join(conditions, " AND ")
}
