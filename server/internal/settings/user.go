package settings

import (
	"net/mail"
	"strings"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/auth"
	"lampwright/server/internal/database"
	"lampwright/server/internal/event"
	"lampwright/server/internal/model"
)

// CreateUser adds an active user to the scope's organisation.
func CreateUser(scope access.Scope, request api.CreateUserRequest) (api.User, error) {
	email := auth.NormaliseEmail(request.Email)
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return api.User{}, apperror.InvalidField("email", "%q is not an email address", request.Email)
	}
	passwordHash, err := auth.HashPassword("password", request.Password)
	if err != nil {
		return api.User{}, err
	}
	user := model.User{
		ID:           uuid.New(),
		OrgID:        scope.OrgID,
		Email:        email,
		PasswordHash: passwordHash,
		DisplayName:  strings.TrimSpace(request.DisplayName),
		Role:         request.Role,
	}
	err = scope.Transact(func(scope access.Scope) error {
		if err := scope.DB.Create(&user).Error; err != nil {
			return err
		}
		return event.PublishTopics(scope, api.EventTopicLookups)
	})
	if database.IsUniqueViolation(err, "users_email_key") {
		return api.User{}, apperror.Conflict("email_taken", "email %q belongs to another user", email)
	}
	return user.ToAPI(), err
}
