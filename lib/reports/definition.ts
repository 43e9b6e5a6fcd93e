import type {
  ReportDefinition,
  ReportField,
  ReportSubject,
  RunReportRequest,
  SavedReport,
} from '@/types/api';

export const MAX_FILTER_COUNT = 20;
export const MAX_COLUMN_COUNT = 30;

export const subjectLabels: Record<ReportSubject, string> = {
  assets: 'Assets',
  components: 'Components',
  faults: 'Faults',
  tickets: 'Tickets',
  work: 'Work',
  claims: 'Claims',
};

/** Whether start_date and end_date limit the subject. The inventory is always as it stands now. */
export function hasPeriod(subject: ReportSubject): boolean {
  return subject !== 'assets' && subject !== 'components';
}

/** Whether request can be shown as groups. Every predefined report can, until one of its groups is open. */
export function hasGroups({ definition, group_key }: RunReportRequest): boolean {
  return group_key === undefined && (definition === undefined || definition.group_by !== undefined);
}

export function describeUnavailableFields({ unavailable_fields }: SavedReport): string {
  const names = unavailable_fields.map(({ label }) => `“${label}”`).join(' and ');
  return `${names} ${unavailable_fields.length === 1 ? 'has' : 'have'} been hidden, deleted or changed in Settings.`;
}

/** The saved definition without the fields that were hidden, deleted or changed since. */
export function omitUnavailableFields({ definition, unavailable_fields }: SavedReport): ReportDefinition {
  const isAvailable = (key: string) => !unavailable_fields.some((field) => field.key === key);
  return {
    ...keepFields(definition, isAvailable),
    type_id: isAvailable('type_id') ? definition.type_id : undefined,
  };
}

/** The part of definition that fields support, as after choosing another asset type. */
export function restrictToFields(definition: ReportDefinition, fields: ReportField[]): ReportDefinition {
  const filters = definition.filters?.filter((filter) =>
    findField(fields, filter.field)?.operators.includes(filter.operator),
  );
  return keepFields({ ...definition, filters }, (key) => findField(fields, key) !== undefined);
}

export function findField(fields: ReportField[], key: string | undefined): ReportField | undefined {
  return fields.find((field) => field.column.key === key);
}

function keepFields(definition: ReportDefinition, isKept: (key: string) => boolean): ReportDefinition {
  const [group_by, subgroup_by] = [definition.group_by, definition.subgroup_by].filter(
    (key) => key !== undefined && isKept(key),
  );
  return {
    ...definition,
    filters: definition.filters?.filter((filter) => isKept(filter.field)),
    group_by,
    subgroup_by,
    columns: definition.columns?.filter(isKept),
  };
}
