// Package access defines who is calling, what they may do, and the scope that domain functions run in.
package access

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/apperror"
)

// Actor is the authenticated user of a call.
type Actor struct {
	UserID uuid.UUID
	OrgID  uuid.UUID
	Role   api.Role
	// Location is the organisation's time zone.
	Location *time.Location
	// IsDeactivated is true only in operations with x-allow-deactivated.
	IsDeactivated bool
}

// HasPermission reports whether the actor's role includes permission.
func (actor Actor) HasPermission(permission api.Permission) bool {
	return HasPermission(actor.Role, permission)
}

// RequirePermission returns a 403 refusal unless the actor's role includes permission.
func (actor Actor) RequirePermission(permission api.Permission) error {
	if !actor.HasPermission(permission) {
		return apperror.Forbidden("role %s lacks permission %s", actor.Role, permission)
	}
	return nil
}

// GetReviewReason returns why a supervisor should see every write of the actor, or nil.
func (actor Actor) GetReviewReason() *api.ReviewReason {
	if actor.IsDeactivated {
		return new(api.ReviewReasonUserDeactivated)
	}
	return nil
}

// Scope is the first parameter of every domain function.
type Scope struct {
	Actor
	// DB carries the request's context. Inside Transact it is the transaction.
	DB *gorm.DB
	// Now is the time that rules use: the server's clock, or occurred_at of a queued write.
	Now time.Time
}

// InOrganisation starts a single-table query that is limited to the actor's organisation.
func (scope Scope) InOrganisation() *gorm.DB {
	return scope.DB.Where("org_id = ?", scope.OrgID)
}

// WithRowLock returns a scope for one query that locks its rows with strength, such as "NO KEY UPDATE".
func (scope Scope) WithRowLock(strength string) Scope {
	scope.DB = scope.DB.Clauses(clause.Locking{Strength: strength})
	return scope
}

// LockOrganisation serialises the transactions that change the organisation's settings.
func (scope Scope) LockOrganisation() error {
	return scope.DB.Exec("SELECT FROM organisations WHERE id = ? FOR NO KEY UPDATE", scope.OrgID).Error
}

// Today returns the calendar date of Now in the organisation's time zone, as midnight UTC.
func (scope Scope) Today() time.Time {
	year, month, day := scope.Now.In(scope.Location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// Transact runs command in a transaction, or in the current one if the scope already has one.
func (scope Scope) Transact(command func(Scope) error) error {
	return scope.DB.Transaction(func(transaction *gorm.DB) error {
		scope.DB = transaction
		return command(scope)
	})
}

// ReadConcurrently runs independent reads on separate connections. In a transaction, which has one, they run in order.
func (scope Scope) ReadConcurrently(reads ...func() error) error {
	var group errgroup.Group
	if _, isTransaction := scope.DB.Statement.ConnPool.(gorm.TxCommitter); isTransaction {
		group.SetLimit(1)
	}
	for _, read := range reads {
		group.Go(read)
	}
	return group.Wait()
}

// FindByID loads the organisation's record with id, or returns a 404 refusal that names resource.
func FindByID[Model any](scope Scope, resource string, id uuid.UUID) (Model, error) {
	var record Model
	err := scope.InOrganisation().Take(&record, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return record, apperror.NotFound(resource, id)
	}
	return record, err
}
