import { z } from 'zod';

import { formatValueByKey } from '@/lib/format/text';
import { createTextSchema, MAX_DESCRIPTION_LENGTH } from '@/lib/forms/textSchemas';
import type { BulkFilter, BulkUpdateRequest, FieldValue } from '@/types/api';

import type { BulkField } from './bulkFields';

/** The input of a field. For a circuit, text is the pillar's id and reference is what the user sees. */
const fieldInputSchema = z.object({ text: z.string(), reference: z.string() });

export type FieldInput = z.input<typeof fieldInputSchema>;

export const emptyFieldInput: FieldInput = { text: '', reference: '' };

const valuesSchema = z.object({
  typeId: z.string(),
  street: createTextSchema(MAX_DESCRIPTION_LENGTH),
  status: z.enum(['', 'ok', 'faulty', 'in_work']),
  filterFieldKey: z.string(),
  filterValue: fieldInputSchema,
  fieldKey: z.string(),
  isClearing: z.boolean(),
  newValue: fieldInputSchema,
});

export type BulkFormValues = z.input<typeof valuesSchema>;

export const emptyBulkForm: BulkFormValues = {
  typeId: '',
  street: '',
  status: '',
  filterFieldKey: '',
  filterValue: emptyFieldInput,
  fieldKey: '',
  isClearing: false,
  newValue: emptyFieldInput,
};

export interface BulkUpdate {
  request: BulkUpdateRequest;
  field: BulkField;
  /** Undefined when the update clears the field. */
  newValueText: string | undefined;
}

/** Parses the form into an update of selectedAssetIds or, without them, of the assets that match its filter. */
export function createBulkFormSchema(
  fields: BulkField[],
  selectedAssetIds: string[] | undefined,
): z.ZodType<BulkUpdate, BulkFormValues> {
  return valuesSchema.transform((values, context) => {
    function reportIssue(name: keyof BulkFormValues, message: string): never {
      context.addIssue({ code: 'custom', path: [name], message });
      return z.NEVER;
    }

    function parseInput({ schema }: BulkField, name: 'filterValue' | 'newValue'): FieldValue {
      const result = schema.safeParse(values[name].text);
      return result.success ? result.data : reportIssue(name, result.error.issues[0].message);
    }

    const field = fields.find(({ key }) => key === values.fieldKey);
    if (!field) {
      return reportIssue('fieldKey', 'Choose the field to change.');
    }
    const newValue = values.isClearing ? null : parseInput(field, 'newValue');
    if (newValue === null && !values.isClearing) {
      return reportIssue('newValue', 'Enter the new value.');
    }

    const filterField = fields.find(({ key }) => key === values.filterFieldKey);
    const filter: BulkFilter = {
      type_id: values.typeId || undefined,
      street: values.street || undefined,
      status: values.status || undefined,
      field_values: filterField && { [filterField.key]: parseInput(filterField, 'filterValue') },
    };
    const target = selectedAssetIds ? { asset_ids: selectedAssetIds } : { filter };
    return {
      request: { ...target, field_key: field.key, new_value: newValue },
      field,
      newValueText: values.isClearing
        ? undefined
        : values.newValue.reference || formatValueByKey(field.key, newValue, field.kind),
    };
  });
}
