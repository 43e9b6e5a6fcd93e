// Package event carries invalidations from commands to connected devices through PostgreSQL LISTEN/NOTIFY.
package event

import (
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
)

const channelName = "lampwright_events"

// MaxAssetIDs keeps a notification well below PostgreSQL's payload limit of 8,000 bytes.
const MaxAssetIDs = 20

type notification struct {
	OrgID uuid.UUID     `json:"org_id"`
	Event api.LiveEvent `json:"event"`
}

// Publish sends liveEvent to the organisation's devices when the scope's transaction commits.
func Publish(scope access.Scope, liveEvent api.LiveEvent) error {
	payload, err := encodeNotification(scope, liveEvent)
	if err != nil {
		return err
	}
	return scope.DB.Exec("SELECT pg_notify(?, ?)", channelName, payload).Error
}

// PublishUpdate runs an UPDATE of assets and, in the same statement, publishes liveEvent with their bounds.
func PublishUpdate(scope access.Scope, update clause.Expr, liveEvent api.LiveEvent) error {
	payload, err := encodeNotification(scope, liveEvent)
	if err != nil {
		return err
	}
	return scope.DB.Exec(`
		WITH changed AS (? RETURNING lat, lng)
		SELECT pg_notify(?, jsonb_set(
			?::jsonb, '{event,bounds}', jsonb_build_object('west', min(lng), 'south', min(lat), 'east', max(lng), 'north', max(lat))
		)::text)
		FROM changed`, update, channelName, payload).Error
}

func encodeNotification(scope access.Scope, liveEvent api.LiveEvent) (string, error) {
	if len(liveEvent.AssetIDs) > MaxAssetIDs {
		liveEvent.AssetIDs = nil
	}
	payload, err := json.Marshal(notification{OrgID: scope.OrgID, Event: liveEvent})
	return string(payload), err
}

// PublishTopics publishes an event that names no assets.
func PublishTopics(scope access.Scope, topics ...api.EventTopic) error {
	return Publish(scope, api.LiveEvent{Topics: topics})
}
