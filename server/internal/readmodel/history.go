package readmodel

import (
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/pagination"
)

// historyEntriesSQL lists the history of every asset. kind_order and number order the entries of one instant.
const historyEntriesSQL = `
	SELECT org_id, asset_id, id, 'fault' AS kind, raised_at AS occurred_at, 1 AS kind_order, number,
		raised_by AS user_id, NULL::text AS ticket_status, NULL::timestamptz AS ticket_due_at, NULL::json AS change
	FROM faults
	UNION ALL
	SELECT links.org_id, links.asset_id, id, 'ticket', created_at, 2, number, created_by, status, due_at, NULL::json
	FROM ticket_assets AS links JOIN tickets ON tickets.id = links.ticket_id AND tickets.org_id = links.org_id
	UNION ALL
	SELECT org_id, asset_id, id, 'change', changed_at, 3, 0, changed_by, NULL::text, NULL::timestamptz,
		json_build_object('field_key', field_key, 'before', before_value, 'after', after_value, 'source', source, 'review_reason', review_reason)
	FROM asset_changes
	UNION ALL
	SELECT org_id, asset_id, id, 'work', done_at, 4, 0, done_by, NULL::text, NULL::timestamptz, NULL::json
	FROM work_records`

type historyRow struct {
	AssetID      uuid.UUID
	ID           uuid.UUID
	Kind         api.HistoryKind
	OccurredAt   time.Time
	KindOrder    int32
	Number       int32
	UserID       uuid.UUID
	TicketStatus *api.TicketStatus
	TicketDueAt  *time.Time
	Change       *api.FieldChange `gorm:"serializer:json"`
}

type historyKey struct {
	OccurredAt time.Time
	KindOrder  int32
	Number     int32
	ID         uuid.UUID
}

func getHistoryKey(row historyRow) historyKey {
	return historyKey{OccurredAt: row.OccurredAt, KindOrder: row.KindOrder, Number: row.Number, ID: row.ID}
}

// LoadHistoryPage returns one page of an asset's history, newest first.
func LoadHistoryPage(scope access.Scope, assetID uuid.UUID, cursor *string, pageSize int) (api.HistoryList, error) {
	lastKey, err := pagination.DecodeCursor[historyKey](cursor)
	if err != nil {
		return api.HistoryList{}, err
	}
	history, err := loadHistory(scope, []uuid.UUID{assetID}, lastKey, pageSize)
	if err != nil {
		return api.HistoryList{}, err
	}
	return history.buildPage(assetID)
}

// loadedHistory holds one page for each of several assets.
type loadedHistory struct {
	pageSize        int
	rowsByAssetID   map[uuid.UUID][]historyRow
	workRecordsByID map[uuid.UUID]api.WorkRecord
	faultsByID      map[uuid.UUID]api.Fault
}

// loadHistory also loads the faults with otherFaultIDs, in the same statement as those of its entries.
func loadHistory(scope access.Scope, assetIDs []uuid.UUID, lastKey *historyKey, pageSize int, otherFaultIDs ...uuid.UUID) (loadedHistory, error) {
	rows, err := loadHistoryRows(scope, assetIDs, lastKey, pageSize+1)
	if err != nil {
		return loadedHistory{}, err
	}
	history := loadedHistory{pageSize: pageSize, rowsByAssetID: map[uuid.UUID][]historyRow{}}
	idsByKind := map[api.HistoryKind][]uuid.UUID{}
	for _, row := range rows {
		history.rowsByAssetID[row.AssetID] = append(history.rowsByAssetID[row.AssetID], row)
		idsByKind[row.Kind] = append(idsByKind[row.Kind], row.ID)
	}
	err = scope.ReadConcurrently(
		func() (err error) {
			history.faultsByID, err = LoadFaultsByID(scope, append(idsByKind[api.HistoryKindFault], otherFaultIDs...))
			return err
		},
		func() (err error) {
			history.workRecordsByID, err = loadWorkRecordsByID(scope, idsByKind[api.HistoryKindWork])
			return err
		},
	)
	return history, err
}

func (history loadedHistory) buildPage(assetID uuid.UUID) (api.HistoryList, error) {
	rows, nextCursor, err := pagination.TrimPage(history.rowsByAssetID[assetID], history.pageSize, getHistoryKey)
	entries := make([]api.HistoryEntry, len(rows))
	for index, row := range rows {
		entries[index] = history.toEntry(row)
	}
	return api.HistoryList{Items: entries, NextCursor: nextCursor}, err
}

func loadHistoryRows(scope access.Scope, assetIDs []uuid.UUID, lastKey *historyKey, limitPerAsset int) ([]historyRow, error) {
	cursorCondition := gorm.Expr("true")
	if lastKey != nil {
		cursorCondition = gorm.Expr("(occurred_at, kind_order, number, id) < (?, ?, ?, ?)",
			lastKey.OccurredAt, lastKey.KindOrder, lastKey.Number, lastKey.ID)
	}
	const newestFirst = "occurred_at DESC, kind_order DESC, number DESC, id DESC"
	query := scope.DB.Raw(`
		SELECT latest.*
		FROM assets
		CROSS JOIN LATERAL (
			SELECT asset_id, id, kind, occurred_at, kind_order, number, user_id, ticket_status, ticket_due_at, change
			FROM (`+historyEntriesSQL+`) AS entries
			WHERE org_id = assets.org_id AND asset_id = assets.id AND ?
			ORDER BY `+newestFirst+` LIMIT `+strconv.Itoa(limitPerAsset)+`
		) AS latest
		WHERE assets.org_id = ? AND assets.id = ?
		ORDER BY `+newestFirst, cursorCondition, scope.OrgID, database.AnyUUID(assetIDs))
	return database.CollectRows(query, pgx.RowToStructByNameLax[historyRow])
}

func (history loadedHistory) toEntry(row historyRow) api.HistoryEntry {
	entry := api.HistoryEntry{ID: row.ID, Kind: row.Kind, OccurredAt: row.OccurredAt, UserID: row.UserID}
	switch row.Kind {
	case api.HistoryKindFault:
		entry.Fault = new(history.faultsByID[row.ID])
	case api.HistoryKindTicket:
		entry.Ticket = &api.TicketReference{ID: row.ID, Number: int(row.Number), Status: *row.TicketStatus, DueAt: *row.TicketDueAt}
	case api.HistoryKindChange:
		entry.Change = row.Change
	case api.HistoryKindWork:
		entry.WorkRecord = new(history.workRecordsByID[row.ID])
	}
	return entry
}
