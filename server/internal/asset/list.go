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

// IsBoundsRequest reports whether params ask for ListInBounds instead of List.
func IsBoundsRequest(params api.ListAssetsParams) bool {
	return params.Bbox != nil && optional.GetTrimmed(params.Search) == ""
}

// ListInBounds returns every asset in a bounding box.
func ListInBounds(scope access.Scope, params api.ListAssetsParams) (*readmodel.EncodedList, error) {
	query, err := queryFiltered(scope, params)
	if err != nil {
		return nil, err
	}
	return listAll(query, "bbox", maxBoundingBoxCount)
}

// List returns the best matches of a search, or a page ordered by reference.
func List(scope access.Scope, params api.ListAssetsParams) (api.AssetSummaryList, error) {
	query, err := queryFiltered(scope, params)
	if err != nil {
		return api.AssetSummaryList{}, err
	}
	pageSize := pagination.GetPageSize(params.Limit)
	if search := optional.GetTrimmed(params.Search); search != "" {
		return searchAssets(scope, query, search, pageSize)
	}
	return listPage(query, params.Cursor, pageSize)
}

func queryFiltered(scope access.Scope, params api.ListAssetsParams) (*gorm.DB, error) {
	query := queryActive(scope, params.TypeIDs)
	if params.CircuitID != nil {
		query = query.Where("circuit_id = ?", params.CircuitID)
	}
	if params.Bbox == nil {
		return query, nil
	}
	bounds, err := parseBounds(*params.Bbox)
	return query.Where(buildBoundsCondition(bounds)), err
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
func listAll(query *gorm.DB, subject string, limit int) (*readmodel.EncodedList, error) {
	query = query.Session(&gorm.Session{})
	list, err := readmodel.EncodeAssetSummaries(query.Limit(limit + 1))
	if list.ItemCount > limit {
		return nil, refuseTooMany(query, subject, limit)
	}
	return list, err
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
