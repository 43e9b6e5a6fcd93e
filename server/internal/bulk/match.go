package bulk

import (
	"fmt"
	"slices"
	"strconv"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/readmodel"
)

const (
	maxAssetCount = 5000
	assetColumns  = "id, type_id, reference, street, circuit_id, custom, version, removed_at"
)

// matchAssets returns the assets that request names or filters, ordered by id and without removed ones.
func matchAssets(scope access.Scope, request api.BulkUpdateRequest, locking ...clause.Expression) ([]model.Asset, error) {
	if (request.AssetIDs == nil) == (request.Filter == nil) {
		return nil, apperror.InvalidField("asset_ids", "exactly one of asset_ids and filter is required")
	}
	query := scope.InOrganisation().Select(assetColumns).Order("id").Clauses(locking...)
	if request.Filter != nil {
		return matchFilter(scope, query, *request.Filter)
	}

	var assets []model.Asset
	if err := query.Find(&assets, "id = ANY(?)", database.UUIDArray(request.AssetIDs)).Error; err != nil {
		return nil, err
	}
	if err := readmodel.RequireAllFound("asset", request.AssetIDs, assets, model.Asset.GetID); err != nil {
		return nil, err
	}
	return slices.DeleteFunc(assets, func(matchedAsset model.Asset) bool { return matchedAsset.RemovedAt != nil }), nil
}

func matchFilter(scope access.Scope, query *gorm.DB, filter api.BulkFilter) ([]model.Asset, error) {
	condition, err := buildFilterCondition(scope, filter)
	if err != nil {
		return nil, err
	}
	var assets []model.Asset
	if err := query.Where(condition).Limit(maxAssetCount + 1).Find(&assets).Error; err != nil || len(assets) <= maxAssetCount {
		return assets, err
	}
	var matchCount int64
	if err := scope.InOrganisation().Model(&model.Asset{}).Where(condition).Count(&matchCount).Error; err != nil {
		return nil, err
	}
	return nil, apperror.TooMany("too_many_assets", "result of filter", int(matchCount), maxAssetCount)
}

func buildFilterCondition(scope access.Scope, filter api.BulkFilter) (clause.Expression, error) {
	conditions := []clause.Expression{gorm.Expr("assets.removed_at IS NULL")}
	if filter.TypeID != nil {
		if _, err := access.FindByID[model.AssetType](scope, "asset type", *filter.TypeID); err != nil {
			return nil, err
		}
		conditions = append(conditions, gorm.Expr("assets.type_id = ?", *filter.TypeID))
	}
	if filter.Status != nil {
		conditions = append(conditions, gorm.Expr("assets.status = ?", *filter.Status))
	}
	if filter.Street != nil {
		conditions = append(conditions, asset.BuildStreetCondition(strings.TrimSpace(*filter.Street)))
	}
	for key, value := range filter.FieldValues {
		filteredField, err := findField(scope, "filter.field_values", key)
		if err != nil {
			return nil, err
		}
		conditions = append(conditions, filteredField.buildCondition(formatValue(value)))
	}
	return clause.And(conditions...), nil
}

// formatValue returns value as PostgreSQL formats it, or "" for nil.
func formatValue(value any) string {
	switch typedValue := value.(type) {
	case nil:
		return ""
	case float64:
		return strconv.FormatFloat(typedValue, 'f', -1, 64)
	default:
		return strings.TrimSpace(fmt.Sprint(typedValue))
	}
}
