package auth

import (
	"errors"
	"net/http"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/event"
	"lampwright/server/internal/model"
)

// HashPassword returns the bcrypt hash of password. A refusal names the request property field.
func HashPassword(field, password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if errors.Is(err, bcrypt.ErrPasswordTooLong) {
		return "", apperror.InvalidField(field, "has %d bytes, maximum is 72", len(password))
	}
	return string(hash), err
}

func isPasswordCorrect(hash, password string) bool {
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
}

// ChangePassword sets the password of the scope's user, revokes their tokens and issues a new one.
func (authenticator Authenticator) ChangePassword(scope access.Scope, request api.ChangePasswordRequest) (api.Session, error) {
	user, err := access.FindByID[model.User](scope, "user", scope.UserID)
	if err != nil {
		return api.Session{}, err
	}
	if !isPasswordCorrect(user.PasswordHash, request.CurrentPassword) {
		return api.Session{}, apperror.New(http.StatusBadRequest, "incorrect_password", "current_password is incorrect")
	}
	hash, err := HashPassword("new_password", request.NewPassword)
	if err != nil {
		return api.Session{}, err
	}
	err = scope.Transact(func(scope access.Scope) error {
		changes := map[string]any{"password_hash": hash, "token_version": gorm.Expr("token_version + 1")}
		if err := scope.DB.Model(&user).Updates(changes).Error; err != nil {
			return err
		}
		// Event sockets authenticate again on this topic, which closes those with a revoked token.
		return event.PublishTopics(scope, api.EventTopicLookups)
	})
	if err != nil {
		return api.Session{}, err
	}
	return authenticator.RefreshSession(scope)
}
