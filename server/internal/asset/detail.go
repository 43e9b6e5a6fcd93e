package asset

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/model"
	"lampwright/server/internal/pagination"
	"lampwright/server/internal/readmodel"
)

const maxDetailCount = 5000

// Get returns one asset, removed or not, with its components and latest history.
func Get(scope access.Scope, id uuid.UUID) (api.Asset, error) {
	assets, err := readmodel.LoadAssets(scope, []uuid.UUID{id})
	if err != nil {
		return api.Asset{}, err
	}
	if len(assets) == 0 {
		return api.Asset{}, apperror.NotFound("asset", id)
	}
	return assets[0], nil
}

// ListDetails returns the assets in a bounding box, or those with the given ids, as Get does.
func ListDetails(scope access.Scope, request api.AssetDetailsRequest) (api.AssetList, error) {
	ids, err := resolveDetailIDs(scope, request)
	if err != nil {
		return api.AssetList{}, err
	}
	assets, err := readmodel.LoadAssets(scope, ids)
	if err != nil {
		return api.AssetList{}, err
	}
	return api.AssetList{Items: assets}, readmodel.RequireAllFound("asset", ids, assets, func(asset api.Asset) uuid.UUID { return asset.ID })
}

func resolveDetailIDs(scope access.Scope, request api.AssetDetailsRequest) ([]uuid.UUID, error) {
	if (request.Bbox == nil) == (request.AssetIDs == nil) {
		return nil, apperror.InvalidField("bbox", "exactly one of bbox and asset_ids is required")
	}
	if request.Bbox == nil {
		return request.AssetIDs, nil
	}
	bounds, err := parseBounds(*request.Bbox)
	if err != nil {
		return nil, err
	}
	query := queryActive(scope, nil).Where(buildBoundsCondition(bounds)).Session(&gorm.Session{})
	var ids []uuid.UUID
	if err := query.Limit(maxDetailCount+1).Pluck("id", &ids).Error; err != nil {
		return nil, err
	}
	if len(ids) > maxDetailCount {
		return nil, refuseTooMany(query, "bbox", maxDetailCount)
	}
	return ids, nil
}

// ListHistory returns one page of an asset's history, newest first.
func ListHistory(scope access.Scope, id uuid.UUID, params api.ListAssetHistoryParams) (api.HistoryList, error) {
	if _, err := access.FindByID[model.Asset](scope, "asset", id); err != nil {
		return api.HistoryList{}, err
	}
	return readmodel.LoadHistoryPage(scope, id, params.Cursor, pagination.GetPageSize(params.Limit))
}
