package readmodel

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
)

// ToComponent returns the representation of a loaded component.
func ToComponent(component model.Component) api.Component {
	return api.Component{
		ID:              component.ID,
		AssetID:         component.AssetID,
		Kind:            component.Kind,
		Make:            component.Make,
		WattageW:        component.WattageW,
		Supplier:        component.Supplier,
		InstalledOn:     toDate(component.InstalledOn),
		GuaranteeMonths: component.GuaranteeMonths,
		GuaranteeEndsOn: toDate(component.GuaranteeEndsOn),
		RemovedOn:       toDate(component.RemovedOn),
	}
}

func toDate(date *time.Time) *types.Date {
	if date == nil {
		return nil
	}
	return &types.Date{Time: *date}
}

// loadComponentsByAssetID lists active components first, and among those lanterns first.
func loadComponentsByAssetID(scope access.Scope, assetIDs []uuid.UUID) (map[uuid.UUID][]api.Component, error) {
	query := scope.InOrganisation().Table("components").
		Where("asset_id = ?", database.AnyUUID(assetIDs)).
		Order("removed_on DESC NULLS FIRST, is_lantern DESC, kind, created_at DESC, id")
	components, err := database.CollectRows(query, pgx.RowToStructByNameLax[model.Component])

	componentsByAssetID := make(map[uuid.UUID][]api.Component, len(assetIDs))
	for _, component := range components {
		componentsByAssetID[component.AssetID] = append(componentsByAssetID[component.AssetID], ToComponent(component))
	}
	return componentsByAssetID, err
}
