package report_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/model"
)

func TestFaultsByStatusCountsEachStatusInWorkflowOrder(t *testing.T) {
	f := newFixture(t)
	f.insertRepair(day, model.Fault{})
	f.insertRepair(4*day, model.Fault{})
	f.insertFault(model.Fault{Status: api.FaultStatusCancelled})
	f.insertFault(model.Fault{AssetID: f.insertLight(model.Asset{}, 35, 35).ID})

	result := f.runReport(JSON{"predefined_key": "faults_by_status"})

	assert.Equal(t, []JSON{
		{"status": "Open", "count": 1.0},
		{"status": "Fixed", "count": 2.0, "average_repair_days": 2.5},
		{"status": "Cancelled", "count": 1.0},
	}, getValues(result))
	assert.Equal(t, JSON{"count": 4.0, "average_repair_days": 2.5}, result.Totals)
}

func TestPeriodFollowsLocalMidnight(t *testing.T) {
	f := newFixture(t)
	for _, raisedAt := range []string{"2026-06-30T22:59:59Z", "2026-06-30T23:00:00Z", "2026-07-31T22:59:59Z", "2026-07-31T23:00:00Z"} {
		f.insertFault(model.Fault{RaisedAt: parseTime(raisedAt)})
	}

	result := f.runReport(JSON{"predefined_key": "faults_by_status", "layout": "records", "start_date": "2026-07-01", "end_date": "2026-07-31"})

	assert.Equal(t, []any{"2026-07-31T22:59:59Z", "2026-06-30T23:00:00Z"}, getColumn(result, "raised_at"))
}

func TestOverdueTicketsListsOpenTicketsPastTheirDueTime(t *testing.T) {
	f := newFixture(t)
	f.insertTicket(model.Ticket{Number: 11, DueAt: f.Now().Add(-12 * time.Hour)}, f.InsertAssets(3, model.Asset{})...)
	f.insertTicket(model.Ticket{Number: 12, DueAt: f.Now().Add(-60 * time.Hour), Status: api.TicketStatusAssigned, AssigneeID: &f.Operative.User.ID})
	f.insertTicket(model.Ticket{Number: 13, DueAt: f.Now()})
	f.insertTicket(model.Ticket{Number: 14, DueAt: f.Now().Add(-day), Status: api.TicketStatusCompleted, ClosedAt: new(f.Now())})
	f.insertTicket(model.Ticket{Number: 15, DueAt: f.Now().Add(-day), Status: api.TicketStatusCancelled, ClosedAt: new(f.Now())})

	result := f.runReport(JSON{"predefined_key": "overdue_tickets"})

	assert.Equal(t, []any{"T-12", "T-11"}, getColumn(result, "ticket_number"))
	assert.Equal(t, JSON{"count": 2.0, "unassigned_count": 1.0, "average_overdue_days": 1.5}, result.Totals)
}

func TestGuaranteeClaimsTotalsAreExactDecimals(t *testing.T) {
	f := newFixture(t)
	f.insertClaim(model.Claim{}, "0.10")
	f.insertClaim(model.Claim{}, "0.20")
	f.insertClaim(model.Claim{Status: api.ClaimStatusAccepted}, "")
	f.insertClaim(model.Claim{Status: api.ClaimStatusRejected, Reason: "Vandalism"}, "")

	result := f.runReport(JSON{"predefined_key": "guarantee_claims"})

	assert.Equal(t, JSON{"count": 4.0, "outstanding_count": 1.0, "recovered_amount": "0.3"}, result.Totals)
}

func TestGuaranteeClaimsOfOneSupplierHoldTheEvidence(t *testing.T) {
	f := newFixture(t)
	f.insertClaim(model.Claim{Supplier: "Urbis"}, "")
	f.insertClaim(model.Claim{Supplier: "Urbis North"}, "")

	result := f.runReport(JSON{"predefined_key": "guarantee_claims", "filters": []JSON{{"field": "supplier", "operator": "equals", "value": "Urbis"}}})

	assert.Equal(t, []JSON{{
		"reference": "A-00001", "component_kind": "Lantern", "make": "Axia 3", "supplier": "Urbis", "installed_on": "2026-07-08",
		"guarantee_ends_on": "2028-07-08", "fault_number": "F-1", "fault_code": "Lamp out", "failed_on": "2027-01-08", "status": "Flagged",
	}}, getValues(result))
}

func TestInventoryByTypeCountsEachAssetOnce(t *testing.T) {
	f := newFixture(t)
	faulty := f.insertLight(model.Asset{Status: api.AssetStatusFaulty}, 35, 35)
	f.insertFault(model.Fault{AssetID: faulty.ID})
	f.insertFault(model.Fault{AssetID: faulty.ID})
	f.InsertAsset(model.Asset{Status: api.AssetStatusRemoved, RemovedAt: new(f.Now())})
	f.InsertAssets(2, model.Asset{TypeID: f.InsertAssetType(model.AssetType{Name: "Tree"}).ID, Status: api.AssetStatusInWork})

	assert.Equal(t, []JSON{
		{"type": "Tree", "count": 2.0, "faulty_count": 0.0, "in_work_count": 2.0},
		{"type": "Column", "count": 1.0, "faulty_count": 1.0, "in_work_count": 0.0},
	}, getValues(f.runReport(JSON{"predefined_key": "inventory_by_type"})))
}

func TestPredefinedReportsOmitOtherOrganisations(t *testing.T) {
	populated, empty := newFixture(t), newFixture(t)
	populated.insertOneOfEach()

	for _, key := range []string{"faults_by_status", "overdue_tickets", "energy_by_type", "guarantee_claims", "inventory_by_type"} {
		t.Run(key, func(t *testing.T) {
			result := empty.runReport(JSON{"predefined_key": key})

			assert.NotEmpty(t, populated.runReport(JSON{"predefined_key": key}).Rows)
			assert.Empty(t, result.Rows)
			assert.Equal(t, 0.0, result.Totals["count"])
		})
	}
}

func TestOperativeCannotRunReports(t *testing.T) {
	newFixture(t).Operative.Post("/reports/run", energyReport).RequireRefusal(http.StatusForbidden, "not_permitted")
}
