import type { AssetSummary, FieldValue, ReportColumn, ReportValueKind } from '@/types/api';

export interface ReportRecord {
  id: string;
  assets: AssetSummary[];
  /** By field key. A choice holds the option's value. */
  values: Record<string, FieldValue | undefined>;
}

export interface Measure {
  column: ReportColumn;
  calculate: (records: ReportRecord[]) => FieldValue;
}

export interface Subject {
  records: ReportRecord[];
  fields: ReportColumn[];
  defaultColumns: string[];
  measures: Measure[];
  periodKey?: string;
}

export function defineColumn(key: string, label: string, kind: ReportValueKind = 'text'): ReportColumn {
  return { key, label, kind };
}

export function defineChoice(
  key: string,
  label: string,
  labelsByValue: Record<string, string>,
): ReportColumn {
  const options = Object.entries(labelsByValue).map(([value, optionLabel]) => ({
    value,
    label: optionLabel,
  }));
  return { key, label, kind: 'choice', options };
}

export function defineCount(
  key: string,
  label: string,
  isCounted: (values: ReportRecord['values']) => boolean = () => true,
): Measure {
  return {
    column: defineColumn(key, label, 'number'),
    calculate: (records) => records.filter((record) => isCounted(record.values)).length,
  };
}
