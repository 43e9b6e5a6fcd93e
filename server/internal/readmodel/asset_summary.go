package readmodel

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
)

// ToAssetSummary returns the summary of a loaded asset.
func ToAssetSummary(asset model.Asset) api.AssetSummary {
	return api.AssetSummary{
		ID:                  asset.ID,
		TypeID:              asset.TypeID,
		Reference:           asset.Reference,
		Lat:                 asset.Lat,
		Lng:                 asset.Lng,
		Street:              asset.Street,
		LocationDescription: asset.LocationDescription,
		Status:              asset.Status,
		Version:             asset.Version,
	}
}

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

// ScanAssetSummaries runs query on the assets table. For thousands of rows it takes half the time of Find.
func ScanAssetSummaries(query *gorm.DB) ([]api.AssetSummary, error) {
	rows, err := query.Table("assets").
		Select("id, type_id, reference, lat, lng, street, location_description, status, version").
		Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	var summary api.AssetSummary
	destinations := []any{
		&summary.ID, &summary.TypeID, &summary.Reference, &summary.Lat, &summary.Lng,
		&summary.Street, &summary.LocationDescription, (*string)(&summary.Status), &summary.Version,
	}
	summaries := []api.AssetSummary{}
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return nil, err
		}
		summaries = append(summaries, summary)
	}
	return summaries, rows.Err()
}
