package settings

import (
	"time"

	"github.com/shopspring/decimal"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
)

// UpdateOrganisation applies patch to the scope's organisation.
func UpdateOrganisation(scope access.Scope, patch api.OrganisationPatch) (api.Organisation, error) {
	return runCommandWithResult(scope, func(scope access.Scope) (api.Organisation, error) {
		organisation, err := loadOrganisation(scope)
		if err != nil {
			return api.Organisation{}, err
		}
		organisation.Name = optional.GetTrimmedOr(patch.Name, organisation.Name)
		organisation.AnnualBurningHours = optional.GetOr(patch.AnnualBurningHours, organisation.AnnualBurningHours)
		organisation.Currency = optional.GetTrimmedOr(patch.Currency, organisation.Currency)
		organisation.TimeZone = optional.GetTrimmedOr(patch.TimeZone, organisation.TimeZone)
		if err := validateTimeZone(organisation.TimeZone); err != nil {
			return api.Organisation{}, err
		}
		if centre := patch.DefaultCentre; centre != nil {
			organisation.CentreLat, organisation.CentreLng = centre.Lat, centre.Lng
		}
		if patch.EnergyPricePerKwh.IsNull() {
			organisation.EnergyPricePerKwh = nil
		} else if patch.EnergyPricePerKwh.IsSpecified() {
			price, err := decimal.NewFromString(patch.EnergyPricePerKwh.MustGet())
			if err != nil {
				return api.Organisation{}, apperror.InvalidField("energy_price_per_kwh", "%v", err)
			}
			organisation.EnergyPricePerKwh = &price
		}
		return toOrganisation(organisation), scope.DB.Save(&organisation).Error
	})
}

func validateTimeZone(name string) error {
	// LoadLocation also accepts "" and "Local", which devices cannot resolve.
	if _, err := time.LoadLocation(name); err != nil || name == "" || name == "Local" {
		return apperror.InvalidField("time_zone", "%q is not an IANA time zone name", name)
	}
	return nil
}

func loadOrganisation(scope access.Scope) (model.Organisation, error) {
	var organisation model.Organisation
	err := scope.DB.Take(&organisation, "id = ?", scope.OrgID).Error
	return organisation, err
}

func toOrganisation(organisation model.Organisation) api.Organisation {
	result := api.Organisation{
		ID:                 organisation.ID,
		Name:               organisation.Name,
		DefaultCentre:      api.Position{Lat: organisation.CentreLat, Lng: organisation.CentreLng},
		AnnualBurningHours: organisation.AnnualBurningHours,
		Currency:           organisation.Currency,
		TimeZone:           organisation.TimeZone,
	}
	if price := organisation.EnergyPricePerKwh; price != nil {
		result.EnergyPricePerKwh = new(price.String())
	}
	return result
}
