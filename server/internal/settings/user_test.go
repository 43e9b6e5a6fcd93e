package settings_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

func getUserPath(client *apitest.Client) string {
	return "/users/" + client.User.ID.String()
}

func createUser(organisation *apitest.Organisation, email string) *apitest.Response {
	return organisation.Admin.Post("/users",
		api.CreateUserRequest{Email: email, Password: apitest.Password, DisplayName: "Sam Okoro", Role: api.RoleOperative})
}

func TestCreatedUserCanSignIn(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	email := organisation.ID.String() + "@example.test"

	createUser(organisation, email).RequireSuccess()

	assert.Equal(t, "Sam Okoro", apitest.Decode[api.Session](organisation.SignIn(email, apitest.Password)).User.DisplayName)
}

func TestCreateUserRefusesATakenEmail(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	createUser(organisation, organisation.Clerk.User.Email).RequireRefusal(http.StatusConflict, "email_taken")
}

func TestCreateUserRefusesAnInvalidEmail(t *testing.T) {
	createUser(apitest.NewOrganisation(t), "Sam <sam@example.test>").RequireInvalidField("email")
}

func TestRoleChangeAppliesToAnExistingToken(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.Admin.Patch(getUserPath(organisation.Clerk), apitest.JSON{"role": "admin"}).RequireSuccess()

	organisation.Clerk.Get("/users").RequireSuccess()
}

func TestDeactivatedUserIsRefused(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.Admin.Patch(getUserPath(organisation.Clerk), apitest.JSON{"active": false}).RequireSuccess()

	organisation.Clerk.Get("/lookups").RequireRefusal(http.StatusUnauthorized, "user_deactivated")
}

func TestReactivatedUserCanSignIn(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.Admin.Patch(getUserPath(organisation.Clerk), apitest.JSON{"active": false}).RequireSuccess()

	organisation.Admin.Patch(getUserPath(organisation.Clerk), apitest.JSON{"active": true}).RequireSuccess()

	organisation.SignIn(organisation.Clerk.User.Email, apitest.Password).RequireSuccess()
}

func TestPasswordResetReplacesTheUsersCredentials(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.Admin.Patch(getUserPath(organisation.Clerk), apitest.JSON{"password": "a new password"}).RequireSuccess()

	organisation.Clerk.Get("/lookups").RequireRefusal(http.StatusUnauthorized, "invalid_token")
	organisation.SignIn(organisation.Clerk.User.Email, "a new password").RequireSuccess()
}

func TestRemovedUserHasNoOrganisation(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.Admin.Delete(getUserPath(organisation.Operative)).RequireSuccess()

	organisation.SignIn(organisation.Operative.User.Email, apitest.Password).RequireRefusal(http.StatusForbidden, "no_organisation")
	assert.Len(t, apitest.Decode[api.UserList](organisation.Admin.Get("/users")).Items, 3)
}

func TestRemovedUserStaysInLookupsAsInactive(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.Admin.Delete(getUserPath(organisation.Operative)).RequireSuccess()

	assert.Contains(t, getLookups(organisation).Users,
		api.UserSummary{ID: organisation.Operative.User.ID, DisplayName: "Test operative", Role: "operative", Active: false})
}

func TestRemovedUserCannotBeReactivated(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.Admin.Delete(getUserPath(organisation.Operative)).RequireSuccess()

	response := organisation.Admin.Patch(getUserPath(organisation.Operative), apitest.JSON{"active": true})

	response.RequireRefusal(http.StatusNotFound, "not_found")
}

func TestLastActiveAdminCannotBeDeactivatedDemotedOrRemoved(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	admin := organisation.Admin
	admin.Patch(getUserPath(organisation.NewClient(api.RoleAdmin)), apitest.JSON{"active": false}).RequireSuccess()

	admin.Patch(getUserPath(admin), apitest.JSON{"active": false}).RequireRefusal(http.StatusConflict, "last_admin")
	admin.Patch(getUserPath(admin), apitest.JSON{"role": "supervisor"}).RequireRefusal(http.StatusConflict, "last_admin")
	admin.Delete(getUserPath(admin)).RequireRefusal(http.StatusConflict, "last_admin")
}

func TestConcurrentDemotionsLeaveOneAdmin(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	admins := []*apitest.Client{organisation.Admin}
	for range 5 {
		admins = append(admins, organisation.NewClient(api.RoleAdmin))
	}

	statusCodes := make([]int, len(admins))
	var requests sync.WaitGroup
	for index, admin := range admins {
		requests.Go(func() { statusCodes[index] = admin.Patch(getUserPath(admin), apitest.JSON{"role": "clerk"}).Code })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{200, 200, 200, 200, 200, 409}, statusCodes)
}

func TestUserOfAnotherOrganisationIsNotFound(t *testing.T) {
	admin := apitest.NewOrganisation(t).Admin
	path := getUserPath(apitest.NewOrganisation(t).Clerk)

	admin.Patch(path, apitest.JSON{"password": "a new password"}).RequireRefusal(http.StatusNotFound, "not_found")
	admin.Delete(path).RequireRefusal(http.StatusNotFound, "not_found")
}
