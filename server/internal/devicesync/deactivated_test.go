package devicesync_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

const day = 24 * time.Hour

func syncAsDeactivated(organisation *apitest.Organisation, items ...api.SyncItem) []api.SyncResult {
	return organisation.Operative.Post("/sync", api.SyncRequest{Items: items}).RequireRefusal(http.StatusUnauthorized, "user_deactivated").Results
}

func TestDeactivatedUsersFaultIsAppliedAndFlagged(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.DeactivateUser(organisation.Operative)

	results := syncAsDeactivated(organisation, newFaultItem(organisation))

	assert.Equal(t, new(api.ReviewReasonUserDeactivated), organisation.Supervisor.FetchFault(*results[0].RecordID).ReviewReason)
}

func TestDeactivatedUsersNoteOrUndoFlagsTheFault(t *testing.T) {
	for _, kind := range []api.SyncKind{"add_fault_note", "cancel_fault"} {
		organisation := apitest.NewOrganisation(t)
		faultID := organisation.Operative.CreateFault(organisation.InsertAsset(model.Asset{}).ID, "OUT").ID
		organisation.DeactivateUser(organisation.Operative)

		syncAsDeactivated(organisation, organisation.NewSyncItem(kind, apitest.JSON{"fault_id": faultID, "note": "Dark"}))

		assert.Equal(t, new(api.ReviewReasonUserDeactivated), organisation.Supervisor.FetchFault(faultID).ReviewReason, kind)
	}
}

func TestDeactivatedUsersAssetWritesAreFlaggedInHistory(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	existing := organisation.InsertAsset(model.Asset{})
	organisation.DeactivateUser(organisation.Operative)

	for kind, payload := range map[api.SyncKind]any{
		"create_asset": api.CreateAssetRequest{TypeID: existing.TypeID, Reference: "N1"},
		"update_asset": api.UpdateAssetPayload{AssetID: existing.ID, Street: new("York Way")},
	} {
		results := syncAsDeactivated(organisation, organisation.NewSyncItem(kind, payload))

		change := organisation.Supervisor.FetchAsset(*results[0].RecordID).History[0].Change
		assert.Equal(t, new(api.ReviewReasonUserDeactivated), change.ReviewReason, kind)
	}
}

func TestDeactivatedUsersRejectionQuotesNoRecordData(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	removed := organisation.InsertAsset(model.Asset{RemovedAt: &apitest.StartTime})
	organisation.DeactivateUser(organisation.Operative)

	results := syncAsDeactivated(organisation, organisation.NewSyncItem("create_fault", api.CreateFaultPayload{AssetID: removed.ID}))

	assert.Equal(t, &api.SyncError{Code: "asset_removed", Message: "item was rejected"}, results[0].Error)
}

func TestDeactivatedUserUploadsWithAnExpiredToken(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.AdvanceTime(20 * day)
	organisation.DeactivateUser(organisation.Operative)
	organisation.AdvanceTime(29 * day)

	assert.Equal(t, []string{"applied"}, listOutcomes(syncAsDeactivated(organisation, newFaultItem(organisation))))
}

func TestUploadsEnd30DaysAfterDeactivation(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.DeactivateUser(organisation.Operative)
	organisation.AdvanceTime(31 * day)

	assert.Empty(t, syncAsDeactivated(organisation, newFaultItem(organisation)))
}
