// Package fault holds the rules for reporting, annotating, cancelling and listing faults.
package fault

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/claim"
	"lampwright/server/internal/database"
	"lampwright/server/internal/idempotency"
	"lampwright/server/internal/model"
	"lampwright/server/internal/numbering"
	"lampwright/server/internal/optional"
)

const duplicateWindow = 24 * time.Hour

// Report runs Create once per device_created_id. It returns a 409 already_reported refusal for a duplicate.
func Report(scope access.Scope, request api.CreateFaultRequest) (api.FaultDetail, error) {
	result, err := idempotency.Run(scope, request.DeviceCreatedID, func(scope access.Scope) (idempotency.Result, error) {
		return Create(scope, api.CreateFaultPayload{
			ID:          request.ID,
			AssetID:     request.AssetID,
			FaultCodeID: request.FaultCodeID,
			Source:      request.Source,
			Note:        request.Note,
		})
	})
	if err != nil {
		return api.FaultDetail{}, err
	}
	if result.IsDuplicate {
		refusal := apperror.Conflict("already_reported", "fault %s has the same asset and code and was raised within %s", result.RecordID, duplicateWindow)
		refusal.Body.ExistingFaultID = &result.RecordID
		return api.FaultDetail{}, refusal
	}
	return Get(scope, result.RecordID)
}

// Create raises a fault and flags its guarantee claims.
//
// A duplicate is a result and not an error, because its transaction has to commit the note that it appends.
func Create(scope access.Scope, payload api.CreateFaultPayload) (result idempotency.Result, err error) {
	err = scope.Transact(func(scope access.Scope) error {
		// The lock serialises reports on one asset, so each sees the faults of those before it.
		lockedAsset, err := asset.LockActive(scope, payload.AssetID)
		if err != nil {
			return err
		}
		faultCode, err := findFaultCode(scope, payload.FaultCodeID, lockedAsset.TypeID)
		if err != nil {
			return err
		}
		sameCodeFaults, err := findFaultsUnresolvedAtReport(scope, payload.AssetID, faultCode.ID)
		if err != nil {
			return err
		}
		for _, existing := range sameCodeFaults {
			if isDuplicateOf(existing, scope.Now) {
				result, err = mergeDuplicate(scope, existing, payload)
				return err
			}
		}
		result, err = raiseFault(scope, buildFault(scope, payload, faultCode, sameCodeFaults), optional.GetTrimmed(payload.Note))
		return err
	})
	return result, err
}

// isDuplicateOf also holds for a later repeat that was still queued when the repair that would have cleared it was done.
func isDuplicateOf(existing model.Fault, reportedAt time.Time) bool {
	wasRepairedMeanwhile := existing.FixedAt != nil && reportedAt.After(existing.RaisedAt)
	return wasRepairedMeanwhile || reportedAt.Sub(existing.RaisedAt).Abs() < duplicateWindow
}

// findFaultCode accepts a hidden code, which a device may have used before it learnt of the change.
func findFaultCode(scope access.Scope, id *uuid.UUID, assetTypeID uuid.UUID) (model.FaultCode, error) {
	var faultCode model.FaultCode
	err := scope.InOrganisation().
		Take(&faultCode, "id = coalesce(?, (SELECT default_fault_code_id FROM asset_types WHERE id = ?))", id, assetTypeID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return faultCode, apperror.NotFound("fault code", id)
	}
	return faultCode, err
}

// findFaultsUnresolvedAtReport includes the faults that were fixed after scope.Now, while a report was still queued.
//
// It reads the asset's few faults first. Without MATERIALIZED, a plan that was cached
// while the organisation had few unresolved faults goes on scanning all of them.
func findFaultsUnresolvedAtReport(scope access.Scope, assetID, faultCodeID uuid.UUID) ([]model.Fault, error) {
	var faults []model.Fault
	err := scope.DB.Raw(`
		WITH asset_faults AS MATERIALIZED (SELECT * FROM faults WHERE asset_id = ?)
		SELECT * FROM asset_faults
		WHERE org_id = ? AND fault_code_id = ? AND (status IN ('open', 'ticketed') OR fixed_at > ?)
		ORDER BY raised_at DESC`, assetID, scope.OrgID, faultCodeID, scope.Now).Scan(&faults).Error
	return faults, err
}

func buildFault(scope access.Scope, payload api.CreateFaultPayload, faultCode model.FaultCode, sameCodeFaults []model.Fault) model.Fault {
	fault := model.Fault{
		ID:           optional.GetOr(payload.ID, uuid.New()),
		OrgID:        scope.OrgID,
		AssetID:      payload.AssetID,
		FaultCodeID:  faultCode.ID,
		Priority:     faultCode.DefaultPriority,
		Source:       optional.GetOr(payload.Source, api.FaultSourceStaff),
		Status:       api.FaultStatusOpen,
		ReviewReason: scope.GetReviewReason(),
		RaisedBy:     scope.UserID,
		RaisedAt:     scope.Now,
	}
	if scope.Role == api.RoleClerk {
		fault.Source = api.FaultSourcePublic
	}
	// A repeat joins the ticket of the earlier fault, so that one repair clears both.
	for _, earlier := range sameCodeFaults {
		if earlier.Status == api.FaultStatusTicketed && earlier.CableFaultID == nil {
			fault.Status, fault.TicketID = api.FaultStatusTicketed, earlier.TicketID
			break
		}
	}
	return fault
}

func raiseFault(scope access.Scope, fault model.Fault, note string) (result idempotency.Result, err error) {
	result = buildResult(fault)
	if err := incrementTicketVersions(scope, result.TicketIDs); err != nil {
		return result, err
	}
	if fault.Number, err = numbering.Allocate(scope, numbering.Fault, 1); err != nil {
		return result, err
	}
	if err := insertFault(scope, fault); err != nil {
		return result, err
	}
	if err := insertNote(scope, fault.ID, note); err != nil {
		return result, err
	}
	if err := claim.FlagForFaults(scope, []uuid.UUID{fault.ID}); err != nil {
		return result, err
	}
	return result, markAssetsChanged(scope, result)
}

func insertFault(scope access.Scope, fault model.Fault) error {
	err := scope.DB.Create(&fault).Error
	if database.IsUniqueViolation(err, "faults_pkey") {
		return apperror.Conflict("id_taken", "id %s belongs to another fault", fault.ID)
	}
	if err != nil || fault.TicketID == nil {
		return err
	}
	return scope.DB.Exec("INSERT INTO ticket_faults (org_id, ticket_id, fault_id) VALUES (?, ?, ?)", scope.OrgID, fault.TicketID, fault.ID).Error
}

// mergeDuplicate appends the report's note to existing, and stores its id for the queued writes that refer to it.
func mergeDuplicate(scope access.Scope, existing model.Fault, payload api.CreateFaultPayload) (idempotency.Result, error) {
	result := buildResult(existing)
	result.IsDuplicate = true
	// A ticket that the same device created next must be able to take the fault.
	if scope.Now.Before(existing.RaisedAt) {
		err := scope.InOrganisation().Model(&model.Fault{}).Where("id = ?", existing.ID).
			Update("first_reported_at", gorm.Expr("least(first_reported_at, ?)", scope.Now)).Error
		if err != nil {
			return result, err
		}
	}
	if payload.ID != nil {
		report := model.DuplicateReport{ID: *payload.ID, OrgID: scope.OrgID, FaultID: existing.ID}
		if err := scope.DB.Clauses(clause.OnConflict{DoNothing: true}).Create(&report).Error; err != nil {
			return result, err
		}
	}
	return result, appendNote(scope, existing, optional.GetTrimmed(payload.Note))
}
