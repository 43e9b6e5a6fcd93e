package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes.
const (
	uniqueViolation          = "23505"
	characterNotInRepertoire = "22021"
	untranslatableCharacter  = "22P05"
	lockNotAvailable         = "55P03"
	deadlockDetected         = "40P01"
	adminShutdown            = "57P01"
)

// IsUniqueViolation reports whether err violates the unique index or constraint named constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == uniqueViolation && pgError.ConstraintName == constraintName
}

// IsInvalidText reports whether PostgreSQL rejected a NUL character or invalid UTF-8.
func IsInvalidText(err error) bool {
	return hasCode(err, characterNotInRepertoire, untranslatableCharacter)
}

// IsTransient reports whether the same request can succeed later.
func IsTransient(err error) bool {
	return isConnectionFailure(err) || hasCode(err, lockNotAvailable, deadlockDetected, adminShutdown)
}

func isConnectionFailure(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, driver.ErrBadConn)
}

func hasCode(err error, codes ...string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(codes, pgError.Code)
}
