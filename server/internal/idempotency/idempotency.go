// Package idempotency applies a write once per device_created_id and replays its first outcome.
package idempotency

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
)

// Result identifies what a write affected. Responses are built from the current state of these records.
type Result struct {
	// RecordID is the fault, ticket, asset or cable fault that the write created or changed.
	RecordID  uuid.UUID   `json:"record_id"`
	AssetIDs  []uuid.UUID `json:"asset_ids,omitempty"`
	TicketIDs []uuid.UUID `json:"ticket_ids,omitempty"`
	// SkippedCount is the number of requested assets that needed no write.
	SkippedCount int `json:"skipped_count,omitempty"`
	// IsDuplicate marks a fault report whose RecordID is an existing fault instead of a new one.
	IsDuplicate bool `json:"is_duplicate,omitempty"`
}

type writeResult struct {
	OrgID           uuid.UUID
	UserID          uuid.UUID
	DeviceCreatedID uuid.UUID
	Result          *Result         `gorm:"serializer:json"`
	Refusal         *apperror.Error `gorm:"serializer:json"`
}

// Run executes write in a transaction that also stores its result. It must not be called inside a transaction.
//
// A repeat of deviceCreatedID, concurrent or later, cannot commit because the result's key exists. It is
// rolled back and answered with the stored result or refusal. A server failure is never stored.
func Run(scope access.Scope, deviceCreatedID uuid.UUID, write func(access.Scope) (Result, error)) (Result, error) {
	var result Result
	writeErr := scope.Transact(func(scope access.Scope) (err error) {
		if result, err = write(scope); err != nil {
			return err
		}
		row := writeResult{OrgID: scope.OrgID, UserID: scope.UserID, DeviceCreatedID: deviceCreatedID, Result: &result}
		return scope.DB.Create(&row).Error
	})
	if writeErr == nil {
		return result, nil
	}

	if refusal, isRefusal := apperror.As(writeErr); isRefusal {
		row := writeResult{OrgID: scope.OrgID, UserID: scope.UserID, DeviceCreatedID: deviceCreatedID, Refusal: refusal}
		if err := scope.DB.Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error; err != nil {
			return Result{}, err
		}
	}

	var stored writeResult
	err := scope.InOrganisation().Take(&stored, "user_id = ? AND device_created_id = ?", scope.UserID, deviceCreatedID).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return Result{}, writeErr
	case err != nil:
		return Result{}, err
	case stored.Refusal != nil:
		return Result{}, stored.Refusal
	default:
		return *stored.Result, nil
	}
}
