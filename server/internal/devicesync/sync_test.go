package devicesync_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

// newFaultItem returns a queued report on a new asset.
func newFaultItem(organisation *apitest.Organisation) api.SyncItem {
	return organisation.NewSyncItem("create_fault", api.CreateFaultPayload{AssetID: organisation.InsertAsset(model.Asset{}).ID})
}

func listOutcomes(results []api.SyncResult) []string {
	var outcomes []string
	for _, result := range results {
		outcomes = append(outcomes, string(result.Outcome))
	}
	return outcomes
}

func TestItemsReferToRecordsThatEarlierItemsCreated(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetID, faultID, ticketID := uuid.New(), uuid.New(), uuid.New()
	work := api.WorkRecordInput{ID: uuid.New(), AssetID: assetID, WorkType: "Repair"}

	response := organisation.Operative.SyncItems(
		organisation.NewSyncItem("create_asset", api.CreateAssetRequest{ID: &assetID, TypeID: organisation.GetColumnTypeID(), Reference: "N1"}),
		organisation.NewSyncItem("update_asset", api.UpdateAssetPayload{AssetID: assetID, Street: new("York Way")}),
		organisation.NewSyncItem("create_fault", api.CreateFaultPayload{ID: &faultID, AssetID: assetID}),
		organisation.NewSyncItem("add_fault_note", api.AddFaultNotePayload{FaultID: faultID, Note: "Dark"}),
		organisation.NewSyncItem("create_own_ticket", api.CreateOwnTicketPayload{ID: ticketID, AssetID: assetID}),
		organisation.NewSyncItem("start_ticket", api.TicketActionPayload{TicketID: ticketID}),
		organisation.NewSyncItem("unstart_ticket", api.TicketActionPayload{TicketID: ticketID}),
		organisation.NewSyncItem("complete_ticket", api.CompleteTicketPayload{TicketID: ticketID, WorkRecords: []api.WorkRecordInput{work}}),
	)

	assert.Equal(t, slices.Repeat([]string{"applied"}, 8), listOutcomes(response.Results))
	require.Len(t, response.Assets, 1)
	assert.Equal(t, api.AssetStatusOk, response.Assets[0].Status)
	require.Len(t, response.Tickets, 1)
	assert.Equal(t, api.TicketStatusCompleted, response.Tickets[0].Status)
}

func TestInvalidPayloadRejectsOnlyItsItem(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	for expectedField, payload := range map[string]apitest.JSON{
		"asset_id": {"asset_id": "17"},
		"note":     {"asset_id": uuid.New(), "note": "\x00"},
		"Source":   {"asset_id": organisation.InsertAsset(model.Asset{}).ID, "Source": "radio"},
	} {
		results := organisation.Operative.SyncItems(organisation.NewSyncItem("create_fault", payload), newFaultItem(organisation)).Results

		assert.Equal(t, []string{"rejected", "applied"}, listOutcomes(results))
		assert.Equal(t, expectedField, results[0].Error.FieldErrors[0].Field)
	}
}

func TestBatchHasAtMost200Items(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	items := slices.Repeat([]api.SyncItem{newFaultItem(organisation)}, 201)

	assert.Len(t, organisation.Operative.SyncItems(items[:200]...).Results, 200)
	organisation.Operative.Post("/sync", api.SyncRequest{Items: items}).RequireRefusal(http.StatusUnprocessableEntity, "too_many_items")
}

func TestClerkCannotSyncAssetOrTicketWrites(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	for _, kind := range []api.SyncKind{"create_asset", "update_asset", "create_own_ticket", "start_ticket", "unstart_ticket", "complete_ticket"} {
		assert.Equal(t, "not_permitted", organisation.Clerk.SyncWrite(kind, apitest.JSON{}).Error.Code, kind)
	}
}

func TestAnotherOrganisationsRecordsAreNotFound(t *testing.T) {
	organisation, other := apitest.NewOrganisation(t), apitest.NewOrganisation(t)
	fault := other.Clerk.CreateFault(other.InsertAsset(model.Asset{}).ID, "OUT")
	payload := apitest.JSON{"asset_id": fault.AssetID, "fault_id": fault.ID, "note": "Dark"}

	for _, kind := range []api.SyncKind{"create_fault", "cancel_fault", "add_fault_note", "update_asset"} {
		assert.Equal(t, "not_found", organisation.Admin.SyncWrite(kind, payload).Error.Code, kind)
	}
}

