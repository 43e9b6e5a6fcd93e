package ticket

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/optional"
)

// Update assigns a ticket, overrides its priority, or changes its instructions or review flag.
// A closed ticket accepts only a change of the review flag.
func Update(scope access.Scope, id uuid.UUID, patch api.TicketPatch) (api.Ticket, error) {
	_, err := changeTicket(scope, id, func(scope access.Scope, ticket *lockedTicket) error {
		if patch.AssigneeID.IsSpecified() || patch.Priority != nil || patch.Instructions != nil {
			if err := ticket.requireOpen(); err != nil {
				return err
			}
		}
		if patch.AssigneeID.IsSpecified() {
			if err := ticket.assign(scope, optional.GetNullableOr(patch.AssigneeID, nil)); err != nil {
				return err
			}
		}
		if patch.Priority != nil {
			ticket.Priority = *patch.Priority
			ticket.DueAt = CalculateDueAt(ticket.CreatedAt, ticket.Priority)
		}
		ticket.Instructions = optional.GetTrimmedOr(patch.Instructions, ticket.Instructions)
		ticket.NeedsReview = optional.GetOr(patch.NeedsReview, ticket.NeedsReview)
		return ticket.save(scope)
	})
	if err != nil {
		return api.Ticket{}, err
	}
	return Get(scope, id)
}
