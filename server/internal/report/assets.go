package report

import (
	"fmt"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
	"lampwright/server/internal/readmodel"
)

// maxListedAssets is the size limit of a map selection.
const maxListedAssets = 2000

// ListAssets returns the assets, without removed ones, that the records of a report belong to.
func ListAssets(scope access.Scope, request api.RunReportRequest) (api.AssetSummaryList, error) {
	q, err := prepareQuery(scope, request)
	if err != nil {
		return api.AssetSummaryList{}, err
	}
	from := q.subject.from
	if q.subject.hasManyAssets {
		from += " CROSS JOIN LATERAL (SELECT assets.* FROM " + ticketAssets + ") AS assets"
	}
	var matches []struct {
		ID         uuid.UUID
		AssetCount int
	}
	statement := fmt.Sprintf("SELECT assets.id, count(*) OVER () AS asset_count FROM %s%s AND assets.removed_at IS NULL GROUP BY assets.id LIMIT %d",
		from, q.buildWhere(), maxListedAssets)
	if err := scope.DB.Raw(statement, q.parameters).Scan(&matches).Error; err != nil {
		return api.AssetSummaryList{}, err
	}
	if len(matches) > 0 && matches[0].AssetCount > maxListedAssets {
		return api.AssetSummaryList{}, apperror.TooMany("too_many_assets", "result", matches[0].AssetCount, maxListedAssets)
	}
	ids := make([]uuid.UUID, len(matches))
	for index, match := range matches {
		ids[index] = match.ID
	}
	summaries, err := readmodel.LoadAssetSummaries(scope, ids)
	return api.AssetSummaryList{Items: summaries}, err
}

// requireAssets returns a 404 for an id outside the organisation. A removed asset is accepted, because a
// selection can outlive it.
func requireAssets(scope access.Scope, ids []uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	var missingIDs []uuid.UUID
	err := scope.DB.Raw(`
		SELECT id FROM unnest(?::uuid[]) AS requested (id)
		WHERE NOT EXISTS (SELECT FROM assets WHERE assets.id = requested.id AND org_id = ?) LIMIT 1`,
		database.UUIDArray(ids), scope.OrgID).Scan(&missingIDs).Error
	if err == nil && len(missingIDs) > 0 {
		return apperror.NotFound("asset", missingIDs[0])
	}
	return err
}
