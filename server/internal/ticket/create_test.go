package ticket_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func createPerAsset(organisation *apitest.Organisation, request api.CreateTicketsRequest) *apitest.Response {
	request.Grouping = api.TicketGroupingPerAsset
	return organisation.Supervisor.Post("/tickets", request)
}

func TestDueDateFollowsThePriorityOfTheFault(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	for code, expectedDueAt := range map[string]string{"DOOR": "2027-01-08T14:00:00Z", "OUT": "2027-01-11T12:00:00Z", "DAY": "2027-02-05T12:00:00Z"} {
		assetID := organisation.InsertAsset(model.Asset{}).ID
		organisation.Operative.CreateFault(assetID, code)

		assert.Equal(t, expectedDueAt, organisation.CreateAssignedTicket(assetID).DueAt.Format(time.RFC3339), code)
	}
}

func TestDueDateCountsElapsedHoursAcrossTheClockChange(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.SetTime(time.Date(2027, time.March, 28, 0, 30, 0, 0, time.UTC))
	supervisor := organisation.NewClient(api.RoleSupervisor)
	assetIDs := organisation.InsertAssets(1, model.Asset{})
	supervisor.CreateFault(assetIDs[0], "DOOR")

	ticket := supervisor.CreateGroupedTicket(api.CreateTicketsRequest{AssetIDs: assetIDs})

	london, err := time.LoadLocation("Europe/London")
	require.NoError(t, err)
	assert.Equal(t, "28 Mar 03:30 BST", ticket.DueAt.In(london).Format("2 Jan 15:04 MST"))
}

func TestTicketWithoutAFaultIsP3(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	assert.Equal(t, api.PriorityP3, organisation.CreateAssignedTicket(organisation.InsertAsset(model.Asset{}).ID).Priority)
}

func TestGroupedTicketTakesEveryOpenFaultAndTheHighestPriority(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetIDs := organisation.InsertAssets(3, model.Asset{})
	dayFault := organisation.Operative.CreateFault(assetIDs[0], "DAY")
	doorFault := organisation.Operative.CreateFault(assetIDs[1], "DOOR")

	ticket := organisation.CreateAssignedTicket(assetIDs...)

	assert.Equal(t, api.PriorityP1, ticket.Priority)
	assert.Equal(t, []uuid.UUID{doorFault.ID, dayFault.ID}, ticket.FaultIDs)
	assert.Equal(t, api.FaultStatusTicketed, organisation.Clerk.FetchFault(dayFault.ID).Status)
}

func TestRequestedPriorityOverridesThatOfTheFault(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetIDs := organisation.InsertAssets(1, model.Asset{})
	organisation.Operative.CreateFault(assetIDs[0], "DOOR")

	ticket := organisation.Supervisor.CreateGroupedTicket(api.CreateTicketsRequest{AssetIDs: assetIDs, Priority: new(api.PriorityP3)})

	assert.Equal(t, api.PriorityP3, ticket.Priority)
}

func TestAssetOnAnOpenTicketIsSkipped(t *testing.T) {
	f := newFixture(t)
	otherID := f.InsertAsset(model.Asset{}).ID

	created := apitest.Decode[api.CreatedTickets](createPerAsset(f.Organisation, api.CreateTicketsRequest{AssetIDs: []uuid.UUID{f.assetID, otherID}}))

	assert.Equal(t, 1, created.SkippedCount)
	require.Len(t, created.Items, 1)
	assert.Equal(t, []uuid.UUID{otherID}, created.Items[0].AssetIDs)
}

func TestAssetOnAnOpenTicketGetsAnotherForANewFault(t *testing.T) {
	f := newFixture(t)
	newFault := f.Operative.CreateFault(f.assetID, "DOOR")

	assert.Equal(t, []uuid.UUID{newFault.ID}, f.CreateAssignedTicket(f.assetID).FaultIDs)
}

func TestOnlyFaultyLeavesOutAssetsWithoutAFault(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetIDs := organisation.InsertAssets(3, model.Asset{})
	organisation.Operative.CreateFault(assetIDs[1], "OUT")

	ticket := organisation.Supervisor.CreateGroupedTicket(api.CreateTicketsRequest{AssetIDs: assetIDs, OnlyFaulty: new(true)})

	assert.Equal(t, assetIDs[1:2], ticket.AssetIDs)
}

