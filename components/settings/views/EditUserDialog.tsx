import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormDialog } from '@/components/ui/FormDialog';
import { FormPasswordField } from '@/components/ui/FormPasswordField';
import { FormSelectField } from '@/components/ui/FormSelectField';
import { FormSwitchRow } from '@/components/ui/FormSwitchRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { useSession } from '@/contexts/SessionContext';
import { pickDifferences } from '@/lib/collections';
import { userPatchSchema } from '@/lib/forms/settingsSchemas';
import type { User, UserPatch } from '@/types/api';

import { settingsErrorMessages, useSettingsMutation } from '../data/useSettingsMutation';
import { roleOptions } from './roleOptions';

export function EditUserDialog({ user, onClose }: { user: User; onClose: () => void }) {
  const isOwnAccount = useSession().user.id === user.id;
  const path = { id: user.id };
  const form = useForm({ resolver: zodResolver(userPatchSchema), defaultValues: { ...user, password: '' } });
  const { control } = form;
  const saveMutation = useSettingsMutation({
    sendRequest: (api, values: UserPatch) =>
      api.patch('/users/{id}', { path, body: pickDifferences(user, values) }),
    successMessage: 'User saved',
    onSuccess: onClose,
  });
  const removeMutation = useSettingsMutation({
    sendRequest: (api) => api.delete('/users/{id}', { path }),
    successMessage: 'User removed',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title="Edit user"
      subtitle={user.email}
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
      <FormSelectField control={control} name="role" label="Role" options={roleOptions} />
      {!isOwnAccount && (
        <>
          <FormPasswordField
            control={control}
            name="password"
            label="Reset password"
            hint="Leave empty to keep it. A new one signs them out everywhere."
            autoComplete="off"
          />
          <FormSwitchRow
            control={control}
            name="active"
            label="Active"
            hint="Turning this off signs them out. Work waiting on their device is still sent, unless you also reset their password."
          />
          <DeleteButton
            label="Remove from organisation"
            confirmTitle={`Remove ${user.display_name}?`}
            confirmMessage="They will lose access. Their name stays on past work, and their open tickets become unassigned."
            confirmLabel="Remove"
            onDelete={() => removeMutation.mutateAsync()}
            errorMessages={settingsErrorMessages}
          />
        </>
      )}
    </FormDialog>
  );
}
