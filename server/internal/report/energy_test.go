package report_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/model"
)

var energyReport = JSON{"predefined_key": "energy_by_type"}

func TestEnergyOfTwo70WLightsAndOneUnknownIs574KWhAYear(t *testing.T) {
	f := newFixture(t)
	selection := []uuid.UUID{f.insertLight(model.Asset{}, 70).ID, f.insertLight(model.Asset{}, 70).ID, f.insertLight(model.Asset{}).ID}
	f.insertLight(model.Asset{Reference: "unselected"}, 250)

	result := f.runReport(JSON{"predefined_key": "energy_by_type", "asset_ids": selection})

	assert.Equal(t, JSON{"total_kwh": 574.0, "count": 3.0, "unknown_count": 1.0}, result.Totals)
	assert.Equal(t, &api.EnergyBasis{AnnualBurningHours: 4100, DayCount: 365}, result.EnergyBasis)
}

func TestEnergyIsGroupedByTypeAndWattage(t *testing.T) {
	f := newFixture(t)
	f.insertLight(model.Asset{}, 70)
	f.insertLight(model.Asset{}, 35, 35)
	f.insertLight(model.Asset{})
	f.insertLight(model.Asset{TypeID: f.InsertAssetType(model.AssetType{Name: "Sign", IsLighting: true}).ID}, 10)

	assert.Equal(t, []JSON{
		{"type": "Column", "wattage_w": 70.0, "total_kwh": 574.0, "count": 2.0, "unknown_count": 0.0},
		{"type": "Sign", "wattage_w": 10.0, "total_kwh": 41.0, "count": 1.0, "unknown_count": 0.0},
		{"type": "Column", "count": 1.0, "unknown_count": 1.0},
	}, getValues(f.runReport(energyReport)))
}

func TestEnergyPeriodIncludesBothEnds(t *testing.T) {
	f := newFixture(t)
	f.insertLight(model.Asset{}, 365)

	result := f.runReport(JSON{"predefined_key": "energy_by_type", "start_date": "2027-03-22", "end_date": "2027-03-31"})

	assert.Equal(t, 41.0, result.Totals["total_kwh"])
}

func TestEnergyCostUsesTheOrganisationsPrice(t *testing.T) {
	f := newFixture(t)
	f.insertLight(model.Asset{}, 140)
	f.Admin.Patch("/organisation", JSON{"energy_price_per_kwh": "0.2475"}).RequireSuccess()

	assert.Equal(t, "142.07", f.runReport(energyReport).Totals["total_cost"])
}

func TestZeroWattsIsKnown(t *testing.T) {
	f := newFixture(t)
	f.insertLight(model.Asset{}, 0)

	assert.Equal(t, JSON{"total_kwh": 0.0, "count": 1.0, "unknown_count": 0.0}, f.runReport(energyReport).Totals)
}

func TestEnergyExcludesNonLightingTypesAndRemovedAssets(t *testing.T) {
	f := newFixture(t)
	f.insertLight(model.Asset{TypeID: f.InsertAssetType(model.AssetType{Name: "Camera"}).ID}, 15)
	f.insertLight(model.Asset{Status: api.AssetStatusRemoved, RemovedAt: new(f.Now())}, 70)

	assert.Equal(t, JSON{"total_kwh": 0.0, "count": 0.0, "unknown_count": 0.0}, f.runReport(energyReport).Totals)
}

func TestEnergyExcludesRemovedComponents(t *testing.T) {
	f := newFixture(t)
	light := f.insertLight(model.Asset{}, 40)
	f.InsertComponent(model.Component{AssetID: light.ID, WattageW: new(70.0), RemovedOn: new(f.Now())})

	assert.Equal(t, 164.0, f.runReport(energyReport).Totals["total_kwh"])
	assert.Equal(t, 164.0, f.runReport(JSON{"predefined_key": "energy_by_type", "asset_ids": []uuid.UUID{light.ID}}).Totals["total_kwh"])
}

func TestUnknownAssetsCanBeListed(t *testing.T) {
	f := newFixture(t)
	f.insertLight(model.Asset{}, 70)
	f.InsertComponent(model.Component{AssetID: f.InsertAsset(model.Asset{Reference: "C3"}).ID})

	result := f.runReport(JSON{"predefined_key": "energy_by_type", "layout": "records", "filters": []JSON{{"field": "wattage_w", "operator": "is_empty"}}})

	assert.Equal(t, []any{"C3"}, getColumn(result, "reference"))
}

func TestSelectionWithAnotherOrganisationsAssetIsNotFound(t *testing.T) {
	foreignID := newFixture(t).insertLight(model.Asset{}, 70).ID

	newFixture(t).Supervisor.Post("/reports/run", JSON{"predefined_key": "energy_by_type", "asset_ids": []uuid.UUID{foreignID}}).
		RequireRefusal(http.StatusNotFound, "not_found")
}
