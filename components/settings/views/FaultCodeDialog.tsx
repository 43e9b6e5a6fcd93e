import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { priorityOptions } from '@/components/faults/views/priorityOptions';
import { Field } from '@/components/ui/Field';
import { FormDialog } from '@/components/ui/FormDialog';
import { FormSwitchRow } from '@/components/ui/FormSwitchRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { pickDifferences } from '@/lib/collections';
import { faultCodeSchema } from '@/lib/forms/settingsSchemas';
import type { CreateFaultCodeRequest, FaultCode } from '@/types/api';

import { settingsErrorMessages, useSettingsMutation } from '../data/useSettingsMutation';

/** Edits faultCode or, without one, adds a code. */
export function FaultCodeDialog({ faultCode, onClose }: { faultCode?: FaultCode; onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(faultCodeSchema),
    defaultValues: faultCode ?? {
      label: '',
      code: '',
      default_priority: 'p2' as const,
      check_guarantees: true,
      hidden: false,
    },
  });
  const { control } = form;
  const { value: priority, onChange: setPriority } = useController({
    control,
    name: 'default_priority',
  }).field;
  const saveMutation = useSettingsMutation({
    sendRequest: (api, body: CreateFaultCodeRequest) =>
      faultCode
        ? api.patch('/fault-codes/{id}', {
            path: { id: faultCode.id },
            body: pickDifferences(faultCode, body),
          })
        : api.post('/fault-codes', { body }),
    successMessage: faultCode ? 'Fault code saved' : 'Fault code added',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={faultCode ? 'Edit fault code' : 'New fault code'}
      subtitle={
        faultCode?.is_cable_fault ? 'Built in, and raised on every asset of a cable fault' : undefined
      }
      submitLabel="Save code"
      form={form}
      mutation={saveMutation}
      errorMessages={settingsErrorMessages}
      onSubmit={saveMutation.mutate}
      onClose={onClose}
    >
      <FormTextField control={control} name="label" label="Fault" placeholder="For example, Leaning column" />
      <FormTextField
        control={control}
        name="code"
        label="Short code"
        placeholder="For example, LEAN"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Field label="Priority" hint="Sets the due date of tickets for new faults.">
        <SegmentedControl
          label="Priority"
          options={priorityOptions}
          value={priority}
          onChange={setPriority}
        />
      </Field>
      <FormSwitchRow
        control={control}
        name="check_guarantees"
        label="Check guarantees"
        hint="Flags a claim for each component that is still covered."
      />
      {faultCode && !faultCode.is_cable_fault && (
        <FormSwitchRow
          control={control}
          name="hidden"
          label="Hidden"
          hint="No longer offered when reporting. Past faults keep it."
        />
      )}
    </FormDialog>
  );
}
