package claim_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

func fetchSummary(organisation *apitest.Organisation, query string) api.ClaimSummary {
	return apitest.Decode[api.ClaimSummary](organisation.Supervisor.Get("/claims/summary?" + query))
}

func TestRepeatClaimsOnAComponentStayOnOnePage(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	repeated := createClaim(organisation, "Acme", "flagged")
	createClaim(organisation, "Brite", "flagged")
	organisation.AdvanceTime(time.Minute)
	organisation.Operative.CreateFault(repeated.Asset.ID, "FLK")

	firstPage := listClaims(organisation, "limit=1")

	assert.Equal(t, []string{"Acme", "Acme"}, listSuppliers(firstPage))
	assert.Equal(t, []string{"Brite"}, listSuppliers(listClaims(organisation, "cursor="+*firstPage.NextCursor)))
}

func TestListFiltersByStatus(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	accepted := createClaim(organisation, "Acme", "accepted")
	organisation.AdvanceTime(time.Minute)
	organisation.Operative.CreateFault(accepted.Asset.ID, "FLK")

	assert.Equal(t, []string{"Acme"}, listSuppliers(listClaims(organisation, "status=accepted")))
}

func TestSummaryAddsRecoveredAmountsExactly(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	for range 3 {
		createClaim(organisation, "Acme", "recovered")
	}

	assert.Equal(t, "300.3", fetchSummary(organisation, "").TotalRecovered)
}

func TestSummaryCountsOneSupplierAndNamesAll(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	createClaim(organisation, "Brite", "flagged")
	createClaim(organisation, "Brite", "rejected")
	createClaim(organisation, "Acme", "recovered")

	expected := api.ClaimSummary{FlaggedCount: 1, RejectedCount: 1, TotalRecovered: "0", Suppliers: []string{"Acme", "Brite"}}
	assert.Equal(t, expected, fetchSummary(organisation, "supplier=Brite"))
}
