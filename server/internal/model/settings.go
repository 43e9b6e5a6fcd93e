package model

import (
	"time"

	"github.com/google/uuid"

	"lampwright/server/api"
)

type FaultCode struct {
	ID              uuid.UUID
	OrgID           uuid.UUID
	Code            string
	Label           string
	DefaultPriority api.Priority
	CheckGuarantees bool
	IsCableFault    bool
	Hidden          bool
	SortOrder       int
}

type AssetType struct {
	ID                 uuid.UUID
	OrgID              uuid.UUID
	Name               string
	Icon               string
	DefaultFaultCodeID uuid.UUID
	IsLighting         bool
	IsFeederPillar     bool
	CreatedAt          time.Time
}

type FieldDefinition struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	AssetTypeID uuid.UUID
	Key         string
	Label       string
	Kind        api.FieldKind
	Options     []string `gorm:"serializer:json"`
	Required    bool
	Hidden      bool
	SortOrder   int
	// FormerOptions were removed from Options. A write that was queued before the removal may still use one.
	FormerOptions []string `gorm:"serializer:json"`
}
