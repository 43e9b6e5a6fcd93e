package readmodel

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
)

type faultRow struct {
	model.Fault
	TicketNumber *int
	TicketStatus *api.TicketStatus
	TicketDueAt  *time.Time
	Notes        []api.FaultNote `gorm:"serializer:json"`
}

// LoadFaults returns faults with their notes and the ticket that holds or fixed each.
func LoadFaults(scope access.Scope, ids []uuid.UUID) ([]api.Fault, error) {
	faultsByID, err := LoadFaultsByID(scope, ids)
	return orderByIDs(faultsByID, ids), err
}

// LoadFaultsByID is LoadFaults with the result keyed by id.
func LoadFaultsByID(scope access.Scope, ids []uuid.UUID) (map[uuid.UUID]api.Fault, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	query := scope.DB.Raw(`
		SELECT faults.*, tickets.number AS ticket_number, tickets.status AS ticket_status, tickets.due_at AS ticket_due_at,
			(
				SELECT json_agg(fault_notes ORDER BY created_at, id)
				FROM fault_notes WHERE fault_id = faults.id AND org_id = faults.org_id
			) AS notes
		FROM faults
		LEFT JOIN tickets ON tickets.id = faults.ticket_id AND tickets.org_id = faults.org_id
		WHERE faults.org_id = ? AND faults.id = ?`, scope.OrgID, database.AnyUUID(ids))
	rows, err := database.CollectRows(query, pgx.RowToStructByNameLax[faultRow])

	faultsByID := make(map[uuid.UUID]api.Fault, len(rows))
	for _, row := range rows {
		faultsByID[row.ID] = toFault(row)
	}
	return faultsByID, err
}

func toFault(row faultRow) api.Fault {
	fault := api.Fault{
		ID:           row.ID,
		Number:       row.Number,
		AssetID:      row.AssetID,
		FaultCodeID:  row.FaultCodeID,
		Priority:     row.Priority,
		Source:       row.Source,
		Status:       row.Status,
		RaisedBy:     row.RaisedBy,
		RaisedAt:     row.RaisedAt,
		FixedAt:      row.FixedAt,
		CancelReason: row.CancelReason,
		ReviewReason: row.ReviewReason,
		CableFaultID: row.CableFaultID,
		Notes:        replaceNilSlice(row.Notes),
	}
	// json_agg formats timestamps in the session's time zone.
	for index, note := range fault.Notes {
		fault.Notes[index].CreatedAt = note.CreatedAt.UTC()
	}
	if row.TicketID != nil {
		fault.Ticket = &api.TicketReference{ID: *row.TicketID, Number: *row.TicketNumber, Status: *row.TicketStatus, DueAt: *row.TicketDueAt}
	}
	return fault
}
