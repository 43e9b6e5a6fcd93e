package readmodel

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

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

// LoadWorkRecords returns work records with their photos.
func LoadWorkRecords(scope access.Scope, ids []uuid.UUID) ([]api.WorkRecord, error) {
	recordsByID, err := loadWorkRecordsByID(scope, ids)
	return orderByIDs(recordsByID, ids), err
}

func loadWorkRecordsByID(scope access.Scope, ids []uuid.UUID) (map[uuid.UUID]api.WorkRecord, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	query := scope.DB.Raw(`
		SELECT work_records.*, tickets.number AS ticket_number,
			(
				SELECT json_agg(json_build_object('id', id) ORDER BY created_at, id)
				FROM photos WHERE work_record_id = work_records.id AND org_id = work_records.org_id
			) AS photos
		FROM work_records
		JOIN tickets ON tickets.id = work_records.ticket_id AND tickets.org_id = work_records.org_id
		WHERE work_records.org_id = ? AND work_records.id = ?`, scope.OrgID, database.AnyUUID(ids))
	rows, err := database.CollectRows(query, pgx.RowToStructByNameLax[workRecordRow])

	recordsByID := make(map[uuid.UUID]api.WorkRecord, len(rows))
	for _, row := range rows {
		recordsByID[row.ID] = api.WorkRecord{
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
	return recordsByID, err
}
