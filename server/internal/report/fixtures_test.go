package report_test

import (
	"cmp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

const day = 24 * time.Hour

type JSON = apitest.JSON

// fixture inserts history directly, because reports need records at arbitrary past times.
type fixture struct {
	*apitest.Organisation
	lastNumber int
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	return &fixture{Organisation: apitest.NewOrganisation(t)}
}

func (f *fixture) runReport(request JSON) api.ReportResult {
	return apitest.Decode[api.ReportResult](f.Supervisor.Post("/reports/run", request))
}

func (f *fixture) runDefinition(definition JSON) api.ReportResult {
	return f.runReport(JSON{"definition": definition})
}

// filterReferences returns the references of the assets that match filter.
func (f *fixture) filterReferences(filter JSON) []any {
	return getColumn(f.runDefinition(JSON{"subject": "assets", "filters": []JSON{filter}}), "reference")
}

func (f *fixture) insertLight(asset model.Asset, wattages ...float64) model.Asset {
	asset = f.InsertAsset(asset)
	for _, wattage := range wattages {
		f.InsertComponent(model.Component{AssetID: asset.ID, WattageW: &wattage})
	}
	return asset
}

// insertFault stores fault, by default as an open p2 fault that was raised now on a new column.
func (f *fixture) insertFault(fault model.Fault) model.Fault {
	f.lastNumber++
	fault.ID, fault.OrgID, fault.Number = uuid.New(), f.ID, f.lastNumber
	fault.FaultCodeID, fault.Source, fault.RaisedBy = f.GetFaultCodeID("OUT"), api.FaultSourceStaff, f.Admin.User.ID
	fault.Priority = cmp.Or(fault.Priority, api.PriorityP2)
	fault.RaisedAt = cmp.Or(fault.RaisedAt, f.Now())
	fault.Status = cmp.Or(fault.Status, api.FaultStatusOpen)
	if fault.FixedAt != nil {
		fault.Status = api.FaultStatusFixed
	}
	if fault.AssetID == uuid.Nil {
		fault.AssetID = f.InsertAsset(model.Asset{}).ID
	}
	f.Insert(&fault)
	return fault
}

// insertRepair stores a fault that was fixed now after duration.
func (f *fixture) insertRepair(duration time.Duration, fault model.Fault) {
	fault.RaisedAt, fault.FixedAt = f.Now().Add(-duration), new(f.Now())
	f.insertFault(fault)
}

// insertTicket stores ticket, by default as a new p2 ticket that is due now.
func (f *fixture) insertTicket(ticket model.Ticket, assetIDs ...uuid.UUID) model.Ticket {
	f.lastNumber++
	ticket.ID, ticket.OrgID, ticket.CreatedBy, ticket.CreatedAt = uuid.New(), f.ID, f.Admin.User.ID, f.Now()
	ticket.Number = cmp.Or(ticket.Number, f.lastNumber)
	ticket.Status = cmp.Or(ticket.Status, api.TicketStatusNew)
	ticket.Priority = cmp.Or(ticket.Priority, api.PriorityP2)
	ticket.DueAt = cmp.Or(ticket.DueAt, f.Now())
	f.Insert(&ticket)
	for _, assetID := range assetIDs {
		f.Insert(&model.TicketAsset{OrgID: f.ID, TicketID: ticket.ID, AssetID: assetID})
	}
	return ticket
}

// insertClaim stores claim on a new fault and lantern. An amount makes it recovered.
func (f *fixture) insertClaim(claim model.Claim, amount string) {
	fault := f.insertFault(model.Fault{})
	claim.ID, claim.OrgID, claim.FaultID, claim.CreatedAt = uuid.New(), f.ID, fault.ID, f.Now()
	claim.ComponentID = f.InsertComponent(model.Component{
		AssetID: fault.AssetID, Make: "Axia 3", InstalledOn: new(parseTime("2026-07-08T00:00:00Z")), GuaranteeMonths: 24,
	}).ID
	claim.Status = cmp.Or(claim.Status, api.ClaimStatusFlagged)
	if amount != "" {
		claim.Status, claim.Amount = api.ClaimStatusRecovered, new(decimal.RequireFromString(amount))
	}
	f.Insert(&claim)
}

func (f *fixture) insertWork(ticketID, assetID uuid.UUID) {
	f.Insert(&model.WorkRecord{
		ID: uuid.New(), OrgID: f.ID, TicketID: ticketID, AssetID: assetID, WorkType: "Repair", DoneBy: f.Operative.User.ID, DoneAt: f.Now(),
		ComponentChanges: []api.AppliedComponentChange{}, Readings: []api.Reading{},
	})
}

// insertOneOfEach stores at least one record of every subject, with an overdue ticket and a recovered claim.
func (f *fixture) insertOneOfEach() {
	asset := f.insertLight(model.Asset{Street: "High Street"}, 70)
	f.insertWork(f.insertTicket(model.Ticket{DueAt: f.Now().Add(-day)}, asset.ID).ID, asset.ID)
	f.insertRepair(day, model.Fault{AssetID: asset.ID})
	f.insertClaim(model.Claim{Supplier: "Urbis"}, "10")
}

func getColumn(result api.ReportResult, key string) []any {
	values := []any{}
	for _, row := range result.Rows {
		values = append(values, row.Values[key])
	}
	return values
}

func getValues(result api.ReportResult) []JSON {
	values := []JSON{}
	for _, row := range result.Rows {
		values = append(values, row.Values)
	}
	return values
}

func parseTime(text string) time.Time {
	parsed, err := time.Parse(time.RFC3339, text)
	if err != nil {
		panic(err)
	}
	return parsed
}
