package ticket

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/model"
)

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

func validateAssignee(scope access.Scope, userID *uuid.UUID) error {
	if userID == nil {
		return nil
	}
	user, err := access.FindByID[model.User](scope, "user", *userID)
	if err != nil {
		return err
	}
	if user.DeactivatedAt != nil || !slices.Contains(access.ListPermissions(user.Role), api.PermissionCompleteWork) {
		return apperror.Conflict("assignee_unavailable", "user %s is deactivated or lacks permission complete_work", user.ID)
	}
	return nil
}
