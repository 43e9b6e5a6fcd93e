package report

import (
	"slices"

	"lampwright/server/api"
)

// Rows are sorted in the order of these lists.
var (
	assetStatusOptions = []api.ReportOption{
		{Value: string(api.AssetStatusOk), Label: "OK"},
		{Value: string(api.AssetStatusInWork), Label: "In work"},
		{Value: string(api.AssetStatusFaulty), Label: "Faulty"},
	}
	priorityOptions = []api.ReportOption{
		{Value: string(api.PriorityP1), Label: "P1"},
		{Value: string(api.PriorityP2), Label: "P2"},
		{Value: string(api.PriorityP3), Label: "P3"},
	}
	faultStatusOptions = []api.ReportOption{
		{Value: string(api.FaultStatusOpen), Label: "Open"},
		{Value: string(api.FaultStatusTicketed), Label: "Ticketed"},
		{Value: string(api.FaultStatusFixed), Label: "Fixed"},
		{Value: string(api.FaultStatusCancelled), Label: "Cancelled"},
	}
	faultSourceOptions = []api.ReportOption{
		{Value: string(api.FaultSourceStaff), Label: "Staff report"},
		{Value: string(api.FaultSourcePublic), Label: "Public report"},
		{Value: string(api.FaultSourceInspection), Label: "Inspection"},
	}
	ticketStatusOptions = []api.ReportOption{
		{Value: string(api.TicketStatusNew), Label: "Unassigned"},
		{Value: string(api.TicketStatusAssigned), Label: "Assigned"},
		{Value: string(api.TicketStatusInProgress), Label: "In progress"},
		{Value: string(api.TicketStatusCompleted), Label: "Completed"},
		{Value: string(api.TicketStatusCancelled), Label: "Cancelled"},
	}
	claimStatusOptions = []api.ReportOption{
		{Value: string(api.ClaimStatusFlagged), Label: "Flagged"},
		{Value: string(api.ClaimStatusAccepted), Label: "Accepted"},
		{Value: string(api.ClaimStatusRecovered), Label: "Recovered"},
		{Value: string(api.ClaimStatusRejected), Label: "Rejected"},
	}
)

func findOption(options []api.ReportOption, value string) (api.ReportOption, bool) {
	index := slices.IndexFunc(options, func(option api.ReportOption) bool { return option.Value == value })
	if index < 0 {
		return api.ReportOption{}, false
	}
	return options[index], true
}

func listOptionValues(options []api.ReportOption) []string {
	values := make([]string, len(options))
	for index, option := range options {
		values[index] = option.Value
	}
	return values
}
