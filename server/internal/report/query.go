package report

import (
	"net/http"
	"strings"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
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
