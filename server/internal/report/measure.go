package report

import (
	"fmt"

	"lampwright/server/api"
)

// measure is a figure of a group and of the whole result.
type measure struct {
	api.ReportColumn
	// formula has one %s for each aggregate.
	formula string
	// aggregates are counts and sums only, so the total is the same formula over their sums.
	aggregates []string
	// emptyTotal is the SQL value of the total when no record has a value. Such a group has NULL.
	emptyTotal string
}

func newMoneyMeasure(key, label, formula string, aggregates ...string) measure {
	column := api.ReportColumn{Key: key, Label: label, Kind: api.ReportValueKindMoney}
	return measure{ReportColumn: column, formula: formula, aggregates: aggregates, emptyTotal: "0"}
}

func newMeasure(key, label, formula string, aggregates ...string) measure {
	column := api.ReportColumn{Key: key, Label: label, Kind: api.ReportValueKindNumber}
	return measure{ReportColumn: column, formula: "CAST(" + formula + " AS float8)", aggregates: aggregates, emptyTotal: "0"}
}

func countRecords(label string) measure {
	return newMeasure("count", label, "%s", "count(*)")
}

func countMatches(key, label, condition string) measure {
	return newMeasure(key, label, "%s", "count(*) FILTER (WHERE "+condition+")")
}

func averageValues(key, label, expression string) measure {
	average := newMeasure(key, label, roundToTenth("%s / NULLIF(%s, 0)"), "sum("+expression+")", "count("+expression+")")
	average.emptyTotal = "NULL"
	return average
}

func (m measure) buildGroupExpression() string {
	return m.applyFormula("%s")
}

func (m measure) buildTotalExpression() string {
	return "coalesce(" + m.applyFormula("%s") + ", " + m.emptyTotal + ")"
}

// buildWindowTotalExpression gives the total in each row of a grouped statement, which saves a second scan.
func (m measure) buildWindowTotalExpression() string {
	return "coalesce(" + m.applyFormula("sum(%s) OVER ()") + ", " + m.emptyTotal + ")"
}

func (m measure) applyFormula(aggregateFormat string) string {
	operands := make([]any, len(m.aggregates))
	for index, aggregate := range m.aggregates {
		operands[index] = fmt.Sprintf(aggregateFormat, aggregate)
	}
	return fmt.Sprintf(m.formula, operands...)
}

func roundToTenth(expression string) string {
	return "round(CAST(" + expression + " AS numeric), 1)"
}
