import type { FieldValue } from '@/types/api';

const BYTE_ORDER_MARK = '\uFEFF';

/** Encodes rows as the server does: UTF-8 with a byte-order mark, CRLF, and no text that runs as a formula. */
export function encodeCsv(rows: (FieldValue | undefined)[][]): Uint8Array<ArrayBuffer> {
  const lines = rows.map((row) => `${row.map(encodeCell).join(',')}\r\n`);
  return new TextEncoder().encode(BYTE_ORDER_MARK + lines.join(''));
}

function encodeCell(value: FieldValue | undefined): string {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  if (typeof value !== 'string') {
    return String(value ?? '');
  }
  const text = /^\s*[=+\-@]/.test(value) ? `'${value}` : value;
  return /[",\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}
