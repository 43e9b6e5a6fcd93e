package asset_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

const centreBbox = "-0.15,51.53,-0.13,51.55"

// toPosition maps a grid with steps of about 10 m onto the area around apitest.Centre.
func toPosition(x, y float64) api.Position {
	return api.Position{Lat: apitest.Centre.Lat + y*0.0001, Lng: apitest.Centre.Lng + x*0.0001}
}

func buildLoop(points ...[2]float64) []api.Position {
	var loop []api.Position
	for _, point := range points {
		loop = append(loop, toPosition(point[0], point[1]))
	}
	return loop
}

var square = buildLoop([][2]float64{{-5, -5}, {5, -5}, {5, 5}, {-5, 5}}...)

func insertAt(organisation *apitest.Organisation, reference string, x, y float64) model.Asset {
	position := toPosition(x, y)
	return organisation.InsertAsset(model.Asset{Reference: reference, Lat: position.Lat, Lng: position.Lng})
}

func selectAssets(organisation *apitest.Organisation, polygon []api.Position, typeIDs ...uuid.UUID) *apitest.Response {
	return organisation.Clerk.Post("/assets/select", api.SelectAssetsRequest{Polygon: polygon, TypeIDs: typeIDs})
}

func selectReferences(organisation *apitest.Organisation, polygon []api.Position, typeIDs ...uuid.UUID) []string {
	return listReferences(apitest.Decode[api.AssetSummaryList](selectAssets(organisation, polygon, typeIDs...)))
}

func countByCell(organisation *apitest.Organisation, query string) []api.CellCount {
	return apitest.Decode[api.CellCountList](organisation.Clerk.Get("/assets/cells?" + query)).Items
}

func listDetails(organisation *apitest.Organisation, request api.AssetDetailsRequest) []api.Asset {
	return apitest.Decode[api.AssetList](organisation.Clerk.Post("/assets/details", request)).Items
}

func TestBoundingBoxReturnsOnlyAssetsInside(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAsset(model.Asset{Reference: "inside"})
	organisation.InsertAsset(model.Asset{Reference: "edge", Lat: 51.55, Lng: -0.14})
	organisation.InsertAsset(model.Asset{Reference: "outside", Lat: 51.5500001, Lng: -0.14})

	assert.ElementsMatch(t, []string{"inside", "edge"}, listReferences(listAssets(organisation, "bbox="+centreBbox)))
}

func TestBoundingBoxIsLimitedTo25000Assets(t *testing.T) {
	const query = "bbox=9,9,11,11"
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAssets(25000, model.Asset{Lat: 10, Lng: 10})
	assert.Equal(t, 25000, len(listAssets(organisation, query).Items))

	organisation.InsertAsset(model.Asset{Lat: 10, Lng: 10})

	refusal := organisation.Clerk.Get("/assets?"+query).RequireRefusal(http.StatusUnprocessableEntity, "too_many_assets")
	assert.Equal(t, new(25000), refusal.Limit)
}

func TestMalformedBoundingBoxIsRefused(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	for _, bbox := range []string{"1,2,3", "1.2.3,2,3,4", "3,2,1,4", "1,4,3,2"} {
		organisation.Clerk.Get("/assets?bbox=" + bbox).RequireInvalidField("bbox")
	}
}

func TestAreaQueriesOmitRemovedAssetsAndThoseOfOtherOrganisations(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAsset(model.Asset{Street: "York Way", RemovedAt: &apitest.StartTime})
	apitest.NewOrganisation(t).InsertAsset(model.Asset{Street: "York Way"})

	assert.Empty(t, listAssets(organisation, "bbox="+centreBbox).Items)
	assert.Empty(t, searchAssets(organisation, "york").Items)
	assert.Empty(t, selectReferences(organisation, square))
	assert.Empty(t, countByCell(organisation, "zoom=14&bbox="+centreBbox))
	assert.Empty(t, listDetails(organisation, api.AssetDetailsRequest{Bbox: new(centreBbox)}))
}

func TestAreaQueriesRespectTheTypeFilter(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	treeTypeID := organisation.InsertAssetType(model.AssetType{Name: "Tree"}).ID
	organisation.InsertAsset(model.Asset{Reference: "tree", TypeID: treeTypeID})
	organisation.InsertAsset(model.Asset{Reference: "column"})
	query := "bbox=" + centreBbox + "&type_ids=" + treeTypeID.String()

	assert.Equal(t, []string{"tree"}, listReferences(listAssets(organisation, query)))
	assert.Equal(t, []string{"tree"}, selectReferences(organisation, square, treeTypeID))
	assert.Equal(t, 1, countByCell(organisation, "zoom=14&"+query)[0].OkCount)
}

