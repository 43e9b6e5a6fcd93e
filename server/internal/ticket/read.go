package ticket

import (
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/idempotency"
	"lampwright/server/internal/model"
	"lampwright/server/internal/readmodel"
)

// Get returns one ticket, or refuses if the caller may not see it.
func Get(scope access.Scope, id uuid.UUID) (api.Ticket, error) {
	ticket, err := access.FindByID[model.Ticket](scope, "ticket", id)
	if err != nil {
		return api.Ticket{}, err
	}
	if err := requireAccess(scope.Actor, ticket); err != nil {
		return api.Ticket{}, err
	}
	return buildTicket(scope, ticket)
}

// GetWritten returns the ticket that accepted the caller's write, even if they are only its former assignee.
func GetWritten(scope access.Scope, result idempotency.Result) (api.Ticket, error) {
	ticket, err := access.FindByID[model.Ticket](scope, "ticket", result.RecordID)
	if err != nil {
		return api.Ticket{}, err
	}
	return buildTicket(scope, ticket)
}

func buildTicket(scope access.Scope, ticket model.Ticket) (api.Ticket, error) {
	tickets, err := buildTickets(scope, []model.Ticket{ticket})
	if err != nil {
		return api.Ticket{}, err
	}
	return tickets[0], nil
}

// LoadVisibleTickets returns, by number, those of the tickets with ids that the caller may see.
func LoadVisibleTickets(scope access.Scope, ids []uuid.UUID) ([]api.Ticket, error) {
	tickets, err := findVisible(scope, ids)
	if err != nil {
		return nil, err
	}
	return buildTickets(scope, tickets)
}

// LoadVisibleSummaries is LoadVisibleTickets without the assets, faults and work records.
func LoadVisibleSummaries(scope access.Scope, ids []uuid.UUID) ([]api.TicketSummary, error) {
	tickets, err := findVisible(scope, ids)
	if err != nil {
		return nil, err
	}
	summaries, _, err := buildSummaries(scope, tickets)
	return summaries, err
}

func findVisible(scope access.Scope, ids []uuid.UUID) ([]model.Ticket, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	query := scope.InOrganisation().Table("tickets").Where("id = ?", database.AnyUUID(ids)).Order("number")
	tickets, err := database.CollectRows(query, pgx.RowToStructByNameLax[model.Ticket])
	return slices.DeleteFunc(tickets, func(ticket model.Ticket) bool { return !canAccess(scope.Actor, ticket) }), err
}

func buildTickets(scope access.Scope, tickets []model.Ticket) ([]api.Ticket, error) {
	if len(tickets) == 0 {
		return []api.Ticket{}, nil
	}
	summaries, assetsByTicketID, err := buildSummaries(scope, tickets)
	if err != nil {
		return nil, err
	}
	var faultIDs []uuid.UUID
	for _, summary := range summaries {
		faultIDs = append(faultIDs, summary.FaultIDs...)
	}
	faultsByID, err := readmodel.LoadFaultsByID(scope, faultIDs)
	if err != nil {
		return nil, err
	}
	workByTicketID, err := loadWorkByTicketID(scope, collectIDs(tickets))
	if err != nil {
		return nil, err
	}

	results := make([]api.Ticket, len(tickets))
	for index, summary := range summaries {
		faults := make([]api.Fault, len(summary.FaultIDs))
		for faultIndex, faultID := range summary.FaultIDs {
			faults[faultIndex] = faultsByID[faultID]
		}
		results[index] = api.Ticket{
			ID:           summary.ID,
			Number:       summary.Number,
			Status:       summary.Status,
			Priority:     summary.Priority,
			AssigneeID:   summary.AssigneeID,
			CableFaultID: summary.CableFaultID,
			Instructions: summary.Instructions,
			NeedsReview:  summary.NeedsReview,
			Version:      summary.Version,
			CreatedAt:    summary.CreatedAt,
			DueAt:        summary.DueAt,
			ClosedAt:     summary.ClosedAt,
			AssetIDs:     summary.AssetIDs,
			AssetTypeID:  summary.AssetTypeID,
			FirstAsset:   summary.FirstAsset,
			DoneCount:    summary.DoneCount,
			FaultIDs:     summary.FaultIDs,
			FaultCodeIDs: summary.FaultCodeIDs,
			CreatedBy:    tickets[index].CreatedBy,
			CancelReason: tickets[index].CancelReason,
			Assets:       assetsByTicketID[summary.ID],
			Faults:       faults,
			WorkRecords:  append([]api.WorkRecord{}, workByTicketID[summary.ID]...),
		}
	}
	return results, nil
}

// loadWorkByTicketID returns the work records of each ticket, newest first.
func loadWorkByTicketID(scope access.Scope, ticketIDs []uuid.UUID) (map[uuid.UUID][]api.WorkRecord, error) {
	records, err := readmodel.LoadWorkRecordsOfTickets(scope, ticketIDs)
	workByTicketID := map[uuid.UUID][]api.WorkRecord{}
	for _, record := range records {
		workByTicketID[record.TicketID] = append(workByTicketID[record.TicketID], record)
	}
	return workByTicketID, err
}

func collectIDs(tickets []model.Ticket) []uuid.UUID {
	return readmodel.CollectIDs(tickets, func(ticket model.Ticket) uuid.UUID { return ticket.ID })
}