func TestConcurrentlyRepeatedItemIsAppliedOnce(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	assetID := organisation.InsertAsset(model.Asset{}).ID
	item := organisation.NewSyncItem("create_fault", api.CreateFaultPayload{AssetID: assetID, Note: new("Dark")})

	results := make([]api.SyncResult, 10)
	var group sync.WaitGroup
	for index := range results {
		group.Go(func() { results[index] = organisation.Operative.SyncItems(item).Results[0] })
	}
	group.Wait()

	faults := organisation.Clerk.FetchAsset(assetID).UnresolvedFaults
	require.Len(t, faults, 1)
	assert.Len(t, faults[0].Notes, 1)
	expected := api.SyncResult{DeviceCreatedID: item.DeviceCreatedID, Outcome: "applied", RecordID: &faults[0].ID}
	assert.Equal(t, slices.Repeat([]api.SyncResult{expected}, 10), results)
}

func TestRepeatedItemKeepsItsFirstRejection(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	existing := organisation.InsertAsset(model.Asset{Reference: "N1"})
	item := organisation.NewSyncItem("create_asset", api.CreateAssetRequest{TypeID: existing.TypeID, Reference: "N1"})
	organisation.Operative.SyncItems(item)
	organisation.Admin.Delete("/assets/" + existing.ID.String()).RequireSuccess()

	assert.Equal(t, "reference_taken", organisation.Operative.SyncItems(item).Results[0].Error.Code)
}

func TestQueuedNoteOfADuplicateGoesToTheExistingFault(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	existing := organisation.Clerk.CreateFault(organisation.InsertAsset(model.Asset{}).ID, "OUT")
	duplicateID := uuid.New()

	results := organisation.Operative.SyncItems(
		organisation.NewSyncItem("create_fault", api.CreateFaultPayload{ID: &duplicateID, AssetID: existing.AssetID}),
		organisation.NewSyncItem("add_fault_note", api.AddFaultNotePayload{FaultID: duplicateID, Note: "Dark"}),
	).Results

	assert.Equal(t, []string{"already_reported", "applied"}, listOutcomes(results))
	assert.Equal(t, existing.ID, *results[0].RecordID)
	assert.Equal(t, "Dark", organisation.Clerk.FetchFault(existing.ID).Notes[0].Text)
}

func TestFaultIsRaisedAtOccurredAtUnlessTheDeviceClockIsImplausible(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	now := organisation.Now()

	for occurredAt, expectedRaisedAt := range map[time.Time]time.Time{
		now.Add(-time.Hour): now.Add(-time.Hour),
		now.Add(time.Hour):  now,
		time.Unix(0, 0):     now,
	} {
		item := newFaultItem(organisation)
		item.OccurredAt = occurredAt

		assert.Equal(t, expectedRaisedAt, organisation.Operative.SyncItems(item).Assets[0].UnresolvedFaults[0].RaisedAt)
	}
}

func TestDuplicateRuleComparesTheTimesOfRaising(t *testing.T) {
	for hoursEarlier, expectedOutcome := range map[time.Duration]api.SyncOutcome{23: "already_reported", 25: "applied"} {
		organisation := apitest.NewOrganisation(t)
		existing := organisation.Clerk.CreateFault(organisation.InsertAsset(model.Asset{}).ID, "OUT")
		item := organisation.NewSyncItem("create_fault", api.CreateFaultPayload{AssetID: existing.AssetID})
		item.OccurredAt = existing.RaisedAt.Add(-hoursEarlier * time.Hour)
		organisation.AdvanceTime(72 * time.Hour)

		assert.Equal(t, expectedOutcome, organisation.Operative.SyncItems(item).Results[0].Outcome)
	}
}

// failNoteInserts makes PostgreSQL fail on the note "fail" until the returned function is called.
func failNoteInserts(t *testing.T, organisation *apitest.Organisation) (restore func()) {
	require.NoError(t, organisation.Server.DB.Exec("ALTER TABLE fault_notes ADD CONSTRAINT injected CHECK (text <> 'fail') NOT VALID").Error)
	return func() {
		require.NoError(t, organisation.Server.DB.Exec("ALTER TABLE fault_notes DROP CONSTRAINT injected").Error)
	}
}

func newFailingItem(organisation *apitest.Organisation) api.SyncItem {
	return organisation.NewSyncItem("create_fault", api.CreateFaultPayload{AssetID: organisation.InsertAsset(model.Asset{}).ID, Note: new("fail")})
}

func TestServerFailureEndsTheBatch(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	t.Cleanup(failNoteInserts(t, organisation))

	response := organisation.Operative.SyncItems(newFaultItem(organisation), newFailingItem(organisation), newFaultItem(organisation))

	assert.Equal(t, []string{"applied"}, listOutcomes(response.Results))
}

func TestServerFailureIsNotStored(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	item := newFailingItem(organisation)
	restore := failNoteInserts(t, organisation)
	organisation.Operative.Post("/sync", api.SyncRequest{Items: []api.SyncItem{item}}).RequireRefusal(http.StatusInternalServerError, "internal_error")
	restore()

	assert.Equal(t, []string{"applied"}, listOutcomes(organisation.Operative.SyncItems(item).Results))
}
