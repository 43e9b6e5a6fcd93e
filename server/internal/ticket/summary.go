package ticket

import (
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
)

type faultLink struct {
	TicketID    uuid.UUID
	FaultID     uuid.UUID
	FaultCodeID uuid.UUID
	Status      api.FaultStatus
}

// buildSummaries returns a summary for each of tickets, and the assets that it loaded for them.
func buildSummaries(scope access.Scope, tickets []model.Ticket) ([]api.TicketSummary, map[uuid.UUID][]api.TicketAsset, error) {
	summaries := make([]api.TicketSummary, len(tickets))
	if len(tickets) == 0 {
		return summaries, nil, nil
	}
	ticketIDs := collectIDs(tickets)
	assetsByTicketID, err := loadAssetsByTicketID(scope, ticketIDs)
	if err != nil {
		return nil, nil, err
	}
	faultsByTicketID, err := loadFaultLinksByTicketID(scope, ticketIDs)
	if err != nil {
		return nil, nil, err
	}
	for index, ticket := range tickets {
		summaries[index] = toSummary(ticket, assetsByTicketID[ticket.ID], faultsByTicketID[ticket.ID])
	}
	return summaries, assetsByTicketID, nil
}

func toSummary(ticket model.Ticket, assets []api.TicketAsset, faults []faultLink) api.TicketSummary {
	summary := api.TicketSummary{
		ID:           ticket.ID,
		Number:       ticket.Number,
		Status:       ticket.Status,
		Priority:     ticket.Priority,
		AssigneeID:   ticket.AssigneeID,
		CableFaultID: ticket.CableFaultID,
		Instructions: ticket.Instructions,
		NeedsReview:  ticket.NeedsReview,
		Version:      ticket.Version,
		CreatedAt:    ticket.CreatedAt,
		DueAt:        ticket.DueAt,
		ClosedAt:     ticket.ClosedAt,
		AssetTypeID:  &assets[0].TypeID,
		FaultIDs:     []uuid.UUID{},
		FaultCodeIDs: []uuid.UUID{},
		FirstAsset: api.AssetSummary{
			ID:                  assets[0].ID,
			TypeID:              assets[0].TypeID,
			Reference:           assets[0].Reference,
			Lat:                 assets[0].Lat,
			Lng:                 assets[0].Lng,
			Street:              assets[0].Street,
			LocationDescription: assets[0].LocationDescription,
			Status:              assets[0].Status,
			Version:             assets[0].Version,
		},
	}
	for _, asset := range assets {
		summary.AssetIDs = append(summary.AssetIDs, asset.ID)
		if asset.TypeID != assets[0].TypeID {
			summary.AssetTypeID = nil
		}
		if asset.DoneAt != nil {
			summary.DoneCount++
		}
	}
	for _, fault := range faults {
		summary.FaultIDs = append(summary.FaultIDs, fault.FaultID)
		if fault.Status != api.FaultStatusCancelled && !slices.Contains(summary.FaultCodeIDs, fault.FaultCodeID) {
			summary.FaultCodeIDs = append(summary.FaultCodeIDs, fault.FaultCodeID)
		}
	}
	return summary
}

// loadAssetsByTicketID returns the assets of each ticket by reference.
func loadAssetsByTicketID(scope access.Scope, ticketIDs []uuid.UUID) (map[uuid.UUID][]api.TicketAsset, error) {
	type assetLink struct {
		TicketID uuid.UUID
		api.TicketAsset
	}
	query := scope.DB.Raw(`
		SELECT links.ticket_id, links.done_at, assets.id, assets.type_id, assets.reference, assets.lat, assets.lng,
			assets.street, assets.location_description, assets.status, assets.version,
			EXISTS (
				SELECT FROM components
				WHERE components.asset_id = assets.id AND components.org_id = assets.org_id
					AND components.removed_on IS NULL AND components.guarantee_ends_on > ?
			) AS is_under_guarantee
		FROM ticket_assets AS links
		JOIN assets ON assets.id = links.asset_id AND assets.org_id = links.org_id
		WHERE links.org_id = ? AND links.ticket_id = ?
		ORDER BY assets.reference`, scope.Today(), scope.OrgID, database.AnyUUID(ticketIDs))
	rows, err := database.CollectRows(query, pgx.RowToStructByNameLax[assetLink])

	assetsByTicketID := make(map[uuid.UUID][]api.TicketAsset, len(ticketIDs))
	for _, row := range rows {
		assetsByTicketID[row.TicketID] = append(assetsByTicketID[row.TicketID], row.TicketAsset)
	}
	return assetsByTicketID, err
}

// loadFaultLinksByTicketID returns the faults that each ticket holds or held, highest priority first.
func loadFaultLinksByTicketID(scope access.Scope, ticketIDs []uuid.UUID) (map[uuid.UUID][]faultLink, error) {
	query := scope.DB.Raw(`
		SELECT links.ticket_id, links.fault_id, faults.fault_code_id, faults.status
		FROM ticket_faults AS links
		JOIN faults ON faults.id = links.fault_id AND faults.org_id = links.org_id
		WHERE links.org_id = ? AND links.ticket_id = ?
		ORDER BY faults.priority, faults.number`, scope.OrgID, database.AnyUUID(ticketIDs))
	links, err := database.CollectRows(query, pgx.RowToStructByNameLax[faultLink])

	linksByTicketID := make(map[uuid.UUID][]faultLink, len(ticketIDs))
	for _, link := range links {
		linksByTicketID[link.TicketID] = append(linksByTicketID[link.TicketID], link)
	}
	return linksByTicketID, err
}
