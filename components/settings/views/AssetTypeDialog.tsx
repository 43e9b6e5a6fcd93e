import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getAssetTypeIcon } from '@/components/assets/views/assetTypeIcon';
import { FormDialog } from '@/components/ui/FormDialog';
import { FormSelectField } from '@/components/ui/FormSelectField';
import { FormSwitchRow } from '@/components/ui/FormSwitchRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { assetTypeIcons } from '@/constants/assetTypeIcons';
import { useLookups } from '@/hooks/useLookups';
import { pickDifferences } from '@/lib/collections';
import { isFaultCodeReportable } from '@/lib/faults/faultCodes';
import { assetTypeSchema } from '@/lib/forms/settingsSchemas';
import type { AssetType, CreateAssetTypeRequest } from '@/types/api';

import { settingsErrorMessages, useSettingsMutation } from '../data/useSettingsMutation';

const iconOptions = Object.entries(assetTypeIcons).map(([name, { label }]) => ({
  value: name,
  label,
  icon: getAssetTypeIcon(name),
}));

/** Edits assetType or, without one, adds a type. */
export function AssetTypeDialog({ assetType, onClose }: { assetType?: AssetType; onClose: () => void }) {
  const faultCodes = useLookups().fault_codes.filter(isFaultCodeReportable);
  // assetType follows other admins' changes, which must not count as edits.
  const [initialType] = useState(assetType);
  const form = useForm({
    resolver: zodResolver(assetTypeSchema),
    defaultValues: initialType ?? {
      name: '',
      icon: 'column',
      default_fault_code_id: faultCodes.at(0)?.id ?? '',
      is_lighting: true,
      is_feeder_pillar: false,
    },
  });
  const { control } = form;
  const saveMutation = useSettingsMutation({
    sendRequest: (api, body: CreateAssetTypeRequest) =>
      initialType
        ? api.patch('/asset-types/{id}', {
            path: { id: initialType.id },
            body: pickDifferences(initialType, body),
          })
        : api.post('/asset-types', { body }),
    successMessage: assetType ? 'Asset type saved' : 'Asset type added',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={assetType ? 'Edit asset type' : 'New asset type'}
      submitLabel="Save type"
      form={form}
      mutation={saveMutation}
      errorMessages={settingsErrorMessages}
      onSubmit={saveMutation.mutate}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Name" placeholder="For example, Column" />
      <FormSelectField control={control} name="icon" label="Map icon" options={iconOptions} />
      <FormSelectField
        control={control}
        name="default_fault_code_id"
        label="Default fault"
        hint="Raised by a single tap on Report fault."
        options={faultCodes.map(({ id, label }) => ({ value: id, label }))}
      />
      <FormSwitchRow
        control={control}
        name="is_lighting"
        label="Lighting"
        hint="Counted in energy reports."
      />
      <FormSwitchRow
        control={control}
        name="is_feeder_pillar"
        label="Feeder pillar"
        hint="Supplies a circuit of other assets."
      />
    </FormDialog>
  );
}
