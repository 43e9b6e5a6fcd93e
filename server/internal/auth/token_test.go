package auth_test

import (
	"net/http"
	"testing"
	"time"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

const day = 24 * time.Hour

func TestTokenExpiresAfterThirtyDays(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.AdvanceTime(30*day + time.Second)

	organisation.Clerk.Post("/auth/refresh", nil).RequireRefusal(http.StatusUnauthorized, "invalid_token")
}

func TestRefreshedTokenOutlastsTheOriginal(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.AdvanceTime(20 * day)
	organisation.Clerk.Token = apitest.Decode[api.Session](organisation.Clerk.Post("/auth/refresh", nil)).Token
	organisation.AdvanceTime(20 * day)

	organisation.Clerk.Post("/auth/refresh", nil).RequireSuccess()
}

func TestDeactivatedUserIsRefusedImmediately(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	updateClerk(t, organisation, map[string]any{"deactivated_at": organisation.Now()})

	organisation.Clerk.Post("/auth/refresh", nil).RequireRefusal(http.StatusUnauthorized, "user_deactivated")
}

func TestPasswordChangeRevokesEarlierTokens(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	request := api.ChangePasswordRequest{CurrentPassword: apitest.Password, NewPassword: "another password"}
	organisation.Clerk.Post("/auth/password", request).RequireSuccess()

	organisation.Clerk.Post("/auth/refresh", nil).RequireRefusal(http.StatusUnauthorized, "invalid_token")
}

func TestPasswordChangeNeedsTheCurrentPassword(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	request := api.ChangePasswordRequest{CurrentPassword: "incorrect", NewPassword: "another password"}

	organisation.Clerk.Post("/auth/password", request).RequireRefusal(http.StatusBadRequest, "incorrect_password")
}
