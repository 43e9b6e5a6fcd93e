package asset

import (
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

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

// nextVersionSQL has the time of the change as its parameter.
const nextVersionSQL = "version = version + 1, updated_at = greatest(updated_at, ?)"

// MarkChanged derives the status and total wattage of the locked assets with ids, increments their versions and
// publishes one event with the assets topic and otherTopics. A command calls it once, after its other writes,
// for every asset whose fields, components, faults or tickets it changed.
func MarkChanged(scope access.Scope, ids []uuid.UUID, otherTopics ...api.EventTopic) error {
	if len(ids) == 0 {
		return nil
	}
	update := gorm.Expr(
		"UPDATE assets SET status = "+derivedStatusSQL+", "+AssignTotalWattageSQL+", "+nextVersionSQL+" WHERE org_id = ? AND id = ?",
		scope.Now, scope.OrgID, database.AnyUUID(ids))
	return updateAndPublish(scope, update, ids, otherTopics)
}

// AssignValues applies assignment to the locked assets with ids. In assignment, the jsonb column value is the
// item of values at the asset's index. It replaces MarkChanged, which would write each row a second time,
// in a command that cannot change a status.
func AssignValues(scope access.Scope, ids []uuid.UUID, values []any, assignment clause.Expr, otherTopics ...api.EventTopic) error {
	valuesJSON, err := json.Marshal(values)
	if err != nil {
		return err
	}
	update := gorm.Expr(`
		UPDATE assets SET ?, `+nextVersionSQL+`
		FROM ROWS FROM (unnest(?::uuid[]), jsonb_array_elements(?::jsonb)) AS assigned (asset_id, value)
		WHERE org_id = ? AND id = asset_id`,
		assignment, scope.Now, database.UUIDArray(ids), string(valuesJSON), scope.OrgID)
	return updateAndPublish(scope, update, ids, otherTopics)
}

func updateAndPublish(scope access.Scope, update clause.Expr, ids []uuid.UUID, otherTopics []api.EventTopic) error {
	topics := append([]api.EventTopic{api.EventTopicAssets}, otherTopics...)
	return event.PublishUpdate(scope, update, api.LiveEvent{Topics: topics, AssetIDs: ids})
}

func publishAtPosition(scope access.Scope, asset model.Asset, topics ...api.EventTopic) error {
	bounds := api.Bounds{West: asset.Lng, South: asset.Lat, East: asset.Lng, North: asset.Lat}
	return event.Publish(scope, api.LiveEvent{Topics: topics, AssetIDs: []uuid.UUID{asset.ID}, Bounds: &bounds})
}
