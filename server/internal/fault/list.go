package fault

import (
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/optional"
	"lampwright/server/internal/pagination"
	"lampwright/server/internal/readmodel"
)

// numberPattern matches "F-1042", "f 1042" and "1042".
var numberPattern = regexp.MustCompile(`^(?:[Ff][- ]?)?([0-9]{1,9})$`)

// sortKey holds the columns that order the list.
type sortKey struct {
	ID       uuid.UUID
	Status   api.FaultStatus
	Priority api.Priority
	RaisedAt time.Time
	Number   int32
}

// List returns one page of faults. One of its faults represents a cable fault.
func List(scope access.Scope, params api.ListFaultsParams) (api.FaultList, error) {
	lastKey, err := pagination.DecodeCursor[sortKey](params.Cursor)
	if err != nil {
		return api.FaultList{}, err
	}
	var query *gorm.DB
	if params.Status != nil && isResolved(*params.Status) {
		query = queryResolved(scope, params, lastKey)
	} else {
		query = queryUnresolved(scope, params, lastKey)
	}

	pageSize := pagination.GetPageSize(params.Limit)
	var keys []sortKey
	if err := query.Select("id, status, priority, raised_at, number").Limit(pageSize + 1).Find(&keys).Error; err != nil {
		return api.FaultList{}, err
	}
	keys, nextCursor, err := pagination.TrimPage(keys, pageSize, func(key sortKey) sortKey { return key })
	if err != nil {
		return api.FaultList{}, err
	}
	details, err := loadDetails(scope, readmodel.CollectIDs(keys, func(key sortKey) uuid.UUID { return key.ID }))
	return api.FaultList{Items: details, NextCursor: nextCursor}, err
}

// Count returns the numbers of unresolved faults as List shows them.
func Count(scope access.Scope) (api.FaultCounts, error) {
	var counts api.FaultCounts
	err := collapseCableFaults(scope.InOrganisation().Table("faults").Where("status IN ('open', 'ticketed')")).
		Select(`
			count(*) FILTER (WHERE status = 'open') AS open_count,
			count(*) FILTER (WHERE status = 'open' AND priority = 'p1') AS open_p1_count,
			count(*) FILTER (WHERE status = 'ticketed') AS ticketed_count,
			count(cable_fault_id) AS cable_fault_count`).
		Scan(&counts).Error
	return counts, err
}

func queryResolved(scope access.Scope, params api.ListFaultsParams, lastKey *sortKey) *gorm.DB {
	query := collapseCableFaults(queryMatches(scope, params).Where("status = ?", params.Status))
	if lastKey != nil {
		query = query.Where("(raised_at, number) < (?, ?)", lastKey.RaisedAt, lastKey.Number)
	}
	return query.Order("raised_at DESC, number DESC")
}

func queryUnresolved(scope access.Scope, params api.ListFaultsParams, lastKey *sortKey) *gorm.DB {
	query := collapseCableFaults(queryMatches(scope, params).Where("status IN ('open', 'ticketed')"))
	if params.Status != nil {
		query = query.Where("status = ?", params.Status)
	}
	if lastKey != nil {
		query = query.Where("(status, priority, raised_at, number) > (?, ?, ?, ?)", lastKey.Status, lastKey.Priority, lastKey.RaisedAt, lastKey.Number)
	}
	return query.Order("status, priority, raised_at, number")
}

// queryMatches applies every filter except status.
func queryMatches(scope access.Scope, params api.ListFaultsParams) *gorm.DB {
	query := scope.InOrganisation().Table("faults")
	if params.Priority != nil {
		query = query.Where("priority = ?", params.Priority)
	}
	if params.Source != nil {
		query = query.Where("source = ?", params.Source)
	}
	if params.FaultCodeID != nil {
		query = query.Where("fault_code_id = ?", params.FaultCodeID)
	}
	search := optional.GetTrimmed(params.Search)
	if search == "" {
		return query
	}
	condition := gorm.Expr("EXISTS (SELECT FROM assets WHERE assets.id = faults.asset_id AND assets.org_id = faults.org_id AND ?)",
		asset.BuildSearchCondition(search))
	if match := numberPattern.FindStringSubmatch(search); match != nil {
		condition = gorm.Expr("(number = ? OR ?)", match[1], condition)
	}
	return query.Where(condition)
}

// collapseCableFaults keeps one fault of each cable fault in query: the first open one, or else the first.
func collapseCableFaults(query *gorm.DB) *gorm.DB {
	query = query.Session(&gorm.Session{})
	representatives := query.Select("DISTINCT ON (cable_fault_id) id").Where("cable_fault_id IS NOT NULL").Order("cable_fault_id, status, number")
	return query.Where("(cable_fault_id IS NULL OR id IN (?))", representatives)
}
