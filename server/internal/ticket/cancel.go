package ticket

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/optional"
)

// Cancel closes a ticket and returns its unfixed faults to open.
func Cancel(scope access.Scope, id uuid.UUID, request api.CancelTicketRequest) (api.Ticket, error) {
	_, err := changeTicket(scope, id, func(scope access.Scope, ticket *lockedTicket) error {
		if err := ticket.requireOpen(); err != nil {
			return err
		}
		ticket.Status = api.TicketStatusCancelled
		ticket.ClosedAt = &scope.Now
		if reason := optional.GetTrimmed(request.Reason); reason != "" {
			ticket.CancelReason = &reason
		}
		if err := ticket.reopenFaults(scope); err != nil {
			return err
		}
		return ticket.save(scope)
	})
	if err != nil {
		return api.Ticket{}, err
	}
	return Get(scope, id)
}

// reopenFaults returns to open the faults that the ticket still holds.
func (ticket *lockedTicket) reopenFaults(scope access.Scope) error {
	return scope.DB.Exec(`
		UPDATE faults SET status = 'open', ticket_id = NULL
		WHERE org_id = ? AND asset_id = ? AND ticket_id = ? AND status = 'ticketed'`,
		scope.OrgID, database.AnyUUID(ticket.assetIDs), ticket.ID).Error
}
