package asset

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/claim"
	"lampwright/server/internal/model"
)

// removalCancelReason is shown to users on the faults that a deletion cancels.
const removalCancelReason = "The asset was deleted"

// Delete marks an asset removed, cancels its unresolved faults, takes it off open cable faults and clears the
// circuit of the assets that it supplies. Its history stays. A repeat does nothing.
func Delete(scope access.Scope, id uuid.UUID) error {
	return scope.Transact(func(scope access.Scope) error {
		asset, suppliedIDs, err := lockWithSuppliedAssets(scope, id)
		if err != nil || asset.RemovedAt != nil {
			return err
		}
		if err := requireNoOpenTickets(scope, asset); err != nil {
			return err
		}
		if err := cancelUnresolvedFaults(scope, id); err != nil {
			return err
		}
		if err := unlinkOpenCableFaults(scope, id); err != nil {
			return err
		}
		if err := clearCircuit(scope, asset, suppliedIDs); err != nil {
			return err
		}
		if err := scope.InOrganisation().Model(&model.Asset{}).Where("id = ?", id).Update("removed_at", scope.Now).Error; err != nil {
			return err
		}
		return MarkChanged(scope, append(suppliedIDs, id),
			api.EventTopicFaults, api.EventTopicClaims, api.EventTopicCableFaults, api.EventTopicLookups)
	})
}

func requireNoOpenTickets(scope access.Scope, asset model.Asset) error {
	var ticketNumbers []int
	err := scope.DB.Raw(`
		SELECT tickets.number
		FROM ticket_assets
		JOIN tickets ON tickets.id = ticket_assets.ticket_id AND tickets.org_id = ticket_assets.org_id
		WHERE ticket_assets.org_id = ? AND ticket_assets.asset_id = ? AND tickets.closed_at IS NULL
		ORDER BY tickets.number`, scope.OrgID, asset.ID).Scan(&ticketNumbers).Error
	if err != nil || len(ticketNumbers) == 0 {
		return err
	}
	return apperror.OpenTickets("asset", asset.ID, ticketNumbers)
}

func cancelUnresolvedFaults(scope access.Scope, assetID uuid.UUID) error {
	var faultIDs []uuid.UUID
	err := scope.DB.Raw(`
		UPDATE faults SET status = 'cancelled', cancel_reason = ?
		WHERE org_id = ? AND asset_id = ? AND status IN ('open', 'ticketed')
		RETURNING id`, removalCancelReason, scope.OrgID, assetID).Scan(&faultIDs).Error
	if err != nil {
		return err
	}
	return claim.DeleteFlagged(scope, faultIDs)
}

func unlinkOpenCableFaults(scope access.Scope, assetID uuid.UUID) error {
	return scope.DB.Exec(`
		DELETE FROM cable_fault_assets AS links USING cable_faults
		WHERE cable_faults.org_id = ? AND cable_faults.closed_at IS NULL
			AND links.cable_fault_id = cable_faults.id AND links.asset_id = ?`, scope.OrgID, assetID).Error
}
