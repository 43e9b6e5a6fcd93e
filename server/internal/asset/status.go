package asset

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/event"
	"lampwright/server/internal/model"
)

// derivedStatusSQL is the server's only definition of an asset's status.
const derivedStatusSQL = `
	CASE
		WHEN assets.removed_at IS NOT NULL THEN 'removed'
		WHEN EXISTS (
			SELECT FROM faults
			LEFT JOIN tickets ON tickets.id = faults.ticket_id AND tickets.org_id = faults.org_id
			WHERE faults.asset_id = assets.id AND faults.org_id = assets.org_id
				AND faults.status IN ('open', 'ticketed') AND tickets.status IS DISTINCT FROM 'in_progress'
		) THEN 'faulty'
		WHEN EXISTS (
			SELECT FROM ticket_assets
			JOIN tickets ON tickets.id = ticket_assets.ticket_id AND tickets.org_id = ticket_assets.org_id
			WHERE ticket_assets.asset_id = assets.id AND ticket_assets.org_id = assets.org_id
				AND ticket_assets.done_at IS NULL AND tickets.status = 'in_progress'
		) THEN 'in_work'
		ELSE 'ok'
	END`

// MarkChanged derives the status of the locked assets with ids, increments their versions and publishes
// one event with the assets topic and otherTopics. A command calls it once, after its other writes,
// for every asset whose fields, components, faults or tickets it changed.
func MarkChanged(scope access.Scope, ids []uuid.UUID, otherTopics ...api.EventTopic) error {
	if len(ids) == 0 {
		return nil
	}
	var bounds api.Bounds
	err := scope.DB.Raw(`
		WITH changed AS (
			UPDATE assets SET status = `+derivedStatusSQL+`, version = version + 1, updated_at = greatest(updated_at, ?)
			WHERE org_id = ? AND id = ?
			RETURNING lat, lng
		)
		SELECT min(lng) AS west, min(lat) AS south, max(lng) AS east, max(lat) AS north FROM changed`,
		scope.Now, scope.OrgID, database.AnyUUID(ids)).Scan(&bounds).Error
	if err != nil {
		return err
	}
	topics := append([]api.EventTopic{api.EventTopicAssets}, otherTopics...)
	return event.Publish(scope, api.LiveEvent{Topics: topics, AssetIDs: ids, Bounds: &bounds})
}

func publishAtPosition(scope access.Scope, asset model.Asset, topics ...api.EventTopic) error {
	bounds := api.Bounds{West: asset.Lng, South: asset.Lat, East: asset.Lng, North: asset.Lat}
	return event.Publish(scope, api.LiveEvent{Topics: topics, AssetIDs: []uuid.UUID{asset.ID}, Bounds: &bounds})
}
