package main

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/fault"
	"lampwright/server/internal/readmodel"
	"lampwright/server/internal/ticket"
)

// job is a scheduled ticket.
type job struct {
	assets []*demoAsset
	// operative is nil for an unassigned ticket.
	operative    *access.Actor
	instructions string
	cableFaultID *uuid.UUID
	// ticketID is known once the action that raises the ticket has run.
	ticketID uuid.UUID
}

func collectAssetIDs(assets []*demoAsset) []uuid.UUID {
	return readmodel.CollectIDs(assets, func(asset *demoAsset) uuid.UUID { return asset.id })
}

// scheduleFault has a caller, a crew or a night inspection report defect, and returns the fault's id.
func (demo *demo) scheduleFault(raisedAt time.Time, asset *demoAsset, defect defect, source api.FaultSource) uuid.UUID {
	payload := api.CreateFaultPayload{ID: new(uuid.New()), AssetID: asset.id, FaultCodeID: new(demo.faultCodeIDs[defect.faultCode]), Source: &source}
	reporter := pickItem(demo.random, demo.operatives...)
	if source == api.FaultSourcePublic {
		reporter = demo.clerk
		payload.Note = new(pickItem(demo.random, defect.callerNotes...))
	}
	demo.schedule(raisedAt, reporter, func(scope access.Scope) error {
		_, err := fault.Create(scope, payload)
		return err
	})
	return *payload.ID
}

func (demo *demo) pickSource() api.FaultSource {
	return pickItem(demo.random, api.FaultSourcePublic, api.FaultSourcePublic, api.FaultSourceInspection, api.FaultSourceStaff)
}

func (demo *demo) scheduleTicket(createdAt time.Time, job job) *job {
	request := api.CreateTicketsRequest{
		AssetIDs:     collectAssetIDs(job.assets),
		Grouping:     api.TicketGroupingGrouped,
		Instructions: &job.instructions,
		CableFaultID: job.cableFaultID,
	}
	if job.operative != nil {
		request.AssigneeID = &job.operative.UserID
	}
	demo.schedule(createdAt, demo.supervisor, func(scope access.Scope) error {
		result, err := ticket.Create(scope, request)
		if err != nil {
			return err
		}
		job.ticketID = result.TicketIDs[0]
		return nil
	})
	return &job
}

func (demo *demo) scheduleStart(startedAt time.Time, job *job) {
	demo.schedule(startedAt, *job.operative, func(scope access.Scope) error {
		_, err := ticket.StartOnline(scope, job.ticketID)
		return err
	})
}

// work is what an operative records for each asset of a visit.
type work struct {
	workType, notes string
	// replacedKind is the kind of component that is replaced like for like, or empty.
	replacedKind     string
	isTested         bool
	needsReturnVisit bool
	hasPhotos        bool
}

func (demo *demo) pickRepair(defect defect) work {
	return work{
		workType:     defect.workType,
		notes:        pickItem(demo.random, defect.workNotes...),
		replacedKind: defect.replacedKind,
		isTested:     defect.assetType == "column" && demo.random.IntN(3) == 0,
	}
}

func (demo *demo) scheduleWork(doneAt time.Time, job *job, assets []*demoAsset, work work) {
	demo.schedule(doneAt, *job.operative, func(scope access.Scope) error {
		payload := api.CompleteTicketPayload{TicketID: job.ticketID}
		for _, asset := range assets {
			payload.WorkRecords = append(payload.WorkRecords, demo.buildWorkRecord(scope, asset, work))
		}
		if _, err := ticket.Complete(scope, payload); err != nil || !work.hasPhotos {
			return err
		}
		return demo.addPhotos(scope, payload.WorkRecords[0].ID)
	})
}

func (demo *demo) buildWorkRecord(scope access.Scope, asset *demoAsset, work work) api.WorkRecordInput {
	record := api.WorkRecordInput{ID: uuid.New(), AssetID: asset.id, WorkType: work.workType, Notes: &work.notes, NeedsReturnVisit: &work.needsReturnVisit}
	isReplaced := func(component api.ComponentInput) bool { return component.Kind == work.replacedKind }
	if index := slices.IndexFunc(asset.activeComponents, isReplaced); index >= 0 {
		successor := asset.activeComponents[index]
		successor.ID, successor.InstalledOn = new(uuid.New()), nil
		record.ComponentChanges = []api.ComponentChange{{RemovedComponentID: asset.activeComponents[index].ID, NewComponent: &successor}}
		asset.activeComponents[index] = successor
	}
	if work.isTested {
		record.Custom = api.FieldValues{"last_tested": scope.Today().Format(time.DateOnly)}
		record.Readings = []api.Reading{
			{Name: "Supply voltage", Value: float64(226 + demo.random.IntN(12)), Unit: "V"},
			{Name: "Earth loop impedance", Value: float64(30+demo.random.IntN(60)) / 100, Unit: "Ω"},
			{Name: "Insulation resistance", Value: float64(120 + 10*demo.random.IntN(18)), Unit: "MΩ"},
		}
	}
	return record
}
