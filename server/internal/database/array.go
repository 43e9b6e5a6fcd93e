package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Array wraps values as one parameter for `= ANY(?)` or `unnest(?::text[])`.
// GORM expands a plain slice into one parameter per element, and PostgreSQL allows 65,535.
func Array[T any](values []T) pgtype.Array[T] {
	return pgtype.Array[T]{
		Elements: values,
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(values)), LowerBound: 1}},
		Valid:    true,
	}
}

// UUIDArray is Array for ids, in the type that pgx encodes without a conversion to text.
func UUIDArray(ids []uuid.UUID) pgtype.Array[pgtype.UUID] {
	values := make([]pgtype.UUID, len(ids))
	for index, id := range ids {
		values[index] = pgtype.UUID{Bytes: id, Valid: true}
	}
	return Array(values)
}

// AnyUUID is the right side of `id = ?` for any of ids.
//
// One id gets its own form of the statement, whose plan PostgreSQL caches. It plans `= ANY` anew
// on every call with a one-element array, which can take longer than running it.
func AnyUUID(ids []uuid.UUID) clause.Expr {
	if len(ids) == 1 {
		return gorm.Expr("?", ids[0])
	}
	// The subquery hides the length from the planner, which otherwise reads whole tables for a few thousand ids.
	return gorm.Expr("ANY((SELECT ?::uuid[])::uuid[])", UUIDArray(ids))
}
