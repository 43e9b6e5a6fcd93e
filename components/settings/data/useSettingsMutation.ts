import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useInvalidateTopics } from '@/hooks/useInvalidateTopics';
import type { ApiClient } from '@/services/api/apiClient';
import type { ErrorMessages } from '@/services/api/describeError';

export const settingsErrorMessages: ErrorMessages = {
  email_taken: 'Someone already has an account with that email address.',
  last_admin: 'There must always be an active administrator. Make someone else an administrator first.',
  asset_type_name_taken: 'There is already an asset type with that name.',
  asset_type_in_use: 'This type cannot be deleted, because assets have been recorded with it.',
  feeder_pillar_in_use:
    'Assets of this type still supply circuits. Move those circuits to other pillars first.',
  field_label_taken: 'This asset type already has a field with that name.',
  field_has_values:
    'Assets hold values in this field, so it cannot be deleted or change kind. You can hide it instead.',
  fault_code_taken: 'There is already a fault with that code.',
  fault_code_in_use: 'This is the default fault of an asset type. Give that type another default first.',
};

interface SettingsMutationOptions<Input, Result> {
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>;
  successMessage?: string;
  /** Runs once the lookups include the change. */
  onSuccess?: (result: Result) => void;
}

export function useSettingsMutation<Input = void, Result = unknown>({
  sendRequest,
  successMessage,
  onSuccess,
}: SettingsMutationOptions<Input, Result>): UseMutationResult<Result, Error, Input> {
  const api = useApi();
  const invalidateTopics = useInvalidateTopics();
  const { showToast } = useToast();

  return useMutation({
    mutationFn: (input) => sendRequest(api, input),
    onSuccess: async (result) => {
      await invalidateTopics('lookups');
      if (successMessage) {
        showToast({ message: successMessage, tone: 'success' });
      }
      onSuccess?.(result);
    },
  });
}
