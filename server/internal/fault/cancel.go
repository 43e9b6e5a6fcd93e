package fault

import (
	"strings"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/claim"
	"lampwright/server/internal/database"
	"lampwright/server/internal/idempotency"
	"lampwright/server/internal/model"
	"lampwright/server/internal/readmodel"
)

// Undo cancels the caller's own unticketed fault. It does nothing for a duplicate report or a cancelled fault.
func Undo(scope access.Scope, payload api.CancelFaultPayload) (result idempotency.Result, err error) {
	err = scope.Transact(func(scope access.Scope) error {
		fault, err := lockReportedFault(scope, payload.FaultID)
		if err != nil {
			return err
		}
		result = buildResult(fault)
		canCancelAny := scope.HasPermission(api.PermissionManageFaults)
		switch isDuplicate := fault.ID != payload.FaultID; {
		case isDuplicate:
			return nil
		case fault.RaisedBy != scope.UserID && !canCancelAny:
			return apperror.Forbidden("fault %d was raised by another user", fault.Number)
		case fault.Status == api.FaultStatusCancelled:
			return nil
		case fault.Status == api.FaultStatusTicketed && !canCancelAny:
			return apperror.Conflict("fault_ticketed", "fault %d is on a ticket", fault.Number)
		}
		if err := flagForReview(scope, fault.ID); err != nil {
			return err
		}
		return cancelLocked(scope, []model.Fault{fault}, nil)
	})
	return result, err
}

// Cancel cancels open and ticketed faults with a reason, all of them or none. Their tickets stay open.
func Cancel(scope access.Scope, request api.CancelFaultsRequest) error {
	return scope.Transact(func(scope access.Scope) error {
		faults, err := lockFaults(scope, request.FaultIDs...)
		if err != nil {
			return err
		}
		return cancelLocked(scope, faults, new(strings.TrimSpace(request.Reason)))
	})
}

func cancelLocked(scope access.Scope, faults []model.Fault, reason *string) error {
	for _, fault := range faults {
		if isResolved(fault.Status) {
			return apperror.Conflict("fault_resolved", "fault %d is already %s", fault.Number, fault.Status)
		}
		if fault.CableFaultID != nil {
			return apperror.Conflict("fault_in_cable_fault", "fault %d belongs to cable fault %s; change that instead", fault.Number, fault.CableFaultID)
		}
	}
	result := buildResult(faults...)
	if err := incrementTicketVersions(scope, result.TicketIDs); err != nil {
		return err
	}
	ids := readmodel.CollectIDs(faults, func(fault model.Fault) uuid.UUID { return fault.ID })
	err := scope.InOrganisation().Model(&model.Fault{}).
		Where("id = ?", database.AnyUUID(ids)).
		Updates(map[string]any{"status": api.FaultStatusCancelled, "cancel_reason": reason, "ticket_id": nil}).Error
	if err != nil {
		return err
	}
	if err := claim.DeleteFlagged(scope, ids); err != nil {
		return err
	}
	return markAssetsChanged(scope, result)
}

func isResolved(status api.FaultStatus) bool {
	return status == api.FaultStatusFixed || status == api.FaultStatusCancelled
}
