package ticket

import (
	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/readmodel"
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
	if user.DeactivatedAt != nil || !access.HasPermission(user.Role, api.PermissionCompleteWork) {
		return apperror.Conflict("assignee_unavailable", "user %s is deactivated or lacks permission complete_work", user.ID)
	}
	return nil
}

// UnassignUser returns the open tickets of the user with userID to new, and keeps them as a former assignee.
func UnassignUser(scope access.Scope, userID uuid.UUID) error {
	return scope.Transact(func(scope access.Scope) error {
		var links []model.TicketAsset
		openTicketIDs := scope.InOrganisation().Model(&model.Ticket{}).Select("id").Where("assignee_id = ? AND closed_at IS NULL", userID)
		if err := scope.InOrganisation().Find(&links, "ticket_id IN (?)", openTicketIDs).Error; err != nil || len(links) == 0 {
			return err
		}
		assetIDs := readmodel.CollectIDs(links, func(link model.TicketAsset) uuid.UUID { return link.AssetID })
		ticketIDs := readmodel.CollectIDs(links, func(link model.TicketAsset) uuid.UUID { return link.TicketID })
		if _, err := asset.Lock(scope, assetIDs); err != nil {
			return err
		}
		// The conditions are repeated, because a ticket may have changed while the locks were awaited.
		err := scope.DB.Exec(`
			WITH unassigned AS (
				UPDATE tickets SET status = 'new', assignee_id = NULL, version = version + 1
				WHERE org_id = ? AND id = ? AND assignee_id = ? AND closed_at IS NULL
				RETURNING org_id, id
			)
			INSERT INTO ticket_former_assignees (org_id, ticket_id, user_id) SELECT org_id, id, ? FROM unassigned
			ON CONFLICT DO NOTHING`, scope.OrgID, database.AnyUUID(ticketIDs), userID, userID).Error
		if err != nil {
			return err
		}
		return asset.MarkChanged(scope, assetIDs, api.EventTopicTickets, api.EventTopicFaults, api.EventTopicCableFaults)
	})
}
