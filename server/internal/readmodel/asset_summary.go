package readmodel

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
)

// AssetSummaryColumns are the columns of assets that make up an api.AssetSummary.
const AssetSummaryColumns = "id, type_id, reference, lat, lng, street, location_description, status, version"

// LoadAssetSummaries returns the summaries of assets, removed or not.
func LoadAssetSummaries(scope access.Scope, ids []uuid.UUID) ([]api.AssetSummary, error) {
	summariesByID, err := LoadAssetSummariesByID(scope, ids)
	return orderByIDs(summariesByID, ids), err
}

// LoadAssetSummariesByID is LoadAssetSummaries with the result keyed by id.
func LoadAssetSummariesByID(scope access.Scope, ids []uuid.UUID) (map[uuid.UUID]api.AssetSummary, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	summaries, err := ScanAssetSummaries(scope.InOrganisation().Where("id = ?", database.AnyUUID(ids)))
	return IndexByID(summaries, func(summary api.AssetSummary) uuid.UUID { return summary.ID }), err
}

// ScanAssetSummaries runs query on the assets table.
func ScanAssetSummaries(query *gorm.DB) ([]api.AssetSummary, error) {
	var summary api.AssetSummary
	destinations := listSummaryDestinations(&summary)
	return database.CollectRows(query.Table("assets").Select(AssetSummaryColumns), func(row pgx.CollectableRow) (api.AssetSummary, error) {
		err := row.Scan(destinations...)
		return summary, err
	})
}

// EncodeAssetSummaries is ScanAssetSummaries for a response of thousands of rows. It encodes each as it arrives.
func EncodeAssetSummaries(query *gorm.DB) (*EncodedList, error) {
	var summary api.AssetSummary
	list := &EncodedList{}
	return list, database.VisitRows(query.Table("assets").Select(AssetSummaryColumns), listSummaryDestinations(&summary), func() error {
		return list.AppendItem(&summary)
	})
}

// listSummaryDestinations follows the order of AssetSummaryColumns, which avoids reflection for each row.
func listSummaryDestinations(summary *api.AssetSummary) []any {
	return []any{
		&summary.ID, &summary.TypeID, &summary.Reference, &summary.Lat, &summary.Lng,
		&summary.Street, &summary.LocationDescription, (*string)(&summary.Status), &summary.Version,
	}
}
