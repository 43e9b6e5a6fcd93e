package report

import (
	"lampwright/server/api"
	"lampwright/server/internal/apperror"
)

// source is a definition with the subject that its keys refer to.
type source struct {
	api.ReportDefinition
	buildSubject func(subjectContext) subject
	isEnergy     bool
}

var predefinedSources = map[api.PredefinedReportKey]source{
	api.PredefinedReportKeyFaultsByStatus: {
		ReportDefinition: api.ReportDefinition{Subject: api.ReportSubjectFaults, GroupBy: new("status")},
		buildSubject:     buildFaultSubject,
	},
	api.PredefinedReportKeyOverdueTickets: {
		ReportDefinition: api.ReportDefinition{Subject: api.ReportSubjectTickets, GroupBy: new("priority"), Layout: new(api.ReportLayoutRecords)},
		buildSubject:     buildOverdueTicketSubject,
	},
	api.PredefinedReportKeyEnergyByType: {
		ReportDefinition: api.ReportDefinition{Subject: api.ReportSubjectAssets, GroupBy: new("type"), SubgroupBy: new("wattage_w")},
		buildSubject:     buildEnergySubject,
		isEnergy:         true,
	},
	api.PredefinedReportKeyGuaranteeClaims: {
		ReportDefinition: api.ReportDefinition{
			Subject: api.ReportSubjectClaims,
			GroupBy: new("status"),
			Layout:  new(api.ReportLayoutRecords),
			// What a supplier needs to verify a claim.
			Columns: []string{
				"reference", "status", "amount", "supplier", "street", "component_kind", "make", "installed_on",
				"guarantee_ends_on", "fault_number", "fault_code", "failed_on",
			},
		},
		buildSubject: buildClaimSubject,
	},
	api.PredefinedReportKeyInventoryByType: {
		ReportDefinition: api.ReportDefinition{Subject: api.ReportSubjectAssets, GroupBy: new("type")},
		buildSubject:     buildAssetSubject,
	},
}

func resolveSource(request api.RunReportRequest) (source, error) {
	switch {
	case (request.PredefinedKey == nil) == (request.Definition == nil):
		return source{}, apperror.InvalidField("definition", "exactly one of predefined_key and definition is required")
	case request.PredefinedKey != nil:
		return predefinedSources[*request.PredefinedKey], nil
	default:
		return source{ReportDefinition: *request.Definition, buildSubject: subjectBuilders[request.Definition.Subject]}, nil
	}
}
