package fault

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/database"
	"lampwright/server/internal/idempotency"
	"lampwright/server/internal/model"
	"lampwright/server/internal/readmodel"
)

// lockFaults locks the assets of the faults with ids, which guards the faults too, and returns the faults.
func lockFaults(scope access.Scope, ids ...uuid.UUID) ([]model.Fault, error) {
	var assetIDs []uuid.UUID
	err := scope.InOrganisation().Model(&model.Fault{}).Where("id = ?", database.AnyUUID(ids)).Pluck("asset_id", &assetIDs).Error
	if err != nil {
		return nil, err
	}
	if _, err := asset.Lock(scope, assetIDs); err != nil {
		return nil, err
	}
	var faults []model.Fault
	if err := scope.InOrganisation().Order("number").Find(&faults, "id = ?", database.AnyUUID(ids)).Error; err != nil {
		return nil, err
	}
	return faults, readmodel.RequireAllFound("fault", ids, faults, func(fault model.Fault) uuid.UUID { return fault.ID })
}

// lockReportedFault is lockFaults for an id that a device generated. If that report was a duplicate,
// it returns the existing fault, whose id differs.
func lockReportedFault(scope access.Scope, reportID uuid.UUID) (model.Fault, error) {
	var faultID uuid.UUID
	err := scope.DB.Raw(`
		SELECT coalesce(
			(SELECT id FROM faults WHERE org_id = @org_id AND id = @id),
			(SELECT fault_id FROM duplicate_reports WHERE org_id = @org_id AND id = @id),
			@id
		)`, map[string]any{"org_id": scope.OrgID, "id": reportID}).Row().Scan(&faultID)
	if err != nil {
		return model.Fault{}, err
	}
	faults, err := lockFaults(scope, faultID)
	if err != nil {
		return model.Fault{}, err
	}
	return faults[0], nil
}

// buildResult lists the assets and tickets of faults. Its record is the first fault.
func buildResult(faults ...model.Fault) idempotency.Result {
	result := idempotency.Result{RecordID: faults[0].ID}
	for _, fault := range faults {
		result.AssetIDs = append(result.AssetIDs, fault.AssetID)
		if fault.TicketID != nil {
			result.TicketIDs = append(result.TicketIDs, *fault.TicketID)
		}
	}
	return result
}

func incrementTicketVersions(scope access.Scope, ticketIDs []uuid.UUID) error {
	if len(ticketIDs) == 0 {
		return nil
	}
	return scope.DB.Exec(`
		UPDATE tickets SET version = version + 1
		WHERE (id, org_id) IN (SELECT id, org_id FROM tickets WHERE org_id = ? AND id = ? ORDER BY id FOR NO KEY UPDATE)`,
		scope.OrgID, database.AnyUUID(ticketIDs)).Error
}

func markAssetsChanged(scope access.Scope, result idempotency.Result) error {
	topics := []api.EventTopic{api.EventTopicFaults, api.EventTopicClaims}
	if len(result.TicketIDs) > 0 {
		topics = append(topics, api.EventTopicTickets)
	}
	return asset.MarkChanged(scope, result.AssetIDs, topics...)
}

// flagForReview marks a fault that the actor changed, if the actor's writes need a review.
func flagForReview(scope access.Scope, id uuid.UUID) error {
	reason := scope.GetReviewReason()
	if reason == nil {
		return nil
	}
	return scope.InOrganisation().Model(&model.Fault{}).Where("id = ?", id).Update("review_reason", reason).Error
}
