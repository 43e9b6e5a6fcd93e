package model

import (
	"time"

	"github.com/google/uuid"

	"lampwright/server/api"
)

type CableFault struct {
	ID           uuid.UUID
	OrgID        uuid.UUID
	Number       int
	Status       api.CableFaultStatus
	SectionNote  string
	AuthorityRef string
	RaisedBy     uuid.UUID
	RaisedAt     time.Time
	ClosedAt     *time.Time
}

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
	// IsDuplicate marks a user's own ticket for an asset whose fault another ticket already held.
	IsDuplicate bool
	Version     int
	CreatedBy   uuid.UUID
	CreatedAt   time.Time
	DueAt       time.Time
	ClosedAt    *time.Time
}

type TicketFormerAssignee struct {
	OrgID    uuid.UUID
	TicketID uuid.UUID
	UserID   uuid.UUID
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
	StorageKey   string
	ContentType  string
	SizeBytes    int64
	CreatedAt    time.Time
}
