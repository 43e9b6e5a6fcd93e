import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { FormDialog } from '@/components/ui/FormDialog';
import { FormPasswordField } from '@/components/ui/FormPasswordField';
import { useAuth } from '@/contexts/AuthContext';
import { useApi } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { passwordChangeSchema } from '@/lib/forms/settingsSchemas';
import type { ChangePasswordRequest } from '@/types/api';

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const api = useApi();
  const { replaceSession } = useAuth();
  const { showToast } = useToast();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { current_password: '', new_password: '' },
  });
  const { control } = form;
  const saveMutation = useMutation({
    mutationFn: async (body: ChangePasswordRequest) =>
      replaceSession(await api.post('/auth/password', { body })),
    onSuccess: () => {
      showToast({ message: 'Password changed', tone: 'success' });
      onClose();
    },
  });

  return (
    <FormDialog
      title="Change password"
      subtitle="Your other devices will be signed out"
      submitLabel="Save password"
      form={form}
      mutation={saveMutation}
      errorMessages={{ incorrect_password: 'Your current password is not right. Check it and try again.' }}
      onSubmit={saveMutation.mutate}
      onClose={onClose}
    >
      <FormPasswordField
        control={control}
        name="current_password"
        label="Current password"
        autoComplete="current-password"
      />
      <FormPasswordField
        control={control}
        name="new_password"
        label="New password"
        hint="At least 8 characters."
        autoComplete="new-password"
      />
    </FormDialog>
  );
}
