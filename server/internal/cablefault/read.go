package cablefault

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/model"
	"lampwright/server/internal/pagination"
	"lampwright/server/internal/readmodel"
)

// Get returns one cable fault with its assets and linked tickets.
func Get(scope access.Scope, id uuid.UUID) (api.CableFault, error) {
	summaries, err := readmodel.LoadCableFaultSummaries(scope, []uuid.UUID{id})
	if err != nil {
		return api.CableFault{}, err
	}
	if len(summaries) == 0 {
		return api.CableFault{}, apperror.NotFound("cable fault", id)
	}
	assetIDs, err := listAssetIDs(scope, id)
	if err != nil {
		return api.CableFault{}, err
	}
	assets, err := readmodel.LoadAssetSummaries(scope, assetIDs)
	if err != nil {
		return api.CableFault{}, err
	}
	tickets := []api.TicketReference{}
	err = scope.InOrganisation().Model(&model.Ticket{}).Order("number").Find(&tickets, "cable_fault_id = ?", id).Error

	summary := summaries[0]
	return api.CableFault{
		ID:           summary.ID,
		Number:       summary.Number,
		Status:       summary.Status,
		SectionNote:  summary.SectionNote,
		AuthorityRef: summary.AuthorityRef,
		RaisedBy:     summary.RaisedBy,
		RaisedAt:     summary.RaisedAt,
		ClosedAt:     summary.ClosedAt,
		AssetCount:   summary.AssetCount,
		Street:       summary.Street,
		AssetIDs:     assetIDs,
		Assets:       assets,
		Tickets:      tickets,
	}, err
}

// List returns a page of the cable faults with a status, or of those that are not closed, newest first.
func List(scope access.Scope, params api.ListCableFaultsParams) (api.CableFaultList, error) {
	afterNumber, err := pagination.DecodeCursor[int](params.Cursor)
	if err != nil {
		return api.CableFaultList{}, err
	}
	pageSize := pagination.GetPageSize(params.Limit)
	query := scope.InOrganisation().Model(&model.CableFault{})
	if params.Status == nil {
		query = query.Where("closed_at IS NULL")
	} else {
		query = query.Where("status = ?", *params.Status)
	}
	if afterNumber != nil {
		query = query.Where("number < ?::bigint", *afterNumber)
	}
	var ids []uuid.UUID
	if err := query.Order("number DESC").Limit(pageSize+1).Pluck("id", &ids).Error; err != nil {
		return api.CableFaultList{}, err
	}
	summaries, err := readmodel.LoadCableFaultSummaries(scope, ids)
	if err != nil {
		return api.CableFaultList{}, err
	}
	items, nextCursor, err := pagination.TrimPage(summaries, pageSize, func(summary api.CableFaultSummary) int { return summary.Number })
	return api.CableFaultList{Items: items, NextCursor: nextCursor}, err
}
