// Package assetrow flattens an asset into the values of one spreadsheet row. The export writes these
// values and the importer compares with them, which is why an exported list imports back with no change.
package assetrow

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
)

// Row is an asset with its circuit and active components.
type Row struct {
	ID        uuid.UUID
	TypeID    uuid.UUID
	Reference string
	Lat, Lng  float64
	Status    api.AssetStatus
	// Values holds each value that is not empty, by standard or custom field key. The value of circuit_id is
	// the pillar's reference. The wattage is that of all components. Another lantern field has a value only
	// when the lanterns agree on it.
	Values api.FieldValues `gorm:"serializer:json"`
	// HasSharedWattage is true when the wattage is not that of a single lantern.
	HasSharedWattage bool
	HasLantern       bool
}

const selectRowsSQL = `
	SELECT assets.id, assets.type_id, assets.reference, assets.lat, assets.lng, assets.status,
		installed.lantern_count > 0 AS has_lantern,
		installed.lantern_count > 1 OR installed.other_wattage_count > 0 AS has_shared_wattage,
		assets.custom || jsonb_strip_nulls(jsonb_build_object(
			'street', nullif(assets.street, ''),
			'location_description', nullif(assets.location_description, ''),
			'circuit_id', (SELECT reference FROM assets AS pillar WHERE pillar.id = assets.circuit_id AND pillar.org_id = assets.org_id),
			'lantern_wattage_w', assets.total_wattage_w,
			'lantern_make', CASE WHEN makes[1] = ALL(makes) THEN nullif(makes[1], '') END,
			'lantern_supplier', CASE WHEN suppliers[1] = ALL(suppliers) THEN nullif(suppliers[1], '') END,
			'lantern_installed_on', CASE WHEN dates[1] = ALL(dates) THEN dates[1] END,
			'lantern_guarantee_months', CASE WHEN guarantees[1] = ALL(guarantees) THEN guarantees[1] END
		)) AS "values"
	FROM assets, LATERAL (
		SELECT count(*) FILTER (WHERE is_lantern) AS lantern_count,
			count(*) FILTER (WHERE NOT is_lantern AND wattage_w > 0) AS other_wattage_count,
			array_agg(make) FILTER (WHERE is_lantern) AS makes,
			array_agg(supplier) FILTER (WHERE is_lantern) AS suppliers,
			array_agg(installed_on) FILTER (WHERE is_lantern) AS dates,
			array_agg(guarantee_months) FILTER (WHERE is_lantern) AS guarantees
		FROM components
		WHERE components.asset_id = assets.id AND components.org_id = assets.org_id AND removed_on IS NULL
	) AS installed
	WHERE assets.org_id = ? AND assets.id = ANY(?)
	ORDER BY lower(assets.reference)`

// Load returns the rows of the organisation's assets with ids, removed or not, ordered by reference.
func Load(scope access.Scope, ids []uuid.UUID) ([]Row, error) {
	var rows []Row
	err := scope.DB.Raw(selectRowsSQL, scope.OrgID, database.UUIDArray(ids)).Scan(&rows).Error
	return rows, err
}
