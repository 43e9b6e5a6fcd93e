package model

import (
	"time"

	"github.com/google/uuid"

	"lampwright/server/api"
)

type Asset struct {
	ID                  uuid.UUID
	OrgID               uuid.UUID
	TypeID              uuid.UUID
	Reference           string
	Lat                 float64
	Lng                 float64
	Street              string
	LocationDescription string
	Status              api.AssetStatus
	Custom              api.FieldValues `gorm:"serializer:json"`
	CircuitID           *uuid.UUID
	Version             int
	CreatedAt           time.Time
	UpdatedAt           time.Time `gorm:"autoUpdateTime:false"`
	RemovedAt           *time.Time
}

// GetID serves the generic functions that index and collect records by id.
func (asset Asset) GetID() uuid.UUID {
	return asset.ID
}

type Component struct {
	ID                  uuid.UUID
	OrgID               uuid.UUID
	AssetID             uuid.UUID
	Kind                string
	Make                string
	WattageW            *float64
	Supplier            string
	InstalledOn         *time.Time
	GuaranteeMonths     int
	RemovedOn           *time.Time
	ReplacedComponentID *uuid.UUID
	CreatedAt           time.Time
	IsLantern           bool       `gorm:"->"`
	GuaranteeEndsOn     *time.Time `gorm:"->"`
}
