package report_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func (f *fixture) getOverview() api.ReportOverview {
	return apitest.Decode[api.ReportOverview](f.Supervisor.Get("/reports/overview"))
}

func TestLightWithTwoFaultsCountsOnceAsNotWorking(t *testing.T) {
	f := newFixture(t)
	lightIDs := f.InsertAssets(4, model.Asset{})
	f.insertFault(model.Fault{AssetID: lightIDs[0]})
	f.insertFault(model.Fault{AssetID: lightIDs[0]})
	f.insertRepair(day, model.Fault{AssetID: lightIDs[1]})
	f.insertFault(model.Fault{AssetID: f.InsertAsset(model.Asset{TypeID: f.InsertAssetType(model.AssetType{Name: "Tree"}).ID}).ID})

	overview := f.getOverview()

	assert.Equal(t, []int{5, 4, 3, 3}, []int{overview.AssetCount, overview.LightCount, overview.WorkingLightCount, overview.OpenFaultCount})
}

func TestRepairIsOnTimeWithinTheTargetOfItsPriority(t *testing.T) {
	f := newFixture(t)
	for priority, target := range map[api.Priority]time.Duration{"p1": 2 * time.Hour, "p2": 3 * day, "p3": 28 * day} {
		f.insertRepair(target, model.Fault{Priority: priority})
		f.insertRepair(target+time.Minute, model.Fault{Priority: priority})
	}

	overview := f.getOverview()

	assert.Equal(t, []int{6, 3}, []int{overview.RepairedCount, overview.RepairedOnTimeCount})
}

func TestCableFaultsHaveTheirOwnRepairTime(t *testing.T) {
	f := newFixture(t)
	cableFaultID := uuid.New()
	require.NoError(t, f.Server.DB.Exec(
		"INSERT INTO cable_faults (id, org_id, number, status, raised_by, raised_at) VALUES (?, ?, 1, 'repaired', ?, ?)",
		cableFaultID, f.ID, f.Admin.User.ID, f.Now()).Error)
	f.insertRepair(20*day, model.Fault{CableFaultID: &cableFaultID})
	f.insertRepair(day, model.Fault{})
	f.insertRepair(2*day, model.Fault{})

	overview := f.getOverview()

	assert.Equal(t, []float64{1.5, 20}, []float64{*overview.AverageRepairDays, *overview.AverageCableRepairDays})
}

func TestMonthlyFaultsCountRaisedAndFixedInTheirOwnMonths(t *testing.T) {
	f := newFixture(t)
	f.insertFault(model.Fault{RaisedAt: parseTime("2026-01-31T12:00:00Z"), FixedAt: new(parseTime("2026-02-01T00:00:00Z"))})
	f.insertFault(model.Fault{RaisedAt: parseTime("2026-03-31T23:30:00Z")})
	f.insertFault(model.Fault{RaisedAt: parseTime("2026-04-02T12:00:00Z"), Status: api.FaultStatusCancelled})

	months := f.getOverview().MonthlyFaults

	assert.Len(t, months, 12)
	assert.Equal(t, []api.MonthlyFaultCount{{Month: "2026-02", FixedCount: 1}, {Month: "2026-03"}, {Month: "2026-04", RaisedCount: 1}}, months[:3])
}

func TestOverviewCoversOnlyTheCallersOrganisation(t *testing.T) {
	newFixture(t).insertOneOfEach()
	f := newFixture(t)
	f.insertOneOfEach()

	overview := f.getOverview()
	overview.MonthlyFaults = overview.MonthlyFaults[11:]

	assert.Equal(t, api.ReportOverview{
		AssetCount: 2, LightCount: 2, WorkingLightCount: 1, FaultCount: 2, OpenFaultCount: 1, OverdueTicketCount: 1,
		RepairedCount: 1, RepairedOnTimeCount: 1, AverageRepairDays: new(1.0), ClaimCount: 1, RecoveredAmount: "10",
		MonthlyFaults: []api.MonthlyFaultCount{{Month: "2027-01", RaisedCount: 2, FixedCount: 1}},
	}, overview)
}
