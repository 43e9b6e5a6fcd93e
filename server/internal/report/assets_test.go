package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func (f *fixture) listAssetReferences(subject string) []string {
	var references []string
	response := f.Supervisor.Post("/reports/assets", JSON{"definition": JSON{"subject": subject}})
	for _, summary := range apitest.Decode[api.AssetSummaryList](response).Items {
		references = append(references, summary.Reference)
	}
	return references
}

func TestAssetsOfTicketsAreListedOnce(t *testing.T) {
	f := newFixture(t)
	ids := f.InsertAssets(3, model.Asset{})
	f.insertTicket(model.Ticket{}, ids[0], ids[1])
	f.insertTicket(model.Ticket{}, ids[1])

	assert.ElementsMatch(t, []string{"A-00001", "A-00002"}, f.listAssetReferences("tickets"))
}

func TestAssetsOfFaultsOmitRemovedAssets(t *testing.T) {
	f := newFixture(t)
	f.insertRepair(day, model.Fault{AssetID: f.InsertAsset(model.Asset{Status: api.AssetStatusRemoved, RemovedAt: new(f.Now())}).ID})

	assert.Empty(t, f.listAssetReferences("faults"))
}

func TestMoreThan2000AssetsAreRefusedWithTheCount(t *testing.T) {
	f := newFixture(t)
	f.InsertAssets(2001, model.Asset{})

	body := f.Supervisor.Post("/reports/assets", JSON{"predefined_key": "inventory_by_type"}).
		RequireRefusal(http.StatusUnprocessableEntity, "too_many_assets")

	assert.Equal(t, 2001, *body.Count)
}
