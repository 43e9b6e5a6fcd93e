package readmodel

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
)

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
	var summaries []api.AssetSummary
	err := selectSummaryColumns(scope.InOrganisation()).Find(&summaries, "id = ?", database.AnyUUID(ids)).Error
	return IndexByID(summaries, func(summary api.AssetSummary) uuid.UUID { return summary.ID }), err
}

// ScanAssetSummaries runs query, which can select thousands of rows, on the assets table. It must not be called in a transaction.
func ScanAssetSummaries(query *gorm.DB) ([]api.AssetSummary, error) {
	var summary api.AssetSummary
	// pgx would pass a uuid.UUID its value as text.
	destinations := []any{
		(*[16]byte)(&summary.ID), (*[16]byte)(&summary.TypeID), &summary.Reference, &summary.Lat, &summary.Lng,
		&summary.Street, &summary.LocationDescription, (*string)(&summary.Status), &summary.Version,
	}
	summaries := []api.AssetSummary{}
	err := database.ForEachRow(selectSummaryColumns(query), destinations, func() error {
		summaries = append(summaries, summary)
		return nil
	})
	return summaries, err
}

func selectSummaryColumns(query *gorm.DB) *gorm.DB {
	return query.Table("assets").Select("id, type_id, reference, lat, lng, street, location_description, status, version")
}
