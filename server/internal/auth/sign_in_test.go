package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func signIn(organisation *apitest.Organisation, email, password string) *apitest.Response {
	return organisation.NewAnonymousClient().Post("/auth/login", api.SignInRequest{Email: email, Password: password})
}

func failSignIn(organisation *apitest.Organisation, email string, attemptCount int) {
	for range attemptCount {
		signIn(organisation, email, "incorrect").RequireRefusal(http.StatusUnauthorized, "invalid_credentials")
	}
}

func updateClerk(t *testing.T, organisation *apitest.Organisation, columns map[string]any) {
	t.Helper()
	require.NoError(t, organisation.Server.DB.Model(&model.User{ID: organisation.Clerk.User.ID}).Updates(columns).Error)
}

func TestSignInReturnsThePermissionsOfTheRole(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	session := apitest.Decode[api.Session](signIn(organisation, organisation.Clerk.User.Email, apitest.Password))

	assert.Equal(t, []api.Permission{"read_assets", "report_faults"}, session.Permissions)
}

func TestSignInIgnoresEmailCaseAndOuterSpaces(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	signIn(organisation, " "+strings.ToUpper(organisation.Clerk.User.Email)+" ", apitest.Password).RequireSuccess()
}

func TestSignInRefusesAnUnknownEmailLikeAWrongPassword(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	signIn(organisation, "unknown@example.test", apitest.Password).RequireRefusal(http.StatusUnauthorized, "invalid_credentials")
}

func TestSignInRefusesAUserWithoutAnOrganisation(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	updateClerk(t, organisation, map[string]any{"deactivated_at": organisation.Now(), "removed_at": organisation.Now()})

	signIn(organisation, organisation.Clerk.User.Email, apitest.Password).RequireRefusal(http.StatusForbidden, "no_organisation")
}

func TestSignInSucceedsAfterNineFailures(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	failSignIn(organisation, organisation.Clerk.User.Email, 9)

	signIn(organisation, organisation.Clerk.User.Email, apitest.Password).RequireSuccess()
}

func TestSignInIsRateLimitedAfterTenFailures(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	failSignIn(organisation, organisation.Clerk.User.Email, 10)

	signIn(organisation, organisation.Clerk.User.Email, apitest.Password).RequireRefusal(http.StatusTooManyRequests, "too_many_attempts")
}

func TestSignInRateLimitEndsAfterFifteenMinutes(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	failSignIn(organisation, organisation.Clerk.User.Email, 10)
	organisation.AdvanceTime(15 * time.Minute)

	signIn(organisation, organisation.Clerk.User.Email, apitest.Password).RequireSuccess()
}
