package ticket

import (
	"maps"
	"slices"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/cablefault"
	"lampwright/server/internal/database"
	"lampwright/server/internal/optional"
)

// candidate is an asset for which a ticket was requested. Faults of a cable fault count only in HasCableFault.
type candidate struct {
	AssetID uuid.UUID
	// OpenFaultPriority is the highest priority of the faults that a ticket would take, or nil with none.
	OpenFaultPriority *api.Priority
	HasTicketedFault  bool
	HasCableFault     bool
	IsOnOpenTicket    bool
}

// takenFaultCondition selects the faults that a new ticket takes. Its parameter is the ticket's creation
// time: a ticket that was created offline must not take a fault that its author never saw.
const takenFaultCondition = "faults.status = 'open' AND faults.cable_fault_id IS NULL AND least(faults.raised_at, faults.first_reported_at) <= ?"

// loadCandidates returns the assets by reference. With cableFaultID, only that cable fault's tickets count as open.
func loadCandidates(scope access.Scope, assetIDs []uuid.UUID, cableFaultID *uuid.UUID) ([]candidate, error) {
	var candidates []candidate
	err := scope.DB.Raw(`
		SELECT assets.id AS asset_id, unresolved.open_fault_priority, unresolved.has_ticketed_fault, unresolved.has_cable_fault,
			EXISTS (
				SELECT FROM ticket_assets
				JOIN tickets ON tickets.id = ticket_assets.ticket_id AND tickets.org_id = ticket_assets.org_id
				WHERE ticket_assets.asset_id = assets.id AND ticket_assets.org_id = assets.org_id
					AND ticket_assets.done_at IS NULL AND tickets.closed_at IS NULL
					AND (?::uuid IS NULL OR tickets.cable_fault_id = ?)
			) AS is_on_open_ticket
		FROM assets, LATERAL (
			SELECT min(priority) FILTER (WHERE `+takenFaultCondition+`) AS open_fault_priority,
				count(*) FILTER (WHERE status = 'ticketed') > 0 AS has_ticketed_fault,
				count(cable_fault_id) FILTER (WHERE status = 'open') > 0 AS has_cable_fault
			FROM faults
			WHERE faults.asset_id = assets.id AND faults.org_id = assets.org_id
		) AS unresolved
		WHERE assets.org_id = ? AND assets.id = ?
		ORDER BY assets.reference`,
		cableFaultID, cableFaultID, scope.Now, scope.OrgID, database.AnyUUID(assetIDs)).Scan(&candidates).Error
	return candidates, err
}

type plannedTicket struct {
	id       uuid.UUID
	priority api.Priority
	assetIDs []uuid.UUID
}

type plan struct {
	tickets      []plannedTicket
	assetIDs     []uuid.UUID
	skippedCount int
	// cableFaultAssetCount is 0 for the tickets of a cable fault.
	cableFaultAssetCount int
}

// buildPlan validates request, locks its assets and cable fault, and decides which tickets it raises.
func buildPlan(scope access.Scope, request api.CreateTicketsRequest) (plan, error) {
	if err := validateAssignee(scope, request.AssigneeID); err != nil {
		return plan{}, err
	}
	assets, err := asset.Lock(scope, request.AssetIDs)
	if err != nil {
		return plan{}, err
	}
	if err := asset.RequireNotRemoved(assets); err != nil {
		return plan{}, err
	}
	if request.CableFaultID != nil {
		if _, err := cablefault.LockOpen(scope, *request.CableFaultID); err != nil {
			return plan{}, err
		}
		faultCode, err := cablefault.FindFaultCode(scope)
		if err != nil {
			return plan{}, err
		}
		request.Priority = new(optional.GetOr(request.Priority, faultCode.DefaultPriority))
	}
	candidates, err := loadCandidates(scope, request.AssetIDs, request.CableFaultID)
	return groupCandidates(candidates, request), err
}

func groupCandidates(candidates []candidate, request api.CreateTicketsRequest) plan {
	var result plan
	takesFaults := request.CableFaultID == nil
	requiresFault := takesFaults && optional.GetOr(request.OnlyFaulty, false)
	for _, candidate := range candidates {
		if takesFaults && candidate.HasCableFault {
			result.cableFaultAssetCount++
		}
		hasNewFault := takesFaults && candidate.OpenFaultPriority != nil
		if requiresFault && !hasNewFault && !candidate.HasTicketedFault {
			continue
		}
		if candidate.IsOnOpenTicket && !hasNewFault {
			result.skippedCount++
			continue
		}
		priority := optional.GetOr(request.Priority, optional.GetOr(candidate.OpenFaultPriority, api.PriorityP3))
		if request.Grouping == api.TicketGroupingPerAsset || len(result.tickets) == 0 {
			// Version 7 ids increase, so the tickets of one request share a few index pages.
			result.tickets = append(result.tickets, plannedTicket{id: uuid.Must(uuid.NewV7()), priority: priority})
		}
		ticket := &result.tickets[len(result.tickets)-1]
		ticket.priority = min(ticket.priority, priority)
		ticket.assetIDs = append(ticket.assetIDs, candidate.AssetID)
		result.assetIDs = append(result.assetIDs, candidate.AssetID)
	}
	return result
}

// Preview returns what Create would raise for request.
func Preview(scope access.Scope, request api.CreateTicketsRequest) (api.TicketPreview, error) {
	var planned plan
	err := scope.Transact(func(scope access.Scope) (err error) {
		planned, err = buildPlan(scope, request)
		return err
	})
	if err != nil {
		return api.TicketPreview{}, err
	}

	ticketCounts := map[api.Priority]int{}
	for _, ticket := range planned.tickets {
		ticketCounts[ticket.priority]++
	}
	groups := []api.TicketPreviewGroup{}
	for _, priority := range slices.Sorted(maps.Keys(ticketCounts)) {
		groups = append(groups, api.TicketPreviewGroup{
			Priority:    priority,
			TicketCount: ticketCounts[priority],
			DueAt:       CalculateDueAt(scope.Now, priority),
		})
	}
	return api.TicketPreview{
		TicketCount:          len(planned.tickets),
		AssetCount:           len(planned.assetIDs),
		SkippedCount:         planned.skippedCount,
		CableFaultAssetCount: planned.cableFaultAssetCount,
		Groups:               groups,
	}, nil
}
