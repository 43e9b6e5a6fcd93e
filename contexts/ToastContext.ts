import createContextHook from '@nkzw/create-context-hook';
import { useState } from 'react';

import { createToastStore, type Toast } from '@/stores/toastStore';

export const [ToastProvider, useToastStore] = createContextHook(() => useState(createToastStore)[0]);

export function useToast(): { showToast: (toast: Toast) => void; hideToast: () => void } {
  return useToastStore().getState();
}