func TestCellsCountStatusesByMercatorTile(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAssets(2, model.Asset{Lat: 51.5, Lng: -0.125})
	organisation.InsertAsset(model.Asset{Lat: 51.5, Lng: -0.125, Status: api.AssetStatusFaulty})
	organisation.InsertAsset(model.Asset{Lat: 60.25, Lng: 25, Status: api.AssetStatusInWork})

	assert.ElementsMatch(t, []api.CellCount{
		{X: 511, Y: 340, Lat: 51.5, Lng: -0.125, OkCount: 2, FaultyCount: 1},
		{X: 583, Y: 295, Lat: 60.25, Lng: 25, InWorkCount: 1},
	}, countByCell(organisation, "zoom=10&bbox=-180,-85,180,85"))
}

func TestCellsExcludeAnAssetJustOutsideTheBox(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAsset(model.Asset{Lat: 51.500001, Lng: -0.125})

	assert.Empty(t, countByCell(organisation, "zoom=10&bbox=-1,51,0,51.5"))
}

func TestCellsAcceptABoxLargerThanTheWorld(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAsset(model.Asset{})

	assert.Len(t, countByCell(organisation, "zoom=0&bbox=-99999999,-100,99999999,100"), 1)
}

func TestSelectionExcludesTheNotchOfAConcaveLoop(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	insertAt(organisation, "arm", 1, 5)
	insertAt(organisation, "notch", 3, 5)
	loop := buildLoop([][2]float64{{0, 0}, {6, 0}, {6, 6}, {4, 6}, {4, 2}, {2, 2}, {2, 6}, {0, 6}}...)

	assert.Equal(t, []string{"arm"}, selectReferences(organisation, loop))
}

func TestSelectionIncludesTheInsideOfALoopDrawnTwice(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	insertAt(organisation, "inside", 1, 1)

	assert.Equal(t, []string{"inside"}, selectReferences(organisation, slices.Concat(square, square)))
}

func TestSelectionIncludesTheOverlapOfAnOvershootingLoop(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	insertAt(organisation, "overlap", 6, 3)
	loop := buildLoop([][2]float64{{0, 0}, {10, 0}, {10, 10}, {1, 10}, {1, 1}, {9, 1}, {9, 8}}...)

	assert.Equal(t, []string{"overlap"}, selectReferences(organisation, loop))
}

func TestSelectionExcludesAnAssetCentimetresOutsideAnEdge(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	insertAt(organisation, "inside", 5, 4.99)
	insertAt(organisation, "outside", 5, 5.01)
	triangle := buildLoop([][2]float64{{0, 0}, {10, 0}, {10, 10}}...)

	assert.Equal(t, []string{"inside"}, selectReferences(organisation, triangle))
}

func TestSelectionRespectsTheStatusFilter(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	insertAt(organisation, "ok", 1, 1)
	organisation.Clerk.CreateFault(insertAt(organisation, "faulty", 1, 1).ID, "OUT")

	response := organisation.Clerk.Post("/assets/select", api.SelectAssetsRequest{Polygon: square, Statuses: []api.AssetStatus{"faulty"}})

	assert.Equal(t, []string{"faulty"}, listReferences(apitest.Decode[api.AssetSummaryList](response)))
}

func TestSelectionReturns2000Assets(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAssets(2000, model.Asset{})

	assert.Len(t, selectReferences(organisation, square), 2000)
}

func TestSelectionRefuses2001Assets(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAssets(2001, model.Asset{})

	refusal := selectAssets(organisation, square).RequireRefusal(http.StatusUnprocessableEntity, "too_many_assets")

	assert.Equal(t, "polygon selection has 2001 items, maximum is 2000", refusal.Message)
}

func TestPolygonHasAtMost2000Vertices(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	polygon := slices.Repeat(square, 500)

	selectAssets(organisation, polygon).RequireSuccess()
	selectAssets(organisation, append(polygon, square[0])).RequireRefusal(http.StatusUnprocessableEntity, "too_many_items")
}

func TestDetailsOfABoundingBoxGiveEachAssetItsOwnRecords(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	ids := organisation.InsertAssets(2, model.Asset{})
	organisation.InsertComponent(model.Component{AssetID: ids[0]})
	organisation.Clerk.CreateFault(ids[0], "OUT")
	organisation.Clerk.CreateFault(ids[1], "DAY")

	details := listDetails(organisation, api.AssetDetailsRequest{Bbox: new(centreBbox)})

	assert.ElementsMatch(t, []api.Asset{organisation.Clerk.FetchAsset(ids[0]), organisation.Clerk.FetchAsset(ids[1])}, details)
}

func TestDetailsRefuseABoundingBoxAbove5000AssetsWithTheFullCount(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAssets(5002, model.Asset{})

	response := organisation.Clerk.Post("/assets/details", api.AssetDetailsRequest{Bbox: new(centreBbox)})

	assert.Equal(t, 5002, *response.RequireRefusal(http.StatusUnprocessableEntity, "too_many_assets").Count)
}

func TestDetailsNeedABoundingBoxOrIDs(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.Clerk.Post("/assets/details", apitest.JSON{}).RequireInvalidField("bbox")
}
