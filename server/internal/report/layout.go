package report

import (
	"cmp"
	"fmt"

	"lampwright/server/api"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/optional"
)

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
