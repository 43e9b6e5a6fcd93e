package report

import (
	"cmp"
	"fmt"
	"net/http"
	"strings"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
	"lampwright/server/internal/optional"
)

// query is a validated request.
type query struct {
	scope      access.Scope
	source     source
	subject    subject
	parameters parameters
	conditions []string
	layout     api.ReportLayout
	// fields are the grouping fields in the groups layout and the columns in the records layout.
	fields         []field
	order          string
	appliedFilters []api.AppliedReportFilter
	energyBasis    *api.EnergyBasis
}

// prepareQuery validates request against the organisation's current settings and assets.
func prepareQuery(scope access.Scope, request api.RunReportRequest) (*query, error) {
	catalogue, err := loadCatalogue(scope)
	if err != nil {
		return nil, err
	}
	q, err := newQuery(scope, catalogue, request)
	if err != nil {
		return nil, err
	}
	q.limitToAssets(request)
	for _, apply := range []func(api.RunReportRequest) error{q.applyPeriod, q.applyFilters, q.applyLayout, q.applySort} {
		if err := apply(request); err != nil {
			return nil, err
		}
	}
	return q, requireAssets(scope, request.AssetIDs)
}

// newQuery returns a query for every record of the request's subject.
func newQuery(scope access.Scope, catalogue catalogue, request api.RunReportRequest) (*query, error) {
	source, err := resolveSource(request)
	if err != nil {
		return nil, err
	}
	q := &query{scope: scope, source: source, parameters: newParameters(scope), appliedFilters: []api.AppliedReportFilter{}}
	context, err := catalogue.newSubjectContext(source.TypeID, q.parameters)
	if err != nil {
		return nil, err
	}
	context.isSelection = request.AssetIDs != nil
	if source.isEnergy {
		if context.dayCount, err = countEnergyDays(request); err != nil {
			return nil, err
		}
		q.energyBasis = buildEnergyBasis(context)
	}
	q.subject = source.buildSubject(context)
	q.conditions = []string{q.subject.condition}
	return q, nil
}

func (q *query) resolveField(path, key string) (field, error) {
	if found, isFound := q.subject.findField(key); isFound {
		return found, nil
	}
	refusal := apperror.InvalidField(path, "%q is not a field of subject %s", key, q.source.Subject)
	if strings.HasPrefix(key, customKeyPrefix) {
		refusal.Status, refusal.Body.Code = http.StatusUnprocessableEntity, "report_field_unavailable"
	}
	return field{}, refusal
}

func (q *query) limitToAssets(request api.RunReportRequest) {
	var conditions []string
	if q.source.TypeID != nil {
		conditions = append(conditions, "assets.type_id = "+bindValue(q.parameters, *q.source.TypeID, "uuid"))
	}
	if request.AssetIDs != nil {
		conditions = append(conditions, "assets.id = ANY("+bindValue(q.parameters, database.UUIDArray(request.AssetIDs), "uuid[]")+")")
	}
	if len(conditions) > 0 && q.subject.hasManyAssets {
		conditions = []string{"EXISTS (SELECT FROM " + ticketAssets + " AND " + strings.Join(conditions, " AND ") + ")"}
	}
	q.conditions = append(q.conditions, conditions...)
}

func (q *query) applyPeriod(request api.RunReportRequest) error {
	var period dateRange
	if request.StartDate != nil {
		period.first = &request.StartDate.Time
	}
	if request.EndDate != nil {
		period.last = &request.EndDate.Time
	}
	if period.first != nil && period.last != nil && period.last.Before(*period.first) {
		return apperror.InvalidField("end_date", "%s is before start_date %s", request.EndDate, request.StartDate)
	}
	if periodField, hasPeriod := q.subject.findField(q.subject.periodKey); hasPeriod {
		q.conditions = append(q.conditions, q.buildDateCondition(periodField, period))
	}
	return nil
}

func (q *query) applyFilters(request api.RunReportRequest) error {
	if err := q.addFilters("definition.filters", q.source.Filters); err != nil {
		return err
	}
	return q.addFilters("filters", request.Filters)
}

// applyLayout validates both the grouping and the columns, because a user can switch between the layouts.
func (q *query) applyLayout(request api.RunReportRequest) error {
	groupFields, err := q.resolveGroupFields()
	if err != nil {
		return err
	}
	columnFields, err := q.resolveColumnFields()
	if err != nil {
		return err
	}
	layout := optional.GetOr(cmp.Or(request.Layout, q.source.Layout), api.ReportLayoutGroups)
	if layout == api.ReportLayoutGroups && len(groupFields) > 0 && len(request.GroupKey) == 0 {
		q.layout, q.fields = api.ReportLayoutGroups, groupFields
		return nil
	}
	q.layout, q.fields = api.ReportLayoutRecords, columnFields
	return q.limitToGroup(groupFields, request.GroupKey)
}

func (q *query) resolveGroupFields() ([]field, error) {
	groupBy, subgroupBy := q.source.GroupBy, q.source.SubgroupBy
	if subgroupBy != nil && (groupBy == nil || *groupBy == *subgroupBy) {
		return nil, apperror.InvalidField("definition.subgroup_by", "%q needs a different field in group_by", *subgroupBy)
	}
	var groupFields []field
	paths := []string{"definition.group_by", "definition.subgroup_by"}
	for index, key := range []*string{groupBy, subgroupBy} {
		if key == nil {
			break
		}
		groupField, err := q.resolveField(paths[index], *key)
		if err != nil {
			return nil, err
		}
		if len(groupField.operators) == 0 {
			return nil, apperror.InvalidField(paths[index], "%q can only be a column", *key)
		}
		groupFields = append(groupFields, groupField.toGroupField())
	}
	return groupFields, nil
}

func (q *query) resolveColumnFields() ([]field, error) {
	keys := q.source.Columns
	if len(keys) == 0 {
		keys = q.subject.defaultColumns
	}
	columnFields := make([]field, len(keys))
	for index, key := range keys {
		var err error
		if columnFields[index], err = q.resolveField(fmt.Sprintf("definition.columns.%d", index), key); err != nil {
			return nil, err
		}
	}
	return columnFields, nil
}

// limitToGroup compares exactly, unlike a text filter, so that the records add up to their group's count.
func (q *query) limitToGroup(groupFields []field, groupKey []api.FieldValue) error {
	if len(groupKey) > len(groupFields) {
		return apperror.InvalidField("group_key", "has %d values for %d grouping fields", len(groupKey), len(groupFields))
	}
	for index, value := range groupKey {
		groupField := groupFields[index]
		if value == nil {
			q.conditions = append(q.conditions, groupField.expression+" IS NULL")
			continue
		}
		if err := validateValue(fmt.Sprintf("group_key.%d", index), groupField, value); err != nil {
			return err
		}
		q.conditions = append(q.conditions, groupField.expression+" = "+bindValue(q.parameters, value, groupField.sqlType))
	}
	return nil
}
