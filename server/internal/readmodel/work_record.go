package readmodel

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
)

type workRecordRow struct {
	model.WorkRecord
	TicketNumber int
	Photos       []api.Photo `gorm:"serializer:json"`
}

// LoadWorkRecordsOfTickets returns the work records of tickets with their photos, newest first.
func LoadWorkRecordsOfTickets(scope access.Scope, ticketIDs []uuid.UUID) ([]api.WorkRecord, error) {
	return loadWorkRecords(scope, gorm.Expr("work_records.ticket_id = ?", database.AnyUUID(ticketIDs)))
}

func loadWorkRecordsByID(scope access.Scope, ids []uuid.UUID) (map[uuid.UUID]api.WorkRecord, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	records, err := loadWorkRecords(scope, gorm.Expr("work_records.id = ?", database.AnyUUID(ids)))
	return IndexByID(records, func(record api.WorkRecord) uuid.UUID { return record.ID }), err
}

func loadWorkRecords(scope access.Scope, condition clause.Expr) ([]api.WorkRecord, error) {
	query := scope.DB.Raw(`
		SELECT work_records.*, tickets.number AS ticket_number,
			(
				SELECT json_agg(json_build_object('id', id) ORDER BY created_at, id)
				FROM photos WHERE work_record_id = work_records.id AND org_id = work_records.org_id
			) AS photos
		FROM work_records
		JOIN tickets ON tickets.id = work_records.ticket_id AND tickets.org_id = work_records.org_id
		WHERE work_records.org_id = ? AND ?
		ORDER BY done_at DESC, work_records.id`, scope.OrgID, condition)
	rows, err := database.CollectRows(query, pgx.RowToStructByNameLax[workRecordRow])

	records := make([]api.WorkRecord, len(rows))
	for index, row := range rows {
		records[index] = api.WorkRecord{
			ID:               row.ID,
			TicketID:         row.TicketID,
			TicketNumber:     row.TicketNumber,
			AssetID:          row.AssetID,
			WorkType:         row.WorkType,
			Notes:            row.Notes,
			ComponentChanges: replaceNilSlice(row.ComponentChanges),
			Readings:         replaceNilSlice(row.Readings),
			NeedsReturnVisit: row.NeedsReturnVisit,
			Photos:           replaceNilSlice(row.Photos),
			DoneBy:           row.DoneBy,
			DoneAt:           row.DoneAt,
			ReviewReason:     row.ReviewReason,
		}
	}
	return records, err
}
