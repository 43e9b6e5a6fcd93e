package report

import (
	"slices"

	"lampwright/server/api"
)

const (
	repairDays      = "date_part('epoch', faults.fixed_at - faults.raised_at) / 86400"
	isTicketOverdue = "tickets.closed_at IS NULL AND tickets.due_at < CAST(@now AS timestamptz)"
	overdueDays     = "CASE WHEN " + isTicketOverdue + " THEN date_part('epoch', CAST(@now AS timestamptz) - tickets.due_at) / 86400 END"
	// ticketAssets is the FROM and WHERE of a subquery over the assets of the current ticket.
	ticketAssets = `ticket_assets JOIN assets ON assets.id = ticket_assets.asset_id AND assets.org_id = ticket_assets.org_id
		WHERE ticket_assets.ticket_id = tickets.id AND ticket_assets.org_id = tickets.org_id`
)

var (
	faultNumberField  = newRecordNumberField("fault_number", "Fault", "faults.number", "F-")
	ticketNumberField = newRecordNumberField("ticket_number", "Ticket", "tickets.number", "T-")
)

func buildFaultSubject(context subjectContext) subject {
	return subject{
		from:         "faults" + buildJoin("assets", "faults.asset_id") + buildJoin("tickets", "faults.ticket_id"),
		condition:    "faults.org_id = @org_id",
		recordID:     "faults.id",
		defaultOrder: "faults.raised_at DESC, faults.number DESC",
		periodKey:    "raised_at",
		fields: slices.Concat([]field{
			faultNumberField,
			newLookupField("fault_code", "Fault type", "faults.fault_code_id", context.FaultCodes),
			newEnumField("status", "Status", "faults.status", faultStatusOptions),
			newEnumField("priority", "Priority", "faults.priority", priorityOptions),
			newEnumField("source", "Source", "faults.source", faultSourceOptions),
			newDatetimeField("raised_at", "Raised", "faults.raised_at"),
			newLookupField("raised_by", "Raised by", "faults.raised_by", context.Users),
			newDatetimeField("fixed_at", "Fixed", "faults.fixed_at").asOptional(),
			newNumberField("repair_days", "Days to repair", roundToTenth(repairDays)).asOptional(),
			newBoolField("is_cable_fault", "Cable fault", "faults.cable_fault_id IS NOT NULL"),
			ticketNumberField,
		}, context.assetFields),
		defaultColumns: []string{"fault_number", "fault_code", "reference", "street", "raised_at", "status"},
		measures:       []measure{countRecords("Faults"), averageValues("average_repair_days", "Average days to repair", repairDays)},
	}
}

func buildTicketSubject(context subjectContext) subject {
	return subject{
		from:          "tickets",
		condition:     "tickets.org_id = @org_id",
		recordID:      "tickets.id",
		defaultOrder:  "tickets.number DESC",
		periodKey:     "created_at",
		hasManyAssets: true,
		fields: []field{
			ticketNumberField,
			newEnumField("status", "Status", "tickets.status", ticketStatusOptions),
			newEnumField("priority", "Priority", "tickets.priority", priorityOptions),
			newLookupField("assignee", "Assigned to", "tickets.assignee_id", context.Users).withEmptyLabel("Unassigned"),
			newDatetimeField("created_at", "Raised", "tickets.created_at"),
			newDatetimeField("due_at", "Due", "tickets.due_at"),
			newDatetimeField("closed_at", "Closed", "tickets.closed_at").asOptional(),
			newBoolField("is_overdue", "Overdue", isTicketOverdue),
			newNumberField("overdue_days", "Days overdue", roundToTenth(overdueDays)).asOptional(),
			newNumberField("asset_count", "Assets", "(SELECT count(*) FROM "+ticketAssets+")"),
			newTextField("street", "Street", "(SELECT string_agg(DISTINCT NULLIF(assets.street, ''), ', ') FROM "+ticketAssets+")").
				withOperators(api.ReportOperatorContains),
			newTextField("instructions", "Instructions", "tickets.instructions").asOptional(),
		},
		defaultColumns: []string{"ticket_number", "priority", "street", "assignee", "due_at", "status"},
		measures:       []measure{countRecords("Tickets"), countMatches("overdue_count", "Overdue", isTicketOverdue)},
	}
}

func buildOverdueTicketSubject(context subjectContext) subject {
	overdue := buildTicketSubject(context)
	overdue.condition += " AND " + isTicketOverdue
	overdue.defaultOrder = "tickets.due_at, tickets.number"
	overdue.defaultColumns = []string{"ticket_number", "priority", "street", "assignee", "due_at", "overdue_days"}
	overdue.measures = []measure{
		countRecords("Overdue tickets"),
		countMatches("unassigned_count", "Unassigned", "tickets.assignee_id IS NULL"),
		averageValues("average_overdue_days", "Average days overdue", overdueDays),
	}
	return overdue
}

func buildWorkSubject(context subjectContext) subject {
	return subject{
		from:         "work_records" + buildJoin("assets", "work_records.asset_id") + buildJoin("tickets", "work_records.ticket_id"),
		condition:    "work_records.org_id = @org_id",
		recordID:     "work_records.ticket_id",
		defaultOrder: "work_records.done_at DESC, work_records.id",
		periodKey:    "done_at",
		fields: slices.Concat([]field{
			newTextField("work_type", "Work", "work_records.work_type"),
			newDatetimeField("done_at", "Done", "work_records.done_at"),
			newLookupField("done_by", "Done by", "work_records.done_by", context.Users),
			newBoolField("needs_return_visit", "Return visit needed", "work_records.needs_return_visit"),
			newTextField("notes", "Notes", "work_records.notes").asOptional(),
			ticketNumberField,
		}, context.assetFields),
		defaultColumns: []string{"reference", "work_type", "street", "ticket_number", "done_by", "done_at"},
		measures: []measure{
			countRecords("Work records"),
			countMatches("return_visit_count", "Return visits", "work_records.needs_return_visit"),
		},
	}
}

func buildClaimSubject(context subjectContext) subject {
	return subject{
		from: "claims" + buildJoin("components", "claims.component_id") + buildJoin("faults", "claims.fault_id") +
			buildJoin("assets", "faults.asset_id"),
		condition:    "claims.org_id = @org_id",
		recordID:     "claims.id",
		defaultOrder: "claims.created_at DESC, claims.id",
		periodKey:    "created_at",
		fields: slices.Concat([]field{
			newEnumField("status", "Status", "claims.status", claimStatusOptions),
			newTextField("supplier", "Supplier", "claims.supplier").withEmptyLabel("Unknown supplier"),
			newMoneyField("amount", "Amount", "claims.amount").asOptional(),
			newTextField("reason", "Reason for rejection", "claims.reason").asOptional(),
			newDatetimeField("created_at", "Flagged", "claims.created_at"),
			newDatetimeField("decided_at", "Decided", "claims.decided_at").asOptional(),
			faultNumberField,
			newLookupField("fault_code", "Fault type", "faults.fault_code_id", context.FaultCodes),
			newDateField("failed_on", "Failed", "CAST(faults.raised_at AT TIME ZONE CAST(@time_zone AS text) AS date)"),
		}, componentFields, context.assetFields),
		defaultColumns: []string{"reference", "component_kind", "supplier", "failed_on", "status", "amount"},
		measures: []measure{
			countRecords("Claims"),
			countMatches("outstanding_count", "Outstanding", "claims.status IN ('flagged', 'accepted')"),
			newMoneyMeasure("recovered_amount", "Recovered", "%s", "sum(claims.amount)"),
		},
	}
}
