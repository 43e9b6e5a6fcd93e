package ticket

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
)

// validateWork requires at most one record for each of the ticket's assets and none for any other.
func (ticket *lockedTicket) validateWork(scope access.Scope, inputs []api.WorkRecordInput) error {
	hasRecord := make(map[uuid.UUID]bool, len(inputs))
	for index, input := range inputs {
		field := fmt.Sprintf("work_records.%d.asset_id", index)
		if _, isOnTicket := ticket.assetsByID[input.AssetID]; !isOnTicket {
			if _, err := access.FindByID[model.Asset](scope, "asset", input.AssetID); err != nil {
				return err
			}
			return apperror.InvalidField(field, "asset %s is not on ticket %s", input.AssetID, ticket.ID)
		}
		if hasRecord[input.AssetID] {
			return apperror.InvalidField(field, "asset %s has more than one work record", input.AssetID)
		}
		hasRecord[input.AssetID] = true
	}
	return nil
}

// omitStoredWork drops the inputs of a retry, which has a new device_created_id and the same record ids.
func (ticket *lockedTicket) omitStoredWork(scope access.Scope, inputs []api.WorkRecordInput) ([]api.WorkRecordInput, error) {
	var storedRecords []model.WorkRecord
	err := scope.InOrganisation().Select("id", "asset_id").
		Find(&storedRecords, "ticket_id = ? AND done_by = ?", ticket.ID, scope.UserID).Error
	storedAssetIDs := make(map[uuid.UUID]uuid.UUID, len(storedRecords))
	for _, record := range storedRecords {
		storedAssetIDs[record.ID] = record.AssetID
	}
	isStored := func(input api.WorkRecordInput) bool { return storedAssetIDs[input.ID] == input.AssetID }
	return slices.DeleteFunc(slices.Clone(inputs), isStored), err
}

// applyWork changes the components and custom fields of the assets and returns the record to store for each input.
func (ticket *lockedTicket) applyWork(scope access.Scope, inputs []api.WorkRecordInput) ([]model.WorkRecord, error) {
	var changeSets []asset.ComponentChangeSet
	for _, input := range inputs {
		changeSets = append(changeSets, asset.ComponentChangeSet{AssetID: input.AssetID, Changes: input.ComponentChanges})
	}
	outcomes, err := asset.ApplyComponentChangeSets(scope, changeSets)
	if err != nil {
		return nil, err
	}
	hasUnappliedValue, err := asset.ApplyCustomValueUpdates(scope, ticket.listValueUpdates(inputs))
	if err != nil {
		return nil, err
	}

	records := make([]model.WorkRecord, len(inputs))
	for index, input := range inputs {
		records[index] = model.WorkRecord{
			ID:               input.ID,
			OrgID:            scope.OrgID,
			TicketID:         ticket.ID,
			AssetID:          input.AssetID,
			WorkType:         strings.TrimSpace(input.WorkType),
			Notes:            optional.GetTrimmed(input.Notes),
			ComponentChanges: outcomes[index].Applied,
			Readings:         append([]api.Reading{}, input.Readings...),
			NeedsReturnVisit: optional.GetOr(input.NeedsReturnVisit, false),
			ReviewReason:     ticket.getReviewReason(scope.Actor, input.AssetID, outcomes[index], hasUnappliedValue[input.AssetID]),
			DoneBy:           scope.UserID,
			DoneAt:           scope.Now,
		}
	}
	return records, nil
}

func (ticket *lockedTicket) listValueUpdates(inputs []api.WorkRecordInput) []asset.CustomValueUpdate {
	var updates []asset.CustomValueUpdate
	for _, input := range inputs {
		if len(input.Custom) > 0 {
			updates = append(updates, asset.CustomValueUpdate{Asset: ticket.assetsByID[input.AssetID], Values: input.Custom})
		}
	}
	return updates
}

// getReviewReason returns why a supervisor should see work that otherwise counts as usual, or nil.
func (ticket *lockedTicket) getReviewReason(actor access.Actor, assetID uuid.UUID, outcome asset.ComponentChangeOutcome, hasUnappliedValue bool) *api.ReviewReason {
	switch {
	case actor.IsDeactivated:
		return new(api.ReviewReasonUserDeactivated)
	case ticket.assetsByID[assetID].RemovedAt != nil:
		return new(api.ReviewReasonAssetRemoved)
	case ticket.IsDuplicate:
		return new(api.ReviewReasonAlreadyTicketed)
	case outcome.WasAlreadyReplaced:
		return new(api.ReviewReasonComponentAlreadyReplaced)
	case hasUnappliedValue:
		return new(api.ReviewReasonValueNotApplied)
	default:
		return nil
	}
}

func insertWorkRecords(scope access.Scope, records []model.WorkRecord) error {
	err := scope.DB.Create(&records).Error
	if database.IsUniqueViolation(err, "work_records_pkey") {
		return apperror.Conflict("id_taken", "an id in work_records belongs to another work record")
	}
	return err
}
