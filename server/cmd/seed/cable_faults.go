package main

import (
	"time"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/cablefault"
)

type cableFaultCase struct {
	street                    string
	assetCount, daysAgo       int
	status                    api.CableFaultStatus
	sectionNote, authorityRef string
}

var cableFaultCases = []cableFaultCase{
	{"Lönnrotinkatu", 7, 240, api.CableFaultStatusClosed, "Failed joint under the pavement at the west end", "NET-20417"},
	{"Siltasaarenkatu", 9, 95, api.CableFaultStatusClosed, "Cable cut during water main works", "NET-23862"},
	{"Kasarmikatu", 5, 5, api.CableFaultStatusRepaired, "Water in the joint at the north end", "NET-25108"},
	{"Mikonkatu", 8, 2, api.CableFaultStatusLocated, "Between the pillar and the first column, under the new paving", "NET-25344"},
	{"Snellmaninkatu", 6, 1, api.CableFaultStatusReported, "Six in a row went out together. Fuse blows again when replaced.", ""},
}

func (demo *demo) scheduleCableFaults() {
	for _, cableCase := range cableFaultCases {
		demo.scheduleCableFault(cableCase)
	}
}

// scheduleCableFault takes a cable fault through its steps until it has the status of cableCase.
func (demo *demo) scheduleCableFault(cableCase cableFaultCase) {
	var id uuid.UUID
	assets := demo.reserveStreet(cableCase.street, cableCase.assetCount, cableCase.daysAgo)
	raisedAt := demo.pickTime(cableCase.daysAgo, 8, 11)
	demo.schedule(raisedAt, demo.supervisor, func(scope access.Scope) error {
		result, err := cablefault.Create(scope, api.CreateCableFaultRequest{
			AssetIDs:     collectAssetIDs(assets),
			SectionNote:  &cableCase.sectionNote,
			AuthorityRef: &cableCase.authorityRef,
		})
		id = result.RecordID
		return err
	})
	scheduleStatus := func(delay time.Duration, status api.CableFaultStatus) {
		demo.schedule(raisedAt.Add(delay), demo.supervisor, func(scope access.Scope) error {
			_, err := cablefault.Update(scope, id, api.CableFaultPatch{Status: &status})
			return err
		})
	}
	if cableCase.status == api.CableFaultStatusReported {
		return
	}

	scheduleStatus(day, api.CableFaultStatusLocated)
	job := demo.scheduleTicket(raisedAt.Add(day+time.Hour), job{
		assets:       assets,
		operative:    &demo.operatives[2],
		instructions: "Meet the supply authority's jointer on site, then test each column.",
		cableFaultID: &id,
	})
	if cableCase.status == api.CableFaultStatusLocated {
		return
	}

	demo.scheduleWork(raisedAt.Add(3*day+4*time.Hour), job, assets, work{workType: "Repaired", notes: "Joint remade and supply restored.", isTested: true})
	scheduleStatus(4*day, api.CableFaultStatusRepaired)
	if cableCase.status == api.CableFaultStatusClosed {
		scheduleStatus(5*day, api.CableFaultStatusClosed)
	}
}
