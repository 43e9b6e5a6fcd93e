package auth

import (
	"database/sql"
	"errors"
	"net/http"
	"time"

	"gorm.io/gorm"

	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
)

// uploadGracePeriod is how long a deactivated user's device can still upload its queue.
const uploadGracePeriod = 30 * 24 * time.Hour

// NewDeactivatedError returns the 401 refusal for a deactivated user.
func NewDeactivatedError() *apperror.Error {
	return apperror.New(http.StatusUnauthorized, "user_deactivated", "user is deactivated")
}

func newInvalidTokenError(cause string) *apperror.Error {
	return apperror.New(http.StatusUnauthorized, "invalid_token", "bearer token is %s", cause)
}

// Authenticate returns the actor that token identifies, with their current role.
//
// A user who was deactivated within uploadGracePeriod is returned with IsDeactivated, even if token has
// expired. The caller must refuse that actor everywhere except in operations that upload a queue.
func (authenticator Authenticator) Authenticate(db *gorm.DB, token string, now time.Time) (access.Actor, error) {
	claims, err := authenticator.parseToken(token)
	if err != nil || claims.ExpiresAt == nil {
		return access.Actor{}, newInvalidTokenError("missing or invalid")
	}

	actor := access.Actor{UserID: claims.UserID}
	var deactivatedAt *time.Time
	var timeZone string
	err = db.Raw(`
		SELECT users.org_id, users.role, users.deactivated_at, organisations.time_zone
		FROM users JOIN organisations ON organisations.id = users.org_id
		WHERE users.id = ? AND users.token_version = ?`, claims.UserID, claims.TokenVersion,
	).Row().Scan(&actor.OrgID, &actor.Role, &deactivatedAt, &timeZone)
	if errors.Is(err, sql.ErrNoRows) {
		return access.Actor{}, newInvalidTokenError("revoked")
	}
	if err != nil {
		return access.Actor{}, err
	}

	actor.IsDeactivated = deactivatedAt != nil
	if actor.IsDeactivated && now.Sub(*deactivatedAt) > uploadGracePeriod {
		return access.Actor{}, NewDeactivatedError()
	}
	if !actor.IsDeactivated && now.After(claims.ExpiresAt.Time) {
		return access.Actor{}, newInvalidTokenError("expired")
	}
	actor.Location, err = loadCachedLocation(timeZone)
	return actor, err
}
