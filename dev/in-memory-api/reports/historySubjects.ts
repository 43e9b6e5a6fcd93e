import { claimStatusLabels, faultStatusLabels, priorityLabels, ticketStatusLabels } from '@/constants/labels';
import { formatFaultNumber, formatTicketNumber } from '@/lib/format/text';
import { isTicketOpen } from '@/lib/tickets/ticketRules';

import { sumAmounts } from '../claims';
import { listFaults } from '../queries';
import type { ApiState } from '../state';
import { createRecord, listAssetFields } from './inventorySubjects';
import { defineChoice, defineColumn, defineCount, type Subject } from './subject';

export function buildFaultSubject(state: ApiState, typeId?: string): Subject {
  return {
    records: listFaults(state).map(({ id, asset_id, number, status, priority, raised_at }) =>
      createRecord(state, id, asset_id, {
        fault_number: formatFaultNumber(number),
        status,
        priority,
        raised_at,
      }),
    ),
    fields: [
      defineColumn('fault_number', 'Fault'),
      defineChoice('status', 'Status', faultStatusLabels),
      defineChoice('priority', 'Priority', priorityLabels),
      defineColumn('raised_at', 'Raised', 'datetime'),
      ...listAssetFields(state, typeId),
    ],
    defaultColumns: ['fault_number', 'reference', 'street', 'raised_at', 'status'],
    measures: [defineCount('count', 'Faults')],
    periodKey: 'raised_at',
  };
}

export function buildTicketSubject(state: ApiState): Subject {
  return {
    records: [...state.tickets.values()].map(
      ({ id, assets, number, status, priority, created_at, due_at }) => {
        const is_overdue = isTicketOpen({ status }) && Date.parse(due_at) < Date.now();
        const ticket_number = formatTicketNumber(number);
        return { id, assets, values: { ticket_number, status, priority, created_at, due_at, is_overdue } };
      },
    ),
    fields: [
      defineColumn('ticket_number', 'Ticket'),
      defineChoice('status', 'Status', ticketStatusLabels),
      defineChoice('priority', 'Priority', priorityLabels),
      defineColumn('created_at', 'Raised', 'datetime'),
      defineColumn('due_at', 'Due', 'datetime'),
      defineColumn('is_overdue', 'Overdue', 'bool'),
    ],
    defaultColumns: ['ticket_number', 'priority', 'due_at', 'status'],
    measures: [defineCount('count', 'Tickets')],
    periodKey: 'created_at',
  };
}

export function buildWorkSubject(state: ApiState, typeId?: string): Subject {
  return {
    records: [...state.tickets.values()]
      .flatMap((ticket) => ticket.work_records)
      .map(({ ticket_id, asset_id, work_type, done_at }) =>
        createRecord(state, ticket_id, asset_id, { work_type, done_at }),
      ),
    fields: [
      defineColumn('work_type', 'Work'),
      defineColumn('done_at', 'Done', 'datetime'),
      ...listAssetFields(state, typeId),
    ],
    defaultColumns: ['reference', 'work_type', 'street', 'done_at'],
    measures: [defineCount('count', 'Work records')],
    periodKey: 'done_at',
  };
}

export function buildClaimSubject(state: ApiState, typeId?: string): Subject {
  return {
    records: state.claims.map(({ id, assetId, status, supplier, amount, created_at }) =>
      createRecord(state, id, assetId, { status, supplier, amount, created_at }),
    ),
    fields: [
      defineChoice('status', 'Status', claimStatusLabels),
      defineColumn('supplier', 'Supplier'),
      defineColumn('amount', 'Amount', 'money'),
      defineColumn('created_at', 'Flagged', 'datetime'),
      ...listAssetFields(state, typeId),
    ],
    defaultColumns: ['reference', 'supplier', 'created_at', 'status', 'amount'],
    measures: [
      defineCount('count', 'Claims'),
      {
        column: defineColumn('recovered_amount', 'Recovered', 'money'),
        calculate: (records) =>
          sumAmounts(records.map(({ values }) => ({ amount: String(values.amount ?? 0) }))),
      },
    ],
    periodKey: 'created_at',
  };
}
