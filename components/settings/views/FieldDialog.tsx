import { zodResolver } from '@hookform/resolvers/zod';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Type from 'lucide-react-native/icons/type';
import { useForm, useWatch } from 'react-hook-form';

import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormDialog } from '@/components/ui/FormDialog';
import { FormSelectField } from '@/components/ui/FormSelectField';
import { FormSwitchRow } from '@/components/ui/FormSwitchRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { toOptions } from '@/components/ui/OptionDialog';
import { fieldKindLabels } from '@/constants/labels';
import { pickDifferences } from '@/lib/collections';
import { fieldSchema } from '@/lib/forms/settingsSchemas';
import type { AssetType, CreateFieldRequest, FieldDefinition, FieldKind } from '@/types/api';

import { settingsErrorMessages, useSettingsMutation } from '../data/useSettingsMutation';

export const fieldKindIcons: Record<FieldKind, LucideIcon> = {
  text: Type,
  number: Hash,
  date: Calendar,
  choice: List,
  bool: ToggleRight,
};

const kindOptions = toOptions(fieldKindLabels).map((option) => ({
  ...option,
  icon: fieldKindIcons[option.value],
}));

interface FieldDialogProps {
  assetType: AssetType;
  /** Without one, the dialog adds a field. */
  field?: FieldDefinition;
  onClose: () => void;
}

export function FieldDialog({ assetType, field, onClose }: FieldDialogProps) {
  const form = useForm({
    resolver: zodResolver(fieldSchema),
    defaultValues: {
      label: '',
      kind: 'text',
      required: false,
      hidden: false,
      ...field,
      optionLines: field?.options.join('\n') ?? '',
    },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const saveMutation = useSettingsMutation({
    sendRequest: (api, body: CreateFieldRequest) =>
      field
        ? api.patch('/fields/{id}', { path: { id: field.id }, body: pickDifferences(field, body) })
        : api.post('/asset-types/{id}/fields', { path: { id: assetType.id }, body }),
    onSuccess: onClose,
  });
  const deleteMutation = useSettingsMutation({
    sendRequest: (api, id: string) => api.delete('/fields/{id}', { path: { id } }),
    successMessage: 'Field deleted',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={field ? 'Edit field' : 'New field'}
      subtitle={assetType.name}
      submitLabel="Save field"
      form={form}
      mutation={saveMutation}
      errorMessages={settingsErrorMessages}
      onSubmit={saveMutation.mutate}
      onClose={onClose}
    >
      <FormTextField control={control} name="label" label="Name" placeholder="For example, Height (m)" />
      <FormSelectField control={control} name="kind" label="Kind" options={kindOptions} />
      {kind === 'choice' && (
        <FormTextField
          control={control}
          name="optionLines"
          label="Options"
          hint="One on each line. Assets keep their value if you remove its option."
          multiline
        />
      )}
      <FormSwitchRow
        control={control}
        name="required"
        label="Required"
        hint="Existing assets show it as missing until they are edited."
      />
      {field && (
        <>
          <FormSwitchRow
            control={control}
            name="hidden"
            label="Hidden"
            hint="Left out of forms and details. Its values are kept."
          />
          <DeleteButton
            label="Delete field"
            confirmTitle={`Delete ${field.label}?`}
            confirmMessage="A field can be deleted only while no asset has a value in it."
            onDelete={() => deleteMutation.mutateAsync(field.id)}
            errorMessages={settingsErrorMessages}
          />
        </>
      )}
    </FormDialog>
  );
}
