package report_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/model"
)

func (f *fixture) exportColumns(subject string, columns ...string) string {
	response := f.Supervisor.Post("/reports/export", JSON{"definition": JSON{"subject": subject, "columns": columns}, "limit": 1})
	response.RequireSuccess()
	return response.Body.String()
}

func TestExportHasEveryRow(t *testing.T) {
	f := newFixture(t)
	f.InsertAssets(2001, model.Asset{})

	assert.Equal(t, 2002, strings.Count(f.exportColumns("assets", "reference"), "\r\n"))
}

func TestExportKeepsFormulasAndQuotesAsText(t *testing.T) {
	f := newFixture(t)
	f.InsertAsset(model.Asset{Street: `=HYPERLINK("x"), <b>`})

	assert.Equal(t, "\ufeffStreet,Status\r\n\"'=HYPERLINK(\"\"x\"\"), <b>\",OK\r\n", f.exportColumns("assets", "street", "status"))
}

func TestExportShowsTheDueTimeOfAP1TicketAcrossTheClockChange(t *testing.T) {
	f := newFixture(t)
	f.SetTime(parseTime("2027-03-28T00:30:00Z"))
	f.Supervisor = f.NewClient(api.RoleSupervisor)
	f.Supervisor.Post("/tickets", JSON{"asset_ids": f.InsertAssets(1, model.Asset{}), "grouping": "per_asset", "priority": "p1"}).RequireSuccess()

	assert.Equal(t, "\ufeffTicket,Due (Europe/London)\r\nT-1,2027-03-28 03:30\r\n", f.exportColumns("tickets", "ticket_number", "due_at"))
}

func TestExportOfGroupsHasTheMeasures(t *testing.T) {
	f := newFixture(t)
	f.insertLight(model.Asset{}, 70)
	f.insertLight(model.Asset{})

	assert.Equal(t, "\ufeffAsset type,Wattage (W),Energy (kWh),Lights,Unknown wattage\r\nColumn,70,287,1,0\r\nColumn,Unknown,,1,1\r\n",
		f.Supervisor.Post("/reports/export", energyReport).Body.String())
}
