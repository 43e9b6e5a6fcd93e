package asset

import (
	"github.com/google/uuid"

	"lampwright/server/internal/access"
)

// AssignTotalWattageSQL is the assignment that every update of assets needs after a change to their components.
// The sum is decimal, so that 0.1 W + 0.2 W equals 0.3 W. Only asset_id is in the WHERE clause, because
// statistics from before an import would make the planner scan the organisation's components for each asset.
const AssignTotalWattageSQL = `total_wattage_w = (
	SELECT sum(CAST(wattage_w AS numeric)) FILTER (WHERE components.org_id = assets.org_id AND removed_on IS NULL)
	FROM components WHERE components.asset_id = assets.id
)`

// StoreTotalWattage completes a new asset after its components are inserted. It keeps the asset's version.
func StoreTotalWattage(scope access.Scope, id uuid.UUID) error {
	return scope.DB.Exec("UPDATE assets SET "+AssignTotalWattageSQL+" WHERE org_id = ? AND id = ?", scope.OrgID, id).Error
}
