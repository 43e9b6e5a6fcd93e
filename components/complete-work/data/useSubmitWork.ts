import { useRef } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useToast } from '@/contexts/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLookups } from '@/hooks/useLookups';
import { STORAGE_FAILURE_MESSAGE, useEnqueueWrite } from '@/hooks/useWriteQueue';
import { buildWorkSubmission } from '@/lib/work/buildWorkSubmission';
import type { WorkDraft } from '@/lib/work/workDraft';
import type { WorkAsset } from '@/lib/work/workSchema';

import type { WorkDraftStorage } from './useWorkDraftStorage';

/** The returned function queues a valid draft once, and resolves to whether this call queued it. */
export function useSubmitWork(
  ticketId: string,
  assets: WorkAsset[],
  storage: WorkDraftStorage,
): (draft: WorkDraft) => Promise<boolean> {
  const enqueueWrite = useEnqueueWrite();
  const isOnline = useIsOnline();
  const { asset_types } = useLookups();
  const { createId, haptics } = useDependencies();
  const { showToast } = useToast();
  const isSubmitted = useRef(false);

  return async (draft) => {
    if (isSubmitted.current) {
      return false;
    }
    isSubmitted.current = true;
    const { workRecords, photos } = buildWorkSubmission(draft, assets, asset_types, createId);
    try {
      await enqueueWrite(
        { kind: 'complete_ticket', payload: { ticket_id: ticketId, work_records: workRecords } },
        photos,
      );
    } catch {
      isSubmitted.current = false;
      showToast({ tone: 'danger', message: STORAGE_FAILURE_MESSAGE });
      return false;
    }

    const queuedFileNames = new Set(photos.map((photo) => photo.fileName));
    await storage.deleteDraft(draft.savedFileNames.filter((fileName) => !queuedFileNames.has(fileName)));
    haptics.signalSuccess();
    showToast({
      tone: 'success',
      message: isOnline ? 'Work recorded' : 'Work saved. It will be sent when you are back online.',
    });
    return true;
  };
}
