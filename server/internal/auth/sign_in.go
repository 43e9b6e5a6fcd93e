package auth

import (
	"errors"
	"net/http"
	"strings"
	"time"

	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/model"
)

const (
	maxSignInFailures = 10
	signInWindow      = 15 * time.Minute

	// unknownUserHash is compared for an unknown email, so that response time does not reveal which accounts exist.
	unknownUserHash = "$2a$10$0000000000000000000000000000000000000000000000000000O"
)

// NormaliseEmail returns the form in which email is stored and looked up.
func NormaliseEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// SignIn checks the credentials in request and issues a token.
func (authenticator Authenticator) SignIn(db *gorm.DB, request api.SignInRequest, clientAddress string, now time.Time) (api.Session, error) {
	email := NormaliseEmail(request.Email)
	if err := recordSignInAttempt(db, email, clientAddress, now); err != nil {
		return api.Session{}, err
	}

	user := model.User{PasswordHash: unknownUserHash}
	err := db.Where("email = ?", email).Order("removed_at DESC NULLS FIRST").Take(&user).Error
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Session{}, err
	}
	if !isPasswordCorrect(user.PasswordHash, request.Password) {
		return api.Session{}, apperror.New(http.StatusUnauthorized, "invalid_credentials", "email or password is incorrect")
	}
	err = db.Exec("DELETE FROM sign_in_attempts WHERE email = ? AND client_address = ?", email, clientAddress).Error
	switch {
	case err != nil:
		return api.Session{}, err
	case user.RemovedAt != nil:
		return api.Session{}, apperror.New(http.StatusForbidden, "no_organisation", "user belongs to no organisation")
	case user.DeactivatedAt != nil:
		return api.Session{}, NewDeactivatedError()
	default:
		return authenticator.CreateSession(user, now)
	}
}

// recordSignInAttempt counts an attempt before its password is checked, so concurrent attempts cannot exceed the limit.
func recordSignInAttempt(db *gorm.DB, email, clientAddress string, now time.Time) error {
	if err := db.Exec("DELETE FROM sign_in_attempts WHERE window_started_at <= ?", now.Add(-signInWindow)).Error; err != nil {
		return err
	}
	var attemptCount int
	err := db.Raw(`
		INSERT INTO sign_in_attempts (email, client_address, window_started_at, attempt_count) VALUES (?, ?, ?, 1)
		ON CONFLICT (email, client_address) DO UPDATE SET attempt_count = sign_in_attempts.attempt_count + 1
		RETURNING attempt_count`, email, clientAddress, now).Scan(&attemptCount).Error
	if err != nil {
		return err
	}
	if attemptCount > maxSignInFailures {
		return apperror.New(http.StatusTooManyRequests, "too_many_attempts",
			"maximum is %d failed sign-ins in %.0f minutes", maxSignInFailures, signInWindow.Minutes())
	}
	return nil
}
