package fault_test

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

// newListFixture has faults 1 (fixed), 2 (ticketed, p2), and the open 3 (p3), 4 (p2), 5 (p1) and 6 (p2, Mill Lane).
func newListFixture(t *testing.T) fixture {
	f := newFixture(t)
	f.createFaultWithStatus("fixed")
	f.createFaultWithStatus("ticketed")
	for _, code := range []string{"DAY", "FLK", "DOOR"} {
		f.Operative.CreateFault(f.assetID, code)
	}
	f.AdvanceTime(time.Hour)
	f.Clerk.CreateFault(f.InsertAsset(model.Asset{Street: "Mill Lane"}).ID, "OUT")
	return f
}

func TestListHasUnticketedFaultsFirstByPriorityAndAge(t *testing.T) {
	assert.Equal(t, []int{5, 4, 6, 3, 2}, listNumbers(newListFixture(t).listFaults("")))
}

func TestListContinuesFromItsCursor(t *testing.T) {
	f := newListFixture(t)

	cursor := f.listFaults("limit=2").NextCursor

	assert.Equal(t, []int{6, 3, 2}, listNumbers(f.listFaults("cursor="+*cursor)))
}

func TestListAppliesEachFilter(t *testing.T) {
	f := newListFixture(t)

	for query, expectedNumbers := range map[string][]int{
		"status=fixed":    {1},
		"status=ticketed": {2},
		"priority=p1":     {5},
		"source=public":   {6},
		"search=mill":     {6},
		"search=F-4":      {4},
		"search=5":        {5},
		"fault_code_id=" + f.GetFaultCodeID("DAY").String(): {3},
	} {
		assert.Equal(t, expectedNumbers, listNumbers(f.listFaults(query)), query)
	}
}

func TestResolvedFaultsArePagedNewestFirst(t *testing.T) {
	f := newFixture(t)
	for range 3 {
		f.createFaultWithStatus("cancelled")
	}

	firstPage := f.listFaults("status=cancelled&limit=2")

	assert.Equal(t, []int{3, 2}, listNumbers(firstPage))
	assert.Equal(t, []int{1}, listNumbers(f.listFaults("status=cancelled&cursor="+*firstPage.NextCursor)))
}

func TestCableFaultIsOneItem(t *testing.T) {
	f := newFixture(t)
	f.createCableFault(f.InsertAssets(3, model.Asset{Street: "York Way"}))

	items := f.listFaults("").Items

	require.Len(t, items, 1)
	assert.Equal(t, 3, items[0].CableFault.AssetCount)
	assert.Equal(t, "York Way", items[0].CableFault.Street)
}

func TestSearchFindsACableFaultByAnyOfItsAssets(t *testing.T) {
	f := newFixture(t)
	first, second := f.InsertAsset(model.Asset{Street: "York Way"}), f.InsertAsset(model.Asset{Street: "Mill Lane"})
	f.createCableFault([]uuid.UUID{first.ID, second.ID})

	assert.Len(t, f.listFaults("search=york").Items, 1)
	assert.Len(t, f.listFaults("search=mill").Items, 1)
}

func TestCountsIncludeACableFaultOnce(t *testing.T) {
	f := newListFixture(t)
	f.createCableFault(f.InsertAssets(3, model.Asset{}))

	counts := apitest.Decode[api.FaultCounts](f.Clerk.Get("/faults/counts"))

	assert.Equal(t, api.FaultCounts{OpenCount: 5, OpenP1Count: 1, TicketedCount: 1, CableFaultCount: 1}, counts)
}
