// Package readmodel builds the API representations that several domain packages return.
//
// Each Load function takes ids and runs a fixed number of statements. It returns the organisation's
// records in the order of ids, without repeats, omits unknown ids, and never returns a nil slice.
package readmodel

import (
	"github.com/google/uuid"

	"lampwright/server/internal/apperror"
)

// IndexByID returns records keyed by the id that getID reads.
func IndexByID[Record any](records []Record, getID func(Record) uuid.UUID) map[uuid.UUID]Record {
	recordsByID := make(map[uuid.UUID]Record, len(records))
	for _, record := range records {
		recordsByID[getID(record)] = record
	}
	return recordsByID
}

// CollectIDs returns the id that getID reads from each record.
func CollectIDs[Record any](records []Record, getID func(Record) uuid.UUID) []uuid.UUID {
	ids := make([]uuid.UUID, len(records))
	for index, record := range records {
		ids[index] = getID(record)
	}
	return ids
}

// RequireAllFound returns a 404 refusal that names resource for the first of ids that records lacks.
func RequireAllFound[Record any](resource string, ids []uuid.UUID, records []Record, getID func(Record) uuid.UUID) error {
	isFound := make(map[uuid.UUID]bool, len(records))
	for _, record := range records {
		isFound[getID(record)] = true
	}
	for _, id := range ids {
		if !isFound[id] {
			return apperror.NotFound(resource, id)
		}
	}
	return nil
}

// orderByIDs lists the values of recordsByID in the order of ids, without repeats.
func orderByIDs[Record any](recordsByID map[uuid.UUID]Record, ids []uuid.UUID) []Record {
	records := make([]Record, 0, len(ids))
	isListed := make(map[uuid.UUID]bool, len(ids))
	for _, id := range ids {
		if record, isFound := recordsByID[id]; isFound && !isListed[id] {
			records = append(records, record)
			isListed[id] = true
		}
	}
	return records
}

// replaceNilSlice returns an empty slice for nil, which would encode as null.
func replaceNilSlice[Item any](items []Item) []Item {
	if items == nil {
		return []Item{}
	}
	return items
}
