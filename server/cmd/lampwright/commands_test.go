package main

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

func runCommand(t *testing.T, input string, arguments ...string) error {
	t.Helper()
	t.Setenv("DATABASE_URL", apitest.GetDatabaseURL())
	command := newRootCommand()
	command.SetArgs(arguments)
	command.SetIn(strings.NewReader(input))
	command.SetOut(t.Output())
	command.SetErr(t.Output())
	return command.ExecuteContext(t.Context())
}

func TestCreateOrganisationAddsAnAdminWithStarterCodesAndNoAssetTypes(t *testing.T) {
	server := apitest.NewOrganisation(t)

	require.NoError(t, runCommand(t, "first password\r\n", "create-organisation", "--name", "Camden", "--admin-email", "Ann@camden.test", "--centre", "51.539, -0.143"))

	session := apitest.Decode[api.Session](server.SignIn("ann@camden.test", "first password"))
	assert.Equal(t, api.RoleAdmin, session.User.Role)
	admin := server.NewAnonymousClient()
	admin.Token = session.Token
	lookups := apitest.Decode[api.Lookups](admin.Get("/lookups"))
	assert.Equal(t, api.Organisation{
		ID: session.User.OrgID, Name: "Camden", DefaultCentre: api.Position{Lat: 51.539, Lng: -0.143},
		AnnualBurningHours: 4100, Currency: "GBP", TimeZone: "Europe/London",
	}, lookups.Organisation)
	assert.Len(t, lookups.FaultCodes, 8)
	assert.Empty(t, lookups.AssetTypes)
}

func TestCreateOrganisationNamesInvalidInputAndCreatesNothing(t *testing.T) {
	existing := apitest.NewOrganisation(t)
	cases := []struct{ password, flag, expectedText string }{
		{"short", "--currency=GBP", "password"},
		{"", "--currency=GBP", "standard input is empty"},
		{"valid password", "--centre=51.5", "--centre"},
		{"valid password", "--centre=151.5,0", "default_centre.lat"},
		{"valid password", "--time-zone=London", "time_zone"},
		{"valid password", "--currency=pounds", "currency"},
		{"valid password", "--admin-email=ann", "not an email address"},
		{"valid password", "--admin-email=" + existing.Admin.User.Email, "email_taken"},
	}
	for _, testCase := range cases {
		err := runCommand(t, testCase.password, "create-organisation", "--name=Refused", "--admin-email=ann@refused.test", "--centre=51,0", testCase.flag)

		assert.ErrorContains(t, err, testCase.expectedText)
	}

	var organisationCount int64
	require.NoError(t, existing.Server.DB.Table("organisations").Where("name = 'Refused'").Count(&organisationCount).Error)
	assert.Zero(t, organisationCount)
}

func TestResetPasswordSetsThePasswordAndRevokesTokens(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	require.NoError(t, runCommand(t, "second password\n", "reset-password", "--email", organisation.Admin.User.Email))

	organisation.SignIn(organisation.Admin.User.Email, "second password").RequireSuccess()
	organisation.Admin.Get("/lookups").RequireRefusal(http.StatusUnauthorized, "invalid_token")
}

func TestResetPasswordNamesAnUnknownEmail(t *testing.T) {
	assert.ErrorContains(t, runCommand(t, "second password\n", "reset-password", "--email", "nobody@example.test"), "nobody@example.test")
}
