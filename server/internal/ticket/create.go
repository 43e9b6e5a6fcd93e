package ticket

import (
	"time"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/database"
	"lampwright/server/internal/idempotency"
	"lampwright/server/internal/model"
	"lampwright/server/internal/numbering"
	"lampwright/server/internal/optional"
)

// Create raises the tickets of request, all or none.
func Create(scope access.Scope, request api.CreateTicketsRequest) (idempotency.Result, error) {
	var result idempotency.Result
	err := scope.Transact(func(scope access.Scope) error {
		planned, err := buildPlan(scope, request)
		if err != nil {
			return err
		}
		result = idempotency.Result{AssetIDs: planned.assetIDs, SkippedCount: planned.skippedCount}
		if len(planned.tickets) == 0 {
			return nil
		}
		result.TicketIDs, err = insertTickets(scope, planned.tickets, model.Ticket{
			AssigneeID:   request.AssigneeID,
			CableFaultID: request.CableFaultID,
			Instructions: optional.GetTrimmed(request.Instructions),
		})
		return err
	})
	return result, err
}

// CreateOwn raises a ticket for one asset and assigns it to the caller.
//
// The caller may already have done the work offline, so the ticket is created whatever happened to the asset
// meanwhile. A fault that another ticket took stays there, and the work is flagged when it arrives.
func CreateOwn(scope access.Scope, payload api.CreateOwnTicketPayload) (idempotency.Result, error) {
	assetIDs := []uuid.UUID{payload.AssetID}
	err := scope.Transact(func(scope access.Scope) error {
		assets, err := asset.Lock(scope, assetIDs)
		if err != nil {
			return err
		}
		if isStored, err := isOwnTicketStored(scope, payload); err != nil || isStored {
			return err
		}
		candidates, err := loadCandidates(scope, assetIDs, nil)
		if err != nil {
			return err
		}
		priority := optional.GetOr(candidates[0].OpenFaultPriority, api.PriorityP3)
		_, err = insertTickets(scope, []plannedTicket{{id: payload.ID, priority: priority, assetIDs: assetIDs}}, model.Ticket{
			AssigneeID:  &scope.UserID,
			NeedsReview: scope.IsDeactivated || assets[0].RemovedAt != nil,
			IsDuplicate: candidates[0].HasTicketedFault,
		})
		return err
	})
	if database.IsUniqueViolation(err, "tickets_pkey") {
		err = apperror.Conflict("id_taken", "id %s belongs to another ticket", payload.ID)
	}
	return idempotency.Result{RecordID: payload.ID, AssetIDs: assetIDs, TicketIDs: []uuid.UUID{payload.ID}}, err
}

// isOwnTicketStored recognises a retry, which has a new device_created_id and the same ticket id.
func isOwnTicketStored(scope access.Scope, payload api.CreateOwnTicketPayload) (bool, error) {
	var isStored bool
	err := scope.DB.Raw(`
		SELECT EXISTS (
			SELECT FROM tickets
			JOIN ticket_assets ON ticket_assets.ticket_id = tickets.id AND ticket_assets.org_id = tickets.org_id
			WHERE tickets.org_id = ? AND tickets.id = ? AND tickets.created_by = ? AND ticket_assets.asset_id = ?
		)`, scope.OrgID, payload.ID, scope.UserID, payload.AssetID).Scan(&isStored).Error
	return isStored, err
}

// insertTickets stores the planned tickets with the fields that they share in template, and returns their ids.
func insertTickets(scope access.Scope, planned []plannedTicket, template model.Ticket) ([]uuid.UUID, error) {
	firstNumber, err := numbering.Allocate(scope, numbering.Ticket, len(planned))
	if err != nil {
		return nil, err
	}
	var ticketIDs, linkedTicketIDs, linkedAssetIDs []uuid.UUID
	var priorities []string
	var dueTimes []time.Time
	for _, ticket := range planned {
		ticketIDs = append(ticketIDs, ticket.id)
		priorities = append(priorities, string(ticket.priority))
		dueTimes = append(dueTimes, CalculateDueAt(scope.Now, ticket.priority))
		for _, assetID := range ticket.assetIDs {
			linkedTicketIDs = append(linkedTicketIDs, ticket.id)
			linkedAssetIDs = append(linkedAssetIDs, assetID)
		}
	}

	err = scope.DB.Exec(`
		INSERT INTO tickets (id, number, priority, due_at, org_id, status, assignee_id, cable_fault_id, instructions,
			needs_review, is_duplicate, created_by, created_at)
		SELECT id, ? + position - 1, priority, due_at, ?, ?, ?, ?, ?, ?, ?, ?, ?
		FROM unnest(?::uuid[], ?::text[], ?::timestamptz[]) WITH ORDINALITY AS planned (id, priority, due_at, position)`,
		firstNumber, scope.OrgID, getUnstartedStatus(template.AssigneeID), template.AssigneeID, template.CableFaultID,
		template.Instructions, template.NeedsReview, template.IsDuplicate, scope.UserID, scope.Now,
		database.UUIDArray(ticketIDs), database.Array(priorities), database.Array(dueTimes)).Error
	if err != nil {
		return nil, err
	}
	err = scope.DB.Exec("INSERT INTO ticket_assets (org_id, ticket_id, asset_id) SELECT ?, * FROM unnest(?::uuid[], ?::uuid[])",
		scope.OrgID, database.UUIDArray(linkedTicketIDs), database.UUIDArray(linkedAssetIDs)).Error
	if err != nil {
		return nil, err
	}
	// A cable repair says nothing about the other faults of its assets.
	if template.CableFaultID == nil {
		if err := takeOpenFaults(scope, linkedTicketIDs, linkedAssetIDs); err != nil {
			return nil, err
		}
	}
	return ticketIDs, asset.MarkChanged(scope, linkedAssetIDs, listTopics(template.CableFaultID)...)
}

// takeOpenFaults moves the faults of each asset in assetIDs to the ticket at the same index of ticketIDs.
func takeOpenFaults(scope access.Scope, ticketIDs, assetIDs []uuid.UUID) error {
	return scope.DB.Exec(`
		WITH taken AS (
			UPDATE faults SET status = 'ticketed', ticket_id = links.ticket_id
			FROM unnest(?::uuid[], ?::uuid[]) AS links (ticket_id, asset_id)
			WHERE faults.org_id = ? AND faults.asset_id = links.asset_id AND `+takenFaultCondition+`
			RETURNING faults.org_id, faults.ticket_id, faults.id
		)
		INSERT INTO ticket_faults (org_id, ticket_id, fault_id) SELECT * FROM taken`,
		database.UUIDArray(ticketIDs), database.UUIDArray(assetIDs), scope.OrgID, scope.Now).Error
}
