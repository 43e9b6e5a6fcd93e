// Package devicesync applies the writes that a device has queued.
package devicesync

import (
	"time"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/auth"
	"lampwright/server/internal/idempotency"
	"lampwright/server/internal/readmodel"
	"lampwright/server/internal/ticket"
)

// earliestPlausibleTime separates real times from those of a device whose clock was reset.
var earliestPlausibleTime = time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC)

// ApplyItems applies items in order, each in its own transaction, and returns the records that they affected.
//
// A server failure ends the batch, because later items may depend on the failed one. It is returned only
// when no item has a result, which is also what happens when the device sends the remainder again.
func ApplyItems(scope access.Scope, items []api.SyncItem) (api.SyncResponse, error) {
	results := make([]api.SyncResult, 0, len(items))
	var assetIDs, ticketIDs []uuid.UUID
	for _, item := range items {
		result, affected, err := applyItem(scope, item)
		if err != nil && len(results) == 0 {
			return api.SyncResponse{}, err
		}
		if err != nil {
			break
		}
		results = append(results, result)
		assetIDs = append(assetIDs, affected.AssetIDs...)
		ticketIDs = append(ticketIDs, affected.TicketIDs...)
	}

	if scope.IsDeactivated {
		refusal := auth.NewDeactivatedError()
		refusal.Body.Results = removeRecordData(results)
		return api.SyncResponse{}, refusal
	}
	assets, err := readmodel.LoadAssets(scope, assetIDs)
	if err != nil {
		return api.SyncResponse{}, err
	}
	tickets, err := ticket.LoadVisibleTickets(scope, ticketIDs)
	return api.SyncResponse{Results: results, Assets: assets, Tickets: tickets}, err
}

// applyItem returns an error only for a server failure. A refusal is a rejected result.
func applyItem(scope access.Scope, item api.SyncItem) (api.SyncResult, idempotency.Result, error) {
	if item.OccurredAt.After(earliestPlausibleTime) && item.OccurredAt.Before(scope.Now) {
		scope.Now = item.OccurredAt.UTC().Truncate(time.Microsecond)
	}
	affected, err := idempotency.Run(scope, item.DeviceCreatedID, func(scope access.Scope) (idempotency.Result, error) {
		return executeWrite(scope, item)
	})

	result := api.SyncResult{DeviceCreatedID: item.DeviceCreatedID, Outcome: api.SyncOutcomeApplied}
	if refusal, isRefusal := apperror.As(err); isRefusal {
		result.Outcome = api.SyncOutcomeRejected
		result.Error = &api.SyncError{Code: refusal.Body.Code, Message: refusal.Body.Message, FieldErrors: refusal.Body.FieldErrors}
		return result, affected, nil
	}
	result.RecordID = &affected.RecordID
	if affected.IsDuplicate {
		result.Outcome = api.SyncOutcomeAlreadyReported
	}
	return result, affected, err
}

// removeRecordData reduces each error to its code, because messages quote references and field options.
func removeRecordData(results []api.SyncResult) []api.SyncResult {
	for index, result := range results {
		if result.Error != nil {
			results[index].Error = &api.SyncError{Code: result.Error.Code, Message: "item was rejected"}
		}
	}
	return results
}
