package ticket

import (
	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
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

// assign gives the ticket to the user with assigneeID, or to nobody. Naming the current assignee changes nothing.
func (ticket *lockedTicket) assign(scope access.Scope, assigneeID *uuid.UUID) error {
	if assigneeID != nil && isAssignedTo(ticket.Ticket, *assigneeID) {
		return nil
	}
	if err := validateAssignee(scope, assigneeID); err != nil {
		return err
	}
	if ticket.AssigneeID != nil {
		formerAssignee := model.TicketFormerAssignee{OrgID: scope.OrgID, TicketID: ticket.ID, UserID: *ticket.AssigneeID}
		if err := scope.DB.Clauses(clause.OnConflict{DoNothing: true}).Create(&formerAssignee).Error; err != nil {
			return err
		}
	}
	ticket.AssigneeID = assigneeID
	ticket.Status = getUnstartedStatus(assigneeID)
	return nil
}

func getUnstartedStatus(assigneeID *uuid.UUID) api.TicketStatus {
	if assigneeID == nil {
		return api.TicketStatusNew
	}
	return api.TicketStatusAssigned
}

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
