package main

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/claim"
	"lampwright/server/internal/model"
)

// schedulePastRepairs spreads each defect's repairs over the year. One in eight takes longer than usual.
func (demo *demo) schedulePastRepairs() {
	for _, defect := range defects {
		for index := range defect.yearlyCount {
			repairDays := 0
			if defect.usualRepairDays > 0 {
				repairDays = 1 + demo.random.IntN(defect.usualRepairDays)
				if demo.random.IntN(8) == 0 {
					repairDays += 2 + demo.random.IntN(8)
				}
			}
			doneDaysAgo := 1 + int((float64(index)+demo.random.Float64())*float64(360-repairDays)/float64(defect.yearlyCount))
			demo.schedulePastRepair(defect, doneDaysAgo, repairDays)
		}
	}
}

func (demo *demo) schedulePastRepair(defect defect, doneDaysAgo, repairDays int) {
	raisedAt := demo.pickTime(doneDaysAgo+repairDays, 8, 19)
	createdAt := raisedAt.Add(demo.pickDuration(5*time.Minute, 40*time.Minute))
	doneAt := createdAt.Add(demo.pickDuration(50*time.Minute, 130*time.Minute))
	if repairDays > 0 {
		doneAt = demo.pickTime(doneDaysAgo, 8, 16)
	}
	asset := demo.reserveAsset(defect.assetType, doneDaysAgo+repairDays)
	repair := demo.pickRepair(defect)
	repair.hasPhotos = defect.assetType == "column" && defect.replacedKind == "Lantern" && doneDaysAgo <= 8

	faultID := demo.scheduleFault(raisedAt, asset, defect, demo.pickSource())
	job := demo.scheduleTicket(createdAt, job{assets: []*demoAsset{asset}, operative: new(pickItem(demo.random, demo.operatives...))})
	demo.scheduleWork(doneAt, job, job.assets, repair)
	demo.scheduleClaimDecisions(faultID, defect, doneDaysAgo)
}

// scheduleClaimDecisions decides a fault's claims two weeks after its repair. Suppliers pay six weeks after that.
func (demo *demo) scheduleClaimDecisions(faultID uuid.UUID, defect defect, doneDaysAgo int) {
	const decisionDays, paymentDays = 14, 56
	if doneDaysAgo > decisionDays {
		decidedAt := demo.pickTime(doneDaysAgo-decisionDays, 9, 16)
		demo.scheduleClaimDecision(decidedAt, faultID, "components.kind = ?", defect, api.DecideClaimsRequest{Status: api.ClaimStatusAccepted})
		demo.scheduleClaimDecision(decidedAt, faultID, "components.kind <> ?", defect,
			api.DecideClaimsRequest{Status: api.ClaimStatusRejected, Reason: new("This part did not cause the fault.")})
	}
	if doneDaysAgo > paymentDays {
		amount := "28.50"
		if defect.replacedKind == "Lantern" {
			amount = fmt.Sprint(165 + 5*demo.random.IntN(40))
		}
		demo.scheduleClaimDecision(demo.pickTime(doneDaysAgo-paymentDays, 9, 16), faultID, "components.kind = ?", defect,
			api.DecideClaimsRequest{Status: api.ClaimStatusRecovered, Amount: &amount})
	}
}

// scheduleClaimDecision decides the claims whose component meets kindCondition for the kind that the repair replaced.
func (demo *demo) scheduleClaimDecision(decidedAt time.Time, faultID uuid.UUID, kindCondition string, defect defect, request api.DecideClaimsRequest) {
	demo.schedule(decidedAt, demo.admin, func(scope access.Scope) error {
		err := scope.DB.Model(&model.Claim{}).Joins("JOIN components ON components.id = claims.component_id").
			Where("claims.fault_id = ?", faultID).Where(kindCondition, defect.replacedKind).Pluck("claims.id", &request.ClaimIDs).Error
		if err != nil || len(request.ClaimIDs) == 0 {
			return err
		}
		_, err = claim.Decide(scope, request)
		return err
	})
}

// scheduleElectricalTests tests one street every two months.
func (demo *demo) scheduleElectricalTests() {
	for index, street := range []string{"Kaivokatu", "Annankatu", "Bulevardi", "Simonkatu", "Kalevankatu", "Eteläranta"} {
		daysAgo := 25 + 60*index
		job := demo.scheduleTicket(demo.pickTime(daysAgo, 9, 12), job{
			assets:       demo.reserveStreet(street, 12, daysAgo),
			operative:    &demo.operatives[index%len(demo.operatives)],
			instructions: electricalTestInstructions,
		})
		demo.scheduleWork(demo.pickTime(daysAgo-16, 13, 16), job, job.assets, electricalTest)
	}
}

const electricalTestInstructions = "Periodic electrical test. Record the readings for each column."

var electricalTest = work{workType: "Tested", notes: "Passed.", isTested: true}
