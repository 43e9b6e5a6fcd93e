import { z } from 'zod';

import { formatNumber, parseNumber } from '@/lib/format/numbers';

/** The API's limit for a name, label, code or reference. */
export const MAX_NAME_LENGTH = 100;
/** The API's limit for a street, location description, make or supplier. */
export const MAX_DESCRIPTION_LENGTH = 200;

/** The API's limit for a note, a reason, instructions or the text of a custom field. */
export const MAX_NOTE_LENGTH = 4000;

export const MAX_SEARCH_LENGTH = 200;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${formatNumber(maxLength)} characters or fewer.`);
}

export function createNameSchema(emptyMessage: string): z.ZodString {
  return createTextSchema(MAX_NAME_LENGTH).min(1, emptyMessage);
}

/** Parses a typed number. Blank text gives null. */
export function createNumberSchema(
  message: string,
  isAllowed: (value: number) => boolean = Number.isFinite,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') {
      return null;
    }
    const value = parseNumber(text);
    if (value === undefined || !isAllowed(value)) {
      const hasThousandsSeparator = /\d,\d{3}/.test(text);
      context.addIssue(hasThousandsSeparator ? 'Leave out the comma, or use a point for decimals.' : message);
      return z.NEVER;
    }
    return value;
  });
}

export function createRequiredNumberSchema(
  message: string,
  isAllowed?: (value: number) => boolean,
): z.ZodType<number, string> {
  return createNumberSchema(message, isAllowed).pipe(z.number(message));
}
