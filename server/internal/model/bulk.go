package model

import (
	"time"

	"github.com/google/uuid"
)

type BulkBatch struct {
	ID             uuid.UUID
	OrgID          uuid.UUID
	SequenceNumber int64 `gorm:"->"`
	FieldKey       string
	NewValue       any `gorm:"serializer:json"`
	AssetCount     int
	Changes        []BulkChange `gorm:"serializer:json"`
	AppliedBy      uuid.UUID
	AppliedAt      time.Time
	UndoneAt       *time.Time
}

// BulkChange is the change of one value of an asset, or of one of its lanterns.
// Before and After are a string, a float64, a bool, or nil for an absent value.
type BulkChange struct {
	AssetID     uuid.UUID `json:"asset_id"`
	ComponentID uuid.UUID `json:"component_id,omitzero"`
	Before      any       `json:"before"`
	After       any       `json:"after"`
	// ResultingVersion is the version of the asset after the batch.
	ResultingVersion int `json:"resulting_version"`
}
