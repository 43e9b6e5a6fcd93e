package fault

import (
	"strings"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/idempotency"
	"lampwright/server/internal/model"
)

// AddNote appends a note to a fault in any status. The note of a duplicate report goes to the existing fault.
func AddNote(scope access.Scope, payload api.AddFaultNotePayload) (result idempotency.Result, err error) {
	err = scope.Transact(func(scope access.Scope) error {
		fault, err := lockReportedFault(scope, payload.FaultID)
		if err != nil {
			return err
		}
		result = buildResult(fault)
		return appendNote(scope, fault, strings.TrimSpace(payload.Note))
	})
	return result, err
}

// appendNote adds text, unless it is empty, to an existing fault whose asset is locked.
func appendNote(scope access.Scope, fault model.Fault, text string) error {
	if text == "" {
		return nil
	}
	result := buildResult(fault)
	if err := incrementTicketVersions(scope, result.TicketIDs); err != nil {
		return err
	}
	if err := insertNote(scope, fault.ID, text); err != nil {
		return err
	}
	if err := flagForReview(scope, fault.ID); err != nil {
		return err
	}
	return markAssetsChanged(scope, result)
}

func insertNote(scope access.Scope, faultID uuid.UUID, text string) error {
	if text == "" {
		return nil
	}
	return scope.DB.Create(&model.FaultNote{
		// Version 7 ids increase, which keeps the notes of one instant in order.
		ID:        uuid.Must(uuid.NewV7()),
		OrgID:     scope.OrgID,
		FaultID:   faultID,
		Text:      text,
		CreatedBy: scope.UserID,
		CreatedAt: scope.Now,
	}).Error
}
