import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormDialog } from '@/components/ui/FormDialog';
import { FormPasswordField } from '@/components/ui/FormPasswordField';
import { FormSelectField } from '@/components/ui/FormSelectField';
import { FormTextField } from '@/components/ui/FormTextField';
import { newUserSchema } from '@/lib/forms/settingsSchemas';
import type { CreateUserRequest } from '@/types/api';

import { settingsErrorMessages, useSettingsMutation } from '../data/useSettingsMutation';
import { roleOptions } from './roleOptions';

export function NewUserDialog({ onClose }: { onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(newUserSchema),
    defaultValues: { display_name: '', email: '', role: 'operative' as const, password: '' },
  });
  const { control } = form;
  const saveMutation = useSettingsMutation({
    sendRequest: (api, body: CreateUserRequest) => api.post('/users', { body }),
    successMessage: 'User added',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title="New user"
      submitLabel="Save user"
      form={form}
      mutation={saveMutation}
      errorMessages={settingsErrorMessages}
      onSubmit={saveMutation.mutate}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="display_name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormSelectField control={control} name="role" label="Role" options={roleOptions} />
      <FormPasswordField
        control={control}
        name="password"
        label="First password"
        hint="Pass it on yourself. They can change it under Account."
        autoComplete="off"
      />
    </FormDialog>
  );
}
