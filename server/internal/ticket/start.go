package ticket

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/idempotency"
)

// StartOnline moves a ticket to in_progress, or refuses if it is closed or the caller cannot access it.
func StartOnline(scope access.Scope, id uuid.UUID) (idempotency.Result, error) {
	return changeTicket(scope, id, func(scope access.Scope, ticket *lockedTicket) error {
		if err := requireAccess(scope.Actor, ticket.Ticket); err != nil {
			return err
		}
		if err := ticket.requireOpen(); err != nil {
			return err
		}
		return startTicket(scope, ticket)
	})
}

// Start applies a queued start.
func Start(scope access.Scope, payload api.TicketActionPayload) (idempotency.Result, error) {
	return applyQueuedAction(scope, payload.TicketID, startTicket)
}

// Unstart applies a queued "Not started", which returns an in-progress ticket to assigned.
func Unstart(scope access.Scope, payload api.TicketActionPayload) (idempotency.Result, error) {
	return applyQueuedAction(scope, payload.TicketID, func(scope access.Scope, ticket *lockedTicket) error {
		if ticket.Status != api.TicketStatusInProgress {
			return nil
		}
		ticket.Status = api.TicketStatusAssigned
		return ticket.save(scope)
	})
}

// applyQueuedAction succeeds without running action if the ticket has since been closed or reassigned.
// A rejection would block the work that is queued behind it.
func applyQueuedAction(scope access.Scope, id uuid.UUID, action func(access.Scope, *lockedTicket) error) (idempotency.Result, error) {
	return changeTicket(scope, id, func(scope access.Scope, ticket *lockedTicket) error {
		isFormerAssignee, err := ticket.authoriseFieldWrite(scope)
		if err != nil || isFormerAssignee || ticket.ClosedAt != nil {
			return err
		}
		ticket.NeedsReview = ticket.NeedsReview || scope.IsDeactivated
		return action(scope, ticket)
	})
}

func startTicket(scope access.Scope, ticket *lockedTicket) error {
	if ticket.Status == api.TicketStatusInProgress {
		return nil
	}
	ticket.setInProgress(scope.UserID)
	return ticket.save(scope)
}

func (ticket *lockedTicket) setInProgress(userID uuid.UUID) {
	ticket.Status = api.TicketStatusInProgress
	if ticket.AssigneeID == nil {
		ticket.AssigneeID = &userID
	}
}
