import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SelectField } from '@/components/ui/SelectField';
import { findField } from '@/lib/reports/definition';
import { getOperandKind, getOperatorLabel } from '@/lib/reports/filters';
import type { ReportColumn, ReportField, ReportFilter, ReportOperator } from '@/types/api';

import { createFilterSchema, toFilterFormValues } from '../../data/filterForm';
import { listFieldOptions } from './fieldOptions';
import { OperandInput } from './OperandInput';

interface FilterDialogProps {
  fields: ReportField[];
  /** Undefined for a new filter. */
  filter: ReportFilter | undefined;
  onApply: (filter: ReportFilter) => void;
  onClose: () => void;
}

export function FilterDialog({ fields, filter, onApply, onClose }: FilterDialogProps) {
  const { control, handleSubmit, reset, getValues } = useForm({
    resolver: zodResolver(createFilterSchema(fields)),
    defaultValues: toFilterFormValues(filter),
  });
  const keyController = useController({ control, name: 'field' });
  const operator = useController({ control, name: 'operator' }).field.value;
  const field = findField(fields, keyController.field.value);

  function selectField(key: string): void {
    reset(toFilterFormValues({ field: key, operator: findField(fields, key)?.operators[0] ?? operator }));
  }

  function selectOperator(nextOperator: ReportOperator, column: ReportColumn): void {
    const keepsValue = getOperandKind(nextOperator, column) === getOperandKind(operator, column);
    reset(toFilterFormValues({ ...(keepsValue && getValues()), field: column.key, operator: nextOperator }));
  }

  return (
    <ConfirmDialog
      title={filter ? 'Edit filter' : 'New filter'}
      confirmLabel="Apply filter"
      onConfirm={handleSubmit((validFilter) => onApply(validFilter))}
      onCancel={onClose}
    >
      <SelectField
        label="Field"
        options={listFieldOptions(fields)}
        value={field?.column.key}
        error={keyController.fieldState.error?.message}
        onChange={selectField}
      />
      {field && (
        <>
          {field.operators.length > 1 && (
            <SelectField
              label="Condition"
              options={field.operators.map((value) => ({
                value,
                label: getOperatorLabel(value, field.column),
              }))}
              value={operator}
              onChange={(value) => selectOperator(value, field.column)}
            />
          )}
          <OperandInput
            control={control}
            column={field.column}
            kind={getOperandKind(operator, field.column)}
          />
        </>
      )}
    </ConfirmDialog>
  );
}
