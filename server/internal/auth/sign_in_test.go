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

func failSignIn(organisation *apitest.Organisation, email string, attemptCount int) {
	for range attemptCount {
		organisation.SignIn(email, "incorrect").RequireRefusal(http.StatusUnauthorized, "invalid_credentials")
	}
}

func updateClerk(t *testing.T, organisation *apitest.Organisation, columns map[string]any) {
	t.Helper()
	require.NoError(t, organisation.Server.DB.Model(&model.User{ID: organisation.Clerk.User.ID}).Updates(columns).Error)
}

func TestSignInReturnsThePermissionsOfTheRole(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	session := apitest.Decode[api.Session](organisation.SignIn(organisation.Clerk.User.Email, apitest.Password))

	assert.Equal(t, []api.Permission{"read_assets", "report_faults"}, session.Permissions)
}

func TestSignInIgnoresEmailCaseAndOuterSpaces(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.SignIn(" "+strings.ToUpper(organisation.Clerk.User.Email)+" ", apitest.Password).RequireSuccess()
}

func TestSignInRefusesAnUnknownEmailLikeAWrongPassword(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.SignIn("unknown@example.test", apitest.Password).RequireRefusal(http.StatusUnauthorized, "invalid_credentials")
}

func TestSignInRefusesAUserWithoutAnOrganisation(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	updateClerk(t, organisation, map[string]any{"deactivated_at": organisation.Now(), "removed_at": organisation.Now()})

	organisation.SignIn(organisation.Clerk.User.Email, apitest.Password).RequireRefusal(http.StatusForbidden, "no_organisation")
}

func TestSignInSucceedsAfterNineFailures(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	failSignIn(organisation, organisation.Clerk.User.Email, 9)

	organisation.SignIn(organisation.Clerk.User.Email, apitest.Password).RequireSuccess()
}

func TestSignInIsRateLimitedAfterTenFailures(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	failSignIn(organisation, organisation.Clerk.User.Email, 10)

	organisation.SignIn(organisation.Clerk.User.Email, apitest.Password).RequireRefusal(http.StatusTooManyRequests, "too_many_attempts")
}

func TestSignInRateLimitEndsAfterFifteenMinutes(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	failSignIn(organisation, organisation.Clerk.User.Email, 10)
	organisation.AdvanceTime(15 * time.Minute)

	organisation.SignIn(organisation.Clerk.User.Email, apitest.Password).RequireSuccess()
}
