// Package ticket holds the rules of work tickets: raising, assigning, starting, completing and cancelling.
package ticket

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/idempotency"
	"lampwright/server/internal/model"
	"lampwright/server/internal/readmodel"
)

var responseTimes = map[api.Priority]time.Duration{
	api.PriorityP1: 2 * time.Hour,
	api.PriorityP2: 3 * 24 * time.Hour,
	api.PriorityP3: 28 * 24 * time.Hour,
}

// CalculateDueAt adds elapsed time, so a clock change neither lengthens nor shortens a response time.
func CalculateDueAt(createdAt time.Time, priority api.Priority) time.Time {
	return createdAt.Add(responseTimes[priority])
}

// lockedTicket is a ticket that the current transaction has locked together with all of its assets.
type lockedTicket struct {
	model.Ticket
	assetIDs   []uuid.UUID
	assetsByID map[uuid.UUID]model.Asset
}

func lockTicket(scope access.Scope, id uuid.UUID) (*lockedTicket, error) {
	ticket := &lockedTicket{}
	// A ticket's assets never change, so they can be read before any lock is held.
	err := scope.InOrganisation().Model(&model.TicketAsset{}).Where("ticket_id = ?", id).Pluck("asset_id", &ticket.assetIDs).Error
	if err != nil {
		return nil, err
	}
	if len(ticket.assetIDs) == 0 {
		return nil, apperror.NotFound("ticket", id)
	}
	assets, err := asset.Lock(scope, ticket.assetIDs)
	if err != nil {
		return nil, err
	}
	ticket.assetsByID = readmodel.IndexByID(assets, model.Asset.GetID)
	return ticket, scope.WithRowLock("NO KEY UPDATE").InOrganisation().Take(&ticket.Ticket, "id = ?", id).Error
}

// changeTicket runs change on the locked ticket with id in one transaction.
func changeTicket(scope access.Scope, id uuid.UUID, change func(access.Scope, *lockedTicket) error) (idempotency.Result, error) {
	result := idempotency.Result{RecordID: id, TicketIDs: []uuid.UUID{id}}
	err := scope.Transact(func(scope access.Scope) error {
		ticket, err := lockTicket(scope, id)
		if err != nil {
			return err
		}
		result.AssetIDs = ticket.assetIDs
		return change(scope, ticket)
	})
	return result, err
}

// save stores the ticket under its next version and marks its assets as changed.
func (ticket *lockedTicket) save(scope access.Scope, otherTopics ...api.EventTopic) error {
	ticket.Version++
	err := scope.InOrganisation().Where("id = ?", ticket.ID).
		Select("status", "priority", "assignee_id", "instructions", "cancel_reason", "needs_review", "version", "due_at", "closed_at").
		Updates(&ticket.Ticket).Error
	if err != nil {
		return err
	}
	return asset.MarkChanged(scope, ticket.assetIDs, slices.Concat(listTopics(ticket.CableFaultID), otherTopics)...)
}

func listTopics(cableFaultID *uuid.UUID) []api.EventTopic {
	topics := []api.EventTopic{api.EventTopicTickets, api.EventTopicFaults}
	if cableFaultID != nil {
		topics = append(topics, api.EventTopicCableFaults)
	}
	return topics
}

func (ticket *lockedTicket) requireOpen() error {
	if ticket.ClosedAt != nil {
		return apperror.Conflict("ticket_closed", "ticket %s is %s", ticket.ID, ticket.Status)
	}
	return nil
}
