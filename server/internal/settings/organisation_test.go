package settings_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

func TestUpdateOrganisationChangesOnlyTheGivenProperties(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	organisation.Admin.Patch("/organisation", apitest.JSON{
		"name":                 " Greenwich ",
		"default_centre":       api.Position{Lat: 51.48, Lng: 0},
		"energy_price_per_kwh": "0.2845",
	}).RequireSuccess()

	assert.Equal(t, api.Organisation{
		ID:                 organisation.ID,
		Name:               "Greenwich",
		DefaultCentre:      api.Position{Lat: 51.48, Lng: 0},
		AnnualBurningHours: 4100,
		Currency:           "GBP",
		TimeZone:           "Europe/London",
		EnergyPricePerKwh:  new("0.2845"),
	}, getLookups(organisation).Organisation)
}

func TestUpdateOrganisationClearsTheEnergyPriceWithNull(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.Admin.Patch("/organisation", apitest.JSON{"energy_price_per_kwh": "0.28"}).RequireSuccess()

	organisation.Admin.Patch("/organisation", apitest.JSON{"energy_price_per_kwh": nil}).RequireSuccess()

	assert.Nil(t, getLookups(organisation).Organisation.EnergyPricePerKwh)
}

func TestUpdateOrganisationRefusesAnUnknownTimeZone(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	for _, timeZone := range []string{"Europe/Camden", "Local"} {
		organisation.Admin.Patch("/organisation", apitest.JSON{"time_zone": timeZone}).RequireInvalidField("time_zone")
	}
}
