package settings

import (
	"slices"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/model"
	"lampwright/server/internal/tilearchive"
)

const (
	// suggestionSampleSize bounds the components that are read, whatever the size of the inventory.
	suggestionSampleSize = 500
	maxSuggestionCount   = 30
)

// GetLookups returns the reference data that devices cache.
func GetLookups(scope access.Scope) (api.Lookups, error) {
	organisation, err := loadOrganisation(scope)
	if err != nil {
		return api.Lookups{}, err
	}
	lookups := api.Lookups{Organisation: toOrganisation(organisation)}
	if lookups.AssetTypes, err = listAssetTypes(scope); err != nil {
		return api.Lookups{}, err
	}
	if lookups.FaultCodes, err = listFaultCodes(scope); err != nil {
		return api.Lookups{}, err
	}
	if lookups.Users, err = listUserSummaries(scope); err != nil {
		return api.Lookups{}, err
	}
	if lookups.ComponentSuggestions, err = listComponentSuggestions(scope); err != nil {
		return api.Lookups{}, err
	}
	if lookups.TileArchive, err = tilearchive.FindCurrent(scope); err != nil {
		return api.Lookups{}, err
	}
	lookups.HasAssets = slices.ContainsFunc(lookups.AssetTypes, func(assetType api.AssetType) bool {
		return assetType.LatestReference != nil
	})
	return lookups, nil
}

func listUserSummaries(scope access.Scope) ([]api.UserSummary, error) {
	summaries := []api.UserSummary{}
	err := scope.InOrganisation().Model(&model.User{}).
		Select("id, display_name, role, deactivated_at IS NULL AS active").
		Order(userOrder).
		Scan(&summaries).Error
	return summaries, err
}

func listComponentSuggestions(scope access.Scope) ([]api.ComponentSuggestion, error) {
	suggestions := []api.ComponentSuggestion{}
	err := scope.DB.Raw(`
		SELECT kind, make, wattage_w, supplier, guarantee_months
		FROM (SELECT * FROM components WHERE org_id = ? ORDER BY created_at DESC LIMIT ?) AS recent
		WHERE removed_on IS NULL
		GROUP BY kind, make, wattage_w, supplier, guarantee_months
		ORDER BY max(created_at) DESC, count(*) DESC, kind, make, wattage_w
		LIMIT ?`, scope.OrgID, suggestionSampleSize, maxSuggestionCount).Scan(&suggestions).Error
	return suggestions, err
}
