package report

import (
	"slices"

	"lampwright/server/api"
)

// subject describes the records of a report. Every join in from is to at most one row, so no record is
// counted twice, and is a LEFT JOIN, so PostgreSQL drops it when no field uses it.
type subject struct {
	from      string
	condition string
	// recordID is the id of the record that a row opens.
	recordID string
	// defaultOrder is a unique ordering of the records.
	defaultOrder string
	// periodKey is the field that start_date and end_date limit, or empty.
	periodKey string
	// hasManyAssets is true when from lacks the assets table, because a record has several assets.
	hasManyAssets  bool
	fields         []field
	defaultColumns []string
	// Groups are ordered by the first measure.
	measures []measure
}

func (s subject) findField(key string) (field, bool) {
	index := slices.IndexFunc(s.fields, func(candidate field) bool { return candidate.Key == key })
	if index < 0 {
		return field{}, false
	}
	return s.fields[index], true
}

// subjectContext holds what the fields of a subject depend on.
type subjectContext struct {
	catalogue
	// assetFields are the standard and custom fields of the table assets.
	assetFields []field
	// dayCount is the length of the energy period.
	dayCount int
}

var subjectBuilders = map[api.ReportSubject]func(subjectContext) subject{
	api.ReportSubjectAssets:     buildAssetSubject,
	api.ReportSubjectComponents: buildComponentSubject,
	api.ReportSubjectFaults:     buildFaultSubject,
	api.ReportSubjectTickets:    buildTicketSubject,
	api.ReportSubjectWork:       buildWorkSubject,
	api.ReportSubjectClaims:     buildClaimSubject,
}

// buildJoin joins table by its primary key, which foreignKey refers to.
func buildJoin(table, foreignKey string) string {
	return " LEFT JOIN " + table + " ON " + table + ".id = " + foreignKey + " AND " + table + ".org_id = @org_id "
}
