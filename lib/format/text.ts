import type { FieldKind, FieldValue, Position } from '@/types/api';

import { formatDate } from './dates';
import { formatNumber, formatWattage } from './numbers';

/** Joins the parts that are present: "T-1098 · Arlington Road". */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The number of a fault or ticket that exists only in the write queue. */
export const UNASSIGNED_NUMBER = 0;

export function formatFaultNumber(number: number): string {
  return number === UNASSIGNED_NUMBER ? 'New fault' : `F-${number}`;
}

export function formatTicketNumber(number: number): string {
  return number === UNASSIGNED_NUMBER ? 'New ticket' : `T-${number}`;
}

export function formatCableFaultNumber(number: number): string {
  return `CF-${number}`;
}

export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Returns undefined when the field has no value. */
export function formatFieldValue(value: FieldValue | undefined, kind?: FieldKind): string | undefined {
  if (value === undefined || value === null || value === '') {
    return undefined;
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  if (typeof value === 'number') {
    // A custom number can be a year, which a thousands separator would disguise.
    return Math.abs(value) < 10_000 ? String(value) : formatNumber(value);
  }
  return kind === 'date' && /^\d{4}-\d{2}-\d{2}$/.test(value) ? formatDate(value) : value;
}

/** Like formatFieldValue, for a key that may be a standard field's. A wattage gets its unit. */
export function formatValueByKey(
  key: string,
  value: FieldValue | undefined,
  kind?: FieldKind,
): string | undefined {
  if (key === 'lantern_wattage_w' && typeof value === 'number') {
    return formatWattage(value);
  }
  return formatFieldValue(value, key === 'lantern_installed_on' ? 'date' : kind);
}

/** A file name from users' text, without the characters that file systems and URIs reserve. */
export function buildFileName(title: string, extension: string): string {
  const baseName = title
    .replace(/[\u0000-\u001f\\/:*?"<>|#%.[\]{}^`\s]+/g, ' ')
    .slice(0, 80)
    .trim();
  return `${baseName || 'Lampwright'}.${extension}`;
}
