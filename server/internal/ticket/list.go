package ticket

import (
	"math"
	"regexp"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
	"lampwright/server/internal/pagination"
)

var ticketNumberPattern = regexp.MustCompile(`^(?i:t[- ]?)?([0-9]{1,9})$`)

const assetsOfTicketSQL = `
	FROM ticket_assets JOIN assets ON assets.id = ticket_assets.asset_id AND assets.org_id = ticket_assets.org_id
	WHERE ticket_assets.ticket_id = tickets.id AND ticket_assets.org_id = tickets.org_id`

// sortKey is a position in the list, which has the open tickets first and then the closed ones.
type sortKey struct {
	Number          int        `json:"number"`
	DueAt           time.Time  `json:"due_at"`
	ClosedAt        *time.Time `json:"closed_at,omitempty"`
	SquaredDistance float64    `json:"squared_distance,omitempty"`
}

type listRow struct {
	model.Ticket
	SquaredDistance float64
}

// List returns a page of the tickets that the caller may see.
func List(scope access.Scope, params api.ListTicketsParams) (api.TicketSummaryList, error) {
	tickets, nextCursor, err := findPage(scope, params)
	if err != nil {
		return api.TicketSummaryList{}, err
	}
	summaries, _, err := buildSummaries(scope, tickets)
	return api.TicketSummaryList{Items: summaries, NextCursor: nextCursor}, err
}

