package model

import (
	"time"

	"github.com/google/uuid"

	"lampwright/server/api"
)

type Ticket struct {
	ID           uuid.UUID
	OrgID        uuid.UUID
	Number       int
	Status       api.TicketStatus
	Priority     api.Priority
	AssigneeID   *uuid.UUID
	CableFaultID *uuid.UUID
	Instructions string
	CancelReason *string
	NeedsReview  bool
	Version      int
	CreatedBy    uuid.UUID
	CreatedAt    time.Time
	DueAt        time.Time
	ClosedAt     *time.Time
}

type TicketAsset struct {
	OrgID    uuid.UUID
	TicketID uuid.UUID
	AssetID  uuid.UUID
	DoneAt   *time.Time
}

type WorkRecord struct {
	ID       uuid.UUID
	OrgID    uuid.UUID
	TicketID uuid.UUID
	AssetID  uuid.UUID
	WorkType string
	Notes    string
	// ComponentChanges holds the components as they were when the work was done.
	ComponentChanges []api.AppliedComponentChange `gorm:"serializer:json"`
	Readings         []api.Reading                `gorm:"serializer:json"`
	NeedsReturnVisit bool
	ReviewReason     *api.ReviewReason
	DoneBy           uuid.UUID
	DoneAt           time.Time
}

type Photo struct {
	ID           uuid.UUID
	OrgID        uuid.UUID
	WorkRecordID uuid.UUID
	ContentType  string
	SizeBytes    int64
	CreatedAt    time.Time
}
