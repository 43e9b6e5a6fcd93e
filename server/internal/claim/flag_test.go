package claim_test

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

func insertAssetWith(organisation *apitest.Organisation, components ...model.Component) uuid.UUID {
	assetID := organisation.InsertAsset(model.Asset{}).ID
	for _, component := range components {
		component.AssetID = assetID
		organisation.InsertComponent(component)
	}
	return assetID
}

// newCoveredComponent was installed six months before apitest.StartTime with a 24-month guarantee.
func newCoveredComponent(supplier string) model.Component {
	return model.Component{Supplier: supplier, InstalledOn: apitest.NewDate(2026, time.July, 8), GuaranteeMonths: 24}
}

func listClaims(organisation *apitest.Organisation, query string) api.ClaimList {
	return apitest.Decode[api.ClaimList](organisation.Supervisor.Get("/claims?" + query))
}

func listSuppliers(list api.ClaimList) []string {
	var suppliers []string
	for _, claim := range list.Items {
		suppliers = append(suppliers, claim.Supplier)
	}
	return suppliers
}

func TestFaultUnderGuaranteeFlagsAClaimThatNamesTheSupplier(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	fault := organisation.Operative.CreateFault(insertAssetWith(organisation, newCoveredComponent("Acme")), "OUT")

	claims := listClaims(organisation, "").Items
	require.Len(t, claims, 1)
	assert.Equal(t, api.ClaimStatusFlagged, claims[0].Status)
	assert.Equal(t, "Acme", claims[0].Supplier)
	assert.Equal(t, fault.ID, claims[0].Fault.ID)
	assert.Equal(t, "2028-07-08", claims[0].Component.GuaranteeEndsOn.String())
}

func TestEachActiveComponentUnderGuaranteeGetsOneClaim(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	removed := newCoveredComponent("Removed")
	removed.RemovedOn = apitest.NewDate(2027, time.January, 8)
	undated := model.Component{Supplier: "Undated", GuaranteeMonths: 24}
	assetID := insertAssetWith(organisation, newCoveredComponent("Acme"), newCoveredComponent("Brite"), removed, undated)

	organisation.Operative.CreateFault(assetID, "OUT")

	assert.ElementsMatch(t, []string{"Acme", "Brite"}, listSuppliers(listClaims(organisation, "")))
}

func TestMonthEndGuaranteeEndsAtLocalMidnightOfTheClampedDate(t *testing.T) {
	// 31 March plus 6 months is 30 September, which starts at 23:00 UTC in London.
	guaranteeEnd := time.Date(2026, time.September, 29, 23, 0, 0, 0, time.UTC)
	for raisedAt, expectedCount := range map[time.Time]int{guaranteeEnd.Add(-time.Second): 1, guaranteeEnd: 0} {
		organisation := apitest.NewOrganisation(t)
		assetID := insertAssetWith(organisation, model.Component{InstalledOn: apitest.NewDate(2026, time.March, 31), GuaranteeMonths: 6})
		organisation.SetTime(raisedAt)

		organisation.Operative.CreateFault(assetID, "OUT")

		assert.Len(t, listClaims(organisation, "").Items, expectedCount)
	}
}

func TestCodeThatDoesNotCheckGuaranteesFlagsNoClaim(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.Admin.Patch("/fault-codes/"+organisation.GetFaultCodeID("DOWN").String(), apitest.JSON{"check_guarantees": false}).RequireSuccess()

	organisation.Operative.CreateFault(insertAssetWith(organisation, newCoveredComponent("Acme")), "DOWN")

	assert.Empty(t, listClaims(organisation, "").Items)
}

func TestUndoDeletesOnlyTheClaimsThatAreStillFlagged(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	fault := organisation.Operative.CreateFault(insertAssetWith(organisation, newCoveredComponent("Acme"), newCoveredComponent("Brite")), "OUT")
	decideClaims(organisation, "accepted", listClaims(organisation, "supplier=Acme").Items[0].ID).RequireSuccess()

	organisation.Operative.SyncWrite("cancel_fault", api.CancelFaultPayload{FaultID: fault.ID})

	assert.Equal(t, []string{"Acme"}, listSuppliers(listClaims(organisation, "")))
}

func TestQueuedFaultFlagsNoClaimOnAComponentFittedLaterThatDay(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetID := insertAssetWith(organisation)
	queuedFault := organisation.NewSyncItem("create_fault", api.CreateFaultPayload{AssetID: assetID})
	organisation.AdvanceTime(time.Hour)
	organisation.InsertComponent(model.Component{AssetID: assetID, InstalledOn: apitest.NewDate(2027, time.January, 8), GuaranteeMonths: 24})

	organisation.Operative.SyncItems(queuedFault)

	assert.Empty(t, listClaims(organisation, "").Items)
}
