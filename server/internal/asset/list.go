package asset

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
	"lampwright/server/internal/optional"
	"lampwright/server/internal/pagination"
	"lampwright/server/internal/readmodel"
)

const maxBoundingBoxCount = 25000

// List returns the best matches of a search, every asset in a bounding box, or a page ordered by reference.
func List(scope access.Scope, params api.ListAssetsParams) (api.AssetSummaryList, error) {
	query := queryActive(scope, params.TypeIDs)
	if params.CircuitID != nil {
		query = query.Where("circuit_id = ?", params.CircuitID)
	}
	if params.Bbox != nil {
		bounds, err := parseBounds(*params.Bbox)
		if err != nil {
			return api.AssetSummaryList{}, err
		}
		query = query.Where(buildBoundsCondition(bounds))
	}

	pageSize := pagination.GetPageSize(params.Limit)
	switch search := optional.GetTrimmed(params.Search); {
	case search != "":
		return searchAssets(scope, query, search, pageSize)
	case params.Bbox != nil:
		return listAll(query, "bbox", maxBoundingBoxCount)
	default:
		return listPage(query, params.Cursor, pageSize)
	}
}

// queryActive starts a query on the assets that are not removed. Empty typeIDs match every type.
func queryActive(scope access.Scope, typeIDs []uuid.UUID) *gorm.DB {
	query := scope.InOrganisation().Table("assets").Where("removed_at IS NULL")
	if len(typeIDs) > 0 {
		query = query.Where("type_id = ANY(?)", database.UUIDArray(typeIDs))
	}
	return query
}

// listAll returns every row of query, or a refusal that names subject when there are more than limit.
func listAll(query *gorm.DB, subject string, limit int) (api.AssetSummaryList, error) {
	query = query.Session(&gorm.Session{})
	summaries, err := readmodel.ScanAssetSummaries(query.Limit(limit + 1))
	if len(summaries) > limit {
		return api.AssetSummaryList{}, refuseTooMany(query, subject, limit)
	}
	return api.AssetSummaryList{Items: summaries}, err
}

// refuseTooMany returns a 422 too_many_assets with the full row count of query.
func refuseTooMany(query *gorm.DB, subject string, limit int) error {
	var count int64
	if err := query.Count(&count).Error; err != nil {
		return err
	}
	return apperror.TooMany("too_many_assets", subject, int(count), limit)
}

func listPage(query *gorm.DB, cursor *string, pageSize int) (api.AssetSummaryList, error) {
	lastReference, err := pagination.DecodeCursor[string](cursor)
	if err != nil {
		return api.AssetSummaryList{}, err
	}
	if lastReference != nil {
		query = query.Where("lower(reference) > lower(?)", *lastReference)
	}
	summaries, err := readmodel.ScanAssetSummaries(query.Order("lower(reference)").Limit(pageSize + 1))
	if err != nil {
		return api.AssetSummaryList{}, err
	}
	page, nextCursor, err := pagination.TrimPage(summaries, pageSize, func(summary api.AssetSummary) string { return summary.Reference })
	return api.AssetSummaryList{Items: page, NextCursor: nextCursor}, err
}
