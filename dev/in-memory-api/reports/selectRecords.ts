import { differenceInCalendarDays, parseISO } from 'date-fns';
import type {
  AppliedReportFilter,
  EnergyBasis,
  FieldValue,
  PredefinedReportKey,
  ReportColumn,
  ReportDefinition,
  ReportFilter,
  ReportSubject,
  RunReportRequest,
} from '@/types/api';

import { createInvalidFieldError } from '../refusals';
import type { ApiState } from '../state';
import { matchesFilter } from './filters';
import {
  buildClaimSubject,
  buildFaultSubject,
  buildTicketSubject,
  buildWorkSubject,
} from './historySubjects';
import { buildAssetSubject, buildComponentSubject, buildEnergySubject } from './inventorySubjects';
import type { ReportRecord, Subject } from './subject';

export const subjectBuilders: Record<ReportSubject, (state: ApiState, typeId?: string) => Subject> = {
  assets: buildAssetSubject,
  components: buildComponentSubject,
  faults: buildFaultSubject,
  tickets: buildTicketSubject,
  work: buildWorkSubject,
  claims: buildClaimSubject,
};

const predefinedDefinitions: Record<PredefinedReportKey, ReportDefinition> = {
  faults_by_status: { subject: 'faults', group_by: 'status' },
  overdue_tickets: { subject: 'tickets', group_by: 'priority', layout: 'records' },
  energy_by_type: { subject: 'assets', group_by: 'type', subgroup_by: 'wattage_w' },
  guarantee_claims: { subject: 'claims', group_by: 'status', layout: 'records' },
  inventory_by_type: { subject: 'assets', group_by: 'type' },
};

/** A subject that holds only the records that a request matches. */
export interface Selection extends Subject {
  definition: ReportDefinition;
  filters: AppliedReportFilter[];
  groupColumns: ReportColumn[];
  recordColumns: ReportColumn[];
  energyBasis?: EnergyBasis;
}

export function selectRecords(state: ApiState, request: RunReportRequest): Selection {
  const { predefined_key, asset_ids, group_key = [] } = request;
  const definition = predefined_key ? predefinedDefinitions[predefined_key] : request.definition;
  if (!definition) {
    throw createInvalidFieldError('definition', 'is required without predefined_key');
  }
  const { type_id, group_by, subgroup_by } = definition;
  const energyBasis = predefined_key === 'energy_by_type' ? getEnergyBasis(state, request) : undefined;
  const subject = energyBasis
    ? buildEnergySubject(state, energyBasis)
    : subjectBuilders[definition.subject](state, type_id);

  const resolveFilter = (filter: ReportFilter) => ({
    filter,
    column: getField(subject, 'filters', filter.field),
  });
  const filters = [...(definition.filters ?? []), ...(request.filters ?? [])].map(resolveFilter);
  const allFilters = [...filters, ...listPeriodFilters(subject, request).map(resolveFilter)];
  const groupColumns = [group_by, subgroup_by]
    .flatMap((key) => (key ? getField(subject, 'group_by', key) : []))
    .map((column): ReportColumn => (column.kind.startsWith('date') ? { ...column, kind: 'month' } : column));
  const columnKeys = definition.columns?.length ? definition.columns : subject.defaultColumns;
  const recordColumns = columnKeys.map((key) => getField(subject, 'columns', key));

  const records = subject.records.filter(
    (record) =>
      (predefined_key !== 'overdue_tickets' || record.values.is_overdue) &&
      record.assets.some(
        (asset) => (!type_id || asset.type_id === type_id) && (asset_ids?.includes(asset.id) ?? true),
      ) &&
      allFilters.every((filter) => matchesFilter(record, filter, state.organisation.time_zone)) &&
      group_key.every((value, index) => getGroupValue(record, groupColumns[index]) === value),
  );
  return { ...subject, records, definition, filters, groupColumns, recordColumns, energyBasis };
}

export function getGroupValue({ values }: ReportRecord, column: ReportColumn): FieldValue {
  const value = values[column.key] ?? '';
  if (value === '') {
    return null;
  }
  return column.kind === 'month' ? String(value).slice(0, 'YYYY-MM'.length) : value;
}

function getField(subject: Subject, property: string, key: string): ReportColumn {
  const field = subject.fields.find((column) => column.key === key);
  if (!field) {
    throw createInvalidFieldError(`definition.${property}`, `${key} is not a field of the subject`);
  }
  return field;
}

function listPeriodFilters(
  { periodKey: field }: Subject,
  { start_date, end_date }: RunReportRequest,
): ReportFilter[] {
  if (!field || !start_date || !end_date) {
    return [];
  }
  return [
    { field, operator: 'at_least', value: start_date },
    { field, operator: 'at_most', value: end_date },
  ];
}

function getEnergyBasis({ organisation }: ApiState, { start_date, end_date }: RunReportRequest): EnergyBasis {
  return {
    annual_burning_hours: organisation.annual_burning_hours,
    day_count:
      start_date && end_date ? differenceInCalendarDays(parseISO(end_date), parseISO(start_date)) + 1 : 365,
    price_per_kwh: organisation.energy_price_per_kwh,
  };
}
