package asset_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func listAssets(organisation *apitest.Organisation, query string) api.AssetSummaryList {
	return apitest.Decode[api.AssetSummaryList](organisation.Clerk.Get("/assets?" + query))
}

func searchAssets(organisation *apitest.Organisation, search string) api.AssetSummaryList {
	return listAssets(organisation, "search="+url.QueryEscape(search))
}

func listReferences(list api.AssetSummaryList) []string {
	var references []string
	for _, item := range list.Items {
		references = append(references, item.Reference)
	}
	return references
}

func insertReferences(organisation *apitest.Organisation, street string, references ...string) {
	for _, reference := range references {
		organisation.InsertAsset(model.Asset{Reference: reference, Street: street})
	}
}

func TestSearchMatchesWhatAUserTypes(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	insertReferences(organisation, "Camden High Street", "LC-17066")
	insertReferences(organisation, "Pohjoisesplanadi Ääni", "HKI 204")
	insertReferences(organisation, "St. John’s Road", "J1")
	insertReferences(organisation, "W MAIN ST", "M1")
	insertReferences(organisation, "Große Sørvei", "G1")
	organisation.InsertAsset(model.Asset{Reference: "D1", Street: "Mill Lane", LocationDescription: "outside 41"})

	for search, expectedReference := range map[string]string{
		"camden hi 7066":   "LC-17066",
		"  HIGH,  camden ": "LC-17066",
		"lc17066":          "LC-17066",
		"lc 17066":         "LC-17066",
		"hki-204":          "HKI 204",
		"aani":             "HKI 204",
		"ÄÄNI":             "HKI 204",
		"st johns rd":      "J1",
		"saint john's":     "J1",
		"main street":      "M1",
		"grosse sorvei":    "G1",
		"41 mill lane":     "D1",
	} {
		assert.Equal(t, []string{expectedReference}, listReferences(searchAssets(organisation, search)), search)
	}
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	insertReferences(organisation, "", "50%", "A_B", `C\D`, "AXB", "E?@F")

	for search, expectedReference := range map[string]string{"%": "50%", "％": "50%", "a_b": "A_B", `\`: `C\D`, "?@f": "E?@F"} {
		assert.Equal(t, []string{expectedReference}, listReferences(searchAssets(organisation, search)), search)
	}
}

func TestSearchRanksTheExactReferenceThenPrefixesThenOtherParts(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	insertReferences(organisation, "Abbey Road", "117", "170", "1-7")
	insertReferences(organisation, "York Way", "17")

	assert.Equal(t, []string{"17", "1-7", "170", "117"}, listReferences(searchAssets(organisation, "17")))
}

func TestSearchOrdersAStreetsAssetsByNumber(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	insertReferences(organisation, "York Way", "L10", "L9", "L2")

	assert.Equal(t, []string{"L2", "L9", "L10"}, listReferences(searchAssets(organisation, "york")))
}

func TestSearchReturnsAStreetWithAllItsAssetsWhateverTheLimit(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAssets(2, model.Asset{Street: "York Way", Lat: 51.5, Lng: -0.2})
	organisation.InsertAsset(model.Asset{Street: "YORK WAY", Lat: 51.6, Lng: -0.1})
	organisation.InsertAsset(model.Asset{Street: "Mill Lane", LocationDescription: "corner of York Way"})

	streets := listAssets(organisation, "search=york&limit=1").Streets

	expectedBounds := api.Bounds{West: -0.2, South: 51.5, East: -0.1, North: 51.6}
	assert.Equal(t, []api.StreetMatch{{Name: "York Way", AssetCount: 3, Bounds: expectedBounds}}, streets)
}

func TestSearchRanksAStreetThatStartsWithTheTextFirst(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAssets(3, model.Asset{Street: "Windmill Street"})
	organisation.InsertAsset(model.Asset{Street: "Mill Lane"})

	streets := searchAssets(organisation, "mill").Streets

	require.Len(t, streets, 2)
	assert.Equal(t, "Mill Lane", streets[0].Name)
}

func TestSearchRanksAStreetsOwnAssetsAboveALocationThatNamesIt(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAsset(model.Asset{Reference: "corner", Street: "Abbey Road", LocationDescription: "junction with York Way"})
	insertReferences(organisation, "York Way", "own")

	assert.Equal(t, []string{"own", "corner"}, listReferences(searchAssets(organisation, "york way")))
}

func TestBroadSearchRanksItsFewRelevantMatchesFirst(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAssets(3100, model.Asset{Street: "Windmill Street"})
	insertReferences(organisation, "Millfield Close", "prefix")
	insertReferences(organisation, "Mill Lane", "word")
	insertReferences(organisation, "York Way", "MILL")

	assert.Equal(t, []string{"MILL", "word", "prefix"}, listReferences(listAssets(organisation, "search=mill&limit=3")))
}

func TestBroadSearchRanksAReferenceThatIsTypedWithASpaceFirst(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAssets(3100, model.Asset{Street: "Falcon Road", LocationDescription: "outside 170"})
	insertReferences(organisation, "York Way", "LC-17")

	assert.Equal(t, "LC-17", searchAssets(organisation, "lc 17").Items[0].Reference)
}

func TestBroadSearchCountsEveryAssetOfAStreet(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAssets(3100, model.Asset{Street: "Ring Road"})

	assert.Equal(t, 3100, searchAssets(organisation, "road").Streets[0].AssetCount)
}

func TestSearchRefusesANULCharacter(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.Clerk.Get("/assets?search=a%00").RequireInvalidField("request")
}

func TestListPagesByReference(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	insertReferences(organisation, "", "c", "B", "a")

	firstPage := listAssets(organisation, "limit=2")
	secondPage := listAssets(organisation, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"a", "B"}, listReferences(firstPage))
	assert.Equal(t, []string{"c"}, listReferences(secondPage))
	assert.Nil(t, secondPage.NextCursor)
}

func TestListFiltersByCircuit(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	pillar := insertPillar(organisation, "FP1")
	organisation.InsertAsset(model.Asset{Reference: "supplied", CircuitID: &pillar.ID})
	organisation.InsertAsset(model.Asset{Reference: "other"})

	assert.Equal(t, []string{"supplied"}, listReferences(listAssets(organisation, "circuit_id="+pillar.ID.String())))
}
