package settings_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func getLookups(organisation *apitest.Organisation) api.Lookups {
	return apitest.Decode[api.Lookups](organisation.Clerk.Get("/lookups"))
}

func TestLookupsOmitTheRecordsOfAnotherOrganisation(t *testing.T) {
	other := apitest.NewOrganisation(t)
	other.InsertComponent(model.Component{AssetID: other.InsertAsset(model.Asset{}).ID})

	lookups := getLookups(apitest.NewOrganisation(t))

	assert.Empty(t, lookups.AssetTypes)
	assert.Empty(t, lookups.ComponentSuggestions)
	assert.Len(t, lookups.FaultCodes, 8)
	assert.Len(t, lookups.Users, 4)
	assert.False(t, lookups.HasAssets)
}

func TestLookupsOmitEmailAddresses(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	assert.NotContains(t, organisation.Clerk.Get("/lookups").Body.String(), "@example.test")
}

func TestLookupsGiveTheReferenceOfTheNewestAsset(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAsset(model.Asset{Reference: "C-900"})
	organisation.AdvanceTime(time.Minute)
	organisation.InsertAsset(model.Asset{Reference: "C-017"})

	lookups := getLookups(organisation)

	assert.Equal(t, new("C-017"), lookups.AssetTypes[0].LatestReference)
	assert.True(t, lookups.HasAssets)
}

func TestLookupsGiveTheHighestReferenceOfAssetsThatWereAddedTogether(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	for _, reference := range []string{"C-9", "C-10", "C-2"} {
		organisation.InsertAsset(model.Asset{Reference: reference})
	}

	assert.Equal(t, new("C-10"), getLookups(organisation).AssetTypes[0].LatestReference)
}

func TestLookupsIgnoreRemovedAssets(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAsset(model.Asset{Status: api.AssetStatusRemoved, RemovedAt: &apitest.StartTime})

	assert.False(t, getLookups(organisation).HasAssets)
}

func TestLookupsSuggestDistinctComponentsNewestFirst(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetID := organisation.InsertAsset(model.Asset{}).ID
	for _, lanternMake := range []string{"Axia", "Axia", "Luma"} {
		organisation.AdvanceTime(time.Minute)
		organisation.InsertComponent(model.Component{AssetID: assetID, Make: lanternMake, WattageW: new(40.0)})
	}

	assert.Equal(t, []api.ComponentSuggestion{
		{Kind: "Lantern", Make: "Luma", WattageW: new(40.0)},
		{Kind: "Lantern", Make: "Axia", WattageW: new(40.0)},
	}, getLookups(organisation).ComponentSuggestions)
}
