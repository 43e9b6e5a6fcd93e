package claim

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/pagination"
	"lampwright/server/internal/readmodel"
)

const newestFirst = "created_at DESC, id DESC"

// groupKey identifies the newest matching claim of a component, which gives its group a position in the list.
type groupKey struct {
	ComponentID uuid.UUID
	CreatedAt   time.Time
	ID          uuid.UUID
}

// List returns the matching claims of one page of components, newest first.
func List(scope access.Scope, params api.ListClaimsParams) (api.ClaimList, error) {
	matches := scope.InOrganisation().Table("claims")
	if params.Status != nil {
		matches = matches.Where("status = ?", params.Status)
	}
	if params.Supplier != nil {
		matches = matches.Where("supplier = ?", params.Supplier)
	}
	matches = matches.Session(&gorm.Session{})

	groups, nextCursor, err := listGroups(matches, params)
	if err != nil {
		return api.ClaimList{}, err
	}
	componentIDs := database.UUIDArray(readmodel.CollectIDs(groups, func(group groupKey) uuid.UUID { return group.ComponentID }))
	var claims []model.Claim
	err = matches.
		Where("component_id = ANY(?)", componentIDs).
		Order(clause.OrderBy{Expression: gorm.Expr("array_position(?::uuid[], component_id), "+newestFirst, componentIDs)}).
		Find(&claims).Error
	if err != nil {
		return api.ClaimList{}, err
	}
	items, err := loadDetails(scope, claims)
	return api.ClaimList{Items: items, NextCursor: nextCursor}, err
}

func listGroups(matches *gorm.DB, params api.ListClaimsParams) ([]groupKey, *string, error) {
	lastKey, err := pagination.DecodeCursor[groupKey](params.Cursor)
	if err != nil {
		return nil, nil, err
	}
	newestOfComponent := matches.Table("claims AS siblings").Select("id").Where("component_id = claims.component_id").Order(newestFirst).Limit(1)
	query := matches.Select("component_id, created_at, id").Where("id = (?)", newestOfComponent)
	if lastKey != nil {
		query = query.Where("(created_at, id) < (?, ?)", lastKey.CreatedAt, lastKey.ID)
	}
	pageSize := pagination.GetPageSize(params.Limit)
	var groups []groupKey
	if err := query.Order(newestFirst).Limit(pageSize + 1).Find(&groups).Error; err != nil {
		return nil, nil, err
	}
	return pagination.TrimPage(groups, pageSize, func(group groupKey) groupKey { return group })
}

// GetSummary returns counts by status and the total recovered, for one supplier or all.
func GetSummary(scope access.Scope, params api.GetClaimSummaryParams) (api.ClaimSummary, error) {
	var rows []struct {
		Supplier   string
		Status     api.ClaimStatus
		ClaimCount int
		Amount     decimal.Decimal
	}
	err := scope.InOrganisation().Table("claims").
		Select("supplier, status, count(*) AS claim_count, coalesce(sum(amount), 0) AS amount").
		Group("supplier, status").
		Order("lower(supplier), supplier").
		Find(&rows).Error

	suppliers := []string{}
	countsByStatus := map[api.ClaimStatus]int{}
	totalRecovered := decimal.Zero
	for _, row := range rows {
		suppliers = append(suppliers, row.Supplier)
		if params.Supplier == nil || *params.Supplier == row.Supplier {
			countsByStatus[row.Status] += row.ClaimCount
			totalRecovered = totalRecovered.Add(row.Amount)
		}
	}
	return api.ClaimSummary{
		FlaggedCount:   countsByStatus[api.ClaimStatusFlagged],
		AcceptedCount:  countsByStatus[api.ClaimStatusAccepted],
		RejectedCount:  countsByStatus[api.ClaimStatusRejected],
		RecoveredCount: countsByStatus[api.ClaimStatusRecovered],
		TotalRecovered: totalRecovered.String(),
		Suppliers:      slices.Compact(suppliers),
	}, err
}
