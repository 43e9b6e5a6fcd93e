package asset

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/model"
)

// removalCancelReason is shown to users on the faults that a deletion cancels.
const removalCancelReason = "The asset was deleted"

// Delete marks an asset removed and cancels its unresolved faults. Its history stays. A repeat does nothing.
func Delete(scope access.Scope, id uuid.UUID) error {
	return scope.Transact(func(scope access.Scope) error {
		assets, err := Lock(scope, []uuid.UUID{id})
		if err != nil || assets[0].RemovedAt != nil {
			return err
		}
		if err := requireNoOpenTickets(scope, assets[0]); err != nil {
			return err
		}
		err = scope.InOrganisation().Model(&model.Fault{}).
			Where("asset_id = ? AND status IN ('open', 'ticketed')", id).
			Updates(map[string]any{"status": api.FaultStatusCancelled, "cancel_reason": removalCancelReason}).Error
		if err != nil {
			return err
		}
		if err := scope.InOrganisation().Model(&model.Asset{}).Where("id = ?", id).Update("removed_at", scope.Now).Error; err != nil {
			return err
		}
		return MarkChanged(scope, []uuid.UUID{id}, api.EventTopicFaults, api.EventTopicCableFaults, api.EventTopicLookups)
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
	refusal := apperror.Conflict("open_tickets", "asset %q is on open tickets %v", asset.Reference, ticketNumbers)
	refusal.Body.TicketNumbers = ticketNumbers
	return refusal
}
