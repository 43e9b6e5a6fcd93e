package main

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/fault"
	"lampwright/server/internal/ticket"
)

// scheduleCurrentWork leaves faults and tickets in every state that the app shows.
func (demo *demo) scheduleCurrentWork() {
	demo.scheduleGroupedTickets()
	demo.scheduleUnticketedFaults()
	demo.scheduleOpenTickets()
	demo.scheduleCancellations()
	demo.scheduleReturnVisit()
	demo.scheduleLateWork()
}

func (demo *demo) scheduleUnticketedFaults() {
	demo.scheduleFault(demo.now.Add(-25*time.Minute), demo.reserveAsset("column", 0), doorMissing, api.FaultSourcePublic)
	for range 26 {
		defect := pickItem(demo.random, lampOut, lampOut, lampOut, lampOut, flickering, flickering, dayBurner, dimLight, signOut, overgrownTree, looseCover)
		raisedAt := demo.now.Add(-demo.pickDuration(time.Hour, 4*day))
		demo.scheduleFault(raisedAt, demo.reserveAsset(defect.assetType, 0), defect, demo.pickSource())
	}
}

// scheduleFaultTicket schedules a ticket that is age old, for a fault that a caller reported shortly before.
func (demo *demo) scheduleFaultTicket(age time.Duration, defect defect, operative *access.Actor) *job {
	createdAt := demo.now.Add(-age)
	asset := demo.reserveAsset(defect.assetType, int(age/day))
	demo.scheduleFault(createdAt.Add(-demo.pickDuration(5*time.Minute, 30*time.Minute)), asset, defect, api.FaultSourcePublic)
	return demo.scheduleTicket(createdAt, job{assets: []*demoAsset{asset}, operative: operative})
}

// scheduleOpenTickets gives each operative a ticket that is overdue, one due today, one in progress and some due later.
func (demo *demo) scheduleOpenTickets() {
	today := demo.now.In(demo.admin.Location)
	untilMidnight := time.Date(today.Year(), today.Month(), today.Day()+1, 0, 0, 0, 0, today.Location()).Sub(today)
	for index := range demo.operatives {
		operative := &demo.operatives[index]
		demo.scheduleFaultTicket(3*day+demo.pickDuration(3*time.Hour, 2*day), pickItem(demo.random, lampOut, flickering), operative)
		demo.scheduleFaultTicket(3*day-(untilMidnight/time.Duration(index+2)).Truncate(time.Minute), lampOut, operative)
		demo.scheduleFaultTicket(demo.pickDuration(2*time.Hour, day), pickItem(demo.random, flickering, signOut), operative)
		demo.scheduleFaultTicket(demo.pickDuration(2*day, 20*day), pickItem(demo.random, dayBurner, dimLight), operative)
		inProgress := demo.scheduleFaultTicket(demo.pickDuration(day, 2*day), lampOut, operative)
		demo.scheduleStart(demo.now.Add(-demo.pickDuration(10*time.Minute, 50*time.Minute)), inProgress)
	}
	demo.scheduleFaultTicket(20*time.Minute, knockedDown, &demo.operatives[0])
	for _, defect := range []defect{lampOut, lampOut, looseCover, overgrownTree, dayBurner} {
		demo.scheduleFaultTicket(demo.pickDuration(time.Hour, 30*time.Hour), defect, nil)
	}
}

// scheduleGroupedTickets adds a night inspection's finds on one street, partly repaired, and a test round.
func (demo *demo) scheduleGroupedTickets() {
	columns := demo.reserveStreet("Kaisaniemenkatu", 6, 0)
	inspectedAt := demo.pickTime(2, 21, 23)
	for index, column := range columns {
		demo.scheduleFault(inspectedAt.Add(time.Duration(index)*time.Minute), column, lampOut, api.FaultSourceInspection)
	}
	repairJob := demo.scheduleTicket(demo.pickTime(1, 8, 10), job{
		assets:       columns,
		operative:    &demo.operatives[0],
		instructions: "Tram wires overhead. Use the insulated platform and work from the pavement side.",
	})
	demo.scheduleStart(demo.now.Add(-2*time.Hour), repairJob)
	repair := demo.pickRepair(lampOut)
	repair.isTested, repair.hasPhotos = true, true
	demo.scheduleWork(demo.now.Add(-45*time.Minute), repairJob, columns[:2], repair)

	demo.scheduleTicket(demo.pickTime(6, 9, 12), job{
		assets:       demo.reserveStreet("Fabianinkatu", 14, 6),
		operative:    &demo.operatives[1],
		instructions: electricalTestInstructions,
	})
}

func (demo *demo) scheduleCancellations() {
	for index, reason := range []string{"Working when checked at night.", "The caller meant a private light in the courtyard.", "Switched off for an event."} {
		daysAgo := 3 + 40*index
		raisedAt := demo.pickTime(daysAgo, 9, 15)
		faultID := demo.scheduleFault(raisedAt, demo.reserveAsset("column", daysAgo), lampOut, api.FaultSourcePublic)
		demo.schedule(raisedAt.Add(day), demo.supervisor, func(scope access.Scope) error {
			return fault.Cancel(scope, api.CancelFaultsRequest{FaultIDs: []uuid.UUID{faultID}, Reason: reason})
		})
	}
	job := demo.scheduleFaultTicket(6*day, dimLight, &demo.operatives[0])
	demo.schedule(demo.now.Add(-4*day), demo.supervisor, func(scope access.Scope) error {
		_, err := ticket.Cancel(scope, job.ticketID, api.CancelTicketRequest{Reason: new("No access until the scaffolding comes down.")})
		return err
	})
}

func (demo *demo) scheduleReturnVisit() {
	damage := defect{assetType: "column", faultCode: "DMG", callerNotes: []string{"The column is leaning after a lorry reversed into it."}}
	job := demo.scheduleFaultTicket(2*day, damage, &demo.operatives[0])
	demo.scheduleWork(demo.now.Add(-2*day+3*time.Hour), job, job.assets,
		work{workType: "Made safe", notes: "Isolated and fenced off. Needs a new column.", needsReturnVisit: true})
}

// scheduleLateWork has an operative upload work after their ticket was reassigned, which flags it for review.
func (demo *demo) scheduleLateWork() {
	job := demo.scheduleFaultTicket(30*time.Hour, lampOut, &demo.operatives[1])
	demo.schedule(demo.now.Add(-5*time.Hour), demo.supervisor, func(scope access.Scope) error {
		_, err := ticket.Update(scope, job.ticketID, api.TicketPatch{AssigneeID: nullable.NewNullableWithValue(demo.operatives[2].UserID)})
		return err
	})
	demo.scheduleWork(demo.now.Add(-4*time.Hour), job, job.assets, demo.pickRepair(lampOut))
}
