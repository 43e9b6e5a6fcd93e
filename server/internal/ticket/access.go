package ticket

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/model"
)

func isAssignedTo(ticket model.Ticket, userID uuid.UUID) bool {
	return ticket.AssigneeID != nil && *ticket.AssigneeID == userID
}

func canAccess(actor access.Actor, ticket model.Ticket) bool {
	return actor.HasPermission(api.PermissionManageTickets) ||
		actor.HasPermission(api.PermissionCompleteWork) && isAssignedTo(ticket, actor.UserID)
}

func requireAccess(actor access.Actor, ticket model.Ticket) error {
	if !canAccess(actor, ticket) {
		return apperror.Forbidden("ticket %s is not assigned to user %s", ticket.ID, actor.UserID)
	}
	return nil
}

// authoriseFieldWrite accepts a user who can access the ticket or who could before it was reassigned.
func (ticket *lockedTicket) authoriseFieldWrite(scope access.Scope) (isFormerAssignee bool, err error) {
	refusal := requireAccess(scope.Actor, ticket.Ticket)
	if refusal == nil {
		return false, nil
	}
	var rowCount int64
	err = scope.InOrganisation().Model(&model.TicketFormerAssignee{}).
		Where("ticket_id = ? AND user_id = ?", ticket.ID, scope.UserID).Count(&rowCount).Error
	if err == nil && rowCount == 0 {
		return false, refusal
	}
	return true, err
}