// ListOwn returns a page of the open tickets that are assigned to the caller, in full.
func ListOwn(scope access.Scope, params api.ListOwnTicketsParams) (api.TicketList, error) {
	tickets, nextCursor, err := findPage(scope, api.ListTicketsParams{AssigneeID: &scope.UserID, Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return api.TicketList{}, err
	}
	items, err := buildTickets(scope, tickets)
	return api.TicketList{Items: items, NextCursor: nextCursor}, err
}

// Count returns the numbers of open and flagged tickets that the caller may see.
func Count(scope access.Scope, params api.CountTicketsParams) (api.TicketCounts, error) {
	year, month, day := scope.Today().Date()
	nextMidnight := time.Date(year, month, day+1, 0, 0, 0, 0, scope.Location)
	var counts api.TicketCounts
	err := queryVisible(scope, params.AssigneeID).Where("closed_at IS NULL OR needs_review").Select(`
		count(*) FILTER (WHERE status = 'new') AS new_count,
		count(*) FILTER (WHERE status = 'assigned') AS assigned_count,
		count(*) FILTER (WHERE status = 'in_progress') AS in_progress_count,
		count(*) FILTER (WHERE closed_at IS NULL AND due_at < ?) AS overdue_count,
		count(*) FILTER (WHERE closed_at IS NULL AND due_at >= ? AND due_at < ?) AS due_today_count,
		count(*) FILTER (WHERE needs_review) AS needs_review_count`,
		scope.Now, scope.Now, nextMidnight).Scan(&counts).Error
	return counts, err
}

func queryVisible(scope access.Scope, assigneeID *uuid.UUID) *gorm.DB {
	query := scope.InOrganisation().Table("tickets")
	if !scope.HasPermission(api.PermissionManageTickets) {
		query = query.Where("assignee_id = ?", scope.UserID)
	}
	if assigneeID != nil {
		query = query.Where("assignee_id = ?", *assigneeID)
	}
	return query
}

func queryFiltered(scope access.Scope, params api.ListTicketsParams) *gorm.DB {
	query := queryVisible(scope, params.AssigneeID).Select("tickets.*")
	if len(params.Statuses) > 0 {
		query = query.Where("status IN ?", params.Statuses)
	}
	if params.NeedsReview != nil {
		query = query.Where("needs_review = ?", *params.NeedsReview)
	}
	if search := optional.GetTrimmed(params.Search); search != "" {
		condition := gorm.Expr("EXISTS (SELECT"+assetsOfTicketSQL+" AND ?)", asset.BuildSearchCondition(search))
		if match := ticketNumberPattern.FindStringSubmatch(search); match != nil {
			condition = gorm.Expr("(number = ?::text::integer OR ?)", match[1], condition)
		}
		query = query.Where(condition)
	}
	return query
}

func findPage(scope access.Scope, params api.ListTicketsParams) ([]model.Ticket, *string, error) {
	after, err := pagination.DecodeCursor[sortKey](params.Cursor)
	if err != nil {
		return nil, nil, err
	}
	pageSize := pagination.GetPageSize(params.Limit)
	includesOpen := len(params.Statuses) == 0 || slices.ContainsFunc(params.Statuses, isOpenStatus)
	includesClosed := slices.ContainsFunc(params.Statuses, isClosedStatus) || optional.GetOr(params.NeedsReview, false)

	var openRows, closedRows []listRow
	if includesOpen && (after == nil || after.ClosedAt == nil) {
		if openRows, err = findOpenRows(queryFiltered(scope, params).Limit(pageSize+1), params, after); err != nil {
			return nil, nil, err
		}
	}
	if includesClosed && len(openRows) <= pageSize {
		if closedRows, err = findClosedRows(queryFiltered(scope, params).Limit(pageSize+1-len(openRows)), after); err != nil {
			return nil, nil, err
		}
	}

	rows, nextCursor, err := pagination.TrimPage(slices.Concat(openRows, closedRows), pageSize, func(row listRow) sortKey {
		return sortKey{Number: row.Number, DueAt: row.DueAt, ClosedAt: row.ClosedAt, SquaredDistance: row.SquaredDistance}
	})
	tickets := make([]model.Ticket, len(rows))
	for index, row := range rows {
		tickets[index] = row.Ticket
	}
	return tickets, nextCursor, err
}

func isClosedStatus(status api.TicketStatus) bool {
	return status == api.TicketStatusCompleted || status == api.TicketStatusCancelled
}

func isOpenStatus(status api.TicketStatus) bool {
	return !isClosedStatus(status)
}

func findOpenRows(query *gorm.DB, params api.ListTicketsParams, after *sortKey) ([]listRow, error) {
	query = query.Where("closed_at IS NULL")
	if optional.GetOr(params.Sort, api.TicketSortDueAt) == api.TicketSortDueAt {
		if after != nil {
			query = query.Where("(due_at, number) > (?, ?::bigint)", after.DueAt, after.Number)
		}
		return collectListRows(query.Order("due_at, number"))
	}

	if params.Lat == nil || params.Lng == nil {
		return nil, apperror.InvalidField("sort", "distance requires lat and lng")
	}
	// The distance to the nearest outstanding asset. A planar approximation orders correctly within one organisation.
	lngScale := math.Cos(*params.Lat * math.Pi / 180)
	query = query.Select("tickets.*, squared_distance").Joins(`CROSS JOIN LATERAL (
		SELECT min((lat - ?) ^ 2 + ((lng - ?) * ?) ^ 2) AS squared_distance`+assetsOfTicketSQL+` AND done_at IS NULL
	) AS nearest`, *params.Lat, *params.Lng, lngScale)
	if after != nil {
		query = query.Where("(squared_distance, number) > (?, ?::bigint)", after.SquaredDistance, after.Number)
	}
	return collectListRows(query.Order("squared_distance, number"))
}

func findClosedRows(query *gorm.DB, after *sortKey) ([]listRow, error) {
	if after != nil && after.ClosedAt != nil {
		query = query.Where("(closed_at, number) < (?, ?::bigint)", *after.ClosedAt, after.Number)
	}
	return collectListRows(query.Where("closed_at IS NOT NULL").Order("closed_at DESC, number DESC"))
}

func collectListRows(query *gorm.DB) ([]listRow, error) {
	return database.CollectRows(query, pgx.RowToStructByNameLax[listRow])
}
