package cablefault

import (
	"slices"

	"github.com/google/uuid"

	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/claim"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/numbering"
	"lampwright/server/internal/readmodel"
)

const maxAssetCount = 2000

// removalReason is shown to users on the fault of an asset that was taken off a cable fault.
const removalReason = "Not affected by the cable fault"

// listAssetIDs returns the affected assets by reference.
func listAssetIDs(scope access.Scope, cableFaultID uuid.UUID) ([]uuid.UUID, error) {
	assetIDs := []uuid.UUID{}
	err := scope.DB.Raw(`
		SELECT assets.id FROM cable_fault_assets AS links
		JOIN assets ON assets.id = links.asset_id AND assets.org_id = links.org_id
		WHERE links.org_id = ? AND links.cable_fault_id = ?
		ORDER BY assets.reference, assets.id`, scope.OrgID, cableFaultID).Scan(&assetIDs).Error
	return assetIDs, err
}

func findPillarIDs(scope access.Scope, assetIDs []uuid.UUID) ([]uuid.UUID, error) {
	var pillarIDs []uuid.UUID
	err := scope.DB.Raw(`
		SELECT assets.id FROM assets JOIN asset_types ON asset_types.id = assets.type_id
		WHERE assets.org_id = ? AND assets.id = ANY(?) AND asset_types.is_feeder_pillar`,
		scope.OrgID, database.UUIDArray(assetIDs)).Scan(&pillarIDs).Error
	return pillarIDs, err
}

// includeCircuits returns assetIDs and the assets that pillarIDs supply, without repeats.
func includeCircuits(scope access.Scope, assetIDs, pillarIDs []uuid.UUID) ([]uuid.UUID, error) {
	var allIDs []uuid.UUID
	err := scope.DB.Raw(`
		SELECT unnest(?::uuid[])
		UNION SELECT id FROM assets WHERE org_id = ? AND circuit_id = ANY(?) AND removed_at IS NULL`,
		database.UUIDArray(assetIDs), scope.OrgID, database.UUIDArray(pillarIDs)).Scan(&allIDs).Error
	if len(allIDs) > maxAssetCount {
		return nil, apperror.TooMany("too_many_assets", "asset_ids with its circuits", len(allIDs), maxAssetCount)
	}
	return allIDs, err
}

// addAssets links the locked assets to a cable fault and raises a fault on each.
func addAssets(scope access.Scope, cableFaultID uuid.UUID, assets []model.Asset) error {
	if err := asset.RequireNotRemoved(assets); err != nil || len(assets) == 0 {
		return err
	}
	faultCode, err := FindFaultCode(scope)
	if err != nil {
		return err
	}
	assetIDs := database.UUIDArray(readmodel.CollectIDs(assets, model.Asset.GetID))
	err = scope.DB.Exec("INSERT INTO cable_fault_assets (org_id, cable_fault_id, asset_id) SELECT ?, ?, unnest(?::uuid[])",
		scope.OrgID, cableFaultID, assetIDs).Error
	if err != nil {
		return err
	}
	firstNumber, err := numbering.Allocate(scope, numbering.Fault, len(assets))
	if err != nil {
		return err
	}
	var faultIDs []uuid.UUID
	err = scope.DB.Raw(`
		INSERT INTO faults (id, number, asset_id, source, status, org_id, fault_code_id, priority, cable_fault_id, raised_by, raised_at)
		SELECT gen_random_uuid(), ? + position - 1, asset_id, 'staff', 'open', ?, ?, ?, ?, ?, ?
		FROM unnest(?::uuid[]) WITH ORDINALITY AS added (asset_id, position)
		RETURNING id`,
		firstNumber, scope.OrgID, faultCode.ID, faultCode.DefaultPriority, cableFaultID, scope.UserID, scope.Now, assetIDs,
	).Scan(&faultIDs).Error
	if err != nil || !faultCode.CheckGuarantees {
		return err
	}
	return claim.FlagForFaults(scope, faultIDs)
}

// removeAssets unlinks the locked assets with assetIDs from a cable fault and cancels the faults that it raised on them.
func removeAssets(scope access.Scope, cableFaultID uuid.UUID, assetIDs []uuid.UUID) error {
	var faultIDs []uuid.UUID
	err := scope.DB.Raw(`
		WITH removed AS (
			DELETE FROM cable_fault_assets WHERE org_id = ? AND cable_fault_id = ? AND asset_id = ANY(?) RETURNING *
		)
		UPDATE faults SET status = 'cancelled', cancel_reason = ? FROM removed
		WHERE faults.org_id = removed.org_id AND faults.cable_fault_id = removed.cable_fault_id
			AND faults.asset_id = removed.asset_id AND faults.status = 'open'
		RETURNING faults.id`,
		scope.OrgID, cableFaultID, database.UUIDArray(assetIDs), removalReason).Scan(&faultIDs).Error
	if err != nil {
		return err
	}
	return claim.DeleteFlagged(scope, faultIDs)
}

// subtractIDs returns those of ids that are not in excludedIDs.
func subtractIDs(ids, excludedIDs []uuid.UUID) []uuid.UUID {
	isExcluded := make(map[uuid.UUID]bool, len(excludedIDs))
	for _, id := range excludedIDs {
		isExcluded[id] = true
	}
	return slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool { return isExcluded[id] })
}
