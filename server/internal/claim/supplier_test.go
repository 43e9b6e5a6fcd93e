package claim_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

// flagClaimWithoutSupplier returns the organisation's only claim.
func flagClaimWithoutSupplier(organisation *apitest.Organisation) api.Claim {
	organisation.Operative.CreateFault(insertAssetWith(organisation, newCoveredComponent("")), "OUT")
	return listClaims(organisation, "").Items[0]
}

func editSupplier(organisation *apitest.Organisation, claim api.Claim, supplier string) {
	patch := api.AssetPatch{ComponentCorrections: []api.ComponentCorrection{{ID: claim.ComponentID, Supplier: &supplier}}}
	organisation.Admin.Patch("/assets/"+claim.Asset.ID.String(), patch).RequireSuccess()
}

func TestClaimTakesAnEditedSupplier(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	editSupplier(organisation, flagClaimWithoutSupplier(organisation), "Acme")

	assert.Equal(t, []string{"Acme"}, listSuppliers(listClaims(organisation, "")))
}

func TestClaimTakesTheSupplierOfABulkUpdate(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetIDs := []uuid.UUID{flagClaimWithoutSupplier(organisation).Asset.ID}

	organisation.Admin.ApplyBulkUpdate(api.ApplyBulkUpdateRequest{AssetIDs: assetIDs, FieldKey: "lantern_supplier", NewValue: "Acme"})

	assert.Equal(t, []string{"Acme"}, listSuppliers(listClaims(organisation, "")))
}

func TestClaimTakesAnImportedSupplier(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.ImportColumns("Reference,Supplier\n" + flagClaimWithoutSupplier(organisation).Asset.Reference + ",Acme\n")

	assert.Equal(t, []string{"Acme"}, listSuppliers(listClaims(organisation, "")))
}

func TestRejectedClaimKeepsItsSupplier(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	claim := flagClaimWithoutSupplier(organisation)
	decision := api.DecideClaimsRequest{ClaimIDs: []uuid.UUID{claim.ID}, Status: api.ClaimStatusRejected, Reason: new("Vandalised")}
	organisation.Admin.Post("/claims/decide", decision).RequireSuccess()

	editSupplier(organisation, claim, "Acme")

	assert.Equal(t, []string{""}, listSuppliers(listClaims(organisation, "")))
}
