package readmodel

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
)

const embeddedHistorySize = 10

type assetRow struct {
	model.Asset
	CircuitReference   *string
	UnresolvedFaultIDs []uuid.UUID `gorm:"column:unresolved_fault_ids;serializer:json"`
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
	componentsByAssetID, err := loadComponentsByAssetID(scope, ids)
	if err != nil {
		return nil, err
	}
	openTicketsByAssetID, err := loadOpenTicketsByAssetID(scope, ids)
	if err != nil {
		return nil, err
	}
	historyByAssetID, err := loadHistoryByAssetID(scope, ids, nil, embeddedHistorySize)
	if err != nil {
		return nil, err
	}
	var unresolvedFaultIDs []uuid.UUID
	for _, row := range rows {
		unresolvedFaultIDs = append(unresolvedFaultIDs, row.UnresolvedFaultIDs...)
	}
	faultsByID, err := LoadFaultsByID(scope, unresolvedFaultIDs)
	if err != nil {
		return nil, err
	}

	assetsByID := make(map[uuid.UUID]api.Asset, len(rows))
	for _, row := range rows {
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
			UnresolvedFaults:    orderByIDs(faultsByID, row.UnresolvedFaultIDs),
			OpenTickets:         replaceNilSlice(openTicketsByAssetID[row.ID]),
			History:             replaceNilSlice(historyByAssetID[row.ID].Items),
			HistoryNextCursor:   historyByAssetID[row.ID].NextCursor,
		}
	}
	return orderByIDs(assetsByID, ids), nil
}

func loadAssetRows(scope access.Scope, ids []uuid.UUID) ([]assetRow, error) {
	var rows []assetRow
	err := scope.DB.Raw(`
		SELECT id, type_id, reference, lat, lng, street, location_description, status, version,
			custom, circuit_id, created_at, updated_at,
			(
				SELECT reference FROM assets AS pillars WHERE pillars.id = assets.circuit_id AND pillars.org_id = assets.org_id
			) AS circuit_reference,
			(
				SELECT json_agg(id ORDER BY raised_at DESC, number DESC) FILTER (WHERE status IN ('open', 'ticketed'))
				FROM faults WHERE asset_id = assets.id AND org_id = assets.org_id
			) AS unresolved_fault_ids
		FROM assets
		WHERE org_id = ? AND id = ANY(?)`, scope.OrgID, database.UUIDArray(ids)).Scan(&rows).Error
	return rows, err
}

func loadOpenTicketsByAssetID(scope access.Scope, assetIDs []uuid.UUID) (map[uuid.UUID][]api.TicketReference, error) {
	var rows []struct {
		api.TicketReference
		AssetID uuid.UUID
	}
	err := scope.DB.Raw(`
		SELECT ticket_assets.asset_id, tickets.id, tickets.number, tickets.status, tickets.due_at
		FROM ticket_assets
		JOIN tickets ON tickets.id = ticket_assets.ticket_id AND tickets.org_id = ticket_assets.org_id
		WHERE ticket_assets.org_id = ? AND ticket_assets.asset_id = ANY(?)
			AND ticket_assets.done_at IS NULL AND tickets.status NOT IN ('completed', 'cancelled')
		ORDER BY tickets.due_at, tickets.number`, scope.OrgID, database.UUIDArray(assetIDs)).Scan(&rows).Error

	ticketsByAssetID := map[uuid.UUID][]api.TicketReference{}
	for _, row := range rows {
		ticketsByAssetID[row.AssetID] = append(ticketsByAssetID[row.AssetID], row.TicketReference)
	}
	return ticketsByAssetID, err
}