func TestRepeatedRequestReturnsTheFirstTickets(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	request := api.CreateTicketsRequest{DeviceCreatedID: new(uuid.New()), AssetIDs: organisation.InsertAssets(2, model.Asset{})}

	first := apitest.Decode[api.CreatedTickets](createPerAsset(organisation, request))
	second := apitest.Decode[api.CreatedTickets](createPerAsset(organisation, request))

	assert.Equal(t, first, second)
	assert.Equal(t, []int{1, 2}, listNumbers(organisation.Supervisor, ""))
}

func TestSelectionOf2000AssetsGets2000Tickets(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	response := createPerAsset(organisation, api.CreateTicketsRequest{AssetIDs: organisation.InsertAssets(2000, model.Asset{})})

	lastTicket := apitest.Decode[api.CreatedTickets](response).Items[1999]
	assert.Equal(t, 2000, lastTicket.Number)
	assert.Equal(t, "A-02000", lastTicket.FirstAsset.Reference)
}

func TestRemovedAssetIsRefusedWithItsReference(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetIDs := organisation.InsertAssets(2, model.Asset{})
	organisation.Admin.Delete("/assets/" + assetIDs[1].String()).RequireSuccess()

	refusal := createPerAsset(organisation, api.CreateTicketsRequest{AssetIDs: assetIDs}).RequireRefusal(http.StatusConflict, "asset_removed")

	assert.Equal(t, []string{"A-00002"}, refusal.References)
}

func TestPreviewGroupsTheTicketsByPriorityAndRaisesNone(t *testing.T) {
	f := newFixture(t)
	assetIDs := f.InsertAssets(3, model.Asset{})
	f.Operative.CreateFault(assetIDs[2], "DOOR")

	response := f.Supervisor.Post("/tickets/preview", api.CreateTicketsRequest{AssetIDs: append(assetIDs, f.assetID), Grouping: api.TicketGroupingPerAsset})

	assert.Equal(t, api.TicketPreview{TicketCount: 3, AssetCount: 3, SkippedCount: 1, Groups: []api.TicketPreviewGroup{
		{Priority: api.PriorityP1, TicketCount: 1, DueAt: time.Date(2027, 1, 8, 14, 0, 0, 0, time.UTC)},
		{Priority: api.PriorityP3, TicketCount: 2, DueAt: time.Date(2027, 2, 5, 12, 0, 0, 0, time.UTC)},
	}}, apitest.Decode[api.TicketPreview](response))
	assert.Equal(t, []int{1}, listNumbers(f.Supervisor, ""))
}

func TestPreviewCountsTheAssetsOfACableFault(t *testing.T) {
	f := newFixture(t)
	assetIDs := f.InsertAssets(3, model.Asset{})
	f.Supervisor.Post("/cable-faults", api.CreateCableFaultRequest{AssetIDs: assetIDs[:2]}).RequireSuccess()

	response := f.Supervisor.Post("/tickets/preview", api.CreateTicketsRequest{AssetIDs: assetIDs, Grouping: api.TicketGroupingPerAsset})

	assert.Equal(t, 2, apitest.Decode[api.TicketPreview](response).CableFaultAssetCount)
}

func TestCallersNoteAppearsOnTheOperativesTicket(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetID := organisation.InsertAsset(model.Asset{}).ID
	organisation.Clerk.Post("/faults", api.CreateFaultRequest{DeviceCreatedID: uuid.New(), AssetID: assetID, Note: new("Out since Friday")}).RequireSuccess()

	ticket := organisation.Operative.FetchTicket(organisation.CreateAssignedTicket(assetID).ID)

	assert.Equal(t, "Out since Friday", ticket.Faults[0].Notes[0].Text)
}

func TestTicketShowsWhichAssetsAreUnderGuarantee(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetIDs := organisation.InsertAssets(2, model.Asset{})
	organisation.InsertComponent(model.Component{AssetID: assetIDs[0], InstalledOn: apitest.NewDate(2026, 1, 9), GuaranteeMonths: 12})
	organisation.InsertComponent(model.Component{AssetID: assetIDs[1], InstalledOn: apitest.NewDate(2026, 1, 8), GuaranteeMonths: 12})

	ticket := organisation.Operative.FetchTicket(organisation.CreateAssignedTicket(assetIDs...).ID)

	assert.True(t, ticket.Assets[0].IsUnderGuarantee)
	assert.False(t, ticket.Assets[1].IsUnderGuarantee)
}
