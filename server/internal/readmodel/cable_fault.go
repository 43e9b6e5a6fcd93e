package readmodel

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
)

// LoadCableFaultSummaries returns cable faults with the count and most common street of their assets.
func LoadCableFaultSummaries(scope access.Scope, ids []uuid.UUID) ([]api.CableFaultSummary, error) {
	summariesByID, err := LoadCableFaultSummariesByID(scope, ids)
	return orderByIDs(summariesByID, ids), err
}

// LoadCableFaultSummariesByID is LoadCableFaultSummaries with the result keyed by id.
func LoadCableFaultSummariesByID(scope access.Scope, ids []uuid.UUID) (map[uuid.UUID]api.CableFaultSummary, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	var summaries []api.CableFaultSummary
	err := scope.DB.Raw(`
		SELECT cable_faults.*, affected.asset_count, coalesce(affected.street, '') AS street
		FROM cable_faults
		CROSS JOIN LATERAL (
			SELECT count(*) AS asset_count, mode() WITHIN GROUP (ORDER BY nullif(assets.street, '')) AS street
			FROM cable_fault_assets AS links
			JOIN assets ON assets.id = links.asset_id AND assets.org_id = links.org_id
			WHERE links.cable_fault_id = cable_faults.id AND links.org_id = cable_faults.org_id
		) AS affected
		WHERE cable_faults.org_id = ? AND cable_faults.id = ?`, scope.OrgID, database.AnyUUID(ids)).Scan(&summaries).Error
	return IndexByID(summaries, func(summary api.CableFaultSummary) uuid.UUID { return summary.ID }), err
}
