package settings

import (
	"cmp"
	"net/mail"
	"strings"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/auth"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
	"lampwright/server/internal/ticket"
)

const userOrder = "lower(display_name), id"

// ListUsers returns the members of the scope's organisation, ordered by name.
func ListUsers(scope access.Scope) (api.UserList, error) {
	var users []model.User
	err := scope.InOrganisation().Where("removed_at IS NULL").Order(userOrder).Find(&users).Error
	list := api.UserList{Items: make([]api.User, len(users))}
	for index, user := range users {
		list.Items[index] = user.ToAPI()
	}
	return list, err
}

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
	err = runCommand(scope, func(scope access.Scope) error { return scope.DB.Create(&user).Error })
	if database.IsUniqueViolation(err, "users_email_key") {
		return api.User{}, apperror.Conflict("email_taken", "email %q belongs to another user", email)
	}
	return user.ToAPI(), err
}

// UpdateUser applies patch to the user with id. A new password revokes their tokens.
// Deactivation does not, because their device still uploads its queue with its token.
func UpdateUser(scope access.Scope, id uuid.UUID, patch api.UserPatch) (api.User, error) {
	return changeUser(scope, id, func(user *model.User) (err error) {
		user.DisplayName = optional.GetTrimmedOr(patch.DisplayName, user.DisplayName)
		user.Role = optional.GetOr(patch.Role, user.Role)
		if optional.GetOr(patch.Active, user.DeactivatedAt == nil) {
			user.DeactivatedAt = nil
		} else {
			user.DeactivatedAt = cmp.Or(user.DeactivatedAt, &scope.Now)
		}
		if patch.Password != nil {
			user.TokenVersion++
			user.PasswordHash, err = auth.HashPassword("password", *patch.Password)
		}
		return err
	})
}

// RemoveUser deactivates the user with id and ends their membership. History keeps their name.
func RemoveUser(scope access.Scope, id uuid.UUID) error {
	_, err := changeUser(scope, id, func(user *model.User) error {
		user.DeactivatedAt = cmp.Or(user.DeactivatedAt, &scope.Now)
		user.RemovedAt = &scope.Now
		return nil
	})
	return err
}

// changeUser saves the member with id after applyChange, unless that leaves no active admin.
// A removed user and a clerk lose their open tickets. A deactivated user keeps them, so that queued work still counts.
func changeUser(scope access.Scope, id uuid.UUID, applyChange func(*model.User) error) (api.User, error) {
	return runCommandWithResult(scope, func(scope access.Scope) (api.User, error) {
		// Without the lock, saving the row could revert a concurrent password change by its user.
		user, err := access.FindByID[model.User](scope.WithRowLock("NO KEY UPDATE"), "user", id)
		if err != nil {
			return api.User{}, err
		}
		if user.RemovedAt != nil {
			return api.User{}, apperror.NotFound("user", id)
		}
		wasActiveAdmin := isActiveAdmin(user)
		if err := applyChange(&user); err != nil {
			return api.User{}, err
		}
		if wasActiveAdmin && !isActiveAdmin(user) {
			err := refuseIfExists(scope, apperror.Conflict("last_admin", "user %s is the last active admin", id),
				"SELECT FROM users WHERE org_id = ? AND role = 'admin' AND deactivated_at IS NULL HAVING count(*) = 1", scope.OrgID)
			if err != nil {
				return api.User{}, err
			}
		}
		if user.RemovedAt != nil || !access.HasPermission(user.Role, api.PermissionCompleteWork) {
			if err := ticket.UnassignUser(scope, id); err != nil {
				return api.User{}, err
			}
		}
		return user.ToAPI(), scope.DB.Save(&user).Error
	})
}

func isActiveAdmin(user model.User) bool {
	return user.Role == api.RoleAdmin && user.DeactivatedAt == nil
}
