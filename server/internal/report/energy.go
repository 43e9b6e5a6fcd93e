package report

import (
	"fmt"

	"lampwright/server/api"
	"lampwright/server/internal/apperror"
)

const (
	daysPerYear      = 365
	secondsPerDay    = 24 * 60 * 60
	wattsPerKilowatt = 1000
)

// buildEnergySubject narrows the assets to lighting types and measures their consumption.
func buildEnergySubject(context subjectContext) subject {
	buildKWh := func(watts string) string {
		return fmt.Sprintf("CAST(%s AS numeric) * %d * %d / %d",
			watts, context.AnnualBurningHours, context.dayCount, wattsPerKilowatt*daysPerYear)
	}
	assetKWh, totalKWh := buildKWh("assets.total_wattage_w"), buildKWh("%s")
	const totalWatts = "sum(assets.total_wattage_w)"

	energy := buildAssetSubject(context)
	energy.condition += " AND assets.type_id IN (SELECT id FROM asset_types WHERE org_id = @org_id AND is_lighting)"
	for index, assetField := range energy.fields {
		if assetField.Key == "wattage_w" {
			energy.fields[index].EmptyLabel = "Unknown"
		}
	}
	energy.fields = append(energy.fields, newNumberField("kwh", "Energy (kWh)", "round("+assetKWh+", 3)"))
	energy.defaultColumns = []string{"reference", "type", "street", "wattage_w", "kwh"}
	energy.measures = []measure{newMeasure("total_kwh", "Energy (kWh)", "round("+totalKWh+", 3)", totalWatts)}
	if price := context.EnergyPricePerKwh; price != nil {
		energy.measures = append(energy.measures,
			newMoneyMeasure("total_cost", "Cost", "round("+totalKWh+" * "+price.String()+", 2)", totalWatts))
	}
	energy.measures = append(energy.measures,
		countRecords("Lights"),
		countMatches("unknown_count", "Unknown wattage", "assets.total_wattage_w IS NULL"))
	return energy
}

// countEnergyDays returns the days from start_date to end_date, both included, or one year without them.
func countEnergyDays(request api.RunReportRequest) (int, error) {
	switch {
	case request.StartDate == nil && request.EndDate == nil:
		return daysPerYear, nil
	case request.StartDate == nil:
		return 0, apperror.InvalidField("start_date", "is required with end_date in energy_by_type")
	case request.EndDate == nil:
		return 0, apperror.InvalidField("end_date", "is required with start_date in energy_by_type")
	default:
		return int((request.EndDate.Unix()-request.StartDate.Unix())/secondsPerDay) + 1, nil
	}
}

func buildEnergyBasis(context subjectContext) *api.EnergyBasis {
	basis := api.EnergyBasis{AnnualBurningHours: context.AnnualBurningHours, DayCount: context.dayCount}
	if context.EnergyPricePerKwh != nil {
		basis.PricePerKwh = new(context.EnergyPricePerKwh.String())
	}
	return &basis
}
