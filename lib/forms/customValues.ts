import { z } from 'zod';

import type { AssetType, FieldDefinition, FieldKind, FieldValue, FieldValues } from '@/types/api';

import { createNumberSchema, createTextSchema, MAX_NOTE_LENGTH } from './textSchemas';

/** The part of a field definition that an input and its validation need. */
export type FieldRule = Pick<FieldDefinition, 'label' | 'kind' | 'options' | 'required'>;

/** A form holds every value as text: "" when absent, "true" or "false", or a date as YYYY-MM-DD. */
export function toFieldText(value: FieldValue | undefined): string {
  return String(value ?? '');
}

export function toCustomTexts(fields: FieldDefinition[], values: FieldValues = {}): Record<string, string> {
  return Object.fromEntries(fields.map(({ key }) => [key, toFieldText(values[key])]));
}

export function listVisibleFields(assetType: AssetType | undefined): FieldDefinition[] {
  return assetType?.fields.filter((field) => !field.hidden) ?? [];
}

const textValueSchema = createTextSchema(MAX_NOTE_LENGTH).transform((text) => text || null);

const valueSchemasByKind: Record<FieldKind, z.ZodType<FieldValue, string>> = {
  text: textValueSchema,
  number: createNumberSchema('Enter a number, such as 8 or 2.5.'),
  date: textValueSchema.pipe(z.iso.date('Choose a date.').nullable()),
  // A stored value stays valid after its option is removed, so options are not checked.
  choice: textValueSchema,
  bool: z.string().transform((text) => (text === '' ? null : text === 'true')),
};

/** Parses the text of an input into the API's value, which is null when the input is empty. */
export function createFieldValueSchema({
  kind,
  required,
}: Pick<FieldRule, 'kind' | 'required'>): z.ZodType<FieldValue, string> {
  return valueSchemasByKind[kind].refine((value) => value !== null || !required, 'This is required.');
}

/** A field without text, such as one that was defined while the form was open, counts as empty. */
export function createCustomValuesSchema(
  fields: FieldDefinition[],
): z.ZodType<FieldValues, Record<string, string | undefined>> {
  return z.object(
    Object.fromEntries(fields.map((field) => [field.key, createFieldValueSchema(field).prefault('')])),
  );
}

/** The entries of values that differ from storedValues. */
export function pickChangedValues(storedValues: FieldValues, values: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(([key, value]) => value !== (storedValues[key] ?? null)),
  );
}
