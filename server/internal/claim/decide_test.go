package claim_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

// decideClaims sends the reason or amount that status requires.
func decideClaims(organisation *apitest.Organisation, status api.ClaimStatus, ids ...uuid.UUID) *apitest.Response {
	request := api.DecideClaimsRequest{ClaimIDs: ids, Status: status}
	switch status {
	case api.ClaimStatusRejected:
		request.Reason = new("Vandalism")
	case api.ClaimStatusRecovered:
		request.Amount = new("100.10")
	}
	return organisation.Admin.Post("/claims/decide", request)
}

// createClaim returns the organisation's newest claim, on a new asset.
func createClaim(organisation *apitest.Organisation, supplier string, status api.ClaimStatus) api.Claim {
	organisation.AdvanceTime(time.Minute)
	organisation.Operative.CreateFault(insertAssetWith(organisation, newCoveredComponent(supplier)), "OUT")
	claim := listClaims(organisation, "").Items[0]
	stepsByStatus := map[api.ClaimStatus][]api.ClaimStatus{"accepted": {"accepted"}, "rejected": {"rejected"}, "recovered": {"accepted", "recovered"}}
	for _, step := range stepsByStatus[status] {
		claim = apitest.Decode[api.ClaimList](decideClaims(organisation, step, claim.ID)).Items[0]
	}
	return claim
}

func fetchClaim(organisation *apitest.Organisation, id uuid.UUID) api.Claim {
	return apitest.Decode[api.Claim](organisation.Supervisor.Get("/claims/" + id.String()))
}

func TestAllowedTransitionsChangeTheStatus(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	for from, targets := range map[api.ClaimStatus][]api.ClaimStatus{
		"flagged":  {"accepted", "rejected"},
		"accepted": {"recovered", "rejected"},
	} {
		for _, target := range targets {
			id := createClaim(organisation, "Acme", from).ID

			decideClaims(organisation, target, id).RequireSuccess()

			assert.Equal(t, target, fetchClaim(organisation, id).Status)
		}
	}
}

func TestEveryOtherTransitionIsRefused(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	for from, targets := range map[api.ClaimStatus][]api.ClaimStatus{
		"flagged":   {"flagged", "recovered"},
		"accepted":  {"flagged", "accepted"},
		"rejected":  {"flagged", "accepted", "rejected", "recovered"},
		"recovered": {"flagged", "accepted", "rejected", "recovered"},
	} {
		id := createClaim(organisation, "Acme", from).ID
		for _, target := range targets {
			decideClaims(organisation, target, id).RequireRefusal(http.StatusConflict, "invalid_transition")
		}
	}
}

func TestOneRefusedClaimLeavesTheOthersUndecided(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	flagged, rejected := createClaim(organisation, "Acme", "flagged"), createClaim(organisation, "Acme", "rejected")

	decideClaims(organisation, "accepted", flagged.ID, rejected.ID).RequireRefusal(http.StatusConflict, "invalid_transition")

	assert.Equal(t, api.ClaimStatusFlagged, fetchClaim(organisation, flagged.ID).Status)
}

func TestSeveralClaimsAreRejectedWithOneReason(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	first, second := createClaim(organisation, "Acme", "flagged"), createClaim(organisation, "Acme", "accepted")

	decideClaims(organisation, "rejected", first.ID, second.ID).RequireSuccess()

	assert.Equal(t, "Vandalism", fetchClaim(organisation, first.ID).Reason)
	assert.Equal(t, "Vandalism", fetchClaim(organisation, second.ID).Reason)
}

func TestIncompleteDecisionNamesTheField(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	ids := []uuid.UUID{createClaim(organisation, "Acme", "accepted").ID, createClaim(organisation, "Acme", "accepted").ID}

	for expectedField, request := range map[string]api.DecideClaimsRequest{
		"reason":    {ClaimIDs: ids[:1], Status: "rejected", Reason: new(" ")},
		"amount":    {ClaimIDs: ids[:1], Status: "recovered"},
		"claim_ids": {ClaimIDs: ids, Status: "recovered", Amount: new("10")},
	} {
		organisation.Admin.Post("/claims/decide", request).RequireInvalidField(expectedField)
	}
}

func TestAnotherOrganisationsClaimIsNotFound(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	id := createClaim(apitest.NewOrganisation(t), "Acme", "flagged").ID

	organisation.Admin.Get("/claims/"+id.String()).RequireRefusal(http.StatusNotFound, "not_found")
	decideClaims(organisation, "accepted", id).RequireRefusal(http.StatusNotFound, "not_found")
}
