package ticket

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/database"
	"lampwright/server/internal/idempotency"
	"lampwright/server/internal/model"
)

// Complete records work on some or all assets of a ticket, which completes with its last outstanding asset.
//
// Work that arrives too late to count is never refused: it changes components, fields and history,
// leaves the faults and the ticket's progress alone, and flags the ticket for review.
func Complete(scope access.Scope, payload api.CompleteTicketPayload) (idempotency.Result, error) {
	return changeTicket(scope, payload.TicketID, func(scope access.Scope, ticket *lockedTicket) error {
		return ticket.complete(scope, payload.WorkRecords)
	})
}

// CompleteOnline is Complete for a caller who is online and can therefore correct an invalid custom value.
func CompleteOnline(scope access.Scope, payload api.CompleteTicketPayload) (idempotency.Result, error) {
	return changeTicket(scope, payload.TicketID, func(scope access.Scope, ticket *lockedTicket) error {
		if err := asset.ValidateCustomValueUpdates(scope, ticket.listValueUpdates(payload.WorkRecords)); err != nil {
			return err
		}
		return ticket.complete(scope, payload.WorkRecords)
	})
}

func (ticket *lockedTicket) complete(scope access.Scope, workRecords []api.WorkRecordInput) error {
	isFormerAssignee, err := ticket.authoriseFieldWrite(scope)
	if err != nil {
		return err
	}
	if err := ticket.validateWork(scope, workRecords); err != nil {
		return err
	}
	inputs, err := ticket.omitStoredWork(scope, workRecords)
	if err != nil || len(inputs) == 0 {
		return err
	}
	if err := ticket.recordWork(scope, inputs, isFormerAssignee); err != nil {
		return err
	}
	// A claim shows whether its component has been replaced.
	return ticket.save(scope, api.EventTopicClaims)
}

func (ticket *lockedTicket) recordWork(scope access.Scope, inputs []api.WorkRecordInput, isFormerAssignee bool) error {
	isOutstanding, err := ticket.loadOutstandingAssets(scope)
	if err != nil {
		return err
	}
	records, err := ticket.applyWork(scope, inputs)
	if err != nil {
		return err
	}
	var countedRecords []model.WorkRecord
	for index := range records {
		record := &records[index]
		switch {
		case ticket.Status == api.TicketStatusCancelled:
			record.ReviewReason = new(api.ReviewReasonTicketCancelled)
		case !isOutstanding[record.AssetID]:
			record.ReviewReason = new(api.ReviewReasonAlreadyCompleted)
		case isFormerAssignee:
			record.ReviewReason = new(api.ReviewReasonFormerAssignee)
		default:
			countedRecords = append(countedRecords, *record)
		}
		ticket.NeedsReview = ticket.NeedsReview || record.ReviewReason != nil
	}
	if err := insertWorkRecords(scope, records); err != nil || len(countedRecords) == 0 {
		return err
	}

	ticket.setInProgress(scope.UserID)
	if len(countedRecords) == len(isOutstanding) {
		ticket.Status = api.TicketStatusCompleted
		ticket.ClosedAt = new(ticket.getWorkTime(scope))
	}
	return ticket.markAssetsDone(scope, countedRecords)
}

func (ticket *lockedTicket) loadOutstandingAssets(scope access.Scope) (map[uuid.UUID]bool, error) {
	var assetIDs []uuid.UUID
	err := scope.InOrganisation().Model(&model.TicketAsset{}).
		Where("ticket_id = ? AND done_at IS NULL", ticket.ID).Pluck("asset_id", &assetIDs).Error
	isOutstanding := make(map[uuid.UUID]bool, len(assetIDs))
	for _, assetID := range assetIDs {
		isOutstanding[assetID] = true
	}
	return isOutstanding, err
}

// getWorkTime is never before the ticket's creation, so a slow device clock cannot give a negative repair time.
func (ticket *lockedTicket) getWorkTime(scope access.Scope) time.Time {
	if scope.Now.Before(ticket.CreatedAt) {
		return ticket.CreatedAt
	}
	return scope.Now
}

// markAssetsDone fixes the ticket's faults on the assets of records. Two kinds return to open instead: those of
// an asset that needs a return visit, and a repeat that joined the ticket after work that was uploaded late.
func (ticket *lockedTicket) markAssetsDone(scope access.Scope, records []model.WorkRecord) error {
	var doneAssetIDs, repairedAssetIDs []uuid.UUID
	for _, record := range records {
		doneAssetIDs = append(doneAssetIDs, record.AssetID)
		if !record.NeedsReturnVisit {
			repairedAssetIDs = append(repairedAssetIDs, record.AssetID)
		}
	}
	workTime := ticket.getWorkTime(scope)
	isFixed := gorm.Expr("faults.asset_id = ? AND faults.raised_at <= ?", database.AnyUUID(repairedAssetIDs), workTime)
	return scope.DB.Exec(`
		WITH done AS (
			UPDATE ticket_assets SET done_at = ? WHERE org_id = ? AND ticket_id = ? AND asset_id = ? RETURNING *
		)
		UPDATE faults SET (status, fixed_at, ticket_id) = (
			SELECT CASE WHEN is_fixed THEN 'fixed' ELSE 'open' END,
				CASE WHEN is_fixed THEN done.done_at END,
				CASE WHEN is_fixed THEN done.ticket_id END
			FROM (SELECT ? AS is_fixed) AS outcome
		)
		FROM done
		WHERE faults.org_id = done.org_id AND faults.asset_id = done.asset_id
			AND faults.ticket_id = done.ticket_id AND faults.status = 'ticketed'`,
		workTime, scope.OrgID, ticket.ID, database.AnyUUID(doneAssetIDs), isFixed).Error
}
