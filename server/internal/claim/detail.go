package claim

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/readmodel"
)

// Get returns one claim with its component, asset and fault.
func Get(scope access.Scope, id uuid.UUID) (api.Claim, error) {
	claim, err := access.FindByID[model.Claim](scope, "claim", id)
	if err != nil {
		return api.Claim{}, err
	}
	details, err := loadDetails(scope, []model.Claim{claim})
	if err != nil {
		return api.Claim{}, err
	}
	return details[0], nil
}

func loadDetails(scope access.Scope, claims []model.Claim) ([]api.Claim, error) {
	componentIDs := readmodel.CollectIDs(claims, func(claim model.Claim) uuid.UUID { return claim.ComponentID })
	query := scope.InOrganisation().Table("components").Where("id = ?", database.AnyUUID(componentIDs))
	components, err := database.CollectRows(query, pgx.RowToStructByNameLax[model.Component])
	if err != nil {
		return nil, err
	}
	componentsByID := readmodel.IndexByID(components, func(component model.Component) uuid.UUID { return component.ID })
	assetIDs := readmodel.CollectIDs(components, func(component model.Component) uuid.UUID { return component.AssetID })
	assetsByID, err := readmodel.LoadAssetSummariesByID(scope, assetIDs)
	if err != nil {
		return nil, err
	}
	faultsByID, err := readmodel.LoadFaultsByID(scope, readmodel.CollectIDs(claims, func(claim model.Claim) uuid.UUID { return claim.FaultID }))
	if err != nil {
		return nil, err
	}

	details := make([]api.Claim, len(claims))
	for index, claim := range claims {
		component := componentsByID[claim.ComponentID]
		details[index] = api.Claim{
			ID:          claim.ID,
			ComponentID: claim.ComponentID,
			FaultID:     claim.FaultID,
			Supplier:    claim.Supplier,
			Status:      claim.Status,
			Reason:      claim.Reason,
			CreatedAt:   claim.CreatedAt,
			DecidedAt:   claim.DecidedAt,
			Component:   readmodel.ToComponent(component),
			Asset:       assetsByID[component.AssetID],
			Fault:       faultsByID[claim.FaultID],
		}
		if claim.Amount != nil {
			details[index].Amount = new(claim.Amount.String())
		}
	}
	return details, nil
}
