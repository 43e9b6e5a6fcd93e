package database

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// AnyUUID is the right side of `id = ?` for any of ids.
//
// One id gets its own form of the statement, whose plan PostgreSQL caches. It plans `= ANY` anew
// on every call with a one-element array, which can take longer than running it.
func AnyUUID(ids []uuid.UUID) clause.Expr {
	if len(ids) == 1 {
		return gorm.Expr("?", ids[0])
	}
	return gorm.Expr("ANY(?)", UUIDArray(ids))
}
