package bulk

import (
	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/model"
	"lampwright/server/internal/pagination"
)

// ListBatches returns a page of the organisation's batches, newest first.
func ListBatches(scope access.Scope, params api.ListBulkBatchesParams) (api.BulkBatchList, error) {
	lastSequenceNumber, err := pagination.DecodeCursor[int64](params.Cursor)
	if err != nil {
		return api.BulkBatchList{}, err
	}
	pageSize := pagination.GetPageSize(params.Limit)
	query := scope.InOrganisation().Omit("changes").Order("sequence_number DESC").Limit(pageSize + 1)
	if lastSequenceNumber != nil {
		query = query.Where("sequence_number < ?", *lastSequenceNumber)
	}
	var batches []model.BulkBatch
	if err := query.Find(&batches).Error; err != nil {
		return api.BulkBatchList{}, err
	}

	batches, nextCursor, err := pagination.TrimPage(batches, pageSize, func(batch model.BulkBatch) int64 { return batch.SequenceNumber })
	list := api.BulkBatchList{Items: make([]api.BulkBatch, len(batches)), NextCursor: nextCursor}
	for index, batch := range batches {
		list.Items[index] = toBulkBatch(batch)
	}
	return list, err
}

func toBulkBatch(batch model.BulkBatch) api.BulkBatch {
	return api.BulkBatch{
		ID:            batch.ID,
		FieldKey:      batch.FieldKey,
		NewValue:      batch.NewValue,
		Count:         batch.AssetCount,
		AppliedBy:     batch.AppliedBy,
		AppliedAt:     batch.AppliedAt,
		UndoExpiresAt: batch.AppliedAt.Add(undoPeriod),
		Undone:        batch.UndoneAt != nil,
	}
}
