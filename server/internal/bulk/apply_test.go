package bulk_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func TestApplyUpdates5000Assets(t *testing.T) {
	organisation := newOrganisation(t)
	update := newUpdate("owner", "Council", organisation.InsertAssets(5000, model.Asset{})...)

	batch := applyUpdate(organisation, update)

	assert.Equal(t, 5000, batch.Count)
	assert.Equal(t, []api.ValueCount{{Value: "Council", AssetCount: 5000}}, previewUpdate(organisation, update).BeforeValues)
}

func TestApplyChangesTextFrom1To01(t *testing.T) {
	organisation := newOrganisation(t)
	id := organisation.InsertAsset(model.Asset{Custom: api.FieldValues{"owner": "1", "height": 6}}).ID

	applyUpdate(organisation, newUpdate("owner", "01", id))

	assert.Equal(t, api.FieldValues{"owner": "01", "height": 6.0}, getAsset(organisation, id).Custom)
}

func TestApplyRecordsTheChangeInHistory(t *testing.T) {
	organisation := newOrganisation(t)
	id := organisation.InsertAsset(model.Asset{Street: "Old Road"}).ID

	applyUpdate(organisation, newUpdate("street", " New Road ", id))

	entry := getAsset(organisation, id).History[0]
	assert.Equal(t, &api.FieldChange{FieldKey: "street", Before: "Old Road", After: "New Road", Source: "bulk_update"}, entry.Change)
	assert.Equal(t, organisation.Supervisor.User.ID, entry.UserID)
}

func TestApplyLeavesAnAssetThatAlreadyHoldsTheValue(t *testing.T) {
	organisation := newOrganisation(t)
	unchangedID := organisation.InsertAsset(model.Asset{Custom: api.FieldValues{"owner": "Council"}}).ID

	batch := applyUpdate(organisation, newUpdate("owner", "Council", unchangedID, organisation.InsertAsset(model.Asset{}).ID))

	assert.Equal(t, 1, batch.Count)
	assert.Equal(t, 1, getAsset(organisation, unchangedID).Version)
}

func TestApplyRefusesAnUpdateThatChangesNothing(t *testing.T) {
	organisation := newOrganisation(t)
	update := newUpdate("owner", nil, organisation.InsertAsset(model.Asset{}).ID)

	response := requestApply(organisation, update, previewUpdate(organisation, update).PreviewToken)

	response.RequireRefusal(http.StatusConflict, "nothing_to_update")
}

func TestApplyRefusesAfterAnAssetChanged(t *testing.T) {
	organisation := newOrganisation(t)
	ids := organisation.InsertAssets(2, model.Asset{})
	update := newUpdate("owner", "Council", ids...)
	preview := previewUpdate(organisation, update)
	editStreet(organisation, ids[0])

	requestApply(organisation, update, preview.PreviewToken).RequireRefusal(http.StatusConflict, "preview_outdated")

	assert.Equal(t, map[any]int{nil: 2}, countOwners(organisation, ids))
}

func TestApplyRefusesAfterAnotherAssetMatchesTheFilter(t *testing.T) {
	organisation := newOrganisation(t)
	organisation.InsertAsset(model.Asset{})
	update := newFilterUpdate(api.BulkFilter{})
	preview := previewUpdate(organisation, update)
	organisation.InsertAsset(model.Asset{})

	requestApply(organisation, update, preview.PreviewToken).RequireRefusal(http.StatusConflict, "preview_outdated")
}

func TestApplyRefusesAValueThatWasNotPreviewed(t *testing.T) {
	organisation := newOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	preview := previewUpdate(organisation, newUpdate("owner", "Council", id))

	requestApply(organisation, newUpdate("owner", "Parish", id), preview.PreviewToken).RequireRefusal(http.StatusConflict, "preview_outdated")
}

func TestConcurrentAppliesOfOnePreviewCreateOneBatch(t *testing.T) {
	organisation := newOrganisation(t)
	update := newUpdate("owner", "Council", organisation.InsertAssets(20, model.Asset{})...)
	preview := previewUpdate(organisation, update)

	statusCodes := make([]int, 3)
	var requests sync.WaitGroup
	for index := range statusCodes {
		requests.Go(func() { statusCodes[index] = requestApply(organisation, update, preview.PreviewToken).Code })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{201, 409, 409}, statusCodes)
}

func TestOperativesAndClerksAreRefusedEveryBulkOperation(t *testing.T) {
	organisation := newOrganisation(t)
	update := newUpdate("owner", "Council", organisation.InsertAsset(model.Asset{}).ID)

	for _, client := range []*apitest.Client{organisation.Operative, organisation.Clerk} {
		client.Get("/bulk").RequireRefusal(http.StatusForbidden, "not_permitted")
		for _, path := range []string{"/bulk/preview", "/bulk/apply", "/bulk/" + uuid.NewString() + "/undo"} {
			client.Post(path, update).RequireRefusal(http.StatusForbidden, "not_permitted")
		}
	}
}

func TestBatchesAreListedNewestFirstInPages(t *testing.T) {
	organisation := newOrganisation(t)
	id := organisation.InsertAsset(model.Asset{}).ID
	olderBatch := applyUpdate(organisation, newUpdate("owner", "Council", id))
	newerBatch := applyUpdate(organisation, newUpdate("owner", nil, id))

	firstPage := apitest.Decode[api.BulkBatchList](organisation.Admin.Get("/bulk?limit=1"))
	secondPage := apitest.Decode[api.BulkBatchList](organisation.Admin.Get("/bulk?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []api.BulkBatch{newerBatch}, firstPage.Items)
	assert.Equal(t, api.BulkBatchList{Items: []api.BulkBatch{olderBatch}}, secondPage)
}
