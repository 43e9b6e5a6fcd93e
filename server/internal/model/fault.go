package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"lampwright/server/api"
)

type Fault struct {
	ID              uuid.UUID
	OrgID           uuid.UUID
	Number          int
	AssetID         uuid.UUID
	FaultCodeID     uuid.UUID
	Priority        api.Priority
	Source          api.FaultSource
	Status          api.FaultStatus
	TicketID        *uuid.UUID
	CableFaultID    *uuid.UUID
	CancelReason    *string
	ReviewReason    *api.ReviewReason
	RaisedBy        uuid.UUID
	RaisedAt        time.Time
	FirstReportedAt *time.Time
	FixedAt         *time.Time
}

type DuplicateReport struct {
	ID      uuid.UUID
	OrgID   uuid.UUID
	FaultID uuid.UUID
}

type FaultNote struct {
	ID        uuid.UUID
	OrgID     uuid.UUID
	FaultID   uuid.UUID
	Text      string
	CreatedBy uuid.UUID
	CreatedAt time.Time
}

type Claim struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	ComponentID uuid.UUID
	FaultID     uuid.UUID
	Supplier    string
	Status      api.ClaimStatus
	Reason      string
	Amount      *decimal.Decimal
	CreatedAt   time.Time
	DecidedAt   *time.Time
}
