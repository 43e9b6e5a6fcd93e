package readmodel

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
)

const embeddedHistorySize = 10

type assetRow struct {
	model.Asset
	CircuitReference   *string
	UnresolvedFaultIDs []uuid.UUID           `gorm:"column:unresolved_fault_ids;serializer:json"`
	OpenTickets        []api.TicketReference `gorm:"serializer:json"`
}

// LoadAssets returns assets, removed or not, with their components, unresolved faults, open tickets and latest history.
func LoadAssets(scope access.Scope, ids []uuid.UUID) ([]api.Asset, error) {
	if len(ids) == 0 {
		return []api.Asset{}, nil
	}
	// The version is read first. After a concurrent change it is older than the other parts, so a refetch replaces it.
	rows, err := loadAssetRows(scope, ids)
	if err != nil {
		return nil, err
	}
	var unresolvedFaultIDs []uuid.UUID
	for _, row := range rows {
		unresolvedFaultIDs = append(unresolvedFaultIDs, row.UnresolvedFaultIDs...)
	}
	var componentsByAssetID map[uuid.UUID][]api.Component
	var history loadedHistory
	err = scope.ReadConcurrently(
		func() (err error) {
			componentsByAssetID, err = loadComponentsByAssetID(scope, ids)
			return err
		},
		func() (err error) {
			history, err = loadHistory(scope, ids, nil, embeddedHistorySize, unresolvedFaultIDs...)
			return err
		},
	)
	if err != nil {
		return nil, err
	}

	assetsByID := make(map[uuid.UUID]api.Asset, len(rows))
	for _, row := range rows {
		historyPage, err := history.buildPage(row.ID)
		if err != nil {
			return nil, err
		}
		assetsByID[row.ID] = api.Asset{
			ID:                  row.ID,
			TypeID:              row.TypeID,
			Reference:           row.Reference,
			Lat:                 row.Lat,
			Lng:                 row.Lng,
			Street:              row.Street,
			LocationDescription: row.LocationDescription,
			Status:              row.Status,
			Version:             row.Version,
			Custom:              row.Custom,
			CircuitID:           row.CircuitID,
			CircuitReference:    row.CircuitReference,
			CreatedAt:           row.CreatedAt,
			UpdatedAt:           row.UpdatedAt,
			Components:          replaceNilSlice(componentsByAssetID[row.ID]),
			UnresolvedFaults:    orderByIDs(history.faultsByID, row.UnresolvedFaultIDs),
			OpenTickets:         toUTCTickets(row.OpenTickets),
			History:             historyPage.Items,
			HistoryNextCursor:   historyPage.NextCursor,
		}
	}
	return orderByIDs(assetsByID, ids), nil
}

func loadAssetRows(scope access.Scope, ids []uuid.UUID) ([]assetRow, error) {
	query := scope.DB.Raw(`
		SELECT id, type_id, reference, lat, lng, street, location_description, status, version,
			custom, circuit_id, created_at, updated_at,
			(
				SELECT reference FROM assets AS pillars WHERE pillars.id = assets.circuit_id AND pillars.org_id = assets.org_id
			) AS circuit_reference,
			(
				SELECT json_agg(id ORDER BY raised_at DESC, number DESC) FILTER (WHERE status IN ('open', 'ticketed'))
				FROM faults WHERE asset_id = assets.id AND org_id = assets.org_id
			) AS unresolved_fault_ids,
			(
				SELECT json_agg(json_build_object('id', id, 'number', number, 'status', status, 'due_at', due_at) ORDER BY due_at, number)
					FILTER (WHERE closed_at IS NULL)
				FROM ticket_assets AS links JOIN tickets ON tickets.id = links.ticket_id AND tickets.org_id = links.org_id
				WHERE links.asset_id = assets.id AND links.org_id = assets.org_id AND links.done_at IS NULL
			) AS open_tickets
		FROM assets
		WHERE org_id = ? AND id = ?`, scope.OrgID, database.AnyUUID(ids))
	return database.CollectRows(query, pgx.RowToStructByNameLax[assetRow])
}

// toUTCTickets undoes the session's time zone, in which json_agg formats timestamps.
func toUTCTickets(tickets []api.TicketReference) []api.TicketReference {
	for index, ticket := range tickets {
		tickets[index].DueAt = ticket.DueAt.UTC()
	}
	return replaceNilSlice(tickets)
}
